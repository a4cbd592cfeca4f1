import { describe, expect, it } from 'vitest';
import {
    adherenceOf,
    awaitsWord,
    canCorrect,
    checkTakenAt,
    doseState,
    duplicatePlan,
    isQuickRepeat,
    isTooEarly,
    lastTakenAt,
    planState,
    recordDose,
} from '.';
import {
    aPlan,
    doseAt,
    marked,
    nextId,
    recordAsNeeded,
    taipei,
} from './testing/builders';

const plan = aPlan();
const dose = doseAt(plan, '03-10 08:00');

describe('marking', () => {
    it('records at 11:00 that a dose was taken at 08:10', () => {
        const [takenAt, now] = [taipei('03-10 08:10'), taipei('03-10 11:00')];
        expect(checkTakenAt(dose, takenAt, now)).toBeNull();
        expect(recordDose(dose, 'taken', takenAt)).toMatchObject({
            id: dose.id,
            status: 'taken',
            actedAt: takenAt.toISOString(),
        });
        expect(checkTakenAt(dose, taipei('03-10 11:01'), now)).toBe(
            'in_future',
        );
        expect(checkTakenAt(dose, taipei('03-08 08:10'), now)).toBe(
            'far_from_dose',
        );
    });

    it('asks first only when more than two hours early', () => {
        expect(
            ['05:59', '06:00'].map((time) =>
                isTooEarly(dose, taipei(`03-10 ${time}`)),
            ),
        ).toEqual([true, false]);
    });

    it('can be corrected through the 31st day after', () => {
        expect(
            ['04-10 23:59', '04-11 00:00'].map((now) =>
                canCorrect(dose, taipei(now), 'Asia/Taipei'),
            ),
        ).toEqual([true, false]);
    });

    it('shows 08:00 as overdue at 09:00 and as missed from 10:00', () => {
        expect(
            ['07:59', '08:00', '09:00', '10:00'].map((time) =>
                doseState(dose, taipei(`03-10 ${time}`)),
            ),
        ).toEqual(['upcoming', 'overdue', 'overdue', 'missed']);
    });

    it('reads "no word yet" to a viewer until the patient has synced past the deadline', () => {
        const seen = (lastSync) =>
            doseState(
                dose,
                taipei('03-10 12:00'),
                lastSync && taipei(lastSync).toISOString(),
            );
        expect(
            [null, '03-09 20:00', '03-10 08:01', '03-10 10:00'].map(seen),
        ).toEqual(['noWord', 'noWord', 'noWord', 'missed']);
    });

    it('knows when an as-needed dose was last taken', () => {
        const rows = ['03-10 13:00', '03-09 02:00'].map((at) =>
            recordAsNeeded(plan, nextId(), taipei(at)),
        );
        expect(lastTakenAt(plan.id, rows)).toEqual(taipei('03-10 13:00'));
        expect(lastTakenAt(nextId(), rows)).toBeNull();
    });
});

describe('adherence', () => {
    const doses = (counts) =>
        Object.entries(counts).flatMap(([status, count]) =>
            Array(count).fill({ ...dose, status }),
        );

    it('is 71 % for 20 taken, 2 skipped, 6 missed and 4 pending', () => {
        expect(
            adherenceOf(
                doses({ taken: 20, skipped: 2, missed: 6, pending: 4 }),
            ),
        ).toEqual({
            taken: 20,
            skipped: 2,
            missed: 6,
            unheard: 0,
            percent: 71,
        });
    });

    it('has no figure from pending, as-needed or unsynced doses', () => {
        expect(adherenceOf(doses({ pending: 3 })).percent).toBeNull();
        expect(
            adherenceOf([{ ...dose, status: 'taken', asNeeded: true }]).percent,
        ).toBeNull();
        expect(adherenceOf(doses({ missed: 1 }), null).percent).toBeNull();
    });

    it('is 100 % only when every dose was taken', () => {
        expect(adherenceOf(doses({ taken: 999, missed: 1 })).percent).toBe(99);
        expect(adherenceOf(doses({ taken: 3 })).percent).toBe(100);
    });
});

describe('a plan in use', () => {
    const now = taipei('03-10 12:00');

    it('is told from one that is waiting, paused, over or removed', () => {
        const plans = [
            { startDate: '2027-03-10', endDate: '2027-03-10' },
            { startDate: '2027-03-11' },
            { active: false },
            { endDate: '2027-03-09' },
            { removed: true },
        ];
        expect(plans.map((fields) => planState(aPlan(fields), now))).toEqual([
            'active',
            'notStarted',
            'paused',
            'ended',
            'removed',
        ]);
    });

    it('is found again when its medicine is picked or typed a second time', () => {
        const listed = aPlan({
            customName: null,
            medicineId: nextId(),
            medicineName: { name: 'Metformin', nameZh: '二甲雙胍' },
        });
        const typed = (customName: string) => ({
            medicineId: null,
            medicineName: null,
            customName,
        });
        expect(duplicatePlan([listed], { ...listed, id: undefined }, now)).toBe(
            listed,
        );
        expect(duplicatePlan([listed], typed('ｍｅｔ formin'), now)).toBe(
            listed,
        );
        expect(duplicatePlan([listed], typed('二甲雙胍 Metformin'), now)).toBe(
            listed,
        );
        expect(duplicatePlan([listed], typed('Aspirin'), now)).toBeUndefined();
        const waiting = { ...listed, startDate: '2027-04-01' };
        expect(duplicatePlan([waiting], typed('二甲雙胍'), now)).toBe(waiting);
        expect(duplicatePlan([listed], listed, now)).toBeUndefined();
        expect(
            duplicatePlan(
                [{ ...listed, active: false }],
                typed('二甲雙胍'),
                now,
            ),
        ).toBeUndefined();
    });
});

describe('a recorded dose', () => {
    it.each(['taken', 'skipped'] as const)(
        'reads %s to everybody',
        (status) => {
            const recorded = { ...dose, status };
            expect(doseState(recorded, taipei('03-10 12:00'), null)).toBe(
                status,
            );
            expect(awaitsWord(recorded, null)).toBe(false);
        },
    );

    it('counts from when it was really taken', () => {
        const late = marked(plan, '03-10 08:00', 'taken', '03-10 09:30');
        expect(lastTakenAt(plan.id, [late])).toEqual(taipei('03-10 09:30'));
    });

    it('may have been taken this instant', () => {
        const now = taipei('03-11 08:00');
        expect(checkTakenAt(dose, now, now)).toBeNull();
    });

    it('is marked as needed when it follows no schedule', () => {
        const row = recordAsNeeded(plan, nextId(), taipei('03-10 13:00'));
        expect(row.asNeeded).toBe(true);
    });
});

it('lets a dose at the first midnight of the 31 days be corrected', () => {
    const atMidnight = doseAt(aPlan({ times: ['00:00'] }), '03-03 00:00');
    expect(canCorrect(atMidnight, taipei('04-03 23:59'), 'Asia/Taipei')).toBe(
        true,
    );
});

it('questions an as-needed dose within an hour of the last', () => {
    const lasts = [null, taipei('03-10 07:59'), taipei('03-10 08:00')];
    expect(
        lasts.map((last) => isQuickRepeat(last, taipei('03-10 09:00'))),
    ).toEqual([false, false, true]);
});
