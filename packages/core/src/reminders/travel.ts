import {
    nextDoses,
    planState,
    reviewEdit,
    type Dose,
    type EditStart,
    type MedPlan,
    type UnusualGap,
} from '../doses';
import { zoneOffset } from '../time';
import type { DoseSource } from './candidates';

export interface TravelSwitch {
    /** One revision of the zone for each plan. */
    edits: { planId: string; effectiveAt: Date }[];
    nextDose: Dose | null;
    /** The first dose that follows the new zone's clock. */
    firstLocalDose: Dose | null;
    /** A short one if any plan has one, since that is the dangerous kind. */
    gap: UnusualGap | null;
}

export interface TravelReview extends Record<EditStart, TravelSwitch> {
    homeZone: string;
    /** The next dose if the plans keep their zone. */
    keptDose: Dose | null;
    /** Offer both starts. Otherwise the switch applies at once. */
    mustAsk: boolean;
}

/** Plans still in use whose clocks differ from those of `timeZone`. */
function plansAwayFrom(
    plans: readonly MedPlan[],
    timeZone: string,
    now: Date,
): MedPlan[] {
    const here = zoneOffset(now.getTime(), timeZone);
    return plans.filter(
        (plan) =>
            !plan.asNeeded &&
            !['removed', 'ended', 'needsUpdate'].includes(
                planState(plan, now),
            ) &&
            zoneOffset(now.getTime(), plan.timeZone) !== here,
    );
}

function earliest(doses: (Dose | null | undefined)[]): Dose | null {
    return doses.reduce<Dose | null>(
        (first, dose) =>
            dose && (!first || dose.scheduledAt < first.scheduledAt)
                ? dose
                : first,
        null,
    );
}

/** What each answer to "keep home time, or switch?" would do. */
export function reviewTravel(
    { plans, recorded, now }: DoseSource,
    timeZone: string,
): TravelReview | null {
    const away = plansAwayFrom(plans, timeZone, now);
    if (!away[0]) return null;
    const reviews = away.map((plan) =>
        reviewEdit(plan, { timeZone }, recorded, now),
    );
    const firstOf = (some: MedPlan[], from: Date): Dose | undefined =>
        nextDoses(some, recorded, { now: from, count: 1 })[0];
    const switchFrom = (start: EditStart): TravelSwitch => {
        const outcomes = reviews.map((review) => review[start]);
        const gaps = outcomes.flatMap(({ gap }) => gap ?? []);
        return {
            edits: outcomes.map(({ plan, effectiveAt }) => ({
                planId: plan.id,
                effectiveAt,
            })),
            nextDose: earliest(outcomes.map(({ nextDose }) => nextDose)),
            firstLocalDose: earliest(
                outcomes.map(({ plan, effectiveAt }) =>
                    firstOf([plan], effectiveAt),
                ),
            ),
            gap: gaps.find(({ kind }) => kind === 'short') ?? gaps[0] ?? null,
        };
    };
    return {
        homeZone: away[0].timeZone,
        keptDose: firstOf(away, now) ?? null,
        mustAsk: reviews.some(({ mustAsk }) => mustAsk),
        today: switchFrom('today'),
        tomorrow: switchFrom('tomorrow'),
    };
}
