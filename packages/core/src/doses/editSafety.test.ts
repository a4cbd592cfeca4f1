import { describe, expect, it } from 'vitest';
import { reviewEdit } from '.';
import { HOUR } from '../time';
import { aPlan, dosesOf, marked, taipei, timesOf } from './testing/builders';

function review(plan, changes, now: string, recorded = []) {
    const result = reviewEdit(plan, changes, recorded, taipei(now));
    const outcome = result[result.suggested];
    return {
        ...result,
        outcome,
        doses: timesOf(
            dosesOf(
                [outcome.plan],
                '03-10 00:00',
                '03-12 12:00',
                now,
                recorded,
            ),
        ),
    };
}

describe('a change of times', () => {
    const plan = aPlan();
    const taken = [marked(plan, '03-10 08:00')];

    it('adds nothing today when 08:00 was taken and moves to 09:00 at 08:30', () => {
        const { mustAsk, doses, outcome, today } = review(
            plan,
            { times: ['09:00'] },
            '03-10 08:30',
            taken,
        );
        expect(mustAsk).toBe(true);
        expect(doses).toEqual(['03-10 08:00', '03-11 09:00', '03-12 09:00']);
        expect(outcome.gap).toBeNull();
        expect(today.gap).toMatchObject({ kind: 'short', milliseconds: HOUR });
    });

    it('applies at once while nothing is due or recorded', () => {
        const { mustAsk, doses } = review(
            aPlan({ times: ['16:00'] }),
            { times: ['17:50'] },
            '03-10 15:00',
        );
        expect(mustAsk).toBe(false);
        expect(doses).toEqual(['03-10 17:50', '03-11 17:50']);
    });

    it('asks once a dose is due though unrecorded, or recorded though not due', () => {
        expect(review(plan, { times: ['09:00'] }, '03-10 08:00').mustAsk).toBe(
            true,
        );
        const early = [marked(plan, '03-10 08:00', 'taken', '03-10 06:30')];
        const { mustAsk, today } = review(
            plan,
            { times: ['07:00'] },
            '03-10 06:45',
            early,
        );
        expect(mustAsk).toBe(true);
        expect(today.gap).toMatchObject({
            kind: 'short',
            milliseconds: HOUR / 2,
        });
    });

    it('warns of a long gap, and of a short one across midnight', () => {
        expect(
            review(plan, { times: ['20:00'] }, '03-10 09:00', taken).outcome
                .gap,
        ).toMatchObject({
            kind: 'long',
            milliseconds: 36 * HOUR,
        });
        const night = aPlan({ times: ['23:00'] });
        expect(
            review(night, { times: ['01:00'] }, '03-10 23:30').outcome.gap,
        ).toMatchObject({
            kind: 'short',
            milliseconds: 2 * HOUR,
        });
    });

    it('is not what a new dose text is', () => {
        const { mustAsk, outcome } = review(
            plan,
            { doseText: 'Half' },
            '03-10 08:30',
            taken,
        );
        expect([mustAsk, outcome.gap, outcome.nextDose.doseText]).toEqual([
            false,
            null,
            'Half',
        ]);
    });
});

describe('a switch to Bangkok', () => {
    const bangkok = { timeZone: 'Asia/Bangkok' };

    it('brings no second 08:00 that day', () => {
        const plan = aPlan();
        expect(
            review(plan, bangkok, '03-10 08:30', [marked(plan, '03-10 08:00')])
                .doses,
        ).toEqual(['03-10 08:00', '03-11 09:00', '03-12 09:00']);
    });

    it('brings no second 23:30 just after midnight in Taipei', () => {
        const plan = aPlan({ times: ['23:30'] });
        const once = ['03-10 23:30', '03-12 00:30'];
        expect(review(plan, bangkok, '03-10 23:45').doses).toEqual(once);
        expect(review(plan, bangkok, '03-11 00:10').doses).toEqual([
            '03-10 23:30',
            '03-11 23:30',
        ]);
    });
});

describe('a gap', () => {
    const gapAfter = (fields, changes, now = '03-10 21:00') =>
        reviewEdit(aPlan(fields), changes, [], taipei(now)).tomorrow.gap?.kind;

    it('is unusual under 75 % or over 125 % of the usual one', () => {
        expect(
            ['01:59', '02:00', '14:00', '14:01'].map((time) =>
                gapAfter({}, { times: [time] }),
            ),
        ).toEqual(['short', undefined, undefined, 'long']);
    });

    it('is usual anywhere between the shortest and the longest', () => {
        const uneven = { times: ['08:00', '12:00'] };
        expect(gapAfter(uneven, { times: ['00:00', '04:00'] })).toBeUndefined();
    });

    it('is measured against whole cycles of a plan that rings rarely', () => {
        const monthly = { everyDays: 30 };
        expect(gapAfter(monthly, { times: ['09:00'] })).toBeUndefined();
        expect(gapAfter(monthly, { startDate: '2027-03-12' })).toBe('short');
    });

    it('needs a dose on either side', () => {
        const moved = { times: ['20:00'] };
        expect(gapAfter({ startDate: '2027-04-01' }, moved)).toBeUndefined();
        expect(gapAfter({ endDate: '2027-03-10' }, moved)).toBeUndefined();
    });

    it('runs from when a skipped dose was due, not from the press', () => {
        const plan = aPlan();
        const skipped = [marked(plan, '03-10 08:00', 'skipped', '03-10 20:00')];
        expect(
            review(plan, { times: ['07:00'] }, '03-10 21:00', skipped).outcome
                .gap,
        ).toBeNull();
    });
});
