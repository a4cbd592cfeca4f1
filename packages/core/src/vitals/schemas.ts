import { z } from 'zod';
import {
    instantSchema,
    noteSchema,
    rowFields,
    timeZoneSchema,
} from '../common';
import { GLUCOSE_CONTEXTS, VITAL_TYPES, VITALS } from './definitions';

const optionalNumber = z.number().nullable().default(null);
const glucoseContext = z.enum(GLUCOSE_CONTEXTS).nullable().default(null);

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
    .superRefine((reading, context) => {
        const refuse = (field: string, message: string): void =>
            context.addIssue({ code: 'custom', path: [field], message });
        const definition = VITALS[reading.type];
        for (const field of ['v1', 'v2'] as const) {
            const value = reading[field];
            const bounds = definition[field];
            if (!bounds) {
                if (value !== null) refuse(field, 'not_expected');
            } else if (value === null) refuse(field, 'required');
            else if (value < bounds.min || value > bounds.max)
                refuse(field, 'out_of_range');
            else if (Number(value.toFixed(definition.decimals)) !== value)
                refuse(field, 'too_many_decimals');
        }
        if (reading.v2 !== null && reading.v2 >= reading.v1)
            refuse('v2', 'diastolic_not_below_systolic');
    });
export type VitalReading = z.infer<typeof vitalReadingSchema>;

/** A patient's own target. `low2` and `high2` bound a second number. */
export const vitalTargetSchema = z.object({
    ...rowFields,
    type: z.enum(VITAL_TYPES),
    glucoseContext,
    low: optionalNumber,
    high: optionalNumber,
    low2: optionalNumber,
    high2: optionalNumber,
});
export type VitalTarget = z.infer<typeof vitalTargetSchema>;
