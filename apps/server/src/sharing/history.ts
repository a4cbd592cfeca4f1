import {
    HOUR,
    idSchema,
    instantSchema,
    LIMITS,
    PRINTOUTS,
    SCOPES,
    type AccessLine,
    type Grant,
    type Page,
    type Printout,
} from '@medication-reminder/core';
import { sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { Queries } from '../db/access';
import { forbidden } from '../http/errors';
import { notShared } from '../records/read';
import { printLog } from './tables';

const positionSchema = z.tuple([
    instantSchema,
    idSchema,
    z.enum([...SCOPES, ...PRINTOUTS]),
]);

/** The first line wanted. */
export const historyCursorSchema = z
    .string()
    .refine(
        (cursor) => positionSchema.safeParse(cursor.split('_')).success,
        'invalid_cursor',
    );

type StoredLine = Omit<AccessLine, 'printed'> & { what: string };

export async function readAccessHistory(
    db: Queries,
    patientId: string,
    cursor?: string,
): Promise<Page<AccessLine>> {
    const start = cursor ? positionSchema.parse(cursor.split('_')) : undefined;
    const newestFirst = sql`hour desc, read_at desc, viewer_id desc, what desc`;
    const limit = LIMITS.pageRows + 1;
    // Naming the hour lets the primary key find the page and keep its order.
    // A restore removes grants and keeps their lines, which must not fill a page.
    const pageOf = (table: string, what: string): SQL => sql`(
        select hour, read_at, viewer_id, scope, ${sql.raw(what)} as what from ${sql.raw(table)}
        where patient_id = ${patientId}
            and ${start ? sql`hour <= ${start[0]} and (read_at, viewer_id, ${sql.raw(what)}) <= ${start}` : sql`true`}
            and viewer_id = any (array(select viewer_id from given))
        order by ${newestFirst} limit ${limit})`;
    const [stored] = await db.run<[StoredLine[]]>(sql`
        with given as (select * from share_grants where patient_id = ${patientId})
        select page.viewer_id as "viewerId", viewer_name as "viewerName",
            masked_contact as "maskedContact", scope, what, read_at as at
        from (${pageOf('access_log', 'scope')} union all ${pageOf('print_log', 'printout')}) as page,
        lateral (
            -- The grant under which it was read.
            select viewer_name, masked_contact from given where viewer_id = page.viewer_id
            order by created_at <= read_at desc, created_at desc limit 1
        ) as joined
        order by ${newestFirst} limit ${limit}`);
    const next = stored[LIMITS.pageRows];
    return {
        items: stored.slice(0, LIMITS.pageRows).map(({ what, ...line }) => ({
            ...line,
            printed: PRINTOUTS.find((printout) => printout === what),
        })),
        nextCursor: next ? [next.at, next.viewerId, next.what].join('_') : null,
    };
}

/** The app asks before it prints for a viewer, and prints only if this succeeds. */
export async function notePrint(
    { orm }: Queries,
    { side, patientId, viewerId, scopes }: Grant,
    printout: Printout,
    now: Date,
): Promise<void> {
    if (side !== 'received') throw forbidden();
    const scope = scopes.find(
        (granted) => printout === 'report' || granted === 'meds',
    );
    if (!scope) throw notShared();
    const hour = new Date(Math.floor(+now / HOUR) * HOUR).toISOString();
    const readAt = now.toISOString();
    await orm
        .insert(printLog)
        .values({ patientId, viewerId, printout, scope, hour, readAt })
        .onConflictDoNothing();
}
