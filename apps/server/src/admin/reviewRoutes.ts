import { idSchema, managedArticleSchema } from '@medication-reminder/core';
import { and, eq, sql } from 'drizzle-orm';
import { z } from 'zod';
import { noteContent } from '../backup/journal';
import { articles } from '../content/tables';
import { notFound } from '../http/errors';
import type { Routes } from '../http/routes';
import { changedMeanwhile } from './saving';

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
            noteContent(app, approved);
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
            noteContent(app, withdrawn);
            return withdrawn;
        },
    );
};
