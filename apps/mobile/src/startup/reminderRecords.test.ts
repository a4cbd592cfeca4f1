import { createPhone } from '@/features/settings/testing/phone';
import {
    DAY,
    doseIdFor,
    firstRevision,
    planReminders,
} from '@medication-reminder/core';
import { expect, onTestFinished, test, vi } from 'vitest';
import {
    aPlan,
    inTaipei,
    taipei,
} from '../../../../packages/core/src/doses/testing/builders';
import { rowFor } from '../../../server/src/records/testing/rows';
import { startTestServer, succeeded } from '../../../server/src/testing';

/** One tablet a day, counted `age` days ago, on a phone that holds `daysKept`. */
async function refillsAfterColdStart(
    { age, count }: { age: number; count: number },
    daysKept: number,
    firstMark: 'taken' | 'skipped' = 'taken',
) {
    const now = taipei('03-15 12:00');
    vi.useFakeTimers({ now, toFake: ['Date'], shouldAdvanceTime: true });
    onTestFinished(() => void vi.useRealTimers());
    const server = await startTestServer({ now });
    onTestFinished(() => server.close());
    const patient = await server.signUpPatient();
    const on = (time: string) => new Date(+taipei(`03-15 ${time}`) - age * DAY);
    const countedAt = on('07:00').toISOString();
    const plan = aPlan({ createdAt: countedAt, startDate: '2025-01-01' });
    const mark = rowFor('dose-events', on('08:00'), {
        id: doseIdFor(plan.id, on('08:00')),
        planId: plan.id,
        status: firstMark,
    });
    const changes = [
        { table: 'plan-revisions', row: firstRevision(plan) },
        { table: 'supplies', row: { id: plan.id, count, countedAt } },
        { table: 'dose-events', row: mark },
    ].map(({ table, row }) => ({ table, row: { ...row, updatedAt: now } }));
    await succeeded(patient.post('/sync', { cursor: null, changes }));
    const phone = createPhone(server.url);
    const app = await phone.launch();
    await app.beginSession(await patient.signIn());
    await app.syncNow();
    const key = `records/1/${patient.id}/manifest`;
    const keptFrom = new Date(+now - daysKept * DAY).toISOString().slice(0, 7);
    const manifest = JSON.parse(phone.storage.get(key)!);
    for (const chunk of Object.keys(manifest.sizes))
        if (chunk.split('/')[1] < keptFrom) delete manifest.sizes[chunk];
    phone.storage.set(
        key,
        JSON.stringify({ ...manifest, keptFrom, full: true }),
    );

    phone.online = false;
    await phone.launch();
    const { readReminderRecords } = await import('./reminderRecords');
    const records = await readReminderRecords({
        from: new Date(+now - 8 * DAY),
        to: new Date(+now + 30 * DAY),
    });
    return planReminders({ ...records, now, capacity: 64 })
        .filter(({ kind }) => kind === 'refill')
        .map(({ at }) => inTaipei(at));
}

test('a run after a cold start, offline, keeps the refill reminder of a supply counted last month, and knows of a skip', async () => {
    expect(
        await refillsAfterColdStart({ age: 15, count: 28 }, 200, 'skipped'),
    ).toEqual(['03-22 10:00']);
});

test.each([
    ['in a month that the device no longer holds', 300],
    ['over a year ago', 500],
])('a supply counted %s gets its refill reminder offline', async (_, age) => {
    const refills = await refillsAfterColdStart({ age, count: age + 13 }, 200);
    expect(refills).toEqual(['03-21 10:00']);
});
