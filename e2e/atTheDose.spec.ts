import type { Page } from '@playwright/test';
import { rowFor } from '../apps/server/src/records/testing/rows';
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
import {
    choice,
    doseRow,
    group,
    recordedDoses,
    seedPlan,
} from './support/medications';
import { seedRows } from './support/records';
import { seedSampleCase } from './support/sampleCase';

const PHONE = { viewport: { width: 390, height: 844 } };
const hero = (page: Page) => group(page, 'Today’s medicines');
const prompt = (page: Page) => group(page, 'Reminder');
const dialog = (page: Page) => page.getByRole('dialog').last();

test.describe('the sample case', () => {
    test.use({ now: taipei('2027-01-12 15:10') });

    test('Tuesday: nitroglycerin reaches its limit, and a low glucose stands beside the insulin', async ({
        patient,
        openApp,
        travelTo,
    }) => {
        await seedSampleCase(patient);
        const page = await openApp(patient, 'home', PHONE);
        await button(page, 'Show names').click();
        const card = group(page, '耐絞寧 Nitroglycerin');
        for (const [count, time] of [
            '15:10',
            '15:14',
            '15:18',
            '15:22',
        ].entries()) {
            await travelTo(taipei(`2027-01-12 ${time}`));
            await button(page, 'As needed').click();
            await button(dialog(page), 'Taken just now').click();
            if (count >= 2) {
                await expect(dialog(page)).toContainText(
                    /limit on the bag is reached.*Contact your doctor/s,
                );
                await expect(button(dialog(page), 'Call 119')).toBeVisible();
                await button(page, 'OK').click();
            }
            await expect(card).toContainText(
                `${count + 1} of at most 3 tablets in 15 minutes`,
            );
        }
        await button(card, /^Last taken/).click();
        await field(page, 'Date').fill('2027-01-10');
        await button(page, 'Save').click();
        await expect(card).toContainText('3 of at most');

        await travelTo(taipei('2027-01-12 17:50'));
        await button(page, /^Record blood glucose/).click();
        await field(page, 'Blood glucose').fill('62');
        await page.getByRole('radio').first().click();
        await button(page, 'Save').click();
        await expect(dialog(page)).toContainText(
            /15 g of sugar.*15 minutes.*119/s,
        );
        await button(page, 'OK').click();
        const warning =
            /62 mg.dL: Very low, at 17:50\s*Ask your doctor before this dose if unsure/;
        await expect(hero(page)).toContainText(warning);
        await travelTo(taipei('2027-01-12 18:00'));
        await expect(prompt(page)).toContainText('Time for your injection');
        await expect(prompt(page)).toContainText(warning);
        await expect(prompt(page)).toContainText('8 units · Before meals');
        await button(prompt(page), 'Close').click();

        await button(group(page, '18:00'), /^預混型/).click();
        await button(page, 'Another time or amount').click();
        await field(page, 'How much').fill('2 顆');
        await button(page, 'Save').click();
        await expect(
            text(page, 'Enter it in the unit shown here.'),
        ).toBeVisible();
        await field(page, 'How much').fill('４');
        await button(page, 'Save').click();
        await expect
            .poll(() => recordedDoses(patient))
            .toContainEqual(
                expect.objectContaining({ amount: 4, unit: 'unit' }),
            );
        await button(page, /^18:00/).click();
        await expect(group(page, '18:00')).toContainText(
            /4 units \(planned: 8 units\).*Injected 18:0/,
        );
    });

    test('Wednesday at 09:40: all that is due or missed, and a visit, are on the first screen', async ({
        patient,
        openApp,
        travelTo,
    }) => {
        await seedSampleCase(patient);
        await seedRows(patient, 'visits', [
            rowFor('visits', taipei('2027-01-12 15:00'), {
                at: taipei('2027-01-13 11:00').toISOString(),
            }),
        ]);
        await travelTo(taipei('2027-01-13 09:40'));
        const page = await openApp(patient, 'home', {
            ...PHONE,
            locale: 'zh-TW',
        });
        const now = group(page, '今天的藥');
        await expect(now).toContainText('4 種藥時間到了 2 種藥漏掉了');
        const marks = button(now, /^.了：/);
        await expect(marks).toHaveText([
            '吃了',
            '吃了',
            '吃了',
            '吸了',
            '吃了',
            '打了',
        ]);
        const tabBar = (await tab(page, '首頁').boundingBox())!.y;
        for (const part of [
            marks.last(),
            button(now, /11:00 · Test hospital/),
            button(page, '需要時'),
        ]) {
            const { y, height } = (await part.boundingBox())!;
            expect(y + height).toBeLessThan(tabBar);
        }
        await marks.last().click();
        await expect(group(page, '07:00')).toContainText('09:40 打了');
        await travelTo(taipei('2027-01-13 18:00'));
        await expect(group(page, '提醒')).toContainText(/該用藥了.*已用藥/s);
        await expect(group(page, '提醒')).not.toContainText('吃');
    });

    test('a stay entered on Thursday evening holds its doses, and coming home goes through each medicine', async ({
        patient,
        openApp,
        travelTo,
    }) => {
        const { plans } = await seedSampleCase(patient);
        await travelTo(taipei('2027-01-14 19:30'));
        const page = await openApp(patient, 'home', PHONE);
        await button(page, 'Record a hospital stay').click();
        await field(page, 'Time').fill('05:00');
        await button(page, 'Hold reminders').click();
        await expect(hero(page)).toContainText(
            /In hospital.*Since Today 05:00/,
        );
        await expect(text(page, /\d missed|Missed/)).toHaveCount(0);
        await travelTo(taipei('2027-01-15 16:30'));
        await expect(prompt(page)).toContainText('Are you home yet?');
        await button(prompt(page), 'View').click();

        await travelTo(taipei('2027-01-17 12:00'));
        await button(page, 'I am home').click();
        await field(page, 'Time').fill('11:00');
        await choice(group(page, '可化凝 Warfarin'), 'Stop').click();
        const amlodipine = group(page, '脈優 Amlodipine');
        await choice(amlodipine, 'Change').click();
        await expect(text(page, 'Edit medicine')).toBeVisible();
        await button(page, 'Back').click();
        await button(page, 'Turn reminders back on').click();
        await expect(amlodipine).toContainText('It is not changed yet');
        await expect(text(page, 'Choose one for this medicine.')).toHaveCount(
            8,
        );
        await choice(amlodipine, 'Continue').click();
        await button(page, 'Continue all the others').click();
        await button(page, 'Turn reminders back on').click();
        await expect(hero(page)).toContainText('Next at 14:00');

        const statuses = async (from: string, to: string, planId?: string) => {
            const { items } = await succeeded(
                patient.get(`/dose-events?from=${from}&to=${to}`),
            );
            return [
                ...new Set(
                    items
                        .filter((dose) => !planId || dose.planId === planId)
                        .map(({ status }) => status),
                ),
            ];
        };
        await expect
            .poll(() => statuses('2027-01-17', '2027-01-17'))
            .toEqual(['held', 'pending']);
        expect(await statuses('2027-01-14', '2027-01-16')).toEqual(['held']);
        expect(
            await statuses('2027-01-17', '2027-01-20', plans.warfarin.id),
        ).toEqual([]);
    });
});

