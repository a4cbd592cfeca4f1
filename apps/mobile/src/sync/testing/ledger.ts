import { SECOND, type AnyRow, type TableName } from '@medication-reminder/core';

/** Writes closer than this on two devices may win in either order. */
const CLOCK_UNCERTAINTY = 30 * SECOND;

export interface Attempt {
    accountId: string;
    table: TableName;
    id: string;
    /** What tells this write from all others. Null for a delete. */
    mark: string | null;
    /** The mark that the person had before them. */
    seenMark?: string;
    startedAt: number;
    /** When it showed "saved". Never, if it failed or the app was killed. */
    savedAt?: number;
    failed?: boolean;
    device: number;
}

export function markOf(row: AnyRow): string {
    return String(row.note ?? row.notes ?? row.doseText);
}

function replaces(later: Attempt, earlier: Attempt): boolean {
    if (later.seenMark === earlier.mark) return true;
    const margin = later.device === earlier.device ? 0 : CLOCK_UNCERTAINTY;
    return (earlier.savedAt ?? Infinity) + margin < later.startedAt;
}

/**
 * What may stand at the end, from true times alone and never from the stamps:
 * a write that did not fail, and that no later saved write replaced.
 */
export function possibleMarks(attempts: Attempt[]): (string | null)[] {
    const saved = attempts.filter(({ savedAt }) => savedAt !== undefined);
    const standing = attempts.filter(
        (attempt) =>
            !attempt.failed && !saved.some((later) => replaces(later, attempt)),
    );
    return [
        ...standing.map(({ mark }) => mark),
        ...(saved.length ? [] : [null]),
    ];
}
