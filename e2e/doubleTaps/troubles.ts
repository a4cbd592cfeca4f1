import type { Words } from '../support/tour';
import {
    choose,
    goTo,
    loseAccount,
    network,
    open,
    press,
    setClock,
    tick,
    type,
    typeLostAccountsCode,
    waitFor,
    type Step,
} from '../tour/steps';
import { dialog, noDialog, stores, twice, type Flow } from './tapTwice';

/** Changes fields of the server's answer, as other settings or another profile would. */
const answer =
    (path: string, change: (body: any, url: string) => object): Step =>
    (page, server) =>
        page.route(server.url + path, async (route) =>
            route.fulfill({
                json: change(
                    await (await route.fetch()).json(),
                    server.url + path,
                ),
            }),
        );

export function troubles({
    account,
    common,
    medications,
    settings,
    sync,
    vitals,
}: Words): Flow {
    const recordAhead = (values: string) => [
        setClock('21:40'),
        open(vitals.record.bp),
        type(vitals.pair.v1, values),
        press(common.save),
    ];
    return {
        visitor: 'new patient',
        route: 'home',
        steps: [
            ...recordAhead('128/79'),
            waitFor(sync.refusedHelp),
            ...recordAhead('130/81'),
            waitFor(sync.refused_other),
            setClock('18:41'),
            press(sync.details),
            twice('SyncStatusScreen', sync.syncNow, sync.refusedList),
            twice('RefusedCard', common.retry, sync.refusedList),
            twice('RefusedCard', sync.redate, dialog),
            twice('RedateSheet', common.save, sync.redated),
            press(sync.discard),
            twice('RefusedCard', sync.discard, sync.upToDate),
            stores('/vitals', 1),

            answer('/config', (config, url) => ({
                ...config,
                privacyPolicyUrl: url,
            })),
            goTo('privacy'),
            twice(
                'PrivacyPolicyScreen',
                settings.privacy.open,
                settings.privacy.onWebsite,
            ),
            answer('/account', (account) => ({
                ...account,
                profile: { ...account.profile, medicineIds: [] },
            })),
            goTo('medications'),
            twice('NoPlans', medications.add, medications.editor.search),

            network('fails'),
            goTo('partners'),
            twice('MessageCard', common.retry, common.loadFailed),
            network('has signed out'),
            goTo('settings'),
            open(settings.download.title),
            waitFor(account.expired.why),
            twice('Toast', account.signIn.submit, account.forgotPassword),
            goTo('sharing/history'),
            twice('MessageCard', account.signIn.submit, account.forgotPassword),
        ],
    };
}

export function lostAccount({ account }: Words): Flow {
    return {
        visitor: 'visitor',
        route: 'privacy',
        steps: [
            loseAccount,
            goTo('sign-in'),
            press(account.signIn.submit),
            choose(account.signUp.tab),
            type(account.password, 'a long passphrase'),
            tick(account.consent),
            press(account.signUp.submit),
            typeLostAccountsCode(account.code.label),
            twice('lostAccount', account.lost.keep, noDialog),
        ],
    };
}
