import type { Article } from '@medication-reminder/core';
import { desc, sql, type SQL } from 'drizzle-orm';
import type { Access } from '../db/access';
import { articles } from './tables';

/** Newest first. The table's policy decides which, given the time. */
export function readPublished(
    access: Access,
    now: Date,
    filter?: SQL,
): Promise<Article[]> {
    return access.transaction(async (tx) => {
        await tx.run(
            sql`select set_config('app.now', ${now.toISOString()}, true)`,
        );
        return tx.orm
            .select()
            .from(articles)
            .where(filter)
            .orderBy(desc(articles.publishedAt), articles.title);
    });
}
