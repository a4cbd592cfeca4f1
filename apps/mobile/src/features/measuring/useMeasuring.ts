import { useNow } from '@/lib/useNow';
import {
    isMeasuring,
    shiftDate,
    todaysMeasurements,
    type Measurement,
    type MeasuringPlan,
} from '@medication-reminder/core';
import { useMemo } from 'react';
import { useToday } from '../clock/ownerClock';
import { useRecordOwner, useRecords, type RecordsResult } from '../records';
import { useRecentReadings } from '../vitals/useReadings';

/** The plans that have not ended, or had not `daysAgo`. */
export function useMeasuringPlans(daysAgo = 0): RecordsResult<MeasuringPlan> {
    const since = shiftDate(useToday(), -daysAgo);
    const records = useRecords('measuring-plans');
    const rows = useMemo(
        () => records.rows.filter((plan) => isMeasuring(plan, since)),
        [records.rows, since],
    );
    return { ...records, rows };
}

export function useTodaysMeasurements(
    plans: MeasuringPlan[],
): RecordsResult<Measurement> {
    const now = useNow();
    const { timeZone } = useRecordOwner();
    const { rows: readings, ...load } = useRecentReadings(2);
    const rows = useMemo(
        () => todaysMeasurements({ plans, readings, timeZone }, now),
        [plans, readings, timeZone, now],
    );
    return { ...load, rows };
}
