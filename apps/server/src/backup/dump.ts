import { sql } from 'drizzle-orm';
import type { Queries } from '../db/access';
import {
    appliedMigrations,
    applyMigrations,
    readMigrations,
    requireKnown,
    type AppliedMigration,
} from '../db/migrate';
import { StartupError } from '../startupError';
import type { Origin } from './coverage';

// A dump is lines of text, the same for both engines: a JSON header, then
// `<table> <JSON array of rows>` as often as needed, then `end`.

const FORMAT = 'medication-reminder backup 1';
const END = 'end';
const ROWS_PER_LINE = 2000;

interface Header {
    format: string;
    migrations: AppliedMigration[];
    /** Older backups lack it. */
    origin?: Origin;
}

/** Each table comes after those that its foreign keys point to. */
async function tablesInOrder(tx: Queries): Promise<string[]> {
    const [tables] = await tx.run<[{ name: string; parents: string[] }[]]>(sql`
        select tablename::text as name, array(
            select confrelid::regclass::text from pg_constraint
            where conrelid = tablename::text::regclass
                and contype = 'f' and confrelid <> conrelid
        ) as parents
        from pg_tables
        where schemaname = 'public' and tableowner = current_user
            and tablename <> 'schema_migrations'
        order by 1`);
    const ordered = new Set<string>();
    const add = (name: string): void => {
        tables.find((table) => table.name === name)?.parents.forEach(add);
        ordered.add(name);
    };
    tables.forEach(({ name }) => add(name));
    return [...ordered];
}

/** Node 24 also ends a line at Unicode's separators, which a note may hold. */
function onOneLine(json: string): string {
    // In JSON a raw line break can only be spacing.
    return json
        .replace(/[\r\n]/g, ' ')
        .replaceAll('\u2028', '\\u2028')
        .replaceAll('\u2029', '\\u2029');
}

/** `tx` must be a snapshot, so that all tables are of one moment. */
export async function* dumpLines(
    tx: Queries,
    origin: Origin,
): AsyncGenerator<string> {
    const header: Header = {
        format: FORMAT,
        migrations: await appliedMigrations(tx),
        origin,
    };
    yield `${JSON.stringify(header)}\n`;
    for (const table of await tablesInOrder(tx)) {
        await tx.script(
            `declare dumped cursor for select to_json(t)::text as row from "${table}" t`,
        );
        for (;;) {
            const rows = await tx.script(`fetch ${ROWS_PER_LINE} from dumped`);
            if (rows.length === 0) break;
            const json = rows.map(({ row }) => row).join();
            yield `${table} [${onOneLine(json)}]\n`;
        }
        await tx.script('close dumped');
    }
    yield `${END}\n`;
}

const notABackup = (): StartupError =>
    new StartupError('That is not a whole backup. Nothing was changed.');

function readHeader(line = ''): Header {
    if (!line.startsWith(`{"format":"${FORMAT}"`)) throw notABackup();
    return JSON.parse(line) as Header;
}

/** Leaves the empty tables of the release that made the dump. */
async function rebuildSchema(
    tx: Queries,
    { migrations }: Header,
): Promise<string[]> {
    requireKnown(migrations, 'The backup');

    const quoted = (names: string[]): string => `"${names.join('", "')}"`;
    await tx.script(`drop table ${quoted(await tablesInOrder(tx))} cascade`);
    const functions = await tx.script(
        'select oid::regprocedure::text as name from pg_proc where proowner = current_user::text::regrole',
    );
    for (const { name } of functions)
        await tx.script(`drop function if exists ${name} cascade`);
    await tx.script('delete from schema_migrations');
    await applyMigrations(tx, readMigrations().slice(0, migrations.length));

    const tables = await tablesInOrder(tx);
    await tx.script(`truncate ${quoted(tables)}`);
    return tables;
}

/** Replaces everything with the dump, and migrates it to this release. */
export async function loadDump(
    tx: Queries,
    lines: AsyncIterableIterator<string>,
): Promise<Origin | undefined> {
    const header = readHeader((await lines.next()).value);
    const tables = await rebuildSchema(tx, header);
    // Triggers would take a restored row for an edit, and undo an approval.
    const setTriggers = (state: string): Promise<unknown> =>
        tx.script(
            tables
                .map((table) => `alter table "${table}" ${state} trigger user`)
                .join(';'),
        );

    await setTriggers('disable');
    let ended = false;
    for await (const line of lines) {
        ended = line === END;
        if (ended) continue;
        const table = line.slice(0, line.indexOf(' '));
        if (!tables.includes(table)) throw notABackup();
        await tx.run({
            text: `insert into "${table}" select * from json_populate_recordset(null::"${table}", $1)`,
            values: [line.slice(table.length)],
        });
    }
    if (!ended) throw notABackup();
    await setTriggers('enable');
    await applyMigrations(tx, readMigrations());
    return header.origin;
}
