import { describe, expect, test } from 'vitest';
import {
    adherenceOf,
    asNeededUse,
    doseState,
    listDoses,
    reviewEdit,
    staySchema,
    supplyStatus,
} from '.';
import { refusalsOf } from '../common/testing/refusals';
import { planReminders, reviewTravel } from '../reminders';
import {
    aPlan,
    aStay,
    inTaipei,
    marked,
    nextId,
    recordAsNeeded,
    taipei,
    timesOf,
} from './testing/builders';
import { sampleCase } from './testing/sampleCase';

describe('a stay', () => {
    const plan = aPlan();
    const now = taipei('03-06 12:00');
    const stays = [aStay('03-02 08:00', '03-05 08:00')];
    const recorded = [marked(plan, '03-03 08:00')];
    const reminders = (input: object) =>
        planReminders({
            plans: [plan],
            recorded: [],
            visits: [],
            now,
            capacity: 64,
            ...input,
        }).map(({ kind, at }) => `${kind} ${inTaipei(at)}`);

    test('holds its unmarked doses, which stay out of adherence', () => {
        const range = { from: taipei('03-01 00:00'), to: now, now, stays };
        const doses = listDoses([plan], recorded, range);
        expect(doses.map(({ status }) => status).join(' ')).toBe(
            'missed held taken held missed missed',
        );
        expect(adherenceOf(doses)).toMatchObject({ missed: 3, percent: 25 });
        expect(doseState(doses[1], now, null)).toBe('held');
        expect(listDoses([plan], doses, range)).toEqual(doses);
    });

    test('uses none of the supply', () => {
        const countedAt = plan.createdAt;
        const supply = { ...plan, count: 10, unitsPerDose: 1, countedAt };
        const runsOut = (given: typeof stays) =>
            supplyStatus(plan, supply, [], now, given).runsOutAt;
        expect(inTaipei(runsOut([]))).toBe('03-11 08:00');
        expect(inTaipei(runsOut(stays))).toBe('03-14 08:00');
        expect(runsOut([aStay('03-02 08:00')])).toBeNull();
    });

    test('rings for no dose or snooze while it lasts, and asks each day', () => {
        const dueAt = taipei('03-06 08:00').toISOString();
        const doseIds = [marked(plan, '03-06 08:00').id];
        const at = taipei('03-06 12:05').toISOString();
        const rung = reminders({
            stays: [aStay('03-06 05:00')],
            snoozes: [{ at, dueAt, doseIds }],
        });
        expect(rung.slice(0, 2)).toEqual([
            'stay 03-06 16:30',
            'stay 03-07 16:30',
        ]);
        expect(rung.filter((line) => !line.startsWith('stay'))).toEqual([]);
    });

    test('that is still to come or has an end leaves the other doses ringing', () => {
        const rung = (stay: object) => reminders({ stays: [stay] }).slice(0, 2);
        expect(rung(aStay('03-07 18:00'))).toEqual([
            'dose 03-07 08:00',
            'stay 03-08 16:30',
        ]);
        expect(rung(aStay('03-06 05:00', '03-09 11:00'))).toEqual([
            'dose 03-10 08:00',
            'dose 03-11 08:00',
        ]);
    });

    test('cannot end before it begins', () => {
        const row = { ...stays[0], to: stays[0].from };
        expect(refusalsOf(staySchema, row)).toEqual(['to: end_before_start']);
    });
});

describe('as-needed use', () => {
    const { nitroglycerin } = sampleCase().plans;
    const recorded = ['15:10', '15:15', '15:20', '15:25', '15:30'].map((time) =>
        recordAsNeeded(nitroglycerin, nextId(), taipei(`01-12 ${time}`)),
    );
    const useAt = (time: string, rows = recorded) =>
        asNeededUse(nitroglycerin, rows, taipei(`01-12 ${time}`));

    test.each([
        ['15:09', 0, false],
        ['15:15', 2, false],
        ['15:20', 3, true],
        ['15:25', 4, true],
        ['15:41', 1, false],
    ])('at %s is %i of 3 in 15 minutes', (time, used, reached) => {
        expect(useAt(time)).toMatchObject({ used, reached });
    });

    test('counts amounts, and has no limit of its own', () => {
        expect(useAt('15:11', [{ ...recorded[0], amount: 3 }]).reached).toBe(
            true,
        );
        const plain = aPlan({ asNeeded: true, times: [] });
        expect(asNeededUse(plain, [], taipei('03-02 08:00'))).toBeNull();
    });
});

describe('the preview of an edit or a journey', () => {
    const plan = aPlan({ times: ['08:00', '20:00'] });
    const now = taipei('03-10 12:00');
    const times = ['08:00', '21:00'];

    test('promises no next dose in hospital, and shows the day’s as held', () => {
        const stays = [aStay('03-09 05:00')];
        const { today } = reviewEdit(plan, { times }, [], now, stays);
        expect(today.nextDose).toBeNull();
        expect(today.todaysDoses.map(({ status }) => status)).toEqual([
            'held',
            'held',
        ]);
        const [answers] = reviewTravel(
            { plans: [plan], recorded: [], now, stays },
            'Asia/Bangkok',
        );
        for (const { nextDose, lastDose } of Object.values(answers))
            expect([nextDose, lastDose.status]).toEqual([null, 'held']);
    });

    test('still waits a week after a weekly dose that the ward may have given', () => {
        const weekly = aPlan({ weekdays: [3] });
        const stays = [aStay('03-09 05:00', '03-10 11:00')];
        const review = reviewEdit(weekly, { weekdays: [4] }, [], now, stays);
        expect(review.today.gap?.kind).toBe('short');
        expect(timesOf([review[review.suggested].nextDose])).toEqual([
            '03-18 08:00',
        ]);
    });
});
