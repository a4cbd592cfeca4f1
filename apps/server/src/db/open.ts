import type { Settings } from '../settings';
import { StartupError } from '../startupError';
import { connect, type Database, type Engine } from './database';
import { INSUFFICIENT_PRIVILEGE, isUnavailable, sqlStateOf } from './failures';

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
        },
    };
}

async function engineFor(settings: Settings): Promise<Engine> {
    const { mode, databaseUrl, dataDir } = settings;
    if (databaseUrl && mode !== 'stand-in') return postgresEngine(settings);
    const { diskEngine, memoryEngine } = await import('./embedded');
    return mode === 'stand-in' ? memoryEngine() : diskEngine(dataDir);
}

export async function openDatabase(settings: Settings): Promise<Database> {
    return connect(await engineFor(settings)).catch((error: unknown) => {
        if (sqlStateOf(error) === INSUFFICIENT_PRIVILEGE)
            throw new StartupError(
                `The login in DATABASE_URL lacks a right (${(error as Error).message}). See "Database roles" in docs/operations.md.`,
            );
        if (!isUnavailable(error)) throw error;
        const { message, code } = error.cause as NodeJS.ErrnoException;
        throw new StartupError(
            `Cannot reach the database (${message || code}). Check DATABASE_URL.`,
        );
    });
}
