import { gatherBy } from '../common';
import { shiftDate, weekdayOf } from '../time';
import type { VitalType } from './definitions';
import { dangerOf } from './safety';
import {
    groupReadings,
    splitSensors,
    type SensorSpread,
    type SummaryGroup,
} from './summary';
import { readingsIn, type DateSpan, type VitalsRow } from './table';

export const YEAR_STEPS = ['month', 'week'] as const;
export type YearStep = (typeof YEAR_STEPS)[number];

/** A table's rows by calendar month, or by week from Monday. */
export function gatherRows(
    rows: readonly VitalsRow[],
    step: YearStep,
): VitalsRow[][] {
    const keyOf = ({ date }: VitalsRow): string =>
        step === 'month'
            ? date.slice(0, 7)
            : shiftDate(date, 1 - weekdayOf(date));
    return [...gatherBy(rows, keyOf).values()];
}

/** A week or a month of a year's view, cut to the table's dates. */
export interface Stretch extends DateSpan {
    groups: SummaryGroup[];
    sensors: SensorSpread | null;
    dangers: number;
}

/** Latest first, and only those with a reading. */
export function stretchesOf(
    type: VitalType,
    rows: readonly VitalsRow[],
    step: YearStep,
): Stretch[] {
    return gatherRows(rows, step).flatMap((days) => {
        const readings = readingsIn(days);
        if (readings.length === 0) return [];
        const { byHand, sensors } = splitSensors(readings);
        return {
            first: days.at(-1)!.date,
            last: days[0]!.date,
            groups: groupReadings(type, byHand),
            sensors,
            dangers: readings.filter(dangerOf).length,
        };
    });
}
