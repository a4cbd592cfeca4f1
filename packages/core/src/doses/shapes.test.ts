import { describe, expect, it } from 'vitest';
import {
    assemblePlans,
    finalDate,
    planState,
    revisePlan,
    revisionsOf,
    supplyStatus,
    type MedPlan,
} from '.';
import { aPlan, dosesOf, inTaipei, marked, taipei } from './testing/builders';
import { SAMPLE_NOW, sampleCase } from './testing/sampleCase';

/** As a device reads it back from its revisions. */
const stored = (plan: MedPlan) => assemblePlans(revisionsOf(plan));
const listed = (plan: MedPlan, from = '01-01 00:00', to = '12-31 00:00') =>
    dosesOf(stored(plan), from, to).map(
        ({ scheduledAt, amount }) => `${inTaipei(scheduledAt)} ${amount}`,
    );
const daily = (days: number | null, amount?: number, times = ['08:00']) => ({
    days,
    doses: amount ? times.map((time) => ({ time, amount })) : [],
});

describe('the sample case', () => {
    const { plans, supplies } = sampleCase();
    const runsOut = (name: string) => {
        const { runsOutAt } = supplyStatus(
            plans[name],
            supplies[name],
            [],
            SAMPLE_NOW,
        );
        return runsOutAt && inTaipei(runsOutAt);
    };

    it('gives insulin an amount for each time, from one pen', () => {
        expect(listed(plans.insulin).slice(0, 3)).toEqual([
            '01-11 18:00 8',
            '01-12 07:00 14',
            '01-12 18:00 8',
        ]);
        expect(runsOut('insulin')).toBe('01-25 07:00');
    });

    it('alternates warfarin across the end of a month, never twice in a day', () => {
        const doses = listed(plans.warfarin);
        expect(new Set(doses.map((dose) => dose.slice(0, 5))).size).toBe(
            doses.length,
        );
        expect(listed(plans.warfarin, '01-31 00:00', '02-02 00:00')).toEqual([
            '01-31 19:00 1',
            '02-01 19:00 0.5',
        ]);
        expect(runsOut('warfarin')).toBe('02-08 19:00');
    });

    it('tapers prednisolone, and asks for no refill', () => {
        const doses = listed(plans.prednisolone);
        expect(doses.map((dose) => dose.at(-1)).join('')).toBe('444333222111');
        expect(doses.at(-1)).toBe('01-23 08:00 1');
        expect(runsOut('prednisolone')).toBeNull();
        expect(
            ['01-23 23:59', '01-24 00:00'].map((now) =>
                planState(plans.prednisolone, taipei(now)),
            ),
        ).toEqual(['active', 'ended']);
    });

    it('ends the antibiotic after 21 doses, and asks for no refill', () => {
        const doses = listed(plans.antibiotic);
        expect([doses.length, doses[0], doses.at(-1)]).toEqual([
            21,
            '01-11 22:00 1',
            '01-18 14:00 1',
        ]);
        expect(runsOut('antibiotic')).toBeNull();
        expect(finalDate(plans.antibiotic)).toBe('2027-01-18');
    });
});

describe('other shapes', () => {
    it('rests for 7 days after 21', () => {
        const plan = aPlan({
            course: { steps: [daily(21, 1), daily(7)], repeats: true },
        });
        expect(listed(plan, '03-21 00:00', '03-30 00:00')).toEqual([
            '03-21 08:00 1',
            '03-29 08:00 1',
        ]);
    });

    it('uses the last day of a shorter month, and counts months from the start', () => {
        const monthly = (every: number) =>
            listed(
                aPlan({
                    monthly: { day: 31, every },
                    startDate: '2027-01-11',
                    createdAt: SAMPLE_NOW.toISOString(),
                }),
                '01-01 00:00',
                '05-01 00:00',
            );
        expect(monthly(1)).toEqual([
            '01-31 08:00 null',
            '02-28 08:00 null',
            '03-31 08:00 null',
            '04-30 08:00 null',
        ]);
        expect(monthly(3)).toEqual(['01-31 08:00 null', '04-30 08:00 null']);
    });

    it('goes on for good after a loading dose', () => {
        const twice = ['08:00', '20:00'];
        const plan = aPlan({
            course: {
                steps: [daily(7, 2, twice), daily(null, 1, twice)],
                repeats: false,
            },
        });
        expect(listed(plan, '03-07 12:00', '03-08 12:00')).toEqual([
            '03-07 20:00 2',
            '03-08 08:00 1',
        ]);
        expect(listed(plan).at(-1)).toBe('12-30 20:00 1');
        expect(finalDate(plan)).toBeNull();
    });

    it('gives half on Mondays and Thursdays', () => {
        const steps = [daily(1, 0.5), daily(2, 1), daily(1, 0.5), daily(3, 1)];
        const doses = dosesOf(
            [aPlan({ course: { steps, repeats: true } })],
            '03-08 00:00',
            '03-15 00:00',
        );
        expect(doses.map(({ amount }) => amount)).toEqual([
            0.5, 1, 1, 0.5, 1, 1, 1,
        ]);
    });

    it('starts at the first dose that the bag names', () => {
        const plan = aPlan({
            times: ['06:00', '14:00', '22:00'],
            startTime: '22:00',
            doseCount: 2,
        });
        expect(listed(plan)).toEqual(['03-01 22:00 null', '03-02 06:00 null']);
    });
});

