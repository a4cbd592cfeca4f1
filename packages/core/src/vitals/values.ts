import {
    measuresOf,
    VITALS,
    type VitalField,
    type VitalType,
    type VitalValues,
} from './definitions';

export type ValueReason =
    | 'required'
    | 'not_expected'
    | 'out_of_range'
    | 'whole_number_required'
    | 'too_many_decimals'
    | 'diastolic_not_below_systolic';

export interface VitalProblem<Reason = ValueReason> {
    field: VitalField;
    reason: Reason;
}

export function roundVital(type: VitalType, value: number): number {
    return Number.isInteger(value)
        ? value
        : Number(value.toFixed(VITALS[type].decimals));
}

export function precisionReason(type: VitalType): ValueReason {
    return VITALS[type].decimals
        ? 'too_many_decimals'
        : 'whole_number_required';
}

export function checkNumber(
    type: VitalType,
    field: VitalField,
    value: number | null,
): ValueReason | null {
    const measure = VITALS[type][field];
    if (!measure) return value === null ? null : 'not_expected';
    if (value === null) return 'required';
    if (!(value >= measure.min && value <= measure.max)) return 'out_of_range';
    return roundVital(type, value) === value ? null : precisionReason(type);
}

/** The one range check, behind the form, the import and the server. */
export function checkValues(
    type: VitalType,
    values: Record<VitalField, number | null>,
): VitalProblem[] {
    // A loop, since the server checks every row of a sync here.
    const problems: VitalProblem[] = [];
    for (const field of ['v1', 'v2'] as const) {
        const reason = checkNumber(type, field, values[field]);
        if (reason) problems.push({ field, reason });
    }
    const { v1, v2 } = values;
    return problems.length === 0 && v1 !== null && v2 !== null && v2 >= v1
        ? [{ field: 'v2', reason: 'diastolic_not_below_systolic' }]
        : problems;
}

/**
 * A value in `unit` as the app stores it: in the type's own unit, at its
 * precision. Throws for a unit that the type does not know.
 */
export function convertVital(
    type: VitalType,
    value: number,
    unit: string,
): number {
    const { unit: own, otherUnits } = VITALS[type];
    const factor =
        unit === own
            ? 1
            : otherUnits?.find((other) => other.unit === unit)?.factor;
    if (!factor) throw new RangeError(`${type} is not measured in ${unit}`);
    return roundVital(type, value * factor);
}

/** `120/80` or `65.5`, without the unit. */
export function formatVital(type: VitalType, values: VitalValues): string {
    return measuresOf(type)
        .map(([field]) => values[field])
        .join('/');
}
