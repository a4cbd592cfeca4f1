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

type Medicine = Pick<PlanFields, 'medicineId' | 'medicineName' | 'customName'>;

function namesOf({ medicineId, medicineName, customName }: Medicine): string[] {
    return [medicineId, medicineName?.name, medicineName?.nameZh, customName]
        .map((name) => name?.normalize('NFKC').replace(/\s/g, '').toLowerCase())
        .filter((name): name is string => Boolean(name));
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
            ['active', 'notStarted'].includes(planState(plan, now)) &&
            namesOf(plan).some((name) => names.includes(name)),
    );
}
