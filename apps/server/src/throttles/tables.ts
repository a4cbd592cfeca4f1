import { index, integer, pgTable, text } from 'drizzle-orm/pg-core';
import { instant } from '../db/columns';

export const throttleCounts = pgTable(
    'throttle_counts',
    {
        /** A keyed hash of the rule and whom it counts. */
        key: text().primaryKey(),
        count: integer().notNull(),
        resetsAt: instant().notNull(),
    },
    (table) => [index('throttle_counts_expiry').on(table.resetsAt)],
).enableRLS();
