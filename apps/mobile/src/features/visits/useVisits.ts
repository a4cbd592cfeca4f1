import { useNow } from '@/lib/useNow';
import { splitVisits, type Visit } from '@medication-reminder/core';
import { useMemo } from 'react';
import { useRecords, type RecordsResult } from '../records';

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
