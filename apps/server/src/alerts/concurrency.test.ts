import { DAY, HOUR, SECOND } from '@medication-reminder/core';
import { randomUUID } from 'node:crypto';
import { expect, test, vi } from 'vitest';
import { succeeded } from '../testing';
import { POSTGRES_URL } from '../testing/database';
import { serverForFile, serverForTest } from '../testing/suite';
import { runAlerts, watched } from './testing/watched';

const server = await serverForFile();
const taipei = (time: string) => new Date(`2027-03-10T${time}+08:00`);

test('a dose that is recorded during an outage is not sent after it', async () => {
    server.clock.freeze(taipei('07:00'));
    const { plan, take, told } = await watched(server);
    const { id } = await plan({ times: ['08:00'] });
    server.clock.set(taipei('10:00'));
    const mail = vi
        .spyOn(server.app.senders, 'email')
        .mockRejectedValueOnce(new Error('Down'));
    await runAlerts(server);
    expect(mail).toHaveBeenCalledOnce();
    await take(id, taipei('08:00'));
    server.clock.advance(30 * SECOND);
    expect(await told()).toBe(0);
});

test('alerts that were withdrawn unsent use up none of the day’s three', async () => {
    server.clock.freeze(taipei('07:00'));
    const { plan, take, told } = await watched(server);
    const hours = [8, 9, 10, 11, 12, 13, 14];
    const at = (hour: number) => `${String(hour).padStart(2, '0')}:00`;
    const { id } = await plan({ times: hours.map(at) });
    const mail = vi
        .spyOn(server.app.senders, 'email')
        .mockRejectedValue(new Error('Down'));
    for (const hour of hours.slice(0, 3)) {
        server.clock.set(taipei(at(hour + 2)));
        await runAlerts(server);
        await take(id, taipei(at(hour)));
        await runAlerts(server);
    }
    mail.mockRestore();
    const counts = [];
    for (const hour of hours.slice(3)) {
        server.clock.set(taipei(at(hour + 2)));
        counts.push(await told());
    }
    expect(counts).toEqual([1, 2, 3, 3]);
});

test('a moved dose that another device has marked is neither listed again nor sent', async () => {
    server.clock.freeze(taipei('07:00'));
    const { patient, plan, put, take, told } = await watched(server);
    const { id: planId } = await plan({ times: ['08:00'], weekdays: [3] });
    const [from, to] = [taipei('08:00'), new Date(+taipei('08:00') + 5 * DAY)];
    server.clock.set(taipei('11:00'));
    await put('plan-revisions', {
        id: randomUUID(),
        planId,
        effectiveAt: taipei('11:00'),
        changes: {},
        move: { from, to },
    });
    await take(planId, from);
    server.clock.set(new Date(+to + 3 * HOUR));
    expect(await told()).toBe(0);
    const { items } = await succeeded(
        patient.get('/dose-events?from=2027-03-15&to=2027-03-16'),
    );
    expect(items).toEqual([]);
});

test.runIf(POSTGRES_URL)(
    'workers that run in the same instant share the alerts',
    async () => {
        // The file's server holds the other tests' families, whose doses are due too.
        const server = await serverForTest();
        const twin = await serverForTest({ database: server.database });
        server.clock.freeze(taipei('07:00'));
        const families = [];
        for (let count = 0; count < 25; count++) {
            families.push(await watched(server));
            await families[count]!.plan({ times: ['08:00'] });
        }
        for (const { clock } of [server, twin]) clock.freeze(taipei('10:00'));
        await Promise.all([server, twin, server, twin].map(runAlerts));
        const sent = [...server.messages, ...twin.messages].filter(
            ({ id }) => id,
        );
        expect(sent.map(({ to }) => to).sort()).toEqual(
            families.map(({ viewer }) => viewer.identifier).sort(),
        );
    },
    60_000,
);
