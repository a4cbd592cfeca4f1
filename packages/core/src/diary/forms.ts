import { z } from 'zod';
import { noteSchema, toHalfWidth, wallClockSchema } from '../common';
import { fromWallClock, type WallClock } from '../time';
import {
    exerciseLogSchema,
    mealLogSchema,
    type ExerciseLog,
    type MealLog,
} from './schemas';

export interface MomentContext {
    timeZone: string;
    /** Read when the form is checked, not when it was opened. */
    now: () => Date;
    /** The instant of the entry that is being edited. */
    savedAt?: string;
}

/** Null until the person chooses a time. */
type ChosenMoment = WallClock | null;

export interface MealForm extends Pick<MealLog, 'mealType' | 'description'> {
    photo: string | null;
    at: ChosenMoment;
}
export type MealEntry = Omit<MealForm, 'at'> & { at: string };

export interface ExerciseForm extends Pick<
    ExerciseLog,
    'activity' | 'intensity'
> {
    minutes: string;
    at: ChosenMoment;
}
export type ExerciseEntry = Omit<ExerciseLog, 'id' | 'updatedAt' | 'timeZone'>;

function momentSchema({
    timeZone,
    now,
    savedAt,
}: MomentContext): z.ZodType<string, ChosenMoment> {
    return wallClockSchema.nullable().transform((chosen, context) => {
        if (!chosen) return savedAt ?? now().toISOString();
        const at = fromWallClock(chosen, timeZone);
        if (at <= now()) return at.toISOString();
        context.addIssue('in_future');
        return z.NEVER;
    });
}

const MINUTES = /^(\d+)\s*(?:m|mins?|minutes?|分鐘?)?$/i;

const typedMinutesSchema = z
    .string()
    .trim()
    .min(1, 'required')
    .transform((text) => Number(MINUTES.exec(toHalfWidth(text))?.[1]))
    .pipe(exerciseLogSchema.shape.minutes);

export function mealFormSchema(
    moment: MomentContext,
): z.ZodType<MealEntry, MealForm> {
    return z
        .object({
            mealType: mealLogSchema.shape.mealType,
            description: noteSchema.unwrap(),
            photo: z.string().nullable(),
            at: momentSchema(moment),
        })
        .refine(({ description, photo }) => description || photo, {
            path: ['description'],
            error: 'describe_meal',
        });
}

export function exerciseFormSchema(
    moment: MomentContext,
): z.ZodType<ExerciseEntry, ExerciseForm> {
    return exerciseLogSchema
        .pick({ activity: true, intensity: true })
        .extend({ minutes: typedMinutesSchema, at: momentSchema(moment) });
}
