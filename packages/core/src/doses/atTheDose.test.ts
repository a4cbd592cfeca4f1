import { describe, expect, test } from 'vitest';
import {
    adherenceOf,
    canCorrect,
    checkTakenAt,
    formatOfRevision,
    isCarriedOver,
    lastTakenDoses,
    medicineOf,
    moveChoiceOf,
    moveTo,
    planState,
    readTakenAmount,
    recordDose,
    resumesAt,
    reviewEdit,
    revisePlan,
    sharedVerb,
    supplyStatus,
    takenSoonBefore,
    unmarkedBefore,
    verbOf,
    type MedPlan,
} from '.';
import { planReminders } from '../reminders';
import { dangersBefore } from '../vitals';
import { reading } from '../vitals/testing/readings';
import {
    aPlan,
    doseAt,
    dosesOf,
    inTaipei,
    marked,
    nextId,
    recordAsNeeded,
    taipei,
    timesOf,
    withMove,
} from './testing/builders';
import { sampleCase } from './testing/sampleCase';

const ZONE = 'Asia/Taipei';
const tablets = (amount: number) =>
    ({ doseText: `${amount} tablets`, amount, unit: 'tablet' }) as const;
const remindersOf = (plan: MedPlan, now: string, more = {}) =>
    planReminders({
        plans: [plan],
        recorded: [],
        visits: [],
        now: taipei(now),
        capacity: 64,
        ...more,
    });

test('the verb fits the form, also of a plan that has only text', () => {
    const { metformin, insulin, tiotropium, eyeDrops, nitroglycerin } =
        sampleCase().plans;
    const texts = ['14 單位', '2 puffs', '一顆', 'as told'];
    expect(
        [metformin, insulin, tiotropium, eyeDrops, nitroglycerin].map(verbOf),
    ).toEqual(['swallow', 'inject', 'inhale', 'drop', 'dissolve']);
    expect(texts.map((doseText) => verbOf(aPlan({ doseText })))).toEqual([
        'inject',
        'inhale',
        'swallow',
        'take',
    ]);
    expect(sharedVerb(['swallow', 'inhale'])).toBe('take');
});

describe('after midnight', () => {
    const plan = aPlan({ times: ['23:00'] });
    const lastNight = doseAt(plan, '03-10 23:00');

    test('last night’s unmarked dose is kept until 05:00', () => {
        const kept = (dose: typeof lastNight, now: string) =>
            isCarriedOver(dose, taipei(now), ZONE);
        expect(kept(lastNight, '03-11 04:59')).toBe(true);
        expect(kept(lastNight, '03-11 05:00')).toBe(false);
        expect(kept(doseAt(aPlan(), '03-10 08:00'), '03-11 01:30')).toBe(false);
        expect(kept({ ...lastNight, status: 'taken' }, '03-11 01:30')).toBe(
            false,
        );
    });

    test('it is offered before tonight’s, unless it was marked', () => {
        const tonight = doseAt(plan, '03-11 23:00');
        const now = taipei('03-11 01:30');
        expect(unmarkedBefore(plan, tonight, [], { now }).id).toBe(
            lastNight.id,
        );
        const recorded = [marked(plan, '03-10 23:00', 'skipped')];
        expect(
            unmarkedBefore(plan, tonight, recorded, { now }),
        ).toBeUndefined();
    });
});

test('a dose follows unusually soon only on one that was taken late', () => {
    const plan = aPlan({ times: ['08:30', '12:30'] });
    const soon = (takenAt: string, now: string) =>
        takenSoonBefore(
            doseAt(plan, '03-10 12:30'),
            lastTakenDoses([
                marked(plan, '03-10 08:30', 'taken', `03-10 ${takenAt}`),
            ]),
            taipei(`03-10 ${now}`),
        );
    expect(soon('12:05', '12:30')).toEqual(taipei('03-10 12:05'));
    expect(soon('09:00', '12:30')).toBeNull();
    expect(soon('09:00', '09:01')).toBeNull();
    expect(soon('12:05', '16:00')).toBeNull();
});

