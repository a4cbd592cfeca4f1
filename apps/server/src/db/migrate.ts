import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import type { Pool } from 'pg';
import { StartupError } from '../startupError';
import { ownerRole, ROLES } from './roles';

export const MIGRATIONS = new URL('migrations/', import.meta.url);

interface Migration {
    name: string;
    hash: string;
    text: string;
}

export function readMigrations(): Migration[] {
    return readdirSync(MIGRATIONS)
        .filter((name) => name.endsWith('.sql'))
        .sort()
        .map((name) => {
            const text = readFileSync(new URL(name, MIGRATIONS), 'utf8');
            const hash = createHash('sha256')
                .update(text.replaceAll('\r\n', '\n'))
                .digest('hex');
            return { name, hash, text };
        });
}

// Roles belong to the whole cluster, so they may be there already, and a login
// that was given them beforehand needs no right of its own.
export const ENSURE_ROLES = `
    do $$
    declare
        name text;
    begin
        foreach name in array '{${ROLES.map((role) => role.name)}}'::text[] loop
            begin
                if to_regrole(name) is null then
                    execute format('create role %I', name);
                    execute format('grant %I to session_user', name);
                elsif not pg_has_role(name, 'member') then
                    execute format('grant %I to session_user', name);
                end if;
            exception when duplicate_object or unique_violation then
                null;
            end;
        end loop;
        if not has_schema_privilege('${ownerRole.name}', 'public', 'create') then
            grant create on schema public to ${ownerRole.name};
        end if;
    end $$`;

const BEGIN = `
    begin;
    set local statement_timeout = 0;
    select pg_advisory_xact_lock(hashtext('medication-reminder migrations'));
    ${ENSURE_ROLES};
    set local role ${ownerRole.name};
    do $$ begin
        if to_regclass('schema_migrations') is null then
            create table schema_migrations (name text primary key, hash text not null);
            alter table schema_migrations enable row level security;
        end if;
    end $$`;

/** One transaction under a lock: all or nothing, and one process at a time. */
export async function migrate(pool: Pool): Promise<void> {
    const known = readMigrations();
    const client = await pool.connect();
    try {
        await client.query(BEGIN);
        const { rows: applied } = await client.query<Omit<Migration, 'text'>>(
            'select name, hash from schema_migrations order by name',
        );
        const foreign = applied.find(({ hash }, i) => hash !== known[i]?.hash);
        if (foreign)
            throw new StartupError(
                `The database was made by a newer or different release (migration ${foreign.name}). Run that release, or use another DATA_DIR or DATABASE_URL.`,
            );
        for (const { name, hash, text } of known.slice(applied.length)) {
            await client.query(text);
            await client.query(
                'insert into schema_migrations values ($1, $2)',
                [name, hash],
            );
        }
        await client.query('commit');
    } catch (error) {
        await client.query('rollback');
        throw error;
    } finally {
        client.release();
    }
}
