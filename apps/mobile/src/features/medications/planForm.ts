import {
    EVERY_WEEKDAY,
    medPlanSchema,
    planFieldsSchema,
    supplySchema,
    toHalfWidth,
    toWallClock,
    type MedPlan,
    type PlanFields,
} from '@medication-reminder/core';
import { z } from 'zod';
import type { PlanMedicine } from './names';
import type { SupplyCount, SupplyLevel } from './supplies';

export const REPEATS = ['daily', 'weekdays', 'interval', 'asNeeded'] as const;

export const USUAL_TIMES = [
    { name: 'beforeBreakfast', time: '07:00' },
    { name: 'breakfast', time: '08:00' },
    { name: 'lunch', time: '13:00' },
    { name: 'dinner', time: '19:00' },
    { name: 'bedtime', time: '22:00' },
] as const;

/** The editor's fields as they are typed. */
export interface PlanValues {
    medicine: PlanMedicine;
    doseText: string;
    repeat: (typeof REPEATS)[number];
    weekdays: number[];
    everyDays: string;
    times: string[];
    startDate: string;
    /** Null without an end; empty while it is still to be picked. */
    endDate: string | null;
    count: string;
    unitsPerDose: string;
}

export interface PlanEntry {
    /** Without `active`, `removed` and `timeZone`, which the editor leaves alone. */
    fields: z.infer<typeof editedFields>;
    supply: SupplyCount | null;
}

const AMOUNT = /^(\d+(?:[.,]\d{1,2})?|\.\d{1,2})\s*(?:顆|粒|錠|包)?$/;

/** NaN unless it is plainly one number, so that `1,200` is never 1.2. */
function readAmount(typed: string): number {
    const text = toHalfWidth(typed).replace(/^(?:半|½|1\/2)(?!\d)/, '0.5');
    return Number(AMOUNT.exec(text)?.[1]?.replace(',', '.'));
}

/** `2 顆` or `2 tablets` gives 2. `500 mg` or a bare `500` counts no tablets. */
export function unitsInDose(doseText: string): string {
    const counted = /^(.+?)\s*(?:顆|粒|錠|包|tablets?|capsules?)$/i.exec(
        doseText.trim().replace(/^half a/i, '0.5'),
    );
    return String(readAmount(counted?.[1] ?? '') || '');
}

function amountSchema(limits: z.ZodNumber): z.ZodType<number, string> {
    const most = limits.maxValue ?? Infinity;
    return z
        .string()
        .trim()
        .min(1, 'required')
        .transform(readAmount)
        .pipe(z.number('invalid_amount').max(most, `amount_too_large:${most}`))
        .refine(
            (amount) => amount > 0 || limits.safeParse(0).success,
            'amount_zero',
        );
}

export const supplyFormSchema = z.object({
    count: amountSchema(supplySchema.shape.count),
    unitsPerDose: amountSchema(supplySchema.shape.unitsPerDose.unwrap()),
});

export function supplyValuesOf(
    level?: SupplyLevel,
): Pick<PlanValues, keyof SupplyCount> {
    return {
        count: String(level?.left ?? ''),
        unitsPerDose: String(level?.unitsPerDose ?? ''),
    };
}

export function blankValues(
    now: Date,
    timeZone: string,
    medicine: PlanMedicine = {
        medicineId: null,
        medicineName: null,
        customName: null,
    },
): PlanValues {
    return {
        medicine,
        doseText: '',
        repeat: 'daily',
        weekdays: EVERY_WEEKDAY,
        everyDays: '2',
        times: [],
        startDate: toWallClock(now, timeZone).date,
        endDate: null,
        ...supplyValuesOf(),
    };
}

function repeatOf(plan: PlanFields): PlanValues['repeat'] {
    if (plan.asNeeded) return 'asNeeded';
    if (plan.everyDays > 1) return 'interval';
    return plan.weekdays.length < EVERY_WEEKDAY.length ? 'weekdays' : 'daily';
}

export function valuesOf(plan: PlanFields, level?: SupplyLevel): PlanValues {
    const { medicineId, medicineName, customName } = plan;
    const { doseText, weekdays, times, startDate, endDate } = plan;
    return {
        medicine: { medicineId, medicineName, customName },
        doseText,
        repeat: repeatOf(plan),
        weekdays,
        everyDays: String(Math.max(2, plan.everyDays)),
        times,
        startDate,
        endDate,
        ...supplyValuesOf(level),
    };
}

function fieldsOf(values: PlanValues): PlanEntry['fields'] {
    const { medicine, doseText, repeat, weekdays, startDate, endDate } = values;
    const asNeeded = repeat === 'asNeeded';
    return {
        ...medicine,
        doseText,
        asNeeded,
        times: asNeeded ? [] : values.times,
        weekdays,
        everyDays: repeat === 'interval' ? readAmount(values.everyDays) : 1,
        startDate,
        endDate,
    };
}

const UNSAVED_ID = '00000000-0000-4000-8000-000000000000';

/** The plan that these fields would start now, checked by the core's rules. */
function parsePlan(
    fields: PlanEntry['fields'],
    now: Date,
    timeZone: string,
): z.ZodSafeParseResult<MedPlan> {
    const stamp = now.toISOString();
    const row = { id: UNSAVED_ID, createdAt: stamp, updatedAt: stamp };
    return medPlanSchema.safeParse({ ...fields, ...row, timeZone });
}

/** For the preview, which does not wait for a name and a dose. Null while the schedule is not valid. */
export function previewPlan(
    values: PlanValues,
    now: Date,
    timeZone: string,
): MedPlan | null {
    const fields = { ...fieldsOf(values), customName: '?', doseText: '?' };
    return parsePlan(fields, now, timeZone).data ?? null;
}

const MEDICINE_FIELDS = ['medicineId', 'medicineName', 'customName'];
const editedFields = planFieldsSchema.pick({
    medicineId: true,
    medicineName: true,
    customName: true,
    doseText: true,
    asNeeded: true,
    times: true,
    weekdays: true,
    everyDays: true,
    startDate: true,
    endDate: true,
});

function atItsField({ path, message }: z.core.$ZodIssue): {
    path: string[];
    message: string;
} {
    const field = String(path[0]);
    const longest = planFieldsSchema.shape.everyDays.maxValue;
    return {
        path: [MEDICINE_FIELDS.includes(field) ? 'medicine' : field],
        message:
            field === 'everyDays' ? `invalid_interval:${longest}` : message,
    };
}

export const planFormSchema = z
    .custom<PlanValues>()
    .transform((values, context): PlanEntry => {
        const plan = parsePlan(fieldsOf(values), new Date(), 'UTC');
        const supply = values.count.trim()
            ? supplyFormSchema.safeParse({
                  count: values.count,
                  unitsPerDose:
                      values.unitsPerDose.trim() ||
                      unitsInDose(values.doseText),
              })
            : undefined;
        for (const error of [plan.error, supply?.error])
            for (const issue of error?.issues ?? [])
                context.addIssue({ code: 'custom', ...atItsField(issue) });
        return plan.data
            ? {
                  fields: editedFields.parse(plan.data),
                  supply: supply?.data ?? null,
              }
            : z.NEVER;
    });
