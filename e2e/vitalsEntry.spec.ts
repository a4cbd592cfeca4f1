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

test.use({ now: taipei('2027-03-10 20:00') });

const save = (page: Page) => button(page, 'Save').click();
const alert = (page: Page, words: string) =>
    page.getByRole('alert').filter({ hasText: words, visible: true });

test('120/80 takes seven presses from Home', async ({ openApp, patient }) => {
    const page = await openApp(patient, 'home');
    await button(page, 'Record blood pressure').click();
    await expect(field(page, 'Systolic')).toBeFocused();
    await expect(field(page, 'Systolic')).toHaveAttribute(
        'inputmode',
        'numeric',
    );
    for (const digit of '12080') await page.keyboard.press(digit);
    await save(page);

    await expect(button(page, /^Record blood pressure/)).toContainText(
        '120/80',
    );
    await expect.poll(() => storedReadings(patient)).toEqual(['bp 120/80']);
});

test('acceptance check 4: 120/130 is rejected, because diastolic must be below systolic', async ({
    openApp,
    patient,
}) => {
    const page = await openApp(patient, 'health');
    await button(page, 'Record blood pressure').click();
    await field(page, 'Systolic').fill('120');
    await field(page, 'Diastolic').fill('130');
    await save(page);

    await expect(alert(page, 'Diastolic must be below systolic')).toBeVisible();
    await expect(field(page, 'Systolic')).toHaveValue('120');
    await expect(field(page, 'Diastolic')).toHaveValue('130');
    await expect(field(page, 'Diastolic')).toBeFocused();

    await field(page, 'Systolic').fill('150');
    await expect(alert(page, 'Diastolic must be below')).toBeHidden();
    await field(page, 'Diastolic').fill('90');
    await save(page);
    await expect.poll(() => storedReadings(patient)).toEqual(['bp 150/90']);
});

test('pressures are taken as typed or pasted, with a pulse and a second reading', async ({
    openApp,
    patient,
}) => {
    await seedRows(patient, 'vitals', [
        reading('bp', '141/91', '2027-03-09 07:00'),
    ]);
    const page = await openApp(patient, 'vitals/reading?type=bp');
    await expect(text(page, 'Last time: 141')).toBeVisible();
    await expect(field(page, 'Systolic')).toHaveValue('');

    await page.keyboard.type('138');
    await page.keyboard.press('Backspace');
    await expect(field(page, 'Systolic')).toBeFocused();
    await field(page, 'Systolic').clear();
    await page.keyboard.type('132/84 72');
    await expect(field(page, 'Pulse (optional)')).toHaveValue('72');
    await button(page, 'Add a second reading').click();

    await expect(text(page, 'Saved 132/84 mmHg')).toBeVisible();
    await expect(field(page, 'Systolic')).toBeFocused();
    await page.keyboard.insertText('１２８／８２');
    await expect(field(page, 'Diastolic')).toHaveValue('82');
    await page.keyboard.press('Enter');
    await expect
        .poll(() => storedReadings(patient))
        .toEqual(['bp 128/82', 'bp 132/84', 'bp 141/91', 'hr 72']);
});

test('a refusal names its cause and range, and keeps the text', async ({
    openApp,
    patient,
}) => {
    const page = await openApp(patient, 'vitals/reading?type=weight');
    for (const [typed, cause] of [
        ['', 'Enter a number (20–300 kg)'],
        ['1,200', 'Write it without the comma (20–300 kg)'],
        ['12O', 'Use digits only (20–300 kg)'],
        ['150 lb', 'That is another unit. Enter 20–300 kg'],
        ['301', 'The allowed range is 20–300 kg'],
    ] as const) {
        await field(page, 'Weight').fill(typed);
        await save(page);
        await expect(alert(page, cause)).toBeVisible();
        await expect(field(page, 'Weight')).toHaveValue(typed);
    }

    await field(page, 'Weight').fill('93,5');
    await field(page, 'Time').fill('20:30');
    await save(page);
    await expect(alert(page, 'This time is in the future')).toBeVisible();

    await tab(page, 'SpO₂').click();
    await button(page, 'Keep editing').click();
    await expect(field(page, 'Weight')).toHaveValue('93,5');
    await field(page, 'Time').fill('19:30');
    await save(page);
    await expect.poll(() => storedReadings(patient)).toEqual(['weight 93.5']);
});

