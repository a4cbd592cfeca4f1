import { setTimeout } from 'node:timers/promises';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { rowFor } from '../records/testing/rows';
import { POSTGRES_URL, startTestServer, type TestServer } from '../testing';
import { invite, share } from './testing/share';

const times = <Result>(count: number, make: () => Promise<Result>) =>
    Promise.all(Array.from({ length: count }, () => make()));

// The embedded database has one connection, so nothing there is simultaneous.
describe.runIf(POSTGRES_URL)('at the same moment, on PostgreSQL', () => {
    let server: TestServer;
    beforeAll(async () => {
        server = await startTestServer({ env: { DATABASE_POOL_SIZE: '10' } });
    });
    afterAll(() => server.close());

    it('twenty people redeem one code, and one gets a grant', async () => {
        const patient = await server.signUpPatient();
        const people = await times(20, server.signUpViewer);
        const { code } = await invite(patient, ['vitals']);
        const answers = await Promise.all(
            people.map((person) => person.post('/share/redeem', { code })),
        );
        expect(answers.map(({ status }) => status).sort()).toEqual([
            201,
            ...Array(19).fill(409),
        ]);
        expect((await patient.get('/share/grants')).body.items).toHaveLength(1);
    });

    it('no read that starts after a revoke has returned yields a row', async () => {
        const patient = await server.signUpPatient();
        const viewer = await server.signUpViewer();
        const reading = rowFor('vitals', server.clock.now());
        await patient.put(`/vitals/${reading.id}`, reading);
        const rowsRead = async () =>
            (await viewer.get(`/vitals?patientId=${patient.id}`)).body.items
                ?.length ?? 0;

        for (let round = 0; round < 10; round++) {
            const { id } = await share(patient, viewer, ['vitals']);
            expect(await times(8, rowsRead)).toEqual(Array(8).fill(1));
            let revoked = false;
            const readers = times(8, async () => {
                while (!revoked) await rowsRead();
                return rowsRead();
            });
            await patient.delete(`/share/grants/${id}`);
            revoked = true;
            const next = rowsRead();
            expect([await next, ...(await readers)]).toEqual(Array(9).fill(0));
        }
    });

    it('an older code that races a revoke never wins', async () => {
        const patient = await server.signUpPatient();
        const viewer = await server.signUpViewer();
        for (let round = 0; round < 30; round++) {
            const { id } = await share(patient, viewer, ['vitals']);
            const { code } = await invite(patient, ['meds']);
            // Each round sends the revoke a little later into the redeem.
            const [redeemed] = await Promise.all([
                viewer.post('/share/redeem', { code }),
                setTimeout(round / 2).then(() =>
                    patient.delete(`/share/grants/${id}`),
                ),
            ]);
            expect(redeemed.status).toBeLessThan(500);
            expect((await viewer.get('/share/grants')).body.items).toEqual([]);
        }
    });
});
