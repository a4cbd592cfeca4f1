import {
    listDoses,
    medPlanSchema,
    revisePlan,
    toWallClock,
} from '@medication-reminder/core';
import { describe, expect, test } from 'vitest';
import {
    aPlan,
    taipei,
} from '../../../../../../packages/core/src/doses/testing/builders';
import { sampleCase } from '../../../../../../packages/core/src/doses/testing/sampleCase';
import { changesOf } from './changes';
import { planFormSchema } from './planForm';
import {
    choosePattern,
    removeTime,
    setAmount,
    toggleUsualTime,
} from './updates';
import { blankValues, type PlanValues } from './values';
import { valuesOf } from './valuesOf';

const NOW = taipei('03-01 00:00');
const BLANK = blankValues(NOW, 'Asia/Taipei');
const steps = (...typed: (string | [string, string])[]) => ({
    steps: typed.map((step) => {
        const [amount, days = ''] = [step].flat();
        return { amount, days, amounts: [] };
    }),
});
const parse = (values = {}) =>
    planFormSchema.safeParse({
        ...BLANK,
        medicine: { customName: 'Alpha' },
        times: ['08:00'],
        ...steps('1 顆'),
        ...values,
    });
const problems = (values) =>
    parse(values).error?.issues.map(
        ({ path, message }) => `${path.join('.')} ${message}`,
    );

function dosesOf(plan, from: string, to: string) {
    const range = {
        from: taipei(`${from} 00:00`),
        to: taipei(`${to} 23:59`),
        now: NOW,
    };
    return listDoses([plan], [], range).map(({ scheduledAt, amount }) => {
        const { date, time } = toWallClock(scheduledAt, 'Asia/Taipei');
        return `${date.slice(5)} ${time} ${amount}`;
    });
}
const entered = (values) =>
    aPlan({
        ...parse(values).data.fields,
        createdAt: taipei('01-01 00:00').toISOString(),
    });

describe('amounts', () => {
    test.each([
        ['一顆', 1, 'tablet'],
        ['兩顆', 2, 'tablet'],
        ['1粒半', 1.5, 'tablet'],
        ['1#', 1, 'tablet'],
        ['14 單位', 14, 'unit'],
        ['2 puffs', 2, 'puff'],
        ['500 mg', null, null],
        ['500', null, null],
        ['1-2 tablets', null, null],
    ])(
        'a dose of "%s" keeps its words, and is %s %s',
        (doseText, amount, unit) => {
            expect(parse(steps(doseText)).data.fields).toMatchObject({
                doseText,
                amount,
                unit,
                course: null,
            });
            expect(problems({ ...steps(doseText), count: '28' })).toEqual(
                amount ? undefined : ['unitsPerDose required'],
            );
        },
    );

    test('顆 counts capsules too', () => {
        expect(
            parse({ ...steps('2 顆'), unit: 'capsule', count: '28 顆' }).data,
        ).toMatchObject({
            fields: { unit: 'capsule' },
            supply: { count: 28 },
        });
    });

    test.each([
        ['28', 28],
        [' ２８ ', 28],
        ['28 顆', 28],
        ['0,5', 0.5],
        ['１。５', 1.5],
        ['半顆', 0.5],
        ['1/2', 0.5],
        ['0', 0],
    ])('a count typed as "%s" is %d', (count, expected) => {
        expect(parse({ count }).data.supply.count).toBe(expected);
    });

    test.each([
        '1,200',
        '1e2',
        '2O',
        '1²',
        '1/25',
        '半1',
        '-3',
        '2 8',
        '28 天',
    ])('a count typed as "%s" is refused, not guessed', (count) => {
        expect(problems({ count })).toEqual(['count invalid_amount']);
    });
});

const taper = (...typed) => ({ pattern: 'taper', ...steps(...typed) });
const HOURS = Array.from(
    { length: 24 },
    (_, hour) => `${String(hour).padStart(2, '0')}:00`,
);

