import { DAY, daysBetween, type InstantRange } from '../time';
import { movedInstant, movesInto, originOf, scheduledDoses } from './moves';
import { historyOf, type PlanChanges } from './revisions';
import { plannedDoses, rhythmOf, type PlannedDose } from './schedule';
import { EVERY_WEEKDAY, type MedPlan, type PlanFields } from './schemas';
import { periodsIn, planAt } from './timeline';

// A dose's id follows from its instant. So a device that has not heard of an
// edit or a move marks a dose that the plan no longer has, and that mark must
// count for the dose that took its place, or she would be asked to take it again.

const SCHEDULE_FIELDS = [
    'times',
    'course',
    'timeZone',
    'asNeeded',
    'weekdays',
    'everyDays',
    'monthly',
    'startDate',
    'startTime',
] as const;

/** Of the usual gap between two doses. */
export const SHORT_SHARE = 0.75;
const SCHEDULES_REMEMBERED = 4;
const LONGEST_ROUND_DAYS = 31;

export function changesSchedule(changes: PlanChanges): boolean {
    return SCHEDULE_FIELDS.some((field) => changes[field] !== undefined);
}

interface FormerSchedule {
    until: number;
    fields: PlanFields;
}

const formerSchedules = new WeakMap<MedPlan, FormerSchedule[]>();

/** The plan as it was written before each change of its schedule. */
function formerSchedulesOf(plan: MedPlan): FormerSchedule[] {
    let former = formerSchedules.get(plan);
    if (former) return former;
    const { blank, steps } = historyOf(plan);
    let fields = blank;
    former = [];
    for (const { effectiveAt, changes } of steps) {
        if (fields !== blank && changesSchedule(changes))
            former.push({ until: Date.parse(effectiveAt), fields });
        fields = { ...fields, ...changes };
    }
    formerSchedules.set(plan, former);
    return former;
}

/** As if the plan had not been stopped, since a stop gives no dose a successor. */
function dosesUnder(
    fields: PlanFields,
    from: number,
    to: number,
): PlannedDose[] {
    return plannedDoses({
        from,
        to,
        fields: { ...fields, active: true, removed: false, endDate: null },
    });
}

/** About how many days lie between two of the schedule's days, at most. */
function roundOf(fields: PlanFields): number {
    const { monthly, everyDays, weekdays } = fields;
    const rests = rhythmOf(fields).steps.map(({ days, doses }) =>
        doses.length === 0 ? (days ?? 0) + 1 : 1,
    );
    const week =
        weekdays.length < EVERY_WEEKDAY.length ? EVERY_WEEKDAY.length : 1;
    return monthly
        ? LONGEST_ROUND_DAYS
        : Math.min(LONGEST_ROUND_DAYS, Math.max(everyDays, week, ...rests));
}

/** How far from a dose a mark can lie that counts for it. Two days allow for a change of zone. */
function reachOf(fields: PlanFields): number {
    return (roundOf(fields) + 2) * DAY;
}

/** The date that took over the doses of `date`: itself, or for a rare medicine one unusually near. */
function successorDate(
    date: string,
    oldDates: string[],
    newDates: string[],
    round: number,
): string | undefined {
    const apart = (other: string): number => Math.abs(daysBetween(date, other));
    const usual = Math.min(round, ...oldDates.filter(apart).map(apart));
    const near = newDates.filter((other) => apart(other) < SHORT_SHARE * usual);
    return near.find((other) => other >= date) ?? near.at(-1);
}

/** As many of `instants` as there are `others`: those nearest to one, in time order. */
function nearest(instants: number[], others: number[]): number[] {
    const distance = (at: number): number =>
        Math.min(...others.map((other) => Math.abs(other - at)));
    return [...instants]
        .sort((a, b) => distance(a) - distance(b))
        .slice(0, others.length)
        .sort((a, b) => a - b);
}

/** A day's dropped doses become its added ones, in order. One that is left over has no successor. */
function successorOf(plan: MedPlan, at: number): number | undefined {
    const former = formerSchedulesOf(plan)
        .filter(({ until }) => until <= at)
        .slice(-SCHEDULES_REMEMBERED)
        .reverse()
        .find(({ fields }) => dosesUnder(fields, at, at + 1).length > 0);
    if (!former) return undefined;

    const fields = planAt(plan, at);
    const [from, to] = [at - reachOf(fields), at + reachOf(fields)];
    const before = dosesUnder(former.fields, from, to);
    const after = scheduledDoses(plan, from, to);
    const datesOf = (doses: { date: string }[]): string[] =>
        doses.map(({ date }) => date);
    const only = (
        doses: PlannedDose[],
        others: PlannedDose[],
        date?: string,
    ): number[] =>
        doses
            .filter((dose) => dose.date === date)
            .map((dose) => dose.at)
            .filter((instant) => !others.some((other) => other.at === instant));

    const { date } = before.find((dose) => dose.at === at)!;
    const dropped = only(before, after, date);
    const added = only(
        after,
        before,
        successorDate(date, datesOf(before), datesOf(after), roundOf(fields)),
    );
    return nearest(added, dropped)[nearest(dropped, added).indexOf(at)];
}

function isRescheduledBy(plan: MedPlan, at: number): boolean {
    return plan.revisions.some(
        ({ id, move, changes, effectiveAt }) =>
            move ||
            (id !== plan.id &&
                changesSchedule(changes) &&
                Date.parse(effectiveAt) <= at),
    );
}

/** When the dose is due that a mark at `at` counts for. */
export function standsFor(plan: MedPlan, at: number): number {
    if (!isRescheduledBy(plan, at)) return at;
    const isPlanned = (instant: number): boolean =>
        dosesUnder(planAt(plan, instant), instant, instant + 1).length > 0;
    if (isPlanned(at)) return movedInstant(plan, at);
    const origin = originOf(plan, at);
    return movedInstant(
        plan,
        isPlanned(origin) ? origin : (successorOf(plan, origin) ?? origin),
    );
}

/** The range in which the marks lie that can count for the doses of `range`. */
export function rangeOfMarks(
    plans: readonly MedPlan[],
    range: InstantRange,
): InstantRange {
    const [start, end] = [range.from.getTime(), range.to.getTime()];
    let [from, to] = [start, end];
    for (const plan of plans) {
        if (!isRescheduledBy(plan, end + (LONGEST_ROUND_DAYS + 2) * DAY))
            continue;
        const reach = Math.max(
            0,
            ...periodsIn(plan, start, end)
                .filter(
                    ({ fields }) =>
                        fields.active && !fields.removed && !fields.asNeeded,
                )
                .map(({ fields }) => reachOf(fields)),
        );
        for (const at of [start, end, ...movesInto(plan, start, end)]) {
            from = Math.min(from, at - reach);
            to = Math.max(to, at + reach);
        }
    }
    return { from: new Date(from), to: new Date(to) };
}
