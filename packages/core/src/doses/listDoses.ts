import { compareText, gatherBy, LIMITS } from '../common';
import { DAY, HOUR, type InstantRange } from '../time';
import { doseIdFor } from './ids';

import { doseInstants } from './schedule';
import type { DoseEvent, MedPlan } from './schemas';
import { periodsIn, planAt } from './timeline';

export const MISSED_AFTER = 2 * HOUR;

export type DoseMark = DoseEvent['status'];
export type DoseStatus = DoseMark | 'pending' | 'missed';

export interface Dose {
    id: string;
    planId: string;
    scheduledAt: string;
    doseText: string;
    status: DoseStatus;
    actedAt: string | null;
    asNeeded: boolean;
}

/** A stored row, or a listed dose put back with its status. */
export type RecordedDose = Pick<
    Dose,
    'id' | 'planId' | 'scheduledAt' | 'status'
> & { actedAt?: string | null; doseText?: string | null; asNeeded?: boolean };

export function isRecorded({ status }: Pick<Dose, 'status'>): boolean {
    return status === 'taken' || status === 'skipped';
}

/** When it was really taken, and otherwise when it was due. */
export function doseTime({
    status,
    actedAt,
    scheduledAt,
}: RecordedDose): number {
    return Date.parse((status === 'taken' && actedAt) || scheduledAt);
}

function fromRecord(plan: MedPlan, row: RecordedDose): Dose {
    return {
        id: row.id,
        planId: row.planId,
        scheduledAt: new Date(row.scheduledAt).toISOString(),
        doseText: row.doseText ?? planAt(plan, row.scheduledAt).doseText,
        status: row.status,
        actedAt: row.actedAt ?? null,
        asNeeded: row.asNeeded ?? false,
    };
}

/**
 * The doses of `plans` in [from, to), in time order and then in the order of
 * `plans`. `recorded` must cover the range, or taken doses read as missed.
 */
export function listDoses(
    plans: readonly MedPlan[],
    recorded: readonly RecordedDose[],
    range: InstantRange & { now: Date },
): Dose[] {
    const [from, to] = [range.from.getTime(), range.to.getTime()];
    const missedUpTo = range.now.getTime() - MISSED_AFTER;
    const doses = new Map<string, Dose>();
    for (const plan of plans)
        for (const period of periodsIn(plan, from, to))
            for (const ms of doseInstants(period)) {
                const at = new Date(ms);
                const id = doseIdFor(plan.id, at);
                doses.set(id, {
                    id,
                    planId: plan.id,
                    scheduledAt: at.toISOString(),
                    doseText: period.fields.doseText,
                    status: ms <= missedUpTo ? 'missed' : 'pending',
                    actedAt: null,
                    asNeeded: false,
                });
            }

    const places = new Map(plans.map(({ id }, place) => [id, place]));
    for (const row of recorded) {
        const plan = plans[places.get(row.planId) ?? -1];
        const at = Date.parse(row.scheduledAt);
        if (plan && isRecorded(row) && at >= from && at < to)
            doses.set(row.id, fromRecord(plan, row));
    }
    return [...doses.values()].sort(
        (a, b) =>
            compareText(a.scheduledAt, b.scheduledAt) ||
            places.get(a.planId)! - places.get(b.planId)!,
    );
}

const SHORT_STRIDE = 8 * DAY;
const LONG_STRIDE = 128 * DAY;

/** Unrecorded doses from `from` on, computed only as far as they are read. */
export function* openDoses(
    plans: readonly MedPlan[],
    recorded: readonly RecordedDose[],
    { from, now, days }: { from: Date; now: Date; days: number },
): Generator<Dose> {
    const end = from.getTime() + days * DAY;
    const ahead = recorded.filter(
        ({ scheduledAt }) => Date.parse(scheduledAt) >= from.getTime(),
    );
    let [start, stride] = [from.getTime(), SHORT_STRIDE];
    while (start < end) {
        const to = Math.min(end, start + stride);
        const range = { from: new Date(start), to: new Date(to), now };
        const doses = listDoses(plans, ahead, range);
        yield* doses.filter((dose) => !isRecorded(dose));
        start = to;
        // Empty stretches are crossed in growing steps.
        stride =
            doses.length > 0 ? SHORT_STRIDE : Math.min(LONG_STRIDE, 2 * stride);
    }
}

/** The next `count` unrecorded doses, from `now` on. */
export function nextDoses(
    plans: readonly MedPlan[],
    recorded: readonly RecordedDose[],
    { now, count }: { now: Date; count: number },
): Dose[] {
    const doses: Dose[] = [];
    const span = { from: now, now, days: LIMITS.rangeDays };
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
