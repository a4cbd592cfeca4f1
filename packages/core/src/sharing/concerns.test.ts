import { expect, it } from 'vitest';
import { doseState, listDoses, type RecordedDose } from '../doses';
import {
    aPlan,
    aVisit,
    marked,
    nextId,
    recordAsNeeded,
    taipei,
} from '../doses/testing/builders';
import { sampleCase } from '../doses/testing/sampleCase';
import { nextPickUps, prescriptionSchema } from '../prescriptions';
import { DAY } from '../time';
import { vitalReadingSchema } from '../vitals';
import { concernsOf, type Situation } from './concerns';

function seen(
    at: string,
    given: Partial<Situation> & { recorded?: RecordedDose[] },
) {
    const now = taipei(at);
    const {
        plans = [],
        recorded = [],
        stay,
        lastSyncAt = now.toISOString(),
    } = given;
    const span = {
        from: new Date(+now - 3 * DAY),
        to: new Date(+now + DAY),
        now,
        stays: stay && [stay],
    };
    const doses = listDoses(plans, recorded, span).map((dose) => ({
        ...dose,
        state: doseState(dose, now, lastSyncAt),
    }));
    const nothing = { readings: [], lowSupplies: [], pickUps: [], visits: [] };
    return concernsOf({
        ...nothing,
        ...given,
        now,
        plans,
        doses,
        stay,
        lastSyncAt,
    });
}
const kindsSeen = (...args: Parameters<typeof seen>) =>
    seen(...args).map(({ kind }) => kind);

const glucose = (v1: number, at: string) => {
    const takenAt = taipei(at).toISOString();
    return vitalReadingSchema.parse({
        id: nextId(),
        type: 'glucose',
        v1,
        takenAt,
        updatedAt: takenAt,
        timeZone: 'Asia/Taipei',
    });
};

it("leads with Tuesday's 62 and the nitroglycerin, for two days", () => {
    const { nitroglycerin, amlodipine } = sampleCase().plans;
    const tuesday = {
        plans: [amlodipine, nitroglycerin],
        readings: [glucose(62, '01-12 17:50'), glucose(110, '01-12 18:20')],
        recorded: ['10', '15', '20', '25', '30'].map((minute) =>
            recordAsNeeded(
                nitroglycerin,
                nextId(),
                taipei(`01-12 15:${minute}`),
            ),
        ),
    };
    expect(seen('01-12 18:30', tuesday)).toMatchObject([
        { kind: 'reading', level: 'danger', reading: { v1: 62 }, count: 1 },
        {
            kind: 'asNeeded',
            level: 'danger',
            doses: { length: 5 },
            limitReached: true,
        },
        { kind: 'missed', doses: { length: 1 } },
    ]);
    expect(kindsSeen('01-14 17:50', tuesday)).toEqual(['reading', 'missed']);
    expect(kindsSeen('01-14 17:51', tuesday)).toEqual(['missed']);
});

it('has nothing to say of an ordinary day', () => {
    const plan = aPlan();
    const recorded = [marked(plan, '03-10 08:00')];
    const visits = [aVisit(taipei('03-18 09:30'))];
    expect(seen('03-10 12:00', { plans: [plan], recorded, visits })).toEqual(
        [],
    );
});

it('tells a dead phone from a dose that is due', () => {
    const plans = [aPlan()];
    const synced = (at: string) => ({
        plans,
        lastSyncAt: taipei(at).toISOString(),
    });
    expect(kindsSeen('03-10 08:31', synced('03-10 08:30'))).toEqual([
        'overdue',
    ]);
    expect(kindsSeen('03-10 08:31', synced('03-01 08:30'))).toEqual([
        'silence',
        'noWord',
    ]);
});

it('says throughout that there is a stay or a pause, and calls no held dose missed', () => {
    const stay = { from: taipei('03-02 05:00').toISOString(), to: null };
    const plans = [aPlan(), aPlan({ active: false })];
    expect(kindsSeen('04-10 12:00', { plans, stay })).toEqual([
        'stay',
        'paused',
    ]);
});

it('names a low supply, an open pick-up and a visit soon', () => {
    const plan = aPlan({ asNeeded: true, times: [] });
    const prescription = prescriptionSchema.parse({
        id: nextId(),
        updatedAt: plan.updatedAt,
        date: '2027-03-01',
        timeZone: 'Asia/Taipei',
        days: 28,
        items: [{ planId: plan.id, total: 28 }],
        refills: [{ printed: null, collectedOn: null }],
    });
    const on = (at: string) =>
        kindsSeen(at, {
            lowSupplies: [plan],
            pickUps: nextPickUps([prescription], [plan], taipei(at)),
            visits: [aVisit(taipei('03-22 09:30'))],
        });
    expect(on('03-18 12:00')).toEqual(['lowSupply']);
    expect(on('03-19 12:00')).toEqual(['lowSupply', 'pickUp', 'visit']);
});
