import { formatMoment } from '@/i18n/dates';
import { useNow } from '@/lib/useNow';
import {
    rangeOfDates,
    shiftDate,
    toWallClock,
    type InstantRange,
} from '@medication-reminder/core';
import { useRecordOwner } from '../records';

/** The record owner's date. */
export function useToday(): string {
    return toWallClock(useNow(), useRecordOwner().timeZone).date;
}

/** The record owner's dates from `back` days ago to `ahead` days on. */
export function useDaysAround(back: number, ahead = 0): InstantRange {
    const today = useToday();
    const { timeZone } = useRecordOwner();
    return rangeOfDates(
        shiftDate(today, -back),
        shiftDate(today, ahead),
        timeZone,
    );
}

/** Gives a function that words an instant as "Today 08:00", on the record owner's clock. */
export function useMomentText(): (at: Date | string) => string {
    const now = useNow();
    const { timeZone } = useRecordOwner();
    return (at) => formatMoment(at, now, timeZone);
}
