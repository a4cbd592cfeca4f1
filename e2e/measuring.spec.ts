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
import { seedRows } from './support/records';
import { reading, storedReadings } from './support/vitals';

test.use({ now: taipei('2027-03-10 06:50') });

const group = (page: Page, name: string) =>
    page.getByRole('group', { name, exact: true }).filter({ visible: true });
const save = (page: Page) => button(page, 'Save').click();

test('a 722 week rings, guides its sitting, and is ticked by its readings', async ({
    openApp,
    patient,
    travelTo,
}) => {
    const page = await openApp(patient, 'health');
    await button(page, 'Start a 722 week').click();
    await field(page, 'Evening').fill('15:00');
    await save(page);
    await expect(text(page, 'an evening time from 18:00')).toBeVisible();
    await field(page, 'Evening').fill('21:30');
    await save(page);
    await expect(group(page, '722 home week')).toContainText(
        /Mar 10 – Mar 16.*0 of 28/,
    );

    await tab(page, 'Home').click();
    const checklist = group(page, 'To measure today');
    await expect(checklist).toContainText(/07:00 · 2 readings to take.*21:30/);
    await expect(text(page, 'Show medicine and hospital names')).toBeVisible();
    await travelTo(taipei('2027-03-10 07:00'));
    await expect(group(page, 'Reminder')).toContainText(
        /Time to take a measurement.*Mar 10 07:00/,
    );

    await button(checklist, /07:00/).click();
    await field(page, 'Systolic').fill('134/84');
    await save(page);
    await expect(text(page, 'Wait one minute')).toBeVisible();
    await expect(text(page, /^[45]\d s$/)).toBeVisible();
    await travelTo(taipei('2027-03-10 07:02'));
    await expect(text(page, 'The minute is up')).toBeVisible();
    await field(page, 'Systolic').fill('130/80');
    await save(page);
    await expect(checklist).toContainText('07:00 · 134/84, 130/80 mmHg');
    await expect(button(checklist, /07:00/)).toHaveCount(0);

    await button(checklist, 'Plans').click();
    await button(page, /^722 blood pressure week.*Mar 16/).click();
    await button(page, 'Stop this plan').click();
    await expect(text(page, 'Your plans')).toBeHidden();
    await expect
        .poll(() => storedReadings(patient))
        .toEqual(['bp 130/80', 'bp 134/84']);
});

test('paired glucose follows the meal into its grid, and any vital can be planned', async ({
    openApp,
    patient,
    travelTo,
}) => {
    await seedRows(patient, 'vitals', [
        reading('glucose', '98', '2027-03-10 06:30', {
            glucoseContext: 'fasting',
        }),
        reading('glucose', '131', '2027-03-09 22:00', {
            glucoseContext: 'bedtime',
        }),
    ]);
    const page = await openApp(patient, 'home');
    await button(page, /^Measuring plans/).click();
    await button(page, /^Paired glucose/).click();
    await save(page);
    await expect(text(page, 'Choose at least one meal')).toBeVisible();
    await page.getByRole('checkbox', { name: 'Lunch' }).click();
    await save(page);
    await button(page, /^At times that you choose/).click();
    await page.getByRole('radio', { name: 'Weight' }).click();
    await save(page);
    await button(page, 'Back').click();

    const checklist = group(page, 'To measure today');
    await expect(checklist).toContainText(
        /Weight07:00.*Before lunch\)12:00.*After lunch\)14:00/,
    );
    await travelTo(taipei('2027-03-10 11:20'));
    await button(checklist, /Before lunch/).click();
    await field(page, 'Blood glucose').fill('105');
    await save(page);
    await button(page, 'Eating now').click();
    await expect(text(page, /^Saved. Reminder at 13:2\d/)).toBeVisible();
    await expect(checklist).toContainText(
        /12:00 · 105 mg\/dL.*After lunch\)13:2\d/,
    );
    await expect(checklist).not.toContainText('14:00');

    await travelTo(taipei('2027-03-10 13:25'));
    await expect(group(page, 'Reminder')).toContainText(/measurement.*13:2\d/);
    await button(checklist, /After lunch/).click();
    await field(page, 'Blood glucose').fill('162');
    await save(page);
    await tab(page, 'Health log').click();
    await tab(page, 'By meal').click();
    const today = button(
        page,
        'Today, Before breakfast 98, Before lunch 105, After lunch 162',
    );
    await expect(today).toBeInViewport();
    await expect(button(page, 'Yesterday, Bedtime 131')).toBeVisible();
    const middleOf = async (words: ReturnType<typeof text>) => {
        const { x, width } = (await words.boundingBox())!;
        return x + width / 2;
    };
    expect(await middleOf(today.getByText('162'))).toBeCloseTo(
        await middleOf(text(page, /^Post$/).nth(1)),
        -1,
    );
});

test('a 722 week keeps its dates, and earlier ones can be compared', async ({
    openApp,
    patient,
}) => {
    const week = (month: string, morningOf: (day: number) => string) =>
        [1, 2, 3, 4, 5, 6, 7].flatMap((day) => [
            ...['07:00', '07:02'].map((time) =>
                reading('bp', morningOf(day), `2027-${month}-0${day} ${time}`),
            ),
            reading('bp', '128/80', `2027-${month}-0${day} 23:59`),
            reading('bp', '124/76', `2027-${month}-0${day + 1} 00:01`),
        ]);
    await seedRows(patient, 'vitals', [
        ...week('03', (day) => (day <= 3 ? '137/86' : '128/79')),
        ...week('01', () => '150/92'),
    ]);
    const page = await openApp(patient, 'health');
    const card = group(page, '722 home week');
    await expect(card).toContainText(
        /Mar 1 – Mar 7.*28 of 28.*Morning mean132\/82/,
    );
    await expect(group(page, 'Sun, Mar 7, Evening')).toHaveText(
        /128\/80\s+124\/76Mean 126\/78/,
    );
    await card.scrollIntoViewIfNeeded();
    await expect(text(page, /^Afternoon$/).first()).not.toBeInViewport();

    await button(page, 'Other weeks').click();
    await expect(page.getByRole('dialog')).toContainText(
        /morning 132\/82.*Jan 1 – Jan 7Mean 138\/85, morning 150\/92/s,
    );
    await field(page, 'First day').fill('2027-03-04');
    await button(page, 'Show these 7 days').click();
    await expect(card).toContainText(/16 of 28.*Morning mean128\/79/);
    await button(page, 'Keep for the report').click();
    await expect(text(page, 'Saved')).toBeVisible();
    await page.reload();
    await expect(card).toContainText('Mar 4 – Mar 10');
});
