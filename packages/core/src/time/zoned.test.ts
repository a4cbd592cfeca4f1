import { formatInTimeZone } from 'date-fns-tz';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { datesOfMonth, daysBetween, shiftDate, weekdayOf } from './calendar';
import { fromWallClock, rangeOfDates, toWallClock } from './zoned';
import { isTimeZone } from './zoneNames';

const NEW_YORK = 'America/New_York';

test('a time that daylight saving skips moves forward', () => {
    expect(
        fromWallClock({ date: '2027-03-14', time: '02:30' }, NEW_YORK),
    ).toEqual(new Date('2027-03-14T07:30Z'));
    expect(
        fromWallClock({ date: '2027-03-14', time: '08:00' }, NEW_YORK),
    ).toEqual(new Date('2027-03-14T12:00Z'));
});

test('a time that daylight saving repeats means the first one', () => {
    expect(
        fromWallClock({ date: '2027-11-07', time: '01:30' }, NEW_YORK),
    ).toEqual(new Date('2027-11-07T05:30Z'));
});

test('wall clocks agree with the zone database and convert back', () => {
    const zones = [
        NEW_YORK,
        'Asia/Taipei',
        'Asia/Kathmandu',
        'America/St_Johns',
        'Australia/Lord_Howe',
        'Pacific/Kiritimati',
        'UTC',
    ];
    const instants = fc.date({
        min: new Date('2020-01-01'),
        max: new Date('2035-01-01'),
        noInvalidDate: true,
    });
    fc.assert(
        fc.property(instants, fc.constantFrom(...zones), (at, zone) => {
            const wall = toWallClock(at, zone);
            expect(`${wall.date} ${wall.time}`).toBe(
                formatInTimeZone(at, zone, 'yyyy-MM-dd HH:mm'),
            );
            expect(toWallClock(fromWallClock(wall, zone), zone)).toEqual(wall);
        }),
        { seed: 1, numRuns: 1000 },
    );
});

test('a range of dates ends where the day after its last begins', () => {
    expect(rangeOfDates('2027-03-09', '2027-03-10', 'Asia/Taipei')).toEqual({
        from: new Date('2027-03-08T16:00Z'),
        to: new Date('2027-03-10T16:00Z'),
    });
});

test('calendar dates step across months, and weeks start on Monday', () => {
    expect(shiftDate('2028-02-28', 2)).toBe('2028-03-01');
    expect(daysBetween('2028-02-28', '2028-03-01')).toBe(2);
    expect([weekdayOf('2027-01-04'), weekdayOf('2027-01-10')]).toEqual([1, 7]);
});

test('only named zones are zones', () => {
    expect(
        [
            'Asia/Taipei',
            'UTC',
            'Mars/Olympus',
            '+08:00',
            'asia/Taipei',
            '',
        ].filter(isTimeZone),
    ).toEqual(['Asia/Taipei', 'UTC']);
});

test.each([
    ['2027-02-28', '2027-02-01', '2027-02-28', 28],
    ['2028-02-01', '2028-02-01', '2028-02-29', 29],
    ['2027-12-15', '2027-12-01', '2027-12-31', 31],
])('the month of %s runs from %s to %s', (date, first, last, days) => {
    const dates = datesOfMonth(date);
    expect([dates[0], dates.at(-1), dates.length]).toEqual([first, last, days]);
});
