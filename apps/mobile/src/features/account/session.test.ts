import { DAY } from '@medication-reminder/core';
import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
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

/** Signed in, with a photo, the lock on, and one walk that has not synced. */
async function phoneInUse(patient: Person) {
    const phone = createPhone(server.url);
    const app = await phone.launch();
    await app.beginSession(await patient.signIn());
    await app.syncNow();
    await app.setDeviceLinks({ biometrics: true });
    phone.photos.add(`${patient.id}/lunch`);
    phone.online = false;
    await app.saveRecord('exercise-logs', {
        id: randomUUID(),
        activity: 'Walking',
        minutes: 30,
        intensity: 'light',
        at: new Date().toISOString(),
    });
    await app.syncNow();
    return { phone, app };
}

const traces = ({
    storage,
    tokens,
    photos,
}: ReturnType<typeof createPhone>) => ({
    keys: [...storage.keys()].filter((key) => key !== 'preferences'),
    tokens,
    photos: photos.size,
});
const NO_TRACE = { keys: [], tokens: null, photos: 0 };

test('killed at any write of a sign-out, the next launch finishes it', async () => {
    const patient = await server.signUpPatient();
    let kills = 0;
    for (let finished = false; !finished; kills++) {
        const { phone, app } = await phoneInUse(patient);
        phone.writesLeft = kills + 1;
        finished = await Promise.race([
            app.forgetAccount().then(() => true),
            phone.killed.then(() => false),
        ]);
        const next = await phone.launch();
        expect(next.useSession.getState()).toMatchObject({
            restored: true,
            account: null,
            locked: false,
        });
        expect(traces(phone)).toEqual(NO_TRACE);
    }
    expect(kills).toBeGreaterThan(6);
});

test('offline, a launch is locked from its first moment and keeps its records', async () => {
    const patient = await server.signUpPatient();
    const { phone } = await phoneInUse(patient);
    const app = await phone.launch();
    expect(app.useSession.getState()).toMatchObject({
        locked: true,
        account: { id: patient.id },
    });
    expect((await app.syncNow()).waiting).toHaveLength(1);

    phone.online = true;
    await app.beginSession(await patient.signIn());
    expect(app.useSession.getState().locked).toBe(false);
    expect(phone.confirm).not.toHaveBeenCalled();
    await app.syncNow();
    expect((await patient.get('/exercise-logs')).body.items).toHaveLength(1);
});

test('another account signs in over an expired one only after a question', async () => {
    const [first, second] = [
        await server.signUpPatient(),
        await server.signUpPatient(),
    ];
    const { phone, app } = await phoneInUse(first);
    app.useSession.setState({ expired: true });
    phone.online = true;
    const before = traces(phone);

    phone.confirm.mockResolvedValueOnce(false);
    await app.beginSession(await second.signIn());
    expect(phone.confirm.mock.lastCall?.[0].message).toMatch(
        /1 record has not reached[^]*photos/,
    );
    expect(app.useSession.getState().account?.id).toBe(first.id);
    expect(traces(phone)).toEqual(before);

    await app.beginSession(await second.signIn());
    await app.syncNow();
    expect(app.useSession.getState()).toMatchObject({
        account: { id: second.id },
        expired: false,
    });
    expect(app.useDeviceLinks.getState().biometrics).toBe(false);
    expect(JSON.stringify([...phone.storage, ...phone.photos])).not.toContain(
        first.id,
    );
    expect((await second.get('/exercise-logs')).body.items).toEqual([]);
});

test('an answer that comes after signing out does not sign in again', async () => {
    const { phone, app } = await phoneInUse(await server.signUpPatient());
    const { account } = app.useSession.getState();
    await Promise.all([app.rememberAccount(account!), app.forgetAccount()]);
    await app.rememberAccount(account!);
    expect(app.useSession.getState().account).toBeNull();
    expect(traces(phone)).toEqual(NO_TRACE);
});

/** Launched against a server without the account, as after an older backup's restore. */
async function withAccountLost(phone: ReturnType<typeof createPhone>) {
    const stranger = await startTestServer();
    onTestFinished(() => stranger.close());
    const moved = Object.assign(createPhone(stranger.url), {
        tokens: phone.tokens,
    });
    phone.storage.forEach((value, key) => moved.storage.set(key, value));
    const app = await moved.launch();
    await expect.poll(() => app.useSession.getState().expired).toBe(true);
    return { stranger, moved, app };
}

test('a server that has never heard of the account wipes nothing', async () => {
    const { phone } = await phoneInUse(await server.signUpPatient());
    const { app } = await withAccountLost(phone);
    expect((await app.syncNow()).waiting).toHaveLength(1);
});

test('once the sign-in has ended, signing out does not promise the records back', async () => {
    const before = await phoneInUse(await server.signUpPatient());
    before.phone.online = true;
    expect((await before.app.syncNow()).waiting).toEqual([]);
    const { stranger, moved, app } = await withAccountLost(before.phone);

    moved.confirm.mockResolvedValueOnce(false);
    await app.beginSession((await stranger.signUpPatient()).tokens);
    expect(moved.confirm.mock.lastCall?.[0]).toMatchObject({
        tone: 'danger',
        message: expect.stringContaining('cannot check'),
    });
    const today = { from: new Date(Date.now() - DAY), to: new Date() };
    const { rows } = await app.readRecords('exercise-logs', today);
    expect(rows).toHaveLength(1);
});

test('offline, signing out does not promise the records back either', async () => {
    const phone = createPhone(server.url);
    const app = await phone.launch();
    await app.beginSession(await (await server.signUpPatient()).signIn());
    await app.syncNow();
    const { confirmSignOut } = await import('./confirmSignOut');
    const toneOfQuestion = async () => {
        await confirmSignOut(app.useSession.getState().account!);
        return phone.confirm.mock.lastCall?.[0].tone;
    };
    expect(await toneOfQuestion()).toBe('neutral');
    phone.online = false;
    expect(await toneOfQuestion()).toBe('danger');
});
