import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { nextDoses, revisePlan } from '../doses';
import {
    aPlan,
    aVisit,
    doseAt,
    inTaipei,
    marked,
    taipei,
} from '../doses/testing/builders';
import { DAY, toWallClock } from '../time';
import { plannerAt } from './testing/planner';

const FOUR_TIMES = ['08:00', '12:00', '18:00', '22:00'];
const now = taipei('03-10 07:00');

const plan = plannerAt(now);
const outline = (reminders) =>
    reminders.map(({ kind, at }) => `${inTaipei(at)} ${kind}`);
const ofKind = (reminders, wanted: string) =>
    reminders.filter(({ kind }) => kind === wanted);

describe('dose reminders', () => {
    it('number 28 a week for six medicines at four times a day', () => {
        const plans = Array.from({ length: 6 }, () =>
            aPlan({ times: FOUR_TIMES }),
        );
        const week = plan({ plans }).filter(
            ({ at }) => Date.parse(at) < +now + 7 * DAY,
        );
        expect(week.map(({ doseIds }) => doseIds.length)).toEqual(
            Array(28).fill(6),
        );
    });

    it('ring only at 17:50 after 16:00 is moved there at 15:00', () => {
        const at = taipei('03-10 15:00');
        const moved = revisePlan(
            aPlan({ times: ['16:00'], endDate: '2027-03-10' }),
            { times: ['17:50'] },
            at,
        );
        expect(outline(plan({ plans: [moved], now: at }))).toEqual([
            '03-10 17:50 dose',
        ]);
    });

    it("leave out tonight's dose once it is skipped, and one that was ignored", () => {
        const daily = aPlan({
            times: ['08:00', '14:00', '20:00'],
            endDate: '2027-03-10',
        });
        const recorded = [
            marked(daily, '03-10 20:00', 'skipped', '03-10 12:00'),
        ];
        expect(
            outline(
                plan({ plans: [daily], recorded, now: taipei('03-10 12:00') }),
            ),
        ).toEqual(['03-10 14:00 dose']);
    });

    it('cover only the other medicine when one was taken at 07:55', () => {
        const plans = [aPlan(), aPlan()];
        const recorded = [
            marked(plans[0], '03-10 08:00', 'taken', '03-10 07:55'),
        ];
        expect(plan({ plans, recorded })[0].doseIds).toEqual([
            doseAt(plans[1], '03-10 08:00').id,
        ]);
    });

    it('ring at 09:00 in Tokyo while the home zone is kept', () => {
        expect(
            toWallClock(plan({ plans: [aPlan()] })[0].at, 'Asia/Tokyo').time,
        ).toBe('09:00');
    });

    it('never come from an as-needed, paused or removed plan', () => {
        expect(
            plan({
                plans: [
                    aPlan({ asNeeded: true }),
                    aPlan({ active: false }),
                    aPlan({ removed: true }),
                ],
            }),
        ).toEqual([]);
    });
});

describe('the renew notice', () => {
    it('follows the last of 28 days of doses', () => {
        expect(outline(plan({ plans: [aPlan()] })).slice(-2)).toEqual([
            '04-06 08:00 dose',
            '04-06 08:05 renew',
        ]);
    });

    it('is absent when the last dose fits exactly, and present when it does not', () => {
        const plans = [aPlan({ endDate: '2027-03-12' })];
        expect(ofKind(plan({ plans, capacity: 3 }), 'dose')).toHaveLength(3);
        expect(outline(plan({ plans, capacity: 2 }))).toEqual([
            '03-10 08:00 dose',
            '03-10 08:05 renew',
        ]);
    });

    it('follows the first doses of a plan that starts beyond the reserve', () => {
        expect(
            outline(plan({ plans: [aPlan({ startDate: '2027-06-01' })] })),
        ).toEqual([
            ...[1, 2, 3, 4].map((day) => `06-0${day} 08:00 dose`),
            '06-04 08:05 renew',
        ]);
    });
});

