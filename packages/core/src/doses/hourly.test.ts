import { expect, test } from 'vitest';
import { HOUR } from '../time';
import { hourlySteps, MOST_HOURS_APART } from './hourly';
import { nextDoses } from './listDoses';
import { aPlan, taipei } from './testing/builders';

test('at any interval, doses begin with the first and stay that far apart', () => {
    const now = taipei('03-10 00:00');
    for (let hours = 1; hours <= MOST_HOURS_APART; hours += 1) {
        const plan = aPlan({
            createdAt: now.toISOString(),
            startDate: '2027-03-10',
            startTime: '22:30',
            course: { steps: hourlySteps(hours, '22:30', 1), repeats: true },
        });
        const after = nextDoses([plan], [], { now, count: 26 }).map(
            ({ scheduledAt }) =>
                (Date.parse(scheduledAt) - +taipei('03-10 22:30')) / HOUR,
        );
        expect(after).toEqual(
            Array.from({ length: 26 }, (_, dose) => dose * hours),
        );
    }
});
