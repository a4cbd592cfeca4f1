import { watchDialer } from './support/dialer';
import { button, expect, field, taipei, test, text } from './support/fixtures';

test.use({ now: taipei('2027-03-11 12:30') });

test.describe('with a toll-free number', () => {
    test.use({ serverOptions: { env: { HOTLINE_NUMBER: '0800-000-000' } } });

    test('abroad, the app says what holds only in Taiwan', async ({
        openApp,
        patient,
    }) => {
        const atHome = await openApp(patient, 'hotline');
        await expect(text(atHome, 'Toll-free: 0800-000-000')).toBeVisible();
        await expect(text(atHome, 'In an emergency, call 119.')).toBeVisible();

        const page = await openApp(patient, 'hotline', {
            timezoneId: 'America/New_York',
        });
        const local = 'call the local emergency number (119 in Taiwan)';
        await expect(text(page, 'toll-free only in Taiwan')).toBeVisible();
        await expect(text(page, local)).toBeVisible();
        await page.goto('/app/vitals/reading?type=spo2');
        const dialled = await watchDialer(page);
        await field(page, 'Blood oxygen').fill('88');
        await button(page, 'Save').click();
        await expect(page.getByRole('dialog')).toContainText(local);
        await button(page, 'Call 119 (in Taiwan)').click();
        await expect.poll(() => dialled).toEqual(['tel:119']);
    });
});

test.describe('with a Taipei number', () => {
    const HOTLINE_NUMBER = '+886 (0)2 0000-0000';
    test.use({ serverOptions: { env: { HOTLINE_NUMBER } } });

    test('it is not called toll-free, and is dialled without its 0', async ({
        openApp,
        patient,
    }) => {
        const page = await openApp(patient, 'hotline');
        const dialled = await watchDialer(page);
        await expect(text(page, 'at your usual call rate')).toBeVisible();
        await expect(text(page, /toll-free/i)).toBeHidden();
        await button(page, 'Call the hotline').click();
        await button(page, 'Call anyway').click();
        await expect.poll(() => dialled).toEqual(['tel:+886200000000']);
    });
});

test('acceptance check 7: Thursday 12:30 is closed and warns; 14:00 dials at once', async ({
    openApp,
    patient,
    travelTo,
}) => {
    // It is Wednesday night on this device.
    const page = await openApp(patient, 'home', {
        timezoneId: 'America/New_York',
    });
    const dialled = await watchDialer(page);
    const call = button(page, 'Call the hotline');
    await button(page, 'Call educator').click();
    for (const wanted of [
        'Closed now',
        '09:00–12:00 13:00–18:00',
        'Public holidays are not detected',
        'Sample number, which reaches nobody',
    ])
        await expect(text(page, wanted)).toBeVisible();

    await call.click();
    await expect(text(page, 'The hotline is closed now')).toBeVisible();
    await button(page, 'Cancel').click();
    await call.click();
    await expect(button(page, 'Call anyway')).toBeVisible();
    expect(dialled).toEqual([]);
    await button(page, 'Call anyway').click();
    await expect.poll(() => dialled).toEqual(['tel:+18005550199']);

    await travelTo(taipei('2027-03-11 14:00'));
    await expect(text(page, 'Open now')).toBeVisible();
    await call.click();
    await expect.poll(() => dialled).toHaveLength(2);
    await expect(button(page, 'Call anyway')).toBeHidden();
});
