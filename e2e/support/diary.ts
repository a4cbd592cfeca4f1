import type { Page } from '@playwright/test';
import { fileURLToPath } from 'node:url';
import { button, expect, field, tab } from './fixtures';

export const PHOTO = fileURLToPath(
    new URL('../../apps/mobile/assets/icon.png', import.meta.url),
);

export const shownPhoto = (page: Page) =>
    page.getByAltText('Photo of the meal').filter({ visible: true });

export async function openSegment(page: Page, name: 'Meals' | 'Exercise') {
    await tab(page, 'Health log').click();
    await tab(page, name).click();
}

export async function addWalk(page: Page) {
    await button(page, 'Add exercise').click();
    await field(page, 'Activity').fill('Walking');
    await field(page, 'Minutes').fill('30');
    await button(page, 'Save').click();
    await expect(button(page, /Walking/)).toBeVisible();
}

export async function addMealWithPhoto(page: Page, description: string) {
    await button(page, 'Add a meal').click();
    await field(page, 'What you ate').fill(description);
    const chooser = page.waitForEvent('filechooser');
    await button(page, 'Library').click();
    await (await chooser).setFiles(PHOTO);
    await expect(shownPhoto(page)).toBeVisible();
    await button(page, 'Save').click();
    await expect(button(page, new RegExp(description))).toBeVisible();
}
