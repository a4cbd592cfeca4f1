import { expect, test } from 'vitest';
import { aPlan, aVisit, inTaipei, taipei } from '../doses/testing/builders';
import { testReminder } from './candidates';
import { reminderOutlook } from './outlook';
import type { Reminder } from './reminder';
import { plannerAt } from './testing/planner';

const plan = plannerAt(taipei('03-10 07:00'));
const visits = [aVisit(taipei('06-01 10:00'))];

function outlookAt(now: string, planned: Reminder[]) {
    const { next, last, runsOut } = reminderOutlook(planned, taipei(now));
    const word = (one?: Reminder) => one && `${one.kind} ${inTaipei(one.at)}`;
    return [word(next), word(last), runsOut];
}

test('reminders that run out end at the last dose, not at a distant visit', () => {
    const planned = plan({ plans: [aPlan()], visits, capacity: 5 });
    expect(outlookAt('03-10 07:59', planned)).toEqual([
        'dose 03-10 08:00',
        'dose 03-12 08:00',
        true,
    ]);
    expect(outlookAt('03-10 08:00', planned)).toEqual([
        'dose 03-11 08:00',
        'dose 03-12 08:00',
        true,
    ]);
    expect(outlookAt('03-12 08:00', planned)).toEqual([
        'renew 03-12 08:05',
        'renew 03-12 08:05',
        true,
    ]);
});

test('when everything is set, the last reminder of any kind ends it', () => {
    const plans = [aPlan({ endDate: '2027-03-11' })];
    expect(outlookAt('03-10 07:00', plan({ plans, visits }))).toEqual([
        'dose 03-10 08:00',
        'visit 06-01 09:00',
        false,
    ]);
});

test('a test reminder is no part of it', () => {
    expect(
        outlookAt('03-10 07:00', [testReminder(taipei('03-10 07:01'))]),
    ).toEqual([undefined, undefined, false]);
});
