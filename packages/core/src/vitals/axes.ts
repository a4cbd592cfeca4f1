import { VITALS, type VitalType } from './definitions';

export interface ValueAxis {
    min: number;
    max: number;
    /** From `min` up to `max`, evenly spaced. */
    ticks: number[];
}

const MOST_SECTIONS = 7;
const ROUND_STEPS = [1, 2, 5, 10, 20, 25, 50, 100];
const WIDEST_STEP = 200;

/**
 * Fits round numbers about the values. A target's limit is brought into view
 * only when it is near, so that a distant goal does not flatten the line.
 */
export function fitValueAxis(
    type: VitalType,
    values: readonly number[],
    limits: readonly number[],
): ValueAxis {
    const { chart, v1 } = VITALS[type];
    const lowest = values.reduce((a, b) => Math.min(a, b));
    const highest = values.reduce((a, b) => Math.max(a, b));
    const near = limits.filter(
        (limit) =>
            limit >= lowest - chart.minSpan && limit <= highest + chart.minSpan,
    );
    const bottom = Math.min(lowest, ...near);
    const top = Math.max(highest, ...near);
    const span = Math.max(chart.minSpan, (top - bottom) * 1.05);
    const high = Math.min((top + bottom + span) / 2, v1.max);
    const low = Math.max(high - span, 0);

    const sectionsAt = (step: number): number =>
        Math.ceil(high / step) - Math.floor(low / step);
    const step =
        ROUND_STEPS.find((round) => sectionsAt(round) <= MOST_SECTIONS) ??
        WIDEST_STEP;
    const min = Math.floor(low / step) * step;
    const ticks = Array.from(
        { length: sectionsAt(step) + 1 },
        (_, index) => min + index * step,
    );
    return { min, max: min + sectionsAt(step) * step, ticks };
}

export interface DateTick {
    date: string;
    /** The middle of that day, from 0 to 1 across the chart. */
    x: number;
}

const DATE_TICKS = 4;

/** Evenly spaced dates that end on the last. `dates` run oldest first. */
export function pickDateTicks(dates: readonly string[]): DateTick[] {
    const every = Math.max(
        Math.floor((dates.length - 1) / (DATE_TICKS - 1)),
        1,
    );
    return dates
        .map((date, index) => ({ date, x: (index + 0.5) / dates.length }))
        .filter((_, index) => (dates.length - 1 - index) % every === 0);
}
