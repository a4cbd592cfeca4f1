import { knownOr } from '../common';
import {
    contextOf,
    MAIN_MEALS,
    type GlucoseContext,
    type MainMeal,
} from './definitions';
import type { VitalReading } from './schemas';
import { measuredAt } from './table';

/** From when a reading is taken to belong to each meal. */
const MEAL_TIMES = {
    beforeMeal: { breakfast: '04:00', lunch: '10:00', dinner: '15:00' },
    postMeal: { breakfast: '05:00', lunch: '12:00', dinner: '17:00' },
} as const;

export function needsMeal(
    context: GlucoseContext | null,
): context is keyof typeof MEAL_TIMES {
    return context === 'beforeMeal' || context === 'postMeal';
}

/** The meal that a reading at this `HH:mm` most likely came before or after. */
export function likelyMeal(
    context: keyof typeof MEAL_TIMES,
    time: string,
): MainMeal {
    const { breakfast, lunch, dinner } = MEAL_TIMES[context];
    if (time < breakfast || time >= dinner) return 'dinner';
    return time < lunch ? 'breakfast' : 'lunch';
}

/** Null for a reading that was made neither before nor after a meal. */
export function mealOf(reading: VitalReading): MainMeal | null {
    const context = contextOf(reading);
    if (!needsMeal(context)) return null;
    const likely = likelyMeal(context, measuredAt(reading).time);
    return knownOr(MAIN_MEALS, reading.meal ?? '', likely);
}
