import compress from '@fastify/compress';
import { MINUTE } from '@medication-reminder/core';
import Fastify, { LogController, type FastifyInstance } from 'fastify';
import {
    serializerCompiler,
    validatorCompiler,
} from 'fastify-type-provider-zod';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { z } from 'zod';
import { authRoutes } from './accounts/authRoutes';
import { loadKeys } from './accounts/keys';
import { accountRoutes } from './accounts/routes';
import { adminRoutes } from './admin/routes';
import { keepJournal } from './backup/journal';
import { contentRoutes } from './content/routes';
import { drugRoutes } from './drugs/routes';
import { answerError, MAX_BODY_BYTES, notFound } from './http/errors';
import { guardRoutes } from './http/guards';
import { loggerOptions, logRequests, type LogStream } from './http/logging';
import { describeRoutes } from './http/openApi';
import { pages } from './http/pages';
import { phoneLinks } from './http/phoneLinks';
import type { Routes, Services } from './http/routes';
import { serviceRoutes } from './http/serviceRoutes';
import { withCeilings } from './messages/ceilings';
import { recordRoutes } from './records/routes';
import { settleSampleContent } from './samples/content';
import { sharingRoutes } from './sharing/routes';
import { startSlowLane } from './slowLane/lane';
import { admitOnlyRelayed } from './slowLane/relay';
import { Throttles } from './throttles/throttles';
import { weatherRoutes } from './weather/routes';

/** Not for answers with a token or a code, which their length could give away. */
function compressed(routes: Routes): Routes {
    return async (app) => {
        await app.register(compress, {
            encodings: ['br', 'gzip'],
            globalDecompression: false,
        });
        await app.register(routes);
    };
}

const ROUTES = [
    serviceRoutes,
    authRoutes,
    accountRoutes,
    compressed(recordRoutes),
    sharingRoutes,
    compressed(drugRoutes),
    compressed(contentRoutes),
    weatherRoutes,
    adminRoutes,
];

export interface ServerOptions extends Pick<
    Services,
    'db' | 'clock' | 'senders' | 'settings'
> {
    /** The built app, served under /app. */
    webRoot?: string;
    /** The built admin tool, served under /admin. */
    adminRoot?: string;
    logStream?: LogStream;
    /** Run as the slow lane. Without it, long work takes turns on this thread. */
    laneProgram?: URL;
    /** Makes this server the slow lane of the one that holds the key. */
    laneKey?: string;
}

function isBuilt(root?: string): root is string {
    return root !== undefined && existsSync(join(root, 'index.html'));
}

export async function buildServer(
    options: ServerOptions,
): Promise<FastifyInstance> {
    const { db, clock, senders, settings, webRoot, adminRoot } = options;
    const app = Fastify({
        logger: loggerOptions(settings, options.logStream),
        logController: new LogController({ disableRequestLogging: true }),
        bodyLimit: MAX_BODY_BYTES,
        requestTimeout: MINUTE,
        // A caller who stops reading would otherwise keep its account's turn.
        connectionTimeout: 2 * MINUTE,
        trustProxy: settings.trustedProxies,
        frameworkErrors: answerError,
    });

    const keys = await loadKeys(db, settings);
    const throttles = new Throttles(db, clock, keys, app.log);
    const services: Services = {
        db,
        clock,
        senders: withCeilings(senders, throttles, settings),
        settings,
        keys,
        throttles,
    };
    for (const [name, service] of Object.entries(services))
        app.decorate(name, service);
    await settleSampleContent(app);
    await keepJournal(app);

    app.setValidatorCompiler<z.ZodType>((route) =>
        validatorCompiler({ ...route, schema: z.compile(route.schema) }),
    );
    app.setSerializerCompiler(serializerCompiler);
    app.setErrorHandler(answerError);
    app.setNotFoundHandler(() => {
        throw notFound();
    });
    logRequests(app);
    if (options.laneKey) admitOnlyRelayed(app, options.laneKey);
    const slowLane =
        options.laneProgram && (await startSlowLane(app, options.laneProgram));

    await app.register(async (api) => {
        await describeRoutes(api);
        await guardRoutes(api, slowLane);
        for (const routes of ROUTES) await api.register(routes);
    });
    await app.register(phoneLinks);
    if (isBuilt(webRoot)) {
        await app.register(pages, { prefix: '/app', root: webRoot });
        app.get('/', (_request, reply) => reply.redirect('/app/'));
    }
    if (isBuilt(adminRoot))
        await app.register(pages, { prefix: '/admin', root: adminRoot });
    return app;
}
