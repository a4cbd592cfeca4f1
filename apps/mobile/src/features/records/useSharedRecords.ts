import { api } from '@/api/client';
import type { PageMemory } from '@/api/pages';
import { selectRows } from '@/database/selection';
import { listRecords } from '@/services/records';
import {
    DAY,
    MINUTE,
    SECOND,
    TABLES,
    type AnyRow,
    type InstantRange,
    type TableName,
} from '@medication-reminder/core';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';
import type { RecordOwner } from './owner';
import type { RecordsResult } from './useRecords';

// The patient's sync is what makes rows be read again: see `useCaughtUp`. This
// only keeps an open screen in their access history.
const REFRESH_EVERY = 30 * MINUTE;
const RETRY_EVERY = 10 * SECOND;
const NO_ROWS: AnyRow[] = [];

interface Held {
    rows: AnyRow[];
    memory: PageMemory;
    /** Where the last days begin. If it moved with the clock, both parts would be new. */
    cut: Date;
}

const dayOf = (at: Date | number, round = Math.floor): Date =>
    new Date(round(+at / DAY) * DAY);

/** So that a range that ends now is not a new query every minute. */
function wholeDays({ from, to }: InstantRange): InstantRange {
    return { from: dayOf(from), to: dayOf(to, Math.ceil) };
}

/** The last days apart from the rest, so that one new row fetches no months again. */
function partsOf(cut: Date, days?: InstantRange): Partial<InstantRange>[] {
    if (!days || cut <= days.from || cut >= days.to) return [days ?? {}];
    return [
        { from: days.from, to: cut },
        { from: cut, to: days.to },
    ];
}

/**
 * Held in memory while on screen, and dropped when refused or offline. A table
 * outside the owner's scopes is empty, and is not asked for.
 */
export function useSharedRecords(
    table: TableName,
    range: InstantRange | undefined,
    { id, scopes }: RecordOwner,
): RecordsResult<AnyRow> {
    const isShared = scopes?.some((scope) => scope === TABLES[table].scope);
    const patientId = isShared ? id : undefined;
    const days = range && wholeDays(range);
    const { data, isError, refetch } = useQuery({
        queryKey: ['shared', patientId, table, days],
        queryFn: patientId
            ? async ({ client, queryKey, signal }): Promise<Held> => {
                  const { memory = new Map(), cut = dayOf(Date.now() - DAY) } =
                      client.getQueryData<Held>(queryKey) ?? {};
                  const parts = await Promise.all(
                      partsOf(cut, days).map((part) =>
                          listRecords(
                              api,
                              table,
                              { ...part, patientId },
                              { signal, memory },
                          ),
                      ),
                  );
                  return { rows: parts.flat(), memory, cut };
              }
            : skipToken,
        select: useCallback(
            ({ rows }: Held) => selectRows(table, rows, range),
            [table, range],
        ),
        gcTime: 0,
        staleTime: Infinity,
        // Rows can outlast their screen for a moment, and the next one starts from a later sync.
        refetchOnMount: 'always',
        refetchInterval: ({ state }) =>
            state.error ? RETRY_EVERY : REFRESH_EVERY,
    });
    const retry = useCallback(
        () => void (isShared && refetch()),
        [isShared, refetch],
    );
    if (isError) return { rows: NO_ROWS, status: 'unavailable', retry };
    const status = data || !isShared ? 'ready' : 'loading';
    return { rows: data ?? NO_ROWS, status, retry };
}
