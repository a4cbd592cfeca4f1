import { formatInTimeZone } from 'date-fns-tz/formatInTimeZone';
import { memoize } from '../common/memoize';
import { dateAt, shiftDate } from './calendar';
import { DAY, HOUR, MINUTE } from './durations';

export const TAIPEI = 'Asia/Taipei';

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

const knownZones = new Set<string>();

export function isTimeZone(name: string): boolean {
    if (knownZones.has(name)) return true;
    if (!/^[A-Z][\w+/-]{1,63}$/.test(name)) return false;
    try {
        new Intl.DateTimeFormat('en', { timeZone: name }).format(0);
    } catch {
        return false;
    }
    // Bounded, because Intl accepts a name in any mix of cases.
    if (knownZones.size < 1000) knownZones.add(name);
    return true;
}

function lookUpOffset(ms: number, timeZone: string): number {
    const hhmm = Number(formatInTimeZone(ms, timeZone, 'xx'));
    return (Math.trunc(hhmm / 100) * 60 + (hhmm % 100)) * MINUTE;
}

// Intl is slow, so it is asked once for each zone and week. No zone changes
// its clocks and changes them back within one week.
const SPAN = 7 * DAY;
const offsetsIn = memoize(
    (timeZone: string) =>
        memoize((span: number) => lookUpOffset(span * SPAN, timeZone), 1000),
    100,
);

/** Milliseconds by which the zone's clocks are ahead of UTC at that instant. */
export function zoneOffset(ms: number, timeZone: string): number {
    const span = Math.floor(ms / SPAN);
    const offsetAtStartOf = offsetsIn(timeZone);
    const offset = offsetAtStartOf(span);
    return offset === offsetAtStartOf(span + 1)
        ? offset
        : lookUpOffset(ms, timeZone);
}

function twoDigits(value: number): string {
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

/**
 * A time that daylight saving skips moves forward; one that it repeats means
 * its first occurrence.
 */
export function fromWallClock(
    { date, time }: WallClock,
    timeZone: string,
): Date {
    const local = Date.parse(`${date}T${time}:00Z`);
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
