import helmet from '@fastify/helmet';
import staticFiles from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { notFound } from './errors';

/** A bundler put the content's hash in the name, so it never changes. */
const HASHED = /[\\/](_expo[\\/]static|assets)[\\/]/;
const NAMES_A_FILE = /^[^?]*\.\w+(\?|$)/;

const POLICY = {
    defaultSrc: ["'self'"],
    // react-native-web and the admin tool both write their styles at run time.
    styleSrc: ["'self'", "'unsafe-inline'"],
    imgSrc: ["'self'", 'data:', 'blob:'],
    connectSrc: ["'self'", 'data:', 'blob:'],
    objectSrc: ["'none'"],
    baseUri: ["'none'"],
    formAction: ["'self'"],
    frameAncestors: ["'none'"],
};

/** Serves a single-page app under the prefix that it is registered with. */
export async function pages(
    app: FastifyInstance,
    { root }: { root: string },
): Promise<void> {
    await app.register(helmet, {
        contentSecurityPolicy: { useDefaults: false, directives: POLICY },
        strictTransportSecurity: app.settings.mode === 'production' && {
            includeSubDomains: false,
        },
    });
    await app.register(staticFiles, {
        root,
        preCompressed: true,
        dotfiles: 'ignore',
        cacheControl: false,
        setHeaders: (response, path) => {
            response.setHeader('vary', 'accept-encoding');
            response.setHeader(
                'cache-control',
                HASHED.test(path.slice(root.length - 1))
                    ? 'public, max-age=31536000, immutable'
                    : 'no-cache',
            );
        },
    });
    app.setNotFoundHandler((request, reply) => {
        const isRead = request.method === 'GET' || request.method === 'HEAD';
        if (!isRead || NAMES_A_FILE.test(request.url)) throw notFound();
        return reply.sendFile('index.html');
    });
}
