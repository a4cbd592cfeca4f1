import { gatherBy } from '../common';
import { DAY, shiftDate, toWallClock } from '../time';
import {
    doseTime,
    isRecorded,
    listDoses,
    nextDoses,
    type Dose,
    type RecordedDose,
} from './listDoses';
import { movedInstants } from './moves';
import { finalDate } from './planState';
import { SHORT_SHARE } from './rescheduled';
import { revisePlan, type PlanChanges } from './revisions';
import { plannedDoses } from './schedule';
import type { MedPlan } from './schemas';
import type { StaySpan } from './stays';
import { periodsIn, planAt } from './timeline';
import { isSameDaily, type UsualGaps } from './usualGaps';

// An edit hands over from one schedule to another. That is seamless if every
// date has the doses of one of the two, and no gap is unusual for them.

export interface Edit {
    plan: MedPlan;
    changes: PlanChanges;
    recorded: readonly RecordedDose[];
    now: Date;
    /** The ward gives a held dose, so it counts for gaps and days like any other. */
    stays: readonly StaySpan[];
    /** Of the two schedules together. */
    usual: UsualGaps;
}

export interface UnusualGap {
    kind: 'short' | 'long';
    milliseconds: number;
    /** The dose that ends it. */
    doseAt: string;
}

/** A date of the plan's own calendar, with `count` doses where it had `usual`. */
export interface UnusualDay {
    date: string;
    count: number;
    usual: number;
}

export interface Handover {
    effectiveAt: Date;
    /** The plan as it would be. */
    plan: MedPlan;
    /** The worst one. */
    gap: UnusualGap | null;
    /** Dates that have the doses of neither schedule. */
    brokenDays: UnusualDay[];
    /** Nought if it is seamless. From `BROKEN_DAY` up, a dose is repeated or dropped. */
    harm: number;
}

const LONG_SHARE = 1.25;

// A gap twice as long as usual does a harm of one, and a longer one much more.
export const BROKEN_DAY = 1000;
const SHORT_GAP = 10;
const TIE_BREAK = 0.01;

/**
 * A journey makes a day longer or shorter, and a medicine that is the same every
 * day can follow: its gaps matter, and not on which date a dose falls.
 */
export function bendsWithTheDay({ plan, changes, now }: Edit): boolean {
    return (
        !!changes.timeZone &&
        [planAt(plan, now), { ...plan, ...changes }].every(isSameDaily)
    );
}

/** The plan's doses from `back` before `at` to `ahead` after it, in milliseconds. */
function dosesAround(
    { plan, recorded, now, stays }: Edit,
    at: number,
    back: number,
    ahead: number,
): Dose[] {
    const [from, to] = [new Date(at - back), new Date(at + ahead)];
    return listDoses([plan], recorded, { from, to, now, stays });
}

/** The latest dose that was due by `at`, or was taken ahead of its time. */
export function doseBefore(edit: Edit, at: number): Dose | null {
    const longest = Math.max(0, ...edit.usual.all);
    return dosesAround(edit, at, longest + 2 * DAY, longest)
        .filter(
            ({ status, scheduledAt }) =>
                status === 'taken' || Date.parse(scheduledAt) < at,
        )
        .reduce<Dose | null>(
            (last, dose) =>
                last && doseTime(last) > doseTime(dose) ? last : dose,
            null,
        );
}

/** A recorded dose keeps the date that it had before the edit. */
function dateOf(dose: Dose, edit: Edit, revised: MedPlan): string {
    const at = dose.scheduledAt;
    const { timeZone } = planAt(isRecorded(dose) ? edit.plan : revised, at);
    return toWallClock(at, timeZone).date;
}

