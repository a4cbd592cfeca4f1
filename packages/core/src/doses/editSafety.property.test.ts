import fc from 'fast-check';
import { expect, test } from 'vitest';
import { changedFields, listDoses, planAt, reviewEdit } from '.';
import { DAY, MINUTE, shiftDate, toWallClock } from '../time';
import { recordDose } from './marking';
import { aPlan } from './testing/builders';

// The referee knows each shape's promises by itself, and reads only listed doses.

const ZONES = [
    'Asia/Taipei',
    'Asia/Bangkok',
    'Asia/Kolkata',
    'Europe/London',
    'America/New_York',
    'America/Los_Angeles',
    'Pacific/Auckland',
];
const TIMES = ['00:30', '06:00', '08:00', '11:30', '14:00', '19:00', '23:00'];
const START = '2027-03-01';
const FROM = new Date('2027-02-25T00:00:00Z');

const times = fc.subarray(TIMES, { minLength: 1, maxLength: 3 });
const courseOf = (at: string[], repeats: boolean, ...steps: number[][]) => ({
    course: {
        repeats,
        steps: steps.map(([days, amount]) => ({
            days: days ?? null,
            doses: amount ? at.map((time) => ({ time, amount })) : [],
        })),
    },
});

/** `every` is a rare medicine's days from one dose day to the next, and `move` changes its day. */
const SHAPES = {
    daily: { fields: (times) => ({ times }) },
    counted: {
        fields: (times) => ({ times, doseCount: 21, startTime: '11:30' }),
        total: true,
    },
    byTime: { fields: (times) => courseOf(times, false, [null, 14]) },
    weekly: {
        fields: (times) => ({ times, weekdays: [1] }),
        every: 7,
        move: (by) => ({ weekdays: [1 + by] }),
    },
    everyThirdDay: {
        fields: (times) => ({ times, everyDays: 3 }),
        every: 3,
        move: (by) => ({ startDate: shiftDate(START, -1 - (by % 2)) }),
    },
    monthly: {
        fields: (times) => ({ times, monthly: { day: 8, every: 1 } }),
        every: 31,
        move: (by) => ({
            monthly: { day: [9, 7, 2, 15, 22, 31][by - 1], every: 1 },
        }),
    },
    taper: {
        fields: (times) =>
            courseOf(times, false, [5, 4], [5, 3], [4, 2], [4, 1]),
        steps: true,
    },
    cycle: {
        fields: (times) => courseOf(times, true, [10, 1], [4, 0]),
        steps: true,
    },
    alternating: {
        fields: ([time]) => courseOf([time], true, [1, 1], [1, 0.5]),
        steps: true,
    },
};

const cases = fc.record({
    shape: fc.constantFrom(...Object.keys(SHAPES)),
    zone: fc.constantFrom(...ZONES),
    times,
    // Two weeks, with America's change of clocks in them.
    minutes: fc.noBias(fc.integer({ min: 0, max: 14 * 24 * 60 })),
    marks: fc.boolean(),
    edit: fc.oneof(
        fc.record({ timeZone: fc.constantFrom(...ZONES) }),
        fc.record({ times }),
        fc.record({ by: fc.integer({ min: 1, max: 6 }), times }),
    ),
});

/** The default answer to a random edit, beside the plan left alone and the plan as if always so. */
function play({ shape: name, zone, times, minutes, marks, edit }) {
    const shape = SHAPES[name];
    const base = { timeZone: zone, createdAt: FROM.toISOString() };
    const plan = aPlan({ ...base, ...shape.fields(times) });
    const wanted = edit.timeZone
        ? { timeZone: edit.timeZone }
        : {
              ...shape.fields(edit.times),
              ...(edit.by && shape.move?.(edit.by)),
          };
    const changes = changedFields(plan, wanted);
    const now = new Date(Date.parse('2027-03-04') + minutes * MINUTE);
    const to = new Date(+now + (shape.every === 31 ? 130 : 45) * DAY);
    const recorded = marks
        ? listDoses([plan], [], { from: FROM, to: now, now }).map((dose) =>
              recordDose(dose, 'taken', new Date(dose.scheduledAt)),
          )
        : [];
    const dosesOf = (version) =>
        listDoses([version], [], { from: FROM, to, now }).map((dose) => ({
            amount: dose.amount,
            at: Date.parse(dose.scheduledAt),
            date: toWallClock(
                dose.scheduledAt,
                planAt(version, dose.scheduledAt).timeZone,
            ).date,
        }));
    const review = reviewEdit(plan, changes, recorded, now);
    const outcome = review[review.suggested];
    return {
        shape,
        changes,
        now,
        outcome,
        // The journey's sheet always shows each medicine, and the editor's only if it asks.
        shown: review.mustAsk || !!changes.timeZone,
        doses: dosesOf(outcome.plan),
        before: dosesOf(plan),
        after: dosesOf(
            aPlan({
                ...base,
                ...shape.fields(times),
                ...wanted,
                doseCount: null,
            }),
        ),
    };
}

