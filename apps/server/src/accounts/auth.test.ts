import { DAY, HOUR, MINUTE } from '@medication-reminder/core';
import { describe, expect, test } from 'vitest';
import { TEST_PASSWORD as password, succeeded } from '../testing';
import { bearer, refusal, serverForFile } from '../testing/suite';
import { accounts, passwords } from './tables';

const server = await serverForFile({ now: '2027-03-10T00:00:00Z' });
server.clock.freeze();

async function challenge(path: string, identifier: string, more = {}) {
    const answer = await server.post(path, { identifier, ...more });
    expect(answer.status).toBe(202);
    return { ...answer.body, code: server.lastCode(identifier) };
}
const register = (identifier: string, chosen = password) =>
    challenge('/auth/register', identifier, {
        password: chosen,
        privacyConsent: true,
    });
const verify = (body: object) => server.post('/auth/verify-code', body);
const login = (identifier: string, typed = password) =>
    server.post('/auth/login', { identifier, password: typed });
const refresh = (tokens: object) => server.post('/auth/refresh', tokens);
const account = (tokens: { accessToken: string }) =>
    server.call('GET', '/account', undefined, bearer(tokens));
const otherThan = (code: string) => (code === '000000' ? '000001' : '000000');

describe('signing up', () => {
    test('three spellings of a number are one account', async () => {
        const tokens = await succeeded(verify(await register('0912-345-678')));
        const { body } = await account(tokens);
        expect(body).toMatchObject({
            identifier: '+886912345678',
            profile: null,
        });
        for (const spelling of ['+886 912 345 678', '０９１２３４５６７８']) {
            const again = await account(await succeeded(login(spelling)));
            expect(again.body.id).toBe(body.id);
        }
    });

    test('keeps the consent, and the password only as argon2id', async () => {
        const { id } = await server.signUpViewer();
        const { orm } = server.db.privileged('operate');
        expect(await orm.select().from(accounts)).toContainEqual(
            expect.objectContaining({
                id,
                privacyPolicyVersion: 'sample',
                consentedAt: server.clock.now().toISOString(),
            }),
        );
        expect(await orm.select().from(passwords)).toContainEqual({
            accountId: id,
            changedAt: null,
            hash: expect.stringMatching(/^\$argon2id\$v=19\$m=19456,t=2/),
        });
    });

    test.each([
        [{ privacyConsent: false }, 'consent_required'],
        [{ password: 'short' }, 'password_too_short'],
        [{ identifier: 'nobody' }, 'invalid_identifier'],
    ])('refuses %j', async (change, reason) => {
        const body = { identifier: 'a@example.com', password };
        expect(
            await server.post('/auth/register', {
                ...body,
                privacyConsent: true,
                ...change,
            }),
        ).toMatchObject(refusal(422, reason));
    });

    test('nobody signs in before the code is confirmed', async () => {
        await register('unconfirmed@example.com');
        expect(await login('unconfirmed@example.com')).toMatchObject(
            refusal(401, 'wrong_password'),
        );
    });

    test('registering a taken identifier never changes that account', async () => {
        const { identifier } = await server.signUpPatient();
        const sent = await register(identifier, 'another password');
        expect(await verify(sent)).toMatchObject(
            refusal(401, 'already_registered'),
        );
        expect((await login(identifier, 'another password')).status).toBe(401);
        expect((await login(identifier)).status).toBe(200);
    });
});

describe('a one-time code', () => {
    test('is read as typed, and works once even when sent twice at once', async () => {
        const sent = await register('once@example.com');
        const fullWidth = sent.code.replace(/\d/g, (digit: string) =>
            String.fromCharCode(0xff10 + Number(digit)),
        );
        const typed = { ...sent, code: ` ${fullWidth} ` };
        const answers = await Promise.all([verify(typed), verify(typed)]);
        expect(answers.map(({ status }) => status).sort()).toEqual([200, 401]);
    });

    test('lasts ten minutes', async () => {
        const early = await register('early@example.com');
        const late = await register('late@example.com');
        server.clock.advance(10 * MINUTE - 1);
        expect((await verify(early)).status).toBe(200);
        server.clock.advance(1);
        expect(await verify(late)).toMatchObject(refusal(401, 'code_expired'));
    });

    test('allows five tries, however many come at once', async () => {
        const sent = await register('tries@example.com');
        const wrong = { ...sent, code: otherThan(sent.code) };
        const answers = await Promise.all(
            Array.from({ length: 12 }, () => verify(wrong)),
        );
        expect(
            answers.filter(({ body }) => body.reason === 'wrong_code'),
        ).toHaveLength(5);
        expect(await verify(sent)).toMatchObject(refusal(401, 'code_expired'));
    });

    test('belongs to its challenge and its purpose', async () => {
        const owner = await register('own@example.com');
        const stranger = await register('own@example.com', 'the stranger’s');
        expect((await verify({ ...stranger, code: owner.code })).status).toBe(
            401,
        );
        expect(
            await server.post('/auth/reset-password', { ...owner, password }),
        ).toMatchObject(refusal(401, 'code_expired'));
        await succeeded(verify(owner));
        expect((await login('own@example.com')).status).toBe(200);
    });
});

