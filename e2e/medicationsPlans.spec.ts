import type { Page } from '@playwright/test';
import {
    button,
    expect,
    field,
    starterMedicine,
    succeeded,
    tab,
    taipei,
    test,
    text,
} from './support/fixtures';
import {
    addPlan,
    breakStorage,
    choice,
    doseRow,
    editPlan,
    group,
    inPlanSheet,
    pickMedicine,
    seedPlan,
} from './support/medications';
import { seedRows } from './support/records';

const check = (page: Page, name: string) =>
    page.getByRole('checkbox', { name, exact: true }).click();
const preview = (page: Page) =>
    group(page, 'Two weeks ahead').getByRole('listitem');

test.describe('a new plan', () => {
    test.use({ now: taipei('2027-03-10 15:00') });

    test('is checked field by field, previewed, and has no dose before it was made', async ({
        server,
        openApp,
    }) => {
        const patient = await server.signUpPatient({
            medicineIds: [starterMedicine('valsartan').id],
        });
        const page = await openApp(patient, 'home');
        await button(page, 'Add another medicine').click();
        await button(page, 'Close').click();
        await choice(page, 'Certain days').click();
        await choice(page, 'Until a date').click();
        await field(page, 'End date').fill('2027-03-09');
        await field(page, 'How many you have now').fill('1,200');
        await button(page, 'Save').click();
        await expect(page.getByRole('alert')).toContainText([
            'Choose a medicine, or type its name.',
            'Choose at least one day.',
            'Choose at least one time.',
            'Please fill this in.',
            'The end date is before the start date.',
            'Enter a number, such as 28 or 0.5.',
            'Not saved yet. Please check: Medicine name',
        ]);

        await button(page, 'Choose a medicine').click();
        await expect(
            group(page, 'Your prescribed medicines').getByRole('button'),
        ).toContainText(['Valsartan']);
        await field(page, 'Search, or type a name').fill('庫魯');
        await expect(
            group(page, 'Other medicines').getByRole('button'),
        ).toHaveCount(1);
        await button(page, /^Metformin/).click();
        await button(page, 'Half a tablet').click();
        await field(page, 'End date').fill('2027-03-17');
        await check(page, 'After breakfast');
        await button(page, 'Add another time').click();
        await field(page, 'Time 2').fill('20:00');
        await check(page, 'Mon');
        await expect(preview(page)).toHaveText([
            'Mon, Mar 15½ tablet at 08:00, 20:00',
            'Tue, Mar 16 – Wed, Mar 17No dose',
        ]);
        await choice(page, 'Another way…').click();
        await choice(page, /^Every few days/).click();
        await field(page, 'Once every how many days').fill('７');
        await expect(preview(page)).toHaveText([
            'Today½ tablet at 20:00',
            'Tomorrow – Tue, Mar 16No dose',
            'Wed, Mar 17½ tablet at 08:00, 20:00',
        ]);
        await field(page, 'How many you have now').fill('28');
        await expect(field(page, 'How many in each dose')).toHaveCount(0);

        const mend = await breakStorage(page);
        await button(page, 'Save').click();
        await expect(text(page, /^Not saved: this device/)).toBeVisible();
        await expect(field(page, 'Dose each time')).toHaveValue(
            'Half a tablet',
        );
        await mend();
        await button(page, 'Save').click();
        await tab(page, 'Home').click();
        await expect(group(page, '20:00')).toContainText('Metformin');
        await expect(group(page, '08:00')).toHaveCount(0);
        await expect
            .poll(
                async () => (await succeeded(patient.get('/med-plans'))).items,
            )
            .toMatchObject([
                {
                    medicineId: starterMedicine('metformin').id,
                    medicineName: { name: 'Metformin', nameZh: '庫魯化' },
                    doseText: 'Half a tablet',
                    times: ['08:00', '20:00'],
                    everyDays: 7,
                    endDate: '2027-03-17',
                    timeZone: 'Asia/Taipei',
                },
            ]);
    });

    test('may be one’s own or as needed, warns of a second, and can be paused and removed', async ({
        patient,
        openApp,
    }) => {
        const page = await openApp(patient, 'medications');
        await addPlan(page, {
            medicine: 'Fish oil',
            own: true,
            times: ['18:00'],
        });
        await button(page, 'Add').click();
        await pickMedicine(page, 'fish  OIL', true);
        await expect(
            text(page, /^You already have a plan for Fish oil/),
        ).toBeVisible();
        await button(page, '2 tablets').click();
        await choice(page, 'As needed').click();
        await button(page, 'Back').click();
        await button(page, 'Keep editing').click();
        await button(page, 'Save').click();
        await button(page, 'Keep both').click();
        await expect(group(page, 'fish OIL')).toContainText('As needed');

        await editPlan(page, 'fish OIL');
        await button(page, 'Remove this medicine').click();
        await button(page, 'Remove').click();
        await expect(text(page, /^Removed: fish/)).toBeVisible();
        await expect(group(page, 'fish OIL')).toHaveCount(0);

        await inPlanSheet(page, 'Fish oil', 'Pause');
        await expect(group(page, 'Fish oil')).toContainText('Paused');
        await tab(page, 'Home').click();
        await expect(
            text(page, 'No doses are planned for today.'),
        ).toBeVisible();
        await tab(page, 'Medicines').click();
        await inPlanSheet(page, 'Fish oil', 'Resume');
        await expect(group(page, 'Fish oil')).not.toContainText('Paused');
        await tab(page, 'Home').click();
        await expect(group(page, '18:00')).toContainText('Fish oil');
    });
});

