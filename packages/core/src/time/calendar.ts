import { memoize } from '../common/memoize';
import { DAY } from './durations';

// Calendar dates are `YYYY-MM-DD` text and belong to no zone, so only Date's own
// UTC methods touch them. A subclass such as date-fns's UTCDate falls back to
// the device's zone wherever Date is replaced, and is then a day off in America.

// The same few dates are asked for again and again.
const REMEMBERED = 10_000;
const dateOfDay = memoize(
    (day: number) => new Date(day * DAY).toISOString().split('T')[0]!,
    REMEMBERED,
);
const dayOfDate = memoize(
    (date: string) => Math.floor(Date.parse(date) / DAY),
    REMEMBERED,
);

function monthOfDate(date: string): number {
    const day = new Date(date);
    return 12 * day.getUTCFullYear() + day.getUTCMonth();
}

/** The date in UTC. */
export function dateAt(ms: number): string {
    return dateOfDay(Math.floor(ms / DAY));
}

export function shiftDate(date: string, days: number): string {
    return dateOfDay(dayOfDate(date) + days);
}

export function daysBetween(earlier: string, later: string): number {
    return dayOfDate(later) - dayOfDate(earlier);
}

/** How often the month turns between them. */
export function monthsBetween(earlier: string, later: string): number {
    return monthOfDate(later) - monthOfDate(earlier);
}

/** 1 is Monday, 7 is Sunday. */
export const weekdayOf = memoize(
    (date: string) => new Date(date).getUTCDay() || 7,
    REMEMBERED,
);

export function lengthOfMonth(date: string): number {
    const last = new Date(date);
    last.setUTCMonth(last.getUTCMonth() + 1, 0);
    return last.getUTCDate();
}

/** Every date of the month that holds `date`. */
export function datesOfMonth(date: string): string[] {
    return Array.from({ length: lengthOfMonth(date) }, (_, days) =>
        shiftDate(`${date.slice(0, 7)}-01`, days),
    );
}
