import { FIRST_MONTH } from '@/database/chunks';
import { isUsable } from '@/database/clock';
import { keepDeletions } from '@/database/deletions';
import type { QueuedChange } from '@/database/outbox';
import type { RecordStore } from '@/database/store';
import {
    FIRST_FORMAT,
    LIMITS,
    TABLE_NAMES,
    type Change,
    type InstantRange,
    type SyncAnswer,
    type TableName,
} from '@medication-reminder/core';
import { crossedMarks, isMark, type CrossedMark } from './crossedMarks';
import { loadAfresh, loadMissingTables, loadOlder, loadRange } from './history';
import type { Transport } from './transport';

interface Exchange extends SyncAnswer {
    /** The cursor that was sent. */
    since: string | null;
}

const WHOLE_HISTORY = { keptFrom: FIRST_MONTH, tables: TABLE_NAMES };

/** Pushes the outbox and pulls by cursor, the same way for every table. */
export class SyncEngine {
    private running: Promise<void> | null = null;
    private queued: Promise<void> | null = null;
    /** Loads whose tables may arrive before the sync that brings them ends. */
    private readonly waiting: (() => void)[] = [];

    constructor(
        private readonly store: RecordStore,
        private readonly transport: Transport,
        private readonly onCrossed?: (marks: CrossedMark[]) => void,
    ) {}

    /** Resolves once all that was saved before the call has been answered. */
    sync(): Promise<void> {
        this.queued ??= Promise.allSettled([this.running]).then(() => {
            this.queued = null;
            this.running = this.online(() => this.run()).finally(() => {
                this.running = null;
            });
            return this.running;
        });
        return this.queued;
    }

    /** Brings a range to hand, from storage or else from the server. */
    async load(table: TableName, range?: InstantRange): Promise<void> {
        const { store, transport } = this;
        await store.readStored(table, range);
        while (store.missing(table, range).length > 0) {
            if (store.manifest.data.tables.includes(table))
                await this.online(() =>
                    loadRange(store, transport, table, range),
                );
            else
                await Promise.race([
                    this.running ?? this.sync(),
                    new Promise<void>((wake) => this.waiting.push(wake)),
                ]);
        }
    }

    /** Stores older months step by step, so that a sync can come between. */
    async fillHistory(): Promise<void> {
        const { store, transport } = this;
        while (await this.online(() => loadOlder(store, transport)));
    }

    /** Sends rows as they are stamped, past the outbox, ignoring refusals. */
    offer(changes: QueuedChange[]): Promise<void> {
        return this.online(async () => {
            await this.store.exclusively(() => undefined);
            await this.sendInBatches(changes);
        });
    }

    /** For an account known to have no records, which then needs no network. */
    startEmpty(): Promise<void> {
        const { manifest, replica } = this.store;
        return this.store.exclusively(async () => {
            if (!manifest.data.keptFrom)
                await replica.write(new Map(), WHOLE_HISTORY);
        });
    }

    private online<Result>(task: () => Promise<Result>): Promise<Result> {
        const { platform, accountId } = this.store;
        return platform.withLock(`sync/${accountId}`, task);
    }

    private async run(): Promise<void> {
        try {
            await this.store.retryDue();
            await this.pushAndPull();
            while (this.store.outbox.waiting.length > 0) {
                this.requireCurrentServer();
                await this.pushAndPull();
            }
        } catch (error) {
            this.store.stamper.distrustClock();
            throw error;
        }
    }

    /** A server of the first format would store a row without its newer fields. */
    private get serverKeepsFields(): boolean {
        const { serverFormat = FIRST_FORMAT } = this.store.manifest.data;
        return serverFormat > FIRST_FORMAT;
    }

    private requireCurrentServer(): void {
        if (!this.serverKeepsFields)
            throw new Error('The server is older than this app');
    }

    private async pushAndPull(): Promise<void> {
        const { store } = this;
        const waiting = await store.exclusively(() => store.outbox.waiting);
        const batch = waiting
            .filter(({ provisional }) => !provisional && this.serverKeepsFields)
            .slice(0, LIMITS.batchRows);
        // A push would overwrite another device's mark before it was ever seen.
        if (this.onCrossed && batch.some(isMark))
            while (await this.absorb(await this.exchange([], true)));
        const holdsMore = waiting.length > batch.length;
        let answer = await this.exchange(batch, holdsMore);
        const { refused } = answer;
        // A sent change stays in the outbox until the pull has brought the row
        // that won. After a reload it is simply sent again.
        let reloaded = false;
        while (await this.absorb(answer)) {
            reloaded ||= answer.reload !== null;
            answer = await this.exchange([], holdsMore);
        }
        const lastSyncAt = answer.serverTime;
        await store.atCursor(answer.cursor, async () => {
            if (reloaded || batch.length === 0)
                return store.manifest.note({ lastSyncAt });
            await keepDeletions(store.storage, batch);
            await store.outbox.acknowledge(batch, refused);
            await store.manifest.commit({ lastSyncAt });
        });
    }

    private async exchange(
        batch: Change[],
        holdsMore: boolean,
    ): Promise<Exchange> {
        const { platform, manifest, stamper } = this.store;
        const { cursor } = manifest.data;
        const changes = batch.map(({ table, row, deleted }) => ({
            table,
            row,
            deleted,
        }));
        const sentAt = platform.now();
        const answer = await this.transport.sync({
            cursor,
            changes,
            holdsMore,
        });
        const serverTime = Date.parse(answer.serverTime);
        const sample = { sentAt, serverTime, receivedAt: platform.now() };
        const pulled = answer.changes.map(({ row }) => row);
        await this.store.atCursor(cursor, async () => {
            if (isUsable(sample)) await stamper.checkClock(sample, pulled);
            if (answer.format !== manifest.data.serverFormat)
                await manifest.note({ serverFormat: answer.format });
        });
        return { ...answer, since: cursor };
    }

    /** Stores what an answer brought. True while there is more to pull. */
    private async absorb(answer: Exchange): Promise<boolean> {
        const { store, transport } = this;
        const { since, cursor, changes, reload } = answer;
        const wakeLoads = (): void =>
            this.waiting.splice(0).forEach((wake) => wake());
        if (reload === 'restored') await this.sendEverything();
        if (reload) {
            await loadAfresh(store, transport, answer);
            wakeLoads();
            return true;
        }
        const update = since ? { cursor } : { cursor, ...WHOLE_HISTORY };
        const crossed = crossedMarks(store.outbox.waiting, changes);
        if (crossed.length > 0) this.onCrossed?.(crossed);
        if (cursor !== since)
            await store.atCursor(since, () =>
                store.replica.apply(changes, update),
            );
        if (answer.more) return true;
        return !(await loadMissingTables(store, transport, wakeLoads));
    }

    private async sendEverything(): Promise<void> {
        const { store } = this;
        const held = await store.exclusively(() => store.replica.asChanges());
        const refused = await this.sendInBatches(held);
        if (refused.length > 0)
            await store.exclusively(() => store.outbox.add(refused));
    }

    /** Gives the changes that were refused. */
    private async sendInBatches(
        changes: QueuedChange[],
    ): Promise<QueuedChange[]> {
        const refused: QueuedChange[] = [];
        if (!this.serverKeepsFields) await this.exchange([], true);
        this.requireCurrentServer();
        for (let sent = 0; sent < changes.length; sent += LIMITS.batchRows) {
            const batch = changes.slice(sent, sent + LIMITS.batchRows);
            const answer = await this.exchange(batch, true);
            for (const { index, reason } of answer.refused)
                refused.push({ ...batch[index]!, refusal: reason });
        }
        return refused;
    }
}
