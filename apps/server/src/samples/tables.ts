import { pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { toAccount } from '../accounts/tables';
import { instant } from '../db/columns';

/** Which samples this database holds. Production refuses one that has any. */
export const loadedSamples = pgTable('loaded_samples', {
    name: text({ enum: ['content', 'family'] }).primaryKey(),
}).enableRLS();

/** The sample family's accounts, and how far their records have been made. */
export const samplePeople = pgTable('sample_people', {
    accountId: uuid()
        .primaryKey()
        .references(...toAccount),
    filledUntil: instant().notNull(),
}).enableRLS();
