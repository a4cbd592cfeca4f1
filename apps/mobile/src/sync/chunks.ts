import {
    LIMITS,
    TABLE_NAMES,
    TABLES,
    timeOfRow,
    type AnyRow,
    type InstantRange,
    type TableName,
} from '@medication-reminder/core';

// Rows are stored in chunks: a small table is one, and a monthly table has one
// for each month. A month is `YYYY-MM` in UTC, so that travel moves no row.

export const FIRST_MONTH = `${LIMITS.earliestYear}-01`;
const LAST_MONTH = `${LIMITS.latestYear}-12`;

export const MONTHLY_TABLES = TABLE_NAMES.filter(
    (table) => TABLES[table].monthly,
);

export function monthAt(ms: number): string {
    return new Date(ms).toISOString().slice(0, 7);
}

export function startOfMonth(month: string): Date {
    return new Date(`${month}-01T00:00:00Z`);
}

export function shiftMonth(month: string, months: number): string {
    const start = startOfMonth(month);
    return monthAt(start.setUTCMonth(start.getUTCMonth() + months));
}

export function chunkOfRow(table: TableName, row: AnyRow): string {
    return TABLES[table].monthly
        ? `${table}/${timeOfRow(table, row)?.slice(0, 7)}`
        : table;
}

export function tableOfChunk(chunk: string): TableName {
    return chunk.split('/')[0] as TableName;
}

export function monthOfChunk(chunk: string): string | undefined {
    return chunk.split('/')[1];
}

/** Oldest first. Without a range, every chunk that the table can have. */
export function chunksOfRange(
    table: TableName,
    range?: InstantRange,
): string[] {
    if (!TABLES[table].monthly) return [table];
    const last = range ? monthAt(range.to.getTime() - 1) : LAST_MONTH;
    const chunks: string[] = [];
    let month = range ? monthAt(range.from.getTime()) : FIRST_MONTH;
    if (month < FIRST_MONTH) month = FIRST_MONTH;
    for (; month <= last && month <= LAST_MONTH; month = shiftMonth(month, 1))
        chunks.push(`${table}/${month}`);
    return chunks;
}

export function groupByChunk(
    table: TableName,
    rows: AnyRow[],
): Map<string, AnyRow[]> {
    const groups = new Map<string, AnyRow[]>();
    for (const row of rows) {
        const chunk = chunkOfRow(table, row);
        if (!groups.get(chunk)?.push(row)) groups.set(chunk, [row]);
    }
    return groups;
}
