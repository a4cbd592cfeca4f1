import { timedId } from '../doses';
import { AFTER_MEAL } from '../measuring';
import { fromWallClock, MINUTE, toWallClock } from '../time';
import type { DayPeriod, GlucoseContext, VitalReading } from '../vitals';

// Readings that are copied in, from a file or from paper.

type Measured = Pick<VitalReading, 'type' | 'v1' | 'v2' | 'takenAt'>;

/** Given to a reading with no clock time, so that it falls in its column of the table. */
const USUAL_CLOCK: Record<DayPeriod, string> = {
    morning: '07:00',
    afternoon: '12:00',
    evening: '18:00',
};

const BEDTIME = '22:00';

interface Untimed {
    date: string;
    period?: DayPeriod;
    context?: GlucoseContext | null;
    /** How many readings came before it in its sitting. */
    round: number;
}

/** One of today is never put in the future. */
export function untimedInstant(
    { date, period = 'morning', context, round }: Untimed,
    { timeZone, now }: { timeZone: string; now: Date },
): Date {
    const time = context === 'bedtime' ? BEDTIME : USUAL_CLOCK[period];
    const later = round * MINUTE + (context === 'postMeal' ? AFTER_MEAL : 0);
    const at = new Date(
        fromWallClock({ date, time }, timeZone).getTime() + later,
    );
    return at > now && date === toWallClock(now, timeZone).date ? now : at;
}

/** To the minute, which is all that an export keeps. */
function keyOf({ type, v1, v2, takenAt }: Measured): string {
    return `${type}/${takenAt.slice(0, 16)}/${v1}/${v2 ?? ''}`;
}

/** Gives a function that names each reading the same on every device and at every import. */
export function copiedIds(): (reading: Measured) => string {
    const seen = new Map<string, number>();
    return (reading) => {
        const key = keyOf(reading);
        const earlier = seen.get(key) ?? 0;
        seen.set(key, earlier + 1);
        const { type, v1, v2, takenAt } = reading;
        return timedId(
            `import/${type}/${v1}/${v2}/${earlier}`,
            `${takenAt.slice(0, 16)}Z`,
        );
    };
}

/** Those of `brought` that are not among `held`, where an edited one keeps its id. */
export function newReadings<Reading extends Measured & { id: string }>(
    brought: readonly Reading[],
    held: readonly (Measured & { id: string })[],
): Reading[] {
    const [heldIds, broughtIds] = [held, brought].map(
        (rows) => new Set(rows.map(({ id }) => id)),
    );
    const twins = new Map<string, number>();
    for (const reading of held)
        if (!broughtIds!.has(reading.id))
            twins.set(keyOf(reading), (twins.get(keyOf(reading)) ?? 0) + 1);
    return brought.filter((reading) => {
        if (heldIds!.has(reading.id)) return false;
        const left = twins.get(keyOf(reading)) ?? 0;
        twins.set(keyOf(reading), left - 1);
        return left <= 0;
    });
}
