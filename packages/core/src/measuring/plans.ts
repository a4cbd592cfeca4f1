import { derivedId } from '../doses/ids';
import { HOUR, shiftDate, toWallClock } from '../time';
import { HOME_WEEK, PERIOD_TIMES, type MainMeal } from '../vitals';
import type { MeasuringPlan, MeasuringSlot } from './schemas';

/** Counted from the meal's start. Awaits medical review. */
export const AFTER_MEAL = 2 * HOUR;

export type MeasuringDraft = Omit<MeasuringPlan, 'updatedAt' | 'weekdays'>;

/** Null if it goes on. */
export function lastMeasuringDate({
    kind,
    startDate,
    endDate,
}: Pick<MeasuringPlan, 'kind' | 'startDate' | 'endDate'>): string | null {
    return kind === 'homeWeek'
        ? (endDate ?? shiftDate(startDate, HOME_WEEK.days - 1))
        : endDate;
}

/** It has measurements on this date or later. */
export function isMeasuring(plan: MeasuringPlan, today: string): boolean {
    return (lastMeasuringDate(plan) ?? today) >= today;
}

export function homeWeekStarts(plans: readonly MeasuringPlan[]): string[] {
    return plans.flatMap(({ kind, startDate }) =>
        kind === 'homeWeek' ? startDate : [],
    );
}

/** A 722 week at the usual times. */
export function homeWeekPlan(id: string, startDate: string): MeasuringDraft {
    return {
        id,
        kind: 'homeWeek',
        type: 'bp',
        slots: HOME_WEEK.sittings.map((name) => ({
            time: PERIOD_TIMES[name].usual,
        })),
        startDate,
        endDate: null,
    };
}

/** Before a meal that begins at this `HH:mm`, and two hours later. */
export function pairAround(meal: MainMeal, time: string): MeasuringSlot[] {
    const after = new Date(Date.parse(`2000-01-01T${time}Z`) + AFTER_MEAL);
    return [
        { time, around: { meal, context: 'beforeMeal' } },
        {
            time: toWallClock(after, 'UTC').time,
            around: { meal, context: 'postMeal' },
        },
    ];
}

/** One row for each meal is used again and again, so that they never pile up. */
export function afterMealPlan(
    meal: MainMeal,
    eatsAt: Date,
    timeZone: string,
): MeasuringDraft {
    const { date, time } = toWallClock(
        new Date(+eatsAt + AFTER_MEAL),
        timeZone,
    );
    return {
        id: derivedId(`after/${meal}`),
        kind: 'afterMeal',
        type: 'glucose',
        slots: [{ time, around: { meal, context: 'postMeal' } }],
        startDate: date,
        endDate: date,
    };
}