describe('an edit while a dose is due', () => {
    const plan = aPlan(tablets(2));
    const edited = (changes: object, at = '03-10 08:05') =>
        revisePlan(plan, changes, taipei(at));
    const { id, scheduledAt: dueAt } = doseAt(plan, '03-10 08:00');
    const at = taipei('03-10 08:10').toISOString();
    const snoozed = (changes: object) =>
        remindersOf(edited(changes), '03-10 08:06', {
            snoozes: [{ at, dueAt, doseIds: [id] }],
        }).filter(({ kind }) => kind === 'snooze');

    test('makes its snooze ask for the new amount', () => {
        expect(snoozed(tablets(1))).toMatchObject([{ doses: [{ amount: 1 }] }]);
    });

    const halved = { ...tablets(1), strength: '10 mg' };
    const listed = (plan: MedPlan, now: string, recorded = []) =>
        dosesOf([plan], '03-10 00:00', '03-11 00:00', now, recorded)[0];

    test.each(['03-10 08:06', '03-10 10:00', '03-20 08:00'])(
        'still gives it the new amount and strength at %s',
        (now) => {
            const dose = listed(edited(halved), now);
            expect(dose).toMatchObject(tablets(1));
            expect(medicineOf(edited(halved), dose, taipei(now)).strength).toBe(
                '10 mg',
            );
        },
    );

    test('leaves one that was missed or taken before it as it was', () => {
        const later = '03-10 12:00';
        expect(listed(edited(halved, '03-10 10:00'), later).amount).toBe(2);
        const taken = listed(edited(halved), later, [
            marked(plan, '03-10 08:00'),
        ]);
        expect(taken.amount).toBe(2);
        expect(taken).not.toHaveProperty('plannedAmount');
    });

    test('makes the new amount the planned one of a dose taken after it', () => {
        const due = listed(edited(halved), '03-10 08:10');
        const row = recordDose(
            { ...due, ...tablets(1) },
            'taken',
            taipei('03-10 08:10'),
        );
        expect(listed(edited(halved), '03-10 12:00', [row])).not.toHaveProperty(
            'plannedAmount',
        );
    });

    test.each([{ active: false }, { removed: true }])(
        'with %j silences it, and it never turns missed',
        (changes) => {
            expect(snoozed(changes)).toEqual([]);
            const statusAfter = (at: string) =>
                dosesOf(
                    [edited(changes, at)],
                    '03-10 00:00',
                    '03-11 00:00',
                    '03-12 00:00',
                )[0].status;
            expect(statusAfter('03-10 09:59')).toBe('held');
            expect(statusAfter('03-10 10:00')).toBe('missed');
        },
    );
});

describe('what really happened', () => {
    const plan = aPlan(tablets(2));
    const dose = doseAt(plan, '03-01 08:00');
    const now = taipei('03-01 08:05');
    const listed = (row: ReturnType<typeof recordDose>) =>
        dosesOf([plan], '03-01 00:00', '03-02 00:00', '03-01 09:00', [row])[0];

    test('1 of 2 planned tablets is recorded as 1, and the supply follows', () => {
        const row = recordDose({ ...dose, ...tablets(1) }, 'taken', now);
        expect(listed(row)).toMatchObject({ amount: 1, plannedAmount: 2 });
        const supply = {
            ...plan,
            count: 10,
            unitsPerDose: 1,
            countedAt: plan.createdAt,
        };
        expect(supplyStatus(plan, supply, [row], now).left).toBe(9);
    });

    test.each([
        ['500 mg', 1, { amount: 250, unit: 'mg' }, 9.5],
        ['2 顆', 2, { amount: 1, unit: 'tablet' }, 9],
        ['as told', 1, { amount: 2, unit: 'tablet' }, 8],
    ] as const)(
        'a dose of %j that uses %d of the supply uses its share when taken as %j',
        (doseText, unitsPerDose, taken, left) => {
            const worded = aPlan({ doseText });
            const due = doseAt(worded, '03-01 08:00');
            const row = recordDose({ ...due, ...taken }, 'taken', now);
            const countedAt = worded.createdAt;
            const supply = { ...worded, count: 10, unitsPerDose, countedAt };
            expect(supplyStatus(worded, supply, [row], now).left).toBe(left);
        },
    );

    test.each([
        ['０．５', { amount: 0.5, unit: 'tablet' }],
        ['半顆', { amount: 0.5, unit: 'tablet' }],
        ['5 mg', { reason: 'other_unit' }],
        ['0', { reason: 'amount_zero' }],
        ['', { reason: 'invalid_amount' }],
    ])('%j typed as the tablets taken gives %j', (typed, read) => {
        expect(readTakenAmount(typed, 'tablet')).toEqual(read);
    });

    test('a reason goes with a skip alone, and an unknown one is not shown', () => {
        const why = { ...dose, skipReason: 'unwell' as const };
        const row = recordDose(why, 'skipped', now);
        expect(listed(row).skipReason).toBe('unwell');
        expect(recordDose(why, 'taken', now)).not.toHaveProperty('skipReason');
        const newer = { ...row, skipReason: 'newer' as never };
        expect(listed(newer)).not.toHaveProperty('skipReason');
    });

    test('a monthly dose of ten days ago can be recorded, as of then or now', () => {
        const later = taipei('03-11 09:00');
        expect(canCorrect(dose, later, ZONE)).toBe(true);
        expect(checkTakenAt(dose, now, later)).toBeNull();
        expect(checkTakenAt(dose, later, later)).toBeNull();
    });

    test('an as-needed dose may be put at any time that has passed', () => {
        const row = recordAsNeeded(plan, nextId(), taipei('03-10 09:00'));
        const taken = { ...dose, ...row };
        expect(checkTakenAt(taken, now, taipei('03-10 09:05'))).toBeNull();
    });
});

