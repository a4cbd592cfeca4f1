import { z } from 'zod';
import {
    dateSchema,
    idSchema,
    instantSchema,
    LIMITS,
    nameSchema,
    rowFields,
    timeOfDaySchema,
    timeZoneSchema,
} from '../common';
import { doseIdFor } from './ids';

export const EVERY_WEEKDAY = [1, 2, 3, 4, 5, 6, 7];

/** What a revision can change. A revision must not gain defaults. */
export const planFieldsSchema = z.object({
    medicineId: idSchema.nullable(),
    /** Copied from the catalogue, so the name outlives a withdrawal. */
    medicineName: z.object({ name: nameSchema, nameZh: nameSchema }).nullable(),
    customName: nameSchema.nullable(),
    doseText: nameSchema,
    asNeeded: z.boolean(),
    times: z
        .array(timeOfDaySchema)
        .max(LIMITS.timesPerDay, `too_many:${LIMITS.timesPerDay}`)
        .overwrite((times) => [...new Set(times)].sort()),
    weekdays: z
        .array(z.int().min(1).max(7))
        .max(7)
        .overwrite((days) => [...new Set(days)].sort()),
    /** Counted from `startDate`. */
    everyDays: z.int().min(1).max(365),
    startDate: dateSchema,
    endDate: dateSchema.nullable(),
    timeZone: timeZoneSchema,
    active: z.boolean(),
    removed: z.boolean(),
});
export type PlanFields = z.infer<typeof planFieldsSchema>;

/**
 * The stored form of a plan. The first revision has the plan's own id, holds
 * every field, and takes effect at the plan's `createdAt`.
 */
export const planRevisionSchema = z.object({
    ...rowFields,
    planId: idSchema,
    effectiveAt: instantSchema,
    changes: planFieldsSchema.partial(),
});
export type PlanRevision = z.infer<typeof planRevisionSchema>;

const { shape } = planFieldsSchema;

/** A plan's fields as last written, with the revisions that led there. */
export const medPlanSchema = planFieldsSchema
    .extend({
        ...rowFields,
        medicineId: shape.medicineId.default(null),
        medicineName: shape.medicineName.default(null),
        customName: shape.customName.default(null),
        asNeeded: shape.asNeeded.default(false),
        weekdays: shape.weekdays.default(EVERY_WEEKDAY),
        everyDays: shape.everyDays.default(1),
        endDate: shape.endDate.default(null),
        active: shape.active.default(true),
        removed: shape.removed.default(false),
        createdAt: instantSchema,
        /** Empty means that the fields above have held since `createdAt`. */
        revisions: z.array(planRevisionSchema).default([]),
    })
    .superRefine((plan, context) => {
        const refuse = (field: keyof PlanFields, message: string): void =>
            context.addIssue({ code: 'custom', path: [field], message });
        if (!plan.medicineId && !plan.customName)
            refuse('medicineId', 'medicine_required');
        if (!plan.asNeeded && plan.times.length === 0)
            refuse('times', 'times_required');
        if (!plan.asNeeded && plan.weekdays.length === 0)
            refuse('weekdays', 'weekdays_required');
        if (plan.endDate && plan.endDate < plan.startDate)
            refuse('endDate', 'end_before_start');
    });
export type MedPlan = z.infer<typeof medPlanSchema>;

/** A dose that a person recorded. Pending and missed are never stored. */
export const doseEventSchema = z
    .object({
        ...rowFields,
        planId: idSchema,
        scheduledAt: instantSchema,
        status: z.enum(['taken', 'skipped']),
        actedAt: instantSchema,
        doseText: shape.doseText.nullable().default(null),
        asNeeded: z.boolean().default(false),
    })
    .refine(
        (dose) =>
            dose.asNeeded ||
            dose.id === doseIdFor(dose.planId, dose.scheduledAt),
        {
            path: ['id'],
            error: 'wrong_dose_id',
            when: ({ issues }) => issues.length === 0,
        },
    );
export type DoseEvent = z.infer<typeof doseEventSchema>;

/** A plan's counted supply. Its id is the plan's. */
export const supplySchema = z.object({
    ...rowFields,
    count: z.number().min(0).max(100_000),
    countedAt: instantSchema,
    unitsPerDose: z.number().positive().max(1000),
});
export type Supply = z.infer<typeof supplySchema>;
