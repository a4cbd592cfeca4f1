import type { AddressInfo } from 'node:net';
import { systemClock } from '../clock';
import { openDatabase } from '../db/open';
import { sendersFor } from '../messages/senders';
import { buildServer } from '../server';
import type { Settings } from '../settings';
import { LANE_HOST, type LaneOrders } from './lane';

/** The first thread has found each caller's address, and logs each request. */
function behindFirstThread(settings: Settings): Settings {
    return {
        ...settings,
        databasePoolSize: Math.ceil(settings.databasePoolSize / 2),
        trustedProxies: [LANE_HOST],
        logLevel: settings.logLevel === 'info' ? 'warn' : settings.logLevel,
    };
}

/** Gives the port on which the lane listens. */
export async function serveSlowLane(orders: LaneOrders): Promise<number> {
    const settings = behindFirstThread(orders.settings);
    const app = await buildServer({
        db: await openDatabase(settings),
        clock: systemClock,
        senders: sendersFor(settings),
        settings,
        laneKey: orders.key,
    });
    await app.listen({ host: LANE_HOST, port: 0 });
    return (app.server.address() as AddressInfo).port;
}
