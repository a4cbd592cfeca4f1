import { useKeptState } from '@/lib/keptState';
import type { Load } from '@/lib/load';
import {
    groupByDay,
    rangeOfDates,
    shiftDate,
    spanEnding,
    type DiaryDay,
    type Row,
} from '@medication-reminder/core';
import { useToday } from '../clock/ownerClock';
import { useRecordOwner, useRecords } from '../records';
import type { DiaryTable } from './entries';

const WEEK = 7;

export interface DiaryWeek<Entry> extends Load {
    today: string;
    first: string;
    last: string;
    days: DiaryDay<Entry>[];
    /** Moves by whole weeks; negative is earlier. */
    turn(weeks: number): void;
}

/** Seven days of the record owner's entries, starting with those up to today. */
export function useDiaryWeek<Table extends DiaryTable>(
    table: Table,
): DiaryWeek<Row<Table>> {
    const { timeZone } = useRecordOwner();
    const today = useToday();
    const [offset, setOffset] = useKeptState(`week of ${table}`, 0);
    const { first, last } = spanEnding(shiftDate(today, offset * WEEK), WEEK);
    const { rows, status, retry } = useRecords(
        table,
        rangeOfDates(first, last, timeZone),
    );
    return {
        today,
        first,
        last,
        days: groupByDay(rows, timeZone),
        status,
        retry,
        turn: (weeks) => setOffset(offset + weeks),
    };
}