describe('a sign-in', () => {
    test('gives one answer for a wrong password and for no account', async () => {
        const { identifier } = await server.signUpViewer();
        const wrong = await login(identifier, 'not the password');
        expect(wrong).toMatchObject(refusal(401, 'wrong_password'));
        expect((await login('nobody@example.com')).body).toEqual(wrong.body);
    });

    test('outlasts months of a closed app, but not a year', async () => {
        const tokens = await (await server.signUpViewer()).signIn();
        await succeeded(account(tokens));
        server.clock.advance(HOUR);
        expect(await account(tokens)).toMatchObject(
            refusal(401, 'token_expired'),
        );
        server.clock.advance(300 * DAY);
        const second = await succeeded(refresh(tokens));
        server.clock.advance(300 * DAY);
        const third = await succeeded(refresh(second));
        expect((await account(third)).status).toBe(200);
        server.clock.advance(365 * DAY);
        expect(await refresh(third)).toMatchObject(refusal(401, 'signed_out'));
    });

    test('survives lost refresh replies, and then retires the old token', async () => {
        const first = await (await server.signUpViewer()).signIn();
        const replies = await Promise.all(
            [1, 2, 3].map(() => succeeded(refresh(first))),
        );
        expect(new Set(replies.map((each) => each.refreshToken)).size).toBe(1);
        await succeeded(refresh(replies[0]));
        expect(await refresh(first)).toMatchObject(refusal(401, 'signed_out'));
    });

    test('ends at once on logout, on that device only', async () => {
        const person = await server.signUpViewer();
        const tablet = await person.signIn();
        await succeeded(account(tablet));
        expect((await server.post('/auth/logout', tablet)).status).toBe(204);
        expect(await account(tablet)).toMatchObject(refusal(401, 'signed_out'));
        expect((await refresh(tablet)).status).toBe(401);
        expect((await person.get('/account')).status).toBe(200);
    });

    test('cannot be forged from another token', async () => {
        const [own, other] = [
            await server.signUpViewer(),
            await server.signUpViewer(),
        ];
        const [header, , signature] = own.tokens.accessToken.split('.');
        const claims = other.tokens.accessToken.split('.')[1];
        const unsigned = Buffer.from('{"alg":"none"}').toString('base64url');
        for (const accessToken of [
            `${header}.${claims}.${signature}`,
            `${unsigned}.${claims}.`,
            own.tokens.refreshToken,
        ])
            expect(await account({ accessToken })).toMatchObject(
                refusal(401, 'invalid_token'),
            );
        const refreshToken = own.tokens.refreshToken.replace(own.id, other.id);
        expect((await refresh({ refreshToken })).status).toBe(401);
    });
});

describe('a password reset', () => {
    const reset = async (identifier: string) =>
        server.post('/auth/reset-password', {
            ...(await challenge('/auth/request-reset', identifier)),
            password: 'a new password',
        });

    test('replaces the password, ends other sign-ins and lifts the lock', async () => {
        const person = await server.signUpPatient();
        for (let i = 0; i < 10; i++) await login(person.identifier, 'guess');
        expect((await login(person.identifier)).status).toBe(429);

        const tokens = await succeeded(reset(person.identifier));
        expect((await account(tokens)).body.id).toBe(person.id);
        expect(await person.get('/account')).toMatchObject(
            refusal(401, 'signed_out'),
        );
        expect((await refresh(person.tokens)).status).toBe(401);
        expect((await login(person.identifier)).status).toBe(401);
        await succeeded(login(person.identifier, 'a new password'));
    });

    test('tells only the holder of the code that there is no account', async () => {
        expect(await reset('stranger@example.com')).toMatchObject(
            refusal(401, 'not_registered'),
        );
    });
});

test('a restart keeps sign-ins, and a new signing key asks only for a refresh', async () => {
    const { tokens } = await server.signUpViewer();
    await server.restart();
    expect((await account(tokens)).status).toBe(200);
    await server.restart({ env: { TOKEN_SECRET: 'k'.repeat(32) } });
    expect(await account(tokens)).toMatchObject(refusal(401, 'invalid_token'));
    expect((await account(await succeeded(refresh(tokens)))).status).toBe(200);
});

test('no password, identifier, token or code is logged', async () => {
    const { identifier, tokens, id } = await server.signUpPatient();
    await login(identifier, 'a mistyped password');
    await server.get(`/nowhere/${id}?identifier=${identifier}`);
    const log = server.logs.join('');
    expect(log).toContain('"route":"/auth/login","status":401');
    for (const secret of [
        password,
        'a mistyped password',
        'example.com',
        '912345678',
        '127.0.0.1"',
        id,
        tokens.accessToken,
        `"${server.lastCode(identifier)}"`,
    ])
        expect(log).not.toContain(secret);
});