test.describe('an edit', () => {
    test.use({ now: taipei('2027-03-10 08:30') });

    test('invites no second dose, keeps the past, and leaves what another device changed', async ({
        server,
        patient,
        openApp,
        travelTo,
    }) => {
        const id = await seedPlan(patient, 'Alpha', { since: '2027-03-05' });
        await seedPlan(patient, 'Beta', { times: ['16:00'] });
        const days = ['05', '06', '07', '08', '09', '10'];
        await seedRows(
            patient,
            'dose-events',
            days.map((day) => doseRow(id, `2027-03-${day} 08:00`)),
        );
        const page = await openApp(patient, 'medications');

        await editPlan(page, 'Beta');
        await field(page, 'Time 1').fill('17:50');
        await expect(text(page, 'Next dose: Today 17:50')).toBeVisible();
        await button(page, 'Save').click();
        await expect(group(page, 'Beta')).toContainText('17:50');

        await editPlan(page, 'Alpha');
        await field(page, 'Time 1').fill('09:00');
        await expect(text(page, 'Next dose: Tomorrow 09:00')).toBeVisible();
        const now = server.clock.now().toISOString();
        await seedRows(patient, 'plan-revisions', [
            {
                id: crypto.randomUUID(),
                planId: id,
                effectiveAt: now,
                updatedAt: now,
                changes: { doseText: 'Half a tablet' },
            },
        ]);
        await page.evaluate("dispatchEvent(new Event('online'))");
        await travelTo(taipei('2027-03-10 08:40'));
        await expect(preview(page)).toContainText(['Half a tablet at 09:00']);
        await button(page, 'Save').click();
        const question = page.getByRole('dialog');
        await expect(choice(question, 'From tomorrow')).toBeChecked();
        await expect(question).toContainText(
            'Today 09:00 comes only 60 minutes after the dose before',
        );
        await button(question, 'Save').click();
        await expect(group(page, 'Alpha')).toContainText(
            'The change starts: Tomorrow',
        );

        await tab(page, 'Home').click();
        await expect(group(page, '08:00')).toContainText('Taken');
        await expect(group(page, '17:50')).toBeVisible();
        await expect(group(page, '09:00').or(group(page, '16:00'))).toHaveCount(
            0,
        );
        await travelTo(taipei('2027-03-11 07:00'));
        await expect(group(page, '09:00')).toContainText('Half a tablet');

        await tab(page, 'Medicines').click();
        await tab(page, 'History').click();
        await expect(choice(page, /^Mar [5-9]: 1 taken$/)).toHaveCount(5);
        await choice(page, /^Mar 9:/).click();
        await expect(button(group(page, '08:00'), /^Alpha/)).toContainText(
            /1 tablet.*Taken 08:00/,
        );
    });
});

test('a new patient is led from each prescribed medicine to its plan, by the name on its bag', async ({
    server,
    openApp,
}) => {
    const patient = await server.signUpPatient({
        medicineIds: [
            starterMedicine('amlodipine').id,
            starterMedicine('metformin').id,
        ],
    });
    const page = await openApp(patient, 'home', { locale: 'zh-TW' });
    for (const [left, name] of [
        [2, '脈優 Amlodipine'],
        [1, '庫魯化 Metformin'],
    ] as const) {
        await expect(
            text(page, `有 ${left} 種藥還沒設定提醒`).last(),
        ).toBeInViewport();
        await button(page, `設定「${name}」的服藥時間`).click();
        await button(page, '1 顆').click();
        await check(page, '早餐後');
        await button(page, '儲存').click();
        await expect(group(page, name)).toContainText('08:00');
    }
    await expect(text(page, '還沒設定提醒')).toHaveCount(0);
    await tab(page, '首頁').click();
    await expect(group(page, '08:00')).toContainText('庫魯化 Metformin');
    await tab(page, '設定').click();
    await expect(button(page, /^個人與用藥資料/)).toContainText(
        '脈優 Amlodipine',
    );
});
