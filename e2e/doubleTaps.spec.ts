import { mainButtons } from './doubleTaps/mainButtons';
import { marks, plans, prescriptions } from './doubleTaps/medicines';
import { joining, sharingAndLeaving } from './doubleTaps/people';
import { diaryAndVisits, readings } from './doubleTaps/records';
import { dialog, tapTwice } from './doubleTaps/tapTwice';
import { lostAccount, troubles } from './doubleTaps/troubles';
import { button, expect, field, tab, taipei, test } from './support/fixtures';
import { seedPlan } from './support/medications';
import { meet, wordsFor } from './support/tour';
import { recordBloodPressure } from './support/vitals';

test.use({ now: taipei('2027-03-10 18:40') });

/** The buttons take turns. With `--repeat-each 3` each one meets them all. */
const GAPS = [300, 0, 150];

const FLOWS = Object.entries({
    readings,
    'the diary and visits': diaryAndVisits,
    marks,
    plans,
    prescriptions,
    joining,
    'sharing and leaving': sharingAndLeaving,
    troubles,
    'a lost account': lostAccount,
}).map(([name, flow]) => ({ name, ...flow(wordsFor({})) }));

for (const { name, visitor, route, timezoneId = 'Asia/Taipei', steps } of FLOWS)
    test(`two taps count as one, in ${name}`, async ({ openApp, server }, {
        repeatEachIndex,
    }) => {
        test.slow();
        const person = await meet(server, visitor);
        const page = await openApp(person, route, { timezoneId });
        let turn = repeatEachIndex;
        for (const step of steps) {
            if (typeof step === 'function') await step(page, server, person);
            else {
                const gap = GAPS[turn++ % GAPS.length];
                await test.step(`${step.source}: ${step.name}, ${gap} ms apart`, () =>
                    tapTwice(page, server, step, gap));
            }
        }
    });

test('the flows leave no main button out', () => {
    // The lock, the iPhone's date sheet, Android's exact alarms, and sharing a PDF.
    const phoneOnly = [
        'LockScreen',
        'LockScreen',
        'PickerField',
        'ReminderPrimer',
        'ReportSheet',
    ];
    const tapped = FLOWS.flatMap(({ steps }) =>
        steps.flatMap((step) => ('source' in step ? step.source : [])),
    );
    const leftOut = mainButtons();
    expect(leftOut).toContain('VitalEntryForm');
    for (const source of [...tapped, ...phoneOnly])
        if (leftOut.includes(source))
            leftOut.splice(leftOut.indexOf(source), 1);
    // The one that draws any card's action.
    expect(leftOut).toEqual(['MessageCard']);
});

test('Undo does not follow to the next form', async ({ patient, openApp }) => {
    const page = await openApp(patient, 'health');
    await recordBloodPressure(page, 120, 80);
    await expect(button(page, 'Undo')).toBeVisible();
    await button(page, /^Record blood pressure/).click();
    await field(page, 'Systolic').fill('190');
    expect(await button(page, 'Undo').count()).toBe(0);
});

test('Undo does not outlast a sign-out', async ({ patient, openApp }) => {
    await seedPlan(patient, 'Alpha', { times: ['08:00'] });
    const page = await openApp(patient, 'home');
    await button(page, 'Taken: Alpha').click();
    await expect(button(page, 'Undo')).toBeVisible();
    await tab(page, 'Settings').click();
    await button(page, 'Sign out').click();
    await button(dialog(page), 'Sign out').click();
    await expect(button(page, 'Create an account')).toBeVisible();
    expect(await button(page, 'Undo').count()).toBe(0);
});
