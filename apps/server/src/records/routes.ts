import {
    definitionOf,
    idSchema,
    instantSchema,
    medPlanSchema,
    syncAnswerSchema,
    syncRequestSchema,
    TABLE_NAMES,
    visitStatus,
    type AnyRow,
    type TableName,
} from '@medication-reminder/core';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { HttpError } from '../http/errors';
import type { Routes } from '../http/routes';
import { listAllDoses } from './doses';
import {
    answerSchema,
    filterOf,
    listQuerySchema,
    listSchema,
    readingOf,
    sendJson,
    sendPage,
} from './lists';
import { putPlan, readPlans, removePlan } from './plans';
import { putRow } from './putRow';
import { readPages, rowsOf } from './read';
import { sync } from './sync';
import { writeRecords } from './write';

type App = Parameters<Routes>[0];

const params = z.object({ id: idSchema });
const deleteSchema = {
    params,
    querystring: z.object({ updatedAt: instantSchema }),
    response: { 204: z.undefined() },
};

/** The body may leave out the id, but not contradict the address. */
async function takeIdFromPath(request: FastifyRequest): Promise<void> {
    const { id } = request.params as { id: string };
    const body: { id?: unknown } = { id, ...(request.body as object) };
    if (
        typeof body.id === 'string' &&
        body.id.toLowerCase() !== id.toLowerCase()
    )
        throw new HttpError(
            422,
            'id_mismatch',
            'The row has another id than its address.',
        );
    request.body = body;
}

function listRoute(app: App, table: TableName): void {
    app.get(
        `/${table}`,
        {
            schema: {
                summary: `List ${table}, one's own or a sharing patient's`,
                querystring: listQuerySchema,
                response: { 200: listSchema(definitionOf(table).schema) },
            },
        },
        async (request, reply) => {
            const { query } = request;
            const reading = readingOf(request, query.patientId);
            const filter = await filterOf(reading, query);
            if (table === 'dose-events' && !query.recordedOnly)
                return sendPage(reply, await listAllDoses(reading, filter));
            const [page] = await readPages(reading, [table, filter]);
            const { nextCursor } = page;
            if (table === 'visits' && !query.recordedOnly) {
                const items = rowsOf<'visits'>(page).map((visit) => ({
                    ...visit,
                    status: visitStatus(visit, reading.now),
                }));
                return sendPage(reply, { items, nextCursor });
            }
            const next = JSON.stringify(nextCursor);
            return sendJson(
                reply,
                `{"items":[${page.items}],"nextCursor":${next}}`,
            );
        },
    );
}

function writeRoutes(app: App, table: TableName): void {
    const { schema, immutable } = definitionOf(table);
    app.put(
        `/${table}/:id`,
        {
            preValidation: takeIdFromPath,
            schema: {
                summary: `Write a row of ${table}, and get the row that won`,
                params,
                body: schema,
                response: { 200: answerSchema(schema) },
            },
        },
        async (request, reply) => {
            const write = { table, row: request.body as AnyRow };
            return sendJson(reply, await putRow(readingOf(request), write));
        },
    );
    if (immutable) return;
    app.delete(
        `/${table}/:id`,
        { schema: { summary: `Delete a row of ${table}`, ...deleteSchema } },
        async ({ db, user, params, query }, reply) => {
            const marker = {
                table,
                row: { ...params, ...query },
                deleted: true,
            };
            await writeRecords(db, user.id, [marker], app.clock.now());
            return reply.code(204).send();
        },
    );
}

function planRoutes(app: App): void {
    app.get(
        '/med-plans',
        {
            schema: {
                summary: 'List the plans, each assembled from its revisions',
                querystring: listQuerySchema,
                response: { 200: listSchema(medPlanSchema) },
            },
        },
        async (request, reply) => {
            const plans = await readPlans(
                readingOf(request, request.query.patientId),
            );
            const items = plans.filter(({ removed }) => !removed);
            return sendPage(reply, { items, nextCursor: null });
        },
    );
    app.put(
        '/med-plans/:id',
        {
            preValidation: takeIdFromPath,
            schema: {
                summary:
                    'Add a plan, or a revision with the fields that differ',
                params,
                body: medPlanSchema,
                response: { 200: answerSchema(medPlanSchema) },
            },
        },
        async (request, reply) => {
            const plan = await putPlan(readingOf(request), request.body);
            return sendJson(reply, JSON.stringify(plan));
        },
    );
    app.delete(
        '/med-plans/:id',
        {
            schema: {
                summary: 'Remove a plan; its history stays',
                ...deleteSchema,
            },
        },
        async (request, reply) => {
            const { params, query } = request;
            await removePlan(readingOf(request), params.id, query.updatedAt);
            return reply.code(204).send();
        },
    );
}

export const recordRoutes: Routes = async (app) => {
    for (const table of TABLE_NAMES) {
        listRoute(app, table);
        writeRoutes(app, table);
    }
    planRoutes(app);
    app.post(
        '/sync',
        {
            schema: {
                summary:
                    'Push a batch of changes, and pull those since a cursor',
                body: syncRequestSchema,
                response: { 200: syncAnswerSchema },
            },
        },
        async (request, reply) =>
            sendJson(reply, await sync(readingOf(request), request.body)),
    );
};
