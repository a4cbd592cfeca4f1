import {
    CLOCK_TOLERANCE,
    DAY,
    daysBetween,
    shiftDate,
    toWallClock,
    type InstantRange,
    type WallClock,
} from '../time';
import type { Side, VitalType } from './definitions';
import { dangerOf } from './safety';
import type { VitalReading } from './schemas';

export const DAY_PERIODS = ['morning', 'afternoon', 'evening'] as const;
export type DayPeriod = (typeof DAY_PERIODS)[number];

export const YEAR_DAYS = 365;
export const TABLE_DAYS = [7, 30, 90, YEAR_DAYS] as const;

/** A cell is its readings, latest first. */
export type VitalsRow = { date: string } & Record<DayPeriod, VitalReading[]>;

/** Calendar dates, both included. */
export interface DateSpan {
    first: string;
    last: string;
}

export const PERIOD_TIMES: Record<
    DayPeriod,
    { starts: string; usual: string }
> = {
    morning: { starts: '05:00', usual: '07:00' },
    afternoon: { starts: '12:00', usual: '14:00' },
    evening: { starts: '18:00', usual: '21:00' },
};

export function periodOf(time: string): DayPeriod {
    const { morning, afternoon, evening } = PERIOD_TIMES;
    if (time < morning.starts || time >= evening.starts) return 'evening';
    return time < afternoon.starts ? 'morning' : 'afternoon';
}

/**
 * The time at which the form opens for an empty cell: `now` for the period
 * that is under way, and null for one that has not begun.
 */
export function timeForCell(
    date: string,
    period: DayPeriod,
    now: WallClock,
): WallClock | 'now' | null {
    if (date === now.date && period === periodOf(now.time)) return 'now';
    const { starts, usual } = PERIOD_TIMES[period];
    const hasBegun = `${date} ${starts}` <= `${now.date} ${now.time}`;
    return hasBegun ? { date, time: usual } : null;
}

/** The date and time that the clock showed where the reading was made. */
export function measuredAt(reading: VitalReading): WallClock {
    return toWallClock(reading.takenAt, reading.timeZone);
}

/** Never by `updatedAt`, or adding a note would change what a cell shows. */
export function latestFirst(a: VitalReading, b: VitalReading): number {
    return (
        Date.parse(b.takenAt) - Date.parse(a.takenAt) || (a.id < b.id ? 1 : -1)
    );
}

export function latestReading(
    readings: readonly VitalReading[],
    type: VitalType,
): VitalReading | undefined {
    let latest: VitalReading | undefined;
    for (const reading of readings)
        if (
            reading.type === type &&
            (!latest || latestFirst(reading, latest) < 0)
        )
            latest = reading;
    return latest;
}

export function spanEnding(last: string, days: number): DateSpan {
    return { first: shiftDate(last, 1 - days), last };
}

/** Covers every reading that can bear these dates, or the next, in any zone. */
export function instantsAround({ first, last }: DateSpan): InstantRange {
    return {
        from: new Date(Date.parse(first) - DAY),
        to: new Date(Date.parse(last) + 2 * DAY),
    };
}

/** One row for each date of the span, last date first. */
export function tabulateVitals(
    readings: readonly VitalReading[],
    type: VitalType,
    { first, last }: DateSpan,
): VitalsRow[] {
    const rows = Array.from(
        { length: daysBetween(first, last) + 1 },
        (_, daysBack): VitalsRow => ({
            date: shiftDate(last, -daysBack),
            morning: [],
            afternoon: [],
            evening: [],
        }),
    );
    const ofType = readings.filter((reading) => reading.type === type);
    for (const reading of ofType.sort(latestFirst)) {
        const { date, time } = measuredAt(reading);
        rows[daysBetween(date, last)]?.[periodOf(time)].push(reading);
    }
    return rows;
}

export interface RecentDays {
    days: number;
    now: Date;
    timeZone: string;
}

/** The days up to today, and on to any later date reached further east. */
export function recentSpan(
    readings: readonly VitalReading[],
    { days, now, timeZone }: RecentDays,
): DateSpan {
    const span = spanEnding(toWallClock(now, timeZone).date, days);
    for (const reading of readings) {
        const age = now.getTime() - Date.parse(reading.takenAt);
        if (age < -CLOCK_TOLERANCE || age > 2 * DAY) continue;
        const { date } = measuredAt(reading);
        if (date > span.last) span.last = date;
    }
    return span;
}

export function buildVitalsTable(
    readings: readonly VitalReading[],
    { type, ...recent }: { type: VitalType } & RecentDays,
): VitalsRow[] {
    const ofType = readings.filter((reading) => reading.type === type);
    return tabulateVitals(ofType, type, recentSpan(ofType, recent));
}

/** Latest first. */
export function readingsIn(
    rows: readonly VitalsRow[],
    periods: readonly DayPeriod[] = DAY_PERIODS,
): VitalReading[] {
    return rows
        .flatMap((row) => periods.flatMap((period) => row[period]))
        .sort(latestFirst);
}

/** How many dangerous readings lie behind the one that a cell shows. */
export function hiddenDangers(
    cell: readonly VitalReading[],
): { side: Side; count: number }[] {
    const sides = cell.slice(1).map(dangerOf);
    return (['low', 'high'] as const)
        .map((side) => ({
            side,
            count: sides.filter((found) => found === side).length,
        }))
        .filter(({ count }) => count > 0);
}
