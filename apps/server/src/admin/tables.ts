import { pgTable, text } from 'drizzle-orm/pg-core';
import { instant } from '../db/columns';

// Neither table has a policy, so only privileged calls reach them.

/** The content team. No patient's account signs in here, nor the reverse. */
export const editors = pgTable('editors', {
    email: text().primaryKey(),
    passwordHash: text().notNull(),
}).enableRLS();

export const editorSignIns = pgTable('editor_sign_ins', {
    tokenHash: text().primaryKey(),
    email: text()
        .notNull()
        .references(() => editors.email, { onDelete: 'cascade' }),
    expiresAt: instant().notNull(),
}).enableRLS();
