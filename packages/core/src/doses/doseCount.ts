import { LIMITS } from '../common';
import { DAY, startOfDate } from '../time';
import { plannedDoses } from './schedule';
import type { MedPlan, PlanFields } from './schemas';
import { timelineOf, type Period } from './timeline';

const STRIDE = 64 * DAY;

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
function findLastDoses(plan: MedPlan): Map<PlanFields, number> {
    const timeline = timelineOf(plan);
    const lastDoses = new Map<PlanFields, number>();
    if (!timeline.some(({ fields }) => fields.doseCount)) return lastDoses;
    let given: number[] = [];
    let { startDate } = timeline[0]!.fields;
    for (const period of timeline) {
        const { fields } = period;
        if (fields.startDate !== startDate)
            given = given.filter((at) => at >= startOf(fields));
        startDate = fields.startDate;
        const most = fields.doseCount ?? LIMITS.doseCount;
        given.push(...firstInstants(period, most - given.length));
        const last = given[most - 1];
        if (fields.doseCount && last !== undefined) lastDoses.set(fields, last);
    }
    return lastDoses;
}

const known = new WeakMap<MedPlan, Map<PlanFields, number>>();

/** The instant of the dose that uses up the `doseCount` of one of the plan's periods, or Infinity. */
export function lastCountedDose(plan: MedPlan, fields: PlanFields): number {
    if (!fields.doseCount) return Infinity;
    const lastDoses = known.get(plan) ?? findLastDoses(plan);
    known.set(plan, lastDoses);
    return lastDoses.get(fields) ?? Infinity;
}
