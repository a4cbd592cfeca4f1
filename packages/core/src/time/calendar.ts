import { DAY } from './durations';

// Calendar dates are `YYYY-MM-DD` text and belong to no zone.

export function shiftDate(date: string, days: number): string {
    return new Date(Date.parse(date) + days * DAY).toISOString().slice(0, 10);
}

export function daysBetween(earlier: string, later: string): number {
    return (Date.parse(later) - Date.parse(earlier)) / DAY;
}

/** 1 is Monday, 7 is Sunday. */
export function weekdayOf(date: string): number {
    return new Date(date).getUTCDay() || 7;
}
