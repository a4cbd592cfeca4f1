import type { Page } from '@playwright/test';
import {
    button,
    expect,
    tab,
    taipei,
    test,
    text,
    type Person,
} from './support/fixtures';
import {
    addPlan,
    addVisit,
    doseRow,
    group,
    seedPlan,
} from './support/medications';
import { seedRows } from './support/records';

/** What the server holds of today's doses. */
async function today(patient: Person, key = 'status') {
    const { body } = await patient.get(
        '/dose-events?from=2027-03-10&to=2027-03-10',
    );
    return body.items.map((dose) => dose[key]);
}

/** From now on, lists the notifications that the page hands to the browser. */
async function watchNotifications(page: Page) {
    const shown: string[] = [];
    await page.exposeFunction('noteNotification', (note: string) =>
        shown.push(note),
    );
    await page.evaluate(`
        window.Notification = new Proxy(Notification, {
            construct(Real, [title, options]) {
                noteNotification(title + ': ' + options.body);
                return new Real(title, options);
            },
        }); undefined`);
    return shown;
}

const prompt = (page: Page) =>
    page.getByRole('group', { name: /^(Reminder|提醒)$/ });
const PRIVACY_QUESTION = 'Show medicine and hospital names in reminders?';
/** Home asks this once there is something to remind of and it has been scheduled. */
const scheduled = (page: Page) =>
    expect(text(page, PRIVACY_QUESTION)).toBeVisible();

test('acceptance check 2: a notification arrives at 08:00, and Taken marks the dose', async ({
    patient,
    openApp,
    travelTo,
}) => {
    await seedPlan(patient, 'Aspirin');
    const page = await openApp(patient, 'home');
    const notifications = await watchNotifications(page);
    await addPlan(page, { medicine: 'Amlodipine', times: ['08:00'] });
    await tab(page, 'Home').click();
    await scheduled(page);
    expect(notifications).toEqual([]);

    await travelTo(taipei('2027-03-10 08:00'));
    await expect
        .poll(() => notifications)
        .toEqual(['Time for your medicine: Wed, Mar 10 08:00 · 2 medicines']);
    await button(prompt(page), 'Taken').click();
    await expect(
        text(page, 'Marked as taken: Aspirin, Amlodipine'),
    ).toBeVisible();
    await expect(prompt(page)).toBeHidden();
    await expect.poll(() => today(patient)).toEqual(['taken', 'taken']);

    await button(page, 'Undo').click();
    await expect.poll(() => today(patient)).toEqual(['pending', 'pending']);
});

test('acceptance check 3: a dose untouched until 10:01 shows as missed in the history', async ({
    patient,
    openApp,
    travelTo,
}) => {
    await seedPlan(patient, 'Aspirin');
    const page = await openApp(patient, 'medications');
    await tab(page, 'History').click();
    await expect(group(page, '08:00')).toContainText('Not due yet');

    await travelTo(taipei('2027-03-10 09:55'));
    await expect(group(page, '08:00')).toContainText('Due now');
    await travelTo(taipei('2027-03-10 10:01'));
    await expect(group(page, '08:00')).toContainText('Missed');
    await expect(
        prompt(page),
        'a missed dose must not ask to be taken',
    ).toBeHidden();
    expect(await today(patient)).toEqual(['missed']);
});

test('acceptance check 12: a visit with a 1 h lead rings one hour before', async ({
    patient,
    openApp,
    travelTo,
}) => {
    const page = await openApp(patient, 'home');
    const notifications = await watchNotifications(page);
    await addVisit(page, { at: '2027-03-10 14:30', lead: '1 hour before' });
    await button(page, 'Back').click();
    await scheduled(page);

    await travelTo(taipei('2027-03-10 13:29'));
    await expect(prompt(page)).toBeHidden();
    await travelTo(taipei('2027-03-10 13:30'));
    await expect
        .poll(() => notifications)
        .toEqual(['Clinic visit coming up: Wed, Mar 10 14:30']);
    await button(prompt(page), 'View').click();
    await expect(page).toHaveURL(/\/app\/visits/);
});

