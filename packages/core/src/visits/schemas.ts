import { z } from 'zod';
import {
    instantSchema,
    LIMITS,
    nameSchema,
    noteSchema,
    rowFields,
    textSchema,
    timeZoneSchema,
} from '../common';

export const VISIT_LEAD_MINUTES = [1440, 180, 60] as const;

export const visitSchema = z.object({
    ...rowFields,
    hospital: nameSchema,
    department: textSchema(LIMITS.nameLength).default(''),
    at: instantSchema,
    /** The hospital's clock. Without it, the visit shows on the patient's. */
    timeZone: timeZoneSchema.optional(),
    leadMinutes: z.literal(VISIT_LEAD_MINUTES).default(1440),
    notes: noteSchema,
    // Missed follows from the clock, so a visit put back as missed stays open.
    status: z
        .enum(['upcoming', 'attended', 'missed'])
        .overwrite((status) => (status === 'missed' ? 'upcoming' : status))
        .default('upcoming'),
});
export type Visit = z.infer<typeof visitSchema>;
