import { compareText, gatherBy, isUnderstood, LIMITS } from '../common';
import { DAY, type InstantRange } from '../time';
import {
    asPlannedAt,
    dosingOf,
    fieldsWhileDue,
    MISSED_AFTER,
    type Dosing,
} from './dosing';
import { doseIdFor } from './ids';
import { DOSE_UNITS, type DoseUnit } from './medicine';
import { dueDoses } from './moves';
import { rangeOfMarks, standsFor } from './rescheduled';
import {
    SKIP_REASONS,
    type DoseEvent,
    type MedPlan,
    type SkipReason,
} from './schemas';
import { heldForGoodFrom, stayAt, type StaySpan } from './stays';
import { planAt } from './timeline';

export type DoseMark = DoseEvent['status'];
/**
 * `recorded` stands for a mark that only a newer app knows, and `held` for an
 * unmarked dose inside a hospital stay, or of a plan stopped while it was due.
 */
export type DoseStatus = DoseMark | 'recorded' | 'pending' | 'missed' | 'held';

export interface Dose {
    id: string;
    planId: string;
    scheduledAt: string;
    doseText: string;
    /** Null where the plan has only text. */
    amount: number | null;
    unit: DoseUnit | null;
    status: DoseStatus;
    actedAt: string | null;
    asNeeded: boolean;
    /** Where another amount was recorded. */
    plannedAmount?: number;
    skipReason?: SkipReason;
    /** When it was due before the patient moved it. */
    movedFrom?: string;
}

/** A stored row, or a listed dose put back with its status. */
export type RecordedDose = Pick<
    Dose,
    'id' | 'planId' | 'scheduledAt' | 'status'
> &
    Partial<
        Pick<Dose, 'actedAt' | 'amount' | 'unit' | 'asNeeded' | 'skipReason'>
    > & {
        doseText?: string | null;
    };

/** It is the patient's to take, and nobody has recorded it. */
export function isOpen({ status }: Pick<Dose, 'status'>): boolean {
    return status === 'pending' || status === 'missed';
}

export function isRecorded(dose: Pick<Dose, 'status'>): boolean {
    return !isOpen(dose) && dose.status !== 'held';
}

/** What the status of an unmarked dose follows from. */
export interface Circumstances {
    now: Date;
    stays?: readonly StaySpan[];
}

function unmarkedStatus(
    plan: MedPlan,
    at: number,
    { now, stays = [] }: Circumstances,
): DoseStatus {
    if (stayAt(stays, at)) return 'held';
    if (at > now.getTime()) return 'pending';
    const { active, removed } = fieldsWhileDue(plan, at, now);
    if (!active || removed) return 'held';
    return at + MISSED_AFTER <= now.getTime() ? 'missed' : 'pending';
}

/** When it was really taken, and otherwise when it was due. */
export function doseTime({
    status,
    actedAt,
    scheduledAt,
}: RecordedDose): number {
    return Date.parse((status === 'taken' && actedAt) || scheduledAt);
}

/** A row without an amount means the planned one, if its text is the planned one. */
function fromRecord(
    row: RecordedDose,
    planned: Dosing & Pick<Dose, 'movedFrom'>,
): Dose {
    const { id, planId, status, skipReason, asNeeded = false } = row;
    const doseText = row.doseText ?? planned.doseText;
    const unit = row.unit ?? planned.unit;
    const dose: Dose = {
        id,
        planId,
        scheduledAt: new Date(row.scheduledAt).toISOString(),
        doseText,
        amount:
            row.amount ??
            (doseText === planned.doseText ? planned.amount : null),
        unit: unit && DOSE_UNITS.includes(unit) ? unit : null,
        status:
            status === 'taken' || status === 'skipped' ? status : 'recorded',
        actedAt: row.actedAt ?? null,
        asNeeded,
    };
    if (planned.amount && dose.amount && dose.amount !== planned.amount)
        dose.plannedAmount = planned.amount;
    if (status === 'skipped' && skipReason && SKIP_REASONS.includes(skipReason))
        dose.skipReason = skipReason;
    if (planned.movedFrom) dose.movedFrom = planned.movedFrom;
    return dose;
}

/** Takes out the unmarked doses that a mark at another instant counts for. */
function dropMarkedElsewhere(
    doses: Map<string, Dose>,
    plan: MedPlan,
    marks: readonly RecordedDose[],
): void {
    for (const { scheduledAt } of marks) {
        const at = standsFor(plan, Date.parse(scheduledAt));
        const dose = doses.get(doseIdFor(plan.id, new Date(at)));
        if (dose && !isRecorded(dose)) doses.delete(dose.id);
    }
}

