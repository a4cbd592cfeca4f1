import { foldText, toHalfWidth } from '../common';
import {
    VITALS,
    type OtherUnit,
    type VitalField,
    type VitalType,
} from './definitions';
import {
    checkNumber,
    checkValues,
    precisionReason,
    type ValueReason,
    type VitalProblem,
} from './values';

export type TypedReason =
    | ValueReason
    | 'not_a_number'
    | 'unclear_comma'
    | 'wrong_unit'
    | 'two_diastolics';

export interface TypedVital {
    v1: string;
    v2?: string;
}

export type ParsedVital =
    | { ok: true; v1: number; v2?: number }
    | ({ ok: false } & VitalProblem<TypedReason>);

export interface TypedNumber {
    /** Null when blank or unreadable. In `otherUnit`, if there is one. */
    value: number | null;
    otherUnit?: OtherUnit;
    reason?: TypedReason;
}

const NUMBER_AND_UNIT = /^(\d+)(?:([.,])(\d*))?([^\d.,]*)$/;

/** Reads one number as people type it. The range is not checked here. */
export function readNumber(type: VitalType, typed: string): TypedNumber {
    const text = toHalfWidth(typed);
    if (text === '') return { value: null };
    const match = NUMBER_AND_UNIT.exec(text);
    if (!match) return { value: null, reason: 'not_a_number' };

    const [, whole, mark, fraction = '', suffix = ''] = match;
    if (mark === ',' && fraction.length === 3)
        return { value: null, reason: 'unclear_comma' };
    // Far enough to the right, a digit would vanish in floating point.
    if (/[1-9]/.test(fraction.slice(6)))
        return { value: null, reason: precisionReason(type) };

    const value = Number(`${whole}.${fraction}`);
    const unit = foldText(suffix);
    const { spellings, otherUnits } = VITALS[type];
    if (unit === '' || spellings.includes(unit)) return { value };
    const otherUnit = otherUnits?.find((other) =>
        other.spellings.includes(unit),
    );
    return otherUnit
        ? { value, otherUnit, reason: 'wrong_unit' }
        : { value: null, reason: 'not_a_number' };
}

/** `120/80` as its two parts, for a type with two numbers. Otherwise null. */
export function splitPair(
    type: VitalType,
    typed: string,
): Required<TypedVital> | null {
    const [v1 = '', v2, ...more] = toHalfWidth(typed).split('/');
    return VITALS[type].v2 && v2 !== undefined && more.length === 0
        ? { v1: v1.trim(), v2: v2.trim() }
        : null;
}

/** The numbers that could be read, and what is wrong with each field. */
export function readTypedVital(
    type: VitalType,
    typed: TypedVital,
): Record<VitalField, number | null> & {
    problems: VitalProblem<TypedReason>[];
} {
    const pair = splitPair(type, typed.v1);
    const first = readNumber(type, pair?.v1 ?? typed.v1);
    const ownField = readNumber(type, typed.v2 ?? '');
    let second = pair?.v2 ? readNumber(type, pair.v2) : ownField;
    if (typed.v2?.trim() && ownField.value !== second.value)
        second = { value: null, reason: 'two_diastolics' };

    const values = { v1: first.value, v2: second.value };
    const unreadable = { v1: first.reason, v2: second.reason };
    const refused = checkValues(type, values);
    const problems = (['v1', 'v2'] as const).flatMap((field) => {
        const reason =
            unreadable[field] ??
            refused.find((problem) => problem.field === field)?.reason;
        return reason ? [{ field, reason }] : [];
    });
    return { ...values, problems };
}

/** Returns exactly the numbers typed, or the first field's cause of refusal. */
export function parseVital(type: VitalType, typed: TypedVital): ParsedVital {
    const { v1, v2, problems } = readTypedVital(type, typed);
    const [problem] = problems;
    if (problem || v1 === null)
        return { ok: false, field: 'v1', reason: 'required', ...problem };
    return v2 === null ? { ok: true, v1 } : { ok: true, v1, v2 };
}

/** True when it is allowed and one more digit could not be: focus moves on. */
export function isCompleteNumber(
    type: VitalType,
    field: VitalField,
    typed: string,
): boolean {
    const { decimals, [field]: measure } = VITALS[type];
    const text = toHalfWidth(typed);
    if (!measure || decimals > 0 || !/^\d+$/.test(text)) return false;
    const value = Number(text);
    return !checkNumber(type, field, value) && value * 10 > measure.max;
}