test('a new device waits for its records, and drops a reminder for a dose taken elsewhere', async ({
    patient,
    openApp,
    travelTo,
}) => {
    const planId = await seedPlan(patient, 'Aspirin');
    // It starts outside the app, so that no sync comes before the block.
    const page = await openApp(patient, '../healthz');
    await page.route('**/sync', (route) => route.abort());
    await page.goto('/app/reminders');
    await expect(text(page, 'Waiting for your records')).toBeVisible();
    await page.unroute('**/sync');
    await expect(
        text(page, 'Today 08:00 · Time for your medicine'),
    ).toBeVisible();

    await travelTo(taipei('2027-03-10 08:00'));
    await expect(prompt(page)).toBeVisible();
    await seedRows(patient, 'dose-events', [
        doseRow(planId, '2027-03-10 08:00'),
    ]);
    await travelTo(taipei('2027-03-10 08:05'));
    await expect(prompt(page)).toBeHidden();
});

test('a snooze survives a reload, a follow-up comes if asked for, and Skip is recorded', async ({
    patient,
    openApp,
    travelTo,
}) => {
    await seedPlan(patient, 'Aspirin');
    const page = await openApp(patient, 'reminders');
    await page.getByRole('switch', { name: 'Remind me again' }).click();
    await page.getByRole('switch', { name: 'Show names in reminders' }).click();
    await expect(
        text(page, 'Today 08:00 · Time for your medicine'),
    ).toBeVisible();

    await travelTo(taipei('2027-03-10 08:00'));
    await expect(prompt(page)).toContainText('Aspirin · 1 tablet');
    await button(prompt(page), 'Snooze 10 min').click();
    await expect(prompt(page)).toBeHidden();
    await page.reload();
    await expect(
        text(page, /Today 08:1\d · Your snoozed medicine reminder/),
    ).toBeVisible();

    await travelTo(taipei('2027-03-10 08:12'));
    await expect(prompt(page)).toContainText('Your snoozed medicine reminder');
    await travelTo(taipei('2027-03-10 08:30'));
    await expect(prompt(page)).toContainText('Medicine not recorded yet');
    await button(prompt(page), 'Skip').click();
    await expect.poll(() => today(patient)).toEqual(['skipped']);
    await expect(
        text(page, 'Tomorrow 08:00 · Time for your medicine'),
    ).toBeVisible();
});

test('names that are hidden in one tab stay out of the notifications of another', async ({
    patient,
    openApp,
    travelTo,
}) => {
    await seedPlan(patient, 'Aspirin');
    const showNames = (on: Page) =>
        on.getByRole('switch', { name: 'Show names in reminders' });
    const page = await openApp(patient, 'reminders');
    const notifications = await watchNotifications(page);
    await expect(
        text(page, 'Today 08:00 · Time for your medicine'),
    ).toBeVisible();
    await showNames(page).click();

    const other = await page.context().newPage();
    await other.goto('/app/reminders');
    await expect(showNames(other)).toBeChecked();
    await showNames(other).click();
    await expect(showNames(other)).not.toBeChecked();
    await other.close();

    await travelTo(taipei('2027-03-10 08:00'));
    await expect
        .poll(() => notifications)
        .toEqual(['Time for your medicine: Wed, Mar 10 08:00 · 1 medicine']);
});

