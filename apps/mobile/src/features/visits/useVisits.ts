import { useNow } from '@/lib/useNow';
import {
    splitVisits,
    visitStatus,
    type LastSync,
    type Visit,
} from '@medication-reminder/core';
import { useMemo } from 'react';
import { useRecords, type RecordsResult } from '../records';

export type VisitState = Visit['status'] | 'unconfirmed' | 'noWord';

/** What a screen says of a visit. A viewer sees it missed only once the patient's phone did. */
export function visitState(
    visit: Visit,
    now: Date,
    lastSyncAt: LastSync,
): VisitState {
    const status = visitStatus(visit, now);
    if (status === 'attended' || new Date(visit.at) > now) return status;
    if (lastSyncAt === undefined)
        return status === 'missed' ? status : 'unconfirmed';
    return lastSyncAt && visitStatus(visit, new Date(lastSyncAt)) === 'missed'
        ? 'missed'
        : 'noWord';
}

export function useVisits(): RecordsResult<Visit> &
    ReturnType<typeof splitVisits> {
    const now = useNow();
    const records = useRecords('visits');
    const split = useMemo(
        () => splitVisits(records.rows, now),
        [records.rows, now],
    );
    return { ...records, ...split };
}
