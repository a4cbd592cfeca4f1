import { watchDialer } from './support/dialer';
import { button, expect, taipei, test, text } from './support/fixtures';

test.use({ now: taipei('2027-03-11 12:30') });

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
