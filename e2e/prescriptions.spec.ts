import type { Page } from '@playwright/test';
import { require as requireTs } from 'tsx/cjs/api';
import type { Scene } from '../apps/mobile/src/device/qr/testing/photos';
import {
    drugLines,
    paperText,
    PERSON,
} from '../packages/core/src/prescriptions/testing/papers';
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
import { SAMPLE_NOW, seedSampleCase } from './support/sampleCase';

// The app is a CommonJS package, which Playwright cannot import from.
const [{ KINDS }, { jpegOf, photoOf }] = ['kinds', 'photos'].map((name) =>
    requireTs(
        `../apps/mobile/src/device/qr/testing/${name}.ts`,
        import.meta.url,
    ),
);

test.use({ now: SAMPLE_NOW });

const CONFIRM = 'Confirm and save';
const card = (page: Page, name: string | RegExp) =>
    page.getByRole('group', { name }).filter({ visible: true });

async function choosePhoto(page: Page, label: string, scene: Scene) {
    const buffer = jpegOf(photoOf(scene));
    const chooser = page.waitForEvent('filechooser');
    await button(page, label).click();
    await (
        await chooser
    ).setFiles({ name: 'paper.jpg', mimeType: 'image/jpeg', buffer });
}

async function paste(page: Page, code: string) {
    await button(page, 'Paste the code’s text').click();
    await field(page, 'Text of the QR code').fill(code);
    await button(page, 'Continue').click();
}

/** Her plans as the server has them, by name, each with its supply. */
async function stored(patient: Person) {
    const list = async (table: string) =>
        (await succeeded(patient.get(`/${table}`))).items;
    const supplies = await list('supplies');
    return Object.fromEntries(
        (await list('med-plans'))
            .filter(({ removed }) => !removed)
            .map((plan) => [
                plan.customName,
                {
                    ...plan,
                    count: supplies.find(({ id }) => id === plan.id)?.count,
                },
            ]),
    );
}

test('a photo becomes six plans in five presses, and each refill is collected in one', async ({
    openApp,
    patient,
    server,
    travelTo,
}) => {
    const page = await openApp(patient, 'home', { locale: 'zh-TW' });
    const sent: string[] = [];
    page.on('request', (request) =>
        sent.push(`${request.url()} ${request.postData()}`),
    );
    await button(page, /^掃描我的處方箋/).click();
    await choosePhoto(page, '從相簿選照片', KINDS['12 MP, whole page'](1));
    await expect(text(page, '讀到 6 種藥')).toBeVisible({ timeout: 30_000 });
    await button(page, '沒有了').click();
    await expect(card(page, '脈優 Norvasc 5 mg')).toContainText(
        '1 顆 · 早餐後 · 28 天',
    );
    expect(await stored(patient)).toEqual({});
    await button(page, '確認並儲存').click();

    const endless = { endDate: null, doseCount: null, unit: 'tablet' };
    await expect
        .poll(() => stored(patient))
        .toMatchObject({
            脈優: {
                ...endless,
                strength: '5 mg',
                amount: 1,
                times: ['08:00'],
                meal: 'after',
                count: 28,
            },
            庫魯化: {
                ...endless,
                amount: 1,
                times: ['08:00', '19:00'],
                count: 56,
            },
            得安穩: { ...endless, amount: 1, times: ['08:00'], count: 28 },
            立普妥: { ...endless, amount: 1, times: ['22:00'], count: 28 },
            安達通: { ...endless, amount: 0.5, doseText: '半顆', count: 14 },
            福善美: {
                ...endless,
                amount: 1,
                times: ['07:00'],
                weekdays: [2],
                count: 4,
            },
        });
    const kept = await page.evaluate(() => JSON.stringify({ ...localStorage }));
    const everything = [kept, ...sent, ...server.logs].join();
    for (const secret of Object.values(PERSON))
        expect(everything).not.toContain(secret);
    expect(
        sent.filter(
            (line) => !line.replace('blob:', '').startsWith(server.url),
        ),
    ).toEqual([]);
    await expect(button(page, '已領藥')).toBeHidden();

    // She has marked nothing, so 20 of the 28 count as used.
    await travelTo(taipei('2027-01-31 12:00'));
    await button(page, '已領藥').click();
    await expect(text(page, '已領藥，補上 6 種藥的藥量')).toBeVisible();
    await expect(button(page, '已領藥')).toBeHidden();
    const counts = async () => {
        const { body } = await patient.get('/supplies');
        return body.items.map(({ count }) => count).sort((a, b) => a - b);
    };
    await expect.poll(counts).toEqual([5, 18, 36, 36, 36, 72]);

    await travelTo(taipei('2027-02-26 12:00'));
    await button(page, '已領藥').click();
    await button(page, '新增回診').click();
    await expect(page).toHaveURL(/visits\/visit/);
});

