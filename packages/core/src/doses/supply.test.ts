import { describe, expect, it } from 'vitest';
import { likelyLeft, supplyStatus } from '.';
import { aPlan, inTaipei, marked, taipei } from './testing/builders';
import { sampleCase } from './testing/sampleCase';

const plan = aPlan();

describe('supply', () => {
    const supply = (count: number, unitsPerDose = 1) => ({
        id: plan.id,
        count,
        unitsPerDose,
        countedAt: taipei('03-08 12:00').toISOString(),
        updatedAt: plan.updatedAt,
    });
    const recorded = [
        marked(plan, '03-08 08:00'),
        marked(plan, '03-09 08:00'),
        marked(plan, '03-10 08:00', 'skipped'),
    ];
    const status = (counted, which = plan) =>
        supplyStatus(which, counted, recorded, taipei('03-10 12:00'));

    it('goes down only by the doses taken since the count, and warns a week ahead', () => {
        expect(status(supply(8))).toMatchObject({ left: 7, low: false });
        expect(inTaipei(status(supply(8)).runsOutAt)).toBe('03-18 08:00');
        expect(status(supply(7))).toMatchObject({ left: 6, low: true });
    });

    it('counts tenths exactly and stops at nothing', () => {
        expect(status(supply(0.4, 0.1))).toMatchObject({
            left: 0.3,
            runsOutAt: taipei('03-14 08:00').toISOString(),
        });
        expect(status(supply(1, 2))).toMatchObject({ left: 0, low: true });
    });

    it('does not warn when it lasts to the end of the plan', () => {
        expect(status(supply(3), { ...plan, endDate: '2027-03-12' })).toEqual({
            left: 2,
            runsOutAt: null,
            low: false,
        });
    });

    it('warns of an as-needed medicine at three doses', () => {
        const asNeeded = { ...plan, asNeeded: true };
        expect(
            [5, 4].map((count) => status(supply(count), asNeeded).low),
        ).toEqual([false, true]);
    });

    it('counts a dose taken at the moment of counting, and none before', () => {
        const leftFrom = (counted: string) =>
            status({ ...supply(8), countedAt: taipei(counted).toISOString() })
                .left;
        expect(
            ['03-08 08:00', '03-09 08:00', '03-09 08:01'].map(leftFrom),
        ).toEqual([6, 7, 8]);
    });

    it('keeps a unit for an unmarked dose, and warns at exactly a week', () => {
        const at = (now: string) =>
            supplyStatus(plan, supply(7), [], taipei(now));
        expect(
            ['03-09 07:59', '03-09 08:00'].map((now) => at(now).low),
        ).toEqual([false, true]);
        expect(
            ['03-10 09:59', '03-10 10:00'].map((now) =>
                inTaipei(at(now).runsOutAt),
            ),
        ).toEqual(['03-16 08:00', '03-16 08:00']);
    });
});

it('what is likely left counts the doses that nobody marked', () => {
    const { plans, supplies } = sampleCase();
    const likelyAt = (wallClock: string) =>
        likelyLeft(
            plans.insulin,
            { ...supplies.insulin, left: 300 },
            [],
            taipei(wallClock),
        );
    expect(['01-11 19:00', '01-12 12:00', '03-01 00:00'].map(likelyAt)).toEqual(
        [300, 278, 0],
    );
});
