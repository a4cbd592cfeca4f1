import {
    dateSchema,
    EVERY_WEEKDAY,
    hourlySteps,
    LIMITS,
    MOST_HOURS_APART,
    timeOfDaySchema,
    weekdayOf,
    type Course,
    type CourseStep,
    type PlanFields,
} from '@medication-reminder/core';
import type { Reader } from './reader';
import { amountFieldsOf, readAmountIn, unitOf } from './typed';
import { hasAmountsByTime, type Pattern, type PlanValues } from './values';

export type Dosing = Pick<
    PlanFields,
    'doseText' | 'amount' | 'unit' | 'times' | 'course'
>;

const COURSES: Pattern[] = ['alternate', 'byWeekday', 'taper', 'cycle'];

/** The one dose of a plan without a course, which may be any text. */
function readFlat(values: PlanValues, times: string[], reader: Reader): Dosing {
    const { path, text } = amountFieldsOf(values, 0)[0]!;
    const read = readAmountIn(text, values.unit);
    const unit = unitOf(values);
    if (!read || !unit || unit === values.uncountedUnit)
        return {
            doseText: text,
            amount: null,
            unit: null,
            times,
            course: null,
        };
    return {
        // An app that knows no amounts shows this text alone.
        doseText: /\d\s*$/.test(text) ? `${read.amount} ${unit}` : text,
        amount: reader.amount(`steps.0.${path}`, text, unit),
        unit,
        times,
        course: null,
    };
}

function readDoses(
    values: PlanValues,
    step: number,
    reader: Reader,
): CourseStep['doses'] {
    const unit = unitOf(values);
    return amountFieldsOf(values, step).flatMap(({ path, text, times }) => {
        const amount = reader.amount(`steps.${step}.${path}`, text, unit, {
            zero: true,
        });
        return amount > 0 ? times.map((time) => ({ time, amount })) : [];
    });
}

function readCourse(values: PlanValues, reader: Reader): Course {
    const { pattern, afterLastStep, startDate } = values;
    const doses = values.steps.map((_, step) =>
        readDoses(values, step, reader),
    );
    const daysOf = (step: number): number =>
        reader.whole(
            `steps.${step}.days`,
            values.steps[step]!.days,
            'days',
            LIMITS.stepDays,
        );
    const dayByDay = (days: typeof doses): Course => ({
        steps: days.map((ofDay) => ({ days: 1, doses: ofDay })),
        repeats: true,
    });
    if (pattern === 'alternate') return dayByDay(doses);
    if (pattern === 'byWeekday') {
        const first = dateSchema.safeParse(startDate).success
            ? weekdayOf(startDate) - 1
            : 0;
        return dayByDay(
            EVERY_WEEKDAY.map((_, day) => doses[(first + day) % doses.length]!),
        );
    }
    if (pattern === 'cycle') {
        const rest = reader.whole(
            'restDays',
            values.restDays,
            'days',
            LIMITS.stepDays,
        );
        return {
            steps: [
                { days: daysOf(0), doses: doses[0]! },
                { days: rest, doses: [] },
            ],
            repeats: true,
        };
    }
    const isTaper = pattern === 'taper';
    const endless =
        !isTaper || afterLastStep === 'continue' ? doses.length - 1 : -1;
    return {
        steps: doses.map((ofStep, step) => ({
            days: step === endless ? null : daysOf(step),
            doses: ofStep,
        })),
        repeats: isTaper && afterLastStep === 'repeat',
    };
}

function byCourse(values: PlanValues, course: Course): Dosing {
    return {
        doseText: '',
        amount: null,
        unit: unitOf(values),
        times: [],
        course,
    };
}

function readHourly(values: PlanValues, reader: Reader): Dosing {
    const hours = reader.whole(
        'hours',
        values.hours,
        'hours',
        MOST_HOURS_APART,
    );
    const first = timeOfDaySchema.safeParse(values.firstTime).data ?? '00:00';
    const [day, ...others] = hourlySteps(hours, first, 1);
    if (others.length === 0)
        return readFlat(
            values,
            day!.doses.map(({ time }) => time),
            reader,
        );
    const amount = reader.amount(
        'steps.0.amount',
        values.steps[0]!.amount,
        unitOf(values),
    );
    return byCourse(values, {
        steps: hourlySteps(hours, first, amount),
        repeats: true,
    });
}

/** How much at which times, as a course only where the flat fields cannot say it. */
export function readDosing(values: PlanValues, reader: Reader): Dosing {
    const { pattern, times } = values;
    if (pattern === 'asNeeded') return readFlat(values, [], reader);
    if (pattern === 'hourly') return readHourly(values, reader);
    if (times.length === 0) reader.refuse('times', 'times_required');
    if (!COURSES.includes(pattern) && !hasAmountsByTime(values))
        return readFlat(values, times, reader);

    const course = readCourse(values, reader);
    const { doses } = course.steps[0]!;
    const isFlat =
        !COURSES.includes(pattern) &&
        doses.length === times.length &&
        doses.every(({ amount }) => amount === doses[0]!.amount);
    return isFlat ? readFlat(values, times, reader) : byCourse(values, course);
}
