import {
    DAY,
    TABLE_NAMES,
    TABLES,
    timeOfRow,
    type AnyRow,
    type InstantRange,
    type TableName,
} from '@medication-reminder/core';
import { accountStorage, storagePrefix } from './accountStorage';
import { chunksOfRange, monthAt } from './chunks';
import type { Edit } from './drafts';
import { Manifest } from './manifest';
import { identityOf, Outbox, type QueuedChange } from './outbox';
import type { KeyValueStorage, Platform } from './ports';
import { Replica } from './replica';
import { inRange, selectRows } from './selection';
import { Stamper } from './stamper';
import { wipeStorage } from './wipeStorage';

/** A save is one stored value, which is rewritten after each batch sent. */
export const MAX_ROWS_PER_SAVE = 2000;

/** How far around today Home and the reminders look at doses. */
export const NEAR = 9 * DAY;

export type RefusalChoice = 'retry' | 'discard';

/** One account's records: the server's rows, overlaid with the outbox. */
export class RecordStore {
    readonly storage: KeyValueStorage;
    readonly manifest: Manifest;
    readonly outbox: Outbox;
    readonly replica: Replica;
    readonly stamper: Stamper;

    private readonly changed = new Set<TableName>();
    private closed = false;
    /** A task failed half-way, so memory may differ from storage. */
    private stale = true;

    constructor(
        readonly accountId: string,
        readonly platform: Platform,
        /** Called after every task, with the tables that it changed. */
        private readonly onChange: (tables: TableName[]) => void,
    ) {
        const touch = (table: TableName): void => void this.changed.add(table);
        this.storage = accountStorage(platform.storage, accountId);
        this.manifest = new Manifest(this.storage);
        this.outbox = new Outbox(this.storage, touch);
        this.replica = new Replica(this.storage, this.manifest, touch, () =>
            monthAt(this.now()),
        );
        this.stamper = new Stamper(this);
    }

    /** The server's time, as best the device knows it. */
    now(): number {
        return this.platform.now() + this.manifest.data.clock.offset;
    }

    /** The rows at hand, which are all of them only if `missing` is empty. */
    rows(table: TableName, range?: InstantRange): AnyRow[] {
        const byId = new Map<string, AnyRow>();
        for (const chunk of chunksOfRange(table, range))
            for (const row of this.replica.rowsOf(chunk) ?? [])
                byId.set(row.id, row);
        const isInRange = inRange(table, range);
        for (const change of this.outbox.changes) {
            if (change.table !== table) continue;
            if (change.deleted || !isInRange(change.row))
                byId.delete(change.row.id);
            else byId.set(change.row.id, change.row);
        }
        return selectRows(table, byId.values(), range);
    }

    missing(table: TableName, range?: InstantRange): string[] {
        const isLoaded = this.manifest.data.tables.includes(table);
        return chunksOfRange(table, range).filter(
            (chunk) => !isLoaded || !this.replica.rowsOf(chunk),
        );
    }

    readStored(table: TableName, range?: InstantRange): Promise<void> {
        return this.exclusively(() =>
            this.replica.read(chunksOfRange(table, range)),
        );
    }

    /** What Home and the reminders open with, read in one turn at the lock. */
    readCurrent(): Promise<void> {
        const now = this.platform.now();
        const near = { from: new Date(now - NEAR), to: new Date(now + NEAR) };
        const chunks = TABLE_NAMES.filter(
            (table) => table === 'dose-events' || !TABLES[table].monthly,
        ).flatMap((table) => chunksOfRange(table, near));
        return this.exclusively(() => this.replica.read(chunks));
    }

    /** Validates, stamps and stores all of the edits, or none. */
    async save(edits: Edit[]): Promise<void> {
        if (edits.length > MAX_ROWS_PER_SAVE)
            throw new Error(`too_many:${MAX_ROWS_PER_SAVE}`);
        if (edits.length > 0)
            await this.exclusively(() =>
                this.outbox.add(this.stamper.stamp(edits)),
            );
    }

    /** Gives up the refused changes of one row, or queues them again. */
    resolveRefusal(row: QueuedChange, choice: RefusalChoice): Promise<void> {
        return this.resolveRefusals(
            (change) => identityOf(change) === identityOf(row),
            choice,
        );
    }

    /** What a fast clock dated ahead is queued again when its time has come. */
    retryDue(): Promise<void> {
        return this.resolveRefusals(
            ({ table, row, refusal }) =>
                refusal === 'in_future' &&
                Date.parse(timeOfRow(table, row) ?? '') <= this.now(),
            'retry',
        );
    }

    /** Every task that starts after this fails. */
    close(): void {
        this.closed = true;
    }

    wipe(): Promise<void> {
        this.close();
        return this.locked(() => wipeStorage(this.storage));
    }

    /** Runs a task as the only writer, on memory that matches the storage. */
    exclusively<Result>(task: () => Result | Promise<Result>): Promise<Result> {
        return this.locked(async () => {
            if (this.closed) throw new Error('The record store is closed');
            try {
                await this.refresh();
                return await task();
            } catch (error) {
                this.stale = true;
                throw error;
            } finally {
                const tables = TABLE_NAMES.filter((t) => this.changed.has(t));
                this.changed.clear();
                this.onChange(tables);
            }
        });
    }

    /** The same, unless another tab has wiped the records since `cursor`. */
    atCursor(cursor: string | null, task: () => Promise<void>): Promise<void> {
        return this.exclusively(() => {
            if (this.manifest.data.cursor !== cursor)
                throw new Error('The records were wiped');
            return task();
        });
    }

    private resolveRefusals(
        test: (change: QueuedChange) => boolean,
        choice: RefusalChoice,
    ): Promise<void> {
        const isMeant = (change: QueuedChange): boolean =>
            change.refusal !== undefined && test(change);
        return this.exclusively(async () => {
            if (!this.outbox.changes.some(isMeant)) return;
            await this.outbox.rewrite((change) => {
                if (!isMeant(change)) return change;
                return choice === 'retry'
                    ? { ...change, refusal: undefined }
                    : null;
            });
            await this.manifest.commit();
        });
    }

    private locked<Result>(task: () => Promise<Result>): Promise<Result> {
        return this.platform.withLock(storagePrefix(this.accountId), task);
    }

    private async refresh(): Promise<void> {
        const rewritten = (await this.manifest.refresh()) || this.stale;
        await this.outbox.refresh({ rewritten });
        if (rewritten) await this.replica.refresh();
        this.stale = false;
    }
}
