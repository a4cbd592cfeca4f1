import { foldText } from '../common';
import { toWallClock } from '../time';
import type { MedPlan, PlanFields } from './schemas';

export type PlanState =
    'active' | 'notStarted' | 'paused' | 'ended' | 'removed';

export function planState(plan: PlanFields, now: Date): PlanState {
    const today = toWallClock(now, plan.timeZone).date;
    if (plan.removed) return 'removed';
    if (plan.endDate && plan.endDate < today) return 'ended';
    if (!plan.active) return 'paused';
    return plan.startDate > today ? 'notStarted' : 'active';
}

/** It has doses, or will have once it starts. */
export function isInUse(plan: PlanFields, now: Date): boolean {
    return ['active', 'notStarted'].includes(planState(plan, now));
}

type Medicine = Pick<PlanFields, 'medicineId' | 'medicineName' | 'customName'>;

function namesOf({ medicineId, medicineName, customName }: Medicine): string[] {
    return [medicineId, medicineName?.name, medicineName?.nameZh, customName]
        .filter((name) => typeof name === 'string')
        .map(foldText);
}

/** Another plan in use for the same medicine, by catalogue id or by name. */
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
