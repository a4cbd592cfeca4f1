import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { backUp, restore } from '../apps/server/src/backup/commands';
import { enterCode, signIn, signUp } from './support/account';
import { addMealWithPhoto, openSegment, shownPhoto } from './support/diary';
import {
    button,
    expect,
    field,
    tab,
    test,
    TEST_PASSWORD,
    text,
} from './support/fixtures';
import { seedPlan } from './support/medications';

async function chooseMedicine(page, typed, name) {
    await button(page, 'Choose medicines').click();
    await field(page, 'Search').fill(typed);
    await page.getByRole('dialog').getByRole('checkbox', { name }).click();
    await button(page, 'Done').click();
}

test('acceptance check 1: only a non-sponsor medicine blocks sign-up, with advice and a call button', async ({
    openApp,
    server,
}) => {
    const page = await openApp(null);
    await signUp(page, server, '0912-345-678');
    await button(page, /I am a patient/).click();
    await field(page, 'Name').fill('Sample Patient');
    await field(page, 'Year of birth').fill('43');
    await button(page, 'Finish').click();
    await expect(text(page, 'Confirm the year below')).toBeVisible();
    await expect(text(page, 'Please confirm this to go on.')).toBeVisible();

    await button(page, 'Use 1954 (ROC 43)').click();
    await page.getByRole('radio', { name: 'Female' }).click();
    await chooseMedicine(page, 'ｍｅｔｆ', /Metformin/);
    await page.getByRole('checkbox', { name: /I confirm/ }).click();
    await button(page, 'Finish').click();

    const advice = page.getByRole('dialog');
    await expect(
        text(advice, 'ask your doctor or call the hotline'),
    ).toBeVisible();
    await expect(button(advice, /^Call/)).toBeVisible();
    await expect(tab(page, 'Home')).toBeHidden();

    await button(page, 'Check my medicines again').click();
    await chooseMedicine(page, '脈優錠５毫克', /Amlodipine/);
    await button(page, 'Finish').click();
    await expect(tab(page, 'Home')).toBeVisible();
    await expect(text(page, 'Sample Patient')).toBeVisible();

    const tablet = await openApp(null, 'sign-in');
    await signIn(tablet, '+886 912 345 678');
    await expect(text(tablet, 'Sample Patient')).toBeVisible();
    await tablet.goto('/app/settings/profile');
    await expect(field(tablet, 'Year of birth')).toHaveValue('1954');
});

test('signing up needs consent, a long enough password and the right code', async ({
    openApp,
    server,
}) => {
    const page = await openApp(null, 'sign-up');
    await field(page, 'Mobile number or e-mail').fill('New@Example.com');
    await field(page, 'Password').fill('short');
    await button(page, 'Send me a code').click();
    await expect(page.getByRole('alert')).toHaveText([
        /at least 8 characters/,
        /agree to the privacy policy/,
    ]);

    await field(page, 'Password').fill(TEST_PASSWORD);
    await page.getByRole('checkbox').press('Space');
    await button(page, 'Send me a code').click();
    await expect(field(page, 'One-time code')).toBeVisible();
    const right = server.lastCode('new@example.com');
    await field(page, 'One-time code').fill(
        right === '000000' ? '111111' : '000000',
    );
    await expect(text(page, 'That code is wrong')).toBeVisible();

    await button(page, 'Send a new code').click();
    await expect(field(page, 'One-time code')).toHaveValue('');
    await enterCode(page, server, 'new@example.com');
    await expect(text(page, 'How will you use the app?')).toBeVisible();
});

test('a relative signs up with a name alone, and gets no patient features', async ({
    openApp,
    server,
    patient,
}) => {
    const { body: invite } = await patient.post('/share/invites', {
        scopes: ['vitals'],
    });
    const page = await openApp(null);
    await signUp(page, server, '+1 202 555 0143');
    await button(page, /I have an invite/).click();
    await field(page, 'Name').fill('Sample Relative');
    await button(page, 'Continue').click();
    await field(page, 'Invite code').fill(invite.code);
    await button(page, 'Join').click();
    await expect(text(page, /Test Patient/).first()).toBeVisible();

    await page.goto('/app/medications');
    await expect(page.getByRole('tab')).toHaveText([/Family/, /Settings/]);
});

