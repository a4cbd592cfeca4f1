import {
    LIMITS,
    maxRowsOf,
    TABLE_NAMES,
    TABLES,
    type AnyRow,
    type TableName,
} from '@medication-reminder/core';
import { HttpError } from '../http/errors';

// Counting would slow the everyday write. So a table that grows daily is only
// counted once its owner has written enough, in all, to have filled one.

const UNCOUNTED = Math.min(
    ...TABLE_NAMES.filter((table) => TABLES[table].monthly).map(maxRowsOf),
);

export function isAlwaysCounted(table: TableName): boolean {
    return maxRowsOf(table) < UNCOUNTED;
}

function limitsOf(tables: TableName[]): string {
    const limits = tables.map((table) => [table, maxRowsOf(table)]);
    return `'${JSON.stringify(Object.fromEntries(limits))}'::jsonb`;
}

/** SQL for `Written['refused']`, from the write's parameters and its owner's state. */
export const REFUSED = `rows_past_limits($1, $4, case
    when $2 > 0 and seq + kilobytes > ${UNCOUNTED} then ${limitsOf(TABLE_NAMES)}
    when $5 then ${limitsOf(TABLE_NAMES.filter(isAlwaysCounted))} end,
    ${LIMITS.plans}, ${LIMITS.revisionsPerPlan}, ${LIMITS.rowBytes})`;

/** What the write statement answers. */
export interface Written {
    refused: Record<string, string | null> | null;
}

/** The limit that kept a row out, as `reason:limit`. */
export function limitMet(
    { refused }: Written,
    { table, row }: { table: TableName; row: AnyRow },
): string | undefined {
    return refused?.[`${table} ${row.id}`] ?? undefined;
}

export function requireAllWritten({ refused }: Written): void {
    const met = Object.values(refused ?? {}).find(Boolean);
    if (!met) return;
    const [reason = '', limit] = met.split(':');
    throw new HttpError(422, reason, `The limit is ${limit}.`);
}
