import { DAY, MINUTE, rangeOfDates, shiftDate, toWallClock } from '../time';
import {
    bendsWithTheDay,
    BROKEN_DAY,
    doseBefore,
    handOverAt,
    type Edit,
    type Handover,
    type UnusualDay,
    type UnusualGap,
} from './handover';
import {
    isRecorded,
    listDoses,
    nextDoses,
    type Circumstances,
    type Dose,
    type RecordedDose,
} from './listDoses';
import { changesSchedule } from './rescheduled';
import { revisePlan, type PlanChanges } from './revisions';
import { plannedDoses } from './schedule';
import type { MedPlan } from './schemas';
import type { StaySpan } from './stays';
import { planAt } from './timeline';
import { countedDays, usualGaps } from './usualGaps';

export type { UnusualDay, UnusualGap };

/** `later` is tomorrow, or the first day after it that repeats and drops nothing. */
export type EditStart = 'today' | 'later';

export interface EditOutcome {
    effectiveAt: Date;
    /** The plan as it would be, for a preview. */
    plan: MedPlan;
    todaysDoses: Dose[];
    /** None while she is in hospital. */
    nextDose: Dose | null;
    /** The first dose that follows the edit, held or not. */
    firstChanged: Dose | null;
    gap: UnusualGap | null;
    day: UnusualDay | null;
}

export interface EditReview extends Record<EditStart, EditOutcome> {
    /** The latest dose that was due or taken. */
    lastDose: Dose | null;
    /** Ask when it starts. */
    mustAsk: boolean;
    /** What is chosen at first, and what applies when nobody can be asked. */
    suggested: EditStart;
}

/** How far back an edit looks at when doses were really taken. */
export const EDIT_LOOKS_BACK_DAYS = 35;

const LONGEST_WAIT_DAYS = 92;

function dayAround(at: Date, timeZone: string): { from: Date; to: Date } {
    const { date } = toWallClock(at, timeZone);
    return rangeOfDates(date, date, timeZone);
}

/** An outcome changes only as a dose passes. A new zone can start at any hour, other edits with a day. */
function startsBetween(edit: Edit, from: number, to: number): number[] {
    const { plan, changes, now } = edit;
    const starts = [planAt(plan, now), { ...plan, ...changes }].flatMap(
        (fields) =>
            plannedDoses({ from, to, fields }).map(({ at }) =>
                changes.timeZone
                    ? at + MINUTE
                    : dayAround(new Date(at), plan.timeZone).to.getTime(),
            ),
    );
    return [...new Set(starts)].sort((a, b) => a - b);
}

/**
 * The start that does least harm, and of those the earliest. It waits a round
 * of the schedule for a better gap, and a whole course not to break a day.
 */
function bestHandover(edit: Edit, earliest: Date): Handover {
    const { plan, usual } = edit;
    const from = earliest.getTime();
    const isRare = Math.min(...usual.acrossDays) > DAY;
    const patience = from + Math.max(DAY, ...(isRare ? usual.acrossDays : []));
    const days = Math.min(LONGEST_WAIT_DAYS, countedDays(plan) + 7);
    let best = handOverAt(edit, earliest);
    if (best.harm === 0) return best;
    for (const start of startsBetween(edit, from, patience + days * DAY)) {
        if (best.harm === 0 || (start >= patience && best.harm < BROKEN_DAY))
            break;
        const next = handOverAt(edit, new Date(start));
        if (next.harm < best.harm) best = next;
    }
    return best;
}

function handovers(edit: Edit): Record<EditStart, Handover> {
    const { plan, changes, now } = edit;
    const midnight = dayAround(now, changes.timeZone ?? plan.timeZone).to;
    if (!changesSchedule(changes)) {
        const plainly = (effectiveAt: Date): Handover => ({
            effectiveAt,
            plan: revisePlan(plan, changes, effectiveAt),
            gap: null,
            brokenDays: [],
            harm: 0,
        });
        return { today: plainly(now), later: plainly(midnight) };
    }
    // A journey is no reason to repeat or drop a rare dose, whatever the answer.
    const mustFit = changes.timeZone && !bendsWithTheDay(edit);
    return {
        today: (mustFit ? bestHandover : handOverAt)(edit, now),
        later: bestHandover(edit, midnight),
    };
}

/** On the clock that the plan will follow. */
function dayAhead({ plan, changes, now }: Edit, days: number): string {
    return shiftDate(
        toWallClock(now, changes.timeZone ?? plan.timeZone).date,
        days,
    );
}

