import { historyOf } from './revisions';
import type { MedPlan, PlanFields } from './schemas';

/** The fields that held over [from, to), in milliseconds. */
export interface Period {
    from: number;
    to: number;
    fields: PlanFields;
}

function buildTimeline(plan: MedPlan): Period[] {
    const createdAt = Date.parse(plan.createdAt);
    const history = historyOf(plan);
    const steps = history.steps
        .map(({ effectiveAt, changes }, written) => ({
            from: Math.max(createdAt, Date.parse(effectiveAt)),
            changes,
            written,
        }))
        .sort((a, b) => a.from - b.from);
    const lastWritten = new Map<string, number>();
    let fields = history.blank;
    return steps
        .map(({ from, changes, written }, index) => {
            const winners = Object.entries(changes).filter(
                ([field]) => written > (lastWritten.get(field) ?? -1),
            );
            for (const [field] of winners) lastWritten.set(field, written);
            fields = { ...fields, ...Object.fromEntries(winners) };
            return { from, to: steps[index + 1]?.from ?? Infinity, fields };
        })
        .filter(({ from, to }) => from < to);
}

// Plans are never changed in place, so a plan's revisions are read only once.
const timelines = new WeakMap<MedPlan, Period[]>();

/** The plan's periods in order, the last of which never ends. */
export function timelineOf(plan: MedPlan): Period[] {
    const timeline = timelines.get(plan) ?? buildTimeline(plan);
    timelines.set(plan, timeline);
    return timeline;
}

function indexAt(timeline: Period[], at: number): number {
    let [low, high] = [0, timeline.length - 1];
    while (low < high) {
        const middle = (low + high) >> 1;
        if (timeline[middle]!.to <= at) low = middle + 1;
        else high = middle;
    }
    return low;
}

/** The plan's periods, cut to [from, to). One may be left empty. */
export function periodsIn(plan: MedPlan, from: number, to: number): Period[] {
    const timeline = timelineOf(plan);
    return timeline
        .slice(indexAt(timeline, from), indexAt(timeline, to) + 1)
        .map((period) => ({
            from: Math.max(from, period.from),
            to: Math.min(to, period.to),
            fields: period.fields,
        }));
}

/** Each field from the last-written revision among those in effect at `at`. */
export function planAt(plan: MedPlan, at: Date | string | number): PlanFields {
    const timeline = timelineOf(plan);
    const ms = typeof at === 'string' ? Date.parse(at) : +at;
    return timeline[indexAt(timeline, ms)]!.fields;
}
