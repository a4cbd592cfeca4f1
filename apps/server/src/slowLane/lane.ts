import type { FastifyInstance } from 'fastify';
import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { randomSecret } from '../accounts/keys';
import type { Settings } from '../settings';

// Parsing a long body or collecting its garbage cannot be paused. So long work
// goes to a copy of the server on a second thread, where it stalls nobody else.

export const LANE_HOST = '127.0.0.1';

/** What the thread is started with. */
export interface LaneOrders {
    settings: Settings;
    key: string;
}

export interface SlowLane {
    port: number;
    key: string;
    isRunning: boolean;
}

/**
 * Runs `program` as the thread until the server has closed. One that fails is not
 * replaced, since by then the file may be another release's, which would migrate.
 */
export async function startSlowLane(
    app: FastifyInstance,
    program: URL,
): Promise<SlowLane> {
    const orders: LaneOrders = { settings: app.settings, key: randomSecret() };
    const thread = new Worker(program, { workerData: orders });
    const [port] = await once(thread, 'message');
    const lane: SlowLane = { port, key: orders.key, isRunning: true };
    thread
        .on('error', (err) => app.log.error({ err }, 'slow lane failed'))
        .on('exit', () => (lane.isRunning = false));
    app.addHook('onClose', async () => void (await thread.terminate()));
    return lane;
}