test('at 01:30 Taken means last night’s dose, and tonight’s still rings', async ({
    patient,
    openApp,
    travelTo,
}) => {
    await seedPlan(patient, 'Alpha', { times: ['23:00'] });
    await travelTo(taipei('2027-03-11 01:30'));
    const page = await openApp(patient, 'home');
    await button(hero(page), 'Taken: Alpha').click();
    await expect(group(page, 'Yesterday 23:00')).toContainText('Taken');
    await button(page, 'Undo').click();
    await expect(group(page, 'Yesterday 23:00')).toContainText('Missed');
    await button(group(page, '23:00'), 'Taken: Alpha').click();
    await expect(dialog(page)).toContainText(
        'Not recorded yet: Yesterday 23:00 Alpha',
    );
    await button(dialog(page), /./).first().click();
    await expect
        .poll(() => recordedDoses(patient))
        .toMatchObject([
            {
                status: 'taken',
                scheduledAt: taipei('2027-03-10 23:00').toISOString(),
            },
        ]);
    await travelTo(taipei('2027-03-11 23:00'));
    await expect(prompt(page)).toContainText('Mar 11 23:00');
});

test('a dose after a late one says so, a weekly one is moved, and a pause gets its date', async ({
    patient,
    openApp,
    travelTo,
}) => {
    await seedPlan(patient, 'Alpha', { times: ['08:30', '12:30'] });
    await seedPlan(patient, 'Weekly', { times: ['06:30'], weekdays: [3] });
    await seedPlan(patient, 'Resting', { times: ['10:00'], active: false });
    await travelTo(taipei('2027-03-10 12:05'));
    const page = await openApp(patient, 'home');
    await button(group(page, '08:30'), /^Alpha/).click();
    await button(page, 'Taken just now').click();
    await expect(group(page, '12:30')).toContainText('Last taken: Today 12:05');

    await button(group(page, '06:30'), /^Weekly/).click();
    await button(page, 'Move to another day').click();
    await field(page, 'New day').fill('2027-03-17');
    await expect(
        text(page, /^Choose a day from Thu, Mar 11 to Tue, Mar 16/),
    ).toBeVisible();
    await field(page, 'New day').fill('2027-03-11');
    await button(page, 'Move this dose').click();
    await expect(group(page, '06:30')).toHaveCount(0);

    await button(page, /^Resting.*Paused: no reminders/).click();
    await field(page, 'Or resume by itself on').fill('2027-03-11');
    await button(page, 'Save this date').click();
    await expect(button(page, /^Resting.*resumes Tomorrow/)).toBeVisible();

    await travelTo(taipei('2027-03-10 12:30'));
    await expect(prompt(page)).toContainText('Last taken: 3/10 12:05');
    await travelTo(taipei('2027-03-11 06:30'));
    await expect(prompt(page)).toContainText('Mar 11 06:30');
    await expect(group(page, '06:30')).toContainText(
        'Moved from Yesterday 06:30',
    );
    await expect(group(page, '10:00')).toContainText('Resting');
});

