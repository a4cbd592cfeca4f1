import { memoize } from '../common/memoize';
import { DAY } from './durations';

// Calendar dates are `YYYY-MM-DD` text and belong to no zone, so only Date's own
// UTC methods touch them. A subclass such as date-fns's UTCDate falls back to
// the device's zone wherever Date is replaced, and is then a day off in America.

const write = (day: Date): string => day.toISOString().split('T')[0]!;

// The same few dates are asked for again and again.
const REMEMBERED = 10_000;
const dateOfDay = memoize(
    (day: number) => write(new Date(day * DAY)),
    REMEMBERED,
);
const dayOfDate = memoize(
    (date: string) => Math.floor(Date.parse(date) / DAY),
    REMEMBERED,
);

function endOfMonth(date: string, monthsOn: number): Date {
    const day = new Date(date);
    day.setUTCMonth(day.getUTCMonth() + monthsOn + 1, 0);
    return day;
}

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

/** A shorter month gives its last day. */
export function shiftMonths(date: string, months: number): string {
    const day = endOfMonth(date, months);
    day.setUTCDate(Math.min(day.getUTCDate(), new Date(date).getUTCDate()));
    return write(day);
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
    return endOfMonth(date, 0).getUTCDate();
}

/** Every date of the month that holds `date`. */
export function datesOfMonth(date: string): string[] {
    return Array.from({ length: lengthOfMonth(date) }, (_, days) =>
        shiftDate(`${date.slice(0, 7)}-01`, days),
    );
}
