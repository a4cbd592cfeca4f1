import { rowFor } from '../apps/server/src/records/testing/rows';
import { share } from '../apps/server/src/sharing/testing/share';
import {
    button,
    expect,
    field,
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

test.use({ now: taipei('2027-03-10 07:00') });

test('the history goes by date and medicine, counts adherence, and mends it', async ({
    patient,
    openApp,
}) => {
    // Before today, 28 doses were due: 20 taken, 2 skipped and 6 missed.
    const times = ['08:00', '20:00'];
    const alpha = await seedPlan(patient, 'Alpha', {
        since: '2027-02-28',
        times,
    });
    const beta = await seedPlan(patient, 'Beta', {
        since: '2027-03-06',
        times,
    });
    const marks = (planId: string, days: number[], status?: string) =>
        days.flatMap((day) =>
            times.map((time) =>
                doseRow(planId, `2027-03-0${day} ${time}`, status),
            ),
        );
    await seedRows(patient, 'dose-events', [
        ...marks(alpha, [1, 2, 3, 4, 6, 7, 8]),
        ...marks(alpha, [5], 'skipped'),
        ...marks(beta, [6, 7, 8]),
    ]);
    const page = await openApp(patient, 'medications');
    await tab(page, 'History').click();
    const adherence = group(page, 'Adherence');
    await expect(adherence).toContainText(/70%.*14 taken.*2 skipped.*4 missed/);
    for (const period of ['30 days', '90 days']) {
        await tab(page, period).click();
        await expect(adherence).toContainText(
            /71%.*20 taken.*2 skipped.*6 missed/,
        );
    }
    await expect(choice(page, 'Mar 5: 2 skipped')).toBeVisible();
    await expect(choice(page, 'Mar 11')).toBeDisabled();

    await choice(page, 'Mar 9: 4 missed').click();
    await button(group(page, '20:00'), 'Mark these 2 as taken').click();
    await button(page, 'Another time or amount').click();
    await field(page.getByRole('dialog'), 'Date').fill('2027-03-09');
    await field(page, 'Time').fill('21:15');
    await button(page, 'Save').click();
    await expect(choice(page, 'Mar 9: 2 missed, 2 taken')).toBeChecked();
    await button(group(page, '20:00'), /^Beta.*Taken 21:15/).click();
    await button(page, 'I skipped it').click();
    await button(page, 'I felt unwell').click();
    await button(group(page, '20:00'), /^Beta.*I felt unwell.*Skipped/).click();
    await button(page, 'Remove the mark').click();
    await expect(choice(page, 'Mar 9: 3 missed, 1 taken')).toBeVisible();
    await expect.poll(() => recordedDoses(patient)).toHaveLength(23);

    await button(page, 'All medicines').click();
    await choice(page, /^Alpha/).click();
    await expect(choice(page, 'Mar 9: 1 missed, 1 taken')).toBeVisible();
    await expect(adherence).toContainText(/75%.*15 taken/);
    await button(page, 'Previous month').click();
    await expect(choice(page, 'Feb 28: 2 missed')).toBeChecked();
    await expect(button(group(page, '08:00'), /^Alpha/)).toBeVisible();
});

test('history that has not loaded is not missed, and ten idle days are', async ({
    patient,
    openApp,
    travelTo,
}) => {
    await seedPlan(patient, '維他命', { since: '2027-02-28' });
    const page = await openApp(null, 'sign-in', { locale: 'zh-TW' });
    await page.route(/\/(sync|dose-events)/, (route) => route.abort());
    const stored = {
        tokens: await patient.signIn(),
        account: (await patient.get('/account')).body,
    };
    await page.evaluate((entries) => {
        for (const [key, value] of entries)
            localStorage.setItem(key, JSON.stringify(value));
    }, Object.entries(stored));
    await page.goto('/app/medications');
    await tab(page, '服藥紀錄').click();
    await expect(text(page, '無法載入')).toHaveCount(2);
    await expect(text(page, /漏掉了|%/)).toHaveCount(0);

    await page.unrouteAll();
    await travelTo(taipei('2027-03-10 07:30'));
    await tab(page, '30 天').click();
    await expect(group(page, '服藥率')).toContainText(/0%.*10 次漏掉了/);
});

test('a viewer far away sees the patient’s times, no control, and no word of what has not synced', async ({
    server,
    patient,
    openApp,
    travelTo,
}) => {
    const id = await seedPlan(patient, 'Alpha', { since: '2027-03-08' });
    await seedRows(patient, 'dose-events', [doseRow(id, '2027-03-08 08:00')]);
    const visitAt = (at: string, hospital: string) =>
        rowFor('visits', server.clock.now(), {
            hospital,
            at: taipei(at).toISOString(),
        });
    await seedRows(patient, 'visits', [
        visitAt('2027-03-09 10:00', 'Clinic'),
        visitAt('2027-03-20 09:30', 'Hospital'),
    ]);
    const viewer = await server.signUpViewer();
    await share(patient, viewer, ['meds', 'visits']);
    await travelTo(taipei('2027-03-10 11:00'));

    const page = await openApp(viewer, 'family', {
        timezoneId: 'America/New_York',
    });
    await expect(text(page, 'No word yet')).toBeVisible();
    await expect(text(page, 'Sat, Mar 20 09:30')).toBeVisible();

    await page.goto(`/app/family/${patient.id}?scope=meds`);
    await expect(choice(page, 'Mar 10: 1 with no word yet')).toBeChecked();
    await expect(group(page, 'Adherence')).toContainText(
        /50%.*1 taken.*1 missed/,
    );
    await choice(page, 'Mar 9: 1 missed').click();
    await expect(text(group(page, '08:00'), 'Alpha')).toBeVisible();
    await expect(button(page, /Alpha/)).toHaveCount(0);

    await tab(page, 'Visits').click();
    await expect(group(page, 'Clinic')).toContainText('No word yet');
    await expect(
        group(page, 'Clinic').or(group(page, 'Hospital')).getByRole('button'),
    ).toHaveText([/Save to my calendar/]);
});

test('the calendar keeps full-size days on narrow phones, by turning seven at a time', async ({
    patient,
    openApp,
}) => {
    await seedPlan(patient, 'Alpha', { since: '2027-02-20' });
    const page = await openApp(patient, 'medications', {
        viewport: { width: 360, height: 740 },
    });
    await tab(page, 'History').click();
    const days = page
        .getByRole('radiogroup', { name: 'Date' })
        .getByRole('radio');
    await expect(days).toHaveCount(31);
    expect((await days.first().boundingBox()).width).toBeGreaterThanOrEqual(48);

    await page.setViewportSize({ width: 320, height: 640 });
    await button(page, 'Earlier 7 days').click();
    await expect(text(page, /Feb\s25\s–\sMar\s3/)).toBeVisible();
    await expect(days).toHaveCount(7);
    await choice(page, 'Feb 26: 1 missed').click();
    await button(page, 'Later 7 days').click();
    await expect(choice(page, /^Mar 10/)).toBeChecked();
    await expect(button(page, 'Later 7 days')).toBeDisabled();
});
