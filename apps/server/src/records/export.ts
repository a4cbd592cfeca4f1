import { TABLE_NAMES, type TableName } from '@medication-reminder/core';
import type { Queries } from '../db/access';
import { readPages, rowsOf, type RowFilter } from './read';

/** All of a person's own rows, by table. */
export async function exportRecords(
    db: Queries,
    ownerId: string,
    now: Date,
): Promise<Record<string, object[]>> {
    const pages = await readPages(
        { db, userId: ownerId, ownerId, now },
        ...TABLE_NAMES.map((table): [TableName, RowFilter] => [
            table,
            { all: true },
        ]),
    );
    return Object.fromEntries(
        pages.map((page, index) => [TABLE_NAMES[index], rowsOf(page)]),
    );
}
