import { percentOf } from '../common';
import type { Dose } from './listDoses';
import { awaitsWord, type LastSync } from './marking';

export interface Adherence {
    taken: number;
    skipped: number;
    missed: number;
    /** Null while nothing has been due. */
    percent: number | null;
}

/** Pending, held and as-needed doses stay out, as do those a viewer awaits word of. */
export function adherenceOf(
    doses: readonly Dose[],
    lastSyncAt?: LastSync,
): Adherence {
    const counts = { taken: 0, skipped: 0, missed: 0 };
    for (const dose of doses)
        if (
            dose.status in counts &&
            !dose.asNeeded &&
            !awaitsWord(dose, lastSyncAt)
        )
            counts[dose.status as keyof typeof counts] += 1;
    const { taken, skipped, missed } = counts;
    const due = taken + skipped + missed;
    const percent = due > 0 ? percentOf(taken, due) : null;
    return { taken, skipped, missed, percent };
}
