import { expect, test } from 'vitest';
import { buildVitalsChart } from './chart';
import { summariseVitals } from './summary';
import {
    checkTarget,
    findTarget,
    offeredTarget,
    standingOf,
    targetIdFor,
} from './targets';
import { reading, tableOf, target } from './testing/readings';

const pressures = [
    reading('bp', '150/90', '03-10 07:00'),
    reading('bp', '130/80', '03-10 07:02'),
    reading('bp', '110/70', '03-09 21:00'),
];
const homeTarget = target('bp', offeredTarget('bp', null)!);

test('means use every reading, in all and by period', () => {
    const rows = tableOf('bp', pressures);
    expect(rows[0]?.morning[0]).toMatchObject({ v1: 130, v2: 80 });
    expect(summariseVitals('bp', rows, [homeTarget])).toMatchObject({
        count: 3,
        groups: [
            {
                name: 'all',
                mean: { v1: 130, v2: 80 },
                lowest: { v1: 110, v2: 70 },
                highest: { v1: 150, v2: 90 },
            },
            { name: 'morning', count: 2, mean: { v1: 140, v2: 85 } },
            { name: 'evening', count: 1 },
        ],
        inTarget: { count: 1, of: 3, percent: 33 },
        change: null,
    });
});

test('glucose contexts are never pooled, and each has its own target', () => {
    const rows = tableOf('glucose', [
        reading('glucose', '140', '03-10 07:00', { glucoseContext: 'fasting' }),
        reading('glucose', '160', '03-10 09:00', {
            glucoseContext: 'postMeal',
        }),
        reading('glucose', '200', '03-10 10:00'),
    ]);
    const targets = (['fasting', 'postMeal'] as const).map((glucoseContext) =>
        target('glucose', {
            glucoseContext,
            ...offeredTarget('glucose', glucoseContext),
        }),
    );
    expect(summariseVitals('glucose', rows, targets)).toMatchObject({
        groups: [
            { name: 'fasting', mean: { v1: 140 } },
            { name: 'postMeal', mean: { v1: 160 } },
            { name: 'random', mean: { v1: 200 } },
        ],
        inTarget: { count: 1, of: 2 },
    });
});

test('weight change runs from the first reading to the last', () => {
    const first = reading('weight', '71.3', '03-05 07:00');
    const change = (readings: (typeof first)[]) =>
        summariseVitals('weight', tableOf('weight', readings), []).change;
    expect(change([reading('weight', '70.1', '03-10 07:00'), first])).toEqual({
        from: 71.3,
        to: 70.1,
        by: -1.2,
    });
    expect(change([first])).toBeNull();
});

test('a single period is not repeated as "all"', () => {
    const rows = tableOf('bp', pressures.slice(0, 2));
    expect(summariseVitals('bp', rows, []).groups).toMatchObject([
        { name: 'morning' },
    ]);
});

test('no reading and no target make no claim', () => {
    expect(summariseVitals('bp', tableOf('bp', []), [homeTarget])).toEqual({
        count: 0,
        groups: [],
        inTarget: null,
        change: null,
        sensors: null,
    });
    expect(standingOf(pressures[0]!, [])).toBeNull();
});

test('one reading outside the target is never rounded away', () => {
    const many = Array.from({ length: 300 }, () => pressures[2]!);
    const rows = tableOf('bp', [pressures[0]!, ...many]);
    expect(summariseVitals('bp', rows, [homeTarget]).inTarget?.percent).toBe(
        99,
    );
});

test.each([
    ['129/79', 'within'],
    ['130/79', 'high'],
    ['129/80', 'high'],
    ['99/60', 'low'],
    ['100/60', 'within'],
])('against 100 to under 130/80, %s is %s', (values, standing) => {
    expect(
        standingOf(reading('bp', values, '03-10 07:00'), [
            { ...homeTarget, low: 100 },
        ]),
    ).toBe(standing);
});

test('a target keeps one id on every device, and clearing it removes it', () => {
    expect(targetIdFor('bp', null)).toBe(
        '5020116a-804e-5755-85ef-3814b01f2f75',
    );
    expect(targetIdFor('glucose', 'fasting')).not.toBe(
        targetIdFor('glucose', 'postMeal'),
    );
    const cleared = target('bp', { updatedAt: '2027-04-01T00:00:00Z' });
    expect(findTarget([homeTarget, cleared], 'bp', null)).toBeNull();
});

