import type { Page } from '@playwright/test';
import {
    button,
    expect,
    field,
    tab,
    taipei,
    test,
    text,
} from './support/fixtures';
import { operate, pressTab, tabTo, typeInto } from './support/keyboard';
import { choice, recordedDoses, seedPlan } from './support/medications';
import { storedReadings } from './support/vitals';

test.use({ now: taipei('2027-03-10 08:10') });

const heading = (page: Page, name: string | RegExp) =>
    page.getByRole('heading', { name, exact: true });
const checkbox = (page: Page, name: string) =>
    page.getByRole('checkbox', { name });
const dialog = (page: Page) => page.getByRole('dialog');

test('by keyboard: signing in, with the page named and the focus led at each step', async ({
    openApp,
    patient,
}) => {
    const page = await openApp(null, 'welcome');
    await operate(button(page, 'I have an account'));
    await expect(heading(page, /^Welcome\s*back/)).toBeFocused();
    await expect(page).toHaveTitle(/^Welcome\s*back · Medication Reminder$/);
    await operate(button(page, 'Back'), 'Space');
    await expect(button(page, 'I have an account')).toBeFocused();
    await page.keyboard.press('Enter');

    const identifier = field(page, 'Mobile number or e-mail');
    await operate(field(page, 'Password'));
    await expect(identifier).toBeFocused();
    await expect(identifier).toHaveAccessibleDescription(
        'Please fill this in.',
    );
    await page.keyboard.type(`${patient.identifier}\n`);
    await expect(field(page, 'Password')).toBeFocused();
    await page.keyboard.type('not the password\n');
    await expect(page.getByRole('alert')).toContainText('password is wrong');
    await expect(field(page, 'Password')).toBeFocused();
    await page.keyboard.press('ControlOrMeta+a');
    await page.keyboard.type(`${patient.password}\n`);
    await expect(heading(page, 'Good morning')).toBeFocused();
    await expect(page).toHaveTitle('Home · Medication Reminder');
});

test('by keyboard: a dose is marked, and Undo is the next stop and waits there', async ({
    openApp,
    patient,
    travelTo,
}) => {
    await seedPlan(patient, 'Aspirin');
    const page = await openApp(patient, 'home');
    await operate(button(page, 'Taken: Aspirin'), 'Space');
    await expect(page.getByRole('status')).toContainText(
        'Marked as taken: Aspirin',
    );
    await pressTab(page);
    await expect(button(page, 'Undo')).toBeFocused();
    await travelTo(taipei('2027-03-10 08:12'));
    await expect.poll(() => recordedDoses(patient)).toHaveLength(1);

    await page.keyboard.press('Enter');
    await expect(page.getByRole('status')).toContainText('Undone');
    await expect.poll(() => recordedDoses(patient)).toEqual([]);
    // On what holds the dose, and not on a control that a second Enter would press.
    await expect(
        page
            .getByRole('group', { name: 'Today’s medicines' })
            .locator('div:focus'),
    ).toContainText('Aspirin');
    await page.keyboard.press('Escape');
    // Counted at once, since the toast would soon go by itself.
    expect(await page.getByRole('status').count()).toBe(0);
});

test('by keyboard: a plan is added, from its first error to its history', async ({
    openApp,
    patient,
}) => {
    await seedPlan(patient, 'Aspirin', { since: '2027-03-01' });
    const page = await openApp(patient, 'medications');
    await operate(button(page, 'Add'));
    await expect(page).toHaveTitle('Add a medicine · Medication Reminder');
    await expect(field(page, 'Search, or type a name')).toBeFocused();
    await page.keyboard.press('Escape');
    await operate(field(page, 'Dose each time'));
    const picker = button(page, 'Choose a medicine');
    await expect(picker).toBeFocused();

    await page.keyboard.press('Enter');
    const search = field(page, 'Search, or type a name');
    await expect(button(dialog(page), /^Amlodipine/)).toBeVisible();
    const before = await search.boundingBox();
    await typeInto(search, 'Amlo');
    expect(await search.boundingBox()).toEqual(before);
    await operate(button(dialog(page), /^Amlodipine/));
    await expect(button(page, /^Amlodipine/)).toBeFocused();
    await typeInto(field(page, 'Dose each time'), '1 tablet');

    await operate(choice(page, 'Every day'), 'ArrowRight');
    await page.keyboard.press('Space');
    await expect(choice(page, 'Certain days')).toBeChecked();
    await pressTab(page);
    await expect(checkbox(page, 'Mon')).toBeFocused();
    await operate(button(page, 'Save'));
    await expect(checkbox(page, 'Mon')).toBeFocused();
    await page.keyboard.press('Space');
    await operate(checkbox(page, 'At bedtime'), 'Space');
    await operate(field(page, 'How many you have now'));
    await expect(
        page.getByRole('group', { name: /^Amlodipine/ }),
    ).toBeVisible();
    await expect(button(page, 'Add')).toBeFocused();

    await operate(tab(page, 'My medicines'), 'End');
    await page.keyboard.press('Enter');
    await operate(choice(page, /^Mar 10/), 'ArrowUp');
    await page.keyboard.press('ArrowLeft');
    await page.keyboard.press('Space');
    await expect(heading(page, 'Tue, Mar 2')).toBeVisible();
});

