import {
    CLOCK_TOLERANCE,
    definitionOf,
    LIMITS,
    STAMP_SLACK,
    timeOfRow,
    withNeeds,
    type AnyRow,
    type TableName,
} from '@medication-reminder/core';
import { sql } from 'drizzle-orm';
import type { Queries } from '../db/access';
import { prepare } from '../db/statements';
import {
    isAlwaysCounted,
    REFUSED,
    requireAllWritten,
    type Written,
} from './limits';
import { tablesWhere } from './tables';

/** A change whose row has passed its table's schema. */
export interface Write {
    table: TableName;
    row: AnyRow;
    deleted?: boolean;
}

/** Its text is built once, which spares each request the query builder. */
export interface PlainStatement {
    text: string;
    values: unknown[];
}

export const NO_TIME = new Date(0).toISOString();

/** The later stamp wins; on a tie a delete, and then the greater text. */
function rank(row: string): string {
    return `(${row}.updated_at, ${row}.data is null, ${row}.data::text collate "C")`;
}

const { text: WRITE } = prepare(sql`
    with state as (
        insert into sync_states as old (owner_id, seq, last_sync_at, kilobytes)
        values ($1, $2, $3, octet_length($4::json::text) / ${sql.raw(String(LIMITS.rowBytes))})
        on conflict (owner_id) do update set
            seq = old.seq + excluded.seq,
            kilobytes = old.kilobytes + excluded.kilobytes,
            last_sync_at = coalesce(excluded.last_sync_at, old.last_sync_at)
        returning seq, ${sql.raw(REFUSED)} as refused
    ), written as (
        insert into records as stored
            (owner_id, table_name, id, updated_at, seq, at, data)
        select distinct on (table_name, id)
            $1, table_name, id, updated_at, state.seq - from_end, at, data
        from state, json_to_recordset($4) as sent (
            table_name text, id uuid, updated_at timestamptz,
            from_end int, at timestamptz, data json)
        where refused is null or not refused ? (table_name || ' ' || id)
        order by table_name, id, ${sql.raw(rank('sent'))} desc
        on conflict (owner_id, table_name, id) do update set
            updated_at = excluded.updated_at,
            seq = excluded.seq,
            at = excluded.at,
            moved = stored.moved or stored.at is distinct from excluded.at,
            data = excluded.data
        where stored.table_name not in ${tablesWhere((table) => !!table.immutable)}
            and ${sql.raw(rank('excluded'))} > ${sql.raw(rank('stored'))}
    )
    select refused from state`);

/** Why a row that fits its schema is refused all the same, if it is. */
export function refusalOf(
    { table, row, deleted }: Write,
    now: Date,
): string | undefined {
    const { pastOnly, immutable } = definitionOf(table);
    if (deleted) return immutable ? 'immutable' : undefined;
    const time = pastOnly ? Date.parse(timeOfRow(table, row) ?? '') : 0;
    return time > now.getTime() + CLOCK_TOLERANCE ? 'in_future' : undefined;
}

/** A stamp from the future would win against every honest edit until then. */
export function honestStamp(updatedAt: string, now: Date): string {
    const isAhead = Date.parse(updatedAt) > now.getTime() + STAMP_SLACK;
    return isAhead ? now.toISOString() : updatedAt;
}

/**
 * The one way in which records are written. `caughtUp` says that the writer
 * holds nothing more, which makes `now` the patient's last sync.
 */
export function writeStatement(
    ownerId: string,
    writes: Write[],
    { now, caughtUp = true }: { now: Date; caughtUp?: boolean },
): PlainStatement {
    const sent = writes.map(({ table, row, deleted }, index) => {
        const updatedAt = honestStamp(row.updatedAt, now);
        return {
            table_name: table,
            id: row.id,
            updated_at: updatedAt,
            from_end: writes.length - 1 - index,
            at: deleted ? null : (timeOfRow(table, row) ?? NO_TIME),
            // After a spread, V8 would make a new hidden class for every row.
            data: deleted
                ? null
                : Object.assign({}, withNeeds(table, row), {
                      updatedAt,
                      profileId: ownerId,
                  }),
        };
    });
    const lastSyncAt = caughtUp ? now.toISOString() : null;
    return {
        text: WRITE,
        values: [
            ownerId,
            sent.length,
            lastSyncAt,
            JSON.stringify(sent),
            writes.some(({ table }) => isAlwaysCounted(table)),
        ],
    };
}

/** Throws if a row meets a limit. Outside a transaction the others stay written. */
export async function writeRecords(
    db: Queries,
    ownerId: string,
    writes: Write[],
    now: Date,
): Promise<void> {
    const [[written]] = await db.run<[[Written]]>(
        writeStatement(ownerId, writes, { now }),
    );
    requireAllWritten(written);
}
