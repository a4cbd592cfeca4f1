import { watchDialer } from '../support/dialer';
import { TEST_PASSWORD } from '../support/fixtures';
import type { Words } from '../support/tour';
import {
    choose,
    goTo,
    network,
    neverAsked,
    open,
    press,
    tick,
    type,
    typeInvite,
} from '../tour/steps';
import {
    dialog,
    noDialog,
    screenAt,
    stores,
    twice,
    type Flow,
} from './tapTwice';

const NEW = 'new@example.com';

/** From the first screen to a relative's card, and out again. */
export function joining({
    account,
    common,
    family,
    hotline,
    settings,
}: Words): Flow {
    const { profile } = account;
    return {
        visitor: 'visitor',
        route: 'welcome',
        steps: [
            twice('WelcomeScreen', account.createAccount, account.consent),
            type(account.identifier, NEW),
            type(account.password, TEST_PASSWORD),
            tick(account.consent),
            twice('SignInScreen', account.signUp.submit, account.code.title),
            type(account.code.label, '000000'),
            twice('CodeStep', common.continue, account.errors.wrong_code),
            (page, server) =>
                type(account.code.label, server.lastCode(NEW))(page),
            open(account.role.patient),
            type(profile.name, 'Test Person'),
            type(profile.birthYear, '1954'),
            press(profile.sexes.female, 'radio'),
            tick(profile.declaration),
            press(profile.medicineIds.choose),
            twice('CatalogField', common.done, noDialog),
            twice('PatientForm', profile.finish, account.ineligible.title),
            watchDialer,
            twice('CallButton', hotline.call, hotline.closedTitle),
            twice('useHotline', hotline.callAnyway, account.ineligible.reason),

            goTo('setup/relative'),
            type(profile.name, 'Test Person'),
            twice('ViewerForm', common.continue, family.join.help),
            press(common.back),
            twice('FamilyScreen', family.enterCode, family.join.help),
            typeInvite(family.join.code),
            twice('JoinScreen', family.join.action, family.joined.title),
            twice('JoinScreen', family.joined.open, family.neverSynced),
            twice('CallButton', family.call.label, family.call.number),
            type(family.call.number, '0912345678'),
            twice('CallNumberForm', family.call.save, common.saved),
            twice('LeaveShare', family.leave.action, family.leave.title),
            twice('LeaveShare', family.leave.confirm, family.leave.done),
            goTo('family/:nobody'),
            twice('ShareEnded', family.ended.back, family.empty.title),
            network('fails'),
            goTo('family'),
            twice('CheckedGrants', common.retry, family.offline.title),
            network('works'),

            choose(common.tabs.Settings),
            open(settings.password.title),
            type(settings.password.current, TEST_PASSWORD),
            type(account.newPassword, 'another long passphrase'),
            twice('ChangePasswordScreen', common.save, settings.password.done),
            twice('AccountSection', account.signOut.action, dialog),
            twice(
                'confirmSignOut',
                account.signOut.action,
                account.createAccount,
            ),
            press(account.haveAccount),
            press(account.forgotPassword),
            type(account.identifier, NEW),
            type(account.newPassword, TEST_PASSWORD),
            twice(
                'ResetPasswordScreen',
                account.signUp.submit,
                account.code.title,
            ),
        ],
    };
}

export function sharingAndLeaving({
    account,
    common,
    home,
    reminders,
    settings,
    sharing,
}: Words): Flow {
    return {
        visitor: 'busy patient',
        route: 'privacy',
        timezoneId: 'Asia/Tokyo',
        steps: [
            neverAsked,
            goTo('home'),
            twice('ReminderPrimer', reminders.primer.allow, noDialog),
            press(reminders.travel.choose),
            press(`${reminders.travel.keep}{{next}}`, 'radio'),
            twice('TravelSheet', common.save, noDialog),
            press(home.share),
            twice(
                'InviteBanner',
                sharing.invite.title,
                sharing.invite.question,
            ),
            tick(sharing.scopes.vitals),
            twice('InviteScreen', sharing.invite.create, sharing.code.validity),
            stores('/share/invites', 2),
            (page) => page.context().grantPermissions(['clipboard-write']),
            twice('InviteCode', sharing.code.send, sharing.code.messageCopied),
            press(common.done),
            twice('ViewerCard', sharing.revoke.action, sharing.revoke.title),
            twice('ViewerCard', sharing.revoke.action, sharing.revoke.done),

            goTo('reminders'),
            press(reminders.check.test),
            (page) =>
                page
                    .getByText(reminders.check.testSent.split('{{')[0])
                    .waitFor(),
            (page) => page.clock.fastForward('02:00'),
            twice(
                'ReminderPrompt',
                reminders.prompt.view,
                screenAt(reminders.check.title),
            ),
            goTo('delete-account'),
            type(settings.deletion.password, TEST_PASSWORD),
            twice(
                'DeleteAccountScreen',
                settings.deletion.action,
                settings.deletion.question,
            ),
            twice(
                'DeleteAccountScreen',
                settings.deletion.confirm,
                account.createAccount,
            ),
        ],
    };
}
