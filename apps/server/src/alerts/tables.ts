import { ALERT_KINDS, LANGUAGES, SCOPES } from '@medication-reminder/core';
import { sql } from 'drizzle-orm';
import {
    bigint,
    index,
    integer,
    pgPolicy,
    pgTable,
    primaryKey,
    text,
    unique,
    uuid,
} from 'drizzle-orm/pg-core';
import { instant } from '../db/columns';
import { currentUserId, userRole as to } from '../db/roles';
import { shareGrants } from '../sharing/tables';

const toGrant = [() => shareGrants.id, { onDelete: 'cascade' }] as const;

/** SQL: the grant `g` lets the choice `c` send. */
export const IS_ALLOWED =
    'g.revoked_at is null and g.may_alert and c.scope = any (g.scopes)';

const isViewers = sql`viewer_id = ${currentUserId}`;
const mayChoose = sql`${isViewers} and exists (
    select from share_grants g, lateral (select alert_choices.scope) c
    where (g.id, g.patient_id, g.viewer_id)
        = (alert_choices.grant_id, alert_choices.patient_id, alert_choices.viewer_id)
        and ${sql.raw(IS_ALLOWED)})`;

/**
 * One kind of alert that a viewer has asked for. It outlasts a spell in which
 * the patient does not allow it, so a slip of a switch silences nobody for good.
 */
export const alertChoices = pgTable(
    'alert_choices',
    {
        grantId: uuid()
            .notNull()
            .references(...toGrant),
        kind: text({ enum: ALERT_KINDS }).notNull(),
        scope: text({ enum: SCOPES }).notNull(),
        patientId: uuid().notNull(),
        viewerId: uuid().notNull(),
        language: text({ enum: LANGUAGES }).notNull(),
        /** Since when both sides consent. What came before sends nothing. */
        since: instant().notNull(),
        /** The patient's last row at that moment. A trigger sets it. */
        sinceSeq: bigint({ mode: 'number' }).notNull().default(0),
        /** When to look at the records next. A write by the patient brings it forward. */
        dueAt: instant(),
    },
    ({ grantId, kind, patientId, dueAt }) => [
        primaryKey({ columns: [grantId, kind] }),
        index('alert_choices_by_patient').on(patientId),
        index('alert_choices_due')
            .on(dueAt)
            .where(sql`due_at is not null`),
        pgPolicy('read', {
            for: 'select',
            to,
            using: sql`${isViewers} or patient_id = ${currentUserId}`,
        }),
        pgPolicy('add_allowed', { for: 'insert', to, withCheck: mayChoose }),
        pgPolicy('edit_allowed', {
            for: 'update',
            to,
            using: isViewers,
            withCheck: mayChoose,
        }),
        pgPolicy('remove_own', { for: 'delete', to, using: isViewers }),
    ],
);

/** The outbox, and the memory that keeps a cause from being sent twice. No policy opens it. */
export const alerts = pgTable(
    'alerts',
    {
        id: uuid().primaryKey().defaultRandom(),
        grantId: uuid()
            .notNull()
            .references(...toGrant),
        kind: text({ enum: ALERT_KINDS }).notNull(),
        viewerId: uuid().notNull(),
        /** The viewer's date, and the alert's number within it, which two processes cannot both take. */
        day: text().notNull(),
        nth: integer().notNull(),
        /** Ids of the readings or doses that it stands for. */
        causes: uuid().array().notNull(),
        createdAt: instant().notNull(),
        expiresAt: instant().notNull(),
        /** Null once it is sent or given up. */
        nextTryAt: instant(),
        tries: integer().notNull().default(0),
        sentAt: instant(),
    },
    ({ grantId, kind, viewerId, day, nth, nextTryAt }) => [
        unique('alerts_of_a_day').on(viewerId, kind, day, nth),
        index('alerts_by_choice').on(grantId, kind),
        index('alerts_waiting')
            .on(nextTryAt)
            .where(sql`next_try_at is not null`),
    ],
).enableRLS();
