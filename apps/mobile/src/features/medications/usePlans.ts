import type { Load } from '@/lib/load';
import { sharedMemo } from '@/lib/sharedMemo';
import {
    assemblePlans,
    MINUTE,
    planAt,
    type MedPlan,
    type PlanFields,
} from '@medication-reminder/core';
import { useMemo } from 'react';
import { useRecords } from '../records';

export interface Plans extends Load {
    /** Oldest first, removed ones included, since their history still shows. */
    plans: MedPlan[];
}

// The core remembers what it works out by the plan's identity.
const plansOf = sharedMemo<MedPlan[]>();

export function usePlans(): Plans {
    const { rows, status, retry } = useRecords('plan-revisions');
    const plans = useMemo(
        () => plansOf(rows[0] ?? rows, rows, () => assemblePlans(rows)),
        [rows],
    );
    return { plans, status, retry };
}

/** Late enough to take in what was saved since `useNow` last ticked. */
export function freshNow(now: Date): Date {
    return new Date(now.getTime() + MINUTE);
}

/** Without an edit that waits for tomorrow, but with one saved since `useNow` last ticked. */
export function planInEffect(plan: MedPlan, now: Date): PlanFields {
    return planAt(plan, freshNow(now));
}
