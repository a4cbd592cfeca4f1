import { DAY, MINUTE, shiftDate, startOfDate, toWallClock } from '../time';
import {
    doseTime,
    isRecorded,
    listDoses,
    nextDoses,
    type Dose,
    type RecordedDose,
} from './listDoses';
import { revisePlan, type PlanChanges } from './revisions';
import { plannedDoses } from './schedule';
import type { MedPlan, PlanFields } from './schemas';
import { planAt } from './timeline';

export type EditStart = 'today' | 'tomorrow';

export interface UnusualGap {
    kind: 'short' | 'long';
    /** From the last dose before the edit starts to the first one after. */
    milliseconds: number;
    /** That first dose after. */
    doseAt: string;
}

export interface EditOutcome {
    effectiveAt: Date;
    /** The plan as it would be, for a preview. */
    plan: MedPlan;
    nextDose: Dose | null;
    gap: UnusualGap | null;
}

export interface EditReview extends Record<EditStart, EditOutcome> {
    /** Ask "from today or tomorrow?". */
    mustAsk: boolean;
    /** What is chosen at first, and what applies when nothing is asked. */
    suggested: EditStart;
}

interface Edit {
    plan: MedPlan;
    changes: PlanChanges;
    recorded: readonly RecordedDose[];
    now: Date;
}

/** These can put a second dose into a day that has had its own. */
const MOVES_TIMES = ['times', 'course', 'timeZone', 'asNeeded'] as const;
const MOVES_DOSES = [
    ...MOVES_TIMES,
    'weekdays',
    'everyDays',
    'monthly',
    'startDate',
    'startTime',
] as const;
const SHORT_SHARE = 0.75;
const LONG_SHARE = 1.25;

function touches(
    changes: PlanChanges,
    fields: readonly (keyof PlanFields)[],
): boolean {
    return fields.some((field) => changes[field] !== undefined);
}

/** The gaps of two whole cycles, whatever the plan's dates and state. */
function usualGaps(plan: PlanFields): number[] {
    const from = Date.parse(plan.startDate);
    const instants = plannedDoses({
        from,
        to: from + 15 * plan.everyDays * DAY,
        fields: { ...plan, active: true, endDate: null, timeZone: 'UTC' },
    }).map(({ at }) => at);
    return instants.slice(1).map((at, index) => at - instants[index]!);
}

function gapAcross(
    { plan, recorded, now }: Edit,
    revised: MedPlan,
    effectiveAt: Date,
): UnusualGap | null {
    const usual = [...usualGaps(planAt(plan, now)), ...usualGaps(revised)];
    const [first] = nextDoses([revised], recorded, {
        now: effectiveAt,
        count: 1,
    });
    if (!first || usual.length === 0) return null;

    const [shortest, longest] = [Math.min(...usual), Math.max(...usual)];
    const firstAt = Date.parse(first.scheduledAt);
    // It reaches past `first`, for a later dose that was taken early.
    const before = listDoses([revised], recorded, {
        from: new Date(effectiveAt.getTime() - longest - DAY),
        to: new Date(effectiveAt.getTime() + DAY),
        now,
    })
        .filter(
            (dose) =>
                dose.status === 'taken' ||
                Date.parse(dose.scheduledAt) < firstAt,
        )
        .map(doseTime);
    if (before.length === 0) return null;

    const milliseconds = firstAt - Math.max(...before);
    const gap = { milliseconds, doseAt: first.scheduledAt };
    if (milliseconds < shortest * SHORT_SHARE) return { kind: 'short', ...gap };
    return milliseconds > longest * LONG_SHARE
        ? { kind: 'long', ...gap }
        : null;
}

function outcomeFrom(edit: Edit, effectiveAt: Date): EditOutcome {
    const { changes, recorded, now } = edit;
    const plan = revisePlan(edit.plan, changes, effectiveAt);
    return {
        effectiveAt,
        plan,
        nextDose: nextDoses([plan], recorded, { now, count: 1 })[0] ?? null,
        gap: touches(changes, MOVES_DOSES)
            ? gapAcross(edit, plan, effectiveAt)
            : null,
    };
}

/**
 * Further west it is still today at the old zone's midnight, and a late dose
 * would come round again. The switch then waits until that dose has passed.
 */
function outcomeFromTomorrow(edit: Edit, midnight: Date): EditOutcome {
    const plain = outcomeFrom(edit, midnight);
    if (!edit.changes.timeZone || plain.gap?.kind !== 'short') return plain;
    return outcomeFrom(edit, new Date(Date.parse(plain.gap.doseAt) + MINUTE));
}

/**
 * What an edit would do if it started now, or tomorrow. `changes` come from
 * `changedFields`; `recorded` must cover yesterday to tomorrow.
 */
export function reviewEdit(
    plan: MedPlan,
    changes: PlanChanges,
    recorded: readonly RecordedDose[],
    now: Date,
): EditReview {
    const edit = { plan, changes, recorded, now };
    const { timeZone } = planAt(plan, now);
    const dayStart = (zone: string, days = 0): Date =>
        startOfDate(shiftDate(toWallClock(now, zone).date, days), zone);
    const midnight = dayStart(timeZone, 1);
    const todayFrom = Math.min(
        dayStart(timeZone).getTime(),
        dayStart(changes.timeZone ?? timeZone).getTime(),
    );
    const mustAsk =
        touches(changes, MOVES_TIMES) &&
        listDoses([plan], recorded, {
            from: new Date(todayFrom),
            to: midnight,
            now,
        }).some(
            (dose) => isRecorded(dose) || new Date(dose.scheduledAt) <= now,
        );
    return {
        mustAsk,
        suggested: mustAsk ? 'tomorrow' : 'today',
        today: outcomeFrom(edit, now),
        tomorrow: outcomeFromTomorrow(edit, midnight),
    };
}
