import { sql } from 'drizzle-orm';
import { describe, expect, onTestFinished, test } from 'vitest';
import { readSettings } from '../settings';
import {
    asSuperuser,
    createTestDatabase,
    POSTGRES_URL,
    succeeded,
    TEST_PASSWORD,
} from '../testing';
import { recordOneOfEach } from '../testing/contents';
import { pgBouncerTo } from '../testing/pgBouncer';
import { relayTo } from '../testing/relay';
import { bearer, refusal, serverForTest } from '../testing/suite';
import { openDatabase } from './open';
import { ROLES } from './roles';

async function newDatabase() {
    const database = await createTestDatabase();
    onTestFinished(database.remove);
    return database;
}

async function serverBehindRelay(env = {}) {
    const database = await newDatabase();
    const relay = await relayTo(readSettings(database.env).databaseUrl!);
    onTestFinished(relay.close);
    const server = await serverForTest({
        database,
        env: { ...env, DATABASE_URL: relay.url },
    });
    return { server, relay, patient: await server.signUpPatient() };
}

describe.runIf(POSTGRES_URL)('on a PostgreSQL server', () => {
    test('role, sign-in check and query take one round trip', async () => {
        const { relay, patient } = await serverBehindRelay();
        const before = relay.roundTrips();
        await succeeded(patient.get('/account'));
        expect(relay.roundTrips() - before).toBe(1);
    });

    test('while it is away the answer is 503, and afterwards all is well', async () => {
        const { server, relay, patient } = await serverBehindRelay();
        const cutMidway = server.db
            .asUser(patient.user)
            .transaction(async (tx) => {
                await tx.run(
                    sql`update profiles set display_name = 'Half done'`,
                );
                relay.become('cut');
            });
        await expect(cutMidway).rejects.toThrow('cannot be reached');

        for (const answer of [
            await patient.get('/account'),
            await server.get('/healthz'),
            await server.post('/auth/refresh', patient.tokens),
        ])
            expect(answer).toMatchObject(refusal(503, 'unavailable'));
        relay.become('open');
        expect((await patient.get('/profile')).body).toEqual(patient.profile);
    });

    test('a network that falls silent ends in 503 too', async () => {
        const { relay, patient } = await serverBehindRelay({
            DATABASE_TIMEOUT_SECONDS: '2',
            DATABASE_POOL_SIZE: '1',
        });
        relay.become('silent');
        expect(await patient.get('/account')).toMatchObject(
            refusal(503, 'unavailable'),
        );
        relay.become('open');
        expect((await patient.get('/account')).status).toBe(200);
    });

    test('a start without it names the setting', async () => {
        const relay = await relayTo(POSTGRES_URL!);
        onTestFinished(relay.close);
        relay.become('cut');
        await expect(
            openDatabase(readSettings({ DATABASE_URL: relay.url })),
        ).rejects.toThrow('Check DATABASE_URL');
    });

    test('a login that cannot take the roles is told so, and starts once it can', async () => {
        const { env } = await newDatabase();
        const login = new URL(readSettings(env).databaseUrl!).username;
        const roles = ROLES.map(({ name }) => name).join();
        await asSuperuser(
            POSTGRES_URL!,
            `revoke ${roles} from ${login}`,
            `alter database ${login} owner to ${login}`,
        );
        await expect(openDatabase(readSettings(env))).rejects.toThrow(
            'Database roles',
        );
        await asSuperuser(
            POSTGRES_URL!,
            `alter role ${login} inherit`,
            `grant ${roles} to ${login}`,
        );
        await (await openDatabase(readSettings(env))).close();
    });

    test("behind PgBouncer's transaction mode, thirty sign up and each reads her own", async () => {
        const database = await newDatabase();
        const direct = readSettings(database.env).databaseUrl!;
        const DATABASE_URL = await pgBouncerTo(direct, 'transaction');
        const server = await serverForTest({ database, env: { DATABASE_URL } });
        await Promise.all(
            Array.from({ length: 30 }, async () => {
                const patient = await server.signUpPatient();
                const { ids } = await recordOneOfEach(
                    patient,
                    server.clock.now(),
                );
                const { records } = await succeeded(
                    patient.get('/account/export'),
                );
                expect(records.vitals).toMatchObject([{ id: ids.vitals }]);
            }),
        );
    });

    test('behind its statement mode, which has no transactions, it refuses to start', async () => {
        const direct = readSettings((await newDatabase()).env).databaseUrl!;
        const DATABASE_URL = await pgBouncerTo(direct, 'statement');
        await expect(
            openDatabase(readSettings({ DATABASE_URL })),
        ).rejects.toThrow('Check DATABASE_URL');
    });

    test('servers that start together migrate once and behave as one', async () => {
        const database = await newDatabase();
        const [one, two] = await Promise.all([
            serverForTest({ database }),
            serverForTest({ database }),
            serverForTest({ database }),
        ]);
        const identifier = 'both@example.com';
        const credentials = { identifier, password: TEST_PASSWORD };
        const challenge = await succeeded(
            one.post('/auth/register', {
                ...credentials,
                privacyConsent: true,
            }),
        );
        const tokens = await succeeded(
            two.post('/auth/verify-code', {
                ...challenge,
                code: one.lastCode(identifier),
            }),
        );
        const onOne = () =>
            one.call('GET', '/account', undefined, bearer(tokens));
        expect((await onOne()).status).toBe(200);
        await two.post('/auth/logout', tokens);
        expect((await onOne()).status).toBe(401);

        const guesses = await Promise.all(
            Array.from({ length: 16 }, (_, i) =>
                (i % 2 ? one : two).post('/auth/login', {
                    identifier,
                    password: 'guess',
                }),
            ),
        );
        expect(guesses.filter(({ status }) => status === 401)).toHaveLength(10);
    });
});
