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
import { statsOf } from './summary';
import { measuredAt, readingsIn, type VitalsRow } from './table';
import { findTarget, LIMITS_OF_FIELD } from './targets';

/** Beyond this many days, the line follows each day's mean. */
const MOST_DAYS_IN_DETAIL = 14;

/** A reading, or a day's mean: what a touch on the chart shows. */
export interface ChartStop {
    /** Its place in time, from 0 to 1 across the chart. */
    x: number;
    date: string;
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
    /** Every reading, so that no extreme hides behind a mean. */
    scatter: ChartPoint[];
    /** Those of them that are dangerous. */
    dangers: ChartPoint[];
    /** The target, cut to the axis. `edges` are its limits that are in view. */
    band: { low: number; high: number; edges: number[] } | null;
}

export interface VitalsChart {
    showsMeans: boolean;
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

function dayStops(
    type: VitalType,
    row: VitalsRow,
    dates: string[],
): ChartStop[] {
    return contextsOf(type).flatMap((context) => {
        const readings = readingsIn([row]).filter(
            (reading) => contextOf(reading) === context,
        );
        const stops = readings.map((reading) => readingStop(reading, dates));
        const stats = statsOf(readings);
        if (!stats || stats.count === 1) return stops;
        const { count, mean: values } = stats;
        const x = stops.reduce((sum, stop) => sum + stop.x, 0) / count;
        return [{ x, date: row.date, time: null, count, context, values }];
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

/** What the screen and the report both draw. Null for a table with no reading. */
export function buildVitalsChart(
    type: VitalType,
    rows: readonly VitalsRow[],
    targets: readonly VitalTarget[],
): VitalsChart | null {
    const dates = rows.map((row) => row.date).reverse();
    const inTimeOrder = (a: ChartStop, b: ChartStop): number => a.x - b.x;
    const every = readingsIn(rows)
        .reverse()
        .map((reading) => readingStop(reading, dates))
        .sort(inTimeOrder);
    if (every.length === 0) return null;
    const stops =
        dates.length > MOST_DAYS_IN_DETAIL
            ? rows
                  .flatMap((row) => dayStops(type, row, dates))
                  .sort(inTimeOrder)
            : every;
    const showsMeans = stops.length < every.length;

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
            runs: splitAtGaps(
                stops.filter(own),
                VITALS[type].chart.joinDays,
            ).map((run) => run.map(point)),
            scatter,
            dangers: scatter.filter(({ value }) => dangerSide(measure, value)),
            band: bandWithin(axis, low, high),
        };
    });
    return { showsMeans, series, stops, axis, dateTicks: pickDateTicks(dates) };
}

/** The index of the stop nearest to a place across the chart. */
export function nearestStop(stops: readonly ChartStop[], x: number): number {
    const distances = stops.map((stop) => Math.abs(stop.x - x));
    return distances.lastIndexOf(Math.min(...distances));
}
