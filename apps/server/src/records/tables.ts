import { TABLE_NAMES, TABLES, type TableName } from '@medication-reminder/core';
import { sql } from 'drizzle-orm';
import {
    bigint,
    index,
    json,
    pgPolicy,
    pgTable,
    primaryKey,
    uuid,
    type PgTable,
} from 'drizzle-orm/pg-core';
import { toAccount, userIsPatient } from '../accounts/tables';
import { instant } from '../db/columns';
import { currentUserId, userRole as to } from '../db/roles';
import { patientsSharing } from '../sharing/tables';

const isOwn = sql`owner_id = ${currentUserId}`;
const mayWrite = sql`${isOwn} and ${userIsPatient}`;

/**
 * A write raises `seq` first and holds this row's lock until it commits, so
 * one owner's rows are numbered in commit order.
 */
export const syncStates = pgTable(
    'sync_states',
    {
        ownerId: uuid()
            .primaryKey()
            .references(...toAccount),
        seq: bigint({ mode: 'number' }).notNull().default(0),
        lastSyncAt: instant(),
    },
    () => [
        pgPolicy('read_own', { for: 'select', to, using: isOwn }),
        pgPolicy('add_own', { for: 'insert', to, withCheck: mayWrite }),
        pgPolicy('edit_own', { for: 'update', to, using: mayWrite }),
    ],
);

function recordTable(name: TableName): PgTable {
    const { scope, timeField } = TABLES[name];
    const sqlName = name.replaceAll('-', '_');
    const mayRead = scope
        ? sql`${isOwn} or (data is not null and owner_id in ${patientsSharing(scope)})`
        : isOwn;
    return pgTable(
        sqlName,
        {
            ownerId: uuid()
                .notNull()
                .references(...toAccount),
            id: uuid().notNull(),
            updatedAt: instant().notNull(),
            seq: bigint({ mode: 'number' }).notNull(),
            /** The row's time field, if its table has one. */
            at: instant(),
            /** The row as the API gives it. Null marks a deleted row. */
            data: json(),
        },
        (table) => [
            primaryKey({ columns: [table.ownerId, table.id] }),
            index(`${sqlName}_by_seq`).on(table.ownerId, table.seq),
            ...(timeField
                ? [index(`${sqlName}_by_time`).on(table.ownerId, table.at)]
                : []),
            pgPolicy('read', { for: 'select', to, using: mayRead }),
            pgPolicy('add_own', { for: 'insert', to, withCheck: mayWrite }),
            pgPolicy('edit_own', { for: 'update', to, using: mayWrite }),
        ],
    );
}

export const recordTables = Object.fromEntries(
    TABLE_NAMES.map((name) => [name, recordTable(name)]),
) as Record<TableName, PgTable>;
