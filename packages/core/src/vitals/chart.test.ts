import fc from 'fast-check';
import { expect, test } from 'vitest';
import { fitValueAxis, pickDateTicks } from './axes';
import { buildVitalsChart, nearestStop } from './chart';
import { VITAL_TYPES, VITALS, type VitalType } from './definitions';
import type { VitalReading, VitalTarget } from './schemas';
import { reading, tableOf, target } from './testing/readings';

const chartOf = (
    type: VitalType,
    readings: VitalReading[],
    { days = 7, targets = [] as VitalTarget[] } = {},
) => buildVitalsChart(type, tableOf(type, readings, days), targets)!;

test('no reading gives no chart, one a dot, and two equal ones a flat line', () => {
    const first = reading('hr', '72', '03-09 12:00');
    expect(chartOf('hr', [])).toBeNull();
    expect(chartOf('hr', [first]).series[0]?.runs).toEqual([
        [{ x: 5.5 / 7, value: 72 }],
    ]);
    const flat = chartOf('hr', [first, reading('hr', '72', '03-10 12:00')]);
    expect(flat.series[0]?.runs).toMatchObject([
        [{ value: 72 }, { value: 72 }],
    ]);
    expect(flat.axis).toMatchObject({ min: 55, max: 90 });
});

test('time is true to scale, and days without readings are gaps', () => {
    const { series, stops, dateTicks } = chartOf('bp', [
        reading('bp', '120/80', '03-04 00:00'),
        reading('bp', '121/81', '03-05 06:00'),
        reading('bp', '122/82', '03-10 18:00'),
    ]);
    expect(stops.map(({ x }) => x)).toEqual([0, 1.25 / 7, 6.75 / 7]);
    expect(
        series.map(({ runs }) => runs.map((run) => run.map((p) => p.value))),
    ).toEqual([
        [[120, 121], [122]],
        [[80, 81], [82]],
    ]);
    expect(dateTicks.map(({ date }) => date.slice(8))).toEqual([
        '04',
        '06',
        '08',
        '10',
    ]);
    expect([0, 0.5, 0.7].map((x) => nearestStop(stops, x))).toEqual([0, 1, 2]);
});

test('a long range follows daily means and still shows every extreme', () => {
    const fasting = { glucoseContext: 'fasting' } as const;
    const chart = chartOf(
        'glucose',
        [
            reading('glucose', '52', '03-10 07:00', fasting),
            reading('glucose', '140', '03-10 07:40', fasting),
            reading('glucose', '180', '03-10 13:00'),
        ],
        { days: 90 },
    );
    expect(chart.series).toMatchObject([
        {
            context: 'fasting',
            runs: [[{ value: 96 }]],
            scatter: [{ value: 52 }, { value: 140 }],
            dangers: [{ value: 52 }],
        },
        { context: 'random', runs: [[{ value: 180 }]] },
    ]);
    expect(chart.stops).toMatchObject([
        { time: null, count: 2 },
        { time: '13:00', count: 1 },
    ]);
    expect(chart.axis.min).toBeLessThan(52);
});

test('70.1 and 71.3 kg span at most 10 kg, even with a distant target', () => {
    const { axis, series } = chartOf(
        'weight',
        [
            reading('weight', '70.1', '03-09 07:00'),
            reading('weight', '71.3', '03-10 07:00'),
        ],
        { targets: [target('weight', { low: 55, high: 60 })] },
    );
    expect(axis.max - axis.min).toBeLessThanOrEqual(10);
    expect(series[0]?.band).toBeNull();
});

test('both pressures have their target on one scale', () => {
    const { axis, series } = chartOf(
        'bp',
        [reading('bp', '150/95', '03-10 07:00')],
        { targets: [target('bp', { high: 130, high2: 80 })] },
    );
    expect(series.map(({ band }) => band)).toEqual([
        { low: axis.min, high: 130, edges: [130] },
        { low: axis.min, high: 80, edges: [80] },
    ]);
});

test('the axis holds every value, in a few round steps', () => {
    const samples = fc.constantFrom(...VITAL_TYPES).chain((type) => {
        const { v1, v2 } = VITALS[type];
        const value = fc.integer({ min: (v2 ?? v1).min, max: v1.max });
        return fc.tuple(
            fc.constant(type),
            fc.array(value, { minLength: 1, maxLength: 4 }),
            fc.array(value, { maxLength: 2 }),
        );
    });
    fc.assert(
        fc.property(samples, ([type, values, limits]) => {
            const { min, max, ticks } = fitValueAxis(type, values, limits);
            expect(min).toBeLessThanOrEqual(Math.min(...values));
            expect(max).toBeGreaterThanOrEqual(Math.max(...values));
            expect(ticks.every(Number.isInteger)).toBe(true);
            expect([3, 4, 5, 6, 7, 8]).toContain(ticks.length);
            if (type === 'spo2') expect(max).toBeLessThanOrEqual(100);
        }),
        { seed: 4, numRuns: 2000 },
    );
});

test('means stand in for readings only beyond 14 days, midway between them', () => {
    const day = [
        reading('hr', '60', '03-10 06:00'),
        reading('hr', '80', '03-10 18:00'),
    ];
    expect(chartOf('hr', day, { days: 14 })).toMatchObject({
        meansBy: null,
        stops: [{ time: '06:00' }, { time: '18:00' }],
    });
    const long = chartOf('hr', [reading('hr', '90', '03-09 12:00'), ...day], {
        days: 15,
    });
    expect(long).toMatchObject({
        meansBy: 'day',
        stops: [
            { values: { v1: 90 } },
            { values: { v1: 70 }, x: expect.closeTo(14.5 / 15) },
        ],
    });
});

test('after a flight west, points follow the clocks where they were measured', () => {
    const { stops } = chartOf('hr', [
        reading('hr', '60', '03-09 20:00'),
        reading('hr', '80', '03-09 15:00', { timeZone: 'America/Los_Angeles' }),
    ]);
    expect(stops.map(({ time }) => time)).toEqual(['15:00', '20:00']);
});

test.each([
    [{}, null],
    [
        { low: 60, high: 80 },
        { low: 60, high: 80, edges: [60, 80] },
    ],
    [{ low: 60 }, { low: 60, high: 80, edges: [60] }],
    [
        { low: 30, high: 200 },
        { low: 55, high: 85, edges: [] },
    ],
    [
        { low: 55, high: 85 },
        { low: 55, high: 85, edges: [55, 85] },
    ],
])('about a pulse of 70, the target %j is the band %j', (limits, band) => {
    const { series } = chartOf('hr', [reading('hr', '70', '03-10 07:00')], {
        targets: [target('hr', limits)],
    });
    expect(series[0]?.band).toEqual(band);
});

test('a limit comes into view when it is at most one least span away', () => {
    const ticks = (limit: number) =>
        fitValueAxis('weight', [70], [limit]).ticks;
    expect([65.9, 66, 74, 74.1].map(ticks)).toEqual([
        [68, 69, 70, 71, 72],
        [65, 66, 67, 68, 69, 70, 71],
        [69, 70, 71, 72, 73, 74, 75],
        [68, 69, 70, 71, 72],
    ]);
});

test('dates are marked at their middle, evenly, ending on the last', () => {
    expect(pickDateTicks([...'abcdefgh'])).toEqual([
        { date: 'b', x: 1.5 / 8 },
        { date: 'd', x: 3.5 / 8 },
        { date: 'f', x: 5.5 / 8 },
        { date: 'h', x: 7.5 / 8 },
    ]);
    expect(pickDateTicks([...'abcdefghijk']).map(({ date }) => date)).toEqual([
        ...'behk',
    ]);
});
