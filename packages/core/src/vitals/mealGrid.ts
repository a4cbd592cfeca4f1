import { gatherBy } from '../common';
import { contextOf, type MainMeal } from './definitions';
import { mealOf } from './meals';
import type { VitalReading } from './schemas';
import { splitSensors, type SensorSpread } from './summary';
import { readingsIn, type VitalsRow } from './table';

export const MEAL_COLUMNS = [
    'beforeBreakfast',
    'afterBreakfast',
    'beforeLunch',
    'afterLunch',
    'beforeDinner',
    'afterDinner',
    'bedtime',
    'other',
] as const;
export type MealColumn = (typeof MEAL_COLUMNS)[number];

export const COLUMNS_OF_MEAL = {
    breakfast: { beforeMeal: 'beforeBreakfast', postMeal: 'afterBreakfast' },
    lunch: { beforeMeal: 'beforeLunch', postMeal: 'afterLunch' },
    dinner: { beforeMeal: 'beforeDinner', postMeal: 'afterDinner' },
} as const satisfies Record<MainMeal, Record<string, MealColumn>>;

/** A fasting reading stands before breakfast. */
export function mealColumnOf(reading: VitalReading): MealColumn {
    const context = contextOf(reading);
    const meal = mealOf(reading);
    if (meal)
        return COLUMNS_OF_MEAL[meal][
            context === 'postMeal' ? context : 'beforeMeal'
        ];
    if (context === 'fasting') return 'beforeBreakfast';
    return context === 'bedtime' ? context : 'other';
}

export interface MealRow {
    date: string;
    /** Every reading made by hand, earliest first. */
    cells: Partial<Record<MealColumn, VitalReading[]>>;
    sensors: SensorSpread | null;
}

export function mealRowOf(row: VitalsRow): MealRow {
    const { byHand, sensors } = splitSensors(readingsIn([row]).reverse());
    const cells = Object.fromEntries(gatherBy(byHand, mealColumnOf));
    return { date: row.date, cells, sensors };
}
