import { idSchema, instantSchema } from '../common';
import {
    fromWallClock,
    HOUR,
    isTimeZone,
    SECOND,
    toWallClock,
    zoneOffset,
} from '../time';
import {
    needsMeal,
    vitalReadingSchema,
    VITALS,
    type VitalReading,
} from '../vitals';
import { copiedIds, untimedInstant } from './copied';
import type { Entry, Skip } from './entries';
import { plainWords, type Role } from './meanings';
import type { ImportOptions } from './types';
import { cellOf, columnFor, numberOf } from './values';
import { offsetIn } from './when';

/** As the app's own export words them. Anything else was imported. */
const SOURCES: [VitalReading['source'], RegExp][] = [
    ['manual', /^(typed in|手動輸入)$/],
    ['healthPlatform', /health app|健康 app/],
];

function sourceOf(written: string): VitalReading['source'] {
    const found =
        written && SOURCES.find(([, words]) => words.test(plainWords(written)));
    return found ? found[0] : 'import';
}

export const isUntimed = ({ when }: Entry): boolean =>
    !when.time && when.instant === undefined;

/** A zone may be named, or given as hours from UTC. */
function zoneOf(
    written: string,
    near: number,
    home: string,
): string | undefined {
    if (!written) return home;
    if (isTimeZone(written)) return written;
    const offset = offsetIn(written);
    if (offset === undefined) return undefined;
    if (offset === zoneOffset(near, home)) return home;
    // The names of these zones have their sign the other way round.
    const name = `Etc/GMT${offset > 0 ? '-' : '+'}${Math.abs(offset / HOUR)}`;
    return isTimeZone(name) ? name : undefined;
}

function instantOf(
    entry: Entry,
    date: string,
    place: { timeZone: string; now: Date },
): number {
    const { when, period, context, column } = entry;
    const { instant, time, seconds = 0, offset } = when;
    if (instant !== undefined) return instant;
    if (!time)
        return untimedInstant(
            { date, period, context, round: column.round },
            place,
        ).getTime();
    const zone = offset === undefined ? place.timeZone : 'UTC';
    return (
        fromWallClock({ date, time }, zone).getTime() -
        (offset ?? 0) +
        seconds * SECOND
    );
}

/** The app's own export has the exact instant, which holds unless the date or time was edited. */
function exactly(at: number, written: string, timeZone: string): number {
    const { data: exact } = written ? instantSchema.safeParse(written) : {};
    const shown = (instant: Date | string): string =>
        Object.values(toWallClock(instant, timeZone)).join();
    return exact && shown(exact) === shown(new Date(at))
        ? Date.parse(exact)
        : at;
}

/** Gives a function that makes each entry, in the file's order, a checked row of `vitals`. */
export function readingMaker(
    { now, timeZone: home }: ImportOptions,
    units: Partial<Record<VitalReading['type'], string>>,
): (entry: Entry, date: string | null) => VitalReading | Skip {
    const updatedAt = now.toISOString();
    const idOf = copiedIds();
    const usedIds = new Set<string>();
    // A row that was copied in a spreadsheet has the id of its original.
    const ownId = (written: string): string | undefined => {
        const { data: id } = written ? idSchema.safeParse(written) : {};
        if (!id || usedIds.has(id)) return undefined;
        usedIds.add(id);
        return id;
    };
    return (entry, date) => {
        const {
            type,
            source: row,
            column,
            when,
            dateText,
            unit = units[type],
        } = entry;
        const cell = (role: Role): string =>
            cellOf(row, columnFor(row, role, column));
        if (!date && when.instant === undefined)
            return { reason: 'unreadable_date', text: dateText };
        const timeZone = zoneOf(
            cell('zone'),
            when.instant ?? Date.parse(date!),
            home,
        );
        if (!timeZone) return { reason: 'unknown_zone', text: cell('zone') };
        const at = exactly(
            instantOf(entry, date!, { timeZone, now }),
            cell('instant'),
            timeZone,
        );
        if (at > now.getTime()) return { reason: 'in_future', text: dateText };

        const text = entry.v2 ? `${entry.v1}/${entry.v2}` : entry.v1;
        const [v1, v2] = [entry.v1, entry.v2].map((written) =>
            numberOf(type, written, unit),
        );
        for (const value of [v1, v2])
            if (typeof value === 'string') return { reason: value, text };
        if (v1 === null || (v2 === null && VITALS[type].v2))
            return { reason: 'half_a_pair', text };
        const takenAt = new Date(at).toISOString();
        const measured = {
            type,
            v1: v1 as number,
            v2: v2 as number | null,
            takenAt,
        };
        const notes = entry.hasNote
            ? columnFor(row, 'note', column)
            : undefined;
        // After a spread, V8 would make a new hidden class for every row.
        const draft: Partial<VitalReading> = Object.assign(measured, {
            id: ownId(cell('id')) ?? idOf(measured),
            updatedAt,
            timeZone,
            glucoseContext: VITALS[type].contexts
                ? (entry.context ?? 'random')
                : null,
            source: sourceOf(cell('source')),
            note:
                notes &&
                row.cells[notes.index]?.replace(/^\s*null\s*$|^-$/, ''),
        });
        if (entry.meal && needsMeal(draft.glucoseContext ?? null))
            draft.meal = entry.meal;
        if (column.sensor || cell('series')) draft.sensor = true;
        const { data, error } = vitalReadingSchema.safeParse(draft);
        if (!data) return { reason: error.issues[0]!.message, text };
        return data;
    };
}
