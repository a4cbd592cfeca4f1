import {
    nextDoses,
    planAt,
    planState,
    reviewEdit,
    revisePlan,
    type Dose,
    type EditOutcome,
    type EditStart,
    type MedPlan,
} from '../doses';
import { zoneOffset } from '../time';
import type { DoseSource } from './candidates';

export type TravelAnswer = 'keep' | EditStart;

export interface Journey {
    /** Plans in use whose clocks differ from the device's, or are about to. */
    plans: MedPlan[];
    homeZone: string;
    /** The patient has switched them all, and some switch has yet to start. */
    switching: boolean;
}

export interface MedicineJourney extends Pick<
    EditOutcome,
    'plan' | 'nextDose' | 'gap' | 'day'
> {
    lastDose: Dose | null;
    /** The first dose that follows the new zone's clock. */
    firstLocalDose: Dose | null;
    /** The revision to write, if the answer needs one. */
    edit: { timeZone: string; effectiveAt: Date } | null;
}

/** Null while the plans' clocks agree with those of `timeZone`. */
export function journeyOf(
    allPlans: readonly MedPlan[],
    timeZone: string,
    now: Date,
): Journey | null {
    const differs = (zone: string): boolean =>
        zoneOffset(now.getTime(), zone) !== zoneOffset(now.getTime(), timeZone);
    const otherZoneOf = (plan: MedPlan): string | undefined =>
        [planAt(plan, now).timeZone, plan.timeZone].find(differs);
    const plans = allPlans.filter(
        (plan) =>
            !plan.asNeeded &&
            otherZoneOf(plan) &&
            !['removed', 'ended', 'needsUpdate'].includes(planState(plan, now)),
    );
    const homeZone = plans[0] && otherZoneOf(plans[0]);
    if (!homeZone) return null;
    const switching = !plans.some((plan) => differs(plan.timeZone));
    return { plans, homeZone, switching };
}

/** What each answer to "keep home time, or switch?" would do to each of a journey's plans. */
export function reviewTravel(
    { plans, recorded, now, stays }: DoseSource,
    timeZone: string,
): Record<TravelAnswer, MedicineJourney>[] {
    return plans.map((plan) => {
        const review = reviewEdit(plan, { timeZone }, recorded, now, stays);
        const { lastDose } = review;
        const switched = (outcome: EditOutcome): MedicineJourney => ({
            ...outcome,
            lastDose,
            firstLocalDose: outcome.firstChanged,
            edit: { timeZone, effectiveAt: outcome.effectiveAt },
        });
        // Keeping home time also cancels a switch to this zone that still waits.
        const home = { timeZone: planAt(plan, now).timeZone };
        const cancels = plan.timeZone === timeZone;
        const kept = cancels ? revisePlan(plan, home, now) : plan;
        const keep = {
            plan: kept,
            lastDose,
            nextDose:
                nextDoses([kept], recorded, { now, stays, count: 1 })[0] ??
                null,
            firstLocalDose: null,
            gap: null,
            day: null,
            edit: cancels ? { ...home, effectiveAt: now } : null,
        };
        return {
            keep,
            today: switched(review.today),
            later: switched(review.later),
        };
    });
}
