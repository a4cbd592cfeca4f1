import {
    SCOPES,
    TABLE_NAMES,
    TABLES,
    type TableDefinition,
} from '@medication-reminder/core';
import { sql, type SQL } from 'drizzle-orm';
import {
    bigint,
    boolean,
    index,
    json,
    jsonb,
    pgPolicy,
    pgTable,
    primaryKey,
    text,
    uuid,
} from 'drizzle-orm/pg-core';
import { toAccount, userIsPatient } from '../accounts/tables';
import { instant } from '../db/columns';
import { currentUserId, userRole as to } from '../db/roles';

const isOwn = sql`owner_id = ${currentUserId}`;
/** A patient stays one, so only adding a row needs the check. */
const mayAdd = sql`${isOwn} and ${userIsPatient}`;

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
        /** With `seq`, at least what all writes so far count against the limits. */
        kilobytes: bigint({ mode: 'number' }).notNull().default(0),
        /** What is stored, in each table whose writes `rows_past_limits` checks. */
        sizes: jsonb().notNull().default({}),
    },
    () => [
        pgPolicy('read_own', { for: 'select', to, using: isOwn }),
        pgPolicy('add_own', { for: 'insert', to, withCheck: mayAdd }),
        pgPolicy('edit_own', { for: 'update', to, using: isOwn }),
    ],
);

/** A SQL list of the registry's tables that meet the test. */
export function tablesWhere(test: (table: TableDefinition) => boolean): SQL {
    const names = TABLE_NAMES.filter((name) => test(TABLES[name]));
    return sql.raw(`(${names.map((name) => `'${name}'`).join(', ')})`);
}

// The subquery makes each scope one look-up per statement, and only if needed.
const isShared = sql.join(
    SCOPES.map(
        (scope) =>
            sql`table_name in ${tablesWhere((table) => table.scope === scope)} and owner_id = any ((select patients_sharing(${sql.raw(`'${scope}'`)}))::uuid[])`,
    ),
    sql` or `,
);

/** Too long for an index entry, as with a note of hundreds of characters. */
export const IS_LONG = 'octet_length(data::text) > 1000';

/**
 * The rows of every table in the core's registry. The server filters them by
 * owner and time alone, so one shape serves all, and a batch is one statement.
 */
export const records = pgTable(
    'records',
    {
        ownerId: uuid()
            .notNull()
            .references(...toAccount),
        id: uuid().notNull(),
        updatedAt: instant().notNull(),
        seq: bigint({ mode: 'number' }).notNull(),
        /** The row's time field, or 1970 in a table without one. */
        at: instant(),
        /** `at` has changed, so a device may hold the row in another month. */
        moved: boolean().notNull().default(false),
        tableName: text().notNull(),
        /** As the API gives it. Null, as is `at`, once the row is deleted. */
        data: json(),
    },
    ({ ownerId, tableName, id, seq, at }) => [
        primaryKey({ columns: [ownerId, tableName, id] }),
        index('records_by_seq').on(ownerId, seq),
        // functions.sql has its twin for the other rows.
        index('long_records_by_time')
            .on(ownerId, tableName, at, id)
            .where(sql.raw(IS_LONG)),
        pgPolicy('read', {
            for: 'select',
            to,
            using: sql`${isOwn} or (data is not null and (${isShared}))`,
        }),
        pgPolicy('add_own', { for: 'insert', to, withCheck: mayAdd }),
        pgPolicy('edit_own', { for: 'update', to, using: isOwn }),
    ],
);

/** Who has read a patient's records: one line per viewer, scope and hour. */
export const accessLog = pgTable(
    'access_log',
    {
        patientId: uuid()
            .notNull()
            .references(...toAccount),
        viewerId: uuid()
            .notNull()
            .references(...toAccount),
        scope: text({ enum: SCOPES }).notNull(),
        hour: instant().notNull(),
        /** The first read in that hour. */
        readAt: instant().notNull(),
    },
    ({ patientId, viewerId, scope, hour }) => [
        primaryKey({ columns: [patientId, hour, viewerId, scope] }),
        index('access_log_by_viewer').on(viewerId),
        pgPolicy('read_own', {
            for: 'select',
            to,
            using: sql`patient_id = ${currentUserId}`,
        }),
        pgPolicy('add_own_reads', {
            for: 'insert',
            to,
            withCheck: sql`viewer_id = ${currentUserId} and patient_id = any (patients_sharing(scope))`,
        }),
    ],
);
