import { z } from 'zod';
import { dateSchema, idSchema, rowFields, timeZoneSchema } from '../common';

export const PRESCRIPTION_LIMITS = {
    drugs: 60,
    /** Of one pick-up. The rule says 30, and a long journey may get 90 at once. */
    days: 120,
    refills: 5,
    total: 100_000,
} as const;

const refillSchema = z.object({
    /** The window on the paper, both days included. Null follows the rule. */
    printed: z
        .object({ first: dateSchema, last: dateSchema })
        .refine(({ first, last }) => first <= last, {
            path: ['last'],
            error: 'end_before_start',
        })
        .nullable()
        .default(null),
    collectedOn: dateSchema.nullable().default(null),
});
export type Refill = z.infer<typeof refillSchema>;

/** What is kept of a prescription. It names neither a person nor a diagnosis. */
export const prescriptionSchema = z.object({
    ...rowFields,
    /** Of the visit, when the first supply was collected. */
    date: dateSchema,
    timeZone: timeZoneSchema,
    /** How long one pick-up lasts. */
    days: z.int().min(1).max(PRESCRIPTION_LIMITS.days),
    items: z
        .array(
            z.object({
                planId: idSchema,
                /** What one pick-up adds to the plan's supply, if that is known. */
                total: z
                    .number()
                    .positive()
                    .max(PRESCRIPTION_LIMITS.total)
                    .nullable()
                    .default(null),
            }),
        )
        .max(PRESCRIPTION_LIMITS.drugs),
    /** The pick-ups after the first. An ordinary prescription has none. */
    refills: z.array(refillSchema).max(PRESCRIPTION_LIMITS.refills).default([]),
});
export type Prescription = z.infer<typeof prescriptionSchema>;