const gapsOf = (doses) =>
    doses.slice(1).map(({ at }, index) => at - doses[index].at);
const datesOf = (doses): string[] =>
    [...new Set<string>(doses.map(({ date }) => date))].sort();
const on = (doses, date: string) =>
    doses.filter((dose) => dose.date === date).map(({ amount }) => amount);
/** The last days listed are cut short. */
const wholeDates = (...lists) =>
    datesOf(lists.flat()).filter((date) => date < '2027-04-15');

const games = fc
    .sample(cases, { seed: 20270310, numRuns: 500 })
    .map((picked) => ({ picked, game: play(picked) }));

/** Fails with every case that breaks the promise. */
function always(check: (game: ReturnType<typeof play>) => void) {
    const failures = games.flatMap(({ picked, game }) => {
        try {
            check(game);
            return [];
        } catch (error) {
            return `${JSON.stringify(picked)}: ${error}`;
        }
    });
    expect(failures).toEqual([]);
}

test('the default answer never repeats or drops a rare dose', () =>
    always(({ shape: { every }, doses, before, after }) => {
        if (!every) return;
        const days = datesOf(doses).map((date) => ({ at: Date.parse(date) }));
        for (const gap of gapsOf(days)) {
            expect(gap).toBeGreaterThan((every / 2) * DAY);
            expect(gap).toBeLessThan(2 * every * DAY);
        }
        const perDay = [before, after].map(
            (list) => on(list, list[0].date).length,
        );
        for (const date of wholeDates(doses))
            expect(perDay).toContain(on(doses, date).length);
    }));

test("the default answer never repeats or drops a course's step, or a counted dose", () =>
    always(({ shape, doses, before, after }) => {
        if (shape.total) expect(doses).toHaveLength(21);
        if (!shape.steps) return;
        for (const date of wholeDates(doses, before))
            expect([on(before, date), on(after, date)]).toContainEqual(
                on(doses, date),
            );
    }));

test('the default answer never makes a short gap without saying so', () =>
    always(({ outcome, shown, doses, before, after }) => {
        const usual = Math.min(...gapsOf(before), ...gapsOf(after));
        const shortest = Math.min(...gapsOf(doses));
        if (shortest < 0.7 * usual)
            expect([shown, outcome.gap?.kind]).toEqual([true, 'short']);
    }));

test("the default answer never changes a day's count without saying so", () =>
    always(({ shape, changes, now, outcome, shown, doses, before, after }) => {
        const today = toWallClock(now, outcome.plan.timeZone).date;
        // A traveller counts a daily medicine by the days where she is.
        const here = !shape.every && !shape.steps && changes.timeZone;
        const count = (list, date) =>
            list.filter(
                (dose) =>
                    date ===
                    (here
                        ? toWallClock(new Date(dose.at), here).date
                        : dose.date),
            ).length;
        if (!changes.timeZone)
            expect(count(doses, today)).toBe(count(before, today));
        // A counted course ends wherever its doses run out.
        const end = shape.total ? datesOf(doses).at(-1) : '9999';
        const isOdd = (date) =>
            date >= today &&
            date < end &&
            ![before, after].some(
                (list) => count(list, date) === count(doses, date),
            );
        if (wholeDates(doses, before).some(isOdd))
            expect(shown && !!outcome.day).toBe(true);
    }));
