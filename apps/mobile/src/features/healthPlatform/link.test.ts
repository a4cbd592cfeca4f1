import { DAY, HOUR, type HealthSample } from '@medication-reminder/core';
import { afterAll, beforeAll, expect, test } from 'vitest';
import {
    startTestServer,
    type Person,
    type TestServer,
} from '../../../../server/src/testing';
import { createPhone } from '../settings/testing/phone';

let server: TestServer;
beforeAll(async () => {
    server = await startTestServer({ now: new Date() });
});
afterAll(() => server.close());

const weight = (v1: number, ago: number): HealthSample => ({
    type: 'weight',
    unit: 'kg',
    v1,
    at: new Date(Date.now() - ago),
});

async function linkedPhone(patient: Person, samples: HealthSample[]) {
    const phone = Object.assign(createPhone(server.url), { samples });
    const app = await phone.launch();
    await app.beginSession(await patient.signIn());
    const outcome = () =>
        expect.poll(() => app.useHealthImport.getState().outcome, {
            timeout: 30_000,
        });
    await app.switchHealthPlatform(true);
    await outcome().toBe('done');
    return { phone, app, outcome };
}

const stored = async (patient: Person): Promise<{ id: string; v1: number }[]> =>
    (await patient.get('/vitals')).body.items;
const weights = async (patient: Person) =>
    (await stored(patient)).map(({ v1 }) => v1).sort();

test('nothing is imported twice, nor again after an edit or a delete, on any phone', async () => {
    const patient = await server.signUpPatient();
    const samples = [
        weight(60, 31 * DAY),
        weight(61, 29 * DAY),
        weight(62, 2 * HOUR),
        weight(63, HOUR),
    ];
    const { app, outcome } = await linkedPhone(patient, samples);
    expect(await weights(patient)).toEqual([61, 62, 63]);

    const { rows } = await app.readRecords('vitals', {
        from: new Date(Date.now() - DAY),
        to: new Date(),
    });
    expect(rows).toMatchObject([
        { v1: 62, source: 'healthPlatform' },
        { v1: 63 },
    ]);
    await app.deleteRecord('vitals', rows[0]!.id);
    await app.saveRecord('vitals', { ...rows[1]!, v1: 64 });
    await app.syncNow();
    app.returnToApp();
    await outcome().toBe('done');
    expect(await weights(patient)).toEqual([61, 64]);

    await linkedPhone(patient, samples);
    expect(await weights(patient)).toEqual([61, 64]);
});

test('an import that failed offline is made good, and none follows a sign-out', async () => {
    const [patient, next] = [
        await server.signUpPatient(),
        await server.signUpPatient(),
    ];
    const { phone, app, outcome } = await linkedPhone(patient, []);
    phone.samples.push(weight(70, HOUR));
    phone.online = false;
    app.returnToApp();
    await outcome().toBe('failed');
    phone.online = true;
    app.returnToApp();
    await outcome().toBe('done');
    expect(await weights(patient)).toEqual([70]);

    await app.forgetAccount();
    await app.beginSession(await next.signIn());
    app.returnToApp();
    await outcome().toBe('none');
    expect(await weights(next)).toEqual([]);
});