describe('a missed rare dose', () => {
    const weekly = aPlan({ weekdays: [2] });
    const now = '03-09 11:00';
    const missed = (plan: MedPlan) =>
        dosesOf([plan], '03-09 00:00', '03-10 00:00', now)[0];
    const moved = (plan: MedPlan, date: string) => {
        const move = moveTo(weekly, missed(weekly), { date, time: '08:00' });
        return withMove(plan, inTaipei(move.from), inTaipei(move.to));
    };
    const month = (plan: MedPlan) =>
        dosesOf([plan], '03-08 00:00', '03-20 00:00', now);

    test('can go to any day before the next, and a daily one cannot', () => {
        expect(moveChoiceOf(weekly, missed(weekly), taipei(now))).toMatchObject(
            {
                first: '2027-03-10',
                last: '2027-03-15',
                time: '08:00',
            },
        );
        expect(
            moveChoiceOf(weekly, missed(weekly), taipei('03-15 09:00')),
        ).toBeNull();
        const daily = aPlan({ endDate: '2027-03-09' });
        expect(moveChoiceOf(daily, missed(daily), taipei(now))).toBeNull();
    });

    test('rings once on its new day, is not missed, and needs format 2', () => {
        const plan = moved(weekly, '2027-03-11');
        expect(timesOf(month(plan))).toEqual(['03-11 08:00', '03-16 08:00']);
        expect(adherenceOf(month(plan)).missed).toBe(0);
        expect(inTaipei(remindersOf(plan, now)[0].at)).toBe('03-11 08:00');
        expect(formatOfRevision(plan.revisions.at(-1))).toBe(2);
    });

    test('rings though it was its plan’s last', () => {
        const plan = moved({ ...weekly, endDate: '2027-03-09' }, '2027-03-14');
        const [first] = remindersOf(plan, '03-13 12:00');
        expect(inTaipei(first.at)).toBe('03-14 08:00');
    });

    test('takes the amount of an edit made before its new day, or while it is due', () => {
        const plan = moved({ ...weekly, ...tablets(4) }, '2027-03-11');
        const stronger = { ...tablets(1), strength: '10 mg' };
        const before = revisePlan(plan, stronger, taipei('03-10 12:00'));
        expect(month(before).map(({ amount }) => amount)).toEqual([1, 1]);
        const whileDue = revisePlan(plan, stronger, taipei('03-11 08:05'));
        expect(
            dosesOf([whileDue], '03-11 00:00', '03-12 00:00', '03-11 08:06')[0],
        ).toMatchObject(tablets(1));
    });

    test.each([{ endDate: '2027-03-10' }, { asNeeded: true }])(
        'is called off by %j',
        (changes) => {
            const plan = moved(weekly, '2027-03-11');
            const ended = revisePlan(plan, changes, taipei('03-10 12:00'));
            expect(month(ended)).toEqual([]);
        },
    );

    test('is not followed by a second that week when its weekday changes', () => {
        const plan = moved(weekly, '2027-03-10');
        const review = reviewEdit(plan, { weekdays: [4] }, [], taipei(now));
        expect(timesOf(month(review[review.suggested].plan))).toEqual([
            '03-10 08:00',
            '03-18 08:00',
        ]);
        expect(review.today.gap?.kind).toBe('short');
    });

    test('can be moved again or back, and stops with its plan', () => {
        const plan = moved(weekly, '2027-03-11');
        expect(timesOf(month(moved(plan, '2027-03-12')))[0]).toBe(
            '03-12 08:00',
        );
        expect(month(moved(plan, '2027-03-09'))).toEqual(month(weekly));
        const removed = revisePlan(
            plan,
            { removed: true },
            taipei('03-10 08:00'),
        );
        expect(month(removed)).toEqual([]);
    });
});

test('a pause with a date to resume is a pause until then', () => {
    const paused = revisePlan(
        aPlan(),
        { active: false },
        taipei('03-10 12:00'),
    );
    const plan = revisePlan(paused, { active: true }, taipei('03-13 00:00'));
    const now = taipei('03-10 12:00');
    expect(resumesAt(paused, now)).toBeNull();
    expect(resumesAt(plan, now)).toEqual(taipei('03-13 00:00'));
    expect(planState(plan, now)).toBe('paused');
    expect(planState(plan, taipei('03-13 00:00'))).toBe('active');
    expect(inTaipei(remindersOf(plan, '03-10 12:00')[0].at)).toBe(
        '03-13 08:00',
    );
});

test('a dangerous reading counts for two hours, whatever follows it', () => {
    const low = reading('glucose', '62', '03-10 17:50');
    const readings = [low, reading('glucose', '95', '03-10 18:10')];
    const shownAt = (time: string) =>
        dangersBefore(readings, taipei(`03-10 ${time}`));
    expect(['17:49', '18:00', '19:49', '19:50'].map(shownAt)).toEqual([
        [],
        [low],
        [low],
        [],
    ]);
});
