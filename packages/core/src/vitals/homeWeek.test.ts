import { expect, test } from 'vitest';
import { homeWeekFrom, homeWeeksIn, leadingWeek, sittingsOf } from './homeWeek';
import type { VitalReading } from './schemas';
import { reading } from './testing/readings';

/** Four readings on each of these days of March. */
function measured(days: number[], morning: string, evening = '126/78') {
    return days.flatMap((day) => {
        const date = `03-${String(day).padStart(2, '0')}`;
        return [
            reading('bp', morning, `${date} 07:00`),
            reading('bp', morning, `${date} 07:02`),
            reading('bp', evening, `${date} 21:00`),
            reading('bp', evening, `${date} 21:02`),
        ];
    });
}
const weekFrom = (day: number) => Array.from({ length: 7 }, (_, i) => day + i);
const weeksOn = (last: string, readings: VitalReading[], ...starts: string[]) =>
    homeWeeksIn(sittingsOf(readings), starts, { first: '2027-01-01', last });

// Mornings: (3 × 137 + 4 × 128) / 7 = 131.9 and (3 × 86 + 4 × 79) / 7 = 82.
const whole = [
    ...measured([1, 2, 3], '137/86'),
    ...measured([4, 5, 6, 7], '128/79'),
];
const WHOLE = {
    first: '2027-03-01',
    last: '2027-03-07',
    done: 28,
    means: {
        morning: { v1: 132, v2: 82 },
        evening: { v1: 126, v2: 78 },
        all: { v1: 129, v2: 80 },
    },
};

test('three days later the week still ends with its last reading', () => {
    const afternoon = reading('bp', '170/100', '03-09 14:00');
    expect(weeksOn('2027-03-10', [...whole, afternoon])).toMatchObject([WHOLE]);
});

test('a started week keeps its dates while measuring goes on', () => {
    const later = measured([...weekFrom(8), 15, 16], '120/70');
    const weeks = weeksOn('2027-03-16', [...whole, ...later], '2027-03-01');
    expect(weeks.map(({ first }) => first)).toEqual([
        '2027-03-10',
        '2027-03-01',
    ]);
    expect(leadingWeek(weeks)).toMatchObject(WHOLE);
});

test('a started week that was given up yields to a fuller one, and an empty one is forgotten', () => {
    const readings = [
        ...measured([1], '150/90'),
        ...measured(weekFrom(15), '120/70'),
    ];
    const weeks = weeksOn('2027-03-25', readings, '2027-02-01', '2027-03-01');
    expect(weeks.map(({ done }) => done)).toEqual([28, 4]);
    expect(leadingWeek(weeks)?.first).toBe('2027-03-15');
});

test('a week that has just been started leads, and one for tomorrow does not yet', () => {
    expect(
        leadingWeek(weeksOn('2027-03-20', whole, '2027-03-20')),
    ).toMatchObject({
        done: 0,
        means: { all: null },
    });
    expect(
        leadingWeek(weeksOn('2027-03-20', whole, '2027-03-21')),
    ).toMatchObject(WHOLE);
});

test('earlier weeks are listed if they are at least half full', () => {
    const readings = [
        ...whole,
        ...measured([12], '150/90'),
        ...measured([25], '120/70'),
    ];
    expect(weeksOn('2027-03-25', readings).map(({ last }) => last)).toEqual([
        '2027-03-25',
        '2027-03-07',
    ]);
});

test.each([
    ['03-02 23:59', '03-03 00:01', 'evening'],
    ['03-03 00:30', '03-03 00:32', 'evening'],
    ['03-02 17:59', '03-02 18:01', 'evening'],
    ['03-02 11:59', '03-02 12:01', 'morning'],
    ['03-02 04:59', '03-02 05:01', 'morning'],
] as const)(
    '%s and %s are one sitting, the %s of 2 March',
    (one, two, name) => {
        const pair = [
            reading('bp', '130/80', one),
            reading('bp', '120/70', two),
        ];
        const week = homeWeekFrom(sittingsOf(pair), '2027-03-01');
        expect(week.days[1]?.[name]).toEqual(pair);
        expect(week.done).toBe(2);
    },
);

test('a third reading joins the mean, and does not count as a third', () => {
    const readings = ['150/90', '130/80', '140/85'].map((pair, index) =>
        reading('bp', pair, `03-01 07:0${index}`),
    );
    expect(homeWeekFrom(sittingsOf(readings), '2027-03-01')).toMatchObject({
        done: 2,
        means: { morning: { v1: 140, v2: 85 }, evening: null },
    });
});
