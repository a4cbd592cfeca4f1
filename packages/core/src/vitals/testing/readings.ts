import { v4 as randomId } from 'uuid';
import { fromWallClock, TAIPEI } from '../../time';
import type { VitalField, VitalType } from '../definitions';
import {
    vitalReadingSchema,
    vitalTargetSchema,
    type VitalReading,
    type VitalTarget,
} from '../schemas';
import { buildVitalsTable } from '../table';

/** 22:00 on 10 March in Taipei. */
export const NOW = new Date('2027-03-10T14:00Z');

/** `reading('bp', '120/80', '03-10 07:00')`, in 2027 and by default in Taipei. */
export function reading(
    type: VitalType,
    values: string,
    when: string,
    more: Partial<VitalReading> = {},
) {
    const [v1, v2] = values.split('/').map(Number);
    const timeZone = more.timeZone ?? TAIPEI;
    const takenAt = fromWallClock(
        { date: `2027-${when.slice(0, 5)}`, time: when.slice(6) },
        timeZone,
    ).toISOString();
    return vitalReadingSchema.parse({
        id: randomId(),
        updatedAt: takenAt,
        type,
        v1,
        v2,
        takenAt,
        timeZone,
        ...more,
    });
}

export function target(type: VitalType, fields: Partial<VitalTarget>) {
    return vitalTargetSchema.parse({
        id: randomId(),
        updatedAt: NOW.toISOString(),
        type,
        ...fields,
    });
}

export function tableOf(type: VitalType, readings: VitalReading[], days = 7) {
    return buildVitalsTable(readings, {
        type,
        days,
        now: NOW,
        timeZone: TAIPEI,
    });
}

type Values = { v1: number; v2?: number };

/** The specification's ranges, written out apart from the definitions. */
export const EDGES: [
    type: VitalType,
    field: VitalField,
    allowed: Values,
    refused: Values,
][] = [
    ['weight', 'v1', { v1: 20 }, { v1: 19.99 }],
    ['weight', 'v1', { v1: 300 }, { v1: 300.01 }],
    ['bp', 'v1', { v1: 60, v2: 40 }, { v1: 59, v2: 40 }],
    ['bp', 'v1', { v1: 260, v2: 100 }, { v1: 261, v2: 100 }],
    ['bp', 'v2', { v1: 120, v2: 30 }, { v1: 120, v2: 29 }],
    ['bp', 'v2', { v1: 200, v2: 160 }, { v1: 200, v2: 161 }],
    ['bp', 'v2', { v1: 120, v2: 119 }, { v1: 120, v2: 120 }],
    ['hr', 'v1', { v1: 30 }, { v1: 29 }],
    ['hr', 'v1', { v1: 220 }, { v1: 221 }],
    ['glucose', 'v1', { v1: 20 }, { v1: 19 }],
    ['glucose', 'v1', { v1: 600 }, { v1: 601 }],
    ['spo2', 'v1', { v1: 70 }, { v1: 69 }],
    ['spo2', 'v1', { v1: 100 }, { v1: 101 }],
    ['weight', 'v1', { v1: 65.55 }, { v1: 65.555 }],
    ['hr', 'v1', { v1: 72 }, { v1: 72.5 }],
];