test('likely slips are questioned', async ({ openApp, patient }) => {
    await seedRows(patient, 'vitals', [
        reading('weight', '65', '2027-03-01 07:00'),
    ]);
    const page = await openApp(patient, 'home');
    await button(page, /^Record weight, Last time: 65 kg/).click();
    await field(page, 'Weight').fill('56');
    await save(page);
    await expect(text(page, 'far from the last reading, 65 kg')).toBeVisible();
    await button(page, 'Correct it').click();
    await expect(field(page, 'Weight')).toHaveValue('56');
    await field(page, 'Weight').fill('58');
    await save(page);
    await button(page, 'Save as typed').click();

    await button(page, /^Record blood glucose/).click();
    await field(page, 'Blood glucose').fill('5.5');
    await save(page);
    await expect(alert(page, 'Choose when it was measured')).toBeVisible();
    await expect(text(page, /meter shows mmol.L, that is 99/)).toBeVisible();
    await button(page, 'Use 99 mg/dL').click();
    await expect(field(page, 'Blood glucose')).toHaveValue('99');

    await page.getByRole('radio', { name: 'Fasting' }).click();
    await field(page, 'Blood glucose').fill('22');
    await save(page);
    await expect(button(page, 'mg/dL (save 22 mg/dL)')).toBeVisible();
    await button(page, 'mmol/L (save 396 mg/dL)').click();
    await expect(
        text(page, 'Blood glucose 396 mg/dL: Very high'),
    ).toBeVisible();
    await expect
        .poll(() => storedReadings(patient))
        .toEqual(['glucose 396', 'weight 58', 'weight 65']);
});

test('a dangerous reading is saved, then answered', async ({
    openApp,
    patient,
}) => {
    const page = await openApp(patient, 'vitals/reading?type=spo2');
    await field(page, 'Blood oxygen').fill('68');
    await save(page);
    await expect(alert(page, 'really shows this, seek care now')).toBeVisible();

    await field(page, 'Blood oxygen').fill('88');
    await save(page);
    const advice = page.getByRole('dialog');
    await expect(advice).toContainText(
        /Measure again.*contact a doctor.*call 119.*no emergency service/s,
    );
    // A stray touch beside the advice.
    await page.mouse.click(20, 820);
    await expect(button(advice, 'Call 119')).toBeVisible();
    await expect.poll(() => storedReadings(patient)).toEqual(['spo2 88']);

    await button(advice, 'Measure again').click();
    await expect(field(page, 'Blood oxygen')).toHaveValue('');
    await field(page, 'Blood oxygen').fill('95');
    await save(page);
    await expect
        .poll(() => storedReadings(patient))
        .toEqual(['spo2 88', 'spo2 95']);

    await tab(page, 'Health log').click();
    await button(page, /^Today, Evening, 95%/).click();
    await button(page, 'Edit 88%').click();
    await field(page, 'Blood oxygen').fill('86');
    await save(page);
    await button(advice, 'Measure again').click();
    await expect(field(page, 'Blood oxygen')).toHaveValue('');
});

