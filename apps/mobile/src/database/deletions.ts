import { isTableName, type Change } from '@medication-reminder/core';
import { identityOf, type QueuedChange } from './outbox';
import type { KeyValueStorage } from './ports';

// The latest delete markers are kept for one purpose: to be sent again, so
// that a restored backup does not bring their rows back.

const KEY = 'deletions';
const MARKERS_KEPT = 1000;

export async function readDeletions(
    storage: KeyValueStorage,
): Promise<QueuedChange[]> {
    return JSON.parse((await storage.getItem(KEY)) ?? '[]');
}

export async function keepDeletions(
    storage: KeyValueStorage,
    changes: Change[],
): Promise<void> {
    const added = changes
        .filter(({ table, deleted }) => deleted && isTableName(table))
        .map(({ table, row: { id, updatedAt } }) => ({
            table,
            row: { id, updatedAt },
            deleted: true,
        }));
    if (added.length === 0) return;
    const oldestFirst = [...(await readDeletions(storage)), ...added].sort(
        (a, b) => Date.parse(a.row.updatedAt) - Date.parse(b.row.updatedAt),
    );
    const latest = new Map(oldestFirst.map((one) => [identityOf(one), one]));
    const kept = oldestFirst.filter(
        (one) => latest.get(identityOf(one)) === one,
    );
    await storage.setItem(KEY, JSON.stringify(kept.slice(-MARKERS_KEPT)));
}
