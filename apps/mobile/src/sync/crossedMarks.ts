import type { QueuedChange } from '@/database/outbox';
import {
    gatherBy,
    type Change,
    type DoseEvent,
} from '@medication-reminder/core';

/** Two devices marked one dose, neither knowing of the other. The later mark stands. */
export interface CrossedMark {
    stands: DoseEvent;
    replaced: DoseEvent;
}

export function isMark({ table, deleted }: Change): boolean {
    return table === 'dose-events' && !deleted;
}

/** Where a pulled mark meets one of this device's that the server has not confirmed. */
export function crossedMarks(
    queued: readonly QueuedChange[],
    pulled: readonly Change[],
): CrossedMark[] {
    const own = gatherBy(
        queued.filter(isMark).map(({ row }) => row as DoseEvent),
        ({ id }) => id,
    );
    return pulled.filter(isMark).flatMap(({ row }) => {
        const theirs = row as DoseEvent;
        const mine = own.get(row.id) ?? [];
        const agrees = ({ status, actedAt }: DoseEvent): boolean =>
            status === theirs.status &&
            (status === 'skipped' || actedAt === theirs.actedAt);
        const last = mine.at(-1);
        if (!last || mine.some(agrees)) return [];
        return last.updatedAt > theirs.updatedAt
            ? { stands: last, replaced: theirs }
            : { stands: theirs, replaced: last };
    });
}
