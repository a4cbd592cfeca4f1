import type { Change, SyncAnswer, TableName } from '@medication-reminder/core';
import type { Provisional } from './clock';
import type { KeyValueStorage } from './ports';

export interface QueuedChange extends Change {
    table: TableName;
    /** Not sent until the clock has been checked and its stamp is final. */
    provisional?: Provisional;
    /** Why the server refused it. It stays until retried or discarded. */
    refusal?: string;
}

const PREFIX = 'outbox/';

export function identityOf({
    table,
    row,
}: {
    table: string;
    row: { id: string };
}): string {
    return `${table}/${row.id}`;
}

function indexed(
    byRow: Map<string, QueuedChange>,
    changes: readonly QueuedChange[],
): Map<string, QueuedChange> {
    for (const change of changes) byRow.set(identityOf(change), change);
    return byRow;
}

/**
 * Writes that the server has not confirmed, oldest first. Each save is one
 * value under a key of its own, so it is atomic and rewrites nothing.
 */
export class Outbox {
    private saves = new Map<string, QueuedChange[]>();
    // An import queues tens of thousands, and these are read after every task.
    private flat?: QueuedChange[];
    private byRow?: Map<string, QueuedChange>;
    private lastOfEach?: QueuedChange[];

    constructor(
        private readonly storage: KeyValueStorage,
        private readonly onChange: (table: TableName) => void,
    ) {}

    /** The same array while the queue is unchanged. */
    get changes(): readonly QueuedChange[] {
        return (this.flat ??= ([] as QueuedChange[]).concat(
            ...this.saves.values(),
        ));
    }

    get waiting(): QueuedChange[] {
        return this.changes.filter(({ refusal }) => !refusal);
    }

    /** The last change of each row, which is what the person sees. */
    get latest(): readonly QueuedChange[] {
        return (this.lastOfEach ??= [...this.rows.values()]);
    }

    /** The same, by `identityOf`. */
    get rows(): ReadonlyMap<string, QueuedChange> {
        return (this.byRow ??= indexed(new Map(), this.changes));
    }

    /** Picks up the saves of another tab, or of the last launch. */
    async refresh({ rewritten }: { rewritten: boolean }): Promise<void> {
        const keys = await this.storage.getAllKeys();
        const read = async (key: string): Promise<[string, QueuedChange[]]> => [
            key,
            (rewritten ? undefined : this.saves.get(key)) ??
                JSON.parse((await this.storage.getItem(key)) ?? '[]'),
        ];
        const own = keys.filter((key) => key.startsWith(PREFIX)).sort();
        const saves = new Map(await Promise.all(own.map(read)));
        for (const key of new Set([...this.saves.keys(), ...saves.keys()])) {
            if (this.saves.get(key) === saves.get(key)) continue;
            this.announce(this.saves.get(key));
            this.announce(saves.get(key));
        }
        this.saves = saves;
    }

    async add(changes: QueuedChange[]): Promise<void> {
        const last = [...this.saves.keys()].at(-1) ?? PREFIX;
        const number = Number.parseInt(last.slice(PREFIX.length), 10) || 0;
        // A browser may show one tab another's newest key a moment late.
        const suffix = Math.random().toString(36).slice(2, 8);
        const key = `${PREFIX}${String(number + 1).padStart(9, '0')}-${suffix}`;
        await this.storage.setItem(key, JSON.stringify(changes));
        this.saves.set(key, changes);
        const { byRow } = this;
        this.announce(changes);
        this.byRow = byRow && indexed(byRow, changes);
    }

    /** Removes what the server has applied, and marks what it has refused. */
    acknowledge(
        batch: QueuedChange[],
        refused: SyncAnswer['refused'],
    ): Promise<void> {
        const reasons = new Map(refused.map((r) => [r.index, r.reason]));
        const lastSent = new Map(
            batch.map((change, index) => [
                identityOf(change),
                { stamp: change.row.updatedAt, refusal: reasons.get(index) },
            ]),
        );
        const sentIds = new Set(batch.map(({ row }) => row.id));
        return this.rewrite((change) => {
            if (!sentIds.has(change.row.id)) return change;
            const sent = lastSent.get(identityOf(change));
            const stamp = change.row.updatedAt;
            if (!sent || change.provisional || stamp > sent.stamp)
                return change;
            // A later edit of a row also replaces one that was refused.
            const { refusal } = sent;
            return refusal && stamp === sent.stamp
                ? { ...change, refusal }
                : null;
        });
    }

    /** Replaces each change by what `revise` returns; null removes it. */
    async rewrite(
        revise: (change: QueuedChange) => QueuedChange | null,
    ): Promise<void> {
        for (const [key, before] of this.saves) {
            const revised = before.map(revise);
            // A save that was cut short may have left an empty one.
            const isSame = revised.every((change, i) => change === before[i]);
            if (isSame && before.length > 0) continue;
            const after = revised.filter((change) => change !== null);
            if (after.length > 0) {
                await this.storage.setItem(key, JSON.stringify(after));
                this.saves.set(key, after);
            } else {
                await this.storage.removeItem(key);
                this.saves.delete(key);
            }
            this.announce(before);
        }
    }

    private announce(changes: QueuedChange[] = []): void {
        this.flat = this.byRow = this.lastOfEach = undefined;
        for (const { table } of changes) this.onChange(table);
    }
}
