import { LIMITS } from '../common';
import { DAY, startOfDate } from '../time';
import { plannedDoses } from './schedule';
import type { MedPlan, PlanFields } from './schemas';
import { timelineOf, type Period } from './timeline';

const STRIDE = 64 * DAY;
/** A corrected start keeps the doses given since. This bounds the search for them. */
const STARTS_REMEMBERED = 12;

function startOf({ startDate, timeZone }: PlanFields): number {
    return startOfDate(startDate, timeZone).getTime();
}

function firstInstants(period: Period, most: number): number[] {
    const instants: number[] = [];
    let from = Math.max(period.from, startOf(period.fields));
    const end = Math.min(period.to, from + LIMITS.rangeDays * DAY);
    for (; from < end && instants.length < most; from += STRIDE) {
        const stretch = { ...period, from, to: Math.min(end, from + STRIDE) };
        instants.push(...plannedDoses(stretch).map(({ at }) => at));
    }
    return instants.slice(0, Math.max(0, most));
}

/** The count runs on through edits and pauses, and restarts with a new `startDate`. */
function findLastDoses(periods: Period[]): Map<PlanFields, number> {
    const lastDoses = new Map<PlanFields, number>();
    let given: number[] = [];
    let { startDate } = periods[0]!.fields;
    for (const period of periods) {
        const { fields } = period;
        if (fields.startDate !== startDate) {
            const start = startOf(fields);
            given = given.filter((at) => at >= start);
        }
        startDate = fields.startDate;
        const most = fields.doseCount ?? LIMITS.doseCount;
        given.push(...firstInstants(period, most - given.length));
        lastDoses.set(fields, given[most - 1] ?? Infinity);
    }
    return lastDoses;
}

/** The periods that share this one's start, after those of the starts before it. */
function periodsCounted(
    timeline: Period[],
    fields: PlanFields,
): [before: Period[], own: Period[]] {
    const runs: Period[][] = [];
    let isFound = false;
    for (const period of timeline) {
        const run = runs.at(-1);
        if (run?.[0]?.fields.startDate === period.fields.startDate)
            run.push(period);
        else if (isFound) break;
        else runs.push([period]);
        isFound ||= period.fields === fields;
    }
    return [runs.slice(-1 - STARTS_REMEMBERED, -1).flat(), runs.at(-1)!];
}

const known = new WeakMap<MedPlan, Map<PlanFields, number>>();

/** The instant of the dose that uses up the `doseCount` of one of the plan's periods, or Infinity. */
export function lastCountedDose(plan: MedPlan, fields: PlanFields): number {
    if (!fields.doseCount) return Infinity;
    const lastDoses = known.get(plan) ?? new Map<PlanFields, number>();
    known.set(plan, lastDoses);
    if (!lastDoses.has(fields)) {
        const [before, own] = periodsCounted(timelineOf(plan), fields);
        const found = findLastDoses([...before, ...own]);
        for (const period of own)
            lastDoses.set(period.fields, found.get(period.fields)!);
    }
    return lastDoses.get(fields) ?? Infinity;
}
