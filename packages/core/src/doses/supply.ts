import { DAY } from '../time';
import { readAmount } from './amounts';
import { MISSED_AFTER } from './dosing';
import {
    doseTime,
    listDoses,
    openDoses,
    type Dose,
    type RecordedDose,
} from './listDoses';
import type { MedPlan, Supply } from './schemas';
import type { StaySpan } from './stays';
import { planAt } from './timeline';

export const REFILL_WARNING = 7 * DAY;
const FORECAST_DAYS = 366;
const FEW_AS_NEEDED_DOSES = 3;

export interface SupplyStatus {
    /** The count, less the doses that were marked as taken since. */
    left: number;
    /**
     * The first dose that it does not cover, if that comes within a year. Many
     * patients never mark, so an unmarked dose counts as used, and this may be past.
     */
    runsOutAt: string | null;
    /** A week or less remains; for an as-needed plan, three doses or fewer. */
    low: boolean;
}

/** Rounded, since tenths of a millilitre do not add up exactly in binary. */
export const roundUnits = (units: number): number => Number(units.toFixed(6));

function takenSince(
    plan: MedPlan,
    recorded: readonly RecordedDose[],
    since: number,
    now: Date,
): Dose[] {
    const rows = recorded.filter(
        (row) =>
            row.planId === plan.id &&
            row.status === 'taken' &&
            doseTime(row) >= since,
    );
    const times = rows
        .map(({ scheduledAt }) => Date.parse(scheduledAt))
        .sort((a, b) => a - b);
    if (times.length === 0) return [];
    const range = {
        from: new Date(times[0]!),
        to: new Date(times.at(-1)! + 1),
        now,
    };
    return listDoses([plan], rows, range).filter(
        ({ status }) => status === 'taken',
    );
}

/**
 * A plan that has only text may be counted in another unit: `500 mg`, from a box
 * of tablets. A dose of it that was taken as 250 mg then uses half as much.
 */
function unitsOf(plan: MedPlan, dose: Dose, unitsPerDose: number): number {
    if (dose.amount === null) return unitsPerDose;
    const { amount, course, doseText } = planAt(plan, dose.scheduledAt);
    const usual = amount === null && !course && readAmount(doseText);
    return usual && usual.amount > 0 && usual.unit && usual.unit === dose.unit
        ? (unitsPerDose * dose.amount) / usual.amount
        : dose.amount;
}

/**
 * `recorded` must reach back to a week before the supply was counted. Doses
 * that a stay holds use none of it.
 */
export function supplyStatus(
    plan: MedPlan,
    { count, countedAt, unitsPerDose = 1 }: Supply,
    recorded: readonly RecordedDose[],
    now: Date,
    stays: readonly StaySpan[] = [],
): SupplyStatus {
    const counted = Date.parse(countedAt);
    const less = (units: number, dose: Dose): number =>
        roundUnits(units - unitsOf(plan, dose, unitsPerDose));
    const left = Math.max(
        0,
        takenSince(plan, recorded, counted, now).reduce(less, count),
    );
    if (plan.asNeeded) {
        const doses = Math.floor(
            roundUnits(left / (plan.amount ?? unitsPerDose)),
        );
        return { left, runsOutAt: null, low: doses <= FEW_AS_NEEDED_DOSES };
    }

    // A dose that was due at the count may still come out of it.
    const from = Math.min(counted, now.getTime() - MISSED_AFTER + 1);
    const days = FORECAST_DAYS + (now.getTime() - from) / DAY;
    let units = left;
    for (const dose of openDoses([plan], recorded, {
        from: new Date(from),
        now,
        stays,
        days,
    })) {
        units = less(units, dose);
        if (units >= 0) continue;
        const remaining = Date.parse(dose.scheduledAt) - now.getTime();
        return {
            left,
            runsOutAt: dose.scheduledAt,
            low: remaining <= REFILL_WARNING,
        };
    }
    return { left, runsOutAt: null, low: false };
}

/** What is likely in the cupboard: `left`, less the missed doses, which many patients took without marking. */
export function likelyLeft(
    plan: MedPlan,
    { countedAt, unitsPerDose = 1, left }: Supply & Pick<SupplyStatus, 'left'>,
    recorded: readonly RecordedDose[],
    now: Date,
    stays: readonly StaySpan[] = [],
): number {
    const unmarked = listDoses([plan], recorded, {
        from: new Date(countedAt),
        to: now,
        now,
        stays,
    })
        .filter(({ status }) => status === 'missed')
        .reduce((sum, { amount }) => sum + (amount ?? unitsPerDose), 0);
    return Math.max(0, roundUnits(left - unmarked));
}
