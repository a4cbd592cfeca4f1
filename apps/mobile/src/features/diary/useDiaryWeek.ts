import { useKeptState } from '@/lib/keptState';
import type { Load } from '@/lib/load';
import {
    daysBetween,
    groupByDay,
    instantsAround,
    shiftDate,
    spanEnding,
    type DiaryDay,
    type Row,
} from '@medication-reminder/core';
import { useEffect } from 'react';
import { create } from 'zustand';
import { useToday } from '../clock/ownerClock';
import { useRecordOwner, useRecords } from '../records';
import type { DiaryTable } from './entries';

const WEEK = 7;

const savedDay = create<{ date?: string }>(() => ({}));

/** Turns the list to a saved entry's week, or it would seem unsaved. */
export function showDiaryDay(date: string): void {
    savedDay.setState({ date });
}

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
        instantsAround({ first, last }),
    );
    useEffect(
        () =>
            savedDay.subscribe(({ date = today }) =>
                setOffset(
                    Math.min(0, Math.ceil(daysBetween(today, date) / WEEK)),
                ),
            ),
        [today, setOffset],
    );
    // Further east it may already be tomorrow.
    const isShown = ({ date }: { date: string }): boolean =>
        date >= first && (offset === 0 || date <= last);
    return {
        today,
        first,
        last,
        days: groupByDay(rows, timeZone).filter(isShown),
        status,
        retry,
        turn: (weeks) => setOffset(offset + weeks),
    };
}
