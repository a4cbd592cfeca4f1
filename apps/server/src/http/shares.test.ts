import { SECOND } from '@medication-reminder/core';
import { request } from 'node:http';
import { setImmediate } from 'node:timers/promises';
import { expect, onTestFinished, test, vi } from 'vitest';
import { share as shareWith } from '../sharing/testing/share';
import { bearer, refusal, serverForTest } from '../testing/suite';
import { MAX_BODY_VALUES } from './jsonBodies';
import { sharesOf, type Share } from './shares';

/** A clock that moves only when told to, and work that takes its time on it. */
function stoppedClock() {
    let now = 1;
    const spy = vi.spyOn(performance, 'now').mockImplementation(() => now);
    onTestFinished(() => spy.mockRestore());
    return {
        advance: (ms: number) => (now += ms),
        async work(share: Share, ms: number) {
            share.meter();
            now += ms;
            await setImmediate();
        },
    };
}

async function isAdmittedAtOnce(share: Share) {
    let [admitted, abandoned] = [false, false];
    const entering = share
        .enter(() => abandoned)
        .then(({ leave }) => {
            admitted = true;
            leave();
        });
    await setImmediate();
    const atOnce = admitted;
    abandoned = true;
    await entering;
    return atOnce;
}

test('an account that has used its share waits, while others are there, until it is back', async () => {
    const { advance, work } = stoppedClock();
    const shareOf = sharesOf(1);
    const [heavy, other] = [shareOf('heavy'), shareOf('other')];
    await isAdmittedAtOnce(other);
    await work(heavy, 100);
    expect(await isAdmittedAtOnce(heavy)).toBe(true);
    await work(heavy, 100);
    expect(await isAdmittedAtOnce(heavy)).toBe(false);
    expect(await isAdmittedAtOnce(other)).toBe(true);

    advance(3 * SECOND);
    expect(await isAdmittedAtOnce(heavy)).toBe(true);
    await isAdmittedAtOnce(other);
    expect(await isAdmittedAtOnce(heavy)).toBe(false);
    advance(8 * SECOND);
    await isAdmittedAtOnce(other);
    expect(await isAdmittedAtOnce(heavy)).toBe(true);
});

test('work on an idle server makes no debt', async () => {
    const { work } = stoppedClock();
    const shareOf = sharesOf(1);
    await work(shareOf('heavy'), 60 * SECOND);
    await isAdmittedAtOnce(shareOf('other'));
    expect(await isAdmittedAtOnce(shareOf('heavy'))).toBe(true);
});

test('an account holds four connections at most, also if it hangs up, and loses no turn', async () => {
    const server = await serverForTest();
    const [busy, other] = [
        await server.signUpPatient(),
        await server.signUpPatient(),
    ];
    let started = 0;
    let release!: () => void;
    const held = new Promise<void>((resolve) => (release = resolve));
    const { asUser } = server.db;
    vi.spyOn(server.db, 'asUser').mockImplementation((user, onAnswer) => {
        const db = asUser(user, onAnswer);
        if (user.id !== busy.id) return db;
        const run = db.run.bind(db);
        started++;
        return Object.assign(db, {
            run: (...statements: Parameters<typeof run>) =>
                held.then(() => run(...statements)),
        });
    });

    const hungUp = Array.from({ length: 8 }, () =>
        request(`${server.url}/vitals`, {
            headers: bearer(busy.tokens),
            agent: false,
        })
            .on('error', () => {})
            .end(),
    );
    await expect.poll(() => started, { timeout: 30 * SECOND }).toBe(4);
    for (const each of hungUp) each.destroy();
    const waiting = Array.from({ length: 10 }, () => busy.get('/vitals'));
    for (let i = 0; i < 5; i++)
        expect((await other.get('/vitals')).status).toBe(200);
    expect(started).toBe(4);

    release();
    for (const { status } of await Promise.all(waiting))
        expect(status).toBe(200);
});

test('a body of too many values is refused unparsed, and commas in a text are none', async () => {
    const server = await serverForTest();
    const patient = await server.signUpPatient();
    const send = (row: unknown) =>
        patient.post('/sync', {
            cursor: null,
            changes: [{ table: 'vitals', row }],
        });
    expect(await send(Array(MAX_BODY_VALUES).fill({}))).toMatchObject(
        refusal(413, 'body_too_large'),
    );
    expect((await send('",'.repeat(2 * MAX_BODY_VALUES))).status).toBe(200);
});

test("a revoke and a viewer's check do not wait behind the account's other requests", async () => {
    const server = await serverForTest();
    const [patient, viewer] = [
        await server.signUpPatient(),
        await server.signUpViewer(),
    ];
    const path = `/share/grants/${(await shareWith(patient, viewer, ['vitals', 'meds'])).id}`;
    let started = 0;
    let release!: () => void;
    const held = new Promise<void>((resolve) => (release = resolve));
    const { asUser } = server.db;
    const spy = vi.spyOn(server.db, 'asUser').mockImplementation((user) => {
        const db = asUser(user);
        const run = db.run.bind(db);
        started++;
        return Object.assign(db, {
            run: (...statements: Parameters<typeof run>) =>
                held.then(() => run(...statements)),
        });
    });
    const lists = [patient, viewer].flatMap((person) =>
        Array.from({ length: 5 }, () => person.get('/vitals')),
    );
    await expect.poll(() => started, { timeout: 30 * SECOND }).toBe(8);
    spy.mockRestore();

    expect((await patient.patch(path, { scopes: ['meds'] })).status).toBe(200);
    expect((await patient.delete(path)).status).toBe(204);
    expect((await viewer.get('/share/grants')).body.items).toEqual([]);
    release();
    await Promise.all(lists);
}, 40_000);