test('the next prescription is compared with her ten medicines, and one Undo takes it all back', async ({
    openApp,
    patient,
    travelTo,
}) => {
    await seedSampleCase(patient);
    await travelTo(taipei('2027-01-11 19:30'));
    const before = await stored(patient);
    const page = await openApp(patient, 'medications');
    await button(page, 'Add').click();
    await button(page, /^Scan my prescription/).click();
    await paste(
        page,
        paperText([
            'BC21571100;1;QD;PC;28',
            'BC071521G0;1;TIDPC;PO;84',
            'AC55271100;1;ASORDER;PO;21',
        ]),
    );
    await button(page, 'Scan the other code').click();
    await paste(
        page,
        drugLines(['BC232651E7;2;BID;INHL;1', 'BC26467100;1;QD;PO;28']),
    );
    await button(page, 'No more codes').click();

    await expect(card(page, /Amlodipine/)).toContainText('Same');
    await expect(card(page, /Metformin/)).toContainText(
        'Until now: 500 mg · 1 tablet at 08:00, 19:00',
    );
    await expect(card(page, /Dafiro/)).toContainText(
        'shares an ingredient with 脈優 Amlodipine',
    );
    await expect(text(page, '2 medicines need your answer')).toBeVisible();
    await expect(button(page, 'Confirm and save')).toBeDisabled();
    await button(card(page, /Dafiro/), 'Leave out').click();
    await button(card(page, /Cofarin/), 'Replace the old one').click();
    await button(card(page, /Cofarin/), 'Still the same').click();
    await button(card(page, /Symbicort/), 'Fill in from the bag').click();
    await field(page, 'Dose each time').fill('2');
    await button(page, 'Done').click();
    await page.getByRole('checkbox', { name: /Antibiotic/ }).click();
    await button(page, CONFIRM).click();
    // Tonight's dose is due, so the change goes through the edit check.
    await button(page.getByRole('dialog'), 'Save').click();

    await expect
        .poll(() => stored(patient))
        .toMatchObject({
            '脈優 Amlodipine': { count: 56, endDate: null },
            '庫魯化 Metformin': {
                times: ['08:00', '13:00', '19:00'],
                count: 140,
            },
            '政德 可化凝': {
                course: before['可化凝 Warfarin'].course,
                count: 21,
            },
            '吸必擴 都保定量粉狀吸入劑160/4.5ug/dose': {
                amount: 2,
                unit: 'puff',
                endDate: '2027-02-07',
            },
            '抗生素 Antibiotic': { active: false },
            '眼藥水 Eye drops': { active: true },
        });
    expect(await stored(patient)).not.toHaveProperty('力脈樂');

    await button(page, 'Undo').click();
    const fieldsOf = (plans: object) =>
        Object.values(plans).map(
            ({ updatedAt: _, revisions: __, ...fields }) => fields,
        );
    await expect
        .poll(async () => fieldsOf(await stored(patient)))
        .toEqual(fieldsOf(before));
    expect((await succeeded(patient.get('/prescriptions'))).items).toEqual([]);
});

test('what cannot be used says why, and a paper scanned twice restocks once', async ({
    openApp,
    patient,
}) => {
    const page = await openApp(patient, 'medications/scan');
    await choosePhoto(page, 'Take a photo', KINDS.blurred(0));
    await expect(text(page, 'No QR code could be read')).toBeVisible({
        timeout: 30_000,
    });
    const paper = paperText(['BC22612100;1;BID;PO;14'], {
        date: '1151201',
        days: 7,
    });
    await paste(page, paper.slice(0, -7));
    await expect(text(page, 'The code’s text is cut short')).toBeVisible();
    await paste(page, paper);
    await button(page, 'No more codes').click();
    await button(page, 'Do not use it').click();
    await button(page, 'No more codes').click();

    await page.route('**/drugs/search', (route) => route.abort(), { times: 1 });
    await button(page, 'Use as collected today').click();
    await expect(card(page, 'Unknown medicine')).toContainText(
        'the name, how much each time',
    );
    await button(page, 'Try again').click();
    await button(page, CONFIRM).click();
    await expect
        .poll(() => stored(patient))
        .toMatchObject({ 安滅菌: { doseCount: 14, count: 14 } });

    await page.goto('/app/medications/scan');
    await paste(page, paper);
    await button(page, 'No more codes').click();
    await expect(
        text(page, 'This prescription is already added'),
    ).toBeVisible();
});

test('a medicine is found by its bag, and a typed refillable prescription takes the printed dates', async ({
    openApp,
    patient,
}) => {
    const page = await openApp(patient, 'medications');
    await button(page, 'Add').click();
    await page
        .getByRole('dialog')
        .getByRole('textbox')
        .fill('立普妥膜衣錠10毫克');
    await button(page, /^LIPITOR FILM-COATED TABLETS 10MG/).click();
    await page.getByRole('checkbox', { name: 'At bedtime' }).click();
    await field(page, 'Dose each time').fill('1 tablet');
    await button(page, 'Save').click();
    await expect
        .poll(() => stored(patient))
        .toMatchObject({
            立普妥: {
                strength: '10 mg',
                form: 'tablet',
                drug: { code: 'BC22886100' },
            },
        });

    await tab(page, 'Medicines').click();
    await button(page, 'Type a refillable prescription').click();
    await button(page, 'Save').click();
    await expect(text(page, 'Tick at least one medicine.')).toBeVisible();
    await page.getByRole('checkbox', { name: 'Lipitor' }).click();
    await expect(field(page, 'Lipitor In each pick-up')).toHaveValue('28');
    await expect(card(page, 'Pick-up 2')).toContainText('Jan 29 – Feb 7');
    await button(card(page, 'Pick-up 2'), 'Change the dates').click();
    await field(page, 'First day').fill('2027-01-22');
    await button(page, 'Save').click();
    await expect(button(page, /^Next refill/)).toContainText(
        'Pick-up 2 of 3 · Jan 22 – Feb 7',
    );
});