test('a failed save keeps the values, and two presses store one reading, stamped at saving', async ({
    openApp,
    patient,
    travelTo,
}) => {
    const page = await openApp(patient, 'home');
    await button(page, 'Record heart rate').click();
    await field(page, 'Heart rate').fill('72');
    const mendStorage = await page.evaluateHandle(() => {
        const { setItem } = Storage.prototype;
        Storage.prototype.setItem = () => {
            throw new DOMException('Full', 'QuotaExceededError');
        };
        return () => void (Storage.prototype.setItem = setItem);
    });
    await save(page);
    await expect(alert(page, 'Not saved')).toBeVisible();
    await expect(field(page, 'Heart rate')).toHaveValue('72');

    await mendStorage.evaluate((mend) => mend());
    await travelTo(taipei('2027-03-10 20:30'));
    await button(page, 'Save').evaluate((element: HTMLElement) => {
        element.click();
        element.click();
    });
    await expect(button(page, /^Record heart rate/)).toContainText(
        /Today 20:[23]\d/,
    );
    await expect.poll(() => storedReadings(patient)).toEqual(['hr 72']);
});

test('a swap, pounds and a stray digit are each noticed', async ({
    openApp,
    patient,
}) => {
    await seedRows(patient, 'vitals', [
        reading('weight', '65.5', '2027-03-09 07:00'),
    ]);
    const page = await openApp(patient, 'home');
    await button(page, /^Record weight, Last time/).click();
    await field(page, 'Weight').fill('150');
    await save(page);
    await button(page, 'lb (save 68.04 kg)').click();

    await button(page, /^Record blood pressure/).click();
    await field(page, 'Systolic').fill('55/110');
    await save(page);
    await expect(text(page, 'the wrong way round')).toBeVisible();
    await expect(text(page, 'seek care now')).toBeHidden();
    await button(page, 'Change to 110/55').click();
    await save(page);

    await button(page, /^Record blood pressure/).click();
    await expect(field(page, 'Systolic')).toBeFocused();
    await page.keyboard.type('13588172');
    await save(page);
    await button(page, '72 bpm').click();
    await expect
        .poll(() => storedReadings(patient))
        .toEqual([
            'bp 110/55',
            'bp 135/88',
            'hr 72',
            'weight 65.5',
            'weight 68.04',
        ]);
});

test('back-dating keeps its date and order, and a pulse follows its pressure', async ({
    openApp,
    patient,
}) => {
    const page = await openApp(patient, 'health');
    await button(page, 'Record blood pressure').click();
    await tab(page, 'Weight').click();
    await field(page, 'Date').fill('2027-03-06');
    await field(page, 'Time').fill('07:00');
    await tab(page, 'BP').click();
    await field(page, 'Systolic').fill('190/100');
    await field(page, 'Pulse (optional)').fill('80');
    await save(page);
    const advice = page.getByRole('dialog');
    await expect(advice).toContainText(
        /reading of Sat, Mar 6 07:00.*Tell your doctor/s,
    );
    await expect(advice).not.toContainText('If it is still like this');
    await button(advice, 'Add another for that time').click();
    await expect(field(page, 'Date')).toHaveValue('2027-03-06');
    await field(page, 'Systolic').fill('150/90');
    await save(page);

    const cell = button(
        page,
        /Mar 6, Morning, 150\/90 mmHg, 07:00, 2 readings/,
    );
    const editFirst = async (label: string, typed: string) => {
        await cell.click();
        await button(page, 'Edit 190/100 mmHg').click();
        await expect(field(page, 'Pulse (optional)')).toHaveValue('80');
        await field(page, label).fill(typed);
        await save(page);
    };
    await editFirst('Note (optional)', '剛爬完樓梯');
    await editFirst('Date', '2027-03-07');
    await tab(page, 'Pulse').click();
    await expect(button(page, /Mar 7, Morning, 80 bpm/)).toBeVisible();
    await tab(page, 'BP').click();
    await button(page, /Mar 7, Morning, 190/).click();
    await button(page, 'Delete 190/100 mmHg').click();
    await expect.poll(() => storedReadings(patient)).toEqual(['bp 150/90']);
    await button(page, 'Undo').last().click();
    await expect
        .poll(() => storedReadings(patient))
        .toEqual(['bp 150/90', 'bp 190/100', 'hr 80']);
});