test.each([
    [{ count: '100001' }, 'count amount_too_large:100000'],
    [{ count: '300 ml' }, 'count other_unit'],
    [
        { ...steps('5 mg'), count: '28', unitsPerDose: '0' },
        'unitsPerDose amount_zero',
    ],
    [steps('0 顆'), 'steps.0.amount amount_zero'],
    [steps('1001 顆'), 'steps.0.amount amount_too_large:1000'],
    [{ everyDays: '1.5' }, 'everyDays invalid_interval:365'],
    [{ everyDays: '' }, 'everyDays invalid_interval:365'],
    [{ monthDay: '32' }, 'monthDay invalid_interval:31'],
    [{ doseCount: '1001' }, 'doseCount invalid_interval:1000'],
    [{ forDays: '2 weeks' }, 'forDays invalid_interval:366'],
    [
        { pattern: 'hourly', hours: '169', firstTime: '08:00' },
        'hours invalid_interval:168',
    ],
    [{ pattern: 'hourly', hours: '8' }, 'firstTime invalid_time'],
    [
        { pattern: 'asNeeded', limitAmount: '3' },
        'limitWithin invalid_interval:744',
    ],
    [
        { pattern: 'asNeeded', limitAmount: '3', limitWithin: '15 分鐘' },
        'limitWithin invalid_interval:744',
    ],
    [
        { pattern: 'cycle', ...steps(['1 顆', '21']), restDays: '0' },
        'restDays invalid_interval:366',
    ],
    [taper(['0 顆', '3'], ['0', '3']), 'steps.0.amount course_without_doses'],
    [taper(['2 顆', '3'], ['1', '367']), 'steps.1.days invalid_interval:366'],
    [taper(['2 顆', '3'], ['1', '']), 'steps.1.days invalid_interval:366'],
    [taper(['2 顆', '3'], ['', '3']), 'steps.1.amount required'],
    [taper(['2 顆', '3'], ['5 mg', '3']), 'steps.1.amount other_unit'],
    [taper(['2', '3']), 'unit unit_required'],
    [{ ...taper(['2 顆', '3']), times: [] }, 'times times_required'],
    [{ ...taper(['2 顆', '3']), times: [''] }, 'times invalid_time'],
    [
        { ...taper(...Array(9).fill(['1 顆', '1'])), times: HOURS },
        'times too_many_doses:200',
    ],
    [
        {
            times: ['08:00', '08:00'],
            byTime: true,
            steps: [{ days: '', amount: '', amounts: ['1 顆', '2'] }],
        },
        'times time_repeated',
    ],
    [{ times: ['08:00', ''] }, 'times invalid_time'],
    [{ endDate: '' }, 'endDate invalid_date'],
    [{ startDate: '0027-03-10' }, 'startDate year_out_of_range'],
    [{ medicine: { customName: 'x'.repeat(101) } }, 'medicine too_long:100'],
])('refusal %# is at its field', (values, problem) => {
    expect(problems(values)).toEqual([problem]);
});

test('a blank form guesses no medicine, dose or time', () => {
    expect(problems(BLANK).sort()).toEqual([
        'medicine medicine_required',
        'steps.0.amount required',
        'times times_required',
    ]);
});

