import { idSchema, instantSchema } from '@medication-reminder/core';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { HttpError } from '../http/errors';

// What the routes of every table take, and how it is tidied for its schema.

export const rowParams = z.object({ id: idSchema });

export const deleteSchema = {
    params: rowParams,
    querystring: z.object({ updatedAt: instantSchema }),
    response: { 204: z.undefined() },
};

function without(blank: unknown, fields: unknown): Record<string, unknown> {
    return Object.fromEntries(
        Object.entries(fields ?? {}).filter(([, value]) => value !== blank),
    );
}

/** An empty parameter counts as left out. */
export async function tidyQuery(request: FastifyRequest): Promise<void> {
    request.query = without('', request.query);
}

/** Null counts as left out. So may the id be, but not contradict the address. */
export async function tidyRow(request: FastifyRequest): Promise<void> {
    const { id } = request.params as { id: string };
    const row: { id: unknown } = { id, ...without(null, request.body) };
    if (typeof row.id === 'string' && row.id.toLowerCase() !== id.toLowerCase())
        throw new HttpError(
            422,
            'id_mismatch',
            'The row has another id than its address.',
        );
    request.body = row;
}

/** A dose that is marked without a time was marked as it was written. */
export async function tidyDose(request: FastifyRequest): Promise<void> {
    await tidyRow(request);
    const dose = request.body as Record<string, unknown>;
    dose.actedAt ??= dose.updatedAt;
}
