import {
    idSchema,
    instantSchema,
    LIMITS,
    SCOPES,
    type AccessLine,
    type Page,
} from '@medication-reminder/core';
import { sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Queries } from '../db/access';

const positionSchema = z.tuple([instantSchema, idSchema, z.enum(SCOPES)]);

/** The first line wanted. */
export const historyCursorSchema = z
    .string()
    .refine(
        (cursor) => positionSchema.safeParse(cursor.split('_')).success,
        'invalid_cursor',
    );

export async function readAccessHistory(
    db: Queries,
    cursor?: string,
): Promise<Page<AccessLine>> {
    const start = cursor ? positionSchema.parse(cursor.split('_')) : undefined;
    // Naming the hour lets the primary key find the page and keep its order.
    const fromStart = start
        ? sql`hour <= ${start[0]} and (read_at, viewer_id, scope) <= ${start}`
        : sql`true`;
    const newestFirst = sql`hour desc, read_at desc, viewer_id desc, scope desc`;
    // A restore removes grants and keeps their lines, which must not fill a page.
    const [lines] = await db.run<[AccessLine[]]>(sql`
        select viewer_id as "viewerId", viewers.name as "viewerName", scope, read_at as at
        from (
            select * from access_log
            where ${fromStart} and viewer_id = any (array(select id from my_viewers()))
            order by ${newestFirst} limit ${LIMITS.pageRows + 1}
        ) as page join my_viewers() viewers on viewers.id = viewer_id
        order by ${newestFirst}`);
    const next = lines[LIMITS.pageRows];
    return {
        items: lines.slice(0, LIMITS.pageRows),
        nextCursor: next
            ? [next.at, next.viewerId, next.scope].join('_')
            : null,
    };
}
