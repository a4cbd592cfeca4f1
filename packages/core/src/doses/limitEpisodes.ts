import { MINUTE } from '../time';
import { asNeededUse } from './asNeeded';
import { doseTime, type RecordedDose } from './listDoses';
import type { MedPlan } from './schemas';

/**
 * The doses with which the bag's limit was reached. Further ones that keep
 * it reached belong to the same episode.
 */
export function limitEpisodes(
    plan: MedPlan,
    recorded: readonly RecordedDose[],
): { id: string; at: number }[] {
    const taken = recorded
        .filter((row) => row.planId === plan.id && row.status === 'taken')
        .sort((a, b) => doseTime(a) - doseTime(b) || (a.id < b.id ? -1 : 1));
    let lastReached = -Infinity;
    return taken.flatMap((dose, index) => {
        const at = doseTime(dose);
        const use = asNeededUse(plan, taken.slice(0, index + 1), new Date(at));
        const before = lastReached;
        lastReached = use?.reached ? at : -Infinity;
        return use?.reached && at - before > use.limit.minutes * MINUTE
            ? [{ id: dose.id, at }]
            : [];
    });
}
