import rateLimit, { normalizeIP } from '@fastify/rate-limit';
import { MINUTE } from '@medication-reminder/core';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { accessTokenReader } from '../accounts/accessTokens';
import type { SlowLane } from '../slowLane/lane';
import { HttpError } from './errors';
import { parseJsonBodies } from './jsonBodies';
import { takeTurns } from './turns';

/** A clinic's waiting room may share one address. */
const PEOPLE_PER_ADDRESS = 5;

/** The caller's address. One IPv6 line has a whole /64, which counts as one. */
export function addressOf(request: FastifyRequest): string {
    return normalizeIP(request.ip);
}

function requireSignIn(app: FastifyInstance): void {
    const readToken = accessTokenReader(app);
    app.decorateRequest('user');
    app.decorateRequest('db');
    app.addHook('onRequest', async (request, reply) => {
        reply.header('cache-control', 'no-store');
        reply.header('x-content-type-options', 'nosniff');
        if (request.routeOptions.config.public) return;
        request.user = await readToken(request.headers.authorization);
    });
}

async function limitRequestRate(app: FastifyInstance): Promise<void> {
    const { requestsPerMinute } = app.settings;
    await app.register(rateLimit, {
        timeWindow: MINUTE,
        keyGenerator: (request) => request.user?.id ?? addressOf(request),
        max: (request) =>
            requestsPerMinute * (request.user ? 1 : PEOPLE_PER_ADDRESS),
        errorResponseBuilder: (_request, { max }) =>
            new HttpError(
                429,
                'too_many_requests',
                `The limit is ${max} requests a minute.`,
            ),
    });
}

/** Behind a proxy that is not named, all callers share one address's throttles. */
function warnOfUnnamedProxy(app: FastifyInstance): void {
    let warned = false;
    app.addHook('onRequest', (request, _reply, done) => {
        if (
            !warned &&
            request.routeOptions.config.public &&
            request.headers['x-forwarded-for'] &&
            request.ip === request.socket.remoteAddress
        ) {
            warned = true;
            app.log.warn(
                'X-Forwarded-For came from an address outside TRUSTED_PROXIES. If that is your proxy, name it there.',
            );
        }
        done();
    });
}

/** What every API route passes before its handler. */
export async function guardRoutes(
    app: FastifyInstance,
    slowLane?: SlowLane,
): Promise<void> {
    parseJsonBodies(app);
    warnOfUnnamedProxy(app);
    requireSignIn(app);
    await limitRequestRate(app);
    takeTurns(app, slowLane);
}
