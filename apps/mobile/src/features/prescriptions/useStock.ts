import type { Load } from '@/lib/load';
import { PRESCRIPTION_LIMITS } from '@medication-reminder/core';
import { usePlans, useSupplies, type SupplyCount } from '../medications';
import { useRecords, type RecordEdit } from '../records';
import { saveAndTell } from '../records/saveAndTell';
import { undoOf, type Before } from './undo';

export interface Stock extends Before, Load {
    /** What is likely left of the plan's supply, with `total` more. */
    restocked(planId: string, total: number): SupplyCount;
    /** All or nothing, with one Undo. */
    save(edits: RecordEdit[], message: string): Promise<boolean>;
}

/** Her plans, supplies and prescriptions, for whatever changes them together. */
export function useStock(): Stock {
    const { plans, ...load } = usePlans();
    const levels = useSupplies(plans);
    const before = {
        plans,
        supplies: useRecords('supplies').rows,
        prescriptions: useRecords('prescriptions').rows,
    };
    return {
        ...before,
        ...load,
        restocked(planId, total) {
            const count = total + (levels.get(planId)?.likelyLeft ?? 0);
            return {
                count: Math.min(
                    PRESCRIPTION_LIMITS.total,
                    Number(count.toFixed(3)),
                ),
                unitsPerDose:
                    before.supplies.find(({ id }) => id === planId)
                        ?.unitsPerDose ?? 1,
            };
        },
        save: (edits, message) =>
            saveAndTell(edits, message, () => undoOf(edits, before)),
    };
}
