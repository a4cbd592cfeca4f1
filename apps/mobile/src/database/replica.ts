import {
    TABLE_NAMES,
    type AnyRow,
    type PulledChange,
    type TableName,
} from '@medication-reminder/core';
import {
    chunkOfRow,
    FIRST_MONTH,
    monthOfChunk,
    shiftMonth,
    tableOfChunk,
} from './chunks';
import { keepDeletions, readDeletions } from './deletions';
import type { Manifest, ManifestData } from './manifest';
import { identityOf, type QueuedChange } from './outbox';
import type { KeyValueStorage } from './ports';

export type Chunks = Map<string, AnyRow[]>;

/** Characters. Older months are kept while everything fits in this. */
const STORAGE_BUDGET = 2_000_000;
const MONTHS_ALWAYS_KEPT = 6;

const ROWS = 'rows/';

type Sizes = ManifestData['sizes'];

/** Those of the small tables, and of later months. */
function sizesAfter(month: string, sizes: Sizes): Sizes {
    return Object.fromEntries(
        Object.entries(sizes).filter(([chunk]) => {
            const own = monthOfChunk(chunk);
            return !own || own > month;
        }),
    );
}

/**
 * The rows that the server has confirmed. Recent months are stored and read
 * when first asked for; older ones are fetched and held in memory only.
 */
export class Replica {
    private readonly memory: Chunks = new Map();

    constructor(
        private readonly storage: KeyValueStorage,
        private readonly manifest: Manifest,
        private readonly onChange: (table: TableName) => void,
        private readonly thisMonth: () => string,
    ) {}

    /** Undefined while the chunk's rows are not at hand. */
    rowsOf(chunk: string): AnyRow[] | undefined {
        const isEmpty = this.isKept(chunk) && !this.manifest.data.sizes[chunk];
        return this.memory.get(chunk) ?? (isEmpty ? [] : undefined);
    }

    /** Looks among the rows that have been read. Gives them by `identityOf`. */
    find(
        wanted: { table: TableName; row: { id: string } }[],
    ): Map<string, AnyRow> {
        const found = new Map<string, AnyRow>();
        const ids = new Set(wanted.map(({ row }) => row.id));
        for (const [chunk, rows] of this.memory) {
            const table = tableOfChunk(chunk);
            if (!wanted.some((one) => one.table === table)) continue;
            for (const row of rows)
                if (ids.has(row.id)) found.set(identityOf({ table, row }), row);
        }
        return found;
    }

    async read(chunks: string[]): Promise<void> {
        for (const chunk of chunks) {
            if (this.memory.has(chunk) || !this.manifest.data.sizes[chunk])
                continue;
            const text = await this.storage.getItem(ROWS + chunk);
            const month = monthOfChunk(chunk);
            // A browser can lose its IndexedDB alone. The month is not empty.
            if (text === null && month) await this.dropThrough(month, false);
            else this.remember(chunk, JSON.parse(text ?? '[]'));
        }
    }

    /** Reads again what is in memory, after another tab has changed it. */
    async refresh(): Promise<void> {
        const chunks = [...this.memory.keys()];
        this.forget();
        await this.read(chunks);
    }

    remember(chunk: string, rows: AnyRow[]): void {
        this.memory.set(chunk, rows);
        this.onChange(tableOfChunk(chunk));
    }

    /** Everything stored, as changes to send to a restored server. */
    async asChanges(): Promise<QueuedChange[]> {
        await this.read(Object.keys(this.manifest.data.sizes));
        const rows = [...this.memory].flatMap(([chunk, rows]) =>
            rows.map((row) => ({ table: tableOfChunk(chunk), row })),
        );
        return [...rows, ...(await readDeletions(this.storage))];
    }

