import { createPhone } from '@/features/settings/testing/phone';
import { DAY, firstRevision, planReminders } from '@medication-reminder/core';
import { expect, onTestFinished, test, vi } from 'vitest';
import {
    aPlan,
    inTaipei,
    marked,
    taipei,
} from '../../../../packages/core/src/doses/testing/builders';
import { startTestServer, succeeded } from '../../../server/src/testing';

test('a run after a cold start, offline, keeps the refill reminder of a supply counted last month', async () => {
    const now = taipei('03-15 12:00');
    vi.useFakeTimers({ now, toFake: ['Date'], shouldAdvanceTime: true });
    onTestFinished(() => void vi.useRealTimers());
    const server = await startTestServer({ now });
    onTestFinished(() => server.close());
    const patient = await server.signUpPatient();
    const createdAt = taipei('01-01 00:00').toISOString();
    const plan = aPlan({ createdAt, startDate: '2027-01-01' });
    const countedAt = taipei('02-28 07:00').toISOString();
    const changes = [
        { table: 'plan-revisions', row: firstRevision(plan) },
        { table: 'supplies', row: { id: plan.id, count: 28, countedAt } },
        { table: 'dose-events', row: marked(plan, '02-28 08:00') },
    ].map(({ table, row }) => ({ table, row: { ...row, updatedAt: now } }));
    await succeeded(patient.post('/sync', { cursor: null, changes }));
    const phone = createPhone(server.url);
    const app = await phone.launch();
    await app.beginSession(await patient.signIn());
    await app.syncNow();

    phone.online = false;
    await phone.launch();
    const { readReminderRecords } = await import('./reminderRecords');
    const records = await readReminderRecords({
        from: new Date(+now - 8 * DAY),
        to: new Date(+now + 30 * DAY),
    });
    expect(
        planReminders({ ...records, now, capacity: 64 })
            .filter(({ kind }) => kind === 'refill')
            .map(({ at }) => inTaipei(at)),
    ).toEqual(['03-21 10:00']);
});
