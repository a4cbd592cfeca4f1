import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { rowFor } from '../apps/server/src/records/testing/rows';
import {
    button,
    expect,
    field,
    succeeded,
    taipei,
    test,
    text,
    type Person,
} from './support/fixtures';
import {
    addVisit,
    choice,
    doseRow,
    editPlan,
    group,
    inPlanSheet,
    seedPlan,
} from './support/medications';
import { seedRows } from './support/records';
import { seedSampleCase } from './support/sampleCase';

const LOS_ANGELES = 'America/Los_Angeles';
const since = '2027-03-01';

/** The plan's doses on the server, as Taipei times such as `03-10 08:00`. */
const dosesOf = (patient: Person, planId: string, to = '2027-03-11') =>
    expect.poll(async () => {
        const { items } = await succeeded(
            patient.get(`/dose-events?from=2027-03-08T16:00:00Z&to=${to}`),
        );
        return items
            .filter((dose) => dose.planId === planId)
            .map(({ scheduledAt }) =>
                new Date(scheduledAt)
                    .toLocaleString('sv', { timeZone: 'Asia/Taipei' })
                    .slice(5, 16),
            );
    });

async function saveAndAsk(page: Page) {
    await button(page, 'Save').click();
    return page.getByRole('dialog');
}

async function changeTimes(page: Page, name: string, ...times: string[]) {
    await editPlan(page, name);
    for (const [index, time] of times.entries())
        await field(page, `Time ${index + 1}`).fill(time);
    return saveAndAsk(page);
}

test.describe('at noon on Wednesday', () => {
    test.use({ now: taipei('2027-03-10 12:00') });

    test("an edit keeps today's count, points out any other, and can be cancelled or brought forward", async ({
        patient,
        openApp,
    }) => {
        const evening = await seedPlan(patient, 'Evening', {
            since,
            times: ['19:00'],
        });
        const thrice = await seedPlan(patient, 'Thrice', {
            since,
            times: ['08:00', '13:00', '19:00'],
        });
        const twice = await seedPlan(patient, 'Twice', {
            since,
            times: ['08:00', '19:00'],
        });
        await seedRows(
            patient,
            'dose-events',
            [thrice, twice].map((id) => doseRow(id, '2027-03-10 08:00')),
        );
        const page = await openApp(patient, 'medications');

        const sheet = await changeTimes(page, 'Evening', '08:00');
        const today = group(sheet, 'From today');
        await expect(choice(sheet, 'From tomorrow')).toBeChecked();
        await expect(today).toContainText(
            /No dose today.*Evening.*Today has 0 doses instead of 1/s,
        );
        await button(sheet, 'Save').click();
        await dosesOf(patient, evening).toEqual([
            '03-09 19:00',
            '03-10 19:00',
            '03-11 08:00',
        ]);
        await button(group(page, 'Evening'), 'Cancel the change').click();
        await dosesOf(patient, evening).toEqual([
            '03-09 19:00',
            '03-10 19:00',
            '03-11 19:00',
        ]);

        await changeTimes(page, 'Thrice', '07:00', '11:30', '18:00');
        await expect(today).toContainText(
            /Today: 08:00 \(taken\), 18:00.*Thrice.*Today has 2 doses instead of 3/s,
        );
        await button(sheet, 'Save').click();
        // Saving the unchanged form asks again.
        await changeTimes(page, 'Thrice');
        await choice(sheet, 'From today').click();
        await button(sheet, 'Save').click();
        await dosesOf(patient, thrice).toContain('03-10 18:00');

        await changeTimes(page, 'Twice', '13:00');
        await expect(today).toContainText(
            /Today: 08:00 \(taken\), 13:00, 19:00.*Twice.*Today has 3 doses instead of 2/s,
        );
        await button(sheet, 'Save').click();
        await button(group(page, 'Twice'), 'Start it sooner').click();
        await choice(sheet, 'From today').click();
        await button(sheet, 'Save').click();
        await dosesOf(patient, twice).toContain('03-10 13:00');
        await expect(button(page, 'Start it sooner')).toHaveCount(0);
    });
});

test.describe("just after Monday's weekly dose", () => {
    test.use({ now: taipei('2027-03-08 08:30') });

    test('a move to Tuesday starts next week', async ({ patient, openApp }) => {
        const id = await seedPlan(patient, 'Weekly', { since, weekdays: [1] });
        await seedRows(patient, 'dose-events', [
            doseRow(id, '2027-03-08 08:00'),
        ]);
        const page = await openApp(patient, 'medications');
        await editPlan(page, 'Weekly');
        for (const name of ['Tue', 'Mon'])
            await page.getByRole('checkbox', { name }).click();
        const sheet = await saveAndAsk(page);
        await expect(choice(sheet, 'From Wed, Mar 10')).toBeChecked();
        await expect(group(sheet, 'From today')).toContainText(
            /Weekly.*Tomorrow 08:00 comes only 24 hours after/s,
        );
        await button(sheet, 'Save').click();
        await dosesOf(patient, id, '2027-03-20').toEqual(['03-16 08:00']);
    });
});

const TUESDAYS = { since, weekdays: [2], times: ['07:00'] };

