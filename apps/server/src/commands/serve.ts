import { MINUTE, SECOND } from '@medication-reminder/core';
import type { FastifyInstance } from 'fastify';
import { fileURLToPath } from 'node:url';
import { startAlerts } from '../alerts/worker';
import { systemClock } from '../clock';
import { openDatabase, usesPostgres } from '../db/open';
import { keepHouse } from '../housekeeping';
import { sendersFor } from '../messages/senders';
import { loadSampleFamily, type SampleFamily } from '../samples/family';
import { buildServer } from '../server';
import type { Settings } from '../settings';
import { StartupError } from '../startupError';

const HOUSEKEEPING_INTERVAL = 5 * MINUTE;
const DRAIN_LIMIT = 20 * SECOND;

/** The bundle is dist/server/main.js, beside dist/web and dist/admin. */
const BUNDLE = new URL(import.meta.url);

function built(folder: string): string {
    return fileURLToPath(new URL(`../${folder}`, BUNDLE));
}

async function listen(app: FastifyInstance): Promise<string> {
    const { host, port } = app.settings;
    return app.listen({ host, port }).catch((error: NodeJS.ErrnoException) => {
        throw new StartupError(
            error.code === 'EADDRINUSE'
                ? `Port ${port} is in use. Stop what is using it, or set PORT.`
                : `Cannot listen on ${host}:${port} (${error.code}). Check HOST and PORT.`,
        );
    });
}

/** Resolves at the first signal to stop, and ignores the ones after it. */
function stopSignal(): Promise<void> {
    return new Promise((resolve) => {
        process.on('SIGTERM', resolve).on('SIGINT', resolve);
    });
}

function welcome(
    { mode }: Settings,
    address: string,
    { members, password }: SampleFamily,
): string {
    return [
        '',
        `Medication Reminder Health is at ${address}/app/`,
        '',
        'Sample family, with made-up records:',
        ...members.map(
            ({ identifier, role }) => `  ${role.padEnd(10)}${identifier}`,
        ),
        `  password  ${password}`,
        '',
        mode === 'stand-in'
            ? 'Stand-in: nothing is kept, and every one-time code is 123456.'
            : 'One-time codes appear here unless a sender is set.',
    ].join('\n');
}

/** Serves until told to stop, then finishes the requests that are under way. */
export async function serve(settings: Settings): Promise<void> {
    const db = await openDatabase(settings);
    try {
        const app = await buildServer({
            db,
            clock: systemClock,
            senders: sendersFor(settings),
            settings,
            webRoot: built('web'),
            adminRoot: built('admin'),
            // The embedded database can be opened by only one thread.
            laneProgram: usesPostgres(settings) ? BUNDLE : undefined,
        });
        const family =
            settings.mode !== 'production' && (await loadSampleFamily(app));
        const stopped = stopSignal();
        const address = await listen(app);
        if (family) console.log(welcome(settings, address, family));

        const tidy = (): Promise<void> =>
            keepHouse(app).catch((error: unknown) =>
                app.log.error({ err: error }, 'housekeeping failed'),
            );
        const timer = setInterval(tidy, HOUSEKEEPING_INTERVAL);
        const stopAlerts = startAlerts(app);

        await stopped;
        clearInterval(timer);
        setTimeout(() => app.server.closeAllConnections(), DRAIN_LIMIT).unref();
        // A kept connection falls idle only once its last answer has gone out.
        setInterval(() => app.server.closeIdleConnections(), 100).unref();
        await Promise.all([stopAlerts(), app.close()]);
    } finally {
        await db.close();
    }
}
