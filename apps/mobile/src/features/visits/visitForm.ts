import {
    TAIPEI,
    timeZoneSchema,
    toWallClock,
    visitSchema,
    wallClockSchema,
    type Visit,
} from '@medication-reminder/core';
import { z } from 'zod';

export const visitFormSchema = visitSchema
    .pick({ hospital: true, department: true, leadMinutes: true, notes: true })
    .extend({ clock: wallClockSchema, timeZone: timeZoneSchema });
export type VisitValues = z.output<typeof visitFormSchema>;

/** A traveller's hospital is at home, unless her latest visit was where she is now. */
function likelyZone(visits: readonly Visit[], here: string): string {
    const [latest] = recentPlaces(visits);
    return latest?.timeZone === here ? here : TAIPEI;
}

export function visitValuesOf(
    visit: Visit | undefined,
    visits: readonly Visit[],
    here: string,
): VisitValues {
    const timeZone = visit
        ? (visit.timeZone ?? here)
        : likelyZone(visits, here);
    return {
        timeZone,
        hospital: visit?.hospital ?? '',
        department: visit?.department ?? '',
        clock: visit ? toWallClock(visit.at, timeZone) : { date: '', time: '' },
        leadMinutes:
            visit?.leadMinutes ??
            visitSchema.shape.leadMinutes.parse(undefined),
        notes: visit?.notes ?? '',
    };
}

const MOST_SUGGESTED = 3;

/** Where the latest visits were, each place once: most visits are follow-ups. */
export function recentPlaces(visits: readonly Visit[]): Visit[] {
    return [...visits]
        .sort((a, b) => Date.parse(b.at) - Date.parse(a.at))
        .filter(
            (visit, index, all) =>
                all.findIndex(
                    (other) => placeText(other) === placeText(visit),
                ) === index,
        )
        .slice(0, MOST_SUGGESTED);
}

export function placeText({ hospital, department }: Visit): string {
    return department ? `${hospital} · ${department}` : hospital;
}