test("the reminder check says how far reminders reach, sends a test and holds this device's switch", async ({
    patient,
    openApp,
    travelTo,
}) => {
    await seedPlan(patient, 'Aspirin');
    const page = await openApp(patient, 'reminders');
    await expect(text(page, 'Reminders are on')).toBeVisible();
    await expect(
        text(page, 'Reminders are set until Tue, Apr 6 08:00'),
    ).toBeVisible();

    await button(page, 'Send a test reminder').click();
    await expect(
        page.getByText(/A test should ring at 07:5[67]/),
    ).toBeVisible();
    await travelTo(taipei('2027-03-10 07:58'));
    await expect(prompt(page)).toContainText(/This was set for 07:5[67]/);
    await button(prompt(page), 'Close').click();

    await page
        .getByRole('switch', { name: 'Reminders on this device' })
        .click();
    await expect(
        text(page, 'You turned them off on this device.'),
    ).toBeVisible();
    await travelTo(taipei('2027-03-10 08:01'));
    await button(page, 'Back').click();
    await expect(text(page, 'Reminders are off')).toBeVisible();
    await expect(prompt(page)).toBeHidden();

    await button(page, 'Turn on reminders').click();
    await scheduled(page);
    await travelTo(taipei('2027-03-11 08:00'));
    await expect(prompt(page)).toContainText('Thu, Mar 11 08:00');
});

test('the primer comes with the first plan; after a refusal Home says so and the page still prompts', async ({
    patient,
    openApp,
    travelTo,
}) => {
    const page = await openApp(patient, 'home', {
        locale: 'zh-TW',
        permissions: [],
    });
    // The browser's own question cannot be pressed, so this one answers "Block".
    await page.addInitScript(`
        Object.defineProperty(Notification, 'permission', { get: () => sessionStorage.permission ?? 'default' });
        Notification.requestPermission = async () => (sessionStorage.permission = 'denied');`);
    await seedPlan(patient, 'Aspirin');
    await page.reload();

    const primer = page.getByRole('dialog', { name: '開啟提醒' });
    await expect(primer.getByRole('radio', { name: '不要顯示' })).toBeChecked();
    await primer.getByRole('radio', { name: '顯示名稱' }).click();
    await button(primer, '開啟').click();
    await expect(text(page, '瀏覽器封鎖了通知')).toBeVisible();
    await expect(primer).toBeHidden();

    await travelTo(taipei('2027-03-10 08:00'));
    await expect(prompt(page)).toContainText('該吃藥了');
    await expect(prompt(page)).toContainText('Aspirin · 1 tablet');
});

test.describe('in Bangkok, after the 08:00 dose in Taipei', () => {
    test.use({ now: taipei('2027-03-10 08:30') });

    test('the app asks once, shows the next dose under each choice and brings no second 08:00', async ({
        patient,
        openApp,
    }) => {
        await seedPlan(patient, 'Aspirin');
        const page = await openApp(patient, 'home', {
            timezoneId: 'Asia/Bangkok',
        });
        const choice = (name: string) => page.getByRole('radio', { name });
        await button(page, 'Choose medicine times').click();
        await expect(choice('Keep Taiwan time')).toContainText(
            'Next dose: Tomorrow 07:00',
        );
        await expect(choice('Local time from tomorrow')).toContainText(
            'Next dose: Tomorrow 08:00',
        );
        await expect(choice('Local time from now')).toContainText(
            'Next dose: Today 08:00',
        );
        await choice('Local time from now').click();
        await expect(text(page, /comes only 60 minutes after/)).toBeVisible();

        await choice('Keep Taiwan time').click();
        await button(page, 'Save').click();
        await expect(text(page, 'You are in another time zone')).toBeHidden();
        await page.reload();
        await scheduled(page);
        await expect(text(page, 'You are in another time zone')).toBeHidden();

        await page.goto('/app/reminders');
        await expect(
            text(page, 'Tomorrow 07:00 · Time for your medicine'),
        ).toBeVisible();
        await button(page, /^Time zone/).click();
        await choice('Local time from tomorrow').click();
        await button(page, 'Save').click();
        await expect(
            text(page, 'Tomorrow 08:00 · Time for your medicine'),
        ).toBeVisible();
        await expect
            .poll(
                async () =>
                    (await patient.get('/med-plans')).body.items[0].timeZone,
            )
            .toBe('Asia/Bangkok');
        expect(await today(patient, 'scheduledAt')).toEqual([
            taipei('2027-03-10 08:00').toISOString(),
        ]);
    });
});
