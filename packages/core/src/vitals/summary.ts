import { percentOf } from '../common';
import {
    contextOf,
    VITALS,
    type GlucoseContext,
    type VitalType,
    type VitalValues,
} from './definitions';
import type { VitalReading, VitalTarget } from './schemas';
import {
    DAY_PERIODS,
    readingsIn,
    type DayPeriod,
    type VitalsRow,
} from './table';
import { standingOf } from './targets';
import { roundVital } from './values';

/** Each number is taken by itself: `lowest` may mix two readings. */
export interface VitalStats {
    count: number;
    mean: VitalValues;
    lowest: VitalValues;
    highest: VitalValues;
}

export function statsOf(readings: readonly VitalReading[]): VitalStats | null {
    const type = readings[0]?.type;
    if (!type) return null;
    const each = (fold: (numbers: number[]) => number): VitalValues => ({
        v1: fold(readings.map((reading) => reading.v1)),
        v2: VITALS[type].v2
            ? fold(readings.flatMap((reading) => reading.v2 ?? []))
            : null,
    });
    return {
        count: readings.length,
        mean: each((numbers) =>
            roundVital(type, numbers.reduce((a, b) => a + b) / numbers.length),
        ),
        lowest: each((numbers) => numbers.reduce((a, b) => Math.min(a, b))),
        highest: each((numbers) => numbers.reduce((a, b) => Math.max(a, b))),
    };
}

export type SummaryGroupName = 'all' | DayPeriod | GlucoseContext;

export interface SummaryGroup extends VitalStats {
    name: SummaryGroupName;
}

export interface VitalsSummary {
    count: number;
    /** By context where the type has contexts, else in all and by period. */
    groups: SummaryGroup[];
    /** Of the readings that have a target. Null when none has. */
    inTarget: { count: number; of: number; percent: number } | null;
    /** From the first reading to the last, for a type that is read so. */
    change: { from: number; to: number; by: number } | null;
}

function groupsOf(type: VitalType, rows: readonly VitalsRow[]): SummaryGroup[] {
    const all = readingsIn(rows);
    const members: [SummaryGroupName, VitalReading[]][] = VITALS[
        type
    ].contexts?.map((context) => [
        context,
        all.filter((reading) => contextOf(reading) === context),
    ]) ?? [
        ['all', all],
        ...DAY_PERIODS.map((period): [DayPeriod, VitalReading[]] => [
            period,
            readingsIn(rows, [period]),
        ]),
    ];
    const groups = members.flatMap(([name, readings]) => {
        const stats = statsOf(readings);
        return stats ? [{ name, ...stats }] : [];
    });
    // With a single period, "all" would only repeat it.
    return groups.length > 2
        ? groups
        : groups.filter(({ name }) => name !== 'all');
}

function shareInTarget(
    readings: VitalReading[],
    targets: readonly VitalTarget[],
): VitalsSummary['inTarget'] {
    const standings = readings.flatMap(
        (reading) => standingOf(reading, targets) ?? [],
    );
    const of = standings.length;
    if (of === 0) return null;
    const count = standings.filter((standing) => standing === 'within').length;
    return { count, of, percent: percentOf(count, of) };
}

function changeOver(
    type: VitalType,
    [latest, ...earlier]: VitalReading[],
): VitalsSummary['change'] {
    const first = earlier.at(-1);
    if (VITALS[type].readBy !== 'change' || !latest || !first) return null;
    const by = roundVital(type, latest.v1 - first.v1);
    return { from: first.v1, to: latest.v1, by };
}

/** Uses every reading in the table, also those behind a cell's latest. */
export function summariseVitals(
    type: VitalType,
    rows: readonly VitalsRow[],
    targets: readonly VitalTarget[],
): VitalsSummary {
    const readings = readingsIn(rows);
    return {
        count: readings.length,
        groups: groupsOf(type, rows),
        inTarget: shareInTarget(readings, targets),
        change: changeOver(type, readings),
    };
}

/** Taiwan's home protocol: 7 days, 2 sittings a day, 2 readings a sitting. */
export const HOME_WEEK = {
    days: 7,
    sittings: ['morning', 'evening'],
    readingsPerSitting: 2,
} as const;

type Sitting = (typeof HOME_WEEK.sittings)[number];

export interface HomeWeek {
    /** Oldest first, with the readings that count towards each sitting. */
    days: ({ date: string } & Record<Sitting, number>)[];
    done: number;
    needed: number;
    /** Over every morning and evening reading, a third in a sitting too. */
    means: Record<Sitting | 'all', VitalValues | null>;
}

/** The 722 week that ends on the table's last date. */
export function homeWeekOf(rows: readonly VitalsRow[]): HomeWeek {
    const { days: length, sittings, readingsPerSitting } = HOME_WEEK;
    const week = rows.slice(0, length).reverse();
    const days = week.map(({ date, morning, evening }) => ({
        date,
        morning: Math.min(morning.length, readingsPerSitting),
        evening: Math.min(evening.length, readingsPerSitting),
    }));
    const meanOf = (periods: readonly Sitting[]): VitalValues | null =>
        statsOf(readingsIn(week, periods))?.mean ?? null;
    return {
        days,
        done: days.reduce((sum, day) => sum + day.morning + day.evening, 0),
        needed: length * sittings.length * readingsPerSitting,
        means: {
            all: meanOf(sittings),
            morning: meanOf(['morning']),
            evening: meanOf(['evening']),
        },
    };
}
