import type { Page } from '@playwright/test';
import { require as requireTs } from 'tsx/cjs/api';
import { workbook } from '../packages/core/src/imports/testing/workbook';
import {
    button,
    expect,
    field,
    succeeded,
    test,
    text,
    type Person,
} from './support/fixtures';
import { chooseFile } from './support/imports';

// Playwright takes the app's files for CommonJS, and finds no named exports.
const { loadBackup, storedRows, takeBackup } = requireTs(
    '../apps/mobile/src/sync/testing/serverState.ts',
    import.meta.url,
);

const stored = async (patient: Person) =>
    (await succeeded(patient.get('/vitals'))).items;
const values = async (patient: Person) =>
    (await stored(patient))
        .map(
            ({ takenAt, v1, v2 }) =>
                `${takenAt.slice(5, 16)} ${[v1, v2].filter(Boolean).join('/')}`,
        )
        .sort();
const fromFile = (page: Page) => button(page, /^From a file/);

test('a sheet is asked about, previewed, added once and undone', async ({
    openApp,
    patient,
}) => {
    const sheet = workbook({
        血壓: [
            ['血壓紀錄'],
            ['日期', '早 第1遍', '晚 第1遍'],
            ['3月1日', '128/82', '80/120'],
            ['3月2日', '131/84', null],
            ['平均', '130/83', null],
        ],
    });
    const page = await openApp(patient, 'health');
    await button(page, 'Bring in old readings').click();
    await chooseFile(fromFile(page), 'photo.csv', 'no headings\n1,2,3');
    await expect(text(page, /^No readings were found/)).toBeVisible();

    const bring = async (from = fromFile(page)) => {
        await chooseFile(from, '血壓.xlsx', sheet);
        await expect(text(page, 'In which year is “3月1日”?')).toBeVisible();
        await button(page, /2027/).click();
    };
    await bring();
    for (const words of [
        '2 new readings',
        'Row 3 · 80/120',
        'The diastolic must be below the systolic.',
        'An average or total is no reading.',
    ])
        await expect(text(page, words).first()).toBeVisible();
    expect(await stored(patient)).toEqual([]);
    await button(page, 'Add 2 readings').click();
    await expect
        .poll(() => values(patient))
        .toEqual(['02-28T23:00 128/82', '03-01T23:00 131/84']);
    await button(page, 'Undo').click();
    await expect.poll(() => values(patient)).toEqual([]);

    await bring();
    await button(page, 'Add 2 readings').click();
    await bring(button(page, 'Choose another file'));
    await expect(
        text(page, 'You already have 2, which are not added again.'),
    ).toBeVisible();
    await expect(button(page, /^Add /)).toHaveCount(0);
    await expect.poll(() => values(patient)).toHaveLength(2);
});

test('a week of paper is typed with digits alone, and a slip is caught at its line', async ({
    openApp,
    patient,
}) => {
    const page = await openApp(patient, 'vitals/import');
    await button(page, /^From paper/).click();
    await field(page, 'Thu, Mar 4 Morning Systolic').click();
    await page.keyboard.type('1288270' + '0' + '135850' + '8012066');
    await button(page, 'Save').click();
    await expect(field(page, 'Fri, Mar 5 Evening Diastolic')).toBeFocused();
    expect(await stored(patient)).toEqual([]);
    await field(page, 'Fri, Mar 5 Evening Systolic').fill('120');
    await field(page, 'Fri, Mar 5 Evening Diastolic').fill('80');
    await button(page, 'Save').click();
    await expect(text(page, '5 readings added')).toBeVisible();
    await expect
        .poll(() => values(patient))
        .toEqual([
            '03-03T23:00 128/82',
            '03-03T23:00 70',
            '03-04T23:00 135/85',
            '03-05T10:00 120/80',
            '03-05T10:00 66',
        ]);
});

/** Each line is two readings: a pressure and its pulse. */
async function chooseHourlyFile(page: Page, length: number) {
    const lines = Array.from({ length }, (_, hours) => {
        const at = new Date(Date.UTC(2027, 2, 1, -hours)).toISOString();
        return `${at.slice(0, 10)},${at.slice(11, 16)},128,82,70`;
    });
    await button(page, 'Bring in old readings').click();
    await chooseFile(
        fromFile(page),
        'long.csv',
        ['Date,Time,Systolic,Diastolic,Pulse', ...lines].join('\n'),
    );
}

test('a file too long for the browser’s quick storage is stored offline, and sent after a restart', async ({
    openApp,
    patient,
    server,
}) => {
    const page = await openApp(patient, 'health');
    await chooseHourlyFile(page, 10_000);
    const add = button(page, /^Add 20,?000 readings/);
    await expect(add).toBeVisible();
    await page.context().setOffline(true);
    await add.click();
    await expect(text(page, /20,?000 readings added/)).toBeVisible();

    await page.goto('about:blank');
    await page.context().setOffline(false);
    await page.goto('/app/home');
    const count = {
        text: `select count(*) from records where table_name = 'vitals'`,
        values: [],
    };
    await expect
        .poll(() => server.db.privileged('operate').run(count), {
            timeout: 60_000,
        })
        .toEqual([[{ count: 20_000 }]]);
});

test('a long import that was undone stays undone through a restore', async ({
    openApp,
    patient,
    server,
}) => {
    const serverHolds = (count: number) =>
        expect
            .poll(
                async () =>
                    (await storedRows(server, patient.id, 'vitals')).length,
                { timeout: 30_000 },
            )
            .toBe(count);
    const page = await openApp(patient, 'health');
    await chooseHourlyFile(page, 1250);
    await button(page, /^Add 2,?500 readings/).click();
    await serverHolds(2500);
    const backup = await takeBackup(server);
    await button(page, 'Undo').click();
    await serverHolds(0);
    await page.goto('/app/sync');
    await expect(text(page, 'Everything is uploaded')).toBeVisible();

    await page.goto('about:blank');
    await loadBackup(server, backup);
    await serverHolds(2500);
    await page.goto('/app/home');
    await serverHolds(0);
});

test("a file's dangerous reading is answered if it is recent", async ({
    openApp,
    patient,
}) => {
    const page = await openApp(patient, 'health');
    await button(page, 'Bring in old readings').click();
    await chooseFile(
        fromFile(page),
        'meter.csv',
        'Date,Time,Systolic,Diastolic\n2027-03-09,07:40,210,100\n2027-03-10,07:40,195,100',
    );
    await button(page, 'Add 2 readings').click();
    const advice = page.getByRole('dialog');
    await expect(advice).toContainText(/195\/100.*contact a doctor now/s);
    await button(advice, 'OK').click();
    await expect.poll(() => stored(patient)).toHaveLength(2);
    await expect(advice).toBeHidden();
});
