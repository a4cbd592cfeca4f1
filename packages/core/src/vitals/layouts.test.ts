import { expect, test } from 'vitest';
import { buildVitalsChart } from './chart';
import { mealRowOf } from './mealGrid';
import type { VitalReading } from './schemas';
import { stretchesOf } from './stretches';
import { reading, tableOf } from './testing/readings';

const glucose = (value: number, time: string, more: Partial<VitalReading>) =>
    reading('glucose', `${value}`, `03-10 ${time}`, more);

test('each glucose has its own column, and a later one hides none', () => {
    const [today] = tableOf('glucose', [
        glucose(98, '06:30', { glucoseContext: 'fasting' }),
        glucose(101, '07:00', { glucoseContext: 'beforeMeal' }),
        glucose(160, '09:30', { glucoseContext: 'postMeal' }),
        glucose(110, '11:50', { glucoseContext: 'beforeMeal' }),
        glucose(170, '12:30', {
            glucoseContext: 'postMeal',
            meal: 'breakfast',
        }),
        glucose(150, '14:00', { glucoseContext: 'postMeal' }),
        glucose(120, '16:00', {}),
        glucose(62, '17:50', { glucoseContext: 'beforeMeal' }),
        glucose(180, '20:00', { glucoseContext: 'postMeal' }),
        glucose(130, '21:50', { glucoseContext: 'bedtime' }),
        glucose(240, '13:00', { source: 'import', sensor: true }),
    ]);
    const { cells, sensors } = mealRowOf(today!);
    expect(cells).toMatchObject({
        beforeBreakfast: [{ v1: 98 }, { v1: 101 }],
        afterBreakfast: [{ v1: 160 }, { v1: 170 }],
        beforeLunch: [{ v1: 110 }],
        afterLunch: [{ v1: 150 }],
        beforeDinner: [{ v1: 62 }],
        afterDinner: [{ v1: 180 }],
        bedtime: [{ v1: 130 }],
        other: [{ v1: 120 }],
    });
    expect(sensors).toMatchObject({ count: 1, highest: { v1: 240 } });
});

const year = tableOf(
    'bp',
    [
        reading('bp', '120/70', '03-08 07:00'),
        reading('bp', '130/80', '03-07 07:00'),
        reading('bp', '185/90', '03-01 07:00'),
        reading('bp', '110/60', '03-01 21:00'),
        reading('bp', '150/90', '02-28 07:00'),
    ],
    365,
);

test('a year has means by month, and by week from Monday, and counts dangers', () => {
    expect(stretchesOf('bp', year, 'month')).toMatchObject([
        {
            first: '2027-03-01',
            last: '2027-03-10',
            dangers: 1,
            groups: [
                { name: 'morning', count: 3, mean: { v1: 145, v2: 80 } },
                { name: 'evening', count: 1 },
            ],
        },
        { first: '2027-02-01', last: '2027-02-28', dangers: 0 },
    ]);
    expect(stretchesOf('bp', year, 'week').map(({ first }) => first)).toEqual([
        '2027-03-08',
        '2027-03-01',
        '2027-02-22',
    ]);
});

test('its chart joins those means, and still rings a dangerous reading', () => {
    const chart = buildVitalsChart('bp', year, [], 'month');
    expect(chart?.meansBy).toBe('month');
    expect(chart?.series[0]).toMatchObject({
        runs: [[{ value: 150 }, { value: 136 }]],
        dangers: [{ value: 185 }],
    });
});
