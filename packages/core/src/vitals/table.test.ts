import { formatInTimeZone } from 'date-fns-tz';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { DAY, MINUTE, shiftDate } from '../time';
import {
    buildVitalsTable,
    DAY_PERIODS,
    hiddenDangers,
    instantsAround,
    latestReading,
    readingsIn,
    spanEnding,
    tabulateVitals,
    timeForCell,
} from './table';
import { NOW, reading, tableOf } from './testing/readings';

test('a week is today and the six days before, today first', () => {
    const rows = tableOf('weight', [
        reading('weight', '70', '03-10 07:00'),
        reading('weight', '71', '03-10 19:00'),
        reading('weight', '72', '03-04 00:00'),
        reading('weight', '73', '03-03 23:59'),
        reading('hr', '72', '03-10 07:00'),
    ]);
    expect(rows).toHaveLength(7);
    expect(rows[0]).toMatchObject({
        date: '2027-03-10',
        morning: [{ v1: 70 }],
        afternoon: [],
        evening: [{ v1: 71 }],
    });
    expect(rows[6]).toMatchObject({
        date: '2027-03-04',
        evening: [{ v1: 72 }],
    });
});

test.each([
    ['01:00', 'evening'],
    ['04:59', 'evening'],
    ['05:00', 'morning'],
    ['11:59', 'morning'],
    ['12:00', 'afternoon'],
    ['17:59', 'afternoon'],
    ['18:00', 'evening'],
] as const)('%s on 10 March is that day’s %s', (time, period) => {
    const made = reading('hr', '72', `03-10 ${time}`);
    expect(tableOf('hr', [made])[0]?.[period]).toEqual([made]);
});

test('a reading stays where it was measured, and the east adds a row', () => {
    const rows = tableOf('hr', [
        reading('hr', '60', '03-08 07:00', { timeZone: 'America/New_York' }),
        reading('hr', '61', '03-11 02:00', { timeZone: 'Pacific/Auckland' }),
    ]);
    expect(rows).toHaveLength(8);
    expect(rows[0]).toMatchObject({
        date: '2027-03-11',
        evening: [{ v1: 61 }],
    });
    expect(rows[3]).toMatchObject({
        date: '2027-03-08',
        morning: [{ v1: 60 }],
    });
});

test('a reading that is still to come adds no row', () => {
    expect(tableOf('hr', [reading('hr', '60', '03-12 07:00')])).toHaveLength(7);
});

test('a cell shows its latest reading and owns up to a hidden low', () => {
    const low = reading('glucose', '52', '03-10 07:00', {
        updatedAt: NOW.toISOString(),
    });
    const later = reading('glucose', '140', '03-10 07:40');
    const cell = tableOf('glucose', [low, later])[0]!.morning;
    expect(cell).toEqual([later, low]);
    expect(hiddenDangers(cell)).toEqual([{ side: 'low', count: 1 }]);
    expect(hiddenDangers([low])).toEqual([]);
    expect(latestReading([low, later], 'glucose')).toBe(later);
    expect(latestReading([low, later], 'bp')).toBeUndefined();
});

test('an empty cell opens at a time within it that has passed', () => {
    const at = (date: string, time: string) =>
        DAY_PERIODS.map((period) =>
            timeForCell(date, period, { date: '2027-03-10', time }),
        );
    expect(at('2027-03-10', '12:30')).toEqual([
        { date: '2027-03-10', time: '07:00' },
        'now',
        null,
    ]);
    expect(at('2027-03-10', '01:00')).toEqual([null, null, 'now']);
    expect(at('2027-03-09', '01:00')).toEqual(
        ['07:00', '14:00', '21:00'].map((time) => ({
            date: '2027-03-09',
            time,
        })),
    );
});

test('every reading in range lands in exactly one cell, in any pair of zones', () => {
    const zone = fc.oneof(
        fc.constantFrom(...Intl.supportedValuesOf('timeZone')),
        fc.constantFrom('Pacific/Kiritimati', 'Pacific/Pago_Pago'),
    );
    const minutesAgo = fc.oneof(fc.nat(24 * 60), fc.nat(95 * 24 * 60));
    const example = reading('hr', '72', '03-10 07:00');
    fc.assert(
        fc.property(
            zone,
            zone,
            fc.nat((365 * DAY) / MINUTE),
            fc.constantFrom(7, 30, 90),
            fc.array(minutesAgo, { maxLength: 12 }),
            (measuredIn, timeZone, minute, days, ages) => {
                const now = new Date(NOW.getTime() + minute * MINUTE);
                const readings = ages.map((age, index) => ({
                    ...example,
                    id: String(index),
                    takenAt: new Date(+now - age * MINUTE).toISOString(),
                    timeZone: measuredIn,
                }));
                const today = formatInTimeZone(now, timeZone, 'yyyy-MM-dd');
                const loaded = instantsAround(spanEnding(today, days));

                const expected = readings.flatMap(({ id, takenAt }) => {
                    const [date = '', hour] = formatInTimeZone(
                        takenAt,
                        measuredIn,
                        'yyyy-MM-dd H',
                    ).split(' ');
                    const period =
                        Number(hour) < 5 || Number(hour) > 17
                            ? 'evening'
                            : DAY_PERIODS[Number(hour) < 12 ? 0 : 1];
                    return date > shiftDate(today, -days)
                        ? [`${id} ${date} ${period}`]
                        : [];
                });
                const placed = buildVitalsTable(
                    readings.filter(
                        ({ takenAt }) =>
                            new Date(takenAt) >= loaded.from &&
                            new Date(takenAt) < loaded.to,
                    ),
                    { type: 'hr', days, now, timeZone },
                ).flatMap((row) =>
                    DAY_PERIODS.flatMap((period) =>
                        row[period].map(
                            ({ id }) => `${id} ${row.date} ${period}`,
                        ),
                    ),
                );
                expect(placed.sort()).toEqual(expected.sort());
            },
        ),
        { seed: 18, numRuns: 600 },
    );
});

test('readings of one instant keep their order on every device, whichever is edited', () => {
    const made = reading('hr', '72', '03-10 07:00');
    const ordered = [
        { ...made, id: 'c' },
        { ...made, id: 'b' },
        { ...made, id: 'a', note: '頭暈', updatedAt: NOW.toISOString() },
    ];
    for (const given of [ordered, ordered.toReversed()]) {
        expect(tableOf('hr', given)[0]?.morning).toEqual(ordered);
        expect(latestReading(given, 'hr')).toBe(ordered[0]);
    }
});

test('a table holds its own type alone, and lists it latest first', () => {
    const pulses = ['19:00', '07:00'].map((time) =>
        reading('hr', '72', `03-10 ${time}`),
    );
    const mixed = [
        ...pulses,
        reading('weight', '70', '03-10 07:00'),
        reading('weight', '70', '03-11 02:00', {
            timeZone: 'Pacific/Auckland',
        }),
    ];
    const rows = tableOf('hr', mixed);
    expect(rows).toEqual(
        tabulateVitals(mixed, 'hr', spanEnding('2027-03-10', 7)),
    );
    expect(readingsIn(rows)).toEqual(pulses);
});

test('a reading from a clock five minutes fast still adds its row', () => {
    const ahead = (time: string) =>
        tableOf('hr', [
            reading('hr', '72', `03-11 ${time}`, {
                timeZone: 'Pacific/Auckland',
            }),
        ]).length;
    expect(['03:05', '03:06'].map(ahead)).toEqual([8, 7]);
});
