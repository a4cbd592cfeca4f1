import type { Edit, RecordDraft } from '@/database/drafts';
import type { QueuedChange } from '@/database/outbox';
import type { RefusalChoice } from '@/database/store';
import { useRecordsState, type OpenRecords } from '@/stores/records';
import {
    TABLE_NAMES,
    type InstantRange,
    type Row,
    type RowDraft,
    type TableName,
} from '@medication-reminder/core';
import { ZodError } from 'zod';
import { syncNow } from './syncing';

/** Its reason is the schema's for an invalid row, or else `not_saved`. */
class SaveError extends Error {
    readonly reason: string;

    constructor(cause: unknown) {
        super('The record was not saved', { cause });
        const issue = cause instanceof ZodError ? cause.issues[0] : undefined;
        this.reason = issue?.message ?? 'not_saved';
    }
}

function openRecords(): OpenRecords {
    const { open } = useRecordsState.getState();
    if (!open) throw new Error('No patient is signed in');
    return open;
}

/**
 * Validates, stamps and stores up to 2,000 edits: all of them, or none and it
 * rejects. An edit with `deleted: true` removes its row.
 */
export async function saveRecords(
    edits: Edit[],
    { sync = true } = {},
): Promise<void> {
    try {
        await openRecords().store.save(edits);
    } catch (cause) {
        throw new SaveError(cause);
    }
    if (sync) void syncNow();
}

export function saveRecord<Table extends TableName>(
    table: Table,
    row: RowDraft<Table>,
): Promise<void> {
    return saveRecords([{ table, row } as RecordDraft]);
}

export function deleteRecord(table: TableName, id: string): Promise<void> {
    return saveRecords([{ table, row: { id }, deleted: true }]);
}

/**
 * Online only. The rows keep the stamps that they carry, so any later edit or
 * delete, from whichever device, wins over them.
 */
export async function offerRecords<Table extends TableName>(
    table: Table,
    rows: Row<Table>[],
): Promise<void> {
    await openRecords().engine.offer(rows.map((row) => ({ table, row })));
    await syncNow();
}

export async function resolveRefusal(
    refused: QueuedChange,
    choice: RefusalChoice,
): Promise<void> {
    await openRecords().store.resolveRefusal(refused, choice);
    await syncNow();
}

/** Never rejects. Unless `ready`, the rows are only those at hand. */
export async function readRecords<Table extends TableName>(
    table: Table,
    range?: InstantRange,
): Promise<{ rows: Row<Table>[]; status: 'ready' | 'unavailable' }> {
    const { open } = useRecordsState.getState();
    if (!open) return { rows: [], status: 'unavailable' };
    const { store, engine } = open;
    const isMissing = (): boolean => store.missing(table, range).length > 0;
    if (isMissing()) await engine.load(table, range).catch(() => undefined);
    return {
        rows: store.rows(table, range) as Row<Table>[],
        status: isMissing() ? 'unavailable' : 'ready',
    };
}

/** Hears of changes from any source, and of another account's records. */
export function onRecordsChanged(
    listener: (tables: TableName[]) => void,
): () => void {
    return useRecordsState.subscribe(({ open, versions }, before) => {
        const tables = TABLE_NAMES.filter(
            (table) =>
                open !== before.open ||
                versions[table] !== before.versions[table],
        );
        if (tables.length > 0) listener(tables);
    });
}
