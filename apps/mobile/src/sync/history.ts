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
import { NEAR, type RecordStore } from '@/database/store';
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

/** Those that the checklist and `startup/reminderRecords` wait for. */
const FOR_REMINDERS: TableName[] = [
    'plan-revisions',
    'dose-events',
    'supplies',
    'stays',
    'prescriptions',
    'visits',
    'measuring-plans',
];
/** A sensor's readings can take minutes, so nothing waits behind them. */
const LATER_STAGES: TableName[][] = [
    TABLE_NAMES.filter((table) => table !== 'vitals'),
    ['vitals'],
];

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

/** Stores tables from a month on. False if the server was restored meanwhile. */
async function loadTables(
    store: RecordStore,
    transport: Transport,
    tables: TableName[],
    update: Partial<ManifestData> & { cursor: string; keptFrom: string },
): Promise<boolean> {
    const { cursor: before } = store.manifest.data;
    const { keptFrom, cursor } = update;
    const from = startOfMonth(keptFrom);
    const chunks = await fetchChunks(transport, tables, { from });
    // Lists from a restored server may lack rows that are held only here.
    const check = { cursor, changes: [], holdsMore: true };
    if ((await transport.sync(check)).reload) return false;
    await store.atCursor(before, () => {
        // Months that were dropped meanwhile stay dropped.
        const { keptFrom: _month, ...rest } = update;
        return store.replica.write(chunks, update.sizes ? update : rest);
    });
    return true;
}

/**
 * Replaces what is stored. A new device takes only what its checklist and
 * reminders need, and one that is in use all that its screens open with.
 */
export async function loadAfresh(
    store: RecordStore,
    transport: Transport,
    { cursor, serverTime }: SyncAnswer,
): Promise<void> {
    const { tables: loaded } = store.manifest.data;
    const span = loaded.length > 0 ? RECENT : NEAR;
    // The device's clock may be years off, and not yet corrected.
    const keptFrom = monthAt(Date.parse(serverTime) - span);
    const tables = TABLE_NAMES.filter(
        (table) => loaded.includes(table) || FOR_REMINDERS.includes(table),
    );
    const fresh = { cursor, keptFrom, tables, full: false, sizes: {} };
    await loadTables(store, transport, tables, fresh);
}

/**
 * Adds the tables that a first sync or an upgrade has left to load, and keeps
 * each stage that arrives. False if the server was restored meanwhile.
 */
export async function loadMissingTables(
    store: RecordStore,
    transport: Transport,
    onStored: () => void,
): Promise<boolean> {
    for (const stage of LATER_STAGES) {
        const { cursor, keptFrom, tables: loaded } = store.manifest.data;
        const missing = stage.filter((table) => !loaded.includes(table));
        if (!cursor || !keptFrom || missing.length === 0) continue;
        const update = { cursor, keptFrom, tables: [...loaded, ...missing] };
        if (!(await loadTables(store, transport, missing, update)))
            return false;
        onStored();
    }
    return true;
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
