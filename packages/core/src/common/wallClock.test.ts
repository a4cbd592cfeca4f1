import { expect, test } from 'vitest';
import { TAIPEI } from '../time';
import { refusalsOf } from './testing/refusals';
import { instantOf, wallClockSchema } from './wallClock';

test.each([
    ['', '', 'invalid_date'],
    ['2027-02-30', '08:00', 'invalid_date'],
    ['0027-03-10', '08:00', 'year_out_of_range'],
    ['2027-03-10', '', 'invalid_time'],
])('"%s %s" is no instant, and has one message: %s', (date, time, reason) => {
    expect(refusalsOf(wallClockSchema, { date, time })).toEqual([
        `: ${reason}`,
    ]);
    expect(instantOf({ date, time }, TAIPEI)).toBeNull();
});

test('a complete date and time is an instant in its zone', () => {
    expect(instantOf({ date: '2027-03-10', time: '08:00' }, TAIPEI)).toEqual(
        new Date('2027-03-10T00:00Z'),
    );
});