describe('a bag that says', () => {
    test('21 days on and 7 off', () => {
        const plan = entered({
            pattern: 'cycle',
            ...steps(['1 顆', '21']),
            restDays: '七天',
        });
        expect(dosesOf(plan, '03-21', '03-29')).toEqual([
            '03-21 08:00 1',
            '03-29 08:00 1',
        ]);
    });

    test('monthly on the 31st', () => {
        const plan = entered({
            pattern: 'monthly',
            monthDay: '31 號',
            startDate: '2027-01-11',
        });
        expect(dosesOf(plan, '02-01', '03-31')).toEqual([
            '02-28 08:00 1',
            '03-31 08:00 1',
        ]);
    });

    test('2 twice a day for 7 days, then 1 for good', () => {
        const plan = entered({
            ...taper(['2 顆', '7'], '1'),
            afterLastStep: 'continue',
            times: ['08:00', '19:00'],
        });
        expect(dosesOf(plan, '03-07', '03-08')).toEqual([
            '03-07 08:00 2',
            '03-07 19:00 2',
            '03-08 08:00 1',
            '03-08 19:00 1',
        ]);
        expect(dosesOf(plan, '12-31', '12-31')).toHaveLength(2);
    });

    test.each(['2027-02-22', '2027-02-24', '2027-02-28'])(
        'half on Mondays and Thursdays, entered on %s',
        (startDate) => {
            const plan = entered({
                pattern: 'byWeekday',
                startDate,
                ...steps('半顆', '1', '1', '0.5', '1', '1', '0'),
            });
            expect(
                dosesOf(plan, '03-01', '03-08').map((dose) => dose.slice(12)),
            ).toEqual(['0.5', '1', '1', '0.5', '1', '1', '0.5']);
        },
    );

    test('every 36 hours, for 4 days', () => {
        const plan = entered({
            pattern: 'hourly',
            hours: '36',
            firstTime: '20:00',
            forDays: '4',
        });
        expect(dosesOf(plan, '03-01', '03-31')).toEqual([
            '03-01 20:00 1',
            '03-03 08:00 1',
            '03-04 20:00 1',
        ]);
        expect(valuesOf(plan)).toMatchObject({
            pattern: 'hourly',
            hours: '36',
        });
    });

    test('after meals, which an inhaler is not held to', () => {
        const pressed = { ...BLANK, ...toggleUsualTime(BLANK, '08:00') };
        const mealWith = (dose) =>
            parse({ meal: pressed.meal, ...steps(dose) }).data.fields.meal;
        expect([mealWith('1 顆'), mealWith('2 puffs')]).toEqual([
            'after',
            null,
        ]);
        expect(toggleUsualTime(pressed, '18:00').meal).toBeNull();
    });
});

const step = (days, doses) => ({
    days,
    doses: Object.entries(doses).map(([time, amount]) => ({ time, amount })),
});
const course = (repeats, ...all) => ({
    course: { steps: all, repeats },
    unit: 'tablet',
});
const ALTERNATE = course(
    true,
    step(1, { '19:00': 1 }),
    step(1, { '19:00': 0.5 }),
);
const CYCLE = course(true, step(21, { '08:00': 1 }), step(7, {}));
const STORED = [
    ...Object.values(sampleCase().plans),
    ...[
        {},
        { doseText: '2 顆' },
        { doseText: 'As the doctor said', amount: 2, unit: 'ml' },
        { doseText: '500 mg', amount: 500, unit: 'mg' },
        { weekdays: [1, 4], endDate: '2027-04-01', doseCount: 5 },
        { everyDays: 3, weekdays: [1, 2, 3, 4, 5], startTime: '07:00' },
        {
            asNeeded: true,
            weekdays: [],
            asNeededLimit: { amount: 4, minutes: 1440 },
        },
        { active: false, timeZone: 'Asia/Tokyo' },
        { monthly: { day: 31, every: 3 } },
        { times: ['06:00', '14:00', '22:00'], startTime: '22:00' },
        CYCLE,
        { ...ALTERNATE, everyDays: 3, weekdays: [1, 2] },
        { ...ALTERNATE, unit: null },
        course(false, step(null, { '08:00': 1 / 3 })),
        course(true, step(5, { '08:00': 1, '20:00': 1 })),
        course(true, step(1, {}), step(1, { '08:00': 1 })),
        course(
            true,
            step(2, { '08:00': 1 }),
            step(1, {}),
            step(4, { '09:00': 2 }),
        ),
        course(
            false,
            step(2, {}),
            step(3, { '08:00': 2, '13:00': 1 }),
            step(null, { '21:00': 1 }),
        ),
        course(false, step(3, { '08:00': 1 }), step(null, {})),
    ].map((fields) =>
        aPlan({
            startDate: '2027-01-13',
            createdAt: taipei('01-11 00:00').toISOString(),
            ...fields,
        } as never),
    ),
];

function edit(
    plan,
    change: (values: PlanValues) => Partial<PlanValues>,
    level?,
) {
    const values = valuesOf(plan, level);
    const edited = { ...values, ...change(values) };
    expect(planFormSchema.safeParse(edited).error).toBeUndefined();
    return changesOf({ plan, values }, edited, '2027-03-10');
}

