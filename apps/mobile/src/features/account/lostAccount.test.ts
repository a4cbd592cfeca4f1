import { DAY, type Tokens } from '@medication-reminder/core';
import { eq } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { afterAll, expect, test } from 'vitest';
import { accounts } from '../../../../server/src/accounts/tables';
import { rowFor } from '../../../../server/src/records/testing/rows';
import {
    httpClient,
    PATIENT_PROFILE,
    startTestServer,
    succeeded,
    type Person,
} from '../../../../server/src/testing';
import { bearer } from '../../../../server/src/testing/suite';
import { createPhone } from '../settings/testing/phone';

const server = await startTestServer({ now: new Date() });
afterAll(() => server.close());

const yesterday = new Date(Date.now() - DAY);
const [synced, unsynced] = [120, 130].map((v1) =>
    rowFor('vitals', yesterday, { v1 }),
);

/** As a restore leaves an account that was made after the backup. */
const lose = ({ id }: Person) =>
    server.db
        .privileged('operate')
        .orm.delete(accounts)
        .where(eq(accounts.id, id));

/** With the lock on, a photo, and two readings of which one has synced. */
async function phoneOf(patient: Person) {
    const phone = createPhone(server.url);
    const app = await phone.launch();
    await app.beginSession(await patient.signIn());
    await app.setDeviceLinks({ biometrics: true });
    await app.saveRecord('vitals', synced);
    await app.syncNow();
    phone.online = false;
    await app.saveRecord('vitals', unsynced);
    await app.syncNow();
    phone.photos.add(`${patient.id}/lunch`);
    return { phone, app };
}

async function afterLoss() {
    const patient = await server.signUpPatient({
        displayName: 'Sample Mother',
    });
    const { phone, app } = await phoneOf(patient);
    await lose(patient);
    phone.online = true;
    return { patient, phone, app };
}

async function signUpAgain({ identifier, password }: Person): Promise<Tokens> {
    const { challengeId } = await succeeded(
        server.post('/auth/register', {
            identifier,
            password,
            privacyConsent: true,
        }),
    );
    const code = server.lastCode(identifier);
    return succeeded(server.post('/auth/verify-code', { challengeId, code }));
}

async function readingsOf(tokens: Tokens) {
    const client = httpClient(server.url, bearer(tokens));
    const { items } = await succeeded(client.get('/vitals'));
    return items.map(({ v1 }) => v1).sort();
}

const ownersOn = ({ storage, photos }: ReturnType<typeof createPhone>) => [
    ...new Set([...storage.keys(), ...photos].join().match(/[\da-f-]{36}/g)),
];

test('a patient who signs up again keeps records, photos, lock and profile', async () => {
    const { patient, phone, app } = await afterLoss();
    const tokens = await signUpAgain(patient);
    await app.beginSession(tokens);
    expect(phone.confirm).toHaveBeenCalledExactlyOnceWith(
        expect.objectContaining({
            title: expect.stringContaining('Sample Mother'),
        }),
    );
    const { account } = app.useSession.getState();
    expect(account?.id).not.toBe(patient.id);
    expect(account?.profile).toMatchObject({
        role: 'patient',
        medicineIds: patient.profile.medicineIds,
    });
    expect(await app.syncNow()).toMatchObject({ failing: false, waiting: [] });
    expect(await readingsOf(tokens)).toEqual([120, 130]);
    expect([...phone.photos]).toEqual([`${account?.id}/lunch`]);
    expect(app.useDeviceLinks.getState().biometrics).toBe(true);
    expect(ownersOn(phone)).toEqual([account?.id]);
});

test('they join the records of an account that was made again on another device', async () => {
    const { patient, phone, app } = await afterLoss();
    const { identifier } = patient;
    const again = await server.signUpPatient({
        identifier,
        displayName: 'Mum',
    });
    // More writes than the lost account had, so its cursor would look valid.
    for (const v1 of [140, 150]) {
        const row = rowFor('vitals', yesterday, { v1 });
        await succeeded(again.put(`/vitals/${row.id}`, row));
    }
    await app.beginSession(await again.signIn());
    expect(phone.confirm.mock.lastCall?.[0].message).toContain('Mum');
    await app.syncNow();
    expect(await readingsOf(again.tokens)).toEqual([120, 130, 140, 150]);
    const { rows } = await app.readRecords('vitals');
    expect(rows).toHaveLength(4);
});

test('if its medicines are no longer listed, the records wait for the setup, and a sign-out warns of them', async () => {
    const { patient, phone, app } = await afterLoss();
    const held = app.useSession.getState().account!;
    const profile = { ...held.profile!, medicineIds: [randomUUID()] };
    await app.rememberAccount({ ...held, profile });
    const tokens = await signUpAgain(patient);
    await app.beginSession(tokens);
    const account = app.useSession.getState().account!;
    expect(account.profile).toBeNull();
    await (await import('./confirmSignOut')).confirmSignOut(account);
    expect(phone.confirm.mock.lastCall?.[0].message).toMatch(/earlier account/);

    const client = httpClient(server.url, bearer(tokens));
    const setUp = await succeeded(client.put('/profile', PATIENT_PROFILE));
    await app.rememberAccount({ ...account, profile: setUp });
    await app.syncNow();
    expect(await readingsOf(tokens)).toEqual([120, 130]);
});

test('none pass to another number, or to somebody else with the same one', async () => {
    for (const sameNumber of [false, true]) {
        const { patient, phone, app } = await afterLoss();
        const identifier = sameNumber ? patient.identifier : undefined;
        const other = await server.signUpPatient({ identifier });
        if (sameNumber) phone.confirm.mockResolvedValueOnce(false);
        await app.beginSession(await other.signIn());
        expect(phone.confirm.mock.lastCall?.[0].title).toMatch(/^Sign out/);
        await app.syncNow();
        expect(await readingsOf(other.tokens)).toEqual([]);
        expect(ownersOn(phone)).toEqual([other.id]);
    }
});

test('an account that its owner deleted is wiped, and never offered', async () => {
    const patient = await server.signUpPatient();
    const { phone, app } = await phoneOf(patient);
    const { identifier, password } = patient;
    await succeeded(patient.delete('/account', { password }));
    const again = await server.signUpPatient({ identifier });
    app.useSession.setState({ expired: true });
    phone.online = true;
    await app.beginSession(await again.signIn());
    await app.syncNow();
    expect(phone.confirm).not.toHaveBeenCalled();
    expect(await readingsOf(again.tokens)).toEqual([]);
    expect(ownersOn(phone)).toEqual([again.id]);
});

test('killed at any write, the device holds one whole copy, and can go on', async () => {
    let kills = 0;
    for (let finished = false; !finished; kills++) {
        const { patient, phone, app } = await afterLoss();
        const { identifier } = patient;
        const again = await server.signUpPatient({ identifier });
        const tokens = await again.signIn();
        phone.writesLeft = kills;
        finished = await Promise.race([
            app.beginSession(tokens).then(() => true),
            phone.killed.then(() => false),
        ]);

        const next = await phone.launch();
        expect(ownersOn(phone)).toEqual([
            next.useSession.getState().account?.id,
        ]);
        await next.beginSession(await again.signIn());
        await next.syncNow();
        expect(await readingsOf(again.tokens)).toEqual([120, 130]);
        expect([...phone.photos]).toEqual([`${again.id}/lunch`]);
    }
    expect(kills).toBeGreaterThan(10);
});
