import { v5 as nameBasedId } from 'uuid';
import {
    contextOf,
    measuresOf,
    VITALS,
    type GlucoseContext,
    type Side,
    type TargetLimits,
    type VitalField,
    type VitalType,
} from './definitions';
import type { VitalReading, VitalTarget } from './schemas';
import { checkNumber, type ValueReason } from './values';

const TARGET_NAMESPACE = '6f1d0c52-8a47-4b0e-9c3a-2e5b7d941f68';

export type TargetLimit = keyof TargetLimits;

/** Which of a target's limits bound each of a reading's numbers. */
export const LIMITS_OF_FIELD = {
    v1: { low: 'low', high: 'high' },
    v2: { low: 'low2', high: 'high2' },
} as const satisfies Record<VitalField, Record<Side, TargetLimit>>;

export const NO_LIMITS: TargetLimits = {
    low: null,
    high: null,
    low2: null,
    high2: null,
};

export interface TargetProblem {
    field: TargetLimit;
    reason: ValueReason | 'high_not_above_low';
}

/** The same on every device, so that two edits meet in one row. */
export function targetIdFor(
    type: VitalType,
    context: GlucoseContext | null,
): string {
    return nameBasedId(`${type} ${context ?? ''}`, TARGET_NAMESPACE);
}

/** Any limit may be left out. One that is set must be a possible reading. */
export function checkTarget(
    type: VitalType,
    limits: TargetLimits,
): TargetProblem[] {
    const problems: TargetProblem[] = [];
    for (const field of ['v1', 'v2'] as const) {
        const { low, high } = LIMITS_OF_FIELD[field];
        for (const limit of [low, high]) {
            const value = limits[limit];
            const reason = value !== null && checkNumber(type, field, value);
            if (reason) problems.push({ field: limit, reason });
        }
        if ((limits[low] ?? -Infinity) >= (limits[high] ?? Infinity))
            problems.push({ field: high, reason: 'high_not_above_low' });
    }
    if ((limits.high2 ?? -Infinity) >= (limits.high ?? Infinity))
        problems.push({
            field: 'high2',
            reason: 'diastolic_not_below_systolic',
        });
    return problems;
}

export function offeredTarget(
    type: VitalType,
    context: GlucoseContext | null,
): TargetLimits | null {
    const offer = VITALS[type].offeredTargets?.find(
        (candidate) => (candidate.context ?? null) === context,
    );
    if (!offer) return null;
    const { low = null, high = null, low2 = null, high2 = null } = offer;
    return { low, high, low2, high2 };
}

/** A target for a context that only a newer app knows bounds nothing here. */
function boundsContext(
    target: VitalTarget,
    context: GlucoseContext | null,
): boolean {
    return !context || (target.glucoseContext ?? 'random') === context;
}

/** Null when none is set, or when the newest one has had its limits cleared. */
export function findTarget(
    targets: readonly VitalTarget[],
    type: VitalType,
    context: GlucoseContext | null,
): VitalTarget | null {
    const [newest] = targets
        .filter((row) => row.type === type && boundsContext(row, context))
        .sort((a, b) => Date.parse(b.updatedAt) - Date.parse(a.updatedAt));
    if (!newest) return null;
    const { low, high, low2, high2 } = newest;
    return (low ?? high ?? low2 ?? high2) === null ? null : newest;
}

/** `lowHigh` is a first number below its target with a second above its own. */
export type Outside = Side | 'lowHigh' | 'highLow';

/** Where a reading lies against the patient's target; null without one. */
export function standingOf(
    reading: VitalReading,
    targets: readonly VitalTarget[],
): Outside | 'within' | null {
    const target = findTarget(targets, reading.type, contextOf(reading));
    if (!target) return null;
    const { targetExcludesHigh } = VITALS[reading.type];
    const [first, second] = measuresOf(reading.type).flatMap(
        ([field]): Side | [] => {
            const value = reading[field] ?? NaN;
            const high = target[LIMITS_OF_FIELD[field].high] ?? Infinity;
            if (value < (target[LIMITS_OF_FIELD[field].low] ?? -Infinity))
                return 'low';
            const isHigh = targetExcludesHigh ? value >= high : value > high;
            return isHigh ? 'high' : [];
        },
    );
    if (!second || second === first) return first ?? 'within';
    return first === 'low' ? 'lowHigh' : 'highLow';
}