test('by keyboard: a reading is entered and its cell opened, in a sheet that holds the focus', async ({
    openApp,
    patient,
}) => {
    const page = await openApp(patient, 'home');
    await operate(tab(page, 'Home'), 'ArrowRight');
    await page.keyboard.press('ArrowRight');
    await page.keyboard.press('Space');
    await expect(heading(page, 'Health log')).toBeFocused();
    await operate(button(page, 'Record blood pressure'));
    await expect(field(page, 'Systolic')).toBeFocused();
    await page.keyboard.type('128/82');

    await tabTo(button(page, 'Back'), 'Shift+Tab');
    await page.keyboard.press('Enter');
    await expect(dialog(page)).toContainText('Leave without saving?');
    await expect(dialog(page).locator(':focus')).toContainText(
        'Leave without saving?',
    );
    await page.keyboard.press('Enter');
    await page.keyboard.press('Escape');
    await expect(button(page, 'Back')).toBeFocused();
    await operate(field(page, 'Diastolic'));
    await expect.poll(() => storedReadings(patient)).toEqual(['bp 128/82']);

    const cell = button(page, /^Today, Morning, 128\/82 mmHg/);
    await operate(cell);
    await expect(button(dialog(page), 'Close')).toBeFocused();
    await pressTab(page, 'Shift+Tab');
    await expect(button(dialog(page), 'Add a reading')).toBeFocused();
    await pressTab(page);
    await expect(button(dialog(page), 'Close')).toBeFocused();
    await page.keyboard.press('Escape');
    await expect(cell).toBeFocused();

    // Down the table and up again, under its sticky head.
    await page.setViewportSize({ width: 390, height: 500 });
    await tabTo(tab(page, 'Health log'));
    await tabTo(cell, 'Shift+Tab');
    await page.keyboard.press('Enter');
    await expect(dialog(page)).toBeVisible();
    await page.goBack();
    await expect(page).toHaveURL(/home/);
    await expect(dialog(page)).toBeHidden();
});

test('by keyboard: a relative is invited, joins, and is shut out again', async ({
    openApp,
    patient,
    server,
}) => {
    const page = await openApp(patient, 'sharing/invite');
    await operate(checkbox(page, 'Vitals'), 'Space');
    await operate(button(page, 'Create invite code'));
    await expect(heading(page, 'Your invite code')).toBeFocused();
    const code = await text(page, /^\w{4}-\w{4}$/).innerText();

    const relative = await openApp(await server.signUpViewer(), 'family');
    await operate(button(relative, 'Enter an invite code'));
    await expect(field(relative, 'Invite code')).toBeFocused();
    await relative.keyboard.type(`${code}\n`);
    await operate(button(relative, 'See the records'));
    await expect(heading(relative, 'Test Patient')).toBeVisible();

    await page.goto('/app/sharing');
    const visits = page.getByRole('switch', { name: 'Visits' });
    await operate(visits, 'Space');
    await expect(visits).toBeChecked();
    await expect(visits).toBeFocused();
    await operate(button(page, 'Stop sharing'));
    await operate(button(dialog(page), 'Stop sharing'));
    await expect(page.getByRole('status')).toContainText(
        'Test Viewer can no longer see',
    );
    await expect(
        page.getByRole('group', { name: 'Who can see your records' }),
    ).toBeFocused();
});

test('by keyboard: a reminder is the next stop', async ({
    openApp,
    patient,
    travelTo,
}) => {
    await seedPlan(patient, 'Aspirin', { times: ['09:00'] });
    const page = await openApp(patient, 'reminders');
    await expect(text(page, /^Today 09:00/)).toBeVisible();
    await tabTo(button(page, 'Send a test reminder'));
    await travelTo(taipei('2027-03-10 09:00'));
    await expect(page.getByRole('alert')).toContainText(
        'Time for your medicine',
    );
    await pressTab(page);
    await expect(button(page, 'Close')).toBeFocused();
    await operate(button(page, 'Taken'));
    await expect.poll(() => recordedDoses(patient)).toHaveLength(1);
    await expect(button(page, 'Send a test reminder')).toBeFocused();
});
