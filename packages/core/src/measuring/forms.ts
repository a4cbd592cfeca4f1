import { z } from 'zod';
import { dateSchema, timeOfDaySchema } from '../common';
import { EVERY_WEEKDAY } from '../doses';
import { daysBetween, shiftDate, type WallClock } from '../time';
import {
    addProblems,
    MAIN_MEALS,
    PERIOD_TIMES,
    VITAL_TYPES,
    type MainMeal,
    type VitalType,
} from '../vitals';
import { homeWeekPlan, pairAround } from './plans';
import { measuringPlanSchema, type MeasuringPlan } from './schemas';

/** The kinds that a patient sets up. */
export const PLANNED_KINDS = ['homeWeek', 'pairs', 'times'] as const;
export type PlannedKind = (typeof PLANNED_KINDS)[number];

export const USUAL_MEAL_TIMES: Record<MainMeal, string> = {
    breakfast: '07:00',
    lunch: '12:00',
    dinner: '18:00',
};

export interface MeasuringForm {
    type: VitalType;
    /** For paired glucose each is when its meal begins. */
    times: { time: string; meal?: MainMeal }[];
    weekdays: number[];
    startDate: string;
    /** Null goes on until it is stopped. */
    days: number | null;
}

export function newMeasuringForm(
    kind: PlannedKind,
    type: VitalType,
    now: WallClock,
): MeasuringForm {
    const daily = { weekdays: EVERY_WEEKDAY, startDate: now.date, days: null };
    if (kind === 'times')
        return {
            ...daily,
            type,
            times: [{ time: PERIOD_TIMES.morning.usual }],
        };
    if (kind === 'pairs')
        return { ...daily, type: 'glucose', times: [], days: 7 };
    // A week that began after its first morning could never be whole.
    const isLate = now.time >= PERIOD_TIMES.afternoon.starts;
    const week = homeWeekPlan('', shiftDate(now.date, isLate ? 1 : 0));
    return measuringFormOf({ ...week, weekdays: EVERY_WEEKDAY });
}

export function measuringFormOf({
    kind,
    type,
    slots,
    weekdays,
    startDate,
    endDate,
}: Omit<MeasuringPlan, 'updatedAt'>): MeasuringForm {
    const times = slots
        .filter(({ around }) => around?.context !== 'postMeal')
        .map(({ time, around }) => ({ time, meal: around?.meal }));
    // An evening of 00:30 is stored first.
    if (kind === 'homeWeek' && times[0]!.time < PERIOD_TIMES.morning.starts)
        times.reverse();
    const days = endDate ? daysBetween(startDate, endDate) + 1 : null;
    return { type, times, weekdays, startDate, days };
}

export function measuringFormSchema(
    id: string,
    kind: PlannedKind,
): z.ZodType<Omit<MeasuringPlan, 'updatedAt'>, MeasuringForm> {
    return z
        .object({
            type: z.enum(VITAL_TYPES),
            times: z.array(
                z.object({
                    time: timeOfDaySchema,
                    meal: z.enum(MAIN_MEALS).optional(),
                }),
            ),
            weekdays: z.array(z.number()),
            startDate: dateSchema,
            days: z.number().nullable(),
        })
        .transform(({ times, days, ...form }, context) => {
            const plan = {
                ...form,
                id,
                kind,
                slots: times.flatMap(({ time, meal }) =>
                    meal ? pairAround(meal, time) : { time },
                ),
                endDate: days ? shiftDate(form.startDate, days - 1) : null,
            };
            const updatedAt = `${form.startDate}T00:00Z`;
            const { error } = measuringPlanSchema.safeParse({
                ...plan,
                updatedAt,
            });
            addProblems(
                context,
                (error?.issues ?? []).map(({ path: [field], message }) => ({
                    field: field === 'weekdays' ? field : 'times',
                    reason: message,
                })),
            );
            return plan;
        });
}
