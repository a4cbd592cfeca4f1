import { customType } from 'drizzle-orm/pg-core';

/** A `timestamptz` that reads and writes as ISO text, as rows carry it. */
export const instant = customType<{ data: string }>({
    dataType: () => 'timestamp with time zone',
});
