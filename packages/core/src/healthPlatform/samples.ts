import { gatherBy } from '../common';
import { derivedId } from '../doses/ids';
import { HOUR, isTimeZone } from '../time';
import {
    checkValues,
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

/** A sample with its numbers in the app's own unit. */
interface Converted extends Pick<VitalReading, 'v1' | 'v2'> {
    sample: HealthSample;
    sensor?: true;
}

function convert(sample: HealthSample): Converted {
    const { type, v1, v2, unit } = sample;
    return {
        sample,
        v1: convertVital(type, v1, unit),
        v2: v2 === undefined ? null : convertVital(type, v2, unit),
    };
}

function toReading(
    { sample, ...measured }: Converted,
    deviceZone: string,
): VitalReading | undefined {
    const { type, timeZone = '' } = sample;
    const takenAt = sample.at.toISOString();
    return vitalReadingSchema.safeParse({
        // The same on every device, and for every app that copied the sample.
        id: derivedId(`health/${type}/${takenAt}`),
        // Older than anything the patient does to it, so an edit or a delete
        // always wins over a later import.
        updatedAt: takenAt,
        type,
        ...measured,
        glucoseContext:
            type === 'glucose' ? (sample.glucoseContext ?? 'random') : null,
        takenAt,
        timeZone: isTimeZone(timeZone) ? timeZone : deviceZone,
        source: 'healthPlatform',
    }).data;
}

/** Of a stream, the lowest and highest: they are what could be dangerous. */
function thin(hour: Converted[]): Converted[] {
    const byInstant = new Map(hour.map((one) => [+one.sample.at, one]));
    const distinct = [...byInstant.values()];
    if (distinct.length <= MOST_PER_HOUR) return distinct;
    return distinct
        .sort((a, b) => a.v1 - b.v1 || +a.sample.at - +b.sample.at)
        .filter((_, index) => index === 0 || index === distinct.length - 1)
        .map((extreme) => ({ ...extreme, sensor: true }));
}

/** Converted and range-checked. What the form would refuse is left out. */
export function readingsFromSamples(
    samples: readonly HealthSample[],
    { now, timeZone }: { now: Date; timeZone: string },
): VitalReading[] {
    const inRange = samples
        .filter(({ at }) => at <= now)
        .map(convert)
        .filter((one) => checkValues(one.sample.type, one).length === 0);
    const hours = gatherBy(
        inRange,
        ({ sample }) => `${sample.type} ${Math.floor(+sample.at / HOUR)}`,
    );
    // Thinned first: a watch gives thousands of samples a day, and ids are slow.
    return [...hours.values()]
        .flatMap(thin)
        .flatMap((kept) => toReading(kept, timeZone) ?? []);
}
