import { memoize } from '../common/memoize';
import { DAY } from './durations';

// Calendar dates are `YYYY-MM-DD` text and belong to no zone.

// `toISOString` is slow, and the same few dates are asked for again and again.
const dateOfDay = memoize(
    (day: number) => new Date(day * DAY).toISOString().slice(0, 10),
    10_000,
);

/** The date in UTC. */
export function dateAt(ms: number): string {
    return dateOfDay(Math.floor(ms / DAY));
}

export function shiftDate(date: string, days: number): string {
    return dateAt(Date.parse(date) + days * DAY);
}

export function daysBetween(earlier: string, later: string): number {
    return (Date.parse(later) - Date.parse(earlier)) / DAY;
}

/** 1 is Monday, 7 is Sunday. */
export function weekdayOf(date: string): number {
    return new Date(date).getUTCDay() || 7;
}

/** Every date of the month that holds `date`. */
export function datesOfMonth(date: string): string[] {
    const month = date.slice(0, 7);
    return Array.from({ length: 31 }, (_, days) =>
        shiftDate(`${month}-01`, days),
    ).filter((day) => day.startsWith(month));
}
