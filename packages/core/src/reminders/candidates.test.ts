import { expect, it } from 'vitest';
import { testReminder } from '.';
import {
    aPlan,
    aVisit,
    doseAt,
    inTaipei,
    taipei,
} from '../doses/testing/builders';
import { plannerAt } from './testing/planner';

const now = taipei('03-10 08:00');
const plan = plannerAt(now);
const outline = (input) =>
    plan(input).map(({ kind, at }) => `${inTaipei(at)} ${kind}`);
const snoozeOf = ({ id, scheduledAt }, until: string) => ({
    at: taipei(until).toISOString(),
    dueAt: scheduledAt,
    doseIds: [id],
});

it('sets nothing for this very instant, and doses up to exactly 28 days on', () => {
    const reminders = outline({
        plans: [aPlan()],
        visits: [aVisit(taipei('03-10 09:00'))],
    });
    expect(reminders[0]).toBe('03-11 08:00 dose');
    expect(reminders.slice(-2)).toEqual([
        '04-07 08:00 dose',
        '04-07 08:05 renew',
    ]);
});

it('orders reminders of one instant alike, however they came', () => {
    const visits = [1, 2, 3].map(() => aVisit(taipei('03-11 09:00')));
    for (const given of [visits, visits.toReversed()])
        expect(
            plan({ visits: given }).map(({ subjectId }) => subjectId),
        ).toEqual(visits.map(({ id }) => id));
});

it('snoozes only the doses named', () => {
    const plans = [aPlan(), aPlan()];
    const dose = doseAt(plans[1], '03-10 08:00');
    expect(
        plan({ plans, snoozes: [snoozeOf(dose, '03-10 08:10')] })[0],
    ).toMatchObject({
        kind: 'snooze',
        doseIds: [dose.id],
    });
});

it('keeps time order when a snooze and a visit take all the room', () => {
    const daily = aPlan();
    expect(
        outline({
            plans: [daily],
            snoozes: [snoozeOf(doseAt(daily, '03-10 08:00'), '03-10 08:10')],
            visits: [aVisit(taipei('03-10 09:05'))],
            capacity: 2,
        }),
    ).toEqual(['03-10 08:05 visit', '03-10 08:10 snooze']);
});

it('warns of a refill only for the plan that was counted', () => {
    const plans = [aPlan(), aPlan()];
    const supplies = [
        {
            id: plans[1].id,
            count: 10,
            unitsPerDose: 1,
            countedAt: now.toISOString(),
        },
    ];
    expect(
        plan({ plans, supplies }).filter(({ kind }) => kind !== 'dose'),
    ).toMatchObject([
        { kind: 'refill', subjectId: plans[1].id },
        { kind: 'renew' },
    ]);
});

it('follows each dose up once, as far as there is room', () => {
    const input = {
        plans: [aPlan({ endDate: '2027-03-11' })],
        followUps: true,
    };
    const all = [
        '03-10 08:30 followUp',
        '03-11 08:00 dose',
        '03-11 08:30 followUp',
    ];
    expect(outline(input)).toEqual(all);
    expect(outline({ ...input, capacity: 2 })).toEqual(all.slice(0, 2));
});

it('sends the renew notice when follow-ups crowd out the last dose', () => {
    const plans = [aPlan({ endDate: '2027-03-19' })];
    expect(outline({ plans, followUps: true, capacity: 9 }).slice(-2)).toEqual([
        '03-18 08:00 dose',
        '03-18 08:05 renew',
    ]);
});

it('makes a test reminder that is about no dose', () => {
    expect(testReminder(now)).toMatchObject({
        id: 'test',
        kind: 'test',
        at: now.toISOString(),
        doseIds: [],
    });
});
