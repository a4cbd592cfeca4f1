import { api } from '@/api/client';
import { selectRows } from '@/database/selection';
import { listRecords } from '@/services/records';
import {
    DAY,
    SECOND,
    type AnyRow,
    type InstantRange,
    type TableName,
} from '@medication-reminder/core';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';
import type { RecordsResult } from './useRecords';

const REFRESH_EVERY = 30 * SECOND;
const NO_ROWS: AnyRow[] = [];

/** So that a range that ends now is not a new query every minute. */
function wholeDays({ from, to }: InstantRange): InstantRange {
    return {
        from: new Date(Math.floor(from.getTime() / DAY) * DAY),
        to: new Date(Math.ceil(to.getTime() / DAY) * DAY),
    };
}

/** Held in memory while on screen, and dropped when refused or offline. */
export function useSharedRecords(
    table: TableName,
    range: InstantRange | undefined,
    patientId: string | undefined,
): RecordsResult<AnyRow> {
    const days = range && wholeDays(range);
    const { data, isError, refetch } = useQuery({
        queryKey: ['shared', patientId, table, days],
        queryFn: patientId
            ? ({ signal }) =>
                  listRecords(api, table, { ...days, patientId }, { signal })
            : skipToken,
        select: useCallback(
            (rows: AnyRow[]) => selectRows(table, rows, range),
            [table, range],
        ),
        gcTime: 0,
        staleTime: 0,
        refetchInterval: REFRESH_EVERY,
    });
    const retry = useCallback(() => void refetch(), [refetch]);
    if (isError) return { rows: NO_ROWS, status: 'unavailable', retry };
    return { rows: data ?? NO_ROWS, status: data ? 'ready' : 'loading', retry };
}
