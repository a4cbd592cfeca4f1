import { MINUTE } from '@medication-reminder/core';
import { expect, test } from 'vitest';
import { sendingCodes } from '../accounts/throttleRules';
import { keepHouse } from '../housekeeping';
import { httpClient, TEST_PASSWORD, type Client } from '../testing';
import { refusal, serverForFile } from '../testing/suite';
import { throttleCounts } from './tables';

const server = await serverForFile({ env: { TRUSTED_PROXIES: 'loopback' } });
server.clock.freeze();

const from = (address: string) =>
    httpClient(server.url, { 'x-forwarded-for': address });
const login = (client: Client, identifier: string, password = 'a guess') =>
    client.post('/auth/login', { identifier, password });

async function statusesOf(
    times: number,
    call: (i: number) => Promise<{ status: number }>,
) {
    const answers = await Promise.all(
        Array.from({ length: times }, (_, i) => call(i)),
    );
    const counts: Record<number, number> = {};
    for (const { status } of answers)
        counts[status] = (counts[status] ?? 0) + 1;
    return counts;
}

test('ten wrong passwords stop the guesser, not the owner or the clinic', async () => {
    const [owner, neighbour] = [
        await server.signUpViewer(),
        await server.signUpViewer(),
    ];
    // The caller writes the left of the header; the proxy adds the right.
    expect(
        await statusesOf(14, (i) =>
            login(from(`198.51.100.${i}, 192.0.2.1`), owner.identifier),
        ),
    ).toEqual({ 401: 10, 429: 4 });

    const clinic = from('192.0.2.1');
    const refused = await login(clinic, owner.identifier, TEST_PASSWORD);
    expect(refused).toMatchObject(refusal(429, 'too_many_attempts'));
    expect(refused.body.message).toContain('10 in 15 minutes');
    expect(refused.headers.get('retry-after')).toBe('900');
    for (const [client, { identifier }] of [
        [from('192.0.2.2'), owner],
        [clinic, neighbour],
    ] as const)
        expect((await login(client, identifier, TEST_PASSWORD)).status).toBe(
            200,
        );

    server.clock.advance(15 * MINUTE);
    expect((await login(clinic, owner.identifier, TEST_PASSWORD)).status).toBe(
        200,
    );
});

test('guesses from many addresses stop at fifty, and one IPv6 line is one address', async () => {
    expect(
        await statusesOf(52, (i) =>
            login(from(`203.0.113.${i}`), 'a@example.com'),
        ),
    ).toEqual({ 401: 50, 429: 2 });
    expect(
        await statusesOf(11, (i) =>
            login(from(`2001:db8::${i}`), 'b@example.com'),
        ),
    ).toEqual({ 401: 10, 429: 1 });
});

test('behind a proxy, 300 wrong passwords lock out only their sender, and are logged', async () => {
    const { identifier } = await server.signUpViewer();
    const sprayer = from('203.0.113.200');
    for (let sent = 0; sent < 300; sent += 10)
        await statusesOf(10, (i) => login(sprayer, `${sent + i}@example.com`));
    const statusFrom = async (client: Client) =>
        (await login(client, identifier, TEST_PASSWORD)).status;
    expect(await statusFrom(sprayer)).toBe(429);
    expect(await statusFrom(from('203.0.113.201'))).toBe(200);
    expect(server.logs.join()).toContain('wrong passwords from address');
});

test('right passwords are not counted', async () => {
    const person = await server.signUpViewer();
    for (let i = 0; i < 12; i++)
        expect(
            (await login(server, person.identifier, TEST_PASSWORD)).status,
        ).toBe(200);
});

test('one number gets five codes in a quarter hour; a clinic gets a hundred', async () => {
    const ask = (address: string, identifier: string) =>
        from(address).post('/auth/request-reset', { identifier });
    expect(
        await statusesOf(7, (i) =>
            ask(`192.0.2.${i}`, i % 2 ? '0912345678' : '+886912345678'),
        ),
    ).toEqual({ 202: 5, 429: 2 });
    expect(
        await statusesOf(100, (i) =>
            ask('192.0.2.99', `patient${i}@example.org`),
        ),
    ).toEqual({ 202: 100 });
});

test('only the stand-in, which sends nothing, does not count codes by address', () => {
    const counted = (['production', 'local', 'stand-in'] as const).map((mode) =>
        sendingCodes('number', 'address', mode).map(([, subject]) => subject),
    );
    expect(counted).toEqual([
        ['number', 'number', 'address'],
        ['number', 'number', 'address'],
        ['number', 'number'],
    ]);
});

test('counters name nobody, and go once they have expired', async () => {
    const counters = () =>
        server.db.privileged('operate').orm.select().from(throttleCounts);
    await login(server, 'c@example.com');
    await keepHouse(server.app);
    expect((await counters()).length).toBeGreaterThan(0);
    expect(JSON.stringify(await counters())).not.toMatch(/example|127\.0/);
    server.clock.advance(24 * 60 * MINUTE);
    await keepHouse(server.app);
    expect(await counters()).toEqual([]);
});

test('a forwarded address counts for nothing unless the proxy is trusted', async () => {
    await server.restart({ env: { TRUSTED_PROXIES: 'none' } });
    expect(server.logs.splice(0).join()).not.toContain('TRUSTED_PROXIES');
    expect(
        await statusesOf(12, (i) =>
            login(from(`192.0.2.${i}`), 'd@example.com'),
        ),
    ).toEqual({ 401: 10, 429: 2 });
    const warnings = server.logs
        .map((line) => JSON.parse(line))
        .filter(({ level }) => level === 40);
    expect(warnings).toMatchObject([
        { msg: expect.stringContaining('TRUSTED_PROXIES') },
        { msg: 'limit reached', throttle: 'wrong passwords' },
    ]);
    expect(JSON.stringify(warnings)).not.toMatch(/example|192\.0/);
});

test('the request rate is limited by account, and names its limit', async () => {
    const [busy, other] = [
        await server.signUpViewer(),
        await server.signUpViewer(),
    ];
    await server.restart({ env: { REQUESTS_PER_MINUTE: '5' } });
    expect(await statusesOf(5, () => busy.get('/account'))).toEqual({ 200: 5 });
    expect(await busy.get('/profile')).toMatchObject({
        status: 429,
        body: { message: 'The limit is 5 requests a minute.' },
    });
    expect((await other.get('/account')).status).toBe(200);
    expect(await statusesOf(26, () => server.get('/config'))).toEqual({
        200: 25,
        429: 1,
    });
    expect((await server.get('/healthz')).status).toBe(200);
});
