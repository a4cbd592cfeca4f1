import { SEXES } from '@medication-reminder/core';
import { sql } from 'drizzle-orm';
import {
    index,
    integer,
    pgPolicy,
    pgTable,
    text,
    uuid,
} from 'drizzle-orm/pg-core';
import { instant } from '../db/columns';
import { currentUserId, userRole } from '../db/roles';

const isOwn = sql`id = ${currentUserId}`;

export const accounts = pgTable(
    'accounts',
    {
        id: uuid().primaryKey().defaultRandom(),
        /** A lower-case e-mail address, or a phone number in E.164. */
        identifier: text().notNull().unique(),
        privacyPolicyVersion: text().notNull(),
        consentedAt: instant().notNull(),
    },
    () => [pgPolicy('read_own', { for: 'select', to: userRole, using: isOwn })],
);

/** For `.references(...toAccount)`: the row goes when its account does. */
export const toAccount = [() => accounts.id, { onDelete: 'cascade' }] as const;

export const profiles = pgTable(
    'profiles',
    {
        id: uuid()
            .primaryKey()
            .references(...toAccount),
        role: text({ enum: ['patient', 'viewer'] }).notNull(),
        displayName: text().notNull(),
        timeZone: text().notNull(),
        birthYear: integer(),
        sex: text({ enum: SEXES }),
        medicineIds: uuid().array().notNull().default([]),
        conditionIds: uuid().array().notNull().default([]),
        eligibilityConfirmedAt: instant(),
        createdAt: instant().notNull(),
    },
    () => [
        pgPolicy('read_own', { for: 'select', to: userRole, using: isOwn }),
        pgPolicy('add_own', { for: 'insert', to: userRole, withCheck: isOwn }),
        pgPolicy('edit_own', { for: 'update', to: userRole, using: isOwn }),
    ],
);

/** For policies: the signed-in person has enrolled as a patient. */
export const userIsPatient = sql`(select exists (select from profiles where profiles.id = ${currentUserId} and profiles.role = 'patient'))`;

// The tables below have no policy, so only privileged calls reach them.

export const passwords = pgTable('passwords', {
    accountId: uuid()
        .primaryKey()
        .references(...toAccount),
    hash: text().notNull(),
    /** Null for the first one. A restore keeps the later of two. */
    changedAt: instant(),
}).enableRLS();

export const signIns = pgTable(
    'sign_ins',
    {
        id: uuid().primaryKey(),
        accountId: uuid()
            .notNull()
            .references(...toAccount),
        /** Mixed into each refresh token to make the next one. */
        salt: text().notNull(),
        refreshHash: text().notNull(),
        previousRefreshHash: text(),
        expiresAt: instant().notNull(),
    },
    (table) => [index('sign_ins_account').on(table.accountId)],
).enableRLS();

export const challenges = pgTable('challenges', {
    id: uuid().primaryKey(),
    purpose: text({ enum: ['register', 'reset'] }).notNull(),
    identifier: text().notNull(),
    /** The password chosen at registration, until the code confirms it. */
    passwordHash: text(),
    codeHash: text().notNull(),
    tries: integer().notNull().default(0),
    expiresAt: instant().notNull(),
}).enableRLS();

export const deletedAccounts = pgTable('deleted_accounts', {
    idHash: text().primaryKey(),
}).enableRLS();
