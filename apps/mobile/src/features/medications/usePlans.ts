import { assemblePlans, type MedPlan } from '@medication-reminder/core';
import { useMemo } from 'react';
import { useRecords, type RecordsStatus } from '../records';

export interface Plans {
    /** Oldest first, removed ones included, since their history still shows. */
    plans: MedPlan[];
    status: RecordsStatus;
    retry: () => void;
}

export function usePlans(): Plans {
    const { rows, status, retry } = useRecords('plan-revisions');
    const plans = useMemo(() => assemblePlans(rows), [rows]);
    return { plans, status, retry };
}
