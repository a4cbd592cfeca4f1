import { DAY } from '../time';
import { dueDoses } from './moves';
import type { MedPlan, Supply } from './schemas';
import { stayAt, type StaySpan } from './stays';
import { roundUnits } from './supply';

const YEAR = 366 * DAY;
const STRIDE = 32 * DAY;

/** Marks before this are not read for a supply, or its cost would grow with the years. */
export function supplyMarksFrom(now: Date): Date {
    return new Date(now.getTime() - YEAR);
}

/**
 * The count as it stood at `from`, for when the marks before that are not at
 * hand: those doses count as taken as planned. It is `outdated` where the plan
 * cannot tell, as for an as-needed medicine, or across more than a year.
 */
export function countAsOf(
    plan: MedPlan,
    supply: Supply,
    from: Date,
    stays: readonly StaySpan[],
): Supply | 'usedUp' | 'outdated' {
    const counted = Date.parse(supply.countedAt);
    if (counted >= from.getTime()) return supply;
    const end = Math.min(from.getTime(), counted + YEAR);
    let { count } = supply;
    for (let start = counted; start < end && count > 0; start += STRIDE)
        for (const dose of dueDoses(plan, start, Math.min(end, start + STRIDE)))
            if (!stayAt(stays, dose.at))
                count = roundUnits(
                    count - (dose.amount ?? supply.unitsPerDose),
                );
    if (count <= 0) return 'usedUp';
    if (plan.asNeeded || end < from.getTime()) return 'outdated';
    return { ...supply, count, countedAt: from.toISOString() };
}
