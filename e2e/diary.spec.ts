import type { Page } from '@playwright/test';
import { rowFor } from '../apps/server/src/records/testing/rows';
import { share } from '../apps/server/src/sharing/testing/share';
import {
    addMealWithPhoto,
    addWalk,
    openSegment,
    shownPhoto,
} from './support/diary';
import {
    button,
    expect,
    field,
    succeeded,
    tab,
    taipei,
    test,
    text,
    type Person,
} from './support/fixtures';

const stored = async (patient: Person, table: string) =>
    (await patient.get(`/${table}`)).body.items;
const choice = (page: Page, name: string) => page.getByRole('radio', { name });
const day = (page: Page, name: string) =>
    page.getByRole('group', { name, exact: true });

test('acceptance check 11: exercise logged offline is saved, and syncs after reconnection', async ({
    patient,
    openApp,
}) => {
    const page = await openApp(patient, 'health');
    await openSegment(page, 'Exercise');
    await expect(text(page, 'No exercise in these 7 days')).toBeVisible();

    await page.context().setOffline(true);
    await addWalk(page);
    await expect(day(page, 'Today')).toContainText('30 min');
    expect(await stored(patient, 'exercise-logs')).toEqual([]);

    await page.context().setOffline(false);
    await expect
        .poll(() => stored(patient, 'exercise-logs'))
        .toMatchObject([
            { activity: 'Walking', minutes: 30, intensity: 'moderate' },
        ]);
});

test('exercise is checked as typed, edited, and deleted with undo', async ({
    patient,
    openApp,
}) => {
    const page = await openApp(patient, 'health');
    await openSegment(page, 'Exercise');
    await button(page, 'Add exercise').click();
    await field(page, 'Minutes').fill('1.5');
    await field(page, 'Time').fill('09:00');
    await button(page, 'Save').click();
    for (const cause of [
        'Please fill this in.',
        'Enter whole minutes',
        'This time is in the future.',
    ])
        await expect(text(page, cause)).toBeVisible();
    await expect(field(page, 'Minutes')).toHaveValue('1.5');

    await button(page, 'Back').click();
    await button(page, 'Keep editing').click();
    await field(page, 'Activity').fill('太極拳');
    await field(page, 'Minutes').fill('４５分鐘');
    await field(page, 'Date').fill('2027-03-09');
    await choice(page, 'Light').click();
    await button(page, 'Save').dblclick();
    await expect(day(page, 'Yesterday')).toContainText(
        '09:00 · 45 min · Light',
    );

    await button(page, /太極拳/).click();
    await field(page, 'Minutes').fill('50');
    await button(page, 'Save').click();
    await button(page, /50 min/).click();
    await button(page, 'Delete').click();
    await expect(text(page, 'No exercise in these 7 days')).toBeVisible();
    await button(page, 'Undo').click();
    await expect(button(page, /50 min/)).toBeVisible();
    await expect
        .poll(() => stored(patient, 'exercise-logs'))
        .toMatchObject([
            { minutes: 50, at: taipei('2027-03-09 09:00').toISOString() },
        ]);
});

test("a meal's photo stays on the device through a restart, an edit elsewhere and an undo", async ({
    server,
    patient,
    openApp,
}) => {
    const page = await openApp(patient, 'health');
    const sent: string[] = [];
    page.on('request', (request) => sent.push(request.postData() ?? ''));
    await openSegment(page, 'Meals');
    await addMealWithPhoto(page, '豆漿和饅頭');
    await expect.poll(() => stored(patient, 'meal-logs')).toHaveLength(1);
    const [meal] = await stored(patient, 'meal-logs');
    expect(meal).toMatchObject({
        mealType: 'breakfast',
        description: '豆漿和饅頭',
    });
    expect(sent.join()).toContain('豆漿和饅頭');
    expect(sent.join()).not.toMatch(/blob:|photo|PNG|base64/i);

    const updatedAt = server.clock.now().toISOString();
    await succeeded(
        patient.put(`/meal-logs/${meal.id}`, {
            ...meal,
            description: '無糖豆漿',
            updatedAt,
        }),
    );
    await page.reload();
    await openSegment(page, 'Meals');
    await expect(button(page, /無糖豆漿/)).toBeVisible();
    await expect(shownPhoto(page)).not.toHaveJSProperty('naturalWidth', 0);

    await button(page, /無糖豆漿/).click();
    await button(page, 'Delete').click();
    await button(page, 'Undo').click();
    await expect(shownPhoto(page)).not.toHaveJSProperty('naturalWidth', 0);

    await button(page, /無糖豆漿/).click();
    await button(page, 'Remove the photo').click();
    await choice(page, 'Snack').click();
    await button(page, 'Save').click();
    await expect(button(page, /Snack/)).toBeVisible();
    await expect(shownPhoto(page)).toHaveCount(0);
});

