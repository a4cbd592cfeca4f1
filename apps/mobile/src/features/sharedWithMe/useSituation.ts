import type { Load } from '@/lib/load';
import { useNow } from '@/lib/useNow';
import {
    CONCERN_SPAN,
    DAY,
    isInUse,
    type Situation,
} from '@medication-reminder/core';
import { useDaysAround } from '../clock/ownerClock';
import {
    useDoses,
    useStays,
    useSupplies,
    type ShownDose,
} from '../medications';
import { usePickUps } from '../prescriptions/usePickUps';
import { useRecordOwner, useRecords } from '../records';
import { useRecentReadings } from '../vitals/useReadings';

const READING_DAYS = 7;

export interface SharedSituation extends Situation {
    doses: ShownDose[];
}

/** What a card says of the record owner. Each part is empty unless its scope is shared. */
export function useSituation(): Load & { situation: SharedSituation } {
    const now = useNow();
    const { lastSyncAt = null } = useRecordOwner();
    const { doses, plans, ...doseLoad } = useDoses(
        useDaysAround(CONCERN_SPAN / DAY),
    );
    const readings = useRecentReadings(READING_DAYS);
    const visits = useRecords('visits');
    const levels = useSupplies(plans);
    const loads = [readings, doseLoad, visits];
    return {
        situation: {
            now,
            lastSyncAt,
            readings: readings.rows,
            plans,
            doses,
            stay: useStays().current,
            lowSupplies: plans.filter(
                (plan) => levels.get(plan.id)?.low && isInUse(plan, now),
            ),
            pickUps: usePickUps(),
            visits: visits.rows,
        },
        status:
            loads.find(({ status }) => status !== 'ready')?.status ?? 'ready',
        retry: () => loads.forEach((load) => load.retry()),
    };
}
