import { sql } from 'drizzle-orm';
import {
    boolean,
    integer,
    pgPolicy,
    pgTable,
    text,
    uuid,
    type PgPolicy,
} from 'drizzle-orm/pg-core';
import { userRole } from '../db/roles';

function readByAll(): PgPolicy[] {
    return [
        pgPolicy('read', { for: 'select', to: userRole, using: sql`true` }),
    ];
}

/** The national drug table. It only names products, and has no say in who may join. */
export const drugs = pgTable(
    'drugs',
    {
        code: text().primaryKey(),
        name: text().notNull(),
        nameZh: text().notNull(),
        ingredients: text().notNull(),
        form: text().notNull(),
        /** The insurance still pays for it. */
        paid: boolean().notNull(),
    },
    readByAll,
);

/** At most one row, which describes what `drugs` holds and is replaced with it. */
export const drugImports = pgTable(
    'drug_imports',
    {
        id: uuid().primaryKey().defaultRandom(),
        fileRows: integer().notNull(),
        sample: boolean().notNull(),
    },
    readByAll,
);
