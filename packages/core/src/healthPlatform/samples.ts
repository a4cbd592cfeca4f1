import { derivedId } from '../doses/ids';
import { HOUR, isTimeZone } from '../time';
import {
    convertVital,
    vitalReadingSchema,
    type GlucoseContext,
    type VitalReading,
    type VitalType,
} from '../vitals';

/** One measurement, as HealthKit or Health Connect holds it. */
export interface HealthSample {
    type: VitalType;
    v1: number;
    v2?: number;
    unit: string;
    at: Date;
    /** Where it was measured, if the platform says. */
    timeZone?: string;
    glucoseContext?: GlucoseContext;
}

/** More than this in an hour comes from a watch or a sensor, not a person. */
const MOST_PER_HOUR = 6;

function toReading(
    sample: HealthSample,
    deviceZone: string,
): VitalReading | undefined {
    const { type, v1, v2, unit, timeZone = '' } = sample;
    const takenAt = sample.at.toISOString();
    return vitalReadingSchema.safeParse({
        // The same on every device, and for every app that copied the sample.
        id: derivedId(`health/${type}/${takenAt}`),
        // Older than anything the patient does to it, so an edit or a delete
        // always wins over a later import.
        updatedAt: takenAt,
        type,
        v1: convertVital(type, v1, unit),
        v2: v2 === undefined ? null : convertVital(type, v2, unit),
        glucoseContext:
            type === 'glucose' ? (sample.glucoseContext ?? 'random') : null,
        takenAt,
        timeZone: isTimeZone(timeZone) ? timeZone : deviceZone,
        source: 'healthPlatform',
    }).data;
}

/** Of a stream, the lowest and highest: they are what could be dangerous. */
function thin(hour: VitalReading[]): VitalReading[] {
    if (hour.length <= MOST_PER_HOUR) return hour;
    return hour
        .sort(
            (a, b) =>
                a.v1 - b.v1 || Date.parse(a.takenAt) - Date.parse(b.takenAt),
        )
        .filter((_, index) => index === 0 || index === hour.length - 1);
}

/** Converted and range-checked. What the form would refuse is left out. */
export function readingsFromSamples(
    samples: readonly HealthSample[],
    { now, timeZone }: { now: Date; timeZone: string },
): VitalReading[] {
    const hours = new Map<string, Map<string, VitalReading>>();
    for (const sample of samples) {
        const reading = sample.at <= now && toReading(sample, timeZone);
        if (!reading) continue;
        const key = `${sample.type} ${Math.floor(sample.at.getTime() / HOUR)}`;
        const hour = hours.get(key) ?? new Map<string, VitalReading>();
        hours.set(key, hour.set(reading.id, reading));
    }
    return [...hours.values()].flatMap((hour) => thin([...hour.values()]));
}
