import { createHash, randomUUID } from 'node:crypto';
import {
    cpSync,
    existsSync,
    mkdirSync,
    mkdtempSync,
    renameSync,
} from 'node:fs';
import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import pg from 'pg';
import { ENSURE_ROLES, readMigrations } from '../db/migrate';
import { openDatabase } from '../db/open';
import { ownerRole, ROLES } from '../db/roles';
import { readSettings } from '../settings';

/** A superuser's address. When it is set, the tests run on PostgreSQL. */
export const POSTGRES_URL = process.env.TEST_DATABASE_URL || undefined;

export interface TestDatabase {
    /** The settings that lead a server to it. */
    env: { DATA_DIR: string } | { DATABASE_URL: string };
    remove(): Promise<void>;
}

const CACHE = fileURLToPath(
    new URL('../../../../node_modules/.cache/test-databases', import.meta.url),
);

/** Making a cluster takes seconds, so it is done once per schema and copied. */
async function migratedFolder(): Promise<string> {
    const schema = readMigrations().map(({ hash }) => hash);
    const name = createHash('sha256').update(schema.join()).digest('hex');
    const folder = join(CACHE, name.slice(0, 16));
    if (existsSync(folder)) return folder;

    mkdirSync(CACHE, { recursive: true });
    const draft = mkdtempSync(join(CACHE, 'draft-'));
    await (await openDatabase(readSettings({ DATA_DIR: draft }))).close();
    try {
        renameSync(draft, folder);
    } catch {
        // Another test process got there first.
        await rm(draft, { recursive: true });
    }
    return folder;
}

export async function embeddedTestDatabase(): Promise<TestDatabase> {
    const folder = mkdtempSync(join(tmpdir(), 'medication-reminder-'));
    cpSync(await migratedFolder(), folder, { recursive: true });
    return {
        env: { DATA_DIR: folder },
        remove: () => rm(folder, { recursive: true, force: true }),
    };
}

export async function asSuperuser(url: string, ...statements: string[]) {
    const client = new pg.Client(url);
    await client.connect();
    try {
        for (const statement of statements) await client.query(statement);
    } finally {
        await client.end();
    }
}

/** Its login inherits nothing, so a query that takes no role is refused. */
async function postgresTestDatabase(adminUrl: string): Promise<TestDatabase> {
    const name = `test_${randomUUID().replaceAll('-', '')}`;
    const password = randomUUID();
    await asSuperuser(
        adminUrl,
        ENSURE_ROLES,
        `create role ${name} login noinherit password '${password}' in role ${ROLES.map((role) => role.name)}`,
        `create database ${name} owner ${ownerRole.name} template template0 encoding 'UTF8'`,
    );
    const url = Object.assign(new URL(adminUrl), {
        username: name,
        password,
        pathname: name,
    });
    return {
        env: { DATABASE_URL: url.href },
        remove: () =>
            asSuperuser(
                adminUrl,
                `drop database ${name} with (force)`,
                `drop role ${name}`,
            ),
    };
}

export function createTestDatabase(): Promise<TestDatabase> {
    return POSTGRES_URL
        ? postgresTestDatabase(POSTGRES_URL)
        : embeddedTestDatabase();
}
