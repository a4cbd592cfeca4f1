import { z } from 'zod';
import {
    instantSchema,
    noteSchema,
    rowFields,
    timeZoneSchema,
} from '../common';
import {
    GLUCOSE_CONTEXTS,
    MAIN_MEALS,
    READING_SOURCES,
    VITAL_TYPES,
} from './definitions';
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
        /** The meal that it came before or after. Left out, the clock tells. */
        meal: z.enum(MAIN_MEALS).optional(),
        takenAt: instantSchema,
        timeZone: timeZoneSchema,
        source: z.enum(READING_SOURCES).default('manual'),
        /** One of a watch's or a sensor's series, which no mean includes. */
        sensor: z.boolean().optional(),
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
