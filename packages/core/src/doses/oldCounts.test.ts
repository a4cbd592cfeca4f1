import { expect, test } from 'vitest';
import { DAY } from '../time';
import { countAsOf } from './oldCounts';
import { aPlan, aStay, taipei } from './testing/builders';

const counted = taipei('03-10 12:00');
const after = (days: number, count: number, fields = {}, stays = []) =>
    countAsOf(
        aPlan(fields),
        { count, unitsPerDose: 1, countedAt: counted.toISOString() },
        new Date(+counted + days * DAY),
        stays,
    );

test('a count is carried forward by the planned amounts, less a stay', () => {
    const halves = { amount: 0.5, unit: 'tablet' };
    const stay = aStay('03-20 07:00', '03-24 07:00');
    expect(after(40, 100, halves, [stay])).toMatchObject({
        count: 82,
        countedAt: taipei('04-19 12:00').toISOString(),
    });
});

test('one that the plan cannot carry is outdated, unless it was used up', () => {
    expect(after(40, 20, { asNeeded: true })).toBe('outdated');
    expect(after(1500, 9000)).toBe('outdated');
    expect(after(1500, 28)).toBe('usedUp');
});
