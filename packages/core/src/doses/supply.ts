import { DAY } from '../time';
import { MISSED_AFTER, openDoses, type RecordedDose } from './listDoses';
import { takenTimes } from './marking';
import type { MedPlan, Supply } from './schemas';

export const REFILL_WARNING = 7 * DAY;
const FORECAST_DAYS = 366;
const FEW_AS_NEEDED_DOSES = 3;

export interface SupplyStatus {
    left: number;
    /** The first dose that it will not cover, if that comes within a year. */
    runsOutAt: string | null;
    /** A week or less remains; for an as-needed plan, three doses or fewer. */
    low: boolean;
}

/** `recorded` must reach back to a week before the supply was counted. */
export function supplyStatus(
    plan: MedPlan,
    { count, countedAt, unitsPerDose }: Supply,
    recorded: readonly RecordedDose[],
    now: Date,
): SupplyStatus {
    const counted = Date.parse(countedAt);
    const used = takenTimes(plan.id, recorded).filter((at) => at >= counted);
    // Rounded, since tenths of a millilitre do not add up exactly in binary.
    const rounded = (units: number): number => Number(units.toFixed(6));
    const left = Math.max(0, rounded(count - used.length * unitsPerDose));
    let dosesLeft = Math.floor(rounded(left / unitsPerDose));
    if (plan.asNeeded)
        return { left, runsOutAt: null, low: dosesLeft <= FEW_AS_NEEDED_DOSES };

    const from = new Date(now.getTime() - MISSED_AFTER + 1);
    const span = { from, now, days: FORECAST_DAYS };
    for (const { scheduledAt } of openDoses([plan], recorded, span))
        if (dosesLeft-- === 0) {
            const remaining = Date.parse(scheduledAt) - now.getTime();
            const low = remaining <= REFILL_WARNING;
            return { left, runsOutAt: scheduledAt, low };
        }
    return { left, runsOutAt: null, low: false };
}
