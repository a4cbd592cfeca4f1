import {
    firstRevision,
    listDoses,
    recordDose,
    revisePlan,
} from '@medication-reminder/core';
import { randomUUID } from 'node:crypto';
import { starterCondition } from '../../apps/server/src/content/starterList';
import { rowFor } from '../../apps/server/src/records/testing/rows';
import { PATIENT_PROFILE } from '../../apps/server/src/testing/people';
import {
    aStay,
    recordAsNeeded,
} from '../../packages/core/src/doses/testing/builders';
import { SAMPLE_NOW } from '../../packages/core/src/doses/testing/sampleCase';
import { succeeded, taipei, type Person } from './fixtures';
import { seedRows } from './records';
import { seedSampleCase } from './sampleCase';
import { reading } from './vitals';

const january = (dayAndTime: string) => taipei(`2027-01-${dayAndTime}`);

/** The made-up patient sits down with her cardiologist. */
export const AT_THE_CLINIC = january('19 09:30');

function readings() {
    const at = (day: number, time: string) => `2027-01-${day} ${time}`;
    const glucose = (
        value: number,
        when: string,
        glucoseContext: string,
        note = '',
    ) => reading('glucose', `${value}`, when, { glucoseContext, note });
    return [
        ...[12, 13, 18].flatMap((day, index) => [
            reading('bp', `${142 - 4 * index}/86`, at(day, '09:50')),
            reading('bp', `${138 - 4 * index}/82`, at(day, '09:52')),
            reading('hr', `${88 - index}`, at(day, '09:50')),
            reading('bp', '128/78', at(day, '21:00')),
            reading('bp', '124/74', at(day, '21:02')),
            reading('weight', `${61.2 + index / 2}`, at(day, '09:45')),
            reading('spo2', `${95 - index}`, at(day, '09:55')),
            glucose(118 + 9 * index, at(day, '09:41'), 'fasting'),
            glucose(196 + 11 * index, at(day, '11:50'), 'postMeal'),
            glucose(150, at(day, '22:00'), 'bedtime'),
        ]),
        reading('bp', '104/66', at(12, '15:35'), { note: '胸悶，含了舌下錠' }),
        glucose(62, at(12, '17:50'), 'beforeMeal', '冒冷汗'),
        glucose(94, at(12, '18:10'), 'beforeMeal'),
    ];
}

/**
 * Her week since the visit of 11 January: five nitroglycerin tablets and a low
 * glucose on Tuesday, an overslept Wednesday, hospital from Thursday to Sunday,
 * and amlodipine doubled on coming home. The clock must be at `AT_THE_CLINIC`.
 */
export async function seedSampleWeek(patient: Person) {
    await succeeded(
        patient.put('/profile', {
            ...PATIENT_PROFILE,
            displayName: '範例 Sample',
            birthYear: 1952,
            conditionIds: (
                [
                    'diabetes',
                    'hypertension',
                    'atrialFibrillation',
                    'copd',
                ] as const
            ).map((key) => starterCondition(key).id),
        }),
    );
    const { plans } = await seedSampleCase(patient);
    const amlodipine = revisePlan(
        plans.amlodipine,
        { doseText: '2 顆', amount: 2 },
        january('17 12:00'),
    );
    await seedRows(
        patient,
        'plan-revisions',
        amlodipine.revisions.filter(
            ({ id }) => id !== firstRevision(amlodipine).id,
        ),
    );
    const stays = [aStay('01-14 05:00', '01-17 11:00')];
    const overslept = (at: Date) =>
        at >= january('13 05:00') && at < january('13 07:30');
    const taken = listDoses(Object.values({ ...plans, amlodipine }), [], {
        from: SAMPLE_NOW,
        to: AT_THE_CLINIC,
        now: AT_THE_CLINIC,
        stays,
    })
        .filter(
            ({ status, scheduledAt }) =>
                status !== 'held' && !overslept(new Date(scheduledAt)),
        )
        .map((dose) => recordDose(dose, 'taken', new Date(dose.scheduledAt)));
    const underTheTongue = [10, 15, 20, 25, 30].map((minute) =>
        recordAsNeeded(
            plans.nitroglycerin,
            randomUUID(),
            january(`12 15:${minute}`),
        ),
    );
    await seedRows(patient, 'stays', stays);
    await seedRows(
        patient,
        'dose-events',
        [...taken, ...underTheTongue].map((dose) => ({
            ...dose,
            updatedAt: dose.actedAt,
        })),
    );
    await seedRows(patient, 'vitals', readings());
    await seedRows(patient, 'visits', [
        rowFor('visits', january('11 10:00'), { status: 'attended' }),
        rowFor('visits', january('11 11:00'), {
            at: AT_THE_CLINIC.toISOString(),
            department: '心臟內科',
        }),
    ]);
}
