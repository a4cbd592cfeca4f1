export const VITAL_TYPES = ['bp', 'glucose', 'weight', 'hr', 'spo2'] as const;
export type VitalType = (typeof VITAL_TYPES)[number];

export const GLUCOSE_CONTEXTS = ['fasting', 'postMeal', 'random'] as const;
export type GlucoseContext = (typeof GLUCOSE_CONTEXTS)[number];

/** Both ends are allowed. */
export interface Bounds {
    min: number;
    max: number;
}

export interface VitalDefinition {
    unit: string;
    decimals: number;
    v1: Bounds;
    /** A second number, which must lie below the first. */
    v2?: Bounds;
}

export const VITALS: Record<VitalType, VitalDefinition> = {
    bp: {
        unit: 'mmHg',
        decimals: 0,
        v1: { min: 60, max: 260 },
        v2: { min: 30, max: 160 },
    },
    glucose: { unit: 'mg/dL', decimals: 0, v1: { min: 20, max: 600 } },
    weight: { unit: 'kg', decimals: 2, v1: { min: 20, max: 300 } },
    hr: { unit: 'bpm', decimals: 0, v1: { min: 30, max: 220 } },
    spo2: { unit: '%', decimals: 0, v1: { min: 70, max: 100 } },
};