test('a reminder follows marks on Home and elsewhere, and a replaced mark is told', async ({
    patient,
    openApp,
    travelTo,
}) => {
    const [, beta, gamma] = [
        await seedPlan(patient, 'Alpha'),
        await seedPlan(patient, 'Beta'),
        await seedPlan(patient, 'Gamma'),
    ];
    const page = await openApp(patient, 'home', {
        viewport: { width: 390, height: 1400 },
    });
    await expect(group(page, '08:00')).toContainText('3 to come');
    await travelTo(taipei('2027-03-10 08:00'));
    await expect(prompt(page)).toContainText('3 medicines');
    const takeElsewhere = (planId: string) =>
        seedRows(patient, 'dose-events', [doseRow(planId, '2027-03-10 08:00')]);
    await page.clock.fastForward(5000);

    await takeElsewhere(beta);
    await button(page, 'Skip: Beta').click();
    await expect(prompt(page)).toContainText('2 medicines');
    await expect(
        text(page, '“Skipped” has replaced “Taken 08:00”'),
    ).toBeVisible();
    await takeElsewhere(gamma);
    await button(prompt(page), 'Skip').click();
    await expect(text(page, 'Marked as skipped: Alpha')).toBeVisible();
    await button(page, 'Back to “Taken 08:00”').click();
    await expect
        .poll(async () =>
            (await recordedDoses(patient)).map(({ status }) => status).sort(),
        )
        .toEqual(['skipped', 'taken', 'taken']);
});
