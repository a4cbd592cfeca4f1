import type { ErrorBody } from '@medication-reminder/core';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import {
    INSUFFICIENT_PRIVILEGE,
    isUnavailable,
    sqlStateOf,
} from '../db/failures';

export const MAX_BODY_BYTES = 4 * 1024 * 1024;

/** A refusal. Its message goes to the caller, so it holds nobody's values. */
export class HttpError extends Error {
    constructor(
        readonly status: number,
        readonly reason: string,
        message: string,
        readonly headers: Record<string, string> = {},
    ) {
        super(message);
    }
}

export const signedOut = (): HttpError =>
    new HttpError(401, 'signed_out', 'This sign-in has ended. Sign in again.');
export const accountDeleted = (): HttpError =>
    new HttpError(401, 'account_deleted', 'This account has been deleted.');
export const forbidden = (): HttpError =>
    new HttpError(403, 'forbidden', 'You may not do this.');
export const notFound = (): HttpError =>
    new HttpError(404, 'not_found', 'There is nothing at this address.');
export const abandoned = (): HttpError =>
    new HttpError(408, 'abandoned', 'The caller has hung up.');
export const unavailable = (): HttpError =>
    new HttpError(503, 'unavailable', 'Try again in a moment.', {
        'retry-after': '2',
    });
/** The rest of the body stays unread, so the connection is of no more use. */
export const bodyTooLarge = (): HttpError =>
    new HttpError(
        413,
        'body_too_large',
        `The limit is ${MAX_BODY_BYTES} bytes.`,
        { connection: 'close' },
    );

const BY_SQL_STATE: Record<string, () => HttpError> = {
    MR001: signedOut,
    MR002: accountDeleted,
    // Row-level security refused a write.
    [INSUFFICIENT_PRIVILEGE]: forbidden,
};

/** The core's schemas word a refusal as `reason` or `reason:limit`. */
const SCHEMA_REASON = /^([a-z][a-z\d_]*)(?::(.+))?$/;

function invalidInput({ validation = [] }: FastifyError): HttpError {
    const { instancePath = '', message = '' } = validation[0] ?? {};
    const [, reason, limit] = SCHEMA_REASON.exec(message) ?? [];
    const field = instancePath.slice(1, 100) || 'input';
    const cause = reason?.replaceAll('_', ' ') ?? message.slice(0, 200);
    return new HttpError(
        422,
        reason ?? 'invalid_input',
        `${field}: ${cause}${limit ? ` (the limit is ${limit})` : ''}`,
    );
}

function refusalFor(error: FastifyError): HttpError {
    if (error instanceof HttpError) return error;
    if (error.validation) return invalidInput(error);
    const { statusCode = 500 } = error;
    if (isUnavailable(error)) return unavailable();
    const fromDatabase = BY_SQL_STATE[sqlStateOf(error) ?? ''];
    if (fromDatabase) return fromDatabase();

    if (statusCode === 413) return bodyTooLarge();
    if (statusCode === 415)
        return new HttpError(415, 'not_json', 'Send application/json.');
    if (statusCode === 403 || statusCode === 404) return notFound();
    if (statusCode < 500)
        return new HttpError(422, 'invalid_input', 'The request is malformed.');
    return new HttpError(500, 'internal_error', 'Something went wrong.');
}

export function answerError(
    error: FastifyError,
    request: FastifyRequest,
    reply: FastifyReply,
): void {
    const { status, reason, message, headers } = refusalFor(error);
    if (status >= 500) request.log.error({ err: error }, reason);
    const body: ErrorBody = { reason, message };
    reply
        .code(status)
        .headers(headers)
        .type('application/json')
        .send(JSON.stringify(body));
}
