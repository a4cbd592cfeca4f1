import {
    dateSchema,
    LIMITS,
    readAmount,
    shiftDate,
    toHalfWidth,
    type DoseUnit,
    type TypedAmount,
} from '@medication-reminder/core';
import { hasAmountsByTime, type PlanValues } from './values';

const COUNTED = {
    minutes: /分鐘?$|min(?:ute)?s?$/i,
    hours: /個?小時$|h(?:ours?|rs?)?$/i,
    days: /[天日]$|days?$/i,
    months: /個?月$|months?$/i,
    dayOfMonth: /[號日]$|(?:st|nd|rd|th)$/i,
    doses: /次$|doses?$/i,
};
export type Counted = keyof typeof COUNTED;

/** `７`, `7 天` or `七天`. Null unless it is a whole number from 1 to `most`. */
export function readWhole(
    typed: string,
    counted: Counted,
    most: number,
): number | null {
    const read = readAmount(
        toHalfWidth(typed).trim().replace(COUNTED[counted], ''),
    );
    if (!read || read.unit || !Number.isInteger(read.amount)) return null;
    return read.amount >= 1 && read.amount <= most ? read.amount : null;
}

/** Chinese counts these with the words for tablets and puffs. */
const BORROWED_WORDS: Partial<Record<DoseUnit, RegExp>> = {
    capsule: /[顆粒]半?\s*$/,
    suppository: /[顆粒]半?\s*$/,
    spray: /下\s*$/,
};

/** An amount of a medicine that is known to be counted in `unit`. */
export function readAmountIn(
    typed: string,
    unit: DoseUnit | null,
): TypedAmount | null {
    const read = readAmount(typed);
    return read && unit && BORROWED_WORDS[unit]?.test(typed)
        ? { ...read, unit }
        : read;
}

export interface AmountField {
    /** Within the step. */
    path: 'amount' | `amounts.${number}`;
    text: string;
    times: string[];
}

/** The amount fields that a step shows. */
export function amountFieldsOf(
    values: PlanValues,
    step: number,
): AmountField[] {
    const { amount, amounts } = values.steps[step]!;
    return hasAmountsByTime(values)
        ? values.times.map((time, index) => ({
              path: `amounts.${index}`,
              text: amounts[index] ?? '',
              times: [time],
          }))
        : [{ path: 'amount', text: amount, times: [...new Set(values.times)] }];
}

/** Those of the amounts on show that can be read. */
export function typedAmounts(values: PlanValues): TypedAmount[] {
    return values.steps
        .flatMap((_, step) => amountFieldsOf(values, step))
        .flatMap(({ text }) => readAmountIn(text, values.unit) ?? []);
}

/** The first unit that was typed, or else the one that was chosen. */
export function unitOf(values: PlanValues): DoseUnit | null {
    return typedAmounts(values).find(({ unit }) => unit)?.unit ?? values.unit;
}

/** The first day of a taper's step, once the start and the earlier steps can be read. */
export function firstDateOf(
    { startDate, steps }: PlanValues,
    step: number,
): string | null {
    const days = steps
        .slice(0, step)
        .reduce(
            (sum, earlier) =>
                sum + (readWhole(earlier.days, 'days', LIMITS.stepDays) ?? NaN),
            0,
        );
    return dateSchema.safeParse(startDate).success && !Number.isNaN(days)
        ? shiftDate(startDate, days)
        : null;
}
