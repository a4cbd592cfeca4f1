import { useNow } from '@/lib/useNow';
import {
    buildVitalsTable,
    instantsAround,
    latestReading,
    shiftDate,
    spanEnding,
    tabulateVitals,
    VITALS,
    type DateSpan,
    type VitalReading,
    type VitalsRow,
    type VitalTarget,
    type VitalType,
} from '@medication-reminder/core';
import { useMemo } from 'react';
import { useToday } from '../clock/ownerClock';
import { useRecordOwner, useRecords, type RecordsResult } from '../records';

/** How far back the latest reading of a type is looked for. */
export const RECENT_DAYS = 90;

export function useRecentReadings(
    days = RECENT_DAYS,
): RecordsResult<VitalReading> {
    return useRecords('vitals', instantsAround(spanEnding(useToday(), days)));
}

/** Far enough for somebody who is weighed only at check-ups. */
const LAST_READING_DAYS = 180;
const FIRST_LOOK_DAYS = 7;

/**
 * Readings that hold the last one of `type` and of its companion, other than
 * the one being edited. Half a year is read only if this week lacks one.
 */
export function useLastReadings(
    type: VitalType,
    editedId?: string,
): VitalReading[] {
    const isOther = ({ id }: VitalReading): boolean => id !== editedId;
    const week = useRecentReadings(FIRST_LOOK_DAYS).rows.filter(isOther);
    const suffices = [type, VITALS[type].companion].every(
        (wanted) => !wanted || latestReading(week, wanted),
    );
    const days = suffices ? FIRST_LOOK_DAYS : LAST_READING_DAYS;
    return useRecentReadings(days).rows.filter(isOther);
}

export function useTargets(): VitalTarget[] {
    return useRecords('vital-targets').rows;
}

export interface VitalsView {
    type: VitalType;
    days: number;
    /** How many spans of `days` before the one that ends today. */
    stepsBack: number;
}

export interface VitalsTable extends RecordsResult<VitalsRow> {
    span: DateSpan;
    today: string;
}

export function useVitalsTable({
    type,
    days,
    stepsBack,
}: VitalsView): VitalsTable {
    const { timeZone } = useRecordOwner();
    const now = useNow();
    const today = useToday();
    const span = spanOf({ days, stepsBack }, today);
    const { last } = span;
    const records = useRecords('vitals', instantsAround(span));
    const rows = useMemo(
        () =>
            stepsBack === 0
                ? buildVitalsTable(records.rows, { type, days, now, timeZone })
                : tabulateVitals(records.rows, type, spanEnding(last, days)),
        [records.rows, type, days, stepsBack, last, now, timeZone],
    );
    return {
        ...records,
        rows,
        span: { ...span, last: rows[0]?.date ?? last },
        today,
    };
}

export function spanOf(
    { days, stepsBack }: Omit<VitalsView, 'type'>,
    today: string,
): VitalsTable['span'] {
    return spanEnding(shiftDate(today, -days * stepsBack), days);
}
