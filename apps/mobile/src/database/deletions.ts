import { isTableName, type Change } from '@medication-reminder/core';
import { identityOf, type QueuedChange } from './outbox';
import type { KeyValueStorage } from './ports';

// Delete markers are kept to be sent again, so that a restored backup does not
// bring their rows back. Full pages are filed away, and never rewritten.

const OPEN_PAGE = 'deletions';
const FILED = 'deletions/';
const PAGE_SIZE = 1000;

async function readPage(
    storage: KeyValueStorage,
    key: string,
): Promise<QueuedChange[]> {
    return JSON.parse((await storage.getItem(key)) ?? '[]');
}

async function filedPages(storage: KeyValueStorage): Promise<string[]> {
    return (await storage.getAllKeys()).filter((key) => key.startsWith(FILED));
}

/** False if it could not be stored, which must not hold up a sync. */
async function fileAway(
    storage: KeyValueStorage,
    page: QueuedChange[],
): Promise<boolean> {
    const key = `${FILED}${(await filedPages(storage)).length}`;
    return storage.setItem(key, JSON.stringify(page)).then(
        () => true,
        () => false,
    );
}

function latestOfEach(markers: QueuedChange[]): QueuedChange[] {
    const oldestFirst = [...markers].sort(
        (a, b) => Date.parse(a.row.updatedAt) - Date.parse(b.row.updatedAt),
    );
    return [
        ...new Map(oldestFirst.map((one) => [identityOf(one), one])).values(),
    ];
}

export async function readDeletions(
    storage: KeyValueStorage,
): Promise<QueuedChange[]> {
    const keys = [...(await filedPages(storage)), OPEN_PAGE];
    const pages = await Promise.all(keys.map((key) => readPage(storage, key)));
    return latestOfEach(pages.flat());
}

export async function keepDeletions(
    storage: KeyValueStorage,
    changes: Change[],
): Promise<void> {
    const added = changes.flatMap(
        ({ table, deleted, row: { id, updatedAt } }) =>
            deleted && isTableName(table)
                ? { table, row: { id, updatedAt }, deleted }
                : [],
    );
    if (added.length === 0) return;
    const earlier = await readPage(storage, OPEN_PAGE);
    const all = latestOfEach([...earlier, ...added]);
    const isFiled =
        all.length > PAGE_SIZE && (await fileAway(storage, earlier));
    await storage.setItem(OPEN_PAGE, JSON.stringify(isFiled ? added : all));
}
