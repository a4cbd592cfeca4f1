import {
    doseIdFor,
    firstRevision,
    medPlanSchema,
    TAIPEI,
    type TableName,
} from '@medication-reminder/core';
import { randomUUID } from 'node:crypto';

type Fields = Record<string, unknown>;

/** A valid plan for 08:00 daily, created and stamped at `at`. */
export function planRow(at: string, fields: Fields = {}) {
    return {
        id: randomUUID() as string,
        updatedAt: at,
        createdAt: at,
        customName: 'Test tablets',
        doseText: '1 tablet',
        times: ['08:00'],
        startDate: at.slice(0, 10),
        timeZone: TAIPEI,
        ...fields,
    };
}

const FIELDS: Record<TableName, (at: string, id: string) => Fields> = {
    'plan-revisions': (at, id) =>
        firstRevision(medPlanSchema.parse(planRow(at, { id }))),
    'dose-events': (at, planId) => ({
        id: doseIdFor(planId, at),
        planId,
        scheduledAt: at,
        actedAt: at,
        status: 'taken',
    }),
    supplies: (countedAt) => ({ count: 30, countedAt, unitsPerDose: 1 }),
    stays: (to) => ({
        from: new Date(Date.parse(to) - 1).toISOString(),
        to,
    }),
    prescriptions: (at, planId) => ({
        date: at.slice(0, 10),
        timeZone: TAIPEI,
        days: 28,
        items: [{ planId, total: 28 }],
        refills: [{ printed: null, collectedOn: null }],
    }),
    visits: (at) => ({ hospital: 'Test hospital', at }),
    vitals: (takenAt) => ({
        type: 'bp',
        v1: 128,
        v2: 79,
        takenAt,
        timeZone: TAIPEI,
    }),
    'vital-targets': () => ({ type: 'bp', high: 130, high2: 80 }),
    'measuring-plans': (at) => ({
        kind: 'times',
        type: 'weight',
        slots: [{ time: '07:00' }],
        startDate: at.slice(0, 10),
    }),
    'meal-logs': (at) => ({ mealType: 'lunch', description: '糙米飯', at }),
    'exercise-logs': (at) => ({
        activity: 'Walking',
        minutes: 30,
        intensity: 'light',
        at,
    }),
    bookmarks: (createdAt, articleId) => ({ articleId, createdAt }),
};

/** A valid row of any table, dated and stamped at `at`. */
export function rowFor(
    table: TableName,
    at: string | Date,
    fields: Fields = {},
) {
    const updatedAt = new Date(at).toISOString();
    const id: string = randomUUID();
    return { id, updatedAt, ...FIELDS[table](updatedAt, id), ...fields };
}
