import type { Page } from '@playwright/test';
import { setUpEditor } from '../../apps/server/src/admin/editors';
import { EDITOR } from '../../apps/server/src/admin/testing/editor';
import { test as base, button, expect } from './fixtures';

export const test = base.extend<{
    password: string;
    signedOut: Page;
    admin: Page;
}>({
    password: async ({ server }, use) =>
        use(await setUpEditor(server.db, EDITOR)),

    signedOut: async ({ browser, server, devices }, use) => {
        const context = await browser.newContext({
            viewport: { width: 1280, height: 900 },
        });
        devices.push(context);
        const problems: string[] = [];
        context.on('weberror', (event) => problems.push(event.error().message));
        context.on('console', (message) => {
            if (message.text().includes('Content Security Policy'))
                problems.push(message.text());
        });
        context.on('request', (request) => {
            if (!request.url().startsWith(server.url))
                problems.push(request.url());
        });
        await context.clock.setSystemTime(server.clock.now());
        const page = await context.newPage();
        await page.goto(`${server.url}/admin`);
        await use(page);
        expect(problems, 'errors, and calls to other hosts').toEqual([]);
    },

    admin: async ({ signedOut, password }, use) => {
        await signIn(signedOut, password);
        await use(signedOut);
    },
});

export async function signIn(admin: Page, password: string) {
    await admin.locator('[name=email]').fill(EDITOR);
    await admin.locator('[name=password]').fill(password);
    await button(admin, /^(Sign in|登入)$/).click();
}

export const link = (admin: Page, name: string | RegExp) =>
    admin.getByRole('link', { name, exact: true });

export const menu = (admin: Page, name: string) =>
    admin.getByRole('menuitem', { name });

export async function choose(admin: Page, label: string, option: string) {
    await admin.getByRole('combobox', { name: label }).click();
    await admin.getByRole('option', { name: option }).click();
}

export async function switchLanguage(admin: Page, from: string, to: string) {
    await button(admin, from).click();
    await menu(admin, to).click();
}

/** Runs in the page. A text that is missing shows as English, or as its key. */
export function englishOnPage(): string[] {
    const names = [
        ...document.querySelectorAll('[aria-label], [title], [placeholder]'),
    ].flatMap((node) =>
        ['aria-label', 'title', 'placeholder'].map(
            (name) => node.getAttribute(name) ?? '',
        ),
    );
    return [document.title, ...document.body.innerText.split('\n'), ...names]
        .map((line) => line.replace(/\S+@\S+|English|App|https/g, ''))
        .filter((line) => /[a-z]{2}/i.test(line));
}
