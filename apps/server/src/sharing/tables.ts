import { SCOPES, type Scope } from '@medication-reminder/core';
import { sql, type SQL } from 'drizzle-orm';
import {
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
        pgPolicy('own', {
            to,
            using: isPatients,
            withCheck: sql`${isPatients} and ${userIsPatient}`,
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
        revokedAt: instant(),
    },
    (table) => [
        uniqueIndex('share_grants_active')
            .on(table.viewerId, table.patientId)
            .where(sql`revoked_at is null`),
        index('share_grants_by_patient').on(table.patientId),
        pgPolicy('read', {
            for: 'select',
            to,
            using: sql`${isPatients} or viewer_id = ${currentUserId}`,
        }),
        pgPolicy('edit_given', { for: 'update', to, using: isPatients }),
    ],
);

/** For policies: who shares `scope` with the signed-in person. */
export function patientsSharing(scope: Scope): SQL {
    return sql`(select patient_id from share_grants where viewer_id = ${currentUserId} and revoked_at is null and ${sql.raw(`'${scope}'`)} = any (scopes))`;
}
