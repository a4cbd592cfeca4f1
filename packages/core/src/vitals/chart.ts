import { DAY, daysBetween } from '../time';
import {
    fitValueAxis,
    pickDateTicks,
    type DateTick,
    type ValueAxis,
} from './axes';
import {
    contextOf,
    contextsOf,
    measuresOf,
    VITALS,
    type GlucoseContext,
    type VitalField,
    type VitalType,
    type VitalValues,
} from './definitions';
import { dangerSide } from './safety';
import type { VitalReading, VitalTarget } from './schemas';
import { withoutSensors } from './sensors';
import { gatherRows, type YearStep } from './stretches';
import { statsOf } from './summary';
import { measuredAt, readingsIn, type VitalsRow } from './table';
import { findTarget, LIMITS_OF_FIELD } from './targets';

/** Beyond this many days, the line follows each day's mean. */
const MOST_DAYS_IN_DETAIL = 14;

/** A reading, or a mean: what a touch on the chart shows. */
export interface ChartStop {
    /** Its place in time, from 0 to 1 across the chart. */
    x: number;
    date: string;
    /** Of a week's or a month's mean, which begins on `date`. */
    lastDate?: string;
    /** Null for a mean. */
    time: string | null;
    count: number;
    context: GlucoseContext | null;
    values: VitalValues;
}

export interface ChartPoint {
    x: number;
    value: number;
}

export interface ChartSeries {
    field: VitalField;
    context: GlucoseContext | null;
    /** Stretches of line. Days without readings lie between them. */
    runs: ChartPoint[][];
    /** Every reading, so that no extreme hides behind a mean. None for a year. */
    scatter: ChartPoint[];
    dangers: ChartPoint[];
    /** The target, cut to the axis. `edges` are its limits that are in view. */
    band: { low: number; high: number; edges: number[] } | null;
}

export interface VitalsChart {
    /** What the line follows, if not the readings themselves. */
    meansBy: 'day' | YearStep | null;
    /** Some pale dots are not on the line. */
    hasLooseDots: boolean;
    series: ChartSeries[];
    stops: ChartStop[];
    axis: ValueAxis;
    dateTicks: DateTick[];
}

function readingStop(reading: VitalReading, dates: string[]): ChartStop {
    const { date, time } = measuredAt(reading);
    const sinceStart =
        Date.parse(`${date}T${time}Z`) - Date.parse(dates[0] ?? date);
    return {
        x: sinceStart / (dates.length * DAY),
        date,
        time,
        count: 1,
        context: contextOf(reading),
        values: { v1: reading.v1, v2: reading.v2 },
    };
}

function meanStops(
    type: VitalType,
    days: VitalsRow[],
    dates: string[],
): ChartStop[] {
    const byHand = withoutSensors(readingsIn(days));
    const date = days.at(-1)!.date;
    const lastDate = days.length > 1 ? days[0]!.date : undefined;
    return contextsOf(type).flatMap((context) => {
        const readings = byHand.filter(
            (reading) => contextOf(reading) === context,
        );
        const stops = readings.map((reading) => readingStop(reading, dates));
        const stats = statsOf(readings);
        if (!stats || stats.count === 1) return stops;
        const { count, mean: values } = stats;
        const x = stops.reduce((sum, stop) => sum + stop.x, 0) / count;
        return [{ x, date, lastDate, time: null, count, context, values }];
    });
}

function splitAtGaps(stops: ChartStop[], joinDays: number): ChartStop[][] {
    const runs: ChartStop[][] = [];
    for (const stop of stops) {
        const run = runs.at(-1);
        const previous = run?.at(-1);
        if (previous && daysBetween(previous.date, stop.date) <= joinDays)
            run?.push(stop);
        else runs.push([stop]);
    }
    return runs;
}

function bandWithin(
    { min, max }: ValueAxis,
    low: number | null,
    high: number | null,
): ChartSeries['band'] {
    if (low === null && high === null) return null;
    const band = {
        low: Math.max(low ?? min, min),
        high: Math.min(high ?? max, max),
        edges: [low, high].flatMap((edge) =>
            edge !== null && edge >= min && edge <= max ? [edge] : [],
        ),
    };
    return band.low < band.high ? band : null;
}

/** Means of neighbouring weeks or months are joined, wherever they fall in them. */
const JOIN_DAYS: Record<YearStep, number> = { week: 13, month: 58 };

/**
 * What the screen and the report both draw. Null for a table with no reading.
 * A sensor's series is drawn as dots, and moves no line.
 */
export function buildVitalsChart(
    type: VitalType,
    rows: readonly VitalsRow[],
    targets: readonly VitalTarget[],
    step?: YearStep,
): VitalsChart | null {
    const dates = rows.map((row) => row.date).reverse();
    const inTimeOrder = (stops: ChartStop[]): ChartStop[] =>
        stops.sort((a, b) => a.x - b.x);
    const stopsOf = (some: VitalReading[]): ChartStop[] =>
        inTimeOrder(some.map((reading) => readingStop(reading, dates)));
    const readings = readingsIn(rows).reverse();
    if (readings.length === 0) return null;
    const every = stopsOf(readings);
    const inDetail = dates.length <= MOST_DAYS_IN_DETAIL;
    const stretches = step ? gatherRows(rows, step) : rows.map((row) => [row]);
    const onLine = inDetail
        ? stopsOf(withoutSensors(readings))
        : inTimeOrder(
              stretches.flatMap((days) => meanStops(type, days, dates)),
          );
    const joinDays = step ? JOIN_DAYS[step] : VITALS[type].chart.joinDays;

    const lines = contextsOf(type)
        .filter((context) => every.some((stop) => stop.context === context))
        .flatMap((context) =>
            measuresOf(type).map(([field, measure]) => {
                const target = findTarget(targets, type, context);
                const low = target?.[LIMITS_OF_FIELD[field].low] ?? null;
                const high = target?.[LIMITS_OF_FIELD[field].high] ?? null;
                return { field, measure, context, low, high };
            }),
        );
    const axis = fitValueAxis(
        type,
        every.flatMap(({ values }) => [values.v1, values.v2 ?? values.v1]),
        lines.flatMap(({ low, high }) => [low ?? [], high ?? []].flat()),
    );

    const series = lines.map((line): ChartSeries => {
        const { field, measure, context, low, high } = line;
        const own = (stop: ChartStop): boolean => stop.context === context;
        const point = ({ x, values }: ChartStop): ChartPoint => ({
            x,
            value: values[field] ?? values.v1,
        });
        const scatter = every.filter(own).map(point);
        return {
            field,
            context,
            runs: splitAtGaps(onLine.filter(own), joinDays).map((run) =>
                run.map(point),
            ),
            scatter: step ? [] : scatter,
            dangers: scatter.filter(({ value }) => dangerSide(measure, value)),
            band: bandWithin(axis, low, high),
        };
    });
    return {
        meansBy: onLine.some(({ count }) => count > 1) ? (step ?? 'day') : null,
        hasLooseDots: !step && onLine.length < every.length,
        series,
        stops: inDetail ? every : onLine,
        axis,
        dateTicks: pickDateTicks(dates),
    };
}

/** The index of the stop nearest to a place across the chart. */
export function nearestStop(stops: readonly ChartStop[], x: number): number {
    const distances = stops.map((stop) => Math.abs(stop.x - x));
    return distances.lastIndexOf(Math.min(...distances));
}
