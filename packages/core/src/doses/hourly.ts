import { twoDigits } from '../time';
import type { CourseStep } from './shapes';

export const MOST_HOURS_APART = 7 * 24;
const MINUTES_A_DAY = 24 * 60;

/**
 * "Every so many hours" as the steps of a course that repeats. Day one also has
 * the times before `first`, so the plan needs `first` as its `startTime`.
 */
export function hourlySteps(
    hours: number,
    first: string,
    amount: number,
): CourseStep[] {
    const start = Number(first.slice(0, 2)) * 60 + Number(first.slice(3));
    let days = 1;
    while ((days * 24) % hours > 0) days += 1;
    const minutes = Array.from(
        { length: (days * 24) / hours },
        (_, dose) => (start + dose * hours * 60) % (days * MINUTES_A_DAY),
    ).sort((a, b) => a - b);

    const steps: (CourseStep & { days: number })[] = [];
    for (let day = 0; day < days; day += 1) {
        const doses = minutes
            .filter((minute) => Math.floor(minute / MINUTES_A_DAY) === day)
            .map((minute) => ({
                time: `${twoDigits(Math.floor(minute / 60) % 24)}:${twoDigits(minute % 60)}`,
                amount,
            }));
        const last = steps.at(-1);
        if (doses.length === 0 && last?.doses.length === 0) last.days += 1;
        else steps.push({ days: 1, doses });
    }
    return steps;
}
