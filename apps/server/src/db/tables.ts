import { sql } from 'drizzle-orm';
import { pgPolicy, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { userRole } from './roles';

/** One row. A restore replaces it, which voids every device's sync cursor. */
export const cursorEpoch = pgTable(
    'cursor_epoch',
    { epoch: uuid().primaryKey().defaultRandom() },
    () => [pgPolicy('read', { for: 'select', to: userRole, using: sql`true` })],
);

/** Secrets that the server made because the settings gave none. */
export const generatedSecrets = pgTable('generated_secrets', {
    name: text().primaryKey(),
    value: text().notNull(),
}).enableRLS();
