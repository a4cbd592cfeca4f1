import type { FastifyInstance } from 'fastify';
import { DEFAULT_REQUESTS_PER_MINUTE } from '../settings';
import { HttpError, MAX_BODY_BYTES } from './errors';
import { sharesOf } from './shares';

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
    }
}

const abandoned = (): HttpError =>
    new HttpError(408, 'abandoned', 'The caller has hung up.');

/** Gives a signed-in request its turn, and its way to the database. */
export function takeTurns(app: FastifyInstance): void {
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
    app.addHook('preParsing', async (request, { raw }) => {
        if (!request.user) return;
        const share = shareOf(
            request.user.id,
            request.routeOptions.config.urgent,
        );
        const isAbandoned = (): boolean => request.socket.destroyed;
        const { leave, pause } = await share.enter(
            isAbandoned,
            Math.min(
                Number(request.headers['content-length'] ?? 0),
                MAX_BODY_BYTES,
            ),
        );
        if (isAbandoned()) {
            leave();
            throw abandoned();
        }
        // Hanging up must not make room for more work while this goes on.
        raw.once('close', () =>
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
