import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { runAlerts } from '../apps/server/src/alerts/testing/watched';
import { planRow, rowFor } from '../apps/server/src/records/testing/rows';
import { SCOPES } from '../packages/core/src';
import { watchDialer } from './support/dialer';
import {
    button,
    expect,
    field,
    succeeded,
    tab,
    taipei,
    test,
    text,
} from './support/fixtures';
import { seedRows } from './support/records';
import { share } from './support/sharing';
import { seedTuesday, TUESDAY_EVENING } from './support/tuesday';
import { reading } from './support/vitals';

test.use({ now: TUESDAY_EVENING });

const PHONE = { viewport: { width: 390, height: 844 } };
const WHOLLY = { ratio: 1 };
const printed = (page: Page) =>
    page.locator('iframe').last().contentFrame().locator('body');

test('the 62 and the nitroglycerin lead her first screen, and a stay is said throughout', async ({
    openApp,
    patient,
    server,
    travelTo,
}) => {
    await seedTuesday(patient);
    const daughter = await server.signUpPatient();
    const father = await server.signUpPatient({ displayName: 'Father' });
    await seedRows(father, 'vitals', [
        reading('bp', '128/79', '2027-01-12 07:00'),
    ]);
    await share(patient, daughter, SCOPES);
    await share(father, daughter, SCOPES);
    const page = await openApp(daughter, 'family', PHONE);

    const low = button(page, /^Blood glucose 62 mg\/dL.*Today 17:50/);
    await expect(low).toBeInViewport(WHOLLY);
    await expect(
        button(
            page,
            /Nitroglycerin: 5 tablets.*limit was reached · Today 15:10–15:30/,
        ),
    ).toBeInViewport(WHOLLY);
    await expect(
        text(page, /^As of Today 18:2\d · Blood pressure 128\/79/),
    ).toBeInViewport();
    await expect(page.getByRole('heading', { level: 2 })).toHaveText([
        'Test Patient',
        'Father',
    ]);
    await expect(text(page, 'Their time')).toBeHidden();

    await low.click();
    await expect(tab(page, 'Glucose')).toHaveAttribute('aria-selected', 'true');
    await tab(page, '30 days').click();
    await page.context().setOffline(true);
    await expect(text(page, 'Shared records need a connection')).toBeVisible();
    await page.context().setOffline(false);
    await expect(tab(page, '30 days')).toHaveAttribute('aria-selected', 'true');
    await button(page, 'Back').click();
    await tab(page, 'Health log').click();
    for (const own of ['BP', '7 days'])
        await expect(tab(page, own)).toHaveAttribute('aria-selected', 'true');

    await travelTo(taipei('2027-01-14 09:00'));
    await page.goto(`/app/family/${patient.id}?scope=meds`);
    await expect(
        text(page, /\d+ doses were due with no word yet/),
    ).toBeVisible();
    const from = taipei('2027-01-14 05:00').toISOString();
    await seedRows(patient, 'stays', [
        { id: randomUUID(), from, to: null, updatedAt: from },
    ]);
    await travelTo(taipei('2027-01-16 12:00'));
    await tab(page, 'Visits').click();
    await expect(text(page, 'In hospital')).toBeVisible();
    await page.goto('/app/family');
    await expect(button(page, /^In hospital.*Jan 14 05:00/)).toBeVisible();
    await expect(text(page, 'Nothing heard for 51 hours')).toBeVisible();
    await expect(text(page, /missed|no word/i)).toBeHidden();

    await server.post(
        '/auth/logout',
        await page.evaluate(() => JSON.parse(localStorage.tokens)),
    );
    await page.clock.fastForward(5000);
    await expect(button(page, 'Sign in')).toBeVisible();
    await expect(page.locator('body')).not.toContainText(
        /hospital|need a connection/,
    );
});

