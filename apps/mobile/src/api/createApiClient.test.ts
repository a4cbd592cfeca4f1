import { HOUR, type Tokens } from '@medication-reminder/core';
import { getAdapter } from 'axios';
import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../../../server/src/testing';
import { createApiClient, type SessionEnd } from './createApiClient';

const server = await startTestServer();
afterAll(() => server.close());

async function signedIn() {
    const patient = await server.signUpPatient();
    const state = {
        tokens: (await patient.signIn()) as Tokens | null,
        ends: [] as SessionEnd[],
        refreshes: 0,
        /** Runs once the server has answered a refresh; may spoil the reply. */
        afterRefresh: (_reply: { data: unknown }): unknown => undefined,
    };
    const api = createApiClient({
        baseURL: server.url,
        proxy: false,
        async adapter(config) {
            const isRefresh = config.url === '/auth/refresh';
            if (isRefresh) state.refreshes++;
            const reply = await getAdapter('http')(config);
            if (isRefresh) await state.afterRefresh(reply);
            return reply;
        },
        tokens: {
            read: async () => state.tokens,
            write: async (tokens) => void (state.tokens = tokens),
        },
        onSessionEnded: (end) => state.ends.push(end),
    });
    return { api, state, patient };
}

test('five 401s at once make one refresh', async () => {
    const { api, state } = await signedIn();
    server.clock.advance(2 * HOUR);
    await Promise.all(Array.from({ length: 5 }, () => api.get('/account')));
    expect(state).toMatchObject({ refreshes: 1, ends: [] });
});

test('a lost refresh reply signs nobody out', async () => {
    const { api, state } = await signedIn();
    server.clock.advance(2 * HOUR);
    state.afterRefresh = (reply) =>
        (reply.data = '<html>Join our Wi-Fi</html>');
    await expect(api.get('/account')).rejects.toMatchObject({
        reason: 'unreachable',
    });
    state.afterRefresh = () => {};
    expect((await api.get('/account')).status).toBe(200);
    expect(state.ends).toEqual([]);
});

test("a Wi-Fi sign-in page's 200 deletes no account and replaces no setting", async () => {
    const { api } = await signedIn();
    for (const data of ['<html>Join our Wi-Fi</html>', '']) {
        const adapter = async (config) => ({
            data,
            status: 200,
            statusText: 'OK',
            headers: {},
            config,
        });
        for (const call of [
            api.delete('/account', { adapter }),
            api.get('/config', { adapter }),
        ])
            await expect(call).rejects.toMatchObject({ reason: 'unreachable' });
    }
});

test('a wrong password and a 403 are given as they are, without a refresh', async () => {
    const { api, state } = await signedIn();
    const other = await server.signUpPatient();
    await expect(
        api.delete('/account', { data: { password: 'wrong' } }),
    ).rejects.toMatchObject({ status: 401, reason: 'wrong_password' });
    await expect(
        api.get(`/vitals?patientId=${other.id}`),
    ).rejects.toMatchObject({ status: 403, reason: 'not_shared' });
    expect(state).toMatchObject({ refreshes: 0, ends: [] });
});

test('a call is not repeated for whoever signed in meanwhile', async () => {
    const { api, state } = await signedIn();
    server.clock.advance(2 * HOUR);
    const next = await server.signUpPatient();
    state.afterRefresh = () => (state.tokens = next.tokens);
    await expect(api.get('/account')).rejects.toMatchObject({
        reason: 'signed_out',
    });
    expect(state).toMatchObject({ tokens: next.tokens, ends: [] });
});

test('an ended sign-in and a deleted account are told apart', async () => {
    const { api, state, patient } = await signedIn();
    await server.post('/auth/logout', state.tokens);
    await expect(api.get('/account')).rejects.toMatchObject({ status: 401 });
    await patient.delete('/account', { password: patient.password });
    await expect(api.get('/account')).rejects.toMatchObject({ status: 401 });
    expect(state.ends).toEqual(['expired', 'account_deleted']);
});
