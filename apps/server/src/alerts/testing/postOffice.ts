import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo, Server } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { json, text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { afterAll } from 'vitest';

export interface Delivery {
    to: string;
    /** The mail's Message-ID, or the text's idempotency key. */
    id?: string;
    body: string;
}

function makeCertificate() {
    const folder = mkdtempSync(join(tmpdir(), 'post-office-'));
    afterAll(() => rmSync(folder, { recursive: true }));
    const [keyFile, file] = [join(folder, 'key.pem'), join(folder, 'cert.pem')];
    const request =
        'req -x509 -newkey ec -pkeyopt ec_paramgen_curve:prime256v1 -nodes -days 2 -subj /CN=test -addext subjectAltName=IP:127.0.0.1';
    execFileSync(
        'openssl',
        [...request.split(' '), '-keyout', keyFile, '-out', file],
        { stdio: 'ignore' },
    );
    return { file, key: readFileSync(keyFile), cert: readFileSync(file) };
}

async function portOf(listener: Server): Promise<number> {
    if (!listener.listening) await once(listener, 'listening');
    return (listener.address() as AddressInfo).port;
}

/** A real mail server that insists on TLS and a login, and an SMS gateway that insists on its token. */
export async function openPostOffice() {
    const office = {
        /** `down` refuses every message; `hanging` never answers it. */
        state: 'up' as 'up' | 'down' | 'hanging',
        /** Whom each message was for, delivered or not. */
        tries: [] as string[],
        delivered: [] as Delivery[],
    };
    const { file, key, cert } = makeCertificate();
    const smtp = new SMTPServer({
        secure: true,
        key,
        cert,
        disableReverseLookup: true,
        closeTimeout: 100,
        onAuth: ({ username, password }, _session, done) =>
            done(password === 'mail-secret' ? null : new Error(), {
                user: username,
            }),
        onRcptTo({ address }, _session, done) {
            office.tries.push(address);
            if (office.state === 'hanging') return;
            const later = Object.assign(new Error('Later'), {
                responseCode: 451,
            });
            done(office.state === 'down' ? later : null);
        },
        async onData(stream, { envelope }, done) {
            const body = await text(stream);
            const id = /^Message-ID:\s+<([^@]+)@/im.exec(body)?.[1];
            office.delivered.push({
                to: envelope.rcptTo[0]!.address,
                id,
                body,
            });
            done();
        },
    });
    // A killed sender resets its connection.
    smtp.on('error', () => {});
    const gateway = createServer(async (request, response) => {
        const { to, text: body } = (await json(request)) as Record<
            string,
            string
        >;
        office.tries.push(to!);
        if (office.state === 'hanging') return;
        const isTaken =
            office.state === 'up' &&
            request.headers.authorization === 'Bearer sms-secret';
        const id = request.headers['idempotency-key'] as string;
        if (isTaken) office.delivered.push({ to: to!, id, body: body! });
        response.writeHead(isTaken ? 200 : 503).end();
    });
    afterAll(() => {
        smtp.close();
        gateway.close().closeAllConnections();
    });
    const [smtpPort, gatewayPort] = await Promise.all([
        portOf(smtp.listen(0, '127.0.0.1')),
        portOf(gateway.listen(0, '127.0.0.1')),
    ]);
    return Object.assign(office, {
        /** For a server process, which then trusts this certificate. */
        env: {
            NODE_EXTRA_CA_CERTS: file,
            SMTP_URL: `smtps://sender:mail-secret@127.0.0.1:${smtpPort}`,
            MAIL_FROM: 'Medication Reminder <alerts@example.com>',
            SMS_GATEWAY_URL: `http://127.0.0.1:${gatewayPort}/send`,
            SMS_GATEWAY_TOKEN: 'sms-secret',
            FAMILY_ALERTS: 'mail,sms',
            PUBLIC_URL: 'https://care.example.com',
        },
    });
}
