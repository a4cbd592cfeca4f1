import type { Page, Route } from '@playwright/test';
import { mkdirSync } from 'node:fs';
import { backUp, restore } from '../../apps/server/src/backup/commands';
import {
    expect,
    succeeded,
    taipei,
    test,
    text,
    type Person,
    type TestServer,
} from '../support/fixtures';
import { invite } from '../support/sharing';
import { addressOf, type Words } from '../support/tour';

export type Step = (
    page: Page,
    server?: TestServer,
    person?: Person,
) => Promise<unknown>;

/** Matches a text from i18n, whatever is filled in for its `{{names}}`. */
const patternOf = (template: string) =>
    template
        .split(/{{.*?}}/)
        .map((part) =>
            part.replace(/[.*+?^$()|[\]\\]/g, '\\$&').replace(/\s+/g, '\\s*'),
        )
        .join('.*');

/** The open sheet or dialog, or else the screen. */
export const front = (page: Page) =>
    page.getByRole('main').or(page.getByRole('dialog')).last();

type Role = Parameters<Page['getByRole']>[0];

/** The first control of that role whose whole name fits. */
export const control = (page: Page, name: string, role: Role = 'button') =>
    front(page)
        .getByRole(role, { name: new RegExp(`^${patternOf(name)}$`) })
        .first();

export const wording = (within: Pick<Page, 'getByText'>, words: string) =>
    text(within, new RegExp(patternOf(words))).first();

export const press =
    (name: string, role?: Role): Step =>
    (page) =>
        control(page, name, role).click();

/** For a row, whose name goes on with its details. */
export const open = (start: string): Step => press(`${start}{{rest}}`);

export const choose = (name: string): Step => press(name, 'tab');

export const tick = (start: string): Step =>
    press(`${start}{{rest}}`, 'checkbox');

export const type =
    (label: string, typed: string): Step =>
    (page) =>
        front(page)
            .getByLabel(new RegExp(`^${patternOf(label)}$`))
            .filter({ visible: true })
            .first()
            .fill(typed);

export const waitFor =
    (words: string): Step =>
    (page) =>
        expect(wording(front(page), words)).toBeVisible();

export const dismiss: Step = async (page) => {
    // A sheet that opens by itself comes a moment after its screen.
    await page.locator('[aria-modal]').first().waitFor({ state: 'attached' });
    const open = page.locator('[aria-modal]');
    const before = await open.count();
    await page.keyboard.press('Escape');
    await expect(open).toHaveCount(before - 1);
};

export const goTo =
    (route: string): Step =>
    async (page, _, person) =>
        page.goto(await addressOf(route, person));

/** On every clock, to a Taipei time such as `2027-03-10 19:00`. */
export const passTime =
    (until: string): Step =>
    async (page, server) => {
        const ahead = +taipei(until) - +server.clock.now();
        server.clock.set(taipei(until));
        await page.clock.fastForward(ahead);
        await page.clock.setSystemTime(server.clock.now());
    };

/** Types a code from another patient. */
export const typeInvite =
    (label: string): Step =>
    async (page, server) => {
        const { code } = await invite(await server.signUpPatient(), ['meds']);
        await type(label, code)(page);
    };

export const paste = ({ scan, common }: Words, code: string): Step[] => [
    type(scan.paste.label, code),
    press(common.continue),
];

/** On the device alone, today. */
export const setClock =
    (time: string): Step =>
    (page) =>
        page.clock.setSystemTime(taipei(`2027-03-10 ${time}`));

type NetworkState = 'works' | 'hangs' | 'fails' | 'is off' | 'has signed out';
const networks = new WeakMap<Page, { state: NetworkState; held: Route[] }>();

function answer(page: Page, route: Route) {
    const { state, held } = networks.get(page);
    if (state === 'hangs') return held.push(route);
    if (state === 'works') return route.continue();
    if (state === 'is off') return route.abort('internetdisconnected');
    const [status, reason] =
        state === 'fails' ? [503, 'unavailable'] : [401, 'signed_out'];
    return route.fulfill({ status, json: { reason, message: reason } });
}

/** What becomes of calls to the API from now on, and of those left hanging. */
export const network =
    (state: NetworkState): Step =>
    async (page) => {
        const before = networks.get(page);
        networks.set(page, { state, held: [] });
        if (before)
            return Promise.all(before.held.map((route) => answer(page, route)));
        // Or on a slow machine a call would give up before its wait was checked.
        await page.addInitScript(
            `Object.defineProperty(XMLHttpRequest.prototype, 'timeout', { set() {} })`,
        );
        await page.route(
            ({ pathname }) => !pathname.startsWith('/app/'),
            (route) => answer(page, route),
        );
    };

export const isHanging = (page: Page) => networks.get(page)?.state === 'hangs';

/** The browser's own question about notifications has not been answered. */
export const neverAsked: Step = (page) =>
    page.addInitScript(
        `Object.defineProperty(Notification, 'permission', { value: 'default' })`,
    );

/** Leaves the sign-in, and nothing that the device has fetched. */
export const forgetRecords: Step = (page) =>
    page.addInitScript(() => {
        for (const key of Object.keys(localStorage))
            if (!['tokens', 'account'].includes(key))
                localStorage.removeItem(key);
    });

const LOST = 'lost@example.com';

/** Leaves the device signed in to an account that a restored backup lacks. */
export const loseAccount: Step = async (page, server) => {
    mkdirSync(test.info().outputDir, { recursive: true });
    const backup = test.info().outputPath('backup.gz');
    await backUp(server.db, [backup]);
    const patient = await server.signUpPatient({ identifier: LOST });
    const held = {
        tokens: await patient.signIn(),
        account: await succeeded(patient.get('/account')),
    };
    await restore(server.db, [backup]);
    await page.evaluate((entries) => {
        for (const [key, value] of entries)
            localStorage.setItem(key, JSON.stringify(value));
    }, Object.entries(held));
};

export const typeLostAccountsCode =
    (label: string): Step =>
    async (page, server) => {
        await front(page).getByLabel(label, { exact: true }).waitFor();
        await type(label, server.lastCode(LOST))(page);
    };
