import { gatherBy } from '../common';
import { isInUse, rhythmOf, type MealTiming, type MedPlan } from '../doses';
import type { DayPart } from './frequency';

/** The clock time of each part of her day, and of the time before each meal. */
export type UsualTimes = Record<DayPart, { before: string; after: string }>;

const DEFAULTS = {
    morning: '08:00',
    noon: '13:00',
    evening: '19:00',
    bedtime: '22:00',
};

export function dayPartOf(time: string): DayPart {
    if (time < '04:00' || time >= '21:00') return 'bedtime';
    if (time < '11:00') return 'morning';
    return time < '17:00' ? 'noon' : 'evening';
}

export function shiftHours(time: string, hours: number): string {
    const hour = (Number(time.slice(0, 2)) + hours + 24) % 24;
    return String(hour).padStart(2, '0') + time.slice(2);
}

export const isBeforeMeal = (meal: MealTiming | null): boolean =>
    meal === 'before' || meal === 'emptyStomach';

function commonest(plans: MedPlan[], part: DayPart): string | undefined {
    const times = plans
        .flatMap((plan) => rhythmOf(plan).steps[0]?.doses ?? [])
        .map(({ time }) => time)
        .filter((time) => dayPartOf(time) === part);
    return [...gatherBy(times, (time) => time).values()].sort(
        (a, b) => b.length - a.length,
    )[0]?.[0];
}

/** From her everyday plans. A short or weekly one has times of its own. */
export function usualTimes(plans: readonly MedPlan[], now: Date): UsualTimes {
    const everyday = plans.filter(
        (plan) =>
            isInUse(plan, now) &&
            !plan.doseCount &&
            !plan.monthly &&
            plan.everyDays === 1 &&
            plan.weekdays.length === 7,
    );
    const early = everyday.filter(({ meal }) => isBeforeMeal(meal));
    const others = everyday.filter(({ meal }) => !isBeforeMeal(meal));
    const timesOf = (part: DayPart): UsualTimes[DayPart] => {
        const before = part === 'bedtime' ? undefined : commonest(early, part);
        const after =
            commonest(others, part) ??
            (before ? shiftHours(before, 1) : DEFAULTS[part]);
        const usualBefore = part === 'bedtime' ? after : shiftHours(after, -1);
        return { before: before ?? usualBefore, after };
    };
    return {
        morning: timesOf('morning'),
        noon: timesOf('noon'),
        evening: timesOf('evening'),
        bedtime: timesOf('bedtime'),
    };
}
