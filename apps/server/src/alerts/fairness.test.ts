import { SECOND } from '@medication-reminder/core';
import { expect, onTestFinished, test, vi } from 'vitest';
import { serverForFile } from '../testing/suite';
import { FIND_CAUSES } from './causes';
import { deliverAlerts } from './deliver';
import { inspectDueChoices, type SlowPatients } from './inspect';
import { watched } from './testing/watched';

const server = await serverForFile();

test("a slow account's search comes after the others' and rests, and loses no alert", async () => {
    const [heavy, other] = [
        await watched(server, ['dangerousReading']),
        await watched(server, ['dangerousReading']),
    ];
    let now = 0;
    const ended: string[] = [];
    const find = FIND_CAUSES.dangerousReading;
    vi.spyOn(performance, 'now').mockImplementation(() => now);
    vi.spyOn(FIND_CAUSES, 'dangerousReading').mockImplementation(
        async (reading) => {
            const isHeavy = reading.ownerId === heavy.patient.id;
            for (let step = 0; isHeavy && step < 50; step++) {
                now += 100;
                await reading.pause?.();
            }
            ended.push(isHeavy ? 'heavy' : 'other');
            return find(reading);
        },
    );
    onTestFinished(() => void vi.restoreAllMocks());
    const slow: SlowPatients = new Map();
    const searchAfterReadings = async () => {
        await heavy.glucose(55);
        await other.glucose(55);
        await inspectDueChoices(server.app, slow);
        await deliverAlerts(server.app);
        return ended.splice(0);
    };
    const alertsOf = ({ viewer }: typeof heavy) =>
        server.messages.filter(({ id, to }) => id && to === viewer.identifier);

    expect(await searchAfterReadings()).toEqual(['other', 'heavy']);
    expect(await searchAfterReadings()).toEqual(['other']);
    expect([alertsOf(heavy).length, alertsOf(other).length]).toEqual([1, 2]);
    now += 50 * SECOND;
    await inspectDueChoices(server.app, slow);
    await deliverAlerts(server.app);
    expect(alertsOf(heavy)).toHaveLength(2);
});
