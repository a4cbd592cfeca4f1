import {
    medPlanSchema,
    OPTIONAL_PLAN_FIELDS,
    type PlanFields,
} from '@medication-reminder/core';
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
import { putPlan, removePlan } from './plans';
import { readPlans } from './readPlans';
import { deleteSchema, rowParams, tidyQuery, tidyRow } from './requests';

/** A caller may not know these, so only null clears one. A course goes with `times`. */
const LASTING = [
    'everyDays',
    ...OPTIONAL_PLAN_FIELDS.filter((field) => field !== 'course'),
] as const;

const leftOut = new WeakMap<FastifyRequest, (keyof PlanFields)[]>();

/** Before the nulls are tidied away, and the schema fills in its defaults. */
async function noteLeftOut(request: FastifyRequest): Promise<void> {
    const body: Partial<Record<string, unknown>> = {
        ...(request.body as object),
    };
    body.everyDays ??= undefined;
    leftOut.set(
        request,
        LASTING.filter((field) => body[field] === undefined),
    );
}

/** A plan may have a thousand revisions to work through. */
const config = { isSlow: () => true };

/** Plans as whole rows. They are stored as `plan-revisions`. */
export const planRoutes: Routes = async (app) => {
    app.get(
        '/med-plans',
        {
            config,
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
            config,
            preValidation: [noteLeftOut, tidyRow],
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
                keeps: leftOut.get(request) ?? [],
            });
            return sendJson(reply, JSON.stringify(plan));
        },
    );
    app.delete(
        '/med-plans/:id',
        {
            config,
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
