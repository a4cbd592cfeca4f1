import type { z } from 'zod';
import { bookmarkSchema } from '../content/schemas';
import {
    exerciseLogSchema,
    INTENSITIES,
    MEAL_TYPES,
    mealLogSchema,
} from '../diary/schemas';
import {
    doseEventSchema,
    formatOfRevision,
    planRevisionSchema,
    supplySchema,
} from '../doses/schemas';
import { formatOfStay, staySchema } from '../doses/stays';
import { MEASURING_KINDS, measuringPlanSchema } from '../measuring/schemas';
import { prescriptionSchema } from '../prescriptions/schemas';
import type { Scope } from '../sharing/scopes';
import { visitSchema } from '../visits/schemas';
import { VITAL_TYPES } from '../vitals/definitions';
import { vitalReadingSchema, vitalTargetSchema } from '../vitals/schemas';

export interface TableDefinition {
    schema: z.ZodObject;
    /** The scope that lets a viewer read it; null is never shared. */
    scope: Scope | null;
    /** The instant that `from` and `to` filter on. */
    timeField: string | null;
    /** Grows daily, so a device stores and loads it by month. */
    monthly: boolean;
    /** The most that one account may store, where `maxRowsOf`'s default will not do. */
    maxRows?: number;
    /** Its time field records something that has already happened. */
    pastOnly?: boolean;
    /** Rows are added, and never changed or deleted. */
    immutable?: boolean;
    /** An app keeps, but does not show, a row with a choice that it lacks. */
    choices?: Record<string, readonly string[]>;
    /** The format that an app must know not to misread the row. Its schema has `needs`. */
    needs?(row: never): number;
}

/** Every synced table. Routes, sync, export and deletion all follow it. */
export const TABLES = {
    'plan-revisions': {
        schema: planRevisionSchema,
        scope: 'meds',
        timeField: null,
        monthly: false,
        immutable: true,
        needs: formatOfRevision,
    },
    'dose-events': {
        schema: doseEventSchema,
        scope: 'meds',
        timeField: 'scheduledAt',
        monthly: true,
        maxRows: 500_000,
    },
    supplies: {
        schema: supplySchema,
        scope: 'meds',
        timeField: null,
        monthly: false,
    },
    stays: {
        schema: staySchema,
        scope: 'meds',
        timeField: null,
        monthly: false,
        maxRows: 500,
        needs: formatOfStay,
    },
    prescriptions: {
        schema: prescriptionSchema,
        scope: 'meds',
        timeField: null,
        monthly: false,
    },
    visits: {
        schema: visitSchema,
        scope: 'visits',
        timeField: 'at',
        monthly: false,
    },
    vitals: {
        schema: vitalReadingSchema,
        choices: { type: VITAL_TYPES },
        scope: 'vitals',
        timeField: 'takenAt',
        monthly: true,
        maxRows: 900_000,
        pastOnly: true,
    },
    'vital-targets': {
        schema: vitalTargetSchema,
        choices: { type: VITAL_TYPES },
        scope: 'vitals',
        timeField: null,
        monthly: false,
    },
    'measuring-plans': {
        schema: measuringPlanSchema,
        choices: { kind: MEASURING_KINDS, type: VITAL_TYPES },
        scope: 'vitals',
        timeField: null,
        monthly: false,
    },
    'meal-logs': {
        schema: mealLogSchema,
        choices: { mealType: MEAL_TYPES },
        scope: 'dietExercise',
        timeField: 'at',
        monthly: true,
        pastOnly: true,
    },
    'exercise-logs': {
        schema: exerciseLogSchema,
        choices: { intensity: INTENSITIES },
        scope: 'dietExercise',
        timeField: 'at',
        monthly: true,
        pastOnly: true,
    },
    bookmarks: {
        schema: bookmarkSchema,
        scope: null,
        timeField: null,
        monthly: false,
    },
} as const satisfies Record<string, TableDefinition>;

export type TableName = keyof typeof TABLES;
export const TABLE_NAMES = Object.keys(TABLES) as TableName[];

export type Row<Table extends TableName> = z.output<
    (typeof TABLES)[Table]['schema']
>;

/** A row as a screen hands it over: defaults and the stamp are added later. */
export type RowDraft<Table extends TableName> = Omit<
    z.input<(typeof TABLES)[Table]['schema']>,
    'updatedAt'
>;
