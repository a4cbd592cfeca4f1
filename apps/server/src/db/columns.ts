import { customType } from 'drizzle-orm/pg-core';

/** A `timestamptz` that reads and writes as ISO text, as rows carry it. */
export const instant = customType<{ data: string }>({
    dataType: () => 'timestamp with time zone',
});

/** SQL for the same text inside JSON that PostgreSQL builds. */
export function isoTextOf(column: string): string {
    return `to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}
