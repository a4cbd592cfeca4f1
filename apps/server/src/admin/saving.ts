import {
    CONTENT_RESOURCES,
    foldText,
    type ContentResource,
} from '@medication-reminder/core';
import { eq, sql } from 'drizzle-orm';
import { CONTENT_TABLES, type ContentRow } from '../content/resources';
import type { Access } from '../db/access';
import { HttpError, notFound } from '../http/errors';

type Fields = Record<string, unknown>;

export const changedMeanwhile = (): HttpError =>
    new HttpError(
        409,
        'changed_meanwhile',
        'Somebody changed this after you opened it. Open it again to see their version.',
    );

/** Adds a row or, given its id, edits one. */
export function saveContent(
    db: Access,
    name: ContentResource,
    { revision, ...fields }: Fields,
    { id, addIfDeleted }: { id?: string; addIfDeleted?: boolean } = {},
): Promise<ContentRow> {
    const table = CONTENT_TABLES[name];
    const identityOf = (row: Fields): string =>
        CONTENT_RESOURCES[name].identity
            .map((field) => foldText(String(row[field])))
            .join('\n');
    return db.transaction(async (tx) => {
        // No unique index would do: a database may hold duplicates already.
        await tx.run(sql`select pg_advisory_xact_lock(hashtext(${name}))`);
        const rows = (await tx.orm.select().from(table)) as ContentRow[];
        const before = rows.find((row) => row.id === id);
        if (id && !before && !addIfDeleted) throw notFound();
        if (before && revision !== undefined && revision !== before.revision)
            throw changedMeanwhile();
        const identity = identityOf(fields);
        const isNew = !before || identityOf(before) !== identity;
        if (isNew && rows.some((row) => identityOf(row) === identity))
            throw new HttpError(
                409,
                'duplicate',
                'The same one is there already.',
            );

        const [saved] = await (before
            ? tx.orm
                  .update(table)
                  .set(fields)
                  .where(eq(table.id, before.id))
                  .returning()
            : tx.orm
                  .insert(table)
                  .values({ ...fields, id })
                  .returning());
        if (!saved) throw notFound();
        return saved as ContentRow;
    });
}
