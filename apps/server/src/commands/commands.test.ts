import { once } from 'node:events';
import { request, type IncomingMessage } from 'node:http';
import { createServer, type AddressInfo } from 'node:net';
import { expect, onTestFinished, test } from 'vitest';
import { rowFor } from '../records/testing/rows';
import { createTestDatabase, succeeded, TEST_PASSWORD } from '../testing';
import { bundledCommand, launch, serving } from '../testing/process';
import { bearer, refusal, serverForTest } from '../testing/suite';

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

test('a mail server that drips its answer holds up neither the request nor SIGTERM', async () => {
    const mail = createServer({ allowHalfOpen: true }, (socket) => {
        socket.write('220 slow\r\n');
        socket.once('data', () => {
            const drip = setInterval(() => socket.write('250-wait\r\n'), 500);
            socket.on('close', () => clearInterval(drip));
        });
        socket.on('error', () => {});
    }).listen(0, '127.0.0.1');
    await once(mail, 'listening');
    const database = await createTestDatabase();
    onTestFinished(async () => {
        mail.close();
        await database.remove();
    });
    const server = await serving(command, {
        ...database.env,
        SMTP_URL: `smtp://127.0.0.1:${(mail.address() as AddressInfo).port}`,
        MAIL_FROM: 'codes@example.com',
    });

    const answer = server.visitor.post('/auth/request-reset', {
        identifier: 'mei@example.com',
    });
    await once(mail, 'connection');
    server.child.kill('SIGTERM');
    expect(await answer).toMatchObject(refusal(503, 'code_not_sent'));
    expect((await server.exited).code).toBe(0);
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
