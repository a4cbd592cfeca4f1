import { DAY } from '@medication-reminder/core';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { createAccount } from '../accounts/credentials';
import { hashPassword } from '../accounts/passwords';
import { httpClient, TEST_PASSWORD } from '../testing';
import { refusal, serverForFile } from '../testing/suite';

let texts = 0;
let gatewayStatus = 200;
const gateway = createServer((request, response) => {
    if (gatewayStatus === 200) texts++;
    request.resume();
    response.writeHead(gatewayStatus).end();
}).listen(0, '127.0.0.1');
await once(gateway, 'listening');
afterAll(() => void gateway.close());

const server = await serverForFile({
    mode: 'production',
    env: {
        SMS_GATEWAY_URL: `http://127.0.0.1:${(gateway.address() as AddressInfo).port}`,
        SMS_PER_DAY: '48',
        SMS_ABROAD_PER_DAY: '12',
        TRUSTED_PROXIES: 'loopback',
    },
});
server.clock.freeze();
beforeEach(() => {
    [texts, gatewayStatus] = [0, 200];
    server.clock.advance(DAY);
});

const inTaiwan = (i: number) => `+886912${345_000 + i}`;
const inJapan = (i: number) => `+819012${345_000 + i}`;
const ask = (identifier: string, caller = 1) =>
    httpClient(server.url, { 'x-forwarded-for': `192.0.2.${caller}` }).post(
        '/auth/request-reset',
        { identifier },
    );
const alert = (to: string) =>
    server.app.senders.sms!({ to, subject: 'Test', text: 'Test' });
const together = (count: number, send: (i: number) => Promise<unknown>) =>
    Promise.allSettled(Array.from({ length: count }, (_, i) => send(i)));

test.each([
    ['premium-rate', '+1 900 555 0123'],
    ['premium-rate', '+44 909 879 0123'],
    ['satellite', '+881 6 1234 5678'],
    ['satellite', '+870 773 123 456'],
    ['landline', '+81 3 1234 5678'],
    ['toll-free', '+1 800 555 0123'],
])('nothing goes to the %s number %s', async (_kind, number) => {
    expect(await ask(number)).toMatchObject(refusal(422, 'invalid_identifier'));
    await expect(alert(number.replaceAll(' ', ''))).rejects.toThrow('mobile');
    expect(texts).toBe(0);
});

test.each(['+1 202 555 0143', '+62 812 3456 789', '+84 91 234 56 78'])(
    'a relative at %s gets her code',
    async (number) => {
        expect([(await ask(number)).status, texts]).toEqual([202, 1]);
    },
);

test('an account that has such a number still signs in with its password', async () => {
    const identifier = '+81312345678';
    const owner = server.db.privileged('operate');
    const hash = await hashPassword(TEST_PASSWORD);
    await createAccount(server.app, owner, identifier, hash);
    const login = { identifier, password: TEST_PASSWORD };
    expect((await server.post('/auth/login', login)).status).toBe(200);
});

test('one caller cannot use up the texts abroad, nor many those to Taiwan', async () => {
    await together(30, (i) => ask(inJapan(i)));
    expect(texts).toBe(10);
    expect((await ask(inJapan(30), 2)).status).toBe(202);

    await together(60, (i) => ask(inJapan(i), 10 + i));
    expect(texts).toBe(12);
    expect(await ask(inJapan(99), 3)).toMatchObject(
        refusal(429, 'sms_unavailable'),
    );
    expect(server.logs.join()).toContain('"throttle":"texts abroad"');

    await together(50, (i) => ask(inTaiwan(i)));
    expect(texts).toBe(48);
    expect((await ask('mei@example.com')).status).toBe(202);
    server.clock.advance(DAY);
    expect((await ask(inTaiwan(0))).status).toBe(202);
});

test('alerts count against the ceilings, and leave half of each to codes', async () => {
    await together(20, (i) => alert(inJapan(i)));
    expect(texts).toBe(6);
    await together(40, (i) => alert(inTaiwan(i)));
    expect(texts).toBe(24);
    await expect(alert(inTaiwan(0))).rejects.toMatchObject({ status: 429 });
    await together(10, (i) => ask(inJapan(i)));
    expect(texts).toBe(30);
    await together(40, (i) => ask(inTaiwan(i)));
    expect(texts).toBe(48);
});

test("a failed send uses up nobody's allowance", async () => {
    gatewayStatus = 500;
    for (let i = 0; i < 16; i++)
        expect(await ask(inJapan(0))).toMatchObject(
            refusal(503, 'code_not_sent'),
        );
    gatewayStatus = 200;
    await together(6, () => ask(inJapan(0)));
    expect(texts).toBe(5);
});
