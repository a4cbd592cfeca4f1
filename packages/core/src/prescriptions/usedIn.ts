import { listDoses, type MedPlan } from '../doses';
import { DAY } from '../time';

/** What a plan uses in that many days, for a typed prescription. Null if it has no amounts. */
export function usedIn(plan: MedPlan, days: number, now: Date): number | null {
    const range = { from: now, to: new Date(now.getTime() + days * DAY), now };
    const used = listDoses([plan], [], range).reduce(
        (sum, { amount }) => sum + (amount ?? NaN),
        0,
    );
    return Number(used.toFixed(3)) || null;
}
