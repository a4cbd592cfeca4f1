import { percentOf } from '../common';
import type { Dose } from './listDoses';
import { awaitsWord, type LastSync } from './word';

export interface Adherence {
    taken: number;
    skipped: number;
    missed: number;
    /** Past their time, with no word for a viewer yet. */
    unheard: number;
    /** Null while nothing has been due, or nothing heard. */
    percent: number | null;
}

/** Pending, held and as-needed doses stay out, as do those a viewer awaits word of. */
export function adherenceOf(
    doses: readonly Dose[],
    allSyncedAt?: LastSync,
): Adherence {
    const counts = { taken: 0, skipped: 0, missed: 0 };
    let unheard = 0;
    for (const dose of doses) {
        if (dose.asNeeded || !(dose.status in counts)) continue;
        if (awaitsWord(dose, allSyncedAt)) unheard += 1;
        else counts[dose.status as keyof typeof counts] += 1;
    }
    const { taken, skipped, missed } = counts;
    const due = taken + skipped + missed;
    const percent = due > 0 ? percentOf(taken, due) : null;
    return { taken, skipped, missed, unheard, percent };
}
