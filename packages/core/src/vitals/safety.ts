import { toHalfWidth } from '../common';
import { HOUR } from '../time';
import {
    measuresOf,
    VITALS,
    type Measure,
    type Side,
    type VitalField,
    type VitalType,
    type VitalValues,
} from './definitions';
import { readNumber } from './parse';
import type { VitalReading, VitalTarget } from './schemas';
import { standingOf } from './targets';
import { checkNumber, convertVital } from './values';

export function dangerSide({ danger }: Measure, value: number): Side | null {
    if (value <= (danger?.low ?? -Infinity)) return 'low';
    return value >= (danger?.high ?? Infinity) ? 'high' : null;
}

/** The side on which a reading calls for action now, if any. */
export function dangerOf(
    reading: { type: VitalType } & VitalValues,
): Side | null {
    for (const [field, measure] of measuresOf(reading.type)) {
        const side = dangerSide(measure, reading[field] ?? NaN);
        if (side) return side;
    }
    return null;
}

/** How long a dangerous reading is shown beside the doses that fall due. */
export const DANGER_LASTS = 2 * HOUR;

/** The latest dangerous reading of each type in the two hours up to `at`. */
export function dangersBefore(
    readings: readonly VitalReading[],
    at: Date,
): VitalReading[] {
    const latest = new Map<VitalType, VitalReading>();
    for (const reading of readings) {
        const age = at.getTime() - Date.parse(reading.takenAt);
        const isLater =
            reading.takenAt > (latest.get(reading.type)?.takenAt ?? '');
        if (age >= 0 && age < DANGER_LASTS && isLater && dangerOf(reading))
            latest.set(reading.type, reading);
    }
    return [...latest.values()];
}

export interface ReadingMark {
    kind: 'danger' | 'outside';
    side: Side;
}

/** Null is no verdict: a single reading is never called normal. */
export function markOf(
    reading: VitalReading,
    targets: readonly VitalTarget[],
): ReadingMark | null {
    const danger = dangerOf(reading);
    if (danger) return { kind: 'danger', side: danger };
    const side = standingOf(reading, targets);
    return side && side !== 'within' ? { kind: 'outside', side } : null;
}

/** `typed` in `unit` would be `value` in the vital's own unit. */
export interface Conversion {
    typed: number;
    unit: string;
    value: number;
}

function conversion(
    type: VitalType,
    typed: number,
    unit: string | undefined,
): Conversion | null {
    if (!unit) return null;
    const value = convertVital(type, typed, unit);
    return checkNumber(type, 'v1', value) ? null : { typed, unit, value };
}

function mistakableUnit(type: VitalType, value: number): string | undefined {
    return VITALS[type].otherUnits?.find(
        (other) => value <= (other.mistakableUpTo ?? -Infinity),
    )?.unit;
}

export interface RefusalAdvice {
    /** What the person may have meant. It is offered, never applied. */
    offer: Conversion | null;
    /** If the meter really shows this, care is needed now. */
    urgent: boolean;
}

/** What to say beside the cause, about text that the form refused. */
export function adviseOnRefusal(
    type: VitalType,
    field: VitalField,
    typed: string,
): RefusalAdvice {
    const { value, otherUnit } = readNumber(type, typed);
    const { [field]: measure, urgentBeyond } = VITALS[type];
    if (value === null || !measure) return { offer: null, urgent: false };

    const unit = otherUnit?.unit ?? mistakableUnit(type, value);
    const offer = conversion(type, value, unit);
    // A meter in mg/dL shows no decimals, so neither 5.5 nor 5.0 is its reading.
    const hasDecimals = /[.,]\d/.test(toHalfWidth(typed));
    const meant =
        unit && (otherUnit || hasDecimals)
            ? convertVital(type, value, unit)
            : value;
    const urgent = urgentBeyond.some((side) =>
        side === 'low' ? meant < measure.min : meant > measure.max,
    );
    return { offer, urgent };
}

export type Slip =
    | ({ kind: 'unit' } & Conversion)
    | { kind: 'jump'; typed: number; last: number };

/** Why an allowed value should be questioned before it is saved, if at all. */
export function findSlip(
    type: VitalType,
    typed: number,
    last: number | undefined,
): Slip | null {
    const converted = conversion(type, typed, mistakableUnit(type, typed));
    if (converted) return { kind: 'unit', ...converted };

    const { slipRatio } = VITALS[type];
    if (!slipRatio || last === undefined) return null;
    const jump = Number((Math.abs(typed - last) / last).toFixed(9));
    return jump >= slipRatio ? { kind: 'jump', typed, last } : null;
}
