import { describe, expect, it } from 'vitest';
import { reviewEdit, revisePlan, waitingChange } from '.';
import { DAY, HOUR } from '../time';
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
        expect(today.todaysDoses).toMatchObject([{ status: 'taken' }]);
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
        expect(review(plan, bangkok, '03-11 00:10').doses).toEqual(once);
    });
});

describe('a gap', () => {
    const gapAfter = (fields, changes, now = '03-10 21:00') =>
        reviewEdit(aPlan(fields), changes, [], taipei(now)).later.gap?.kind;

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
        const { today, later } = review(
            aPlan(monthly),
            { startDate: '2027-03-12' },
            '03-10 21:00',
        );
        expect([today.gap.kind, later.gap.kind]).toEqual(['short', 'long']);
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

describe("today's count", () => {
    it("asks when 19:00 becomes 08:00 at noon, and keeps tonight's dose", () => {
        const { mustAsk, doses, today } = review(
            aPlan({ times: ['19:00'] }),
            { times: ['08:00'] },
            '03-10 12:00',
        );
        expect(mustAsk).toBe(true);
        expect(doses).toEqual(['03-10 19:00', '03-11 08:00', '03-12 08:00']);
        expect(today.day).toEqual({ date: '2027-03-10', count: 0, usual: 1 });
    });

    it('keeps the dose of a medicine for every other day', () => {
        const { doses, today } = review(
            aPlan({ times: ['19:00'], everyDays: 2, startDate: '2027-03-02' }),
            { times: ['08:00'] },
            '03-10 12:00',
        );
        expect(doses).toEqual(['03-10 19:00', '03-12 08:00']);
        expect(today.gap.milliseconds).toBe(85 * HOUR);
    });

    it.each([
        ['08:00 13:00 19:00', '07:00 11:30 18:00', '08:00 18:00', 3],
        ['08:00 19:00', '13:00 19:00', '08:00 13:00 19:00', 2],
    ])('is pointed out when %s becomes %s', (before, after, day, usual) => {
        const plan = aPlan({ times: before.split(' ') });
        const { today, outcome } = review(
            plan,
            { times: after.split(' ') },
            '03-10 12:00',
            [marked(plan, '03-10 08:00')],
        );
        const times = day.split(' ').map((time) => `03-10 ${time}`);
        expect(timesOf(today.todaysDoses)).toEqual(times);
        expect(today.day).toMatchObject({ count: times.length, usual });
        expect([outcome.day, outcome.todaysDoses.length]).toEqual([
            null,
            usual,
        ]);
    });

    it('is no reason to put off a stop or an end, though an end asks', () => {
        const plan = aPlan({ times: ['19:00'] });
        const answer = (changes) => {
            const { mustAsk, suggested } = review(plan, changes, '03-10 12:00');
            return [mustAsk, suggested];
        };
        expect(answer({ active: false, times: ['08:00'] })).toEqual([
            false,
            'today',
        ]);
        expect(answer({ endDate: '2027-03-09' })).toEqual([true, 'today']);
        expect(answer({ endDate: '2027-03-10' })).toEqual([false, 'today']);
    });

    it('lets a plan that is brought forward to today begin today', () => {
        const { mustAsk, doses } = review(
            aPlan({ startDate: '2027-03-11' }),
            { startDate: '2027-03-10' },
            '03-10 07:00',
        );
        expect([mustAsk, doses[0]]).toEqual([true, '03-10 08:00']);
    });
});

describe('new amounts at the same times', () => {
    const insulin = (morning: number, evening: number) => ({
        course: {
            repeats: false,
            steps: [
                {
                    days: null,
                    doses: [
                        { time: '07:00', amount: morning },
                        { time: '18:00', amount: evening },
                    ],
                },
            ],
        },
    });
    const todays = (changes, now = '03-10 12:00', plan = insulin(14, 8)) =>
        review(aPlan(plan), changes, now).outcome.todaysDoses.map(
            ({ amount }) => amount,
        );

    it('hold from the next dose, as they do in a plan without a course', () => {
        expect(todays(insulin(14, 4))).toEqual([14, 4]);
        expect(todays(insulin(10, 4))).toEqual([14, 4]);
        const flat = { times: ['07:00', '18:00'], amount: 8 };
        expect(todays(insulin(8, 4), '03-10 12:00', flat as never)).toEqual([
            8, 4,
        ]);
    });

    it('hold for a dose that is due', () => {
        expect(todays(insulin(14, 4), '03-10 18:10')).toEqual([14, 4]);
    });

    it('wait if the day would hold more or less than under either', () => {
        expect(todays(insulin(8, 14))).toEqual([14, 8]);
        expect(todays(insulin(18, 4))).toEqual([14, 8]);
    });
});

describe('a weekly dose that moves from Monday to Tuesday', () => {
    const tuesday = { weekdays: [2] };
    const nextOf = ({ nextDose }) => timesOf([nextDose])[0];

    it.each([[['08:00']], [['08:00', '20:00']]])(
        "waits for next week after Monday's %s",
        (times) => {
            const { mustAsk, outcome, today } = review(
                aPlan({ weekdays: [1], times }),
                tuesday,
                '03-08 20:30',
            );
            expect([mustAsk, nextOf(outcome), outcome.gap]).toEqual([
                true,
                '03-16 08:00',
                null,
            ]);
            expect([nextOf(today), today.gap.kind]).toEqual([
                '03-09 08:00',
                'short',
            ]);
        },
    );

    it('counts from when the last one was really taken', () => {
        const plan = aPlan({ weekdays: [1] });
        const late = [marked(plan, '03-08 08:00', 'taken', '03-13 08:00')];
        const { outcome } = review(
            plan,
            { weekdays: [7] },
            '03-13 09:00',
            late,
        );
        expect(nextOf(outcome)).toBe('03-21 08:00');
        expect(outcome.effectiveAt.getTime() - +taipei('03-13 00:00')).toBe(
            2 * DAY,
        );
    });
});

describe('a change that waits', () => {
    const now = taipei('03-10 12:00');
    const changes = { times: ['20:00'], doseText: '2 tablets' };
    const plan = revisePlan(
        aPlan({ times: ['19:00'], amount: 1 }),
        changes,
        taipei('03-11 00:00'),
    );
    const after = (edit) =>
        dosesOf([revisePlan(plan, edit, now)], '03-10 00:00', '03-12 00:00');

    it('can be brought forward', () => {
        const waiting = waitingChange(plan, now);
        expect(waiting.startsAt).toEqual(taipei('03-11 00:00'));
        expect(timesOf(after(waiting.changes))).toEqual([
            '03-10 20:00',
            '03-11 20:00',
        ]);
    });

    it('can be cancelled, amount and all', () => {
        const { undo } = waitingChange(plan, now);
        expect(timesOf(after(undo))).toEqual(['03-10 19:00', '03-11 19:00']);
        expect(after(undo)[1]).toMatchObject({
            doseText: '1 tablet',
            amount: 1,
        });
        expect(waitingChange(revisePlan(plan, undo, now), now)).toBeNull();
    });

    it('is not one that has started, nor a date to resume', () => {
        expect(waitingChange(plan, taipei('03-11 00:00'))).toBeNull();
        const resumes = revisePlan(
            aPlan({ active: false }),
            { active: true },
            taipei('03-12 00:00'),
        );
        expect(waitingChange(resumes, now)).toBeNull();
    });
});