test('a meal that cannot be stored says so and keeps its text', async ({
    patient,
    openApp,
}) => {
    const page = await openApp(patient, 'meals/new');
    await button(page, 'Save').click();
    await expect(
        text(page, 'Write what you ate, or add a photo.'),
    ).toBeVisible();

    await field(page, 'What you ate').fill('滷肉飯');
    await page.evaluate(() => {
        Storage.prototype.setItem = () => {
            throw new DOMException('Full', 'QuotaExceededError');
        };
    });
    await button(page, 'Save').click();
    await expect(text(page, /^Not saved/)).toBeVisible();
    await expect(field(page, 'What you ate')).toHaveValue('滷肉飯');

    await page.goto('/app/meals/nonsense/nothing');
    await expect(text(page, 'This entry was moved or deleted')).toBeVisible();
});

test("a viewer pages through meals on the patient's clock, and can change nothing", async ({
    server,
    patient,
    openApp,
}) => {
    for (const row of [
        rowFor('meal-logs', taipei('2027-03-10 00:30'), {
            description: '宵夜',
        }),
        rowFor('meal-logs', taipei('2027-03-03 23:59'), {
            description: '水餃',
        }),
    ])
        await succeeded(patient.put(`/meal-logs/${row.id}`, row));
    const viewer = await server.signUpViewer();
    await share(patient, viewer, ['dietExercise']);
    const page = await openApp(viewer, `family/${patient.id}`, {
        timezoneId: 'America/New_York',
    });

    await expect(day(page, 'Today')).toContainText('00:30');
    await expect(text(page, '水餃')).toHaveCount(0);
    await expect(button(page, /Add a meal|宵夜/)).toHaveCount(0);
    await expect(tab(page, 'Vitals')).toHaveCount(0);
    await expect(button(page, 'Later 7 days')).toBeDisabled();
    await button(page, 'Earlier 7 days').click();
    await expect(day(page, 'Wed, Mar 3')).toContainText('水餃');
    await expect(text(page, '宵夜')).toHaveCount(0);
});

test('a meal turns the list to its week, and keeps its local time abroad', async ({
    patient,
    openApp,
}) => {
    const page = await openApp(patient, 'health');
    await openSegment(page, 'Meals');
    await page.getByRole('button', { name: /^Earlier/ }).click();
    await button(page, 'Add a meal').click();
    await choice(page, 'Lunch').click();
    await field(page, 'What you ate').fill('便當');
    await field(page, 'Date').fill('2027-03-09');
    await field(page, 'Time').fill('12:10');
    await button(page, 'Save').click();
    await expect(day(page, 'Yesterday')).toContainText('Lunch · 12:10');
    await expect.poll(() => stored(patient, 'meal-logs')).toHaveLength(1);

    // It is still 9 March there.
    const abroad = await openApp(patient, 'health', {
        timezoneId: 'America/Los_Angeles',
    });
    await openSegment(abroad, 'Meals');
    await button(day(abroad, 'Today'), /^Lunch · 12:10/).click();
    await expect(field(abroad, 'Time')).toHaveValue('12:10');
    await expect(text(abroad, 'Time in Taiwan')).toBeVisible();
});
