import {
    ARTICLE_CATEGORIES,
    LANGUAGES,
    PARTNER_CATEGORIES,
    REVIEW_STATUSES,
} from '@medication-reminder/core';
import { sql } from 'drizzle-orm';
import {
    boolean,
    check,
    integer,
    pgPolicy,
    pgTable,
    text,
    uuid,
    type PgPolicy,
} from 'drizzle-orm/pg-core';
import { userIsPatient } from '../accounts/tables';
import { instant } from '../db/columns';
import { contentRole, userRole } from '../db/roles';

const everyRow = sql`true`;

/** Patients' profiles and plans point at these rows, so none is ever deleted. */
function keptByContentTeam(): PgPolicy[] {
    const to = contentRole;
    return [
        pgPolicy('team_reads', { for: 'select', to, using: everyRow }),
        pgPolicy('team_adds', { for: 'insert', to, withCheck: everyRow }),
        pgPolicy('team_edits', { for: 'update', to, using: everyRow }),
    ];
}

export const conditions = pgTable(
    'conditions',
    {
        id: uuid().primaryKey().defaultRandom(),
        name: text().notNull(),
        nameZh: text().notNull(),
        active: boolean().notNull().default(true),
        revision: integer().notNull().default(1),
    },
    () => [
        pgPolicy('read', { for: 'select', to: userRole, using: sql`active` }),
        ...keptByContentTeam(),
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
        revision: integer().notNull().default(1),
    },
    () => [
        pgPolicy('read', { for: 'select', to: userRole, using: sql`active` }),
        ...keptByContentTeam(),
    ],
);

/** Set by `readPublished`. While it is not, no article counts as published. */
const requestTime = sql`(select nullif(current_setting('app.now', true), '')::timestamptz)`;

/** `functions.sql` makes a draft of every new or edited row. */
export const articles = pgTable(
    'articles',
    {
        id: uuid().primaryKey().defaultRandom(),
        title: text().notNull(),
        body: text().notNull(),
        category: text({ enum: ARTICLE_CATEGORIES }).notNull(),
        locale: text({ enum: LANGUAGES }).notNull(),
        medicineIds: uuid().array().notNull().default([]),
        conditionIds: uuid().array().notNull().default([]),
        publishedAt: instant(),
        sample: boolean().notNull().default(false),
        revision: integer().notNull().default(1),
        reviewStatus: text({ enum: REVIEW_STATUSES })
            .notNull()
            .default('draft'),
        reviewedBy: text(),
        reviewedAt: instant(),
    },
    () => [
        check(
            'approval_is_recorded',
            sql`review_status = 'draft' or (published_at is not null and (sample or (reviewed_by is not null and reviewed_at is not null)))`,
        ),
        pgPolicy('read', {
            for: 'select',
            to: userRole,
            using: sql`review_status = 'approved' and published_at <= ${requestTime} and ${userIsPatient}`,
        }),
        pgPolicy('maintain', { to: contentRole, using: everyRow }),
    ],
);

export const partnerServices = pgTable(
    'partner_services',
    {
        id: uuid().primaryKey().defaultRandom(),
        category: text({ enum: PARTNER_CATEGORIES }).notNull(),
        title: text().notNull(),
        titleZh: text().notNull(),
        summary: text().notNull(),
        summaryZh: text().notNull(),
        url: text().notNull(),
        active: boolean().notNull().default(false),
        revision: integer().notNull().default(1),
        sample: boolean().notNull().default(false),
    },
    () => [
        pgPolicy('read', {
            for: 'select',
            to: userRole,
            using: sql`active and ${userIsPatient}`,
        }),
        pgPolicy('maintain', { to: contentRole, using: everyRow }),
    ],
);
