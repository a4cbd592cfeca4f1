import { SECOND } from '@medication-reminder/core';
import type { Settings } from '../settings';
import { StartupError } from '../startupError';
import { connect, type Database, type Engine } from './database';
import { isUnavailable } from './failures';

function postgresEngine(url: string, poolSize: number): Engine {
    return {
        pool: {
            connectionString: url,
            max: poolSize,
            keepAlive: true,
            connectionTimeoutMillis: 5 * SECOND,
        },
    };
}

async function engineFor(settings: Settings): Promise<Engine> {
    const { mode, databaseUrl, databasePoolSize, dataDir } = settings;
    if (databaseUrl && mode !== 'stand-in')
        return postgresEngine(databaseUrl, databasePoolSize);
    const { diskEngine, memoryEngine } = await import('./embedded');
    return mode === 'stand-in' ? memoryEngine() : diskEngine(dataDir);
}

export async function openDatabase(settings: Settings): Promise<Database> {
    return connect(await engineFor(settings)).catch((error: unknown) => {
        if (!isUnavailable(error)) throw error;
        const { message, code } = error.cause as NodeJS.ErrnoException;
        throw new StartupError(
            `Cannot reach the database (${message || code}). Check DATABASE_URL.`,
        );
    });
}