describe('an edit', () => {
    const counted = aPlan({ doseCount: 4, amount: 1 });

    it('keeps counting doses through a pause and a new time', () => {
        const paused = revisePlan(
            counted,
            { active: false },
            taipei('03-02 12:00'),
        );
        const resumed = revisePlan(
            paused,
            { active: true, times: ['09:00'] },
            taipei('03-10 00:00'),
        );
        expect(listed(resumed)).toEqual([
            '03-01 08:00 1',
            '03-02 08:00 1',
            '03-10 09:00 1',
            '03-11 09:00 1',
        ]);
    });

    it('counts afresh from a new start, and otherwise leaves a finished plan finished', () => {
        expect(
            listed(
                revisePlan(
                    counted,
                    { startDate: '2027-04-01' },
                    taipei('03-20 00:00'),
                ),
            ),
        ).toHaveLength(8);
        expect(
            listed(
                revisePlan(
                    counted,
                    { times: ['09:00'] },
                    taipei('03-20 00:00'),
                ),
            ),
        ).toHaveLength(4);
    });

    it('that adds a field leaves the doses before it as they were', () => {
        const plan = revisePlan(
            aPlan(),
            { course: { steps: [daily(null, 2)], repeats: false } },
            taipei('03-02 00:00'),
        );
        expect(listed(plan).slice(0, 2)).toEqual([
            '03-01 08:00 null',
            '03-02 08:00 2',
        ]);
    });

    it('of the text alone drops the amount that went with the old text', () => {
        const plan = revisePlan(
            counted,
            { doseText: '2 tablets' },
            taipei('03-02 00:00'),
        );
        expect(listed(plan).slice(0, 2)).toEqual([
            '03-01 08:00 1',
            '03-02 08:00 null',
        ]);
    });
});

describe('a supply of 28', () => {
    const plan = aPlan({ amount: 1, unit: 'tablet' });
    const status = (which: MedPlan, now: string, recorded = []) => {
        const supply = {
            id: which.id,
            count: 28,
            unitsPerDose: 1,
            countedAt: plan.createdAt,
            updatedAt: plan.createdAt,
        };
        const { runsOutAt, ...rest } = supplyStatus(
            which,
            supply,
            recorded,
            taipei(now),
        );
        return { ...rest, runsOutAt: inTaipei(runsOutAt) };
    };

    it('lasts 14 days once the dose is doubled', () => {
        const doubled = revisePlan(
            plan,
            { doseText: '2 tablets', amount: 2 },
            taipei('03-01 06:00'),
        );
        expect(status(doubled, '03-01 06:00').runsOutAt).toBe('03-15 08:00');
    });

    it('warns a patient who never marks', () => {
        expect(status(plan, '03-31 00:00')).toEqual({
            left: 28,
            runsOutAt: '03-29 08:00',
            low: true,
        });
    });

    it('goes down by 3 a day at 1 in the morning and 2 at night', () => {
        const doses = [
            { time: '08:00', amount: 1 },
            { time: '22:00', amount: 2 },
        ];
        const uneven = aPlan({
            course: { steps: [{ days: null, doses }], repeats: false },
        });
        const recorded = ['03-01 08:00', '03-01 22:00'].map((due) =>
            marked(uneven, due),
        );
        expect(status(uneven, '03-02 00:00', recorded)).toEqual({
            left: 25,
            runsOutAt: '03-10 22:00',
            low: false,
        });
    });

    it('follows what was really taken', () => {
        const two = aPlan({ amount: 2 });
        const tookOne = { ...marked(two, '03-01 08:00'), amount: 1 };
        expect(status(two, '03-01 12:00', [tookOne]).left).toBe(27);
        expect(
            dosesOf([two], '03-01 00:00', '03-02 00:00', '03-01 12:00', [
                tookOne,
            ]),
        ).toMatchObject([{ amount: 1 }]);
    });
});
