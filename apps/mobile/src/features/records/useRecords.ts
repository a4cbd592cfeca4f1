import type { Load } from '@/lib/load';
import type { InstantRange, Row, TableName } from '@medication-reminder/core';
import { useMemo } from 'react';
import { useRecordOwner } from './owner';
import { useOwnRecords } from './useOwnRecords';
import { useSharedRecords } from './useSharedRecords';

export interface RecordsResult<Item> extends Load {
    /**
     * Oldest first. The same array while nothing in the range has changed.
     * Unless `ready`, they are only those at hand.
     */
    rows: Item[];
}

function useStableRange(range?: InstantRange): InstantRange | undefined {
    const from = range?.from.getTime();
    const to = range?.to.getTime();
    return useMemo(
        () =>
            from === undefined || to === undefined
                ? undefined
                : { from: new Date(from), to: new Date(to) },
        [from, to],
    );
}

/** The record owner's rows: one's own from the device, others' online. */
export function useRecords<Table extends TableName>(
    table: Table,
    range?: InstantRange,
): RecordsResult<Row<Table>> {
    const owner = useRecordOwner();
    // Always the same hook, since no component moves in or out of `SharedRecords`.
    const useRows = owner.readOnly ? useSharedRecords : useOwnRecords;
    return useRows(table, useStableRange(range), owner) as RecordsResult<
        Row<Table>
    >;
}
