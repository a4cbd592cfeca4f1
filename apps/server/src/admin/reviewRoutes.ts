import { idSchema, managedArticleSchema } from '@medication-reminder/core';
import { and, eq, sql } from 'drizzle-orm';
import { z } from 'zod';
import { articles } from '../content/tables';
import { HttpError, notFound } from '../http/errors';
import type { Routes } from '../http/routes';

export const changedMeanwhile = (): HttpError =>
    new HttpError(
        409,
        'changed_meanwhile',
        'Somebody changed this article after you opened it. Open it again to see their version.',
    );

const params = z.object({ id: idSchema });
const response = { 200: managedArticleSchema };

export const reviewRoutes: Routes = async (app) => {
    app.post(
        '/articles/:id/approve',
        {
            schema: {
                summary: 'Approve the revision of a draft that was read',
                params,
                body: managedArticleSchema.pick({ revision: true }),
                response,
            },
        },
        async ({ db, editor, params: { id }, body }) => {
            const now = app.clock.now().toISOString();
            const [approved] = await db.orm
                .update(articles)
                .set({
                    reviewStatus: 'approved',
                    reviewedBy: editor,
                    reviewedAt: now,
                    publishedAt: sql`coalesce(${articles.publishedAt}, ${now})`,
                })
                .where(
                    and(
                        eq(articles.id, id),
                        eq(articles.revision, body.revision),
                        eq(articles.reviewStatus, 'draft'),
                    ),
                )
                .returning();
            if (!approved) throw changedMeanwhile();
            return approved;
        },
    );

    app.post(
        '/articles/:id/withdraw',
        {
            schema: {
                summary: 'Make an article a draft again',
                params,
                response,
            },
        },
        async ({ db, params: { id } }) => {
            const [withdrawn] = await db.orm
                .update(articles)
                .set({ reviewStatus: 'draft' })
                .where(eq(articles.id, id))
                .returning();
            if (!withdrawn) throw notFound();
            return withdrawn;
        },
    );
};
