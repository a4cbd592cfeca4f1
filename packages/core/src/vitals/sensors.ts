import { gatherBy } from '../common';
import { contextOf } from './definitions';
import type { VitalReading } from './schemas';
import { measuredAt } from './table';

/** Nobody measures one vital by hand more often than this in a day. */
const MOST_BY_HAND = 12;

function mayBeSensor(reading: VitalReading): boolean {
    return (
        reading.source !== 'manual' &&
        (contextOf(reading) ?? 'random') === 'random'
    );
}

/**
 * Leaves out a watch's or a sensor's series, which would swamp a mean, and of
 * which the health link keeps only the extremes. Such a reading says so itself,
 * or is known by the crowd that came with it from one source on one day.
 */
export function withoutSensors(
    readings: readonly VitalReading[],
): VitalReading[] {
    const unmarked = readings.filter(({ sensor }) => !sensor);
    const days = gatherBy(
        unmarked.filter(mayBeSensor),
        (reading) =>
            `${reading.type} ${reading.source} ${measuredAt(reading).date}`,
    );
    const crowds = new Set(
        [...days.values()].filter((day) => day.length > MOST_BY_HAND).flat(),
    );
    return unmarked.filter((reading) => !crowds.has(reading));
}
