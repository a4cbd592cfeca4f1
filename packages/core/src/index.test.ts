import { expect, test } from 'vitest';
import {
    buildVitalsTable,
    hotlineStatus,
    listDoses,
    medPlanSchema,
    parseVital,
    planReminders,
    revisePlan,
    visitSchema,
    vitalReadingSchema,
} from '.';

// The documented functions, on rows as an outside program would write them.

const id = (last: number) => `00000000-0000-4000-8000-00000000000${last}`;
const row = { profileId: id(9), updatedAt: '2027-03-01T00:00:00Z' };
const taipei = (time: string) => new Date(`2027-03-${time}+08:00`);
const plan = medPlanSchema.parse({
    ...row,
    id: id(1),
    medicineId: id(2),
    doseText: '1 tablet',
    times: ['08:00'],
    weekdays: [1, 2, 3, 4, 5, 6, 7],
    startDate: '2027-03-01',
    endDate: '2027-03-11',
    active: true,
    createdAt: '2027-03-01T00:00:00+08:00',
    timeZone: 'Asia/Taipei',
});
const now = taipei('10T07:55');
const range = { from: taipei('10T00:00'), to: taipei('12T00:00'), now };

test('a listed dose, put back as taken, stays taken and stops ringing', () => {
    const [today, tomorrow] = listDoses([plan], [], range);
    const recorded = [{ ...today, status: 'taken' as const }];
    expect(listDoses([plan], recorded, range)).toEqual([...recorded, tomorrow]);
    expect(
        planReminders({
            plans: [plan],
            recorded,
            visits: [],
            now,
            capacity: 64,
        }),
    ).toMatchObject([
        {
            kind: 'dose',
            at: '2027-03-11T00:00:00.000Z',
            doseIds: [tomorrow.id],
        },
    ]);
});

test('a record with no text of its own takes that of its day', () => {
    const revised = revisePlan(plan, { doseText: 'Half' }, taipei('10T12:00'));
    const [today] = listDoses([plan], [], range);
    const record = {
        id: today.id,
        planId: plan.id,
        scheduledAt: '2027-03-10T08:00:00+08:00',
        status: 'skipped' as const,
    };
    const stored = medPlanSchema.parse(JSON.parse(JSON.stringify(revised)));
    expect(listDoses([stored], [record], range)).toMatchObject([
        { ...today, status: 'skipped', doseText: '1 tablet' },
        { status: 'pending', doseText: 'Half' },
    ]);
});

test('a visit with a lead of an hour rings an hour before', () => {
    const visit = visitSchema.parse({
        ...row,
        id: id(3),
        hospital: 'Sample Hospital',
        at: '2027-03-10T14:00+08:00',
        leadMinutes: 60,
    });
    expect(
        planReminders({
            plans: [],
            recorded: [],
            visits: [visit],
            now,
            capacity: 1,
        }),
    ).toEqual([
        {
            id: `visit:${visit.id}`,
            kind: 'visit',
            at: '2027-03-10T05:00:00.000Z',
            dueAt: '2027-03-10T06:00:00.000Z',
            subjectId: visit.id,
            doseIds: [],
            doses: [],
        },
    ]);
});

test('weights typed at 07:00 and 19:00 share a row', () => {
    const [morning, evening] = ['07', '19'].map((hour, index) =>
        vitalReadingSchema.parse({
            ...row,
            ...parseVital('weight', { v1: '65,5' }),
            id: id(index),
            type: 'weight',
            takenAt: `2027-03-10T${hour}:00:00+08:00`,
            timeZone: 'Asia/Taipei',
        }),
    );
    const [today] = buildVitalsTable([evening, morning], {
        type: 'weight',
        days: 7,
        now: taipei('10T20:00'),
        timeZone: 'Asia/Taipei',
    });
    expect(today).toEqual({
        date: '2027-03-10',
        morning: [morning],
        afternoon: [],
        evening: [evening],
    });
    expect(morning).toMatchObject({ v1: 65.5, v2: null, source: 'manual' });
});

test('the hotline is closed on Thursday at 12:30 and open at 14:00', () => {
    expect(hotlineStatus(taipei('11T12:30'))).toEqual({ open: false });
    expect(hotlineStatus(taipei('11T14:00'))).toEqual({ open: true });
});
