import {
    chunkOfRow,
    FIRST_MONTH,
    monthAt,
    MONTHLY_TABLES,
    monthOfChunk,
    shiftMonth,
    startOfMonth,
} from '@/database/chunks';
import type { ManifestData } from '@/database/manifest';
import type { Chunks } from '@/database/replica';
import type { RecordStore } from '@/database/store';
import {
    DAY,
    gatherBy,
    TABLE_NAMES,
    TABLES,
    type InstantRange,
    type SyncAnswer,
    type TableName,
} from '@medication-reminder/core';
import type { Transport } from './transport';

// Loading through the list routes. The engine never runs these beside a pull,
// so a list is at least as new as the cursor and later pulls only move it on.

/** Enough for the longest table that a screen opens with. */
const RECENT = 92 * DAY;
const MONTHS_PER_STEP = 3;

async function fetchChunks(
    transport: Transport,
    tables: TableName[],
    range: Partial<InstantRange>,
): Promise<Chunks> {
    const fetched = await Promise.all(
        tables.map(async (table) => {
            const within = TABLES[table].monthly ? range : {};
            const rows = await transport.list(table, within);
            return [...gatherBy(rows, (row) => chunkOfRow(table, row))];
        }),
    );
    return new Map(fetched.flat());
}

/**
 * Replaces what is stored by the small tables and the recent months. A sensor's
 * readings can take minutes, so a device without any stores the rest first.
 */
export async function loadRecent(
    store: RecordStore,
    transport: Transport,
    { cursor, serverTime }: SyncAnswer,
    onStored: () => void,
): Promise<void> {
    const { cursor: before, tables: loaded } = store.manifest.data;
    // The device's clock may be years off, and not yet corrected.
    const keptFrom = monthAt(Date.parse(serverTime) - RECENT);
    const from = startOfMonth(keptFrom);

    async function load(
        tables: TableName[],
        since: string | null,
        update: Partial<ManifestData>,
    ): Promise<boolean> {
        const chunks = await fetchChunks(transport, tables, { from });
        // Lists from a server restored meanwhile may lack rows held only here.
        const check = { cursor, changes: [], holdsMore: true };
        if ((await transport.sync(check)).reload) return false;
        await store.atCursor(since, () => store.replica.write(chunks, update));
        onStored();
        return true;
    }

    const waits = !loaded.includes('vitals');
    const tables = TABLE_NAMES.filter((table) => !waits || table !== 'vitals');
    const fresh = { cursor, keptFrom, tables, full: false, sizes: {} };
    if ((await load(tables, before, fresh)) && waits)
        await load(['vitals'], cursor, { tables: TABLE_NAMES });
}

/** Stores a few more old months. False once there is no more, or no room. */
export async function loadOlder(
    store: RecordStore,
    transport: Transport,
): Promise<boolean> {
    const { cursor, keptFrom, full } = await store.exclusively(
        () => store.manifest.data,
    );
    if (!keptFrom || keptFrom <= FIRST_MONTH || full) return false;
    const to = startOfMonth(keptFrom);
    let month = shiftMonth(keptFrom, -MONTHS_PER_STEP);
    const from = startOfMonth(month);
    let chunks = await fetchChunks(transport, MONTHLY_TABLES, { from, to });
    if (chunks.size === 0) {
        // Probably the start of the history, but a row can be dated any time.
        month = FIRST_MONTH;
        chunks = await fetchChunks(transport, MONTHLY_TABLES, { to });
    }
    await store.atCursor(cursor, async () => {
        // If months were dropped meanwhile, these would leave a gap.
        if (store.manifest.data.keptFrom === keptFrom)
            await store.replica.write(chunks, { keptFrom: month });
    });
    return true;
}

/** Fetches, into memory, the months of a range that the device lacks. */
export async function loadRange(
    store: RecordStore,
    transport: Transport,
    table: TableName,
    range?: InstantRange,
): Promise<void> {
    await store.readStored(table, range);
    const missing = store.missing(table, range);
    const months = missing.flatMap((chunk) => monthOfChunk(chunk) ?? []);
    const [first, last] = [months[0], months.at(-1)];
    if (!first || !last) return;
    const chunks = await fetchChunks(transport, [table], {
        from: startOfMonth(first),
        to: startOfMonth(shiftMonth(last, 1)),
    });
    await store.exclusively(() => {
        for (const chunk of missing)
            store.replica.remember(chunk, chunks.get(chunk) ?? []);
    });
}