test('a wrong password and an unreachable server each say so, and keep what was typed', async ({
    openApp,
    patient,
}) => {
    const page = await openApp(null, 'sign-in');
    await signIn(page, patient.identifier, 'not the password');
    await expect(page.getByRole('alert')).toContainText('password is wrong');

    await page.context().setOffline(true);
    await signIn(page, patient.identifier.toUpperCase());
    await expect(page.getByRole('alert')).toContainText('try again');

    await page.context().setOffline(false);
    await button(page, 'Sign in').click();
    await expect(tab(page, 'Home')).toBeVisible();
});

test('a password reset signs in here, and another device stays open but asks again', async ({
    openApp,
    server,
    patient,
}) => {
    const tablet = await openApp(patient);
    const phone = await openApp(null, 'sign-in');
    await button(phone, 'Forgot password').click();
    await field(phone, 'Mobile number or e-mail').fill(patient.identifier);
    await field(phone, 'New password').fill('a brand new password');
    await button(phone, 'Send me a code').click();
    await enterCode(phone, server, patient.identifier);
    await expect(tab(phone, 'Home')).toBeVisible();

    await tablet.reload();
    await expect(text(tablet, 'Please sign in again')).toBeVisible();
    await expect(tab(tablet, 'Medicines')).toBeVisible();
    await button(tablet, 'Sign in').click();
    await field(tablet, 'Password').fill(TEST_PASSWORD);
    await button(tablet, 'Sign in').click();
    await expect(text(tablet, 'password is wrong')).toBeVisible();
    await field(tablet, 'Password').fill('a brand new password');
    await button(tablet, 'Sign in').click();
    await expect(tab(tablet, 'Home')).toBeVisible();
    await expect(text(tablet, 'Please sign in again')).toBeHidden();
});

test('a patient whose account a restore has lost signs up again, and keeps the records', async ({
    openApp,
    server,
}, { outputDir }) => {
    mkdirSync(outputDir, { recursive: true });
    const backup = join(outputDir, 'backup.gz');
    await backUp(server.db, [backup]);
    const patient = await server.signUpPatient();
    await seedPlan(patient, 'Aspirin');
    const page = await openApp(patient, 'health');
    await openSegment(page, 'Meals');
    await addMealWithPhoto(page, '魚湯');
    await restore(server.db, [backup]);

    await page.goto('/app/home');
    await button(page, 'Sign in').click();
    await tab(page, 'Sign up').click();
    await field(page, 'Password').fill(TEST_PASSWORD);
    await page.getByRole('checkbox', { name: /privacy policy/ }).click();
    await button(page, 'Send me a code').click();
    await enterCode(page, server, patient.identifier);
    await expect(text(page, 'Keep the records of Test Patient?')).toBeVisible();
    await button(page, 'Keep the records').click();
    await expect(button(page, 'Taken: Aspirin')).toBeVisible();
    await openSegment(page, 'Meals');
    await button(page, /魚湯/).click();
    await expect(shownPhoto(page).last()).toHaveJSProperty(
        'naturalWidth',
        1024,
    );

    const tablet = await openApp(null, 'sign-in');
    await signIn(tablet, patient.identifier);
    await expect(button(tablet, 'Taken: Aspirin')).toBeVisible();
});

test('the app follows the device into Chinese, and the switch outlasts a reload', async ({
    openApp,
}) => {
    const page = await openApp(null, '', { locale: 'zh-TW' });
    await expect(button(page, '註冊新帳號')).toBeVisible();
    // The switch does not wait for the texts of later screens.
    await page.route('**/forHome-*', () => undefined);
    await button(page, 'English').click();
    await expect(button(page, 'Create an account')).toBeVisible();
    await page.reload();
    await expect(button(page, 'Create an account')).toBeVisible();
});

test('a signed-out screen that is opened by its address has a way back', async ({
    openApp,
}) => {
    const page = await openApp(null, 'reset-password');
    await button(page, 'Back').click();
    await expect(button(page, 'Create an account')).toBeVisible();
});
