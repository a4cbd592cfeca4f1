import { VITALS } from './definitions';
import type { VitalReading } from './schemas';

/**
 * The pulse that was recorded with a blood pressure, which shares its instant.
 * Where several pressures do, each pulse goes with the one saved nearest to it.
 */
export function companionOf(
    reading: VitalReading,
    readings: readonly VitalReading[],
): VitalReading | undefined {
    const together = readings.filter(
        ({ takenAt, sensor }) => takenAt === reading.takenAt && !sensor,
    );
    const apart = (a: VitalReading, b: VitalReading): number =>
        Math.abs(Date.parse(a.updatedAt) - Date.parse(b.updatedAt));
    const rivals = together.filter(({ type }) => type === reading.type);
    return together
        .filter(({ type }) => type === VITALS[reading.type].companion)
        .sort((a, b) => apart(a, reading) - apart(b, reading))
        .find((pulse) =>
            rivals.every(
                (rival) => apart(pulse, reading) <= apart(pulse, rival),
            ),
        );
}
