import {
    idSchema,
    LIMITS,
    pageSchema,
    shiftDate,
    startOfDate,
    TAIPEI,
    type Page,
} from '@medication-reminder/core';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { Readable } from 'node:stream';
import { z } from 'zod';
import type { Access } from '../db/access';
import { readTimeZone, type Reading, type RowFilter } from './read';

// What every list of records takes and gives.

function isDate(bound?: string): bound is string {
    return bound?.length === 'YYYY-MM-DD'.length;
}

/** No row lies outside the supported years, so a bound beyond them is moved in. */
function withinYears(bound: string): string {
    const { earliestYear, latestYear } = LIMITS;
    const year = Number(bound.slice(0, 4));
    if (year < earliestYear) return `${earliestYear}-01-01T00:00:00.000Z`;
    if (year > latestYear) return `${latestYear + 1}-01-01T00:00:00.000Z`;
    return isDate(bound) ? bound : new Date(bound).toISOString();
}

const boundSchema = z
    .union([z.iso.datetime({ offset: true }), z.iso.date()], 'invalid_instant')
    .transform(withinYears);
const positionSchema = z.tuple([z.iso.datetime({ precision: 3 }), idSchema]);

export const listQuerySchema = z.object({
    patientId: idSchema.optional().describe('A patient who shares this table'),
    from: boundSchema
        .optional()
        .describe("An instant, or a date in the patient's zone"),
    to: boundSchema
        .optional()
        .describe('An instant, left out, or a date, included'),
    cursor: z
        .string()
        .refine(
            (cursor) =>
                cursor >= '1970' &&
                positionSchema.safeParse(cursor.split('_')).success,
            'invalid_cursor',
        )
        .optional(),
    recordedOnly: z
        .stringbool()
        .optional()
        .describe('The rows as stored, without what follows from the clock'),
});
export type ListQuery = z.infer<typeof listQuerySchema>;

/** Describes a row as it is answered. */
export function answerSchema({ shape }: z.ZodObject): z.ZodObject {
    return z.object({ ...shape, profileId: idSchema });
}

export function listSchema(row: z.ZodObject): z.ZodObject {
    return pageSchema(answerSchema(row));
}

export function readingOf(
    {
        db,
        user,
        server,
        pause,
    }: Pick<FastifyRequest, 'db' | 'user' | 'server' | 'pause'>,
    patientId?: string,
): Reading & { db: Access } {
    const now = server.clock.now();
    return { db, userId: user.id, ownerId: patientId ?? user.id, now, pause };
}

/** Where the zone is hidden so are the rows, and any zone will do. */
export async function timeZoneOf(reading: Reading): Promise<string> {
    return (await readTimeZone(reading)) ?? TAIPEI;
}

/** The query's range in instants. Only dates cost a round trip. */
export async function filterOf(
    reading: Reading,
    { from, to, cursor }: ListQuery,
): Promise<RowFilter> {
    if (![from, to].some(isDate)) return { from, to, cursor };
    const zone = await timeZoneOf(reading);
    const start = (date: string): string =>
        startOfDate(date, zone).toISOString();
    return {
        from: isDate(from) ? start(from) : from,
        to: isDate(to) ? start(shiftDate(to, 1)) : to,
        cursor,
    };
}

/** Sends text that is JSON already, past the schema's serializer. */
export function sendJson(reply: FastifyReply, text: string): FastifyReply {
    return reply.type('application/json').send(text);
}

/** A part is made only once the caller has taken the one before it. */
export function streamJson(
    reply: FastifyReply,
    parts: AsyncIterable<string>,
): FastifyReply {
    const stream = Readable.from(parts, { objectMode: false });
    return reply.type('application/json; charset=utf-8').send(stream);
}

/** A JSON array, from parts that each hold some of its items, or none. */
export async function* jsonArray(
    parts: AsyncIterable<{ items: string }>,
): AsyncGenerator<string> {
    let opening = '[';
    for await (const { items } of parts) {
        if (!items) continue;
        yield opening + items;
        opening = ',';
    }
    yield opening === '[' ? '[]' : ']';
}

export function sendPage(
    reply: FastifyReply,
    page: Page<object>,
): FastifyReply {
    return sendJson(reply, JSON.stringify(page));
}
