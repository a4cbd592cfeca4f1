import { compareText } from '../common';
import {
    DAY,
    daysBetween,
    fromWallClock,
    HOUR,
    shiftDate,
    toWallClock,
    weekdayOf,
} from '../time';
import {
    COLUMNS_OF_MEAL,
    HOME_WEEK,
    livedDate,
    mealColumnOf,
    PERIOD_TIMES,
    periodOf,
    readingsAt,
    sittingsOf,
    withoutSensors,
    type DateSpan,
    type SittingName,
    type Sittings,
    type VitalReading,
} from '../vitals';
import { lastMeasuringDate } from './plans';
import type { MeasuringPlan, MeasuringSlot } from './schemas';

/** How early a reading still answers a chosen time. */
const EARLY = 3 * HOUR;
/** A reading that names its meal answers for it, though the meal was early or late. */
const AROUND_MEAL = 6 * HOUR;

export interface MeasuringSource {
    plans: readonly MeasuringPlan[];
    readings: readonly VitalReading[];
    timeZone: string;
}

/** One time of a plan. Nothing is stored for it: it is done once its readings exist. */
export interface Measurement extends MeasuringSlot {
    id: string;
    plan: MeasuringPlan;
    date: string;
    /** In milliseconds, as is the span [opens, closes) in which a reading answers it. */
    at: number;
    opens: number;
    closes: number;
    sitting: SittingName | null;
    /** Earliest first. */
    readings: VitalReading[];
    /** How many readings it still lacks. */
    lacks: number;
}

type Window = Pick<Measurement, 'opens' | 'closes'>;

function sittingWindow(name: SittingName, day: string, zone: string): Window {
    const at = (date: string, period: keyof typeof PERIOD_TIMES): number =>
        +fromWallClock({ date, time: PERIOD_TIMES[period].starts }, zone);
    return {
        opens: at(day, name),
        closes:
            name === 'morning'
                ? at(day, 'afternoon')
                : at(shiftDate(day, 1), 'morning'),
    };
}

/** It lasts until the next time's window opens, so one reading answers one time. */
function timeWindow(slots: MeasuringSlot[], index: number, at: number): Window {
    const clock = (offset: number): number =>
        Date.parse(
            `2000-01-01T${slots.at((index + offset) % slots.length)!.time}Z`,
        );
    const gap = (from: number, to: number): number =>
        (clock(to) - clock(from) + DAY) % DAY || DAY;
    const lead = (since: number): number => Math.min(EARLY, since / 2);
    return {
        opens: at - lead(gap(-1, 0)),
        closes: at + gap(0, 1) - lead(gap(0, 1)),
    };
}

interface Evidence {
    byHand: VitalReading[];
    sittings: Sittings;
    timeZone: string;
}

function answers(
    reading: VitalReading,
    { around }: MeasuringSlot,
    { opens, closes }: Window,
): boolean {
    const at = Date.parse(reading.takenAt);
    if (at < opens || at >= closes) return false;
    return (
        !around ||
        mealColumnOf(reading) === COLUMNS_OF_MEAL[around.meal][around.context]
    );
}

function measurementsOn(
    plan: MeasuringPlan,
    day: string,
    { byHand, sittings, timeZone }: Evidence,
): Measurement[] {
    return plan.slots.map((slot, index) => {
        const { time, around } = slot;
        // A bedtime of 00:30 ends the plan's day; it does not begin it.
        const endsDay = plan.kind === 'homeWeek' || plan.kind === 'pairs';
        const isNextDate = endsDay && livedDate({ date: day, time }) < day;
        const date = isNextDate ? shiftDate(day, 1) : day;
        const at = +fromWallClock({ date, time }, timeZone);
        const common = {
            ...slot,
            id: `${plan.id} ${date} ${time}`,
            plan,
            date,
            at,
        };
        if (plan.kind === 'homeWeek') {
            const sitting =
                periodOf(time) === 'morning' ? 'morning' : 'evening';
            const readings = readingsAt(sittings, day, sitting);
            return {
                ...common,
                ...sittingWindow(sitting, day, timeZone),
                sitting,
                readings,
                lacks: Math.max(
                    0,
                    HOME_WEEK.readingsPerSitting - readings.length,
                ),
            };
        }
        const window = around
            ? { opens: at - AROUND_MEAL, closes: at + AROUND_MEAL }
            : timeWindow(plan.slots, index, at);
        const readings = byHand.filter(
            (reading) =>
                reading.type === plan.type && answers(reading, slot, window),
        );
        const lacks = readings.length > 0 ? 0 : 1;
        return { ...common, ...window, sitting: null, readings, lacks };
    });
}

function isPlannedOn(plan: MeasuringPlan, date: string): boolean {
    return (
        date >= plan.startDate &&
        date <= (lastMeasuringDate(plan) ?? date) &&
        plan.weekdays.includes(weekdayOf(date))
    );
}

/** The reminder set as a meal began stands in for the one planned at its usual time. */
function replaces(single: Measurement, planned: Measurement): boolean {
    return (
        single.plan.kind === 'afterMeal' &&
        planned.plan.kind === 'pairs' &&
        planned.around?.context === 'postMeal' &&
        planned.around.meal === single.around?.meal &&
        Math.abs(planned.at - single.at) < AROUND_MEAL
    );
}

/** The measurements of the plans' days in the span, in time order. */
export function listMeasurements(
    { plans, readings, timeZone }: MeasuringSource,
    { first, last }: DateSpan,
): Measurement[] {
    const due = Array.from(
        { length: daysBetween(first, last) + 1 },
        (_, days) => shiftDate(first, days),
    ).flatMap((day) =>
        plans.flatMap((plan) => (isPlannedOn(plan, day) ? { plan, day } : [])),
    );
    if (due.length === 0) return [];
    const byHand = withoutSensors(readings).sort((a, b) =>
        compareText(a.takenAt, b.takenAt),
    );
    const evidence = { byHand, sittings: sittingsOf(byHand), timeZone };
    const all = due.flatMap(({ plan, day }) =>
        measurementsOn(plan, day, evidence),
    );
    const singles = all.filter(({ plan }) => plan.kind === 'afterMeal');
    return all
        .filter((planned) => !singles.some((one) => replaces(one, planned)))
        .sort((a, b) => a.at - b.at);
}

/** Today's, with last night's while it can still be made, and any in the coming night. */
export function todaysMeasurements(
    source: MeasuringSource,
    now: Date,
): Measurement[] {
    const clock = toWallClock(now, source.timeZone);
    const today = clock.date;
    const span = { first: shiftDate(today, -1), last: shiftDate(today, 1) };
    const isNight = livedDate(clock) < today;
    return listMeasurements(source, span).filter((measurement) => {
        const { date, lacks, closes } = measurement;
        if (date < today) return isNight && lacks > 0 && +now < closes;
        return date === today || livedDate(measurement) === today;
    });
}
