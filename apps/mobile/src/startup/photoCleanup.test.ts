import { createPhone } from '@/features/settings/testing/phone';
import { DAY, HOUR } from '@medication-reminder/core';
import { expect, onTestFinished, test } from 'vitest';
import { planRow, rowFor } from '../../../server/src/records/testing/rows';
import { startTestServer, succeeded } from '../../../server/src/testing';

test('the photo of a meal deleted elsewhere goes a day later, unless the meal came back', async () => {
    const server = await startTestServer({ now: new Date() });
    onTestFinished(() => server.close());
    const patient = await server.signUpPatient();
    const [kept, undone, recent, deleted] = Array.from({ length: 4 }, () =>
        rowFor('meal-logs', server.clock.now()),
    );
    const elsewhere = (row: object, deleted = false) => {
        server.clock.advance(1000);
        const stamped = { ...row, updatedAt: server.clock.now() };
        const changes = [{ table: 'meal-logs', row: stamped, deleted }];
        return succeeded(patient.post('/sync', { cursor: null, changes }));
    };
    const phone = createPhone(server.url);
    const app = await phone.launch();
    await app.beginSession(await patient.signIn());
    const photoOf = ({ id }) => `${patient.id}/${id}`;
    for (const meal of [kept, undone, recent, deleted]) {
        await elsewhere(meal);
        phone.photos.add(photoOf(meal));
    }

    await elsewhere(undone, true);
    await elsewhere(deleted, true);
    await app.syncNow();
    await elsewhere(undone);
    server.clock.advance(DAY);
    await elsewhere(recent, true);
    server.clock.advance(HOUR);
    await app.syncNow();
    await expect
        .poll(() => [...phone.photos], { timeout: 10_000 })
        .toEqual([kept, undone, recent].map(photoOf));
});

test('the photo of a removed medicine goes a day later', async () => {
    const server = await startTestServer({ now: new Date() });
    onTestFinished(() => server.close());
    const patient = await server.signUpPatient();
    const [kept, recent, removed] = Array.from({ length: 3 }, () =>
        planRow(server.clock.now().toISOString()),
    );
    const put = (plan: { id: string }, changes = {}) => {
        server.clock.advance(1000);
        const row = { ...plan, ...changes, updatedAt: server.clock.now() };
        return succeeded(patient.put(`/med-plans/${plan.id}`, row));
    };
    const phone = createPhone(server.url);
    const app = await phone.launch();
    await app.beginSession(await patient.signIn());
    const photoOf = ({ id }) => `${patient.id}/${id}`;
    for (const plan of [kept, recent, removed]) {
        await put(plan);
        phone.photos.add(photoOf(plan));
    }

    await put(removed, { removed: true });
    await app.syncNow();
    server.clock.advance(DAY);
    await put(recent, { removed: true });
    server.clock.advance(HOUR);
    await app.syncNow();
    await expect
        .poll(() => [...phone.photos], { timeout: 10_000 })
        .toEqual([kept, recent].map(photoOf));
});
