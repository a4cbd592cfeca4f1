import type { Locator, Page } from '@playwright/test';
import { signIn } from './support/account';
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
    breakStorage,
    doseRow,
    editPlan,
    group,
    inPlanSheet,
    recordedDoses,
    seedPlan,
} from './support/medications';
import { seedRows } from './support/records';

const MEDICINES = ['Alpha', 'Beta', 'Gamma', 'Delta', 'Epsilon', 'Zeta'];

async function swipe(page: Page, start: Locator, distance: number) {
    await start.hover({ position: { x: 20, y: 10 } });
    const { x, y } = (await start.boundingBox())!;
    const from = distance > 0 ? x + 20 : x + 150;
    await page.mouse.move(from, y + 10);
    await page.mouse.down();
    await page.mouse.move(from + distance, y + 10, { steps: 8 });
    await page.mouse.up();
}

test.describe('six medicines, four times a day', () => {
    test.use({ now: taipei('2027-03-10 08:05') });

    test('the due group stands open, takes a press, a swipe or one for all, and folds when done', async ({
        patient,
        openApp,
    }) => {
        for (const name of MEDICINES)
            await seedPlan(patient, name, {
                times: ['08:00', '13:00', '19:00', '22:00'],
            });
        const page = await openApp(patient, 'home');
        const morning = group(page, '08:00');
        const takenButtons = button(page, /^Taken: /);
        await expect(morning).toContainText('6 due now');
        await expect(group(page, '13:00')).toContainText('6 to come');
        await expect(takenButtons).toHaveCount(6);
        await page.evaluate(
            'window.taps = 0; navigator.vibrate = () => ++window.taps; undefined',
        );

        await button(page, 'Taken: Alpha').click();
        await expect(button(morning, /^Alpha/)).toContainText(/Taken 08:0\d/);
        await expect(text(page, '1 of 24 doses taken')).toBeVisible();
        await expect(text(page, 'Marked as taken: Alpha')).toBeVisible();
        expect(await page.evaluate('taps')).toBe(1);
        // Going down the list, a finger must not land on Undo.
        const undo = (await button(page, 'Undo').boundingBox())!;
        expect(undo.y + undo.height).toBeLessThan(
            (await button(morning, /^Alpha/).boundingBox())!.y,
        );
        await button(page, 'Undo').click();
        await expect(text(page, 'Undone')).toBeVisible();
        await expect(takenButtons).toHaveCount(6);
        await page.clock.fastForward(5000);
        await expect(text(page, 'Undone')).toHaveCount(0);

        await swipe(page, text(morning, 'Beta'), 200);
        const toast = text(page, 'Marked as taken: Beta');
        await swipe(page, toast, -140);
        // Read at once, since in time it would leave by itself.
        expect(await toast.count()).toBe(0);
        await expect(button(morning, /^Beta/)).toContainText('Taken');
        await swipe(page, text(morning, 'Gamma'), -160);
        await expect(button(morning, /^Gamma/)).toContainText('Skipped');

        await button(page, 'Mark all 4 as taken').click();
        await expect(morning).toContainText('1 skipped, 5 taken');
        await expect(morning).not.toContainText('Alpha');
        await expect(text(page, 'Next at 13:00')).toBeVisible();

        // An open list in the same place would look like the one just marked.
        await expect(takenButtons).toHaveCount(0);
        await button(page, /^13:00/).click();
        const early = button(group(page, '13:00'), 'Mark all 6 as taken');
        await early.click();
        await expect(text(page, /due in about 5 hours/)).toBeVisible();
        await button(page, 'Cancel').click();
        await expect(group(page, '13:00')).toContainText('6 to come');
        await early.click();
        await button(page, 'Mark as taken').click();
        await expect(group(page, '13:00')).toContainText('6 taken');
        await expect.poll(() => recordedDoses(patient)).toHaveLength(12);
    });

    test('on the narrowest phone, marking a dose moves no other under the finger', async ({
        patient,
        openApp,
    }) => {
        for (const name of MEDICINES.slice(0, 3))
            await seedPlan(patient, name, { times: ['08:00'] });
        const page = await openApp(patient, 'home', {
            viewport: { width: 320, height: 900 },
        });
        const distance = async () =>
            (await text(page, 'Beta').boundingBox())!.y -
            (await text(group(page, '08:00'), 'Alpha').boundingBox())!.y;
        const before = await distance();
        await button(page, 'Skip: Alpha').click();
        await expect(button(page, /^Alpha/)).toContainText('Skipped');
        expect(await distance()).toBeCloseTo(before, 0);
    });

    test('the due group is in view above missed ones, and shows an edit made since it fell due', async ({
        patient,
        openApp,
        travelTo,
    }) => {
        for (const name of MEDICINES)
            await seedPlan(patient, name, {
                times: ['08:00', '13:00', '19:00', '22:00'],
            });
        await travelTo(taipei('2027-03-10 22:05'));
        const page = await openApp(patient, 'home');
        const night = group(page, '22:00');
        await expect(text(page, /^Show medicine and hospital/)).toBeVisible();
        await expect(button(night, /^Taken: /).nth(2)).toBeInViewport();
        await expect(group(page, '08:00')).toContainText('6 missed');

        await tab(page, 'Medicines').click();
        await inPlanSheet(page, 'Beta', 'Pause');
        await expect(text(page, 'Paused: Beta')).toBeVisible();
        await editPlan(page, 'Alpha');
        await button(page, 'Half a tablet').click();
        await button(page, 'Save').click();
        await tab(page, 'Home').click();
        await expect(night).toContainText(
            /Alpha(Half a|½) tabletJust changed; it was 1 tablet/,
        );
        await expect(night).toContainText(
            /Beta1 tabletPaused or removed while/,
        );
        await expect(text(night, /follow your doctor/)).toHaveCount(2);

        await tab(page, 'Health log').click();
        await button(page, 'Report').click();
        await button(page, 'Print or save as PDF').click();
        await expect(
            page
                .frameLocator('iframe')
                .getByRole('row')
                .filter({ hasText: 'Alpha' }),
        ).toContainText(/½ tablet at.*Changed 3\/10 \(before: 1 tablet/s);
    });
});

test('an untouched dose turns overdue, then missed, and can be given the time it was really taken', async ({
    patient,
    openApp,
    travelTo,
}) => {
    await seedPlan(patient, 'Alpha', { times: ['08:00', '23:30'] });
    const page = await openApp(patient, 'home');
    const morning = group(page, '08:00');
    await expect(morning).toContainText('Not due yet');
    await travelTo(taipei('2027-03-10 09:58'));
    await expect(morning).toContainText('Due now');
    await travelTo(taipei('2027-03-10 10:00'));
    await expect(morning).toContainText('Missed');
    await expect(text(page, /^Do not take extra/)).toBeVisible();

    await travelTo(taipei('2027-03-10 11:00'));
    await button(morning, /^Alpha/).click();
    await button(page, 'Another time or amount').click();
    await field(page, 'Time').fill('11:30');
    await button(page, 'Save').click();
    await expect(text(page, 'This time is in the future.')).toBeVisible();
    await field(page, 'Time').fill('08:10');
    const mend = await breakStorage(page);
    await button(page, 'Save').click();
    await expect(text(page.getByRole('dialog'), /^Not saved/)).toBeVisible();
    await mend();
    await button(page, 'Save').click();
    await expect(morning).toContainText('Taken');
    await expect
        .poll(() => recordedDoses(patient))
        .toMatchObject([
            {
                status: 'taken',
                actedAt: taipei('2027-03-10 08:10').toISOString(),
            },
        ]);

    await travelTo(taipei('2027-03-11 01:20'));
    await expect(group(page, 'Yesterday 23:30')).toContainText('Due now');
    await expect(text(page, '0 of 2 doses taken')).toBeVisible();
    await travelTo(taipei('2027-03-11 04:58'));
    await expect(group(page, 'Yesterday 23:30')).toContainText('Missed');
    await travelTo(taipei('2027-03-11 05:00'));
    await expect(group(page, 'Yesterday 23:30')).toHaveCount(0);
});

test('an as-needed dose says when it was last taken, and a low supply is recounted', async ({
    patient,
    openApp,
}) => {
    await seedPlan(patient, 'Painkiller', { asNeeded: true, times: [] });
    const id = await seedPlan(patient, 'Alpha', { since: '2027-03-08' });
    const countedAt = taipei('2027-03-08 00:00').toISOString();
    await seedRows(patient, 'supplies', [
        { id, count: 10, unitsPerDose: 2, countedAt, updatedAt: countedAt },
    ]);
    await seedRows(patient, 'dose-events', [
        doseRow(id, '2027-03-08 08:00'),
        doseRow(id, '2027-03-09 08:00', 'skipped'),
    ]);
    const page = await openApp(patient, 'home');

    const painkiller = group(page, 'Painkiller');
    await expect(painkiller).toContainText('None recorded in the last 31 days');
    await button(painkiller, 'Taken just now').click();
    await expect(painkiller).toContainText(/Last taken: Today 07:5\d/);
    await expect(text(page, '0 of 1 doses taken')).toBeVisible();
    await button(painkiller, 'Taken just now').click();
    await expect(text(page, 'Record another dose?')).toBeVisible();
    await button(page, 'Cancel').click();

    await expect(text(page, '8 left · runs out Sun, Mar 14')).toBeVisible();
    await button(page, 'Taken: Alpha').click();
    await text(page, '6 left · runs out Sun, Mar 14').click();
    await field(page, 'How many you have now').fill('６２');
    await button(page, 'Save').click();
    await expect(text(page, 'Running low')).toHaveCount(0);
    await tab(page, 'Medicines').click();
    await expect(group(page, 'Alpha')).toContainText('62 left');
    await expect.poll(() => recordedDoses(patient)).toHaveLength(4);
});

test('a count of over a year ago still warns, or asks to be made again', async ({
    patient,
    openApp,
}) => {
    const since = '2026-01-01';
    const countedAt = taipei(`${since} 00:00`).toISOString();
    for (const [name, count, fields] of [
        ['Alpha', 437, {}],
        ['Long gone', 10, {}],
        ['Painkiller', 20, { asNeeded: true, times: [] }],
    ] as const) {
        const id = await seedPlan(patient, name, { since, ...fields });
        await seedRows(patient, 'supplies', [
            { id, count, countedAt, updatedAt: countedAt },
        ]);
    }
    const page = await openApp(patient, 'home');
    await expect(
        text(page, 'About 4 left · runs out Sun, Mar 14'),
    ).toBeVisible();

    await text(page, 'Counted over a year ago').click();
    await expect(page.getByRole('dialog')).toContainText('Painkiller');
    await field(page, 'How many you have now').fill('12');
    await button(page, 'Save').click();
    await expect(text(page, 'Counted over a year ago')).toHaveCount(0);
});

test('abroad, a plan that keeps its home zone says so and falls due on the local clock', async ({
    patient,
    openApp,
}) => {
    await seedPlan(patient, 'Alpha');
    const page = await openApp(patient, 'home', { timezoneId: 'Asia/Tokyo' });
    await expect(group(page, '09:00')).toContainText('Alpha');
    await tab(page, 'Medicines').click();
    await expect(group(page, 'Alpha')).toContainText(/08:00.*On Taiwan time/);
});

test('a new device that cannot load the medicines says that it cannot remind', async ({
    patient,
    openApp,
}) => {
    await seedPlan(patient, 'Alpha');
    const page = await openApp(null);
    const isSync = (url: URL) => url.pathname === '/sync';
    await page.route(isSync, (route) => route.fulfill({ status: 502 }));
    await button(page, 'I have an account').click();
    await signIn(page, patient.identifier);
    const today = group(page, 'Today’s medicines');
    await expect(today).toContainText('This device cannot remind you');
    await page.unrouteAll();
    await page.clock.fastForward('05:00');
    await expect(today).toContainText('Alpha');
});
