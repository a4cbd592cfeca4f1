import type { Page } from '@playwright/test';
import { button, expect, test } from './support/fixtures';

async function tabBeside(page: Page, path: string) {
    const other = await page.context().newPage();
    await other.goto(`/app/${path}`);
    return other;
}

test('a tab stops using the location once another has chosen a city', async ({
    openApp,
    patient,
}) => {
    const page = await openApp(patient, 'home', {
        permissions: ['geolocation'],
        geolocation: { latitude: 22.6, longitude: 120.3 },
    });
    const cardOf = (tab: Page) =>
        tab.getByRole('group', { name: 'Weather and air' });
    await button(page, 'Use my location').click();
    await expect(cardOf(page)).toContainText('Near you');

    const other = await tabBeside(page, 'home');
    await expect(cardOf(other)).toContainText('Near you');
    await cardOf(other).getByRole('button').first().click();
    await other.getByRole('radio', { name: 'Tainan' }).click();
    await expect(cardOf(page)).toContainText('Tainan');
});

test('a tab follows the text size that another has chosen', async ({
    openApp,
    patient,
}) => {
    const largeText = (tab: Page) =>
        tab.getByRole('switch', { name: 'Large text' });
    const page = await openApp(patient, 'settings');
    await expect(largeText(page)).not.toBeChecked();
    await largeText(await tabBeside(page, 'settings')).click();
    await expect(largeText(page)).toBeChecked();
});
