import {
    DAY,
    daysBetween,
    fromWallClock,
    shiftDate,
    toWallClock,
    weekdayOf,
} from '../time';
import type { PlanFields } from './schemas';
import type { Period } from './timeline';

function ringsAtAll({ active, removed, asNeeded }: PlanFields): boolean {
    return active && !removed && !asNeeded;
}

function doseDates({ fields, ...period }: Period): string[] {
    const { startDate, endDate, everyDays, weekdays, timeZone } = fields;
    // No zone is a day away from UTC, so this cut spares asking Intl.
    const from = Math.max(period.from, Date.parse(startDate) - DAY);
    const to = Math.min(
        period.to,
        endDate ? Date.parse(endDate) + 2 * DAY : Infinity,
    );
    if (from >= to) return [];

    const dayOf = (ms: number): number =>
        daysBetween(startDate, toWallClock(new Date(ms), timeZone).date);
    // A day's margin, for a clock change that carries a time over midnight.
    const first = Math.max(0, dayOf(from) - 1);
    const last = Math.min(
        dayOf(to) + 1,
        endDate ? daysBetween(startDate, endDate) : Infinity,
    );
    const dates: string[] = [];
    const firstDue = Math.ceil(first / everyDays) * everyDays;
    for (let day = firstDue; day <= last; day += everyDays)
        dates.push(shiftDate(startDate, day));
    return dates.filter((date) => weekdays.includes(weekdayOf(date)));
}

/** When doses fall due in a period: ascending milliseconds, each once. */
export function doseInstants(period: Period): number[] {
    const { from, to, fields } = period;
    if (!ringsAtAll(fields)) return [];
    const instants = new Set<number>();
    for (const date of doseDates(period))
        for (const time of fields.times) {
            const at = fromWallClock({ date, time }, fields.timeZone).getTime();
            if (at >= from && at < to) instants.add(at);
        }
    return [...instants].sort((a, b) => a - b);
}
