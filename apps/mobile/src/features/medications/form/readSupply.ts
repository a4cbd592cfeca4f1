import {
    readAmount,
    supplySchema,
    type DoseUnit,
} from '@medication-reminder/core';
import { z } from 'zod';
import type { SupplyCount } from '../supplies';
import type { Dosing } from './readDosing';
import { Reader } from './reader';
import type { PlanValues } from './values';

const COUNT_LIMITS = { zero: true, most: supplySchema.shape.count.maxValue! };

/** Only a dose that is mere text leaves open how much of the supply it uses. */
export function asksUnitsPerDose({ amount, doseText }: Dosing): boolean {
    return amount === null && !!doseText.trim();
}

/** Null if she counts none. */
export function readSupply(
    values: PlanValues,
    dosing: Dosing,
    reader: Reader,
): SupplyCount | null {
    if (!values.count.trim()) return null;
    return {
        count: reader.amount('count', values.count, dosing.unit, COUNT_LIMITS),
        unitsPerDose: asksUnitsPerDose(dosing)
            ? reader.amount('unitsPerDose', values.unitsPerDose, null)
            : // For the doses from before it had an amount, and for an app that knows none.
              (dosing.amount ?? (readAmount(values.unitsPerDose)?.amount || 1)),
    };
}

/** A new count alone. */
export function recountSchema(
    unit: DoseUnit | null,
): z.ZodType<{ count: number }, { count: string }> {
    return z.object({
        count: z.string().transform((typed, context) => {
            const reader = new Reader();
            const count = reader.amount('count', typed, unit, COUNT_LIMITS);
            for (const { message } of reader.problems)
                context.addIssue(message);
            return count;
        }),
    });
}
