import type { FastifyInstance } from 'fastify';
import { normalizeIdentifier } from '../accounts/identifier';
import type { Database } from '../db/database';
import { openDatabase } from '../db/open';
import { medicalWording } from '../medicalWording';
import { sendersFor, type Message, type Sender } from '../messages/senders';
import { loadSampleFamily, type SampleFamily } from '../samples/family';
import { buildServer } from '../server';
import { readSettings, type Settings } from '../settings';
import { TestClock } from './clock';
import { createTestDatabase, type TestDatabase } from './database';
import { httpClient, type Client } from './http';
import {
    PATIENT_PROFILE,
    signUp,
    VIEWER_PROFILE,
    type Person,
    type PersonOptions,
} from './people';

type Env = Record<string, string>;

export interface TestServerOptions {
    now?: Date | string;
    mode?: Settings['mode'];
    webRoot?: string;
    adminRoot?: string;
    /** A bundle to run as the slow lane, which keeps the system's time. */
    laneProgram?: URL;
    /** Adds the sample family. Sample content is there outside production. */
    samples?: boolean;
    /** Settings, by their names in the environment. */
    env?: Env;
    /** Shares a database, which the caller then removes. */
    database?: TestDatabase;
}

/** Its own `get`, `post` and so on call the API signed out. */
export interface TestServer extends Client {
    url: string;
    clock: TestClock;
    readonly app: FastifyInstance;
    readonly db: Database;
    database: TestDatabase;
    /** With `samples`: their identifiers and password. */
    sampleFamily?: SampleFamily;
    /** Every line logged and every message sent so far. */
    logs: string[];
    messages: Message[];
    lastCode(identifier: string): string;
    signUpPatient(options?: PersonOptions): Promise<Person>;
    signUpViewer(options?: PersonOptions): Promise<Person>;
    /** Closes server and database, and opens both again at the same address. */
    restart(options?: { env?: Env; meanwhile?(): unknown }): Promise<void>;
    close(): Promise<void>;
}

export const PRODUCTION_ENV = {
    TOKEN_SECRET: 'a secret for tests, and for nothing else',
    TRUSTED_PROXIES: 'none',
    HOTLINE_NUMBER: '+1 800 555 0100',
    PRIVACY_POLICY_URL: 'https://example.com/privacy',
    PRIVACY_POLICY_VERSION: '2027-01',
    MEDICAL_WORDING_REVIEWED_BY: 'nobody: this is a test',
    MEDICAL_WORDING_VERSION: medicalWording().version,
    // Satisfies the settings. Test servers keep their messages in a list.
    SMS_GATEWAY_URL: 'http://127.0.0.1/unused',
};

export async function startTestServer(
    options: TestServerOptions = {},
): Promise<TestServer> {
    const { mode = 'local', webRoot, adminRoot, laneProgram } = options;
    const database = options.database ?? (await createTestDatabase());
    const clock = new TestClock();
    if (options.now) clock.set(options.now);
    const logs: string[] = [];
    const messages: Message[] = [];
    let sampleFamily: SampleFamily | undefined;
    let env: Env = {
        PORT: '0',
        LOG_LEVEL: 'info',
        REQUESTS_PER_MINUTE: '100000000',
        DATABASE_POOL_SIZE: '6',
        DATABASE_TIMEOUT_SECONDS: '120',
        ...database.env,
        ...options.env,
    };

    const keep =
        (send?: Sender): Sender =>
        async (message) => {
            await send?.(message);
            messages.push(message);
        };

    async function start() {
        // Every mode runs on the test's database, whichever engine that is.
        const db = await openDatabase(readSettings(env));
        const settings = readSettings({
            ...(mode === 'production' && {
                ...PRODUCTION_ENV,
                DATABASE_URL: 'unused',
            }),
            ...env,
            MODE: mode,
        });
        const real = sendersFor(settings);
        const senders = {
            email: keep(env.SMTP_URL ? real.email : undefined),
            sms: keep(env.SMS_GATEWAY_URL ? real.sms : undefined),
        };
        const logStream = { write: (line: string) => logs.push(line) };
        const built = await buildServer({
            ...{ db, clock, senders, settings },
            ...{ webRoot, adminRoot, logStream, laneProgram },
        }).catch(async (error) => {
            await db.close();
            throw error;
        });
        if (options.samples) sampleFamily = await loadSampleFamily(built);
        await built.listen({ host: settings.host, port: settings.port });
        return built;
    }

    async function stop() {
        const closed = app.close();
        app.server.closeAllConnections();
        await closed;
        await app.db.close();
    }

    let app = await start();
    const url = app.listeningOrigin;
    env.PORT = new URL(url).port;

    const server: TestServer = {
        ...httpClient(url),
        url,
        clock,
        database,
        sampleFamily,
        logs,
        messages,
        get app() {
            return app;
        },
        get db() {
            return app.db;
        },
        lastCode(identifier) {
            const to = normalizeIdentifier(identifier);
            const message = messages.findLast((each) => each.to === to);
            const code = message?.text.match(/\d{6}/)?.[0];
            if (!code) throw new Error(`No code was sent to ${identifier}`);
            return code;
        },
        signUpPatient: (person) => signUp(server, PATIENT_PROFILE, person),
        signUpViewer: (person) => signUp(server, VIEWER_PROFILE, person),
        async restart(changes) {
            await stop();
            await changes?.meanwhile?.();
            env = { ...env, ...changes?.env };
            app = await start();
        },
        async close() {
            await stop();
            if (!options.database) await database.remove();
        },
    };
    return server;
}
