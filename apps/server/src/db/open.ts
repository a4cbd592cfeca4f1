import pg from 'pg';
import type { Settings } from '../settings';
import { StartupError } from '../startupError';
import { connect, type Database, type Engine } from './database';
import {
    diskFailure,
    INSUFFICIENT_PRIVILEGE,
    isUnavailable,
    rootCauseOf,
    sqlStateOf,
} from './failures';
import { noticePooler } from './pipeline';

function postgresEngine(settings: Settings): Engine {
    return {
        deadline: settings.databaseTimeout,
        pool: {
            connectionString: settings.databaseUrl,
            max: settings.databasePoolSize,
            keepAlive: true,
            // Closing an idle one would throw its prepared statements away.
            idleTimeoutMillis: 0,
            connectionTimeoutMillis: settings.databaseTimeout,
            onConnect: (client) =>
                noticePooler(client, settings.databaseTimeout),
        },
    };
}

export function usesPostgres({ databaseUrl, mode }: Settings): boolean {
    return !!databaseUrl && mode !== 'stand-in';
}

async function engineFor(settings: Settings): Promise<Engine> {
    const { mode, dataDir } = settings;
    if (usesPostgres(settings)) return postgresEngine(settings);
    const { diskEngine, memoryEngine } = await import('./embedded');
    return mode === 'stand-in' ? memoryEngine() : diskEngine(dataDir);
}

/** Which database the settings lead to, without its password. */
export function describeDatabase({ databaseUrl, dataDir }: Settings): string {
    if (!databaseUrl) return `the embedded database in ${dataDir}`;
    const { database, host, port } = new pg.Client(databaseUrl);
    return `the PostgreSQL database ${database} at ${host}:${port}`;
}

/** A failure of the database in words for its operator. Any other error stays. */
export function explained(error: unknown, settings: Settings): unknown {
    if (sqlStateOf(error) === INSUFFICIENT_PRIVILEGE)
        return new StartupError(
            `The login in DATABASE_URL lacks a right (${(error as Error).message}). See "Database roles" in docs/operations.md.`,
        );
    if (!isUnavailable(error)) return error;
    const cause = rootCauseOf(error);
    return settings.databaseUrl
        ? new StartupError(
              `Cannot reach the database (${cause}). Check DATABASE_URL.`,
          )
        : diskFailure(settings.dataDir, error);
}

export async function openDatabase(settings: Settings): Promise<Database> {
    return connect(await engineFor(settings)).catch((error: unknown) => {
        throw explained(error, settings);
    });
}
