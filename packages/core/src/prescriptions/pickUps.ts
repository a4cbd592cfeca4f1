import { compareText } from '../common';
import { isInUse, type MedPlan } from '../doses';
import { shiftDate, toWallClock } from '../time';
import type { Prescription } from './schemas';

/** A refill can be collected in the last ten days of the supply before it. */
const WINDOW_DAYS = 10;
/** A refillable prescription covers at most this many days in all. */
const LONGEST_COVER = 90;
const USUAL_PICK_UPS = 3;

export type PickUpTerms = Pick<Prescription, 'date' | 'days' | 'refills'>;

export interface PickUpWindow {
    /** 2 for the first refill, since the visit's own supply is the first. */
    number: number;
    first: string;
    last: string;
    /** The last day that the supply before it covers. */
    coveredUntil: string;
    collectedOn: string | null;
}

export interface PickUp extends PickUpWindow {
    prescription: Prescription;
    /** How many pick-ups the prescription has in all. */
    of: number;
    state: 'ahead' | 'open' | 'overdue';
    /** Those of its medicines that she still takes. */
    items: { plan: MedPlan; total: number | null }[];
}

/** The code does not say how many there are. */
export function usualPickUps(days: number): number {
    return Math.max(
        2,
        Math.min(USUAL_PICK_UPS, Math.floor(LONGEST_COVER / days)),
    );
}

/** The printed dates win. A supply that was collected late also ends later. */
export function pickUpWindows({
    date,
    days,
    refills,
}: PickUpTerms): PickUpWindow[] {
    let nextStart = shiftDate(date, days);
    return refills.map(({ printed, collectedOn }, index) => {
        const coveredUntil = shiftDate(nextStart, -1);
        const window = printed ?? {
            first: shiftDate(nextStart, -WINDOW_DAYS),
            last: coveredUntil,
        };
        const late = collectedOn !== null && collectedOn > nextStart;
        nextStart = shiftDate(late ? collectedOn : nextStart, days);
        return { ...window, number: index + 2, coveredUntil, collectedOn };
    });
}

/** The last day that the last pick-up covers. */
export function coveredUntil(terms: PickUpTerms): string {
    const beyond = { printed: null, collectedOn: null };
    const refills = [...terms.refills, beyond];
    return pickUpWindows({ ...terms, refills }).at(-1)!.coveredUntil;
}

/** The first refill after the last collected one whose turn has not passed to the next. */
function awaited(
    prescription: Prescription,
    today: string,
): PickUpWindow | undefined {
    const windows = pickUpWindows(prescription);
    const collected = windows.map(({ collectedOn }) => collectedOn !== null);
    return windows.find((_, index) => {
        const next = windows[index + 1];
        return (
            index > collected.lastIndexOf(true) &&
            (next ? today < next.first : today <= coveredUntil(prescription))
        );
    });
}

/**
 * Each prescription's next pick-up, soonest first. A medicine belongs to the
 * latest refillable prescription that lists it, so a replaced one falls silent.
 */
export function nextPickUps(
    prescriptions: readonly Prescription[],
    plans: readonly MedPlan[],
    now: Date,
): PickUp[] {
    const unclaimed = new Map(plans.map((plan) => [plan.id, plan]));
    return prescriptions
        .filter(({ refills }) => refills.length > 0)
        .sort(
            (a, b) =>
                compareText(b.date, a.date) ||
                compareText(b.updatedAt, a.updatedAt),
        )
        .flatMap((prescription): PickUp[] => {
            const items = prescription.items.flatMap(({ planId, total }) => {
                const plan = unclaimed.get(planId);
                unclaimed.delete(planId);
                return plan && isInUse(plan, now) ? [{ plan, total }] : [];
            });
            const today = toWallClock(now, prescription.timeZone).date;
            const window = items.length > 0 && awaited(prescription, today);
            if (!window) return [];
            const notOver = today < window.first ? 'ahead' : 'open';
            const state = today > window.last ? 'overdue' : notOver;
            const of = prescription.refills.length + 1;
            return [{ ...window, prescription, of, state, items }];
        })
        .sort((a, b) => compareText(a.first, b.first));
}

export function withCollected(
    { prescription, number }: PickUp,
    date: string,
): Prescription {
    const refills = prescription.refills.map((refill, index) =>
        index === number - 2 ? { ...refill, collectedOn: date } : refill,
    );
    return { ...prescription, refills };
}
