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
import { readNumber, readTypedVital, type TypedVital } from './parse';
import type { VitalReading, VitalTarget } from './schemas';
import { standingOf, type Outside } from './targets';
import { checkNumber, checkValues, convertVital } from './values';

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

/** Older than this, a reading no longer says how the patient is. */
const CURRENT_FOR = HOUR;

export function isCurrent(
    { takenAt }: Pick<VitalReading, 'takenAt'>,
    now: Date,
): boolean {
    return now.getTime() - Date.parse(takenAt) <= CURRENT_FOR;
}

export type ReadingMark =
    { kind: 'danger'; side: Side } | { kind: 'outside'; side: Outside };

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

/** A refused pair the other way round, if that is a reading. Offered, never applied. */
export function swappedPair(
    type: VitalType,
    typed: TypedVital,
): Record<VitalField, number> | null {
    const { v1, v2 } = readTypedVital(type, typed);
    if (v1 === null || v2 === null) return null;
    const swapped = { v1: v2, v2: v1 };
    return checkValues(type, swapped).length === 0 ? swapped : null;
}

/**
 * Focus moves on by itself, so a digit too many lands in front of the next
 * number: 135, 881, 72 gives a pulse of 172. This is the number without it.
 */
export function withoutStrayDigit(
    type: VitalType,
    typed: number,
): number | null {
    const rest = typed % 100;
    return rest < typed && !checkNumber(type, 'v1', rest) ? rest : null;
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

    const { slipRatio, otherUnits = [] } = VITALS[type];
    if (!slipRatio || last === undefined) return null;
    const isNear = (value: number): boolean =>
        Number((Math.abs(value - last) / last).toFixed(9)) < slipRatio;
    if (isNear(typed)) return null;
    const fitting = otherUnits
        .map(({ unit }) => conversion(type, typed, unit))
        .find((other) => other && isNear(other.value));
    return fitting
        ? { kind: 'unit', ...fitting }
        : { kind: 'jump', typed, last };
}
