import type { FastifyInstance, FastifyRequest } from 'fastify';
import { DEFAULT_REQUESTS_PER_MINUTE } from '../settings';
import type { SlowLane } from '../slowLane/lane';
import { relay } from '../slowLane/relay';
import { abandoned, MAX_BODY_BYTES } from './errors';
import { ORDINARY_BODY_BYTES, sharesOf } from './shares';

declare module 'fastify' {
    /** None is set on a public route. */
    interface FastifyRequest {
        /** Awaited often in long work, but never inside a transaction. */
        pause(): Promise<void> | undefined;
        /** Counts the work that follows against the account's share. */
        meter?(): void;
        /** What the handler gave, which may outlast the connection. */
        handled?: unknown;
    }

    interface FastifyContextConfig {
        /** Never waits behind the account's other work. */
        urgent?: boolean;
        /** Whether it goes to the slow lane. If this does not say, a long one or a heavy account's does. */
        isSlow?(request: FastifyRequest): boolean | undefined;
    }
}

function statedBytes({ headers }: FastifyRequest): number {
    return Number(headers['content-length'] ?? 0);
}

/** One in chunks may be of any length, and one that is too long is refused unread. */
function hasLongBody(request: FastifyRequest): boolean {
    if (request.headers['transfer-encoding']) return true;
    const bytes = statedBytes(request);
    return bytes > ORDINARY_BODY_BYTES && bytes <= MAX_BODY_BYTES;
}

/** Gives a signed-in request its turn, and its way to the database. */
export function takeTurns(app: FastifyInstance, slowLane?: SlowLane): void {
    const shareOf = sharesOf(
        Math.max(
            1,
            app.settings.requestsPerMinute / DEFAULT_REQUESTS_PER_MINUTE,
        ),
    );
    for (const name of ['pause', 'meter', 'handled']) app.decorateRequest(name);

    app.addHook('onRoute', (route) => {
        const { handler } = route;
        route.handler = function (request, reply) {
            return (request.handled = handler.call(this, request, reply));
        };
    });

    // After the rate limit, and before a body is read into memory.
    app.addHook('preParsing', async (request, reply) => {
        if (!request.user) return;
        const { config } = request.routeOptions;
        const share = shareOf(request.user.id, config.urgent);
        const isAbandoned = (): boolean => request.socket.destroyed;
        const isSlow = config.isSlow?.(request);
        const { isHeavy, leave, pause } = await share.enter(isAbandoned, {
            bodyBytes: Math.min(statedBytes(request), MAX_BODY_BYTES),
            canBeRelayed: slowLane?.isRunning && isSlow !== false,
        });
        if (isAbandoned()) {
            leave();
            throw abandoned();
        }
        if (
            (isSlow ?? (isHeavy || hasLongBody(request))) &&
            slowLane?.isRunning
        )
            return relay(slowLane, reply, share.carry).finally(leave);
        // Hanging up must not make room for more work while this goes on.
        reply.raw.once('close', () =>
            Promise.resolve(request.handled).then(leave, leave),
        );
        request.meter = share.meter;
        request.db = app.db.asUser(request.user, share.meter);
        request.pause = () => {
            if (isAbandoned()) throw abandoned();
            return pause();
        };
    });
}
