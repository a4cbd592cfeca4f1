import { z } from 'zod';
import {
    instantSchema,
    nameSchema,
    noteSchema,
    rowFields,
    timeZoneSchema,
} from '../common';

export const MEAL_TYPES = ['breakfast', 'lunch', 'dinner', 'snack'] as const;
export const INTENSITIES = ['light', 'moderate', 'vigorous'] as const;

/** Where it happened. An entry without one follows its owner's clock. */
const timeZone = timeZoneSchema.optional();

/** Has no photo field: a photo is a file on the device, named by the id. */
export const mealLogSchema = z.object({
    ...rowFields,
    mealType: z.enum(MEAL_TYPES),
    description: noteSchema,
    at: instantSchema,
    timeZone,
});
export type MealLog = z.infer<typeof mealLogSchema>;

export const exerciseLogSchema = z.object({
    ...rowFields,
    activity: nameSchema,
    minutes: z
        .int('invalid_minutes')
        .min(1, 'invalid_minutes')
        .max(1440, 'invalid_minutes'),
    intensity: z.enum(INTENSITIES),
    at: instantSchema,
    timeZone,
});
export type ExerciseLog = z.infer<typeof exerciseLogSchema>;
