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
    // Sorting by the hour first lets the primary key do most of the work.
    const [lines] = await db.run<[AccessLine[]]>(sql`
        select viewer_id as "viewerId", viewers.name as "viewerName", scope, read_at as at
        from access_log join my_viewers() viewers on viewers.id = viewer_id
        where ${start ? sql`(read_at, viewer_id, scope) <= ${start}` : sql`true`}
        order by hour desc, read_at desc, viewer_id desc, scope desc
        limit ${LIMITS.pageRows + 1}`);
    const next = lines[LIMITS.pageRows];
    return {
        items: lines.slice(0, LIMITS.pageRows),
        nextCursor: next
            ? [next.at, next.viewerId, next.scope].join('_')
            : null,
    };
}
