import {
    EVERY_WEEKDAY,
    shiftDate,
    type WallClock,
} from '@medication-reminder/core';
import { amountFieldsOf, unitOf } from './typed';
import {
    mealOfTimes,
    type Pattern,
    type PlanValues,
    type StepValues,
} from './values';

// What one press does to the editor's values.

export type Update = Partial<PlanValues>;

export function blankStep(days = ''): StepValues {
    return { days, amount: '', amounts: [] };
}

function stepsFor(pattern: Pattern, first: StepValues): StepValues[] {
    if (pattern === 'byWeekday') return EVERY_WEEKDAY.map(() => first);
    return pattern === 'alternate' || pattern === 'taper'
        ? [first, blankStep()]
        : [first];
}

/** Their doses depend on which day is the first. */
export const COUNTED_FROM_START: Pattern[] = [
    'hourly',
    'interval',
    'alternate',
    'taper',
    'cycle',
    'monthly',
];

/**
 * A stored plan that takes up a taper begins it on the first day that is still
 * whole, and not on the day that the plan began. Going back to its own pattern
 * brings back its days.
 */
export function choosePattern(
    values: PlanValues,
    pattern: Pattern,
    stored: PlanValues | undefined,
    now: WallClock,
): Update {
    if (pattern === values.pattern) return {};
    const first = {
        ...values.steps[0]!,
        amount: amountFieldsOf(values, 0)[0]!.text,
    };
    if (pattern === stored?.pattern) {
        const {
            weekdays,
            everyDays,
            monthDay,
            startDate,
            doseCount,
            times,
            byTime,
            steps,
        } = stored;
        const isOneDose = steps.length === 1 && values.steps.length === 1;
        return {
            pattern,
            weekdays,
            everyDays,
            monthDay,
            startDate,
            doseCount,
            ...(isOneDose ? { steps: [first] } : { times, byTime, steps }),
        };
    }
    const begun = stored?.times.some((time) => time <= now.time);
    const restart = shiftDate(now.date, begun ? 1 : 0);
    const { startDate } =
        stored && COUNTED_FROM_START.includes(values.pattern) ? stored : values;
    return {
        pattern,
        weekdays: pattern === 'weekdays' ? [] : null,
        everyDays: pattern === 'interval' ? '2' : null,
        monthDay: pattern === 'monthly' ? '' : null,
        steps: stepsFor(pattern, first),
        unit: unitOf(values),
        doseCount: pattern === 'asNeeded' ? null : values.doseCount,
        startDate:
            stored &&
            COUNTED_FROM_START.includes(pattern) &&
            startDate < restart
                ? restart
                : startDate,
    };
}

export function addTime({ times }: PlanValues, time: string): Update {
    return { times: [...times, time] };
}

/** With one time left, its amounts become the plain ones. */
export function removeTime(values: PlanValues, index: number): Update {
    const others = (list: string[]): string[] =>
        list.filter((_, at) => at !== index);
    const times = others(values.times);
    const byTime = values.byTime && times.length > 1;
    return {
        times,
        byTime,
        steps: values.steps.map((step) => {
            const amounts = others(step.amounts);
            const amount =
                values.byTime && !byTime ? (amounts[0] ?? '') : step.amount;
            return { ...step, amounts, amount };
        }),
    };
}

export function toggleUsualTime(values: PlanValues, time: string): Update {
    const index = values.times.indexOf(time);
    const update =
        index < 0 ? addTime(values, time) : removeTime(values, index);
    return values.mealFollowsTimes
        ? { ...update, meal: mealOfTimes(update.times!) }
        : update;
}

export function setByTime(values: PlanValues, byTime: boolean): Update {
    return {
        byTime,
        unit: unitOf(values),
        steps: values.steps.map((step) =>
            byTime
                ? { ...step, amounts: values.times.map(() => step.amount) }
                : { ...step, amount: step.amounts[0] ?? '' },
        ),
    };
}

/** Later steps that are still blank take the same days, as most tapers do. */
export function setStepDays(
    { steps }: PlanValues,
    index: number,
    days: string,
): Update {
    const isFollower = (step: StepValues, at: number): boolean =>
        at > index &&
        step.days === steps[index]!.days &&
        !step.amount &&
        !step.amounts.some(Boolean);
    return {
        steps: steps.map((step, at) =>
            at === index || isFollower(step, at) ? { ...step, days } : step,
        ),
    };
}

/** `time` is the place of a time among the plan's, or null for the amount at all of them. */
export function setAmount(
    { steps, times }: PlanValues,
    index: number,
    time: number | null,
    text: string,
): Update {
    const changed = (step: StepValues): StepValues =>
        time === null
            ? { ...step, amount: text }
            : {
                  ...step,
                  amounts: times.map((_, at) =>
                      at === time ? text : (step.amounts[at] ?? ''),
                  ),
              };
    return {
        steps: steps.map((step, at) => (at === index ? changed(step) : step)),
    };
}

export const ENDS = ['never', 'forDays', 'doseCount', 'endDate'] as const;
export type End = (typeof ENDS)[number];

export function endOf(values: PlanValues): End {
    return (
        ENDS.find((end) => end !== 'never' && values[end] !== null) ?? 'never'
    );
}

export function chooseEnd(values: PlanValues, end: End): Update {
    if (end === endOf(values)) return {};
    const none = { forDays: null, doseCount: null, endDate: null };
    return end === 'never' ? none : { ...none, [end]: '' };
}
