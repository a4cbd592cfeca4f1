import { z } from 'zod';
import { compareText, LIMITS, timeOfDaySchema } from '../common';

// The schedules that a plan's flat fields cannot spell.

function countUpTo(most: number, reason: string): z.ZodInt {
    const error = `${reason}:${most}`;
    return z.int(error).min(1, error).max(most, error);
}

export const amountSchema = z
    .number('invalid_amount')
    .positive('amount_zero')
    .max(LIMITS.amount, `amount_too_large:${LIMITS.amount}`);

const stepSchema = z.object({
    /** Null goes on for good. */
    days: countUpTo(LIMITS.stepDays, 'invalid_days').nullable(),
    /** None makes the step a rest. */
    doses: z
        .array(z.object({ time: timeOfDaySchema, amount: amountSchema }))
        .max(LIMITS.timesPerDay, `too_many:${LIMITS.timesPerDay}`)
        .overwrite((doses) =>
            [...doses].sort((a, b) => compareText(a.time, b.time)),
        )
        .refine(
            (doses) =>
                new Set(doses.map(({ time }) => time)).size === doses.length,
            'time_repeated',
        ),
});
export type CourseStep = z.infer<typeof stepSchema>;

/** Day one is the plan's `startDate`. */
export const courseSchema = z
    .object({
        steps: z
            .array(stepSchema)
            .max(LIMITS.courseSteps, `too_many:${LIMITS.courseSteps}`),
        repeats: z.boolean().default(false),
    })
    .superRefine(({ steps, repeats }, context) => {
        const refuse = (message: string, ...path: (string | number)[]): void =>
            context.addIssue({ code: 'custom', path, message });
        const doses = steps.flatMap((step) => step.doses).length;
        if (doses === 0) refuse('course_without_doses', 'steps');
        if (doses > LIMITS.courseDoses)
            refuse(`too_many:${LIMITS.courseDoses}`, 'steps');
        const endless = steps.findIndex(({ days }) => days === null);
        if (endless >= 0 && (repeats || endless < steps.length - 1))
            refuse('step_never_ends', 'steps', endless, 'days');
    });
export type Course = z.infer<typeof courseSchema>;

export const shapeFields = {
    /** Of each dose of a plan without a course. `doseText` says it in words. */
    amount: amountSchema.nullable(),
    /** Stands in place of `times`, `doseText` and `amount`. */
    course: courseSchema.nullable(),
    /** Months count from `startDate`'s, and a shorter one uses its last day. */
    monthly: z
        .object({
            day: countUpTo(31, 'invalid_day_of_month'),
            every: countUpTo(24, 'invalid_months').default(1),
        })
        .nullable(),
    /** No dose falls earlier on `startDate`. */
    startTime: timeOfDaySchema.nullable(),
    /** The plan ends after this many of its doses, counted from `startDate`. */
    doseCount: countUpTo(LIMITS.doseCount, 'invalid_dose_count').nullable(),
    /** As the bag says. The app has no limit of its own. */
    asNeededLimit: z
        .object({
            amount: amountSchema,
            minutes: countUpTo(31 * 24 * 60, 'invalid_minutes'),
        })
        .nullable(),
};