function gapAt(
    edit: Edit,
    plan: MedPlan,
    at: number,
): (UnusualGap & { harm: number })[] {
    const [next] = nextDoses([plan], edit.recorded, {
        now: new Date(at),
        count: 1,
    });
    const last = next && doseBefore({ ...edit, plan }, at);
    if (!next || !last || edit.usual.all.length === 0) return [];

    const sameDay = dateOf(last, edit, plan) === dateOf(next, edit, plan);
    const { all, acrossDays } = edit.usual;
    const usual = sameDay || acrossDays.length === 0 ? all : acrossDays;
    const doseAt = next.scheduledAt;
    const milliseconds = Date.parse(doseAt) - doseTime(last);
    const ofShortest = milliseconds / Math.min(...usual);
    const ofLongest = milliseconds / Math.max(...usual);
    if (ofShortest < SHORT_SHARE) {
        const harm =
            2 * (1 - ofShortest) + (bendsWithTheDay(edit) ? 0 : SHORT_GAP);
        return [{ kind: 'short', milliseconds, doseAt, harm }];
    }
    const excess = ofLongest - 1;
    const harm = Math.max(excess, excess ** 2);
    return ofLongest > LONG_SHARE
        ? [{ kind: 'long', milliseconds, doseAt, harm }]
        : [];
}

function brokenDaysAt(edit: Edit, plan: MedPlan, at: number): UnusualDay[] {
    // Clocks differ by about a day at most, so this holds five dates whole.
    const reach = 4 * DAY;
    const byDate = (version: MedPlan): Map<string, unknown[]> =>
        gatherBy(
            dosesAround({ ...edit, plan: version }, at, reach, reach),
            (dose) => dateOf(dose, edit, version),
        );
    const [before, joined] = [byDate(edit.plan), byDate(plan)];
    const after = gatherBy(
        plannedDoses({ from: at - reach, to: at + reach, fields: plan }),
        ({ date }) => date,
    );
    // A counted course ends wherever its doses run out.
    const end = plan.doseCount && finalDate(plan);
    const middle = toWallClock(new Date(at), 'UTC').date;
    return [-2, -1, 0, 1, 2].flatMap((days) => {
        const date = shiftDate(middle, days);
        const [count = 0, usual = 0, wanted = 0] = [joined, before, after].map(
            (doses) => doses.get(date)?.length,
        );
        const isWhole =
            count === usual || count === wanted || (end && date >= end);
        return isWhole ? [] : [{ date, count, usual }];
    });
}

/** What the edit would do if it took effect at that instant. */
export function handOverAt(edit: Edit, effectiveAt: Date): Handover {
    const plan = revisePlan(edit.plan, edit.changes, effectiveAt);
    // Now, this edit's start, and that of any earlier one that still waits.
    const seams = periodsIn(plan, edit.now.getTime(), Infinity).map(
        ({ from }) => from,
    );
    // A moved dose belongs to neither schedule, so a gap follows it too.
    const afterMoved = movedInstants(plan)
        .filter((at) => at >= edit.now.getTime())
        .map((at) => at + 1);
    const once = <Item>(items: Item[], key: (item: Item) => string): Item[] =>
        Array.from(gatherBy(items, key).values(), (same) => same[0]!);
    const gaps = once(
        [...seams, ...afterMoved].flatMap((at) => gapAt(edit, plan, at)),
        ({ doseAt }) => doseAt,
    ).sort(
        (a, b) =>
            Number(b.kind === 'short') - Number(a.kind === 'short') ||
            b.harm - a.harm,
    );
    const brokenDays = once(
        seams.flatMap((at) => brokenDaysAt(edit, plan, at)),
        ({ date }) => date,
    );
    const perDose = bendsWithTheDay(edit) ? TIE_BREAK : BROKEN_DAY;
    const harm = [
        ...gaps.map(({ harm }) => harm),
        ...brokenDays.map(
            ({ count, usual }) => perDose * Math.abs(count - usual),
        ),
    ].reduce((sum, part) => sum + part, 0);
    return { effectiveAt, plan, gap: gaps[0] ?? null, brokenDays, harm };
}
