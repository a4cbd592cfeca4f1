import { z } from 'zod';
import { LIMITS, nameSchema, textSchema } from '../common';

// What tells one medicine from another. None of it moves a dose.

export const DOSE_UNITS = [
    'tablet',
    'capsule',
    'sachet',
    'ml',
    'mg',
    'unit',
    'puff',
    'spray',
    'drop',
    'patch',
    'application',
    'injection',
    'suppository',
] as const;
export type DoseUnit = (typeof DOSE_UNITS)[number];

export const MEDICINE_FORMS = [
    'tablet',
    'capsule',
    'sublingual',
    'powder',
    'liquid',
    'injection',
    'inhaler',
    'eyeDrops',
    'drops',
    'spray',
    'patch',
    'cream',
    'suppository',
] as const;
export type MedicineForm = (typeof MEDICINE_FORMS)[number];

export const MEAL_TIMINGS = [
    'before',
    'with',
    'after',
    'emptyStomach',
] as const;
export type MealTiming = (typeof MEAL_TIMINGS)[number];

export const PILL_SHAPES = [
    'round',
    'oval',
    'oblong',
    'capsule',
    'triangle',
    'square',
    'pentagon',
    'hexagon',
] as const;
export type PillShape = (typeof PILL_SHAPES)[number];

export const PILL_COLORS = [
    'white',
    'yellow',
    'orange',
    'pink',
    'red',
    'brown',
    'green',
    'blue',
    'purple',
    'grey',
] as const;
export type PillColor = (typeof PILL_COLORS)[number];

export const lookSchema = z.object({
    /** Null for what is no pill: it is drawn as its form. */
    shape: z.enum(PILL_SHAPES).nullable().default(null),
    color: z.enum(PILL_COLORS),
});
export type Look = z.infer<typeof lookSchema>;

export const medicineFields = {
    unit: z.enum(DOSE_UNITS, 'unknown_unit').nullable(),
    strength: nameSchema.nullable(),
    form: z.enum(MEDICINE_FORMS).nullable(),
    meal: z.enum(MEAL_TIMINGS).nullable(),
    purpose: nameSchema.nullable(),
    /** In the bag's words. */
    instructions: textSchema(LIMITS.noteLength).min(1, 'required').nullable(),
    look: lookSchema.nullable(),
    /** From the national drug table, if the medicine was found there. */
    drug: z
        .object({
            code: nameSchema,
            ingredients: textSchema(LIMITS.noteLength),
        })
        .nullable(),
};

const FORM_OF_UNIT: Partial<Record<DoseUnit, MedicineForm>> = {
    tablet: 'tablet',
    capsule: 'capsule',
    sachet: 'powder',
    unit: 'injection',
    injection: 'injection',
    puff: 'inhaler',
    spray: 'spray',
    drop: 'drops',
    patch: 'patch',
    application: 'cream',
    suppository: 'suppository',
};

/** The form that was given, or else the one that the unit implies. */
export function formOf({
    form,
    unit,
}: {
    form: MedicineForm | null;
    unit: DoseUnit | null;
}): MedicineForm | null {
    return form ?? (unit && FORM_OF_UNIT[unit]) ?? null;
}
