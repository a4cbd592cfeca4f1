import { z } from 'zod';
import {
    dateSchema,
    FIRST_FORMAT,
    formatSchema,
    idSchema,
    instantSchema,
    LIMITS,
    nameSchema,
    rowFields,
    textSchema,
    timeOfDaySchema,
    timeZoneSchema,
} from '../common';
import { doseIdFor } from './ids';
import { medicineFields } from './medicine';
import { shapeFields } from './shapes';

export const EVERY_WEEKDAY = [1, 2, 3, 4, 5, 6, 7];

/** A plan's first revision holds every one of these. Never add to them. */
const requiredFields = {
    medicineId: idSchema.nullable(),
    /** Copied from the catalogue, so the name outlives a withdrawal. */
    medicineName: z.object({ name: nameSchema, nameZh: nameSchema }).nullable(),
    customName: nameSchema.nullable(),
    /** Empty only beside a course. */
    doseText: textSchema(LIMITS.nameLength),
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
};

/** Each is null until a revision sets it, so stored plans need not hold it. */
const optionalFields = { ...shapeFields, ...medicineFields };
type OptionalField = keyof typeof optionalFields;

export const REQUIRED_PLAN_FIELDS = z.object(requiredFields).keyof().options;
export const OPTIONAL_PLAN_FIELDS = z.object(optionalFields).keyof().options;

export const UNSET_PLAN_FIELDS = Object.fromEntries(
    OPTIONAL_PLAN_FIELDS.map((field) => [field, null]),
) as Record<OptionalField, null>;

const nullByDefault = Object.fromEntries(
    Object.entries<z.ZodNullable>(optionalFields).map(([field, schema]) => [
        field,
        schema.default(null),
    ]),
) as { [Field in OptionalField]: z.ZodDefault<(typeof optionalFields)[Field]> };

/** What a revision can change. A revision must not gain defaults. */
export const planFieldsSchema = z.object({
    ...requiredFields,
    ...optionalFields,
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
    /** The dose planned for `from` is due at `to` instead. */
    move: z.object({ from: instantSchema, to: instantSchema }).optional(),
    needs: formatSchema.optional(),
});
export type PlanRevision = z.infer<typeof planRevisionSchema>;

/** An app of the first format would ring these plans on the wrong days. */
export function formatOfRevision({ changes, move }: PlanRevision): number {
    const { course, monthly, startTime, doseCount } = changes;
    return course || monthly || startTime || doseCount || move
        ? 2
        : FIRST_FORMAT;
}

const { shape } = planFieldsSchema;

/** A plan's fields as last written, with the revisions that led there. */
export const medPlanSchema = planFieldsSchema
    .extend({
        ...rowFields,
        ...nullByDefault,
        doseText: shape.doseText.default(''),
        times: shape.times.default([]),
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
        /** The latest format that any of its revisions needs. */
        needs: formatSchema.optional(),
    })
    .superRefine((plan, context) => {
        const refuse = (field: keyof PlanFields, message: string): void =>
            context.addIssue({ code: 'custom', path: [field], message });
        if (!plan.medicineId && !plan.customName)
            refuse('medicineId', 'medicine_required');
        if (!plan.course && !plan.doseText) refuse('doseText', 'required');
        if (!plan.asNeeded && !plan.course && plan.times.length === 0)
            refuse('times', 'times_required');
        if (!plan.asNeeded && plan.weekdays.length === 0)
            refuse('weekdays', 'weekdays_required');
        if (plan.endDate && plan.endDate < plan.startDate)
            refuse('endDate', 'end_before_start');
        for (const field of ['course', 'monthly', 'doseCount'] as const)
            if (plan.asNeeded && plan[field]) refuse(field, 'not_as_needed');
        if (!plan.asNeeded && plan.asNeededLimit)
            refuse('asNeededLimit', 'only_as_needed');
        if (
            plan.monthly &&
            (plan.everyDays > 1 || plan.weekdays.length < EVERY_WEEKDAY.length)
        )
            refuse('monthly', 'two_rhythms');
    });
export type MedPlan = z.infer<typeof medPlanSchema>;

export const SKIP_REASONS = [
    'doctor',
    'unwell',
    'reading',
    'fasting',
    'ranOut',
    'forgot',
] as const;
export type SkipReason = (typeof SKIP_REASONS)[number];

/** A dose that a person recorded. Pending and missed are never stored. */
export const doseEventSchema = z
    .object({
        ...rowFields,
        planId: idSchema,
        scheduledAt: instantSchema,
        status: z.enum(['taken', 'skipped']),
        actedAt: instantSchema,
        doseText: nameSchema.nullable().default(null),
        /** What was really taken. Left out, it is what the plan said. */
        amount: shapeFields.amount.optional(),
        unit: medicineFields.unit.optional(),
        skipReason: z.enum(SKIP_REASONS).optional(),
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
    /** Counts only for doses that have no amount. */
    unitsPerDose: z.number().positive().max(LIMITS.amount).default(1),
});
export type Supply = z.infer<typeof supplySchema>;
