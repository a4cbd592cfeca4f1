import type { FastifyInstance } from 'fastify';
import { HttpError } from './errors';

/** Within the limit on bytes, a million empty objects would take a second to refuse. */
export const MAX_BODY_VALUES = 100_000;

const [QUOTE, BACKSLASH, COMMA, BRACKET, BRACE] = Buffer.from('"\\,[{');

/** Outside a string, a comma or an opening bracket comes before each value. */
function hasTooManyValues(json: string): boolean {
    if (json.length < 2 * MAX_BODY_VALUES) return false;
    let [values, inString] = [0, false];
    for (let at = 0; at < json.length && values <= MAX_BODY_VALUES; at++) {
        const char = json.charCodeAt(at);
        if (char === QUOTE) inString = !inString;
        else if (char === BACKSLASH) at++;
        else if (
            !inString &&
            (char === COMMA || char === BRACKET || char === BRACE)
        )
            values++;
    }
    return values > MAX_BODY_VALUES;
}

export function parseJsonBodies(app: FastifyInstance): void {
    const parse = app.getDefaultJsonParser('error', 'error');
    app.removeAllContentTypeParsers();
    app.addContentTypeParser<string>(
        'application/json',
        { parseAs: 'string' },
        (request, body, done) => {
            request.meter?.();
            // Many clients label a request JSON even when it has no body.
            if (body === '') return done(null, undefined);
            if (!hasTooManyValues(body)) return parse(request, body, done);
            done(
                new HttpError(
                    413,
                    'body_too_large',
                    `The limit is ${MAX_BODY_VALUES} values.`,
                ),
            );
        },
    );
}
