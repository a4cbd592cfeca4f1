import { parseBirthYear, profileInputSchema } from '@medication-reminder/core';
import { z } from 'zod';

const [, patientSchema] = profileInputSchema.options;

/** The server's rules for a patient, with the birth year as it is typed. */
export const patientFormSchema = patientSchema
    .omit({ role: true, timeZone: true, previous: true })
    .extend({
        birthYear: z.string().transform((typed, context) => {
            const parsed = parseBirthYear(typed, new Date().getFullYear());
            if (parsed.ok) return parsed.year;
            context.addIssue({ code: 'custom', message: parsed.reason });
            return z.NEVER;
        }),
    });
