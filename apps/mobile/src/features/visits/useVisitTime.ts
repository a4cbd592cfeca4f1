import { formatMoment } from '@/i18n/dates';
import { useNow } from '@/lib/useNow';
import type { Visit } from '@medication-reminder/core';
import { useRecordOwner } from '../records';
import { visitTimeText } from './visitClock';

/** Gives a function that words a visit's time as "Tomorrow 09:00 (Taiwan time)". */
export function useVisitTime(): (visit: Visit) => string {
    const now = useNow();
    const { timeZone } = useRecordOwner();
    return (visit) =>
        visitTimeText(visit, timeZone, (zone) =>
            formatMoment(visit.at, now, zone),
        );
}
