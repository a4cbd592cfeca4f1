import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json, text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { medicines } from './content/tables';
import { sendersFor } from './messages/senders';
import { startTestServer, succeeded, TEST_PASSWORD } from './testing';
import { refusal, serverForFile } from './testing/suite';

const mails: { to: string[]; source: string }[] = [];
const smtp = new SMTPServer({
    hideSTARTTLS: true,
    allowInsecureAuth: true,
    disableReverseLookup: true,
    onAuth: ({ username, password }, _session, done) =>
        done(password === 'mail-secret' ? null : new Error(), {
            user: username,
        }),
    onRcptTo: ({ address }, _session, done) =>
        done(
            address.startsWith('full') ? new Error(`${address} is full`) : null,
        ),
    async onData(stream, { envelope }, done) {
        const to = envelope.rcptTo.map(({ address }) => address);
        mails.push({ to, source: await text(stream) });
        done();
    },
});
const smtpListener = smtp.listen(0, '127.0.0.1');

const texts: Record<string, string>[] = [];
let gatewayStatus = 200;
const gateway = createServer(async (request, response) => {
    const { authorization = '' } = request.headers;
    texts.push({ ...((await json(request)) as object), authorization });
    response.writeHead(gatewayStatus).end();
}).listen(0, '127.0.0.1');

await Promise.all([
    once(smtpListener, 'listening'),
    once(gateway, 'listening'),
]);
afterAll(() => {
    smtp.close();
    gateway.close();
});
const portOf = (listener: { address(): unknown }) =>
    (listener.address() as AddressInfo).port;

const server = await serverForFile({
    mode: 'production',
    env: {
        SMTP_URL: `smtp://sender:mail-secret@127.0.0.1:${portOf(smtpListener)}`,
        MAIL_FROM: 'Medication Reminder <codes@example.com>',
        SMS_GATEWAY_URL: `http://127.0.0.1:${portOf(gateway)}/send`,
        SMS_GATEWAY_TOKEN: 'sms-secret',
    },
});

const register = (identifier: string, language?: string) =>
    server.post('/auth/register', {
        identifier,
        password: TEST_PASSWORD,
        privacyConsent: true,
        language,
    });
const verify = (challenge: object, code?: string) =>
    server.post('/auth/verify-code', { ...challenge, code });

test('a code goes by SMTP, as plain text, and 123456 is not it', async () => {
    const challenge = await succeeded(register('Mei@Example.com', 'en'));
    const { to, source } = mails.at(-1)!;
    expect(to).toEqual(['mei@example.com']);
    expect(source).toContain('Content-Type: text/plain');
    expect(await verify(challenge, '123456')).toMatchObject(
        refusal(401, 'wrong_code'),
    );
    const code = /(\d{6}) is your/.exec(source)?.[1];
    expect((await verify(challenge, code)).status).toBe(200);
});

test('a code goes by the SMS gateway, in one Chinese message', async () => {
    const challenge = await succeeded(register('0912-345-678'));
    const sent = texts.at(-1)!;
    expect(sent).toEqual({
        to: '+886912345678',
        text: expect.stringContaining('註冊驗證碼'),
        authorization: 'Bearer sms-secret',
    });
    expect(sent.text!.length).toBeLessThanOrEqual(70);
    const code = /\d{6}/.exec(sent.text!)?.[0];
    expect((await verify(challenge, code)).status).toBe(200);
});

test('a failed send says so, and the log holds no address or secret', async () => {
    gatewayStatus = 500;
    for (const identifier of ['0987654321', 'full@example.com'])
        expect(await register(identifier)).toMatchObject(
            refusal(503, 'code_not_sent'),
        );
    const lines = server.logs.map((line) => JSON.parse(line));
    expect(lines.map(({ err }) => err?.code)).toEqual(
        expect.arrayContaining(['HTTP_500', 'EENVELOPE']),
    );
    expect(server.logs.join()).not.toMatch(/example\.com|987654321|-secret/);
});

test('a channel without a sender is refused, never printed', async () => {
    const settings = { ...server.app.settings, smtp: undefined };
    const { email } = server.app.senders;
    onTestFinished(() => void (server.app.senders.email = email));
    server.app.senders.email = sendersFor(settings).email;
    expect(await register('lin@example.com')).toMatchObject(
        refusal(422, 'email_unavailable'),
    );
});

test('there are no samples', async () => {
    expect((await server.get('/medicines')).body.items).toEqual([]);
    expect((await server.get('/conditions')).body.items).toEqual([]);
    expect((await server.get('/config')).body.sample).toBe(false);
});

test('a database that has held samples is refused', async () => {
    const local = await startTestServer();
    await local.restart({
        meanwhile: () =>
            expect(
                startTestServer({
                    mode: 'production',
                    database: local.database,
                }),
            ).rejects.toThrow('holds sample data'),
    });
    await local.close();
});

test("a start without MODE puts no samples into production's database", async () => {
    await server.db
        .privileged('operate')
        .orm.insert(medicines)
        .values({ name: 'Test tablets', nameZh: '測試錠' });
    const local = () => startTestServer({ database: server.database });
    await server.restart({
        meanwhile: () => expect(local()).rejects.toThrow('MODE=production'),
    });
    expect((await server.get('/medicines')).body.items).toHaveLength(1);
});
