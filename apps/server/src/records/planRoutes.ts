import { medPlanSchema } from '@medication-reminder/core';
import type { FastifyRequest } from 'fastify';
import type { Routes } from '../http/routes';
import {
    answerSchema,
    listQuerySchema,
    listSchema,
    readingOf,
    sendJson,
    sendPage,
} from './lists';
import { putPlan, readPlans, removePlan } from './plans';
import { deleteSchema, rowParams, tidyQuery, tidyRow } from './requests';

// Noted before the schema fills in its default, which would make a plan daily.
const withoutEveryDays = new WeakSet<FastifyRequest>();

async function noteEveryDays(request: FastifyRequest): Promise<void> {
    if (!('everyDays' in (request.body as object)))
        withoutEveryDays.add(request);
}

/** Plans as whole rows. They are stored as `plan-revisions`. */
export const planRoutes: Routes = async (app) => {
    app.get(
        '/med-plans',
        {
            preValidation: tidyQuery,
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
            preValidation: [tidyRow, noteEveryDays],
            schema: {
                summary:
                    'Add a plan, or a revision with the fields that differ',
                params: rowParams,
                body: medPlanSchema,
                response: { 200: answerSchema(medPlanSchema) },
            },
        },
        async (request, reply) => {
            const plan = await putPlan(readingOf(request), request.body, {
                keepsEveryDays: withoutEveryDays.has(request),
            });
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
};
