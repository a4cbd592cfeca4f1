import { SECOND } from '@medication-reminder/core';
import { expect, test, vi } from 'vitest';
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

test.runIf(POSTGRES_URL)(
    'workers that run in the same instant share the alerts',
    async () => {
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
