import type { Load } from '@/lib/load';
import {
    HOME_WEEK,
    homeWeekFrom,
    homeWeeksIn,
    homeWeekStarts,
    instantsAround,
    shiftDate,
    sittingsOf,
    spanEnding,
    type HomeWeek,
} from '@medication-reminder/core';
import { useMemo } from 'react';
import { useToday } from '../clock/ownerClock';
import { useRecords } from '../records';
import { useRecentReadings } from './useReadings';

/** The 722 weeks that lie within the last `days`, latest first. */
export function useHomeWeeks(days: number): Load & { weeks: HomeWeek[] } {
    const today = useToday();
    const { rows: readings, ...load } = useRecentReadings(days);
    const { rows: plans } = useRecords('measuring-plans');
    const weeks = useMemo(
        () =>
            homeWeeksIn(
                sittingsOf(readings),
                homeWeekStarts(plans),
                spanEnding(today, days - HOME_WEEK.days + 1),
            ),
        [readings, plans, today, days],
    );
    return { ...load, weeks };
}

/** The week that begins on this date, however long ago. */
export function useHomeWeekFrom(first: string): Load & { week: HomeWeek } {
    const last = shiftDate(first, HOME_WEEK.days);
    const { rows, ...load } = useRecords(
        'vitals',
        instantsAround({ first, last }),
    );
    const starts = homeWeekStarts(useRecords('measuring-plans').rows);
    const started = starts.includes(first);
    const week = useMemo(
        () => homeWeekFrom(sittingsOf(rows), first, started),
        [rows, first, started],
    );
    return { ...load, week };
}
