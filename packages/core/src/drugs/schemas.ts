import { z } from 'zod';
import { LIMITS, textSchema, toHalfWidth } from '../common';

export const DRUG_CODE = /^[A-Z][A-Z\d]{9}$/;
const MOST_CODES = 200;

/** A product of the national drug table, in the table's own words. */
export const drugSchema = z.object({
    code: z.string(),
    name: z.string(),
    nameZh: z.string(),
    /** Each with its strength, joined by `+`. */
    ingredients: z.string(),
    form: z.string(),
    /** It comes from the sample of local mode, and not from an imported table. */
    sample: z.boolean(),
});
export type Drug = z.infer<typeof drugSchema>;

export const drugSearchSchema = z
    .object({
        text: textSchema(LIMITS.nameLength).optional(),
        codes: z
            .array(
                textSchema(LIMITS.nameLength).overwrite((code) =>
                    toHalfWidth(code).toUpperCase(),
                ),
            )
            .max(MOST_CODES, `too_many:${MOST_CODES}`)
            .optional(),
    })
    .refine(
        ({ text, codes }) => (text === undefined) !== (codes === undefined),
        'text_or_codes',
    );
export type DrugSearch = z.infer<typeof drugSearchSchema>;
