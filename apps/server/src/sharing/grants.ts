import type { Grant, ScopeChange } from '@medication-reminder/core';
import { and, eq, type SQL } from 'drizzle-orm';
import type { Queries } from '../db/access';
import { isoTextOf } from '../db/columns';
import { HttpError, notFound } from '../http/errors';
import { shareGrants } from './tables';

// Every open viewer screen asks this every five seconds. The response schema
// drops the fields of the other side.
const ACTIVE_GRANTS = `
    select g.id, g.patient_id as "patientId", g.viewer_id as "viewerId",
        g.scopes, g.created_at as "createdAt", g.acknowledged,
        case when g.patient_id = $1 then 'given' else 'received' end as side,
        json_build_object('name', v.name, 'maskedContact', g.masked_contact) as viewer,
        json_build_object('name', p.name, 'timeZone', p.time_zone, 'lastSyncAt',
            ${isoTextOf('p.last_sync_at')}) as patient
    from share_grants g
    left join my_patients() p on p.id = g.patient_id
    left join my_viewers() v on v.id = g.viewer_id
    where g.revoked_at is null
    order by g.created_at, g.id`;

export async function listGrants(
    db: Queries,
    userId: string,
): Promise<Grant[]> {
    const [grants] = await db.run<[Grant[]]>({
        text: ACTIVE_GRANTS,
        values: [userId],
    });
    return grants;
}

export async function readGrant(
    db: Queries,
    userId: string,
    id: string,
): Promise<Grant> {
    const grant = (await listGrants(db, userId)).find((each) => each.id === id);
    if (!grant) throw notFound();
    return grant;
}

/** The policies decide whose grant this may be. Gives whether one changed. */
async function updateGrant(
    { orm }: Queries,
    id: string,
    changes: Partial<typeof shareGrants.$inferInsert>,
    onlyIf?: SQL,
): Promise<boolean> {
    const changed = await orm
        .update(shareGrants)
        .set(changes)
        .where(and(eq(shareGrants.id, id), onlyIf))
        .returning({ id: shareGrants.id });
    return changed.length > 0;
}

export async function changeScopes(
    db: Queries,
    userId: string,
    id: string,
    { scopes, previousScopes }: ScopeChange,
): Promise<Grant> {
    const asSeen = previousScopes && eq(shareGrants.scopes, previousScopes);
    const changed = await updateGrant(db, id, { scopes }, asSeen);
    const grant = await readGrant(db, userId, id);
    if (changed || grant.scopes.join() === scopes.join()) return grant;
    throw new HttpError(
        409,
        'scopes_changed',
        'What is shared was changed elsewhere. Look again first.',
    );
}

export async function acknowledgeGrant(db: Queries, id: string): Promise<void> {
    if (!(await updateGrant(db, id, { acknowledged: true }))) throw notFound();
}

/** A patient's revoke or a viewer's leaving. Sending it again is no error. */
export async function endGrant(
    db: Queries,
    id: string,
    now: Date,
): Promise<void> {
    if (await updateGrant(db, id, { revokedAt: now.toISOString() })) return;
    const [ended] = await db.orm
        .select({ id: shareGrants.id })
        .from(shareGrants)
        .where(eq(shareGrants.id, id));
    if (!ended) throw notFound();
}
