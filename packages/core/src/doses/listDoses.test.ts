import { describe, expect, it } from 'vitest';
import {
    doseEventSchema,
    doseIdFor,
    groupByInstant,
    listDoses,
    nextDoses,
} from '.';
import {
    aPlan,
    doseAt,
    dosesOf,
    marked,
    nextId,
    recordAsNeeded,
    taipei,
    timesOf,
} from './testing/builders';

function instantsIn(
    timeZone: string,
    times: string[],
    from: string,
    to: string,
) {
    const range = {
        from: new Date(from),
        to: new Date(to),
        now: new Date(from),
    };
    return listDoses([aPlan({ timeZone, times })], [], range).map(
        ({ scheduledAt }) => scheduledAt.slice(0, 16),
    );
}

describe('the schedule', () => {
    it('holds only 20:00 today for a plan made at 15:00', () => {
        const plan = aPlan({
            times: ['20:00', '08:00'],
            createdAt: taipei('03-10 15:00').toISOString(),
        });
        expect(timesOf(dosesOf([plan], '03-01 00:00', '03-11 12:00'))).toEqual([
            '03-10 20:00',
            '03-11 08:00',
        ]);
    });

    it('includes the start and end dates', () => {
        const plan = aPlan({
            times: ['00:00', '23:59'],
            startDate: '2027-03-05',
            endDate: '2027-03-05',
        });
        expect(timesOf(dosesOf([plan], '03-01 00:00', '04-01 00:00'))).toEqual([
            '03-05 00:00',
            '03-05 23:59',
        ]);
    });

    it('counts weekdays from Monday, and every N days from the start date', () => {
        const list = (fields) =>
            timesOf(dosesOf([aPlan(fields)], '03-06 00:00', '03-13 00:00'));
        expect(list({ weekdays: [1, 7] })).toEqual([
            '03-07 08:00',
            '03-08 08:00',
        ]);
        expect(list({ everyDays: 3 })).toEqual(['03-07 08:00', '03-10 08:00']);
    });

    it('takes in `from` and leaves out `to`', () => {
        expect(
            timesOf(dosesOf([aPlan()], '03-10 08:00', '03-11 08:00')),
        ).toEqual(['03-10 08:00']);
    });

    it('moves a time that daylight saving skips forward, onto one dose', () => {
        const day = ['2027-03-14T05:00Z', '2027-03-15T04:00Z'] as const;
        expect(instantsIn('America/New_York', ['02:30'], ...day)).toEqual([
            '2027-03-14T07:30',
        ]);
        expect(
            instantsIn('America/New_York', ['02:30', '03:30'], ...day),
        ).toEqual(['2027-03-14T07:30']);
    });

    it('has one dose at a time that daylight saving repeats', () => {
        expect(
            instantsIn(
                'America/New_York',
                ['01:30'],
                '2027-11-07T04:00Z',
                '2027-11-08T05:00Z',
            ),
        ).toEqual(['2027-11-07T05:30']);
    });

    it('keeps tomorrow at 07:00 when today was taken at 08:30', () => {
        const plan = aPlan({ times: ['07:00'] });
        const recorded = [marked(plan, '03-10 07:00', 'taken', '03-10 08:30')];
        const next = nextDoses([plan], recorded, {
            now: taipei('03-10 08:30'),
            count: 1,
        });
        expect(timesOf(next)).toEqual(['03-11 07:00']);
    });

    it('finds next doses however far off, and passes over recorded ones', () => {
        const now = taipei('03-10 07:00');
        const later = aPlan({ startDate: '2030-01-01' });
        expect(nextDoses([later], [], { now, count: 1 })[0]?.scheduledAt).toBe(
            '2030-01-01T00:00:00.000Z',
        );
        const plan = aPlan({ endDate: '2027-03-11' });
        expect(
            timesOf(
                nextDoses([plan], [marked(plan, '03-10 08:00')], {
                    now,
                    count: 5,
                }),
            ),
        ).toEqual(['03-11 08:00']);
    });

    it('groups doses by instant, in the order of the plans', () => {
        const plans = [aPlan({ times: ['08:00', '20:00'] }), aPlan()].reverse();
        const groups = groupByInstant(
            dosesOf(plans, '03-10 00:00', '03-11 00:00'),
        );
        expect(
            groups.map(({ doses }) => doses.map(({ planId }) => planId)),
        ).toEqual([[plans[0].id, plans[1].id], [plans[1].id]]);
    });
});

