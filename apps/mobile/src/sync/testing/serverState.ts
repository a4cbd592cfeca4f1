import { LIMITS, type AnyRow, type TableName } from '@medication-reminder/core';
import type { TestServer } from '../../../../server/src/testing';

// Reads and sets the server's tables directly, which is far quicker than new
// accounts and whole backups, and does not rely on the routes under test.

const run = ({ db }: TestServer, ...statements: [string, ...unknown[]][]) =>
    db
        .privileged('operate')
        .run<any[][]>(
            ...statements.map(([text, ...values]) => ({ text, values })),
        );

export async function resetRecords(
    server: TestServer,
    accounts: string[],
    { longHistory }: { longHistory: boolean },
) {
    await run(
        server,
        ['delete from records'],
        ['delete from sign_ins'],
        ['delete from sync_states'],
        [
            'insert into sync_states (owner_id, seq) select unnest($1::uuid[]), $2',
            accounts,
            longHistory ? 2 * LIMITS.pageRows : 0,
        ],
    );
}

export async function takeBackup(server: TestServer): Promise<string> {
    const [rows] = await run(server, [
        `select json_build_object(
            'records', (select json_agg(records) from records),
            'states', (select json_agg(sync_states) from sync_states))::text as backup`,
    ]);
    return rows![0].backup;
}

export async function loadBackup(server: TestServer, backup: string) {
    const { records, states } = JSON.parse(backup);
    const load = (table: string, rows: unknown): [string, string] => [
        `insert into ${table} select * from json_populate_recordset(null::${table}, $1)`,
        JSON.stringify(rows ?? []),
    ];
    await run(
        server,
        ['delete from records'],
        ['delete from sync_states'],
        load('records', records),
        load('sync_states', states),
        ['update cursor_epoch set epoch = gen_random_uuid()'],
    );
}

export async function storedRows(
    server: TestServer,
    ownerId: string,
    table: TableName,
): Promise<AnyRow[]> {
    const [rows] = await run(server, [
        `select data::jsonb - 'profileId' as row from records
        where owner_id = $1 and table_name = $2 and data is not null order by at, id`,
        ownerId,
        table,
    ]);
    return rows!.map(({ row }) => row);
}
