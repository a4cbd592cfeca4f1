import type { FastifyInstance, FastifyServerOptions } from 'fastify';
import type { Settings } from '../settings';

export interface LogStream {
    write(line: string): void;
}

interface LoggedError {
    [field: string]: unknown;
    type: string;
    message: string;
    stack: string;
}

/** Leaves out the message, in which libraries quote SQL, values and addresses. */
function describeError(error: unknown): LoggedError {
    if (!(error instanceof Error))
        return { type: typeof error, message: '', stack: '' };
    const frames = (error.stack ?? '')
        .replace(error.message, '')
        .split('\n')
        .filter((line) => line.startsWith('    at '));
    return {
        type: error.constructor.name,
        code: 'code' in error ? error.code : undefined,
        message: '',
        stack: frames.join('\n'),
        cause: error.cause ? describeError(error.cause) : undefined,
    };
}

export function loggerOptions(
    settings: Settings,
    stream?: LogStream,
): FastifyServerOptions['logger'] {
    return {
        level: settings.logLevel,
        stream,
        serializers: {
            err: describeError,
            req: ({ method }) => ({ method }),
        },
    };
}

/** Logs the route's pattern: the address itself holds ids and places. */
export function logRequests(app: FastifyInstance): void {
    if (app.settings.logLevel !== 'info') return;
    app.addHook('onResponse', (request, reply, done) => {
        const line = {
            method: request.method,
            route: request.routeOptions.url,
            status: reply.statusCode,
            ms: Math.round(reply.elapsedTime),
        };
        request.log.info(line, 'request');
        done();
    });
}
