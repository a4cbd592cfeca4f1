import { formatInTimeZone } from 'date-fns-tz/formatInTimeZone';
import { memoize } from '../common/memoize';
import { dateAt, shiftDate } from './calendar';
import { DAY, HOUR, MINUTE } from './durations';

export interface WallClock {
    /** `YYYY-MM-DD` */
    date: string;
    /** `HH:mm` */
    time: string;
}

/** The half-open span [from, to). */
export interface InstantRange {
    from: Date;
    to: Date;
}

function lookUpOffset(ms: number, timeZone: string): number {
    const hhmm = Number(formatInTimeZone(ms, timeZone, 'xx'));
    return (Math.trunc(hhmm / 100) * 60 + (hhmm % 100)) * MINUTE;
}

// Intl is slow, so it is asked once for each zone and week, and about single days
// and hours only around a change. No zone changes its clocks and back in one week.
const SPANS = [7 * DAY, DAY, HOUR, MINUTE];
const offsetsIn = memoize(
    (timeZone: string) =>
        memoize(
            (minute: number) => lookUpOffset(minute * MINUTE, timeZone),
            5000,
        ),
    100,
);

/** Milliseconds by which the zone's clocks are ahead of UTC at that instant. */
export function zoneOffset(ms: number, timeZone: string): number {
    const offsetAt = offsetsIn(timeZone);
    let offset = 0;
    for (const span of SPANS) {
        const start = Math.floor(ms / span) * span;
        offset = offsetAt(start / MINUTE);
        if (offset === offsetAt((start + span) / MINUTE)) break;
    }
    return offset;
}

export function twoDigits(value: number): string {
    return String(Math.floor(value)).padStart(2, '0');
}

export function toWallClock(at: Date | string, timeZone: string): WallClock {
    const ms = typeof at === 'string' ? Date.parse(at) : at.getTime();
    const local = ms + zoneOffset(ms, timeZone);
    const ofDay = local - Math.floor(local / DAY) * DAY;
    return {
        date: dateAt(local),
        time: `${twoDigits(ofDay / HOUR)}:${twoDigits((ofDay % HOUR) / MINUTE)}`,
    };
}

// Every dose of every rebuild comes this way, and parsing is the slow part.
const midnightOf = memoize((date: string) => Date.parse(date), 10_000);
const timeOfDay = memoize(
    (time: string) => Date.parse(`1970-01-01T${time}:00Z`),
    24 * 60,
);

/**
 * A time that daylight saving skips moves forward; one that it repeats means
 * its first occurrence.
 */
export function fromWallClock(
    { date, time }: WallClock,
    timeZone: string,
): Date {
    const local = midnightOf(date) + timeOfDay(time);
    const before = zoneOffset(local - DAY, timeZone);
    const after = zoneOffset(local + DAY, timeZone);
    const onlyAfterFits =
        before !== after &&
        zoneOffset(local - before, timeZone) !== before &&
        zoneOffset(local - after, timeZone) === after;
    return new Date(local - (onlyAfterFits ? after : before));
}

export function startOfDate(date: string, timeZone: string): Date {
    return fromWallClock({ date, time: '00:00' }, timeZone);
}

/** The instants of the dates `first` to `last`, both included. */
export function rangeOfDates(
    first: string,
    last: string,
    timeZone: string,
): InstantRange {
    return {
        from: startOfDate(first, timeZone),
        to: startOfDate(shiftDate(last, 1), timeZone),
    };
}
