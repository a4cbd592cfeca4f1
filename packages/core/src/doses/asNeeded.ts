import { MINUTE } from '../time';
import { doseTime, type RecordedDose } from './listDoses';
import type { MedPlan } from './schemas';
import { planAt } from './timeline';

export interface AsNeededUse {
    /** The amount taken within the limit's minutes. */
    used: number;
    limit: NonNullable<MedPlan['asNeededLimit']>;
    reached: boolean;
}

/**
 * What was taken in the limit's minutes up to `at`, both ends included. Null
 * if the bag gave no limit. A dose that has no amount counts as one.
 */
export function asNeededUse(
    plan: MedPlan,
    recorded: readonly RecordedDose[],
    at: Date,
): AsNeededUse | null {
    const { asNeededLimit: limit, amount: usual } = planAt(plan, at);
    if (!limit) return null;
    const total = recorded
        .filter((row) => {
            if (row.planId !== plan.id || row.status !== 'taken') return false;
            const age = at.getTime() - doseTime(row);
            return age >= 0 && age <= limit.minutes * MINUTE;
        })
        .reduce((sum, { amount }) => sum + (amount ?? usual ?? 1), 0);
    // Tenths of a millilitre do not add up exactly in binary.
    const used = Number(total.toFixed(6));
    return { used, limit, reached: used >= limit.amount };
}
