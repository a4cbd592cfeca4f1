import { gatherBy, percentOf } from '../common';
import {
    contextOf,
    VITALS,
    type GlucoseContext,
    type VitalType,
    type VitalValues,
} from './definitions';
import type { VitalReading, VitalTarget } from './schemas';
import { withoutSensors } from './sensors';
import {
    DAY_PERIODS,
    measuredAt,
    periodOf,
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

/** All that is said of a sensor's series: it has no mean. */
export type SensorSpread = Omit<VitalStats, 'mean'>;

/** The readings that count towards means, and the spread of the others. */
export function splitSensors(readings: readonly VitalReading[]): {
    byHand: VitalReading[];
    sensors: SensorSpread | null;
} {
    const byHand = withoutSensors(readings);
    if (byHand.length === readings.length) return { byHand, sensors: null };
    const counted = new Set(byHand);
    const { count, lowest, highest } = statsOf(
        readings.filter((reading) => !counted.has(reading)),
    )!;
    return { byHand, sensors: { count, lowest, highest } };
}

export interface VitalsSummary {
    count: number;
    /** By context where the type has contexts, else in all and by period. */
    groups: SummaryGroup[];
    /** Of the readings that have a target. Null when none has. */
    inTarget: { count: number; of: number; percent: number } | null;
    /** From the first reading to the last, for a type that is read so. */
    change: { from: number; to: number; by: number } | null;
    sensors: SensorSpread | null;
}

/** By context where the type has contexts, and otherwise by time of day. */
export function groupReadings(
    type: VitalType,
    readings: readonly VitalReading[],
): SummaryGroup[] {
    const members = gatherBy(
        readings,
        (reading) => contextOf(reading) ?? periodOf(measuredAt(reading).time),
    );
    return (VITALS[type].contexts ?? DAY_PERIODS).flatMap((name) => {
        const stats = statsOf(members.get(name) ?? []);
        return stats ? [{ name, ...stats }] : [];
    });
}

function groupsOf(type: VitalType, readings: VitalReading[]): SummaryGroup[] {
    const groups = groupReadings(type, readings);
    // With a single period, "all" would only repeat it.
    return VITALS[type].contexts || groups.length < 2
        ? groups
        : [{ name: 'all', ...statsOf(readings)! }, ...groups];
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

/** Uses every reading but a sensor's, also those behind a cell's latest. */
export function summariseVitals(
    type: VitalType,
    rows: readonly VitalsRow[],
    targets: readonly VitalTarget[],
): VitalsSummary {
    const readings = readingsIn(rows);
    const { byHand, sensors } = splitSensors(readings);
    return {
        count: readings.length,
        groups: groupsOf(type, byHand),
        inTarget: shareInTarget(byHand, targets),
        change: changeOver(type, readings),
        sensors,
    };
}
