import { gatherBy } from '../common';
import {
    dangerOf,
    latestFirst,
    measuredAt,
    withoutSensors,
    type Side,
    type VitalReading,
} from '../vitals';

/** A dangerous reading, or the worst of those that a sensor gave on one day. */
export interface Danger {
    reading: VitalReading;
    side: Side;
    /** How many of a sensor's readings it stands for. 0 for one made by hand. */
    ofSensor: number;
}

/** Earliest first. */
export function listDangers(readings: readonly VitalReading[]): Danger[] {
    const byHand = new Set(withoutSensors(readings));
    const episodes = gatherBy(readings.filter(dangerOf), (reading) =>
        byHand.has(reading)
            ? reading.id
            : `${reading.type} ${dangerOf(reading)} ${measuredAt(reading).date}`,
    );
    return [...episodes.values()]
        .map((episode) => {
            const side = dangerOf(episode[0]!)!;
            episode.sort((a, b) => a.v1 - b.v1);
            const reading = episode.at(side === 'low' ? 0 : -1)!;
            const ofSensor = byHand.has(reading) ? 0 : episode.length;
            return { reading, side, ofSensor };
        })
        .sort((a, b) => latestFirst(b.reading, a.reading));
}
