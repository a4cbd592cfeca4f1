import { readFile } from 'node:fs/promises';
import { planRow } from '../apps/server/src/records/testing/rows';
import { doseIdFor } from '../packages/core/src';
import { button, expect, succeeded, taipei, test } from './support/fixtures';
import { seedRows } from './support/records';
import { dailyReadings, reading, recordBloodPressure } from './support/vitals';

test.use({ now: taipei('2027-03-10 20:00') });

const MARKUP = '<img src=x onerror=alert(1)>';

test('90 days of everything print offline on two pages, and users’ text stays text', async ({
    openApp,
    patient,
}) => {
    const created = taipei('2027-03-07 06:00').toISOString();
    const names = [MARKUP, ...'BCDEFGH'].map((name) => `Tablet ${name}`);
    const plans = names.map((customName) =>
        planRow(created, { customName, startDate: '2027-03-07' }),
    );
    for (const plan of plans)
        await succeeded(patient.put(`/med-plans/${plan.id}`, plan));
    const at = taipei('2027-03-09 08:00').toISOString();
    await seedRows(
        patient,
        'dose-events',
        plans.map(({ id: planId }) => ({
            id: doseIdFor(planId, at),
            planId,
            status: 'taken',
            ...{ scheduledAt: at, actedAt: at, updatedAt: at },
        })),
    );
    await seedRows(patient, 'vitals', [
        ...dailyReadings(89),
        reading('bp', '185/110', '2027-03-10 07:00', { note: MARKUP }),
    ]);
    const page = await openApp(patient, 'health');
    await button(page, 'Report').click();
    await page
        .getByRole('dialog')
        .getByRole('tab', { name: '90 days' })
        .click();
    // A new device fetches its history for the first report, and keeps it.
    await button(page, 'Print or save as PDF').click();
    await expect(page.frameLocator('iframe').locator('h1')).toHaveCount(1);
    await expect(button(page, 'Print or save as PDF')).toBeEnabled();
    await page.locator('iframe').evaluate((frame) => frame.remove());
    await page.context().setOffline(true);
    await button(page, 'Print or save as PDF').click();

    const report = page.frameLocator('iframe').locator('body');
    for (const words of [
        patient.profile.displayName,
        'Dec 11, 2026 – Mar 10, 2027',
        'Doses taken: 25% (8 taken, 0 skipped, 24 missed',
        `Tablet ${MARKUP} 1 tablet · Every day 08:00`,
        'Very high or very low: 1 reading 185/110 (3/10 07:00)',
        `185/110 mmHg ${MARKUP}`,
    ])
        await expect(report).toContainText(words);
    await expect(report.locator('img')).toHaveCount(0);
    await expect(report.locator('svg')).toHaveCount(5);
    await expect(report.locator('.days tbody tr')).toHaveCount(90);

    const paper = await page.context().newPage();
    await paper.setContent(
        (await page.locator('iframe').getAttribute('srcdoc'))!,
    );
    const pdf = await paper.pdf({ preferCSSPageSize: true });
    expect(pdf.toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(2);
});

test('the CSV has all 625 readings, the unsynced one too, with notes as text', async ({
    openApp,
    patient,
}) => {
    await seedRows(patient, 'vitals', [
        ...dailyReadings(62),
        reading('hr', '70', '2027-03-10 07:00', { note: '飯後, "頭暈"\n休息' }),
        reading('hr', '71', '2027-03-10 08:00', { note: '=1+1' }),
        reading('hr', '72', '2027-03-10 09:00'),
        reading('hr', '73', '2024-03-10 09:00'),
    ]);
    const page = await openApp(patient, 'health');
    await expect(button(page, /^Yesterday, Morning, \d/)).toBeVisible();
    await page.route('**/sync', (route) => route.abort());
    await recordBloodPressure(page, 121, 81);

    await button(page, 'Report').click();
    const download = async (label: string) => {
        const arriving = page.waitForEvent('download');
        await button(page, label).click();
        const file = await arriving;
        expect(file.suggestedFilename()).toBe('vitals-2027-03-10.csv');
        return readFile(await file.path(), 'utf8');
    };
    const rowsOf = (csv: string) => csv.trim().split('\r\n').slice(1);

    const whole = await download('Export all readings as CSV');
    expect(whole).toMatch(/^\uFEFF"Date","Time"/);
    expect(rowsOf(whole)).toHaveLength(625);
    expect(rowsOf(whole).at(-1)).toContain('"Blood pressure",121,81,"mmHg"');
    expect(whole).toContain('"飯後, ""頭暈""\n休息"');
    expect(whole).toContain('"\t=1+1"');

    const month = await download('Export these days as CSV');
    expect(rowsOf(month)).toHaveLength(29 * 10 + 4);
});