function dosesOn(edit: Edit, version: MedPlan, date: string): Dose[] {
    const { plan, changes, recorded, now, stays } = edit;
    const day = rangeOfDates(date, date, changes.timeZone ?? plan.timeZone);
    return listDoses([version], recorded, { ...day, now, stays });
}

/**
 * Today keeps its times and gets other amounts, which add up to no more and no
 * less than one of the two schedules gives. Waiting would keep a wrong amount.
 */
function onlyChangesAmounts(edit: Edit, today: EditOutcome): boolean {
    const { plan, todaysDoses } = today;
    const before = dosesOn(edit, edit.plan, dayAhead(edit, 0));
    const { from, to } = dayAround(edit.now, plan.timeZone);
    const after = plannedDoses({ from: +from, to: +to, fields: plan });
    const [was = NaN, joined = NaN, wanted = NaN] = [
        before,
        todaysDoses,
        after,
    ].map((doses) =>
        doses.reduce((sum, { amount }) => sum + (amount ?? NaN), 0),
    );
    const instants = (doses: Dose[]): string =>
        doses.map(({ scheduledAt }) => scheduledAt).join();
    return (
        instants(before) === instants(todaysDoses) &&
        joined !== was &&
        joined >= Math.min(was, wanted) &&
        joined <= Math.max(was, wanted)
    );
}

function unusualDay(
    edit: Edit,
    { plan, brokenDays }: Handover,
): UnusualDay | null {
    // A traveller counts a daily medicine by the days where she is.
    const bends = bendsWithTheDay(edit);
    const changed = (bends ? [0, 1, 2] : [0])
        .map((days) => dayAhead(edit, days))
        .map((date) => ({
            date,
            count: dosesOn(edit, plan, date).length,
            usual: dosesOn(edit, edit.plan, date).length,
        }))
        .find(({ count, usual }) => count !== usual);
    return changed ?? (bends ? null : brokenDays[0]) ?? null;
}

function outcomeOf(edit: Edit, handover: Handover): EditOutcome {
    const { effectiveAt, plan, gap } = handover;
    const first = (when: Circumstances): Dose | null =>
        nextDoses([plan], edit.recorded, { ...when, count: 1 })[0] ?? null;
    return {
        effectiveAt,
        plan,
        todaysDoses: dosesOn(edit, plan, dayAhead(edit, 0)),
        nextDose: first({ now: edit.now, stays: edit.stays }),
        firstChanged: first({ now: effectiveAt }),
        gap,
        day: unusualDay(edit, handover),
    };
}

/**
 * What an edit would do if it started today, or later. `changes` come from
 * `changedFields`; `recorded` covers `EDIT_LOOKS_BACK_DAYS` and the next two.
 */
export function reviewEdit(
    plan: MedPlan,
    changes: PlanChanges,
    allRecorded: readonly RecordedDose[],
    now: Date,
    stays: readonly StaySpan[] = [],
): EditReview {
    const recorded = allRecorded.filter(({ planId }) => planId === plan.id);
    const both = [planAt(plan, now), { ...plan, ...changes }].map(usualGaps);
    const usual = {
        all: both.flatMap(({ all }) => all),
        acrossDays: both.flatMap(({ acrossDays }) => acrossDays),
    };
    const edit = { plan, changes, recorded, now, stays, usual };

    const ways = handovers(edit);
    const today = outcomeOf(edit, ways.today);
    const later = outcomeOf(edit, ways.later);
    const lastDose = doseBefore(edit, now.getTime() + 1);
    const review = { today, later, lastDose };

    // A stop never waits, and an end is put off only if the patient says so.
    const stops = changes.active === false || changes.removed;
    if (stops || !changesSchedule(changes)) {
        const movesTheEnd =
            changes.endDate !== undefined || changes.doseCount !== undefined;
        const mustAsk = !stops && movesTheEnd && !!today.day;
        return { ...review, mustAsk, suggested: 'today' };
    }

    const date = dayAhead(edit, 0);
    const underWay = dosesOn(edit, plan, date).some(
        (dose) => isRecorded(dose) || new Date(dose.scheduledAt) <= now,
    );
    // Waiting would cut the first day off a plan that is only now to begin.
    const begins =
        !!changes.startDate &&
        (changes.startDate === date || !lastDose) &&
        today.gap?.kind !== 'short';
    const fitsToday =
        begins || (!today.day && ways.today.harm <= ways.later.harm);
    const canJoin = !underWay || onlyChangesAmounts(edit, today);
    return {
        ...review,
        mustAsk: underWay || !!today.day || !!today.gap,
        suggested: fitsToday && canJoin ? 'today' : 'later',
    };
}