describe('a stored plan', () => {
    test.each(STORED)('%# is changed only where it was touched', (plan) => {
        expect(edit(plan, () => ({}))).toEqual({});
        expect(edit(plan, () => ({ purpose: 'Gout' }))).toEqual({
            purpose: 'Gout',
        });
    });

    test.each(STORED.filter(({ asNeeded }) => !asNeeded))(
        '%# keeps its days and amounts when a time moves',
        (plan) => {
            const { times, pattern } = valuesOf(plan);
            const later = (time: string) => time.replace(/.$/, '5');
            const changes = edit(plan, ({ firstTime }) =>
                pattern === 'hourly'
                    ? { firstTime: later(firstTime) }
                    : { times: times.map(later) },
            );
            const moved = revisePlan(plan, changes, taipei('01-11 00:00'));
            const shape = (of, move = (time) => time) =>
                dosesOf(of, '01-11', '04-30').map((dose) =>
                    dose.replace(/\d\d:\d\d/, move).slice(0, 17),
                );
            expect(medPlanSchema.safeParse(moved).error).toBeUndefined();
            expect(shape(moved)).toEqual(shape(plan, later));
        },
    );

    test('with only text gains an amount when its dose is edited', () => {
        const plan = aPlan({ doseText: '1 顆' });
        expect(
            edit(plan, (values) => setAmount(values, 0, null, '兩顆')),
        ).toEqual({ doseText: '兩顆', amount: 2, unit: 'tablet' });
        expect(edit(plan, () => ({ times: ['09:00'] }))).toEqual({
            times: ['09:00'],
        });
    });

    test('whose supply is counted in pens is not recounted in units', () => {
        const level = { likelyLeft: 3, unitsPerDose: 0.05 };
        expect(
            edit(
                aPlan({ doseText: '14 單位' }),
                (values) => setAmount(values, 0, null, '16 單位'),
                level,
            ),
        ).toEqual({ doseText: '16 單位' });
    });

    test('keeps the amount of the time that is left', () => {
        const changes = edit(sampleCase().plans.insulin, (values) =>
            removeTime(values, 0),
        );
        expect(changes).toMatchObject({
            course: null,
            times: ['18:00'],
            amount: 8,
        });
    });

    test('keeps its place in a cycle whose length changes', () => {
        // 10 March is day 3 of the third round.
        const plan = aPlan({ ...CYCLE, startDate: '2027-01-11' } as never);
        expect(edit(plan, () => ({ restDays: '14' })).startDate).toBe(
            '2027-03-08',
        );
    });

    test.each([
        ['07:00', '2027-03-10'],
        ['09:00', '2027-03-11'],
    ])('that becomes a taper at %s begins it on %s', (time, startDate) => {
        const stored = valuesOf(
            aPlan({ startDate: '2026-01-01', times: ['08:00'] }),
        );
        expect(
            choosePattern(stored, 'taper', stored, {
                date: '2027-03-10',
                time,
            }),
        ).toMatchObject({ startDate });
    });

    test('keeps a dose that was typed before a look at another pattern', () => {
        const now = { date: '2027-03-10', time: '12:00' };
        const changes = edit(aPlan(), (stored) => {
            const typed = { ...stored, ...setAmount(stored, 0, null, '2 顆') };
            const tried = {
                ...typed,
                ...choosePattern(typed, 'monthly', stored, now),
            };
            return { ...tried, ...choosePattern(tried, 'daily', stored, now) };
        });
        expect(changes).toEqual({
            doseText: '2 顆',
            amount: 2,
            unit: 'tablet',
        });
    });

    test('is not restarted by a look at another pattern', () => {
        const now = { date: '2027-03-10', time: '12:00' };
        const changes = edit(sampleCase().plans.warfarin, (stored) => {
            const tried = {
                ...stored,
                ...choosePattern(stored, 'cycle', stored, now),
            };
            return {
                ...tried,
                ...choosePattern(tried, 'alternate', stored, now),
            };
        });
        expect(changes).toEqual({});
    });
});
