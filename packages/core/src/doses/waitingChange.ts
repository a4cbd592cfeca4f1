import { changedFields, type PlanChanges } from './revisions';
import type { MedPlan, PlanFields } from './schemas';
import { planAt, timelineOf } from './timeline';

export interface WaitingChange {
    startsAt: Date;
    /** Written again with an earlier start, these bring it forward. */
    changes: PlanChanges;
    /** Written now, these cancel it. */
    undo: PlanChanges;
}

/** A pause and a journey have controls of their own. */
function edited(from: MedPlan, to: PlanFields): PlanChanges {
    const { active, removed, timeZone } = from;
    return changedFields(from, { ...to, active, removed, timeZone });
}

/** An edit that is saved, but has not taken effect by `now`. */
export function waitingChange(plan: MedPlan, now: Date): WaitingChange | null {
    const inEffect = { ...plan, ...planAt(plan, now) };
    const first = timelineOf(plan).find(
        ({ from, fields }) =>
            from > now.getTime() &&
            Object.keys(edited(inEffect, fields)).length > 0,
    );
    const changes = first ? edited(inEffect, plan) : {};
    if (!first || Object.keys(changes).length === 0) return null;
    const undo = edited(plan, inEffect);
    return { startsAt: new Date(first.from), changes, undo };
}
