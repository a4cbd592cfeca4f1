import { MINUTE } from '@medication-reminder/core';
import type { Queries } from '../db/access';
import { cursorEpoch } from '../db/tables';

// Whether logs hold all that a database's servers have noted since a backup.

/** A server writes a line this often, so that a quiet log differs from a missing one. */
export const HEARTBEAT = 5 * MINUTE;
/** Leaves time for a restart. */
const LONGEST_SILENCE = 2 * HEARTBEAT;

export interface Span {
    from: number;
    to: number;
}

/** A line's place in its server's run. It spans the time since the line before. */
export interface Place extends Span {
    epoch: string;
    run: string;
    number: number;
}

/** Which database a backup was taken of, and when. */
export interface Origin {
    epoch: string;
    madeAt: number;
}

/** It tells one database from another, and from itself after a restore. */
export async function epochOf({ orm }: Pick<Queries, 'orm'>): Promise<string> {
    const [row] = await orm.select().from(cursorEpoch);
    return row!.epoch;
}

function lostLines(places: Place[]): Span[] {
    const held = new Set(places.map(({ run, number }) => `${run} ${number}`));
    return places.filter(
        ({ run, number }) => number > 0 && !held.has(`${run} ${number - 1}`),
    );
}

function silences(times: number[]): Span[] {
    return times
        .slice(1)
        .map((to, index) => ({ from: times[index]!, to }))
        .filter(({ from, to }) => to - from > LONGEST_SILENCE);
}

/** The stretches from the backup until now for which the logs cannot vouch, in order. */
export function gapsSince(
    { epoch, madeAt }: Origin,
    places: Place[],
    now: number,
): Span[] {
    const since = places
        .filter((place) => place.epoch === epoch && place.to >= madeAt)
        .sort((a, b) => a.to - b.to);
    if (since.length === 0) return [{ from: madeAt, to: now }];
    return [
        ...silences([madeAt, ...since.map(({ to }) => to), now]),
        ...lostLines(since).filter(({ from }) => from >= madeAt),
    ].sort((a, b) => a.from - b.from);
}
