import swagger from '@fastify/swagger';
import { errorBodySchema } from '@medication-reminder/core';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';

/** Describes each route that is registered afterwards, from its schemas. */
export async function describeRoutes(app: FastifyInstance): Promise<void> {
    await app.register(swagger, {
        openapi: {
            openapi: '3.1.0',
            info: { title: 'Medication Reminder Health', version: '1' },
            components: {
                securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } },
            },
        },
        transform: ({ schema, ...document }) =>
            jsonSchemaTransform({
                ...document,
                schema: {
                    security: document.route.config?.public
                        ? []
                        : [{ bearer: [] }],
                    ...schema,
                    response: {
                        ...(schema?.response as object | undefined),
                        default: errorBodySchema,
                    },
                },
            }),
    });
}
