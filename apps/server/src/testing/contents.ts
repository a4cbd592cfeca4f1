import { TABLE_NAMES, type TableName } from '@medication-reminder/core';
import type { Database } from '../db/database';
import { rowFor } from '../records/testing/rows';
import { succeeded, type Client } from './http';

/** Every row of every table that the database has, as JSON text. */
export async function contentsOf(db: Database) {
    const owner = db.privileged('operate');
    const tables = await owner.script(
        `select tablename from pg_tables where schemaname = 'public'`,
    );
    const contents: Record<string, string[]> = {};
    for (const { tablename } of tables) {
        const rows = await owner.script(
            `select to_json(t)::text as row from "${tablename}" t`,
        );
        contents[tablename] = rows.map(({ row }) => row).sort();
    }
    return contents;
}

/** Gives a patient one row in each table of the registry. */
export async function recordOneOfEach(patient: Client, at: Date) {
    const changes = TABLE_NAMES.map((table) => ({
        table,
        row: rowFor(table, at),
    }));
    const { refused, cursor } = await succeeded(
        patient.post('/sync', { cursor: null, changes }),
    );
    if (refused.length > 0) throw new Error(JSON.stringify(refused));
    const ids = Object.fromEntries(
        changes.map(({ table, row }) => [table, row.id]),
    );
    return { cursor: cursor as string, ids: ids as Record<TableName, string> };
}
