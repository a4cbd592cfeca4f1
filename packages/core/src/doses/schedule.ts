import {
    DAY,
    daysBetween,
    fromWallClock,
    lengthOfMonth,
    monthsBetween,
    shiftDate,
    toWallClock,
    weekdayOf,
} from '../time';
import type { PlanFields } from './schemas';
import type { Period } from './timeline';

/** `amount` is null where the plan has only text. */
export interface DoseOfDay {
    time: string;
    amount: number | null;
}

/** The one form from which doses are derived. A course is written in it. */
export interface Rhythm {
    steps: { days: number | null; doses: DoseOfDay[] }[];
    repeats: boolean;
}

/** A dose as its period gives it. `date` is the plan's own, and `at` is in milliseconds. */
export interface PlannedDose extends DoseOfDay {
    date: string;
    at: number;
}

/** The flat fields spell one step that goes on for good. */
export function rhythmOf({ course, times, amount }: PlanFields): Rhythm {
    const doses = times.map((time) => ({ time, amount }));
    return course ?? { steps: [{ days: null, doses }], repeats: false };
}

/** The days of one round, which is Infinity if a step goes on for good. */
export function lengthOf({ steps }: Rhythm): number {
    return steps.reduce((sum, { days }) => sum + (days ?? Infinity), 0);
}

/** A course that goes through several steps once, as a loading dose also does. */
export function isTaper(
    fields: PlanFields,
): fields is PlanFields & { course: Rhythm } {
    const { course } = fields;
    return !!course && !course.repeats && course.steps.length > 1;
}

/** Both count from nought. Past the last step it is -1. */
export function stepOfDay(rhythm: Rhythm, day: number): number {
    let left = rhythm.repeats ? day % lengthOf(rhythm) : day;
    return rhythm.steps.findIndex(({ days }) => (left -= days ?? Infinity) < 0);
}

/** By its end date or the end of its course. Null if it has neither. */
export function lastDateOf(fields: PlanFields): string | null {
    const { course, startDate, endDate } = fields;
    if (!course || course.repeats) return endDate;
    const lastWithDoses = course.steps
        .map(({ doses }) => doses.length > 0)
        .lastIndexOf(true);
    const days = lengthOf({
        ...course,
        steps: course.steps.slice(0, lastWithDoses + 1),
    });
    if (days === Infinity) return endDate;
    const last = shiftDate(startDate, days - 1);
    return endDate && endDate < last ? endDate : last;
}

function isDueOn(
    { weekdays, monthly, startDate }: PlanFields,
    date: string,
): boolean {
    if (!monthly) return weekdays.includes(weekdayOf(date));
    const day = Number(date.slice(-2));
    return (
        day >= Math.min(monthly.day, 28) &&
        day === Math.min(monthly.day, lengthOfMonth(date)) &&
        monthsBetween(startDate, date) % monthly.every === 0
    );
}

/** The days that may hold a dose of the period, counted from `startDate`. */
function daysOf({ fields, ...period }: Period): number[] {
    const { startDate, everyDays, timeZone } = fields;
    const endDate = lastDateOf(fields);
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
    const days: number[] = [];
    const firstDue = Math.ceil(first / everyDays) * everyDays;
    for (let day = firstDue; day <= last; day += everyDays) days.push(day);
    return days;
}

/** A period's doses in time order, one to an instant, whatever its `doseCount`. */
export function plannedDoses(period: Period): PlannedDose[] {
    const { from, to, fields } = period;
    const { active, removed, asNeeded, startDate, startTime, timeZone } =
        fields;
    if (!active || removed || asNeeded) return [];
    const rhythm = rhythmOf(fields);
    const doses = new Map<number, PlannedDose>();
    for (const day of daysOf(period)) {
        const date = shiftDate(startDate, day);
        if (!isDueOn(fields, date)) continue;
        const step = rhythm.steps[stepOfDay(rhythm, day)];
        for (const { time, amount } of step?.doses ?? []) {
            if (day === 0 && startTime && time < startTime) continue;
            const at = fromWallClock({ date, time }, timeZone).getTime();
            if (at >= from && at < to)
                doses.set(at, { date, time, amount, at });
        }
    }
    return [...doses.values()].sort((a, b) => a.at - b.at);
}
