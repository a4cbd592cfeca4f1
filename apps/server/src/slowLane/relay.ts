import { MINUTE } from '@medication-reminder/core';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import {
    Agent,
    request as send,
    type IncomingMessage,
    type OutgoingHttpHeaders,
} from 'node:http';
import { pipeline } from 'node:stream/promises';
import {
    abandoned,
    bodyTooLarge,
    MAX_BODY_BYTES,
    notFound,
    unavailable,
} from '../http/errors';
import { LANE_HOST, type SlowLane } from './lane';

/** Awaited before each part of a body is passed on. */
type Carry = (bytes: number) => Promise<void>;

const KEY_HEADER = 'x-slow-lane-key';
const OF_CONNECTION =
    /^(connection|keep-alive|transfer-encoding|trailer|expect|upgrade)$/;

/** Lets go of an idle connection before the lane would. */
const agent = new Agent({ keepAlive: true, timeout: MINUTE });

function headersOf({ headers }: IncomingMessage): OutgoingHttpHeaders {
    return Object.fromEntries(
        Object.entries(headers).filter(([name]) => !OF_CONNECTION.test(name)),
    );
}

async function bodyOf(
    { raw }: FastifyRequest,
    carry: Carry,
): Promise<Buffer[]> {
    const parts: Buffer[] = [];
    let bytes = 0;
    for await (const part of raw.iterator({ destroyOnReturn: false })) {
        if ((bytes += part.length) > MAX_BODY_BYTES) throw bodyTooLarge();
        parts.push(part);
        await carry(part.length);
    }
    return parts;
}

function ask(
    { port, key }: SlowLane,
    { method, url, raw, ip }: FastifyRequest,
    body: Buffer[],
): Promise<IncomingMessage> {
    const headers = {
        ...headersOf(raw),
        'content-length': body.reduce((sum, { length }) => sum + length, 0),
        'x-forwarded-for': ip,
        [KEY_HEADER]: key,
    };
    return new Promise((resolve, reject) => {
        const sent = send({
            agent,
            host: LANE_HOST,
            port,
            method,
            path: url,
            headers,
        })
            .on('response', resolve)
            .on('error', () => reject(unavailable()));
        for (const part of body) sent.write(part);
        sent.end();
    });
}

/** Has the slow lane answer. Both bodies pass through as bytes. */
export async function relay(
    lane: SlowLane,
    reply: FastifyReply,
    carry: Carry,
): Promise<void> {
    const { request, raw } = reply;
    const answer = await bodyOf(request, carry)
        .then((body) => ask(lane, request, body))
        .catch((error: unknown) => {
            throw request.socket.destroyed ? abandoned() : error;
        });
    // The lane has tagged and compressed it already.
    reply.hijack();
    raw.writeHead(answer.statusCode!, {
        ...headersOf(answer),
        ...(reply.getHeaders() as OutgoingHttpHeaders),
    });
    async function* paced(
        parts: AsyncIterable<Buffer>,
    ): AsyncGenerator<Buffer> {
        for await (const part of parts) {
            await carry(part.length);
            yield part;
        }
    }
    // If either side breaks off, so does the other, and nothing is left to say.
    await pipeline(answer, paced, raw).catch(() => {});
}

/** Other programs on the machine can reach the lane's port, where they could claim any address. */
export function admitOnlyRelayed(app: FastifyInstance, key: string): void {
    const digestOf = (text: unknown): string =>
        app.keys.digest('slow lane', String(text));
    const wanted = digestOf(key);
    app.addHook('onRequest', async ({ headers }) => {
        if (digestOf(headers[KEY_HEADER]) !== wanted) throw notFound();
    });
}
