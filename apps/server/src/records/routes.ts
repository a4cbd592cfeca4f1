import etag from '@fastify/etag';
import {
    definitionOf,
    syncAnswerSchema,
    syncRequestSchema,
    TABLE_NAMES,
    visitStatus,
    type AnyRow,
    type TableName,
} from '@medication-reminder/core';
import type { FastifyRequest } from 'fastify';
import type { Routes } from '../http/routes';
import { deviceSyncStatement } from '../sharing/devices';
import { listAllDoses, listedDoseSchema } from './doses';
import { checksFormats, requireReadable } from './formats';
import {
    answerSchema,
    filterOf,
    listQuerySchema,
    listSchema,
    readingOf,
    sendJson,
    sendPage,
} from './lists';
import { planRoutes } from './planRoutes';
import { putRow } from './putRow';
import { readPages, rowsOf } from './read';
import {
    deleteSchema,
    rowParams,
    tidyDose,
    tidyQuery,
    tidyRow,
} from './requests';
import { sync } from './sync';
import { writeRecords } from './write';

type App = Parameters<Routes>[0];

/** Asked before the query is validated. Stored doses are a list like any other. */
function derivesDoses({ query }: FastifyRequest): true | undefined {
    const { recordedOnly } = query as Record<string, unknown>;
    return recordedOnly === 'true' ? undefined : true;
}

function listRoute(app: App, table: TableName): void {
    const listed =
        table === 'dose-events' ? listedDoseSchema : definitionOf(table).schema;
    app.get(
        `/${table}`,
        {
            config: table === 'dose-events' ? { isSlow: derivesDoses } : {},
            preValidation: tidyQuery,
            schema: {
                summary: `List ${table}, one's own or a sharing patient's`,
                querystring: listQuerySchema,
                response: { 200: listSchema(listed) },
            },
        },
        async (request, reply) => {
            const { query } = request;
            const reading = readingOf(request, query.patientId);
            const filter = await filterOf(reading, query);
            if (table === 'dose-events' && !query.recordedOnly)
                return sendPage(reply, await listAllDoses(reading, filter));
            const [page] = await readPages(reading, [table, filter]);
            if (table === 'plan-revisions')
                await requireReadable(request, reading);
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
            preValidation: table === 'dose-events' ? tidyDose : tidyRow,
            schema: {
                summary: `Write a row of ${table}, and get the row that won`,
                params: rowParams,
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

/** A viewer's open screen asks again with the tag of what it holds. */
const listRoutes: Routes = async (app) => {
    await app.register(etag);
    for (const table of TABLE_NAMES) listRoute(app, table);
};

export const recordRoutes: Routes = async (app) => {
    await app.register(listRoutes);
    for (const table of TABLE_NAMES) writeRoutes(app, table);
    await app.register(planRoutes);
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
        async (request, reply) => {
            const reading = readingOf(request);
            await requireReadable(request, reading);
            const keepsUnknown = checksFormats(request);
            const { user, body } = request;
            const alongside = deviceSyncStatement(user, body, reading.now);
            const answer = await sync(reading, body, {
                keepsUnknown,
                alongside,
            });
            // Another device may have written such a row just before the pull.
            await requireReadable(request, reading);
            return sendJson(reply, answer);
        },
    );
};