test.each([
    [{ high: 1300 }, 'out_of_range'],
    [{ high: 130.5 }, 'whole_number_required'],
    [{ low: 130, high: 130 }, 'high_not_above_low'],
    [{ high: 80, high2: 130 }, 'diastolic_not_below_systolic'],
])('the target %j is refused', (limits, reason) => {
    expect(() => target('bp', limits)).toThrow(reason);
});

test('every reading in the target is 100 %', () => {
    const rows = tableOf('bp', [pressures[2]!]);
    expect(summariseVitals('bp', rows, [homeTarget]).inTarget?.percent).toBe(
        100,
    );
});

test('105/88 against 110–130 and 60–80 is below and above at once', () => {
    const limits = [target('bp', { low: 110, high: 130, low2: 60, high2: 80 })];
    expect(
        ['105/88', '140/55', '105/55', '140/88', '120/88', '120/70'].map(
            (pair) => standingOf(reading('bp', pair, '03-10 07:00'), limits),
        ),
    ).toEqual(['lowHigh', 'highLow', 'low', 'high', 'high', 'within']);
});

test.each([
    ['marked as such', 2, { sensor: true }],
    ['stored before they were marked', 14, {}],
])('a watch’s extremes, %s, move no mean and no share', (_, count, mark) => {
    const watch = Array.from({ length: count }, (_, index) =>
        reading(
            'hr',
            index % 2 ? '150' : '50',
            `03-10 ${10 + (index >> 1)}:${index % 2}0`,
            {
                source: 'healthPlatform',
                ...mark,
            },
        ),
    );
    const byHand = [
        reading('hr', '70', '03-10 07:00'),
        reading('hr', '74', '03-09 07:00', { source: 'healthPlatform' }),
    ];
    const rows = tableOf('hr', [...watch, ...byHand]);
    const limits = [target('hr', { low: 60, high: 100 })];
    expect(summariseVitals('hr', rows, limits)).toMatchObject({
        groups: [{ name: 'morning', count: 2, mean: { v1: 72 } }],
        inTarget: { count: 2, of: 2 },
        sensors: { count, lowest: { v1: 50 }, highest: { v1: 150 } },
    });
    const [line] = buildVitalsChart('hr', rows, [])!.series;
    expect(line?.runs.flat().map(({ value }) => value)).toEqual([74, 70]);
    expect(line?.dangers).toHaveLength(count / 2);
});

test('a context that only a newer app knows is another time, and its target bounds nothing', () => {
    const newer = { glucoseContext: 'duringExercise' as never };
    const odd = { ...reading('glucose', '150', '03-10 07:00'), ...newer };
    const limits = [{ ...target('glucose', { high: 100 }), ...newer }];
    expect(
        summariseVitals('glucose', tableOf('glucose', [odd]), limits),
    ).toMatchObject({
        groups: [{ name: 'random' }],
        inTarget: null,
    });
});

test('starting targets are offered for pressure, and for glucose by context', () => {
    const none = { low: null, high: null, low2: null, high2: null };
    expect(offeredTarget('bp', null)).toEqual({
        ...none,
        high: 130,
        high2: 80,
    });
    expect(
        (['fasting', 'postMeal', 'random'] as const).map((context) =>
            offeredTarget('glucose', context),
        ),
    ).toEqual([
        { ...none, low: 80, high: 130 },
        { ...none, low: 80, high: 160 },
        null,
    ]);
    expect(offeredTarget('weight', null)).toBeNull();
});

test('one limit makes a target, for its own type alone', () => {
    const floor = target('spo2', { low: 94 });
    expect(findTarget([floor], 'spo2', null)).toBe(floor);
    expect(findTarget([floor], 'hr', null)).toBeNull();
});

test('a diastolic limit equal to the systolic one is refused in its own field', () => {
    expect(checkTarget('bp', { ...homeTarget, high2: 130 })).toEqual([
        { field: 'high2', reason: 'diastolic_not_below_systolic' },
    ]);
});
