import {
    articleSchema,
    conditionSchema,
    idSchema,
    languageSchema,
    medicineSchema,
    pageSchema,
    partnerServiceSchema,
} from '@medication-reminder/core';
import { eq } from 'drizzle-orm';
import { z } from 'zod';
import { notFound } from '../http/errors';
import type { Routes } from '../http/routes';
import { readPublished } from './published';
import { articles, conditions, medicines, partnerServices } from './tables';

export const contentRoutes: Routes = async (app) => {
    const { orm } = app.db.asVisitor();

    app.get(
        '/medicines',
        {
            config: { public: true },
            schema: {
                summary: 'The medicine list',
                response: { 200: pageSchema(medicineSchema) },
            },
        },
        async () => ({
            items: await orm.select().from(medicines).orderBy(medicines.name),
            nextCursor: null,
        }),
    );

    app.get(
        '/conditions',
        {
            config: { public: true },
            schema: {
                summary: 'The condition list',
                response: { 200: pageSchema(conditionSchema) },
            },
        },
        async () => ({
            items: await orm.select().from(conditions).orderBy(conditions.name),
            nextCursor: null,
        }),
    );

    app.get(
        '/articles',
        {
            schema: {
                summary: 'Approved and published articles, for patients',
                querystring: z.object({ locale: languageSchema.optional() }),
                response: { 200: pageSchema(articleSchema) },
            },
        },
        async ({ db, query: { locale } }) => ({
            items: await readPublished(
                db,
                app.clock.now(),
                locale && eq(articles.locale, locale),
            ),
            nextCursor: null,
        }),
    );

    app.get(
        '/articles/:id',
        {
            schema: {
                summary: 'One approved and published article',
                params: z.object({ id: idSchema }),
                response: { 200: articleSchema },
            },
        },
        async ({ db, params }) => {
            const [article] = await readPublished(
                db,
                app.clock.now(),
                eq(articles.id, params.id),
            );
            if (!article) throw notFound();
            return article;
        },
    );

    app.get(
        '/partner-services',
        {
            schema: {
                summary: 'Active partner services, for patients',
                response: { 200: pageSchema(partnerServiceSchema) },
            },
        },
        async ({ db }) => ({
            items: await db.orm
                .select()
                .from(partnerServices)
                .orderBy(partnerServices.title),
            nextCursor: null,
        }),
    );
};
