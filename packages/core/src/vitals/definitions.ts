import { knownOr } from '../common/format';

export const VITAL_TYPES = ['bp', 'glucose', 'weight', 'hr', 'spo2'] as const;
export type VitalType = (typeof VITAL_TYPES)[number];

export const GLUCOSE_CONTEXTS = [
    'fasting',
    'beforeMeal',
    'postMeal',
    'bedtime',
    'random',
] as const;
export type GlucoseContext = (typeof GLUCOSE_CONTEXTS)[number];

/** The meals that a glucose reading can come before or after. */
export const MAIN_MEALS = ['breakfast', 'lunch', 'dinner'] as const;
export type MainMeal = (typeof MAIN_MEALS)[number];

export const READING_SOURCES = ['manual', 'healthPlatform', 'import'] as const;

export type VitalField = 'v1' | 'v2';
export type Side = 'low' | 'high';

export interface VitalValues {
    v1: number;
    v2?: number | null;
}

/** One of a reading's numbers. Every limit includes its own value. */
export interface Measure {
    min: number;
    max: number;
    /** Dangerous from `low` down and from `high` up. Awaits medical review. */
    danger?: Partial<Record<Side, number>>;
}

export interface OtherUnit {
    unit: string;
    spellings: string[];
    /** One of these, in the vital's own unit. */
    factor: number;
    /** A bare number up to this may have been read off such a meter. */
    mistakableUpTo?: number;
}

/** `low2` and `high2` bound a second number. */
export type TargetLimits = Record<
    'low' | 'high' | 'low2' | 'high2',
    number | null
>;

export interface VitalDefinition {
    unit: string;
    /** How people write the unit, in lower case and without spaces. */
    spellings: string[];
    otherUnits?: OtherUnit[];
    decimals: number;
    v1: Measure;
    /** A second number, which must lie below the first. */
    v2?: Measure;
    /** Readings of different contexts are never pooled. */
    contexts?: readonly GlucoseContext[];
    /** Shown by the same meter, and stored as a reading of its own. */
    companion?: VitalType;
    /** Measured twice in a sitting, following the 722 home protocol. */
    homeWeek?: boolean;
    /** A share of the last reading: a jump this large is questioned. */
    slipRatio?: number;
    /** Where a value that is refused as out of range may be an emergency. */
    urgentBeyond: Side[];
    /** The target reads "under 130", so 130 itself is outside it. */
    targetExcludesHigh?: boolean;
    /** Offered starting values, which await medical review. */
    offeredTargets?: ({ context?: GlucoseContext } & Partial<TargetLimits>)[];
    /** What a doctor reads first: the times of day, or the drift over weeks. */
    readBy: 'period' | 'level' | 'change';
    chart: {
        /** The least that the value axis spans, so that noise looks small. */
        minSpan: number;
        /** Readings further apart than this many days are not joined. */
        joinDays: number;
    };
}

/** Drives the form, the schema, the table, the chart and the report. */
export const VITALS: Record<VitalType, VitalDefinition> = {
    bp: {
        unit: 'mmHg',
        spellings: ['mmhg', '毫米汞柱'],
        decimals: 0,
        v1: { min: 60, max: 260, danger: { low: 89, high: 180 } },
        v2: { min: 30, max: 160, danger: { high: 120 } },
        companion: 'hr',
        homeWeek: true,
        urgentBeyond: ['low', 'high'],
        targetExcludesHigh: true,
        offeredTargets: [{ high: 130, high2: 80 }],
        readBy: 'period',
        chart: { minSpan: 40, joinDays: 1 },
    },
    glucose: {
        unit: 'mg/dL',
        spellings: ['mg/dl', 'mgdl', '毫克/分升'],
        otherUnits: [
            {
                unit: 'mmol/L',
                spellings: ['mmol/l', 'mmol'],
                factor: 18.016,
                mistakableUpTo: 33.3,
            },
        ],
        decimals: 0,
        v1: { min: 20, max: 600, danger: { low: 69, high: 300 } },
        contexts: GLUCOSE_CONTEXTS,
        urgentBeyond: ['low', 'high'],
        offeredTargets: [
            { context: 'fasting', low: 80, high: 130 },
            { context: 'beforeMeal', low: 80, high: 130 },
            { context: 'postMeal', low: 80, high: 160 },
        ],
        readBy: 'period',
        chart: { minSpan: 60, joinDays: 1 },
    },
    weight: {
        unit: 'kg',
        spellings: ['kg', 'kgs', '公斤'],
        otherUnits: [
            { unit: 'lb', spellings: ['lb', 'lbs', '磅'], factor: 0.45359237 },
        ],
        decimals: 2,
        v1: { min: 20, max: 300 },
        slipRatio: 0.1,
        urgentBeyond: [],
        readBy: 'change',
        chart: { minSpan: 4, joinDays: 7 },
    },
    hr: {
        unit: 'bpm',
        spellings: ['bpm', '/min', '次/分', '次/分鐘', '次', '下'],
        decimals: 0,
        v1: { min: 30, max: 220, danger: { low: 40, high: 131 } },
        urgentBeyond: ['low', 'high'],
        readBy: 'level',
        chart: { minSpan: 30, joinDays: 1 },
    },
    spo2: {
        unit: '%',
        spellings: ['%'],
        decimals: 0,
        v1: { min: 70, max: 100, danger: { low: 90 } },
        urgentBeyond: ['low'],
        readBy: 'level',
        chart: { minSpan: 8, joinDays: 1 },
    },
};

export function measuresOf(type: VitalType): [VitalField, Measure][] {
    const { v1, v2 } = VITALS[type];
    return v2
        ? [
              ['v1', v1],
              ['v2', v2],
          ]
        : [['v1', v1]];
}

/** The kinds of reading that are kept apart: null alone, for most types. */
export function contextsOf(
    type: VitalType,
): readonly (GlucoseContext | null)[] {
    return VITALS[type].contexts ?? [null];
}

/** A glucose reading counts as random without a context that this app knows. */
export function contextOf(row: {
    type: VitalType;
    glucoseContext?: GlucoseContext | null;
}): GlucoseContext | null {
    const { contexts } = VITALS[row.type];
    return contexts
        ? knownOr(contexts, row.glucoseContext ?? '', 'random')
        : null;
}
