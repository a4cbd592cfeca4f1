import type { Page } from '@playwright/test';
import { signUp } from './support/account';
import {
    button,
    expect,
    field,
    succeeded,
    tab,
    test,
    TEST_PASSWORD,
    text,
} from './support/fixtures';
import { recordBloodPressure } from './support/vitals';

const NEW_PASSWORD = 'a brand new password';

/** The server does what the next such request asks, and its answer never arrives. */
const loseAnswerTo = (page: Page, path: string) =>
    page.route(
        `**${path}`,
        async (route) => {
            await route.fetch();
            await route.abort();
        },
        { times: 1 },
    );

test('a password is changed in Settings, and the other device says that signing in is the cure', async ({
    openApp,
    patient,
}) => {
    const tablet = await openApp(patient, 'home');
    const phone = await openApp(patient, 'settings');
    await button(phone, 'Change password').click();
    await field(phone, 'Current password').fill('not my password');
    await field(phone, 'New password').fill(NEW_PASSWORD);
    await button(phone, 'Save').click();
    await expect(text(phone, 'That is not your password.')).toBeVisible();
    await field(phone, 'Current password').fill(TEST_PASSWORD);
    await loseAnswerTo(phone, '/account/password');
    await button(phone, 'Save').click();
    await expect(text(phone, /could not be reached/)).toBeVisible();
    await button(phone, 'Save').click();
    await expect(text(phone, 'Your password is changed')).toBeVisible();

    await recordBloodPressure(tablet, 128, 79);
    await expect(text(tablet, 'Please sign in again')).toBeVisible();
    await expect(text(tablet, /once you are connected/)).toBeHidden();
    await tablet.goto('/app/partners');
    await expect(button(tablet, 'Sign in')).toBeVisible();
    await tablet.goto('/app/settings');
    await button(tablet, /Download my data/).click();
    await expect(button(tablet.getByRole('dialog'), 'Sign in')).toBeVisible();
    await tablet.goto('/app/sync');
    await expect(text(tablet, 'Please sign in again')).toBeVisible();
    await expect(text(tablet, /tries again by itself/)).toBeHidden();
    await button(tablet, 'Sign in').click();
    await field(tablet, 'Password').fill(NEW_PASSWORD);
    await button(tablet, 'Sign in').click();
    await expect(text(tablet, 'Everything is uploaded')).toBeVisible();
});

test('a relative who was signed out is told why', async ({
    openApp,
    server,
}) => {
    const relative = await server.signUpViewer();
    const page = await openApp(relative, 'family');
    await expect(tab(page, 'Family')).toBeVisible();
    await succeeded(
        relative.post('/account/password', {
            password: TEST_PASSWORD,
            newPassword: NEW_PASSWORD,
        }),
    );
    await expect(text(page, /because the password was changed/)).toBeVisible();
    await button(page, 'Sign in').click();
    await expect(field(page, 'Password')).toBeVisible();
});

test('a network cut just after the right code still lets the person in', async ({
    openApp,
    server,
}) => {
    const page = await openApp(null);
    await loseAnswerTo(page, '/auth/verify-code');
    await signUp(page, server, 'cut@example.com');
    await expect(text(page, /could not be reached/)).toBeVisible();
    await button(page, 'Continue').click();
    await expect(text(page, 'How will you use the app?')).toBeVisible();
});
