import type { Page } from '@playwright/test';
import {
    button,
    expect,
    field,
    TEST_PASSWORD,
    type TestServer,
} from './fixtures';

export async function enterCode(
    page: Page,
    server: TestServer,
    identifier: string,
) {
    await expect(field(page, 'One-time code')).toBeVisible();
    await field(page, 'One-time code').fill(server.lastCode(identifier));
}

/** From the welcome screen to just past the one-time code. */
export async function signUp(
    page: Page,
    server: TestServer,
    identifier: string,
) {
    await button(page, 'Create an account').click();
    await field(page, 'Mobile number or e-mail').fill(identifier);
    await field(page, 'Password').fill(TEST_PASSWORD);
    await page.getByRole('checkbox', { name: /privacy policy/ }).click();
    await button(page, 'Send me a code').click();
    await enterCode(page, server, identifier);
}

/** On the sign-in screen. */
export async function signIn(
    page: Page,
    identifier: string,
    password = TEST_PASSWORD,
) {
    await field(page, 'Mobile number or e-mail').fill(identifier);
    await field(page, 'Password').fill(password);
    await button(page, 'Sign in').click();
}
