import { PRINTOUTS, SCOPES } from '@medication-reminder/core';
import { sql } from 'drizzle-orm';
import {
    boolean,
    index,
    pgPolicy,
    pgTable,
    primaryKey,
    text,
    uniqueIndex,
    uuid,
} from 'drizzle-orm/pg-core';
import {
    accounts,
    signIns,
    toAccount,
    userIsPatient,
} from '../accounts/tables';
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
        label: text().notNull().default(''),
        cancelledAt: instant(),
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
        // The row stays, so that its code is told apart from a guess.
        pgPolicy('cancel_unused', {
            for: 'update',
            to,
            using: sql`${isPatients} and used_at is null`,
            withCheck: sql`${isPatients} and used_at is null and cancelled_at is not null`,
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
        /** As the viewer was named on joining. */
        viewerName: text().notNull().default(''),
        mayAlert: boolean().notNull().default(false),
        /** When the scopes or the consent to alerts were last set. */
        changedAt: instant(),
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
        pgPolicy('acknowledge_ended', {
            for: 'update',
            to,
            using: sql`${isPatients} and revoked_at is not null`,
        }),
    ],
);

/** Who has printed a patient's records: one line per viewer, printout and hour. */
export const printLog = pgTable(
    'print_log',
    {
        patientId: uuid()
            .notNull()
            .references(...toAccount),
        viewerId: uuid()
            .notNull()
            .references(...toAccount),
        printout: text({ enum: PRINTOUTS }).notNull(),
        scope: text({ enum: SCOPES }).notNull(),
        hour: instant().notNull(),
        readAt: instant().notNull(),
    },
    ({ patientId, viewerId, printout, hour }) => [
        primaryKey({ columns: [patientId, hour, viewerId, printout] }),
        index('print_log_by_viewer').on(viewerId),
        pgPolicy('read_own', { for: 'select', to, using: isPatients }),
        pgPolicy('add_own_prints', {
            for: 'insert',
            to,
            withCheck: sql`viewer_id = ${currentUserId} and patient_id = any (patients_sharing(scope))`,
        }),
    ],
);

/** When each of a patient's devices last synced. Signing out removes its row. */
export const deviceSyncs = pgTable(
    'device_syncs',
    {
        signInId: uuid()
            .primaryKey()
            .references(() => signIns.id, { onDelete: 'cascade' }),
        ownerId: uuid().notNull(),
        /** Null until it has sent all that it holds. */
        syncedAt: instant(),
        /** Once other devices sync past this, it is taken to be out of use. */
        awaitedUntil: instant().notNull(),
        timeZone: text(),
    },
    ({ ownerId }) => [
        index('device_syncs_by_owner').on(ownerId),
        pgPolicy('own', {
            for: 'all',
            to,
            using: sql`owner_id = ${currentUserId}`,
        }),
    ],
);