    async apply(
        changes: PulledChange[],
        update: Partial<ManifestData>,
    ): Promise<void> {
        const edited = new Map<string, Map<string, AnyRow>>();
        const open = async (chunk: string): Promise<Map<string, AnyRow>> => {
            await this.read([chunk]);
            const rows =
                edited.get(chunk) ??
                new Map(this.rowsOf(chunk)?.map((row) => [row.id, row]));
            edited.set(chunk, rows);
            return rows;
        };
        for (const table of TABLE_NAMES) {
            const own = changes.filter((change) => change.table === table);
            const gone = own.filter(({ deleted, moved }) => deleted || moved);
            const ids = new Set(gone.map(({ row }) => row.id));
            for (const chunk of await this.chunksHolding(table, ids)) {
                const rows = await open(chunk);
                ids.forEach((id) => rows.delete(id));
            }
            for (const { row } of own.filter(({ deleted }) => !deleted))
                (await open(chunkOfRow(table, row))).set(row.id, row);
        }
        await keepDeletions(this.storage, changes);
        const chunks: Chunks = new Map();
        for (const [chunk, rows] of edited)
            chunks.set(chunk, [...rows.values()]);
        await this.write(chunks, update);
    }

    /** Stores the kept chunks, then the manifest, and only then shows them. */
    async write(chunks: Chunks, update: Partial<ManifestData>): Promise<void> {
        const keptFrom = update.keptFrom ?? this.manifest.data.keptFrom;
        const sizes = { ...(update.sizes ?? this.manifest.data.sizes) };
        for (const [chunk, rows] of chunks) {
            if (!this.isKept(chunk, keptFrom)) continue;
            const text = JSON.stringify(rows);
            await this.storage.setItem(ROWS + chunk, text);
            sizes[chunk] = text.length;
        }
        await this.manifest.commit({ ...update, sizes });
        if (update.sizes) this.forget();
        if (update.keptFrom || update.tables)
            TABLE_NAMES.forEach(this.onChange);
        for (const [chunk, rows] of chunks)
            if (this.isKept(chunk) || this.memory.has(chunk))
                this.remember(chunk, rows);
        if (update.sizes) await this.removeUnlisted();
        await this.trim();
    }

    /** Drops the oldest months until the rest fit. */
    private async trim(): Promise<void> {
        const alwaysKept = shiftMonth(this.thisMonth(), -MONTHS_ALWAYS_KEPT);
        const { sizes } = this.manifest.data;
        const months = Object.keys(sizes).flatMap((c) => monthOfChunk(c) ?? []);
        let last = '';
        for (const month of [...new Set(months)].sort()) {
            const kept = Object.values(sizesAfter(last, sizes));
            const total = kept.reduce((sum, size) => sum + size, 0);
            if (total <= STORAGE_BUDGET || month >= alwaysKept) break;
            last = month;
        }
        if (last) await this.dropThrough(last, true);
    }

    /** Leaves this month and all before it to the server. */
    private async dropThrough(month: string, full: boolean): Promise<void> {
        const sizes = sizesAfter(month, this.manifest.data.sizes);
        const keptFrom = shiftMonth(month, 1);
        await this.manifest.commit({ keptFrom, sizes, full });
        TABLE_NAMES.forEach(this.onChange);
        await this.removeUnlisted();
    }

    private async removeUnlisted(): Promise<void> {
        const { sizes } = this.manifest.data;
        for (const key of await this.storage.getAllKeys())
            if (key.startsWith(ROWS) && !sizes[key.slice(ROWS.length)])
                await this.storage.removeItem(key);
    }

    private isKept(
        chunk: string,
        keptFrom = this.manifest.data.keptFrom,
    ): boolean {
        const month = monthOfChunk(chunk) ?? keptFrom ?? FIRST_MONTH;
        return keptFrom !== null && month >= keptFrom;
    }

    private forget(): void {
        this.memory.clear();
        TABLE_NAMES.forEach(this.onChange);
    }

    private async chunksHolding(
        table: TableName,
        ids: Set<string>,
    ): Promise<string[]> {
        if (ids.size === 0) return [];
        const isOwn = (chunk: string): boolean => tableOfChunk(chunk) === table;
        // Every month is searched, since a row that moved can be in two.
        for (const chunk of Object.keys(this.manifest.data.sizes)) {
            if (!isOwn(chunk) || this.memory.has(chunk)) continue;
            const text = await this.storage.getItem(ROWS + chunk);
            if ([...ids].some((id) => text?.includes(id)))
                await this.read([chunk]);
        }
        return [...this.memory.keys()].filter(
            (chunk) =>
                isOwn(chunk) &&
                this.rowsOf(chunk)?.some(({ id }) => ids.has(id)),
        );
    }
}
