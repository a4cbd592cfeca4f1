import { SECOND } from '@medication-reminder/core';
import { once } from 'node:events';
import { request, type IncomingMessage } from 'node:http';
import { setTimeout } from 'node:timers/promises';
import { pathToFileURL } from 'node:url';
import type { Worker } from 'node:worker_threads';
import pg from 'pg';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { MAX_BODY_BYTES } from '../http/errors';
import { planRow, rowFor } from '../records/testing/rows';
import { share } from '../sharing/testing/share';
import { httpClient, succeeded, TEST_PASSWORD } from '../testing';
import { createTestDatabase, POSTGRES_URL } from '../testing/database';
import { pgBouncerTo } from '../testing/pgBouncer';
import { bundledCommand, serving } from '../testing/process';
import { bearer, refusal, serverForTest } from '../testing/suite';

const command = POSTGRES_URL ? await bundledCommand() : [];
const PATIENTLY = { timeout: 30 * SECOND };

async function serverWithLane(env?: Record<string, string>) {
    const started = once(process, 'worker').then(async ([thread]) => {
        const [port] = await once(thread, 'message');
        return { thread: thread as Worker, port };
    });
    const laneProgram = pathToFileURL(command[1]!);
    const server = await serverForTest({ laneProgram, now: new Date(), env });
    const patient = await server.signUpPatient();
    const onFirstThread = vi.spyOn(server.db, 'asUser');
    return { server, patient, onFirstThread, ...(await started) };
}

const newPlan = () => planRow(new Date().toISOString());

/** With no stated length, which takes a request to the lane. */
function inChunks(method: string, url: string, headers: object) {
    return request(url, {
        method,
        headers: {
            'content-type': 'application/json',
            'transfer-encoding': 'chunked',
            ...headers,
        },
    }).on('error', () => {});
}

async function statusOf(sent: ReturnType<typeof request>) {
    const [answer] = (await once(sent, 'response')) as [IncomingMessage];
    return answer.resume().statusCode;
}

/** Holds up every request for records inside the database. */
async function lockRecords(env: object) {
    const { pathname } = new URL(
        (env as { DATABASE_URL: string }).DATABASE_URL,
    );
    const client = new pg.Client(new URL(pathname, POSTGRES_URL).href);
    await client.on('error', () => {}).connect();
    await client.query('begin; lock table records');
    const waiting = `select from pg_locks where not granted and database =
        (select oid from pg_database where datname = current_database())`;
    return {
        reached: () =>
            vi.waitUntil(
                async () => (await client.query(waiting)).rowCount,
                PATIENTLY,
            ),
        release: () => client.end(),
    };
}

