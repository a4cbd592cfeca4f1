import {
    dateSchema,
    EVERY_WEEKDAY,
    formOf,
    LIMITS,
    medPlanSchema,
    planFieldsSchema,
    shiftDate,
    type MedicineForm,
    type MedPlan,
    type PlanFields,
} from '@medication-reminder/core';
import { z } from 'zod';
import type { SupplyCount } from '../supplies';
import { readDosing, type Dosing } from './readDosing';
import { Reader, type Problem } from './reader';
import { readSupply } from './readSupply';
import { amountFieldsOf } from './typed';
import { MINUTES_IN, type PlanValues } from './values';

const editedSchema = planFieldsSchema.omit({
    active: true,
    removed: true,
    timeZone: true,
});
export type EditedFields = z.infer<typeof editedSchema>;

export interface PlanEntry {
    fields: EditedFields;
    supply: SupplyCount | null;
}

const { everyDays, monthly, asNeededLimit } = planFieldsSchema.shape;
const MONTHLY = monthly.unwrap().shape;
const MOST_LIMIT_MINUTES = asNeededLimit.unwrap().shape.minutes.maxValue!;

/** "After breakfast" is only a time of day for these. */
const APART_FROM_MEALS: (MedicineForm | null)[] = [
    'inhaler',
    'eyeDrops',
    'drops',
    'spray',
    'patch',
    'cream',
    'suppository',
];

function mealOf(
    values: PlanValues,
    { unit }: Pick<Dosing, 'unit'>,
): PlanFields['meal'] {
    const isApart =
        values.pattern === 'asNeeded' ||
        values.pattern === 'hourly' ||
        APART_FROM_MEALS.includes(formOf({ form: values.form, unit }));
    return values.mealFollowsTimes && isApart ? null : values.meal;
}

function readLimit(
    values: PlanValues,
    { unit }: Dosing,
    reader: Reader,
): PlanFields['asNeededLimit'] {
    const { limitAmount, limitWithin, limitSpan } = values;
    if (!limitAmount.trim() && !limitWithin.trim()) return null;
    const minutes = MINUTES_IN[limitSpan];
    return {
        amount: reader.amount('limitAmount', limitAmount, unit),
        minutes:
            minutes *
            reader.whole(
                'limitWithin',
                limitWithin,
                limitSpan,
                MOST_LIMIT_MINUTES / minutes,
            ),
    };
}

function readEndDate(
    { forDays, startDate, endDate }: PlanValues,
    reader: Reader,
): string | null {
    if (forDays === null) return endDate;
    const days = reader.whole('forDays', forDays, 'days', LIMITS.stepDays);
    return dateSchema.safeParse(startDate).success
        ? shiftDate(startDate, days - 1)
        : null;
}

function readFields(values: PlanValues, reader: Reader): EditedFields {
    const {
        medicine,
        form,
        look,
        drug,
        pattern,
        startDate,
        monthDay,
        doseCount,
    } = values;
    const dosing = readDosing(values, reader);
    const asNeeded = pattern === 'asNeeded';
    if (dosing.course && !dosing.unit && values.needsUnit)
        reader.refuse('unit', 'unit_required');
    return {
        ...medicine,
        ...dosing,
        form,
        look,
        drug,
        strength: values.strength.trim() || null,
        purpose: values.purpose.trim() || null,
        instructions: values.instructions.trim() || null,
        meal: mealOf(values, dosing),
        asNeeded,
        asNeededLimit: asNeeded ? readLimit(values, dosing, reader) : null,
        weekdays: values.weekdays ?? EVERY_WEEKDAY,
        everyDays: reader.whole(
            'everyDays',
            values.everyDays ?? '1',
            'days',
            everyDays.maxValue!,
        ),
        monthly:
            monthDay === null
                ? null
                : {
                      day: reader.whole(
                          'monthDay',
                          monthDay,
                          'dayOfMonth',
                          MONTHLY.day.maxValue!,
                      ),
                      every: reader.whole(
                          'everyMonths',
                          values.everyMonths,
                          'months',
                          MONTHLY.every.unwrap().maxValue!,
                      ),
                  },
        startDate,
        startTime: pattern === 'hourly' ? values.firstTime : null,
        endDate: readEndDate(values, reader),
        doseCount:
            doseCount === null
                ? null
                : reader.whole(
                      'doseCount',
                      doseCount,
                      'doses',
                      LIMITS.doseCount,
                  ),
    };
}

const FIELD_OF: Record<string, keyof PlanValues> = {
    medicineId: 'medicine',
    medicineName: 'medicine',
    customName: 'medicine',
    drug: 'medicine',
    startTime: 'firstTime',
    course: 'times',
};

/** The core's refusals, each at the field that can mend it. */
function noteIssues(
    issues: z.core.$ZodIssue[],
    values: PlanValues,
    reader: Reader,
): void {
    const firstAmount = `steps.0.${amountFieldsOf(values, 0)[0]!.path}`;
    for (const { path, message } of issues) {
        const field = String(path[0]);
        if (message === 'course_without_doses') {
            if (values.times.length > 0) reader.refuse(firstAmount, message);
        } else if (field === 'doseText') reader.refuse(firstAmount, message);
        else if (field === 'course' && message.startsWith('too_many'))
            reader.refuse(
                'times',
                message.replace('too_many', 'too_many_doses'),
            );
        else reader.refuse(FIELD_OF[field] ?? field, message);
    }
}

const UNSAVED_ID = '00000000-0000-4000-8000-000000000000';

interface Reading {
    /** The plan that these values would start now. Null while any of them is wrong. */
    plan: MedPlan | null;
    supply: SupplyCount | null;
    problems: Problem[];
}

function readPlan(values: PlanValues, now: Date, timeZone: string): Reading {
    const reader = new Reader();
    const fields = readFields(values, reader);
    const stamp = now.toISOString();
    const row = { id: UNSAVED_ID, createdAt: stamp, updatedAt: stamp };
    const { data, error } = medPlanSchema.safeParse({
        ...fields,
        ...row,
        timeZone,
    });
    noteIssues(error?.issues ?? [], values, reader);
    const supply = readSupply(values, fields, reader);
    const { problems } = reader;
    return { plan: problems.length === 0 ? data! : null, supply, problems };
}

/** What the values say so far, right or wrong. */
export function fieldsOf(values: PlanValues): EditedFields {
    return readFields(values, new Reader());
}

/** For the preview, which waits only for the schedule. Null while that is not valid. */
export function previewPlan(
    values: PlanValues,
    now: Date,
    timeZone: string,
): MedPlan | null {
    const medicine = { ...values.medicine, customName: '?' };
    return readPlan({ ...values, medicine, count: '' }, now, timeZone).plan;
}

export const planFormSchema = z
    .custom<PlanValues>()
    .transform((values, context): PlanEntry => {
        const { plan, supply, problems } = readPlan(values, new Date(), 'UTC');
        for (const { path, message } of problems)
            context.addIssue({
                code: 'custom',
                path: path.split('.'),
                message,
            });
        return plan ? { fields: editedSchema.parse(plan), supply } : z.NEVER;
    });
