import { MINUTE } from '@medication-reminder/core';
import { button, expect, taipei, test, text } from './support/fixtures';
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
