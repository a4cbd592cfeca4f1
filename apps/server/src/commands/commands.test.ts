import { once } from 'node:events';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { request, type IncomingMessage } from 'node:http';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { root } from '../../../../scripts/lib/run.js';
import { SAVED } from '../backup/testing/savedDatabases';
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
    [
        ['add-editor', 'a@example.com'],
        { MODE: 'stand-in' },
        'no command reaches',
    ],
    [[], { MODE: 'production' }, 'DATABASE_URL is required in production'],
])('%j with %j ends with a plain message', async (args, env, message) => {
    const { code, output } = await launch([...command, ...args], env).exited;
    expect([code, output]).toEqual([1, expect.stringContaining(message)]);
    expect(output).not.toContain('    at ');
});

test('a command names the database that it works on, but not its password', async () => {
    const { env, remove } = await createTestDatabase();
    onTestFinished(remove);
    const { code, output } = await launch(
        [...command, 'add-editor', 'a@example.com'],
        env,
    ).exited;
    expect(code).toBe(0);
    if ('DATA_DIR' in env) return expect(output).toContain(env.DATA_DIR);
    const { pathname, host, password } = new URL(env.DATABASE_URL);
    expect(output).toContain(`${pathname.slice(1)} at ${host}`);
    expect(output).not.toContain(password);
});

test('a restore into a new database without logs fails, until the operator accepts that', async () => {
    const { env, remove } = await createTestDatabase();
    onTestFinished(remove);
    const restore = [...command, 'restore', join(SAVED, '0001_second.gz')];
    const accept = '--accept-unknown-changes';
    expect(await launch(restore, env).exited).toEqual({
        code: 1,
        output: expect.stringContaining(accept),
    });
    expect((await launch([...restore, accept], env).exited).code).toBe(0);
});

test('a disk that takes no more ends a first start with a plain message, and the next start works', async () => {
    const DATA_DIR = mkdtempSync(join(tmpdir(), 'full-disk-'));
    onTestFinished(() => rmSync(DATA_DIR, { recursive: true }));
    // Writes past this size fail, as they do on a full disk.
    const cramped = [
        'sh',
        '-c',
        'ulimit -f 1000 && exec "$@"',
        'sh',
        ...command,
    ];
    const { code, output } = await launch(cramped, { DATA_DIR }).exited;
    expect([code, output]).toEqual([
        1,
        expect.stringContaining('disk may be full'),
    ]);
    expect(output).not.toContain('    at ');
    await serving(command, { DATA_DIR });
});

test('the Node that is asked for suits React Native, and the image runs a supported one', () => {
    const read = (path: string) => readFileSync(join(root, path), 'utf8');
    const { engines } = JSON.parse(read('package.json'));
    const native = JSON.parse(read('node_modules/react-native/package.json'));
    expect(engines.node).toBe(native.engines.node);
    for (const page of ['README.md', 'docs/operations.md'])
        expect(read(page)).toContain(`Node ${/[\d.]+/.exec(engines.node)}`);
    expect(read('Dockerfile').match(/node:\d+/g)).toEqual([
        'node:24',
        'node:24',
    ]);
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
