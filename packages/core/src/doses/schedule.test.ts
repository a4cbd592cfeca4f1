import { expect, it } from 'vitest';
import { plannedDoses } from './schedule';
import { aPlan } from './testing/builders';

it('keeps doses in order when daylight saving moves one past the next', () => {
    const fields = aPlan({
        times: ['02:30', '03:00'],
        timeZone: 'America/New_York',
    });
    const [from, to] = ['2027-03-14', '2027-03-15'].map(Date.parse);
    expect(plannedDoses({ from, to, fields }).map(({ at }) => at)).toEqual(
        ['2027-03-14T07:00Z', '2027-03-14T07:30Z'].map(Date.parse),
    );
});
