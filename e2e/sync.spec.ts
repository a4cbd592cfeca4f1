import { MINUTE } from '@medication-reminder/core';
import { pretendFull } from '../apps/server/src/records/testing/fullAccount';
import { rowFor } from '../apps/server/src/records/testing/rows';
import {
    button,
    expect,
    field,
    tab,
    taipei,
    test,
    text,
} from './support/fixtures';
import { group, seedPlan } from './support/medications';
import { seedRows } from './support/records';
import { recordBloodPressure, storedReadings } from './support/vitals';

const isSync = (url: URL) => url.pathname === '/sync';

test('a reading entered offline survives a reload, a reconnection and a server restart', async ({
    openApp,
    patient,
    server,
}) => {
    const page = await openApp(patient, 'home', { serviceWorkers: 'allow' });
    await page.waitForFunction(() => navigator.serviceWorker.controller);
    await page.context().setOffline(true);
    await recordBloodPressure(page, 128, 79);

    await page.reload();
    await expect(text(page, '1 record is waiting to upload')).toBeVisible();
    await button(page, 'See details').click();
    await expect(text(page, 'Reading · 128/79 mmHg')).toBeVisible();
    expect(await storedReadings(patient)).toEqual([]);

    await page.context().setOffline(false);
    await expect(text(page, 'Everything is uploaded')).toBeVisible();
    await server.restart();
    expect(await storedReadings(patient)).toEqual(['bp 128/79']);
    await expect(text(await openApp(patient, 'home'), '128/79')).toBeVisible();
});

test("two tabs see each other's writes, offline too, and lose none", async ({
    openApp,
    patient,
    server,
    travelTo,
}) => {
    const first = await openApp(patient, 'home');
    const second = await first.context().newPage();
    await second.goto('/app/sync');
    await expect(text(second, /^Last synced/)).toBeVisible();
    await second.goto('/app/home');

    // The screens are fetched as they are needed, so only the API is cut off.
    await first.context().route(isSync, (route) => route.abort());
    await Promise.all([
        recordBloodPressure(first, 121, 71),
        recordBloodPressure(second, 132, 82),
    ]);
    for (const page of [first, second])
        await expect(
            text(page, '2 records are waiting to upload'),
        ).toBeVisible();

    await first.context().unroute(isSync);
    await travelTo(new Date(+server.clock.now() + MINUTE));
    for (const page of [first, second])
        await expect(text(page, /waiting to upload/)).toBeHidden();
    expect(await storedReadings(patient)).toEqual(['bp 121/71', 'bp 132/82']);
});

test('a wrong clock is pointed out, and what it dated ahead is kept until discarded', async ({
    openApp,
    patient,
}) => {
    const page = await openApp(patient, 'home');
    await page.clock.setSystemTime(taipei('2027-03-10 10:55'));
    await recordBloodPressure(page, 128, 79);
    await expect(
        text(page, 'This device’s clock is 3 hours fast'),
    ).toBeVisible();
    await expect(text(page, '1 record could not be uploaded')).toBeVisible();

    await page.clock.setSystemTime(taipei('2027-03-10 07:56'));
    await recordBloodPressure(page, 131, 81);
    await expect(text(page, /clock is/)).toBeHidden();
    await expect.poll(() => storedReadings(patient)).toEqual(['bp 131/81']);

    await button(page, 'See details').click();
    const resent = page.waitForRequest((request) =>
        /"v1":128/.test(request.postData() ?? ''),
    );
    await button(page, 'Try again').click();
    await resent;
    await expect(text(page, /Its time is in the future/)).toBeVisible();
    await button(page, 'Discard').click();
    await expect(text(page.getByRole('dialog'), /128\/79 mmHg/)).toBeVisible();
    await button(page.getByRole('dialog'), 'Discard').click();
    await expect(text(page, 'Everything is uploaded')).toBeVisible();
    expect(await storedReadings(patient)).toEqual(['bp 131/81']);
});

test('a reading that a fast clock dated ahead is given its real time from Sync', async ({
    openApp,
    patient,
}) => {
    const page = await openApp(patient, 'home');
    await page.clock.setSystemTime(taipei('2027-05-01 10:55'));
    await recordBloodPressure(page, 128, 79);
    await button(page, 'See details').click();
    await button(page, 'Correct the time').click();
    await expect(field(page, 'Date')).toHaveValue('2027-03-10');
    await field(page, 'Time').fill('09:00');
    await button(page, 'Save').click();
    await expect(text(page, 'This time is in the future.')).toBeVisible();
    await field(page, 'Time').fill('07:30');
    await button(page, 'Save').click();
    await expect(text(page, 'Everything is uploaded')).toBeVisible();
    expect((await patient.get('/vitals')).body.items).toMatchObject([
        { v1: 128, takenAt: taipei('2027-03-10 07:30').toISOString() },
    ]);
});

test('a reading past the limit stays on the device, and Sync says why', async ({
    openApp,
    patient,
    server,
}) => {
    await pretendFull(server.db, patient.id, 'vitals');
    const page = await openApp(patient, 'home');
    await recordBloodPressure(page, 128, 79);
    await expect(text(page, '1 record could not be uploaded')).toBeVisible();
    await page.reload();
    await expect(text(page, '128/79')).toBeVisible();
    await button(page, 'See details').click();
    await expect(text(page, /has reached its limit/)).toBeVisible();
    expect(await storedReadings(patient)).toEqual([]);
});

test('more readings than localStorage holds stop no reminder, mark or table, and go at sign-out', async ({
    openApp,
    patient,
    travelTo,
}) => {
    // With long notes, 60 days fill as much room as months of a sensor's readings.
    const note = 'x'.repeat(500);
    const now = +taipei('2027-03-10 07:50');
    const readings = Array.from({ length: 60 * 144 }, (_, index) =>
        rowFor('vitals', new Date(now - index * 10 * MINUTE), {
            v1: 131,
            v2: 77,
            note,
        }),
    );
    await seedRows(patient, 'vitals', readings);
    await seedPlan(patient, 'Aspirin');
    const page = await openApp(patient, 'home', { serviceWorkers: 'allow' });
    // The readings are the last to arrive, and their older months follow.
    await expect(text(page, '131/77')).toBeVisible({ timeout: 60_000 });
    await page.waitForFunction(() =>
        Object.keys(localStorage).some(
            (key) =>
                key.endsWith('/manifest') &&
                JSON.parse(localStorage[key]).keptFrom <= '2026-12',
        ),
    );
    await page.waitForFunction(() => navigator.serviceWorker.controller);
    await page.context().setOffline(true);
    await page.reload();

    await expect(text(page, /names in reminders\?/)).toBeVisible();
    await travelTo(taipei('2027-03-10 08:00'));
    await button(group(page, 'Reminder'), 'Taken').click();
    await expect(text(page, 'Marked as taken: Aspirin')).toBeVisible();
    await tab(page, 'Health log').click();
    await tab(page, '90 days').click();
    await expect(text(page, /8,?640 readings/)).toBeVisible();

    const monthsAside = () =>
        page.evaluate<number>(`new Promise((resolve) => {
            indexedDB.open('records').onsuccess = ({ target: { result: db } }) => {
                const count = db.transaction('months').objectStore('months').count();
                count.onsuccess = () => resolve(count.result);
            };
        })`);
    expect(await monthsAside()).toBe(2);
    await tab(page, 'Settings').click();
    await button(page, 'Sign out').click();
    await button(page, 'Delete them and sign out').click();
    await expect.poll(monthsAside).toBe(0);
});