test.describe('landing in Taipei on Tuesday at 05:45', () => {
    test.use({ now: taipei('2027-03-09 05:45') });

    test("keeps that week's dose, and the switch can be brought forward", async ({
        patient,
        openApp,
    }) => {
        const id = await seedPlan(patient, 'Weekly', {
            ...TUESDAYS,
            timeZone: LOS_ANGELES,
        });
        const page = await openApp(patient, 'home');
        await button(page, 'Choose medicine times').click();
        await choice(page, /^Local time from tomorrow/).click();
        await expect(group(page.getByRole('dialog'), 'Weekly')).toContainText(
            /Last due: Tue, Mar 2 23:00\sNext dose: Today 23:00\sTime between them: 7 days/,
        );
        await button(page, 'Save').click();
        await expect(text(page, 'You are in another time zone')).toBeHidden();
        await dosesOf(patient, id, '2027-03-20').toEqual([
            '03-09 23:00',
            '03-16 07:00',
        ]);

        await page.goto('/app/reminders');
        await button(page, /^Time zone/).click();
        await choice(page, /^Local time from now/).click();
        await button(page, 'Save').click();
        await dosesOf(patient, id, '2027-03-20').toEqual([
            '03-09 07:00',
            '03-16 07:00',
        ]);
    });
});

test.describe('landing in Los Angeles on Tuesday at 06:00', () => {
    test.use({ now: taipei('2027-03-09 22:00') });

    test('brings no second weekly dose, and a visit in Taipei keeps its clock', async ({
        patient,
        openApp,
    }) => {
        const id = await seedPlan(patient, 'Weekly', TUESDAYS);
        await seedPlan(patient, 'Daily', { since });
        await seedRows(patient, 'dose-events', [
            doseRow(id, '2027-03-09 07:00'),
        ]);
        const page = await openApp(patient, 'home', {
            timezoneId: LOS_ANGELES,
        });
        await button(page, 'Choose medicine times').click();
        await choice(page, /^Local time from now/).click();
        const sheet = page.getByRole('dialog');
        await expect(group(sheet, 'Weekly')).toContainText(
            /Last taken: Yesterday 15:00\sNext dose: Tue, Mar 16 07:00/,
        );
        await expect(group(sheet, 'Daily')).toContainText(
            'Today 08:00 comes only 16 hours after',
        );
        await button(page, 'Save').click();
        await dosesOf(patient, id, '2027-03-20').toEqual([
            '03-09 07:00',
            '03-16 22:00',
        ]);

        await addVisit(page, { at: '2027-03-25 09:00' });
        await button(page, /Thu, Mar 25 09:00 \(Taiwan time\)/)
            .last()
            .click();
        await expect(choice(page, 'Taiwan time')).toBeChecked();
        const atHome = await openApp(patient, 'visits');
        await expect(text(atHome, 'Thu, Mar 25 09:00')).toBeVisible();

        await choice(page, 'Local time').click();
        await button(page, 'Save').click();
        await expect
            .poll(async () => (await succeeded(patient.get('/visits'))).items)
            .toMatchObject([
                { at: '2027-03-25T16:00:00.000Z', timeZone: LOS_ANGELES },
            ]);
    });
});

test.describe('the sample case', () => {
    test.use({ now: taipei('2027-01-13 12:00') });

    test('a paused taper says which step it resumes on, and can go on from where it was', async ({
        patient,
        openApp,
        travelTo,
    }) => {
        await seedSampleCase(patient);
        const name = '普力多寧 Prednisolone';
        const page = await openApp(patient, 'medications');
        const dialog = page.getByRole('dialog').last();
        await inPlanSheet(page, name, 'Pause');
        await expect(dialog).toContainText(
            /Step 1 of 4.*4 tablets.*go on being counted/s,
        );
        await button(dialog, 'Pause').click();
        await expect(group(page, name)).toContainText('Paused');

        await travelTo(taipei('2027-01-20 12:00'));
        await inPlanSheet(page, name, 'Resume');
        await expect(dialog).toContainText(
            /where I paused: Step 1 of 4.*4 tablets.*original dates: Step 4 of 4.*1 tablet/s,
        );
        await button(dialog, 'From where I paused').click();
        await expect(group(page, name)).not.toContainText('Paused');
        await group(page, name).getByRole('button').first().click();
        await expect(dialog).toContainText('Next: Tomorrow 08:00, 4 tablets');
    });
});

test('in hospital, an edit promises no next dose', async ({
    patient,
    openApp,
}) => {
    await seedPlan(patient, 'Evening', { since, times: ['19:00'] });
    await seedRows(patient, 'stays', [
        rowFor('stays', taipei('2027-03-09 05:00'), { to: null }),
    ]);
    const page = await openApp(patient, 'medications');
    const sheet = await changeTimes(page, 'Evening', '06:00');
    await expect(sheet).toContainText(
        /Today: 19:00 \(on hold\)\s*Reminders are held until you are home/,
    );
    await expect(text(page, 'Next dose')).toHaveCount(0);
});

test('a dose that another device marked at its old time is not due again', async ({
    patient,
    openApp,
}) => {
    const planId = await seedPlan(patient, 'Weekly', {
        since,
        times: ['08:00'],
        weekdays: [5],
    });
    await seedPlan(patient, 'Daily', { times: ['08:00'] });
    const movedAt = taipei('2027-03-06 00:00');
    await seedRows(patient, 'plan-revisions', [
        {
            id: randomUUID(),
            planId,
            effectiveAt: movedAt,
            updatedAt: movedAt,
            changes: {},
            move: {
                from: taipei('2027-03-05 08:00'),
                to: taipei('2027-03-10 08:00'),
            },
        },
    ]);
    const page = await openApp(patient, 'home');
    await expect(text(page, 'Weekly').first()).toBeVisible();
    await seedRows(patient, 'dose-events', [
        doseRow(planId, '2027-03-05 08:00'),
    ]);
    await page.reload();
    await expect(text(page, 'Daily').first()).toBeVisible();
    await expect(text(page, 'Weekly')).toHaveCount(0);
});