describe('a status', () => {
    const plan = aPlan();
    const statusAt = (now: string, recorded = []) =>
        dosesOf([plan], '03-10 00:00', '03-11 00:00', now, recorded)[0].status;

    it('turns missed two hours after the dose', () => {
        expect(
            ['07:00', '09:59:59', '10:00', '10:01'].map((time) =>
                statusAt(`03-10 ${time}`),
            ),
        ).toEqual(['pending', 'pending', 'missed', 'missed']);
    });

    it('is taken once a mark made offline at 08:05 arrives at noon', () => {
        expect(statusAt('03-10 10:30')).toBe('missed');
        expect(
            statusAt('03-10 12:00', [
                marked(plan, '03-10 08:00', 'taken', '03-10 08:05'),
            ]),
        ).toBe('taken');
    });

    it('is never taken from a listed dose that nobody marked', () => {
        expect(statusAt('03-10 12:00', [doseAt(plan, '03-10 08:00')])).toBe(
            'missed',
        );
    });

    it('shows ten missed doses after ten days unopened', () => {
        const doses = dosesOf(
            [plan],
            '03-01 00:00',
            '03-11 00:00',
            '03-11 00:00',
        );
        expect(doses.map(({ status }) => status)).toEqual(
            Array(10).fill('missed'),
        );
    });

    it('belongs to an as-needed plan only where a dose was taken', () => {
        const asNeeded = aPlan({ asNeeded: true });
        const row = recordAsNeeded(asNeeded, nextId(), taipei('03-10 13:07'));
        expect(
            dosesOf([asNeeded], '03-01 00:00', '04-01 00:00', '03-20 00:00', [
                row,
            ]),
        ).toEqual([{ ...row, amount: null, unit: null }]);
        expect(
            dosesOf([plan], '03-10 09:00', '03-11 00:00', '03-20 00:00', [row]),
        ).toEqual([]);
    });
});

describe("a dose's id", () => {
    const planId = '11111111-1111-4111-8111-111111111111';

    it('follows from plan and instant, the same in every release', () => {
        expect(
            doseIdFor(planId, '2027-03-10T08:00:00+08:00'),
        ).toMatchInlineSnapshot(`"281f5771-b51a-573d-b89b-01a42cbc4400"`);
        expect(doseIdFor(nextId(), new Date(0))).not.toBe(
            doseIdFor(nextId(), new Date(0)),
        );
    });

    it('must fit a scheduled dose, and is free for an as-needed one', () => {
        const row = {
            ...marked(aPlan(), '03-10 08:00'),
            updatedAt: '2027-03-10T00:00:00Z',
        };
        const reasons = (changes) =>
            doseEventSchema
                .safeParse({ ...row, ...changes })
                .error?.issues.map(({ message }) => message);
        expect(reasons({})).toBeUndefined();
        expect(reasons({ id: nextId() })).toEqual(['wrong_dose_id']);
        expect(reasons({ id: nextId(), asNeeded: true })).toBeUndefined();
        expect(reasons({ planId: '\uD800' })).toEqual(['invalid_id']);
    });
});

describe('a recorded dose', () => {
    const plan = aPlan();
    const recorded = ['03-09', '03-10', '03-11'].map((day) =>
        marked(plan, `${day} 08:00`),
    );

    it('shows in its own half-open range, under its own plan', () => {
        const stranger = marked(aPlan(), '03-10 08:00');
        const plans = [aPlan({ active: false }), plan];
        expect(
            dosesOf(plans, '03-10 08:00', '03-11 08:00', '03-12 00:00', [
                ...recorded,
                stranger,
            ]),
        ).toEqual([{ ...recorded[1], amount: null, unit: null }]);
    });

    it('is not next, even when it is due this instant', () => {
        const now = taipei('03-10 08:00');
        expect(timesOf(nextDoses([plan], recorded, { now, count: 1 }))).toEqual(
            ['03-12 08:00'],
        );
    });

    it("keeps its plan's place after that plan is removed", () => {
        const plans = [{ ...plan, removed: true }, aPlan()];
        expect(
            dosesOf(
                plans,
                '03-10 00:00',
                '03-11 00:00',
                '03-10 00:00',
                recorded,
            ).map(({ planId }) => planId),
        ).toEqual(plans.map(({ id }) => id));
    });
});
