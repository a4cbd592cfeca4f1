import { gatherBy } from '../common';
import { asNeededUse, doseTime, type Dose, type MedPlan } from '../doses';
import { toWallClock } from '../time';

export interface AsNeededTotal {
    times: number;
    /** Null unless every dose has an amount, in one unit. */
    amount: number | null;
    unit: Dose['unit'];
}

export interface AsNeededDay extends AsNeededTotal {
    date: string;
    /** `HH:mm` of its first and last doses. */
    from: string;
    to: string;
    /** More was taken than the bag allows. */
    overLimit: boolean;
}

export function totalOf(doses: readonly Dose[]): AsNeededTotal {
    const unit = doses[0]?.unit ?? null;
    const adds = doses.every(
        (dose) => dose.amount !== null && dose.unit === unit,
    );
    const sum = doses.reduce((all, { amount }) => all + (amount ?? 0), 0);
    const amount = adds ? Number(sum.toFixed(3)) : null;
    return { times: doses.length, amount, unit };
}

/** The days on which these as-needed doses of a plan were taken, earliest first. */
export function asNeededDays(
    plan: MedPlan,
    taken: readonly Dose[],
    timeZone: string,
): AsNeededDay[] {
    const momentOf = (dose: Dose): Date => new Date(doseTime(dose));
    const timeOf = (dose: Dose): string =>
        toWallClock(momentOf(dose), timeZone).time;
    const isOver = (dose: Dose): boolean => {
        const use = asNeededUse(plan, taken, momentOf(dose));
        return !!use && use.used > use.limit.amount;
    };
    const days = gatherBy(
        [...taken].sort((a, b) => doseTime(a) - doseTime(b)),
        (dose) => toWallClock(momentOf(dose), timeZone).date,
    );
    return Array.from(days, ([date, doses]) => ({
        ...totalOf(doses),
        date,
        from: timeOf(doses[0]!),
        to: timeOf(doses.at(-1)!),
        overLimit: doses.some(isOver),
    }));
}