describe.runIf(POSTGRES_URL)('the slow lane', { timeout: 60 * SECOND }, () => {
    test('takes plans, derived doses, exports and long bodies, and no everyday request', async () => {
        const { patient, onFirstThread } = await serverWithLane();
        const plan = newPlan();
        const changes = Array.from({ length: 200 }, () => ({
            table: 'visits',
            row: rowFor('visits', new Date(), { notes: '藥'.repeat(1000) }),
        }));
        await succeeded(patient.put(`/med-plans/${plan.id}`, plan));
        await succeeded(patient.get('/dose-events'));
        await succeeded(patient.post('/sync', { cursor: null, changes }));
        const { records } = await succeeded(patient.get('/account/export'));
        expect(records['plan-revisions']).toMatchObject([{ planId: plan.id }]);
        expect(records.visits).toHaveLength(200);
        expect(records.visits).toContainEqual(
            expect.objectContaining(changes[0]!.row),
        );
        expect(onFirstThread).not.toHaveBeenCalled();

        await succeeded(patient.get('/dose-events?recordedOnly=true'));
        await succeeded(patient.post('/sync', { cursor: null, changes: [] }));
        expect(onFirstThread).toHaveBeenCalledTimes(2);
    });

    test("takes a heavy account's lists, with the same answer, headers and log line", async () => {
        const { server, patient, onFirstThread } = await serverWithLane({
            REQUESTS_PER_MINUTE: '',
        });
        const other = await server.signUpViewer();
        const visit = rowFor('visits', new Date(), {
            notes: '藥'.repeat(1000),
        });
        await succeeded(patient.put(`/visits/${visit.id}`, visit));
        async function list(headers?: Record<string, string>) {
            onFirstThread.mockClear();
            const answer = await patient.call(
                'GET',
                '/visits',
                undefined,
                headers,
            );
            const shown = Object.fromEntries(answer.headers);
            for (const name in shown)
                if (/date|remaining|reset/.test(name)) shown[name] = 'varies';
            const isRelayed = onFirstThread.mock.calls.length === 0;
            return { ...answer, headers: shown, isRelayed };
        }
        const direct = await list();
        expect(direct).toMatchObject({
            isRelayed: false,
            headers: {
                'cache-control': 'no-store',
                'content-encoding': 'gzip',
            },
        });

        async function listWhileBusy(headers?: Record<string, string>) {
            const lock = await lockRecords(server.database.env);
            const slow = [1, 2, 3, 4].map(() => patient.get('/vitals'));
            await setTimeout(200);
            await other.get('/account');
            await lock.release();
            await Promise.all(slow);
            return list(headers);
        }
        await expect
            .poll(listWhileBusy, PATIENTLY)
            .toEqual({ ...direct, isRelayed: true });
        await expect
            .poll(
                () => listWhileBusy({ 'if-none-match': direct.headers.etag! }),
                PATIENTLY,
            )
            .toMatchObject({ status: 304, isRelayed: true });
        await expect
            .poll(() => JSON.parse(server.logs.at(-1)!))
            .toMatchObject({ route: '/visits', status: 304 });
    });

    test("notes a viewer's read, and obeys a revoke and an ended sign-in at once", async () => {
        const { server, patient } = await serverWithLane();
        const viewer = await server.signUpViewer();
        const grant = await share(patient, viewer, ['meds']);
        const path = `/med-plans?patientId=${patient.id}`;
        await succeeded(viewer.get(path));
        expect(await succeeded(patient.get('/account/export'))).toMatchObject({
            accessHistory: [{ viewerId: viewer.id, scope: 'meds' }],
        });

        await succeeded(patient.delete(`/share/grants/${grant.id}`));
        expect(await viewer.get(path)).toMatchObject(
            refusal(403, 'not_shared'),
        );
        const { refreshToken } = patient.tokens;
        await succeeded(patient.post('/auth/logout', { refreshToken }));
        expect(await patient.get(path)).toMatchObject(
            refusal(401, 'signed_out'),
        );
    });

    test('leaves a deletion to the first thread, which logs it for restores', async () => {
        const { server, patient } = await serverWithLane();
        const deletion = inChunks(
            'DELETE',
            `${server.url}/account`,
            bearer(patient.tokens),
        );
        deletion.end(JSON.stringify({ password: TEST_PASSWORD }));
        expect(await statusOf(deletion)).toBe(204);
        expect(server.logs.join()).toContain('deletedAccount');
    });

    test('answers nobody but the first thread', async () => {
        const { patient, port } = await serverWithLane();
        const direct = httpClient(
            `http://127.0.0.1:${port}`,
            bearer(patient.tokens),
        );
        expect(await direct.get('/med-plans')).toMatchObject(
            refusal(404, 'not_found'),
        );
    });

    test('refuses an endless body, and loses no turn to callers who hang up', async () => {
        const { server, patient } = await serverWithLane();
        const upload = (headers = {}) =>
            inChunks('POST', `${server.url}/sync`, {
                ...bearer(patient.tokens),
                ...headers,
            });
        const endless = upload();
        endless.write(' '.repeat(MAX_BODY_BYTES + 1));
        expect(await statusOf(endless)).toBe(413);

        for (let count = 0; count < 5; count++) {
            const broken = upload({ expect: '100-continue' });
            await once(broken, 'continue');
            broken.destroy();
        }
        await succeeded(patient.get('/med-plans'));
        expect(server.logs.join()).not.toContain('internal_error');
    });

    test('that dies has its callers try again, and the first thread then serves them', async () => {
        const { server, patient, thread, onFirstThread } =
            await serverWithLane();
        const plan = newPlan();
        const save = () => patient.put(`/med-plans/${plan.id}`, plan);
        const lock = await lockRecords(server.database.env);
        const underWay = save();
        await lock.reached();
        await thread.terminate();
        expect(await underWay).toMatchObject(refusal(503, 'unavailable'));

        await lock.release();
        expect(await succeeded(save())).toMatchObject({ id: plan.id });
        expect(onFirstThread).toHaveBeenCalledOnce();
    });

    test('works through PgBouncer, and ends its write at SIGTERM', async () => {
        const database = await createTestDatabase();
        onTestFinished(database.remove);
        const { DATABASE_URL } = database.env as { DATABASE_URL: string };
        const server = await serving(command, {
            DATABASE_URL: await pgBouncerTo(DATABASE_URL, 'transaction'),
        });
        const patient = await server.signInAsSample();
        const plan = newPlan();
        const saving = inChunks('PUT', `${server.url}/med-plans/${plan.id}`, {
            ...bearer(patient.tokens),
            expect: '100-continue',
        });
        await once(saving, 'continue');
        server.child.kill('SIGTERM');
        await vi.waitFor(
            () => expect(server.visitor.get('/healthz')).rejects.toThrow(),
            PATIENTLY,
        );
        expect(await statusOf(saving.end(JSON.stringify(plan)))).toBe(200);
        expect((await server.exited).code).toBe(0);
    });
});
