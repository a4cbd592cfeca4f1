import { sql } from 'drizzle-orm';
import { boolean, pgPolicy, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { contentRole, userRole } from '../db/roles';

const everyRow = sql`true`;

export const conditions = pgTable(
    'conditions',
    {
        id: uuid().primaryKey().defaultRandom(),
        name: text().notNull(),
        nameZh: text().notNull(),
    },
    () => [
        pgPolicy('read', { for: 'select', to: userRole, using: everyRow }),
        pgPolicy('maintain', { to: contentRole, using: everyRow }),
    ],
);

export const medicines = pgTable(
    'medicines',
    {
        id: uuid().primaryKey().defaultRandom(),
        name: text().notNull(),
        nameZh: text().notNull(),
        sponsorProduct: boolean().notNull().default(false),
        conditionTags: uuid().array().notNull().default([]),
        active: boolean().notNull().default(true),
    },
    () => [
        pgPolicy('read', { for: 'select', to: userRole, using: sql`active` }),
        pgPolicy('maintain', { to: contentRole, using: everyRow }),
    ],
);