test('she reads the medicines, prints, and saves a visit, and the history says that she printed', async ({
    openApp,
    patient,
    server,
}) => {
    await seedTuesday(patient);
    const daughter = await server.signUpViewer();
    await share(patient, daughter, ['meds', 'visits']);
    const page = await openApp(daughter, `family/${patient.id}`, PHONE);

    await tab(page, 'Medicines').click();
    const warfarin = page.getByRole('group', { name: /Warfarin/ });
    for (const words of ['Pink, Round', 'On alternate days', '20 tablets left'])
        await expect(warfarin).toContainText(words);

    await button(page, 'Print a pill chart').click();
    for (const [language, words] of [
        [
            'Indonesian',
            /Metformin 500 mg 白色長條形 Putih, lonjong 飯後 Sesudah makan/,
        ],
        ['Vietnamese', /最多 Tối đa 3 顆 viên \/ 15 分鐘 phút/],
        ['English', /Warfarin.*Date 12, 14, 16, 18, 20, 22, 24 號 ½ 顆 tablet/],
    ] as const) {
        await page.getByRole('radio', { name: language }).click();
        await button(page, 'Print').click();
        await expect(printed(page)).toContainText(
            new RegExp(words.source.replaceAll(' ', '\\s+'), 's'),
        );
        const paper = await page.context().newPage();
        await paper.setContent(
            (await page.locator('iframe').last().getAttribute('srcdoc'))!,
        );
        const pdf = await paper.pdf({ preferCSSPageSize: true });
        expect(pdf.toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(
            1,
        );
        await paper.close();
    }
    await button(page, 'Close').click();

    await button(page, 'Print the report').click();
    await button(page, 'Print or save as PDF').click();
    await expect(printed(page)).toContainText('Doses taken');
    await expect(printed(page)).not.toContainText(/mg\/dL|132|1954/);
    await button(page, 'Close').click();

    await tab(page, 'Visits').click();
    const download = page.waitForEvent('download');
    await button(page, 'Save to my calendar').click();
    const file = await readFile(await (await download).path(), 'utf8');
    expect(file.replaceAll('\r\n ', '').split('\r\n')).toEqual(
        expect.arrayContaining([
            'VERSION:2.0',
            'DTSTART:20270119T013000Z',
            "SUMMARY:Test Patient's visit: Harbour Hospital",
            'DESCRIPTION:Bring the bags\\; fast\\,\\nfrom midnight 空腹',
        ]),
    );

    const mine = await openApp(patient, 'sharing/history');
    await expect(text(mine, 'Printed the pill chart')).toBeVisible();
    await expect(text(mine, 'Printed or exported the report')).toBeVisible();
    await mine.goto('/app/medications');
    await button(mine, 'Print a pill chart').click();
    await button(mine, 'Print').click();
    await expect(printed(mine)).toContainText('January 25, 2027');
});

test('both sides turn an alert on, and she keeps a number to call', async ({
    openApp,
    patient,
    server,
}) => {
    const daughter = await server.signUpViewer();
    await share(patient, daughter, ['vitals']);
    const hers = await openApp(daughter, 'family', {
        timezoneId: 'Europe/Berlin',
    });
    await button(hers, 'Call Test Patient').click();
    await expect(
        text(hers, 'Test Patient has not allowed alerts'),
    ).toBeVisible();
    await field(hers, 'Number to call').fill('0912');
    await button(hers, 'Save the number').click();
    await expect(text(hers, 'Enter a whole phone number')).toBeVisible();
    await field(hers, 'Number to call').fill('０９１２－３４５－６７８');
    await button(hers, 'Save the number').click();

    const mine = await openApp(patient, 'sharing');
    await expect(text(mine, 'This is not an emergency service')).toBeVisible();
    await mine.getByRole('switch', { name: 'Allow alerts' }).click();
    await expect(text(mine, 'They have no alert turned on')).toBeVisible();
    await hers.clock.fastForward(5000);
    await expect(hers.getByRole('switch')).toHaveText([/A dangerous reading/]);
    await expect(text(hers, 'This is not an emergency service')).toBeVisible();
    await hers.getByRole('switch').click();
    await expect(hers.getByRole('switch')).toBeChecked();

    await seedRows(patient, 'vitals', [
        reading('glucose', '62', '2027-01-12 17:50'),
    ]);
    await runAlerts(server);
    expect(server.messages.at(-1)).toMatchObject({
        to: daughter.identifier,
        text: expect.stringContaining(`${server.url}/app/family`),
    });
    expect((await daughter.get('/profile')).body.timeZone).toBe(
        'Europe/Berlin',
    );

    await hers.goto('/app/family');
    await expect(text(hers, 'Blood glucose 62')).toBeVisible();
    const dialled = await watchDialer(hers);
    await button(hers, 'Call Test Patient').click();
    await expect.poll(() => dialled).toEqual(['tel:0912345678']);
});

test('a slow link shows the records, and a sync brings only what has changed', async ({
    openApp,
    patient,
    server,
}) => {
    await seedTuesday(patient);
    const daughter = await server.signUpViewer();
    await share(patient, daughter, SCOPES);
    const page = await openApp(daughter, 'settings');
    await page.route('**/share/grants', async (route) => {
        await new Promise((resolve) => setTimeout(resolve, 4500));
        await route.continue();
    });
    await tab(page, 'Family').click();
    await expect(text(page, /^As of/)).toBeVisible({ timeout: 15_000 });
    await page.unrouteAll({ behavior: 'wait' });

    const downloaded = new Set<string>();
    page.on('response', (response) => {
        if (response.status() === 200)
            downloaded.add(new URL(response.url()).pathname);
    });
    await seedRows(patient, 'vitals', [
        reading('glucose', '110', '2027-01-12 18:15'),
    ]);
    await expect(text(page, 'Blood glucose 110')).toBeVisible({
        timeout: 15_000,
    });
    expect(downloaded).toEqual(new Set(['/share/grants', '/vitals']));
});

test('an open pick-up is on her card', async ({ openApp, patient, server }) => {
    const issued = taipei('2026-12-20 10:00').toISOString();
    const plan = planRow(issued);
    await succeeded(patient.put(`/med-plans/${plan.id}`, plan));
    await seedRows(patient, 'prescriptions', [
        rowFor('prescriptions', issued, {
            items: [{ planId: plan.id, total: 28 }],
        }),
    ]);
    const daughter = await server.signUpViewer();
    await share(patient, daughter, ['meds']);
    const page = await openApp(daughter, 'family', PHONE);
    await expect(button(page, /^A refill to collect.*Jan/)).toBeVisible();
});