describe('room', () => {
    const tenTimes = Array.from({ length: 10 }, (_, hour) => `${10 + hour}:00`);

    it('is kept on iOS for a distant visit and the renew notice, beside ten times a day', () => {
        const reminders = plan({
            plans: [aPlan({ times: tenTimes })],
            visits: [aVisit(taipei('09-01 10:00'))],
        });
        expect(reminders).toHaveLength(64);
        expect(outline(reminders).slice(-3)).toEqual([
            '03-16 11:00 dose',
            '03-16 11:05 renew',
            '09-01 09:00 visit',
        ]);
    });

    it('goes to the next eight visits that are still open', () => {
        const visits = [
            aVisit(taipei('03-10 07:30')),
            aVisit(taipei('03-11 09:00'), { status: 'attended' }),
            ...[9, 8, 7, 6, 5, 4, 3, 2, 1].map((day) =>
                aVisit(taipei(`04-0${day} 10:00`)),
            ),
        ];
        expect(outline(plan({ visits }))).toEqual(
            [1, 2, 3, 4, 5, 6, 7, 8].map((day) => `04-0${day} 09:00 visit`),
        );
    });

    it('goes to snooze, visit, renew, a week of doses, follow-ups and refills, then the reserve', () => {
        const daily = aPlan();
        const { id, scheduledAt: dueAt } = doseAt(daily, '03-10 08:00');
        const input = {
            plans: [daily],
            now: taipei('03-10 08:01'),
            visits: [aVisit(taipei('05-01 10:00'))],
            snoozes: [
                {
                    at: taipei('03-10 08:11').toISOString(),
                    dueAt,
                    doseIds: [id],
                },
            ],
            supplies: [
                {
                    id: daily.id,
                    count: 20,
                    unitsPerDose: 1,
                    countedAt: now.toISOString(),
                },
            ],
            followUps: true,
        };
        const gained = Array.from({ length: 21 }, (_, capacity) => {
            const before = plan({ ...input, capacity }).map(
                (reminder) => reminder.id,
            );
            return plan({ ...input, capacity: capacity + 1 }).find(
                (reminder) => !before.includes(reminder.id),
            ).kind;
        });
        expect(gained).toEqual([
            'snooze',
            'visit',
            'renew',
            ...Array(7).fill('dose'),
            ...Array(8).fill('followUp'),
            'refill',
            'dose',
            'dose',
        ]);
        const all = plan(input);
        expect(outline([...all.slice(0, 2), ...ofKind(all, 'refill')])).toEqual(
            [
                '03-10 08:11 snooze',
                '03-10 08:30 followUp',
                '03-23 10:00 refill',
            ],
        );
        const afterTaking = plan({
            ...input,
            recorded: [marked(daily, '03-10 08:00')],
        });
        expect(outline(afterTaking)[0]).toBe('03-11 08:00 dose');
    });

    it('is never exceeded, and no dose goes unrung before a renew notice', () => {
        const anyPlan = fc.record({
            times: fc.subarray(['00:00', '08:00', '08:01', ...tenTimes], {
                minLength: 1,
            }),
            everyDays: fc.constantFrom(1, 2, 45),
            endDate: fc.constantFrom(null, '2027-03-11', '2027-04-06'),
        });
        fc.assert(
            fc.property(
                fc.array(anyPlan, { maxLength: 3 }),
                fc.integer({ min: 1, max: 80 }),
                fc.boolean(),
                (fields, capacity, followUps) => {
                    const plans = fields.map(aPlan);
                    const reminders = plan({ plans, capacity, followUps });
                    const instants = reminders.map(({ at }) => at);
                    expect(reminders.length).toBeLessThanOrEqual(capacity);
                    expect(instants).toEqual([...instants].sort());

                    const rung = ofKind(reminders, 'dose').flatMap(
                        ({ doseIds }) => doseIds,
                    );
                    const coming = nextDoses(plans, [], {
                        now,
                        count: rung.length + 1,
                    });
                    const silent = coming.find(({ id }) => !rung.includes(id));
                    expect(
                        ofKind(reminders, 'renew').map(
                            ({ at }) => at < silent.scheduledAt,
                        ),
                    ).toEqual(silent ? [true] : []);
                },
            ),
            { seed: 11, numRuns: 150 },
        );
    });
});
