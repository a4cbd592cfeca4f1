import {
    CONTENT_RESOURCES,
    idSchema,
    pageSchema,
    type ContentResource,
} from '@medication-reminder/core';
import { eq } from 'drizzle-orm';
import { z } from 'zod';
import { noteContent } from '../backup/journal';
import { CONTENT_TABLES } from '../content/resources';
import type { Routes } from '../http/routes';
import { saveContent } from './saving';

const params = z.object({ id: idSchema });

function routesOf(name: ContentResource): Routes {
    const table = CONTENT_TABLES[name];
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
            async ({ db, body }, reply) =>
                reply.code(201).send(await saveContent(db, name, body)),
        );

        app.put(
            `/${name}/:id`,
            {
                schema: {
                    summary: `Edit one of ${name}`,
                    params,
                    querystring: z.object({
                        addIfDeleted: z.stringbool().optional(),
                    }),
                    body: edit,
                    response: { 200: row },
                },
            },
            async ({ db, params: { id }, query, body }) => {
                const edited = await saveContent(db, name, body, {
                    id,
                    ...query,
                });
                noteContent(app, edited);
                return edited;
            },
        );

        if (deletable)
            app.delete(
                `/${name}/:id`,
                { schema: { summary: `Delete one of ${name}`, params } },
                async ({ db, params: { id } }, reply) => {
                    await db.orm.delete(table).where(eq(table.id, id));
                    noteContent(app, { id });
                    return reply.code(204).send();
                },
            );
    };
}

export const resourceRoutes: Routes = async (app) => {
    for (const name of Object.keys(CONTENT_TABLES) as ContentResource[])
        await app.register(routesOf(name));
};
