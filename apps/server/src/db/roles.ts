import { sql } from 'drizzle-orm';
import { pgRole } from 'drizzle-orm/pg-core';

/** Owns the tables, so no policy binds it. See `privileged.ts`. */
export const ownerRole = pgRole('medrem_owner').existing();
/** Patients, viewers, and visitors who are not signed in. */
export const userRole = pgRole('medrem_user').existing();
/** The admin tool, which may read no patient's rows. */
export const contentRole = pgRole('medrem_content').existing();

export const ROLES = [ownerRole, userRole, contentRole];

/** Null for a visitor. The subquery makes it one look-up per statement. */
export const currentUserId = sql`(select nullif(current_setting('app.user_id', true), '')::uuid)`;
