import { UTCDateMini } from '@date-fns/utc/date/mini';
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { formatISO } from 'date-fns/formatISO';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { getISODay } from 'date-fns/getISODay';
import { memoize } from '../common/memoize';
import { DAY } from './durations';

// Calendar dates are `YYYY-MM-DD` text and belong to no zone, so date-fns works
// on them in UTC.

const EPOCH = new UTCDateMini(0);
const read = (date: string): Date => new UTCDateMini(date);
const write = (day: Date): string => formatISO(day, { representation: 'date' });

// The same few dates are asked for again and again.
const REMEMBERED = 10_000;
const dateOfDay = memoize(
    (day: number) => write(addDays(EPOCH, day)),
    REMEMBERED,
);
const dayOfDate = memoize(
    (date: string) => differenceInCalendarDays(read(date), EPOCH),
    REMEMBERED,
);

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
    return write(addMonths(read(date), months));
}

/** How often the month turns between them. */
export function monthsBetween(earlier: string, later: string): number {
    return differenceInCalendarMonths(read(later), read(earlier));
}

/** 1 is Monday, 7 is Sunday. */
export const weekdayOf = memoize(
    (date: string) => getISODay(read(date)),
    REMEMBERED,
);

export function lengthOfMonth(date: string): number {
    return getDaysInMonth(read(date));
}

/** Every date of the month that holds `date`. */
export function datesOfMonth(date: string): string[] {
    return Array.from({ length: lengthOfMonth(date) }, (_, days) =>
        shiftDate(`${date.slice(0, 7)}-01`, days),
    );
}
