import {
    toWallClock,
    type DoseUnit,
    type MealTiming,
    type PlanFields,
} from '@medication-reminder/core';
import type { PlanMedicine } from '../names';

export const COMMON_PATTERNS = ['daily', 'weekdays', 'asNeeded'] as const;
export const OTHER_PATTERNS = [
    'hourly',
    'interval',
    'alternate',
    'byWeekday',
    'taper',
    'cycle',
    'monthly',
] as const;
export type Pattern = (typeof COMMON_PATTERNS | typeof OTHER_PATTERNS)[number];

export const AFTER_LAST_STEP = ['stop', 'continue', 'repeat'] as const;
export const SPANS = ['minutes', 'hours', 'days'] as const;
export type Span = (typeof SPANS)[number];
export const MINUTES_IN: Record<Span, number> = {
    minutes: 1,
    hours: 60,
    days: 24 * 60,
};

/** In pairs, as the editor lays them out. */
export const USUAL_TIMES = [
    { name: 'beforeBreakfast', time: '07:00', meal: 'before' },
    { name: 'breakfast', time: '08:00', meal: 'after' },
    { name: 'beforeLunch', time: '11:30', meal: 'before' },
    { name: 'lunch', time: '13:00', meal: 'after' },
    { name: 'beforeDinner', time: '18:00', meal: 'before' },
    { name: 'dinner', time: '19:00', meal: 'after' },
    { name: 'waking', time: '06:30', meal: null },
    { name: 'bedtime', time: '22:00', meal: null },
] as const;

/** "After meals", if every mealtime among these is after one. */
export function mealOfTimes(times: readonly string[]): MealTiming | null {
    const [meal, ...others] = new Set(
        USUAL_TIMES.flatMap(
            ({ time, meal }) => (times.includes(time) && meal) || [],
        ),
    );
    return meal && others.length === 0 ? meal : null;
}

export interface StepValues {
    days: string;
    amount: string;
    /** One for each of `times`. They count in place of `amount` while `byTime` is on. */
    amounts: string[];
}

/** The editor's fields as they are typed. A null text is a field that is not on show. */
export interface PlanValues extends Pick<
    PlanFields,
    'form' | 'meal' | 'look' | 'drug'
> {
    medicine: PlanMedicine;
    strength: string;
    purpose: string;
    instructions: string;
    photo: string | null;
    /** The meal follows the usual times that she presses, until she sets it herself. */
    mealFollowsTimes: boolean;

    pattern: Pattern;
    weekdays: number[] | null;
    everyDays: string | null;
    monthDay: string | null;
    everyMonths: string;
    hours: string;
    firstTime: string;
    restDays: string;
    times: string[];
    byTime: boolean;
    /** Two on alternate days, seven from Monday by weekday, any number in a taper, and otherwise one. */
    steps: StepValues[];
    afterLastStep: (typeof AFTER_LAST_STEP)[number];
    /** Of amounts that are typed without one. */
    unit: DoseUnit | null;
    /** A course from the API may have none, and can be saved as it is. */
    needsUnit: boolean;
    /** A dose in this unit stays text, since the supply is counted in another: `5 mg` from a box of tablets. */
    uncountedUnit: DoseUnit | null;
    limitAmount: string;
    limitWithin: string;
    limitSpan: Span;

    startDate: string;
    endDate: string | null;
    forDays: string | null;
    doseCount: string | null;

    count: string;
    unitsPerDose: string;
}

export function blankValues(
    now: Date,
    timeZone: string,
    medicine: PlanMedicine = {
        medicineId: null,
        medicineName: null,
        customName: null,
    },
): PlanValues {
    return {
        medicine,
        strength: '',
        form: null,
        meal: null,
        purpose: '',
        instructions: '',
        look: null,
        drug: null,
        photo: null,
        mealFollowsTimes: true,
        pattern: 'daily',
        weekdays: null,
        everyDays: null,
        monthDay: null,
        everyMonths: '1',
        hours: '',
        firstTime: '',
        restDays: '',
        times: [],
        byTime: false,
        steps: [{ days: '', amount: '', amounts: [] }],
        afterLastStep: 'stop',
        unit: null,
        needsUnit: true,
        uncountedUnit: 'mg',
        limitAmount: '',
        limitWithin: '',
        limitSpan: 'hours',
        startDate: toWallClock(now, timeZone).date,
        endDate: null,
        forDays: null,
        doseCount: null,
        count: '',
        unitsPerDose: '',
    };
}

export function hasTimes({ pattern }: Pick<PlanValues, 'pattern'>): boolean {
    return pattern !== 'asNeeded' && pattern !== 'hourly';
}

export function hasAmountsByTime(values: PlanValues): boolean {
    return values.byTime && hasTimes(values) && values.times.length > 1;
}
