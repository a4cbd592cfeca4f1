import { SCOPES } from '@medication-reminder/core';
import { sql } from 'drizzle-orm';
import {
    boolean,
    index,
    pgPolicy,
    pgTable,
    text,
    uniqueIndex,
    uuid,
} from 'drizzle-orm/pg-core';
import { accounts, toAccount, userIsPatient } from '../accounts/tables';
import { instant } from '../db/columns';
import { currentUserId, userRole as to } from '../db/roles';

const isPatients = sql`patient_id = ${currentUserId}`;
const isEitherSides = sql`(${isPatients} or viewer_id = ${currentUserId})`;

export const shareInvites = pgTable(
    'share_invites',
    {
        id: uuid().primaryKey().defaultRandom(),
        patientId: uuid()
            .notNull()
            .references(...toAccount),
        codeHash: text().notNull().unique(),
        scopes: text({ enum: SCOPES }).array().notNull(),
        createdAt: instant().notNull(),
        expiresAt: instant().notNull(),
        usedAt: instant(),
        usedBy: uuid().references(() => accounts.id, { onDelete: 'set null' }),
    },
    (table) => [
        index('share_invites_by_patient').on(table.patientId),
        index('share_invites_by_user').on(table.usedBy),
        pgPolicy('read_own', { for: 'select', to, using: isPatients }),
        pgPolicy('add_own', {
            for: 'insert',
            to,
            withCheck: sql`${isPatients} and ${userIsPatient}`,
        }),
        pgPolicy('cancel_unused', {
            for: 'delete',
            to,
            using: sql`${isPatients} and used_at is null`,
        }),
    ],
);

export const shareGrants = pgTable(
    'share_grants',
    {
        id: uuid().primaryKey().defaultRandom(),
        patientId: uuid()
            .notNull()
            .references(...toAccount),
        viewerId: uuid()
            .notNull()
            .references(...toAccount),
        scopes: text({ enum: SCOPES }).array().notNull(),
        createdAt: instant().notNull(),
        maskedContact: text().notNull().default(''),
        acknowledged: boolean().notNull().default(false),
        revokedAt: instant(),
        /** Invites still unused when it ended: none lets this viewer back in. */
        barredInvites: uuid().array().notNull().default([]),
    },
    (table) => [
        uniqueIndex('share_grants_active')
            .on(table.viewerId, table.patientId)
            .where(sql`revoked_at is null`),
        index('share_grants_by_patient').on(table.patientId),
        index('share_grants_by_viewer').on(table.viewerId),
        pgPolicy('read', { for: 'select', to, using: isEitherSides }),
        // Only redeeming makes a grant. A viewer's one edit is to end it.
        pgPolicy('edit_active', {
            for: 'update',
            to,
            using: sql`${isEitherSides} and revoked_at is null`,
            withCheck: sql`${isPatients} or revoked_at is not null`,
        }),
    ],
);
