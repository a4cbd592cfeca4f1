import {
    CONTENT_RESOURCES,
    idSchema,
    pageSchema,
    type ContentResource,
} from '@medication-reminder/core';
import { and, eq } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import { z } from 'zod';
import {
    articles,
    conditions,
    medicines,
    partnerServices,
} from '../content/tables';
import { notFound } from '../http/errors';
import type { Routes } from '../http/routes';
import { changedMeanwhile } from './reviewRoutes';

const TABLES: Record<ContentResource, PgTable & { id: PgColumn }> = {
    articles,
    'partner-services': partnerServices,
    medicines,
    conditions,
};

const params = z.object({ id: idSchema });

function routesOf(name: ContentResource): Routes {
    const table = TABLES[name];
    const { row, input, edit, deletable } = CONTENT_RESOURCES[name];
    return async (app) => {
        app.get(
            `/${name}`,
            {
                schema: {
                    summary: `All ${name}, for editors`,
                    response: { 200: pageSchema(row) },
                },
            },
            async ({ db }) => ({
                items: await db.orm.select().from(table),
                nextCursor: null,
            }),
        );

        app.post(
            `/${name}`,
            {
                schema: {
                    summary: `Add to ${name}`,
                    body: input,
                    response: { 201: row },
                },
            },
            async ({ db, body }, reply) => {
                const [added] = await db.orm
                    .insert(table)
                    .values(body)
                    .returning();
                if (!added) throw notFound();
                return reply.code(201).send(added);
            },
        );

        app.put(
            `/${name}/:id`,
            {
                schema: {
                    summary: `Edit one of ${name}`,
                    params,
                    body: edit,
                    response: { 200: row },
                },
            },
            async ({ db, params: { id }, body }) => {
                const isAsSeen =
                    typeof body.revision === 'number'
                        ? eq(articles.revision, body.revision)
                        : undefined;
                const [edited] = await db.orm
                    .update(table)
                    .set(body)
                    .where(and(eq(table.id, id), isAsSeen))
                    .returning();
                if (!edited) throw isAsSeen ? changedMeanwhile() : notFound();
                return edited;
            },
        );

        if (deletable)
            app.delete(
                `/${name}/:id`,
                { schema: { summary: `Delete one of ${name}`, params } },
                async ({ db, params: { id } }, reply) => {
                    await db.orm.delete(table).where(eq(table.id, id));
                    return reply.code(204).send();
                },
            );
    };
}

export const resourceRoutes: Routes = async (app) => {
    for (const name of Object.keys(TABLES) as ContentResource[])
        await app.register(routesOf(name));
};
