import { TABLE_NAMES, type TableName } from '@medication-reminder/core';
import type { Queries } from '../db/access';
import { readPages, type RowFilter } from './read';

/** All of a person's own rows by table, as JSON text. */
export async function exportRecords(
    db: Queries,
    ownerId: string,
    now: Date,
): Promise<string> {
    const pages = await readPages(
        { db, userId: ownerId, ownerId, now },
        ...TABLE_NAMES.map((table): [TableName, RowFilter] => [
            table,
            { all: true },
        ]),
    );
    const tables = pages.map(
        ({ items }, index) => `"${TABLE_NAMES[index]}":[${items}]`,
    );
    return `{${tables.join()}}`;
}
