import {
    dateSchema,
    fromWallClock,
    timeOfDaySchema,
    toWallClock,
    visitSchema,
    type Visit,
    type WallClock,
} from '@medication-reminder/core';
import { z } from 'zod';

/** One field, so that it has one message. */
export const clockSchema = z
    .custom<WallClock>()
    .superRefine(({ date, time }, context) => {
        const error =
            dateSchema.safeParse(date).error ??
            timeOfDaySchema.safeParse(time).error;
        if (error)
            context.addIssue({
                code: 'custom',
                message: error.issues[0]?.message,
            });
    });

export const visitFormSchema = visitSchema
    .pick({ hospital: true, department: true, leadMinutes: true, notes: true })
    .extend({ clock: clockSchema });
export type VisitValues = z.output<typeof visitFormSchema>;

export function visitValuesOf(
    visit: Visit | undefined,
    timeZone: string,
): VisitValues {
    return {
        hospital: visit?.hospital ?? '',
        department: visit?.department ?? '',
        clock: visit ? toWallClock(visit.at, timeZone) : { date: '', time: '' },
        leadMinutes:
            visit?.leadMinutes ??
            visitSchema.shape.leadMinutes.parse(undefined),
        notes: visit?.notes ?? '',
    };
}

/** Null while the date or the time is incomplete. */
export function instantOf(clock: WallClock, timeZone: string): string | null {
    return clockSchema.safeParse(clock).success
        ? fromWallClock(clock, timeZone).toISOString()
        : null;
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
