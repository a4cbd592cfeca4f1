import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import type { Pool } from 'pg';
import { StartupError } from '../startupError';
import { Access, type Queries } from './access';
import { ownerRole, ROLES } from './roles';

export const MIGRATIONS = new URL('migrations/', import.meta.url);

export interface AppliedMigration {
    name: string;
    hash: string;
}

interface Migration extends AppliedMigration {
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

export const LOCK_SCHEMA = `
    set local statement_timeout = 0;
    select pg_advisory_xact_lock(hashtext('medication-reminder schema'))`;

const OPENING = `
    ${LOCK_SCHEMA};
    ${ENSURE_ROLES};
    set local role ${ownerRole.name};
    do $$ begin
        if to_regclass('schema_migrations') is null then
            create table schema_migrations (name text primary key, hash text not null);
            alter table schema_migrations enable row level security;
        end if;
    end $$`;

export async function appliedMigrations(
    tx: Queries,
): Promise<AppliedMigration[]> {
    const [applied] = await tx.run<[AppliedMigration[]]>({
        text: 'select name, hash from schema_migrations order by name',
    });
    return applied;
}

export function requireKnown(applied: AppliedMigration[], what: string): void {
    const known = readMigrations();
    const foreign = applied.find(({ hash }, i) => hash !== known[i]?.hash);
    if (foreign)
        throw new StartupError(
            `${what} was made by a newer or different release (migration ${foreign.name}), and only that release can open it.`,
        );
}

/** What a released migration leaves undone. It runs with that migration, and only then. */
const FOLLOW_UPS: Record<string, string> = {
    // The first release did not note who ended a grant, so none of those is news.
    '0001_second.sql':
        'update share_grants set acknowledged = true where revoked_at is not null',
};

/** Applies those of `migrations` that the database lacks. */
export async function applyMigrations(
    tx: Queries,
    migrations: Migration[],
): Promise<void> {
    const applied = await appliedMigrations(tx);
    requireKnown(applied, 'The database in DATA_DIR or DATABASE_URL');
    for (const { name, hash, text } of migrations.slice(applied.length)) {
        await tx.script(text);
        if (FOLLOW_UPS[name]) await tx.script(FOLLOW_UPS[name]);
        await tx.run({
            text: 'insert into schema_migrations values ($1, $2)',
            values: [name, hash],
        });
    }
}

/** One transaction under a lock: all or nothing, and one process at a time. */
export function migrate(pool: Pool): Promise<void> {
    return new Access(pool, []).transaction(async (tx) => {
        await tx.script(OPENING);
        await applyMigrations(tx, readMigrations());
    });
}
