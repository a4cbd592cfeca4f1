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
const MONTHS_IN_ALL = (LIMITS.latestYear - LIMITS.earliestYear + 1) * 12;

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
    const slash = chunk.indexOf('/');
    return slash < 0 ? undefined : chunk.slice(slash + 1);
}

function monthNumber(date: Date): number {
    const years = date.getUTCFullYear() - LIMITS.earliestYear;
    return years * 12 + date.getUTCMonth();
}

/** Oldest first. Without a range, every chunk that the table can have. */
export function chunksOfRange(
    table: TableName,
    range?: InstantRange,
): string[] {
    if (!TABLES[table].monthly) return [table];
    const first = range ? Math.max(0, monthNumber(range.from)) : 0;
    const last = range ? monthNumber(new Date(+range.to - 1)) : Infinity;
    const chunks: string[] = [];
    for (let month = first; month <= last && month < MONTHS_IN_ALL; month++) {
        const year = LIMITS.earliestYear + Math.floor(month / 12);
        const ofYear = (month % 12) + 1;
        chunks.push(`${table}/${year}-${ofYear < 10 ? '0' : ''}${ofYear}`);
    }
    return chunks;
}
