import { z } from 'zod';
import {
    instantSchema,
    noteSchema,
    rowFields,
    timeZoneSchema,
} from '../common';
import { GLUCOSE_CONTEXTS, VITAL_TYPES } from './definitions';
import { checkTarget } from './targets';
import { checkValues } from './values';

const optionalNumber = z.number().nullable().default(null);
const glucoseContext = z.enum(GLUCOSE_CONTEXTS).nullable().default(null);

export function addProblems(
    context: z.RefinementCtx,
    problems: { field: string; reason: string }[],
): void {
    for (const { field, reason } of problems)
        context.addIssue({ code: 'custom', path: [field], message: reason });
}

export const vitalReadingSchema = z
    .object({
        ...rowFields,
        type: z.enum(VITAL_TYPES),
        v1: z.number(),
        v2: optionalNumber,
        glucoseContext,
        takenAt: instantSchema,
        timeZone: timeZoneSchema,
        source: z.enum(['manual', 'healthPlatform']).default('manual'),
        note: noteSchema,
    })
    .superRefine((reading, context) =>
        addProblems(context, checkValues(reading.type, reading)),
    );
export type VitalReading = z.infer<typeof vitalReadingSchema>;

/** A patient's own target. `low2` and `high2` bound a second number. */
export const vitalTargetSchema = z
    .object({
        ...rowFields,
        type: z.enum(VITAL_TYPES),
        glucoseContext,
        low: optionalNumber,
        high: optionalNumber,
        low2: optionalNumber,
        high2: optionalNumber,
    })
    .superRefine((target, context) =>
        addProblems(context, checkTarget(target.type, target)),
    );
export type VitalTarget = z.infer<typeof vitalTargetSchema>;
