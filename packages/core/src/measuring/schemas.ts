import { z } from 'zod';
import {
    compareText,
    dateSchema,
    LIMITS,
    rowFields,
    timeOfDaySchema,
} from '../common';
import { EVERY_WEEKDAY } from '../doses/schemas';
import { MAIN_MEALS, VITAL_TYPES, VITALS } from '../vitals/definitions';
import { HOME_WEEK } from '../vitals/homeWeek';
import { addProblems } from '../vitals/schemas';
import { periodOf } from '../vitals/table';

/** `afterMeal` is the single reminder that a reading before a meal offers. */
export const MEASURING_KINDS = [
    'homeWeek',
    'pairs',
    'times',
    'afterMeal',
] as const;

const slotSchema = z.object({
    /** On the clock of wherever the patient is. */
    time: timeOfDaySchema,
    /** For glucose that is wanted before or after a meal. */
    around: z
        .object({
            meal: z.enum(MAIN_MEALS),
            context: z.enum(['beforeMeal', 'postMeal']),
        })
        .optional(),
});
export type MeasuringSlot = z.infer<typeof slotSchema>;

/** What the doctor asked the patient to measure, and when. */
export const measuringPlanSchema = z
    .object({
        ...rowFields,
        kind: z.enum(MEASURING_KINDS),
        type: z.enum(VITAL_TYPES),
        slots: z
            .array(slotSchema)
            .min(1, 'times_required')
            .max(LIMITS.timesPerDay, `too_many:${LIMITS.timesPerDay}`)
            .overwrite((slots) =>
                [...slots].sort((a, b) => compareText(a.time, b.time)),
            ),
        weekdays: z
            .array(z.int().min(1).max(7))
            .min(1, 'weekdays_required')
            .max(7)
            .default(EVERY_WEEKDAY),
        startDate: dateSchema,
        /** A 722 week ends after seven days without one. */
        endDate: dateSchema.nullable().default(null),
    })
    .superRefine(({ kind, type, slots, startDate, endDate }, context) => {
        const refuse = (field: string, reason: string): void =>
            addProblems(context, [{ field, reason }]);
        const times = slots.map(({ time }) => time);
        if (new Set(times).size < times.length)
            refuse('slots', 'time_repeated');
        if (endDate && endDate < startDate)
            refuse('endDate', 'end_before_start');
        if (slots.some(({ around }) => around) && !VITALS[type].contexts)
            refuse('type', 'not_expected');
        if (kind !== 'homeWeek') return;
        if (!VITALS[type].homeWeek) refuse('type', 'not_expected');
        if (
            `${times.map(periodOf).sort().reverse()}` !==
            `${HOME_WEEK.sittings}`
        )
            refuse('slots', 'morning_and_evening');
    });
export type MeasuringPlan = z.infer<typeof measuringPlanSchema>;
