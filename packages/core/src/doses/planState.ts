import { bagNameOf, foldText, isUnderstood } from '../common';
import { ingredientNames } from '../drugs/ingredients';
import { DAY, MINUTE, toWallClock } from '../time';
import { lastCountedDose } from './doseCount';
import { isTaper, lastDateOf } from './schedule';
import type { MedPlan, PlanFields } from './schemas';
import { planAt, timelineOf } from './timeline';

export type PlanState =
    'active' | 'notStarted' | 'paused' | 'ended' | 'removed' | 'needsUpdate';

/** The last date on which the plan, as last written, can have a dose. Null if it goes on. */
export function finalDate(plan: MedPlan): string | null {
    const last = lastCountedDose(plan, timelineOf(plan).at(-1)!.fields);
    return last === Infinity
        ? lastDateOf(plan)
        : toWallClock(new Date(last), plan.timeZone).date;
}

/** False where it is plain that no dose is left, which spares searching the years. */
export function mayHaveDosesFrom(plan: MedPlan, from: number): boolean {
    if (plan.revisions.some(({ move }) => move && Date.parse(move.to) >= from))
        return true;
    return timelineOf(plan).some(({ to, fields }) => {
        if (to <= from || !fields.active || fields.removed || fields.asNeeded)
            return false;
        const lastDate = lastDateOf(fields);
        return (
            lastCountedDose(plan, fields) >= from &&
            (!lastDate || Date.parse(lastDate) + 2 * DAY > from)
        );
    });
}

/** Plans that a newer app wrote. They give no doses here, and must not be edited. */
export function plansNeedingUpdate(plans: readonly MedPlan[]): MedPlan[] {
    return plans.filter((plan) => !plan.removed && !isUnderstood(plan));
}

/** When a pause that has a date to resume ends. Null unless the plan is in one. */
export function resumesAt(plan: MedPlan, now: Date): Date | null {
    // A screen's clock is up to a minute old, and the pause may be newer.
    const at = now.getTime() + MINUTE;
    if (planAt(plan, new Date(at)).active) return null;
    const next = timelineOf(plan).find(
        ({ from, fields }) => from > at && fields.active,
    );
    return next ? new Date(next.from) : null;
}

/** When the pause began that the plan is in at `at`, in milliseconds. Null if it is in none. */
export function pausedSince(plan: MedPlan, at: Date): number | null {
    return timelineOf(plan)
        .filter(({ from }) => from <= at.getTime())
        .reduce<number | null>(
            (since, { from, fields }) =>
                fields.active ? null : (since ?? from),
            null,
        );
}

export function planState(plan: MedPlan, now: Date): PlanState {
    const today = toWallClock(now, plan.timeZone).date;
    if (plan.removed) return 'removed';
    if (!isUnderstood(plan)) return 'needsUpdate';
    // A paused taper has steps left that she never took, so it must stay in sight.
    if (!plan.active && isTaper(plan) && !plan.endDate) return 'paused';
    if ((finalDate(plan) ?? today) < today) return 'ended';
    if (!plan.active || resumesAt(plan, now)) return 'paused';
    return plan.startDate > today ? 'notStarted' : 'active';
}

/** It has doses, or will have once it starts. */
export function isInUse(plan: MedPlan, now: Date): boolean {
    return ['active', 'notStarted', 'needsUpdate'].includes(
        planState(plan, now),
    );
}

type Medicine = Pick<PlanFields, 'medicineId' | 'medicineName' | 'customName'> &
    Partial<Pick<PlanFields, 'drug'>>;

function namesOf({
    medicineId,
    medicineName,
    customName,
    drug,
}: Medicine): string[] {
    const { name, nameZh } = medicineName ?? {};
    const onBag = medicineName && bagNameOf(medicineName, 'zh-TW');
    const generic = ingredientNames(drug?.ingredients ?? '').join('+') || null;
    return [medicineId, name, nameZh, onBag, customName, generic]
        .filter((name) => typeof name === 'string')
        .map(foldText);
}

/** Another plan in use for the same medicine, by catalogue id, name or ingredients. */
export function duplicatePlan(
    plans: readonly MedPlan[],
    candidate: Medicine & { id?: string },
    now: Date,
): MedPlan | undefined {
    const names = namesOf(candidate);
    return plans.find(
        (plan) =>
            plan.id !== candidate.id &&
            isInUse(plan, now) &&
            namesOf(plan).some((name) => names.includes(name)),
    );
}
