import { useNow } from '@/lib/useNow';
import {
    buildVitalsTable,
    instantsAround,
    shiftDate,
    spanEnding,
    tabulateVitals,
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
const RECENT_DAYS = 90;

export function useRecentReadings(
    days = RECENT_DAYS,
): RecordsResult<VitalReading> {
    return useRecords('vitals', instantsAround(spanEnding(useToday(), days)));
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
    const last = shiftDate(today, -days * stepsBack);
    const span = spanEnding(last, days);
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
