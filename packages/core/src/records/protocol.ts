import { z } from 'zod';
import { FIRST_FORMAT, formatSchema, instantSchema, LIMITS } from '../common';
import { SECOND } from '../time';
import { TABLES, type TableDefinition, type TableName } from './tables';

/** How far a stamp may lead the server's clock and still be stored as it is. */
export const STAMP_SLACK = 5 * SECOND;

/** A row of any table, with whatever fields the writer's version knew. */
const anyRowSchema = z.looseObject({ id: z.string(), updatedAt: z.string() });
export type AnyRow = z.infer<typeof anyRowSchema>;

const changeSchema = z.object({
    table: z.string(),
    row: anyRowSchema,
    /** The row is a marker: an id and a stamp, without values. */
    deleted: z.boolean().optional(),
});
export type Change = z.infer<typeof changeSchema>;

export const syncRequestSchema = z.object({
    /** From the last answer; null on a device's first sync. */
    cursor: z
        .string()
        .regex(/^[\da-f]{32}\.\d{1,15}$/, 'invalid_cursor')
        .nullable(),
    // Each row meets its table's schema later, so a bad one is refused alone.
    changes: z
        .array(changeSchema.extend({ row: z.unknown() }))
        .max(LIMITS.batchRows, `too_many:${LIMITS.batchRows}`),
    /** The device has more to send, so viewers must not take it as caught up. */
    holdsMore: z.boolean().default(false),
    /** Becomes the patient's zone. One that the server lacks is ignored. */
    timeZone: z.string().max(100).optional(),
    /** Becomes the patient's zone only when it differs from what this device last said. */
    deviceZone: z.string().max(100).optional(),
});
export type SyncRequest = z.infer<typeof syncRequestSchema>;

export const syncAnswerSchema = z.object({
    serverTime: instantSchema,
    /** What the server understands. One of the first format drops other fields. */
    format: formatSchema.default(FIRST_FORMAT),
    cursor: z.string(),
    /** Each row written since the request's cursor, as it now stands. */
    changes: z.array(
        changeSchema.extend({
            /** Its time has changed, so another month may still hold it. */
            moved: z.boolean().optional(),
        }),
    ),
    more: z.boolean(),
    /** Positions in the request's `changes`. All the others were applied. */
    refused: z.array(z.object({ index: z.int(), reason: z.string() })),
    /**
     * No changes follow. The device loads the lists and goes on from `cursor`;
     * after a restore it first sends again everything that it holds.
     */
    reload: z.enum(['long_history', 'restored']).nullable(),
});
export type SyncAnswer = z.infer<typeof syncAnswerSchema>;
export type PulledChange = SyncAnswer['changes'][number];

export function isTableName(name: string): name is TableName {
    return Object.hasOwn(TABLES, name);
}

export function definitionOf(table: TableName): TableDefinition {
    return TABLES[table];
}

/** The most rows of a table that one account may store, deleted ones included. */
export function maxRowsOf(table: TableName): number {
    const { maxRows, monthly } = definitionOf(table);
    return maxRows ?? (monthly ? 200_000 : 10_000);
}

/** The instant that places a row in a range; null in a table without one. */
export function timeOfRow(table: TableName, row: AnyRow): string | null {
    const { timeField } = TABLES[table];
    return timeField && String(row[timeField]);
}

/** The row, saying which format it needs if that is not the first. */
export function withNeeds(table: TableName, row: AnyRow): AnyRow {
    const needs = definitionOf(table).needs?.(row as never) ?? FIRST_FORMAT;
    return needs > Number(row.needs ?? FIRST_FORMAT) ? { ...row, needs } : row;
}
