import {
    firstRevision,
    maxRowsOf,
    medPlanSchema,
    timeOfRow,
    type AnyRow,
    type TableName,
} from '@medication-reminder/core';
import type { Database } from '../../db/database';
import { NO_TIME } from '../write';
import { planRow } from './rows';

export const EVERY_HOUR = Array.from(
    { length: 24 },
    (_, hour) => `${String(hour).padStart(2, '0')}:00`,
);

export function firstRevisionOf(at: string, fields = {}) {
    return firstRevision(medPlanSchema.parse(planRow(at, fields)));
}

/** Sets a table's count without storing the rows, which would take minutes. */
export async function pretendFull(
    db: Database,
    ownerId: string,
    table: TableName,
    room = 0,
) {
    await db.privileged('operate').run({
        text: `insert into sync_states (owner_id, kilobytes, sizes) values ($1, $2, $3)
            on conflict (owner_id) do update set kilobytes = $2, sizes = $3`,
        values: [
            ownerId,
            maxRowsOf(table),
            { [table]: maxRowsOf(table) - room },
        ],
    });
}

/** Stores copies of a row with ids of their own, as a release without limits did. */
export async function storeCopies(
    db: Database,
    ownerId: string,
    { table, row, count }: { table: TableName; row: AnyRow; count: number },
) {
    await db.privileged('operate').run({
        text: `
            with state as (
                insert into sync_states as old (owner_id, seq) values ($1, $2::int)
                on conflict (owner_id) do update set seq = old.seq + $2::int returning seq)
            insert into records (owner_id, table_name, id, updated_at, seq, at, data)
            select $1, $3, id, $4, seq - n + 1, $5, replace($6, $7, id::text)::json
            from state, (select n, gen_random_uuid() as id from generate_series(1, $2::int) as n) as copies`,
        values: [
            ownerId,
            count,
            table,
            row.updatedAt,
            timeOfRow(table, row) ?? NO_TIME,
            JSON.stringify({ ...row, profileId: ownerId }),
            row.id,
        ],
    });
}
