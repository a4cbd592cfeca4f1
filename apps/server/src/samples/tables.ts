import { pgTable, text } from 'drizzle-orm/pg-core';

/** Which samples this database holds. Production refuses one that has any. */
export const loadedSamples = pgTable('loaded_samples', {
    name: text({ enum: ['content', 'family'] }).primaryKey(),
}).enableRLS();