/**
 * The doses of `plans` in [from, to), in time order and then in the order of
 * `plans`. `recorded` must cover its `rangeOfMarks`, or taken doses read as missed.
 * A plan that this code does not understand gives only its recorded doses.
 */
export function listDoses(
    plans: readonly MedPlan[],
    recorded: readonly RecordedDose[],
    range: InstantRange & Circumstances,
): Dose[] {
    const [from, to] = [range.from.getTime(), range.to.getTime()];
    const doses = new Map<string, Dose>();
    for (const plan of plans.filter(isUnderstood))
        for (const { at, amount, fields, movedFrom } of dueDoses(
            plan,
            from,
            to,
        )) {
            const scheduledAt = new Date(at);
            const dose: Dose = {
                id: doseIdFor(plan.id, scheduledAt),
                planId: plan.id,
                scheduledAt: scheduledAt.toISOString(),
                status: unmarkedStatus(plan, at, range),
                actedAt: null,
                asNeeded: false,
                ...dosingOf(fields, amount),
            };
            if (movedFrom) dose.movedFrom = movedFrom;
            const isEdited = fieldsWhileDue(plan, at, range.now) !== fields;
            doses.set(
                dose.id,
                isEdited ? asPlannedAt(plan, dose, range.now) : dose,
            );
        }

    const places = new Map(plans.map(({ id }, place) => [id, place]));
    const reaches = plans.map((plan) => rangeOfMarks([plan], range));
    const strays: RecordedDose[] = [];
    for (const row of recorded) {
        const place = places.get(row.planId) ?? -1;
        const [plan, reach] = [plans[place], reaches[place]];
        if (!plan || !reach || !isRecorded(row)) continue;
        const at = Date.parse(row.scheduledAt);
        if (at < +reach.from || at >= +reach.to) continue;
        const due = doses.get(row.id);
        if (!due && !row.asNeeded) strays.push(row);
        if (at < from || at >= to) continue;
        const planned = due
            ? asPlannedAt(plan, due, new Date(row.actedAt ?? at))
            : dosingOf(planAt(plan, row.scheduledAt));
        doses.set(row.id, fromRecord(row, planned));
    }
    for (const [planId, marks] of gatherBy(strays, ({ planId }) => planId))
        dropMarkedElsewhere(doses, plans[places.get(planId)!]!, marks);

    return [...doses.values()].sort(
        (a, b) =>
            compareText(a.scheduledAt, b.scheduledAt) ||
            places.get(a.planId)! - places.get(b.planId)!,
    );
}

const SHORT_STRIDE = 8 * DAY;
const LONG_STRIDE = 128 * DAY;

/** Open doses from `from` on, computed only as far as they are read. */
export function* openDoses(
    plans: readonly MedPlan[],
    recorded: readonly RecordedDose[],
    {
        from,
        days,
        now,
        stays = [],
    }: Circumstances & { from: Date; days: number },
): Generator<Dose> {
    const end = Math.min(from.getTime() + days * DAY, heldForGoodFrom(stays));
    if (end <= from.getTime()) return;
    const first = rangeOfMarks(plans, { from, to: new Date(end) }).from;
    const ahead = recorded.filter(
        ({ scheduledAt }) => Date.parse(scheduledAt) >= first.getTime(),
    );
    let [start, stride] = [from.getTime(), SHORT_STRIDE];
    while (start < end) {
        const to = Math.min(end, start + stride);
        const range = { from: new Date(start), to: new Date(to), now, stays };
        const doses = listDoses(plans, ahead, range);
        yield* doses.filter(isOpen);
        start = to;
        // Empty stretches are crossed in growing steps.
        stride =
            doses.length > 0 ? SHORT_STRIDE : Math.min(LONG_STRIDE, 2 * stride);
    }
}

/** The next `count` open doses, from `now` on. */
export function nextDoses(
    plans: readonly MedPlan[],
    recorded: readonly RecordedDose[],
    { now, stays, count }: Circumstances & { count: number },
): Dose[] {
    const doses: Dose[] = [];
    const span = { from: now, now, stays, days: LIMITS.rangeDays };
    for (const dose of openDoses(plans, recorded, span))
        if (doses.push(dose) >= count) break;
    return doses;
}

export interface DoseGroup<Item extends Dose = Dose> {
    at: string;
    doses: Item[];
}

/** Doses in time order, gathered by their instant. */
export function groupByInstant<Item extends Dose>(
    doses: Iterable<Item>,
): DoseGroup<Item>[] {
    return Array.from(
        gatherBy(doses, ({ scheduledAt }) => scheduledAt),
        ([at, due]) => ({ at, doses: due }),
    );
}
