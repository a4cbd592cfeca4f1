import { once } from 'node:events';
import { request, type IncomingMessage } from 'node:http';
import { expect, onTestFinished, test } from 'vitest';
import { rowFor } from '../records/testing/rows';
import { createTestDatabase, succeeded, TEST_PASSWORD } from '../testing';
import { bundledCommand, launch, serving } from '../testing/process';
import { bearer, serverForTest } from '../testing/suite';

const command = await bundledCommand();

test('SIGTERM refuses new requests, and lets a write that is under way finish', async () => {
    const database = await createTestDatabase();
    onTestFinished(database.remove);
    const server = await serving(command, database.env);
    const { tokens } = await server.signInAsSample();

    await server.visitor.post('/auth/request-reset', {
        identifier: '0912345678',
    });
    await server.printed(/Message to \+886912345678: .*\d{6}/);

    const row = rowFor('visits', new Date());
    const slow = request(`${server.url}/visits/${row.id}`, {
        method: 'PUT',
        headers: {
            ...bearer(tokens),
            'content-type': 'application/json',
            expect: '100-continue',
        },
    });
    await once(slow, 'continue');
    server.child.kill('SIGTERM');
    await expect
        .poll(
            () =>
                server.visitor.get('/healthz').then(
                    ({ status }) => status,
                    () => 'closed',
                ),
            { timeout: 15_000 },
        )
        .toBe('closed');
    slow.end(JSON.stringify(row));
    const [answer] = (await once(slow, 'response')) as [IncomingMessage];
    expect(answer.resume().statusCode).toBe(200);
    expect((await server.exited).code).toBe(0);

    const next = await serverForTest({ database });
    const visits = await succeeded(
        next.call('GET', '/visits', undefined, bearer(tokens)),
    );
    expect(visits.items).toContainEqual(
        expect.objectContaining({ id: row.id }),
    );
});

test.each([
    [['restore'], {}, 'Usage: medication-reminder'],
    [[], { MODE: 'production' }, 'DATABASE_URL is required in production'],
])('%j with %j ends with a plain message', async (args, env, message) => {
    const { code, output } = await launch([...command, ...args], env).exited;
    expect([code, output]).toEqual([1, expect.stringContaining(message)]);
    expect(output).not.toContain('    at ');
});

test('the stand-in accepts 123456', async () => {
    const { visitor } = await serving(command, { MODE: 'stand-in' });
    const challenge = await succeeded(
        visitor.post('/auth/register', {
            identifier: '0912345678',
            password: TEST_PASSWORD,
            privacyConsent: true,
        }),
    );
    await succeeded(
        visitor.post('/auth/verify-code', { ...challenge, code: '123456' }),
    );
});
