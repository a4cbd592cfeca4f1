import {
    EVERY_WEEKDAY,
    hourlySteps,
    lengthOf,
    MOST_HOURS_APART,
    readAmount,
    rhythmOf,
    weekdayOf,
    type DoseOfDay,
    type PlanFields,
    type Rhythm,
} from '@medication-reminder/core';
import type { SupplyLevel } from '../supplies';
import {
    blankValues,
    mealOfTimes,
    MINUTES_IN,
    type Pattern,
    type PlanValues,
    type Span,
    type StepValues,
} from './values';

const SMALLEST_TYPED = 0.001;

/** To the three decimals that can be typed. */
const typed = (amount: number | null = 0): string =>
    String(amount && Math.max(SMALLEST_TYPED, Number(amount.toFixed(3))));

/** The interval that would give just these doses, if there is one. */
function hoursOf(plan: PlanFields): number | undefined {
    const { startTime, course, times } = plan;
    if (!startTime || (course ? !course.repeats : times.length < 2))
        return undefined;
    const { steps } = rhythmOf(plan);
    const doses = steps.flatMap((step) => step.doses);
    const hours = (24 * (course ? lengthOf(course) : 1)) / doses.length;
    if (!Number.isInteger(hours) || hours > MOST_HOURS_APART) return undefined;
    const spelling = (of: Rhythm['steps']): string =>
        JSON.stringify(
            of.map((step) => [
                step.days ?? 1,
                step.doses.map(({ time, amount }) => [time, amount ?? 1]),
            ]),
        );
    return spelling(hourlySteps(hours, startTime, doses[0]!.amount ?? 1)) ===
        spelling(steps)
        ? hours
        : undefined;
}

function patternOf(plan: PlanFields): Pattern {
    if (plan.asNeeded) return 'asNeeded';
    if (hoursOf(plan)) return 'hourly';
    const rhythm = rhythmOf(plan);
    const { steps, repeats } = rhythm;
    const round = lengthOf(rhythm);
    if (steps.length === 1 && (repeats || round === Infinity)) {
        if (plan.monthly) return 'monthly';
        if (plan.everyDays > 1) return 'interval';
        return plan.weekdays.length < EVERY_WEEKDAY.length
            ? 'weekdays'
            : 'daily';
    }
    if (!repeats) return 'taper';
    if (steps.length === 2 && steps[1]!.doses.length === 0) return 'cycle';
    if (round === 2) return 'alternate';
    return round === EVERY_WEEKDAY.length ? 'byWeekday' : 'taper';
}

function shownSteps(plan: PlanFields, pattern: Pattern): Rhythm['steps'] {
    const { steps } = rhythmOf(plan);
    if (pattern === 'taper' || pattern === 'alternate') return steps;
    if (pattern !== 'byWeekday') return steps.slice(0, 1);
    const days = steps.flatMap(({ days, doses }) =>
        Array<DoseOfDay[]>(days!).fill(doses),
    );
    const monday = days.length + 1 - weekdayOf(plan.startDate);
    return days.map((_, day) => ({
        days: 1,
        doses: days[(monday + day) % days.length]!,
    }));
}

/** A plan without a course shows its own words, if they say its amount. */
function flatText({ doseText, amount }: PlanFields): string {
    return amount === null || readAmount(doseText)?.amount === amount
        ? doseText
        : typed(amount);
}

function dosingValues(
    plan: PlanFields,
    pattern: Pattern,
): Pick<PlanValues, 'times' | 'steps' | 'byTime'> {
    const shown = shownSteps(plan, pattern);
    const times = [
        ...new Set(shown.flatMap(({ doses }) => doses.map(({ time }) => time))),
    ].sort();
    const steps = shown.map(({ days, doses }): StepValues => {
        const amounts = times.map((time) =>
            plan.course
                ? typed(doses.find((dose) => dose.time === time)?.amount)
                : flatText(plan),
        );
        return {
            days: String(days ?? ''),
            amount: amounts[0] ?? flatText(plan),
            amounts,
        };
    });
    return {
        times,
        steps,
        byTime: steps.some(({ amounts }) => new Set(amounts).size > 1),
    };
}

function limitValues({
    asNeededLimit: limit,
}: PlanFields): Partial<PlanValues> {
    if (!limit) return {};
    const span: Span =
        (['days', 'hours'] as const).find(
            (each) => limit.minutes % MINUTES_IN[each] === 0,
        ) ?? 'minutes';
    return {
        limitAmount: typed(limit.amount),
        limitWithin: String(limit.minutes / MINUTES_IN[span]),
        limitSpan: span,
    };
}

function uncountedUnitOf(
    plan: PlanFields,
    level?: SupplyLevel,
): PlanValues['uncountedUnit'] {
    if (plan.unit === 'mg') return null;
    const read = plan.amount === null && readAmount(plan.doseText);
    return read && level && read.amount !== level.unitsPerDose
        ? (read.unit ?? 'mg')
        : 'mg';
}

/** A stored plan, in the simplest pattern that says all of it. */
export function valuesOf(plan: PlanFields, level?: SupplyLevel): PlanValues {
    const { medicineId, medicineName, customName, form, meal, look, drug } =
        plan;
    const { course, monthly, weekdays, everyDays, doseCount, asNeeded } = plan;
    const pattern = patternOf(plan);
    const dosing = dosingValues(plan, pattern);
    const goesOn = course?.steps.at(-1)!.days === null;
    return {
        ...blankValues(new Date(), plan.timeZone, {
            medicineId,
            medicineName,
            customName,
        }),
        ...dosing,
        ...limitValues(plan),
        form,
        meal,
        look,
        drug,
        strength: plan.strength ?? '',
        purpose: plan.purpose ?? '',
        instructions: plan.instructions ?? '',
        mealFollowsTimes: meal !== null && meal === mealOfTimes(dosing.times),
        pattern,
        weekdays:
            !asNeeded && weekdays.length < EVERY_WEEKDAY.length
                ? weekdays
                : null,
        everyDays: !asNeeded && everyDays > 1 ? String(everyDays) : null,
        monthDay: monthly && String(monthly.day),
        everyMonths: String(monthly?.every ?? 1),
        hours: String(hoursOf(plan) ?? ''),
        firstTime: plan.startTime ?? '',
        restDays: pattern === 'cycle' ? String(course!.steps[1]!.days) : '',
        afterLastStep:
            pattern !== 'taper'
                ? 'stop'
                : course!.repeats
                  ? 'repeat'
                  : goesOn
                    ? 'continue'
                    : 'stop',
        unit: plan.unit,
        needsUnit: !course || !!plan.unit,
        uncountedUnit: uncountedUnitOf(plan, level),
        startDate: plan.startDate,
        endDate: plan.endDate,
        doseCount: doseCount === null ? null : String(doseCount),
        count: level ? typed(level.likelyLeft) : '',
        unitsPerDose: level ? typed(level.unitsPerDose) : '',
    };
}
