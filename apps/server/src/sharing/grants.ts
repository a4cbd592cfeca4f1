import type { Departure, Grant, GrantChange } from '@medication-reminder/core';
import { and, eq, isNull, type SQL } from 'drizzle-orm';
import { outletFor, type Outlets } from '../alerts/channels';
import { IS_ALLOWED } from '../alerts/tables';
import type { Queries } from '../db/access';
import { isoTextOf } from '../db/columns';
import { HttpError, notFound } from '../http/errors';
import { shareGrants } from './tables';

/** Whoever asks. A request is one. */
interface Caller {
    db: Queries;
    user: { id: string };
    server: Outlets;
}

// Every open viewer screen asks this every five seconds. The response schema
// drops the fields of the other side.
const ACTIVE_GRANTS = `
    select g.id, g.patient_id as "patientId", g.viewer_id as "viewerId",
        g.scopes, g.created_at as "createdAt", g.acknowledged, g.may_alert as "mayAlert",
        case when g.patient_id = $1 then 'given' else 'received' end as side,
        array(
            select kind from alert_choices c
            where c.grant_id = g.id and ${IS_ALLOWED} order by kind
        ) as alerts,
        json_build_object('name', v.name, 'joinedAs', g.viewer_name,
            'maskedContact', g.masked_contact) as viewer,
        json_build_object('name', p.name, 'timeZone', p.time_zone,
            'lastSyncAt', ${isoTextOf('p.last_sync_at')},
            'allSyncedAt', ${isoTextOf('p.all_synced_at')}) as patient
    from share_grants g
    left join my_patients() p on p.id = g.patient_id
    left join my_viewers() v on v.id = g.viewer_id
    where g.revoked_at is null
    order by g.created_at, g.id`;

const DEPARTURES = `
    select id, viewer_name as name, masked_contact as "maskedContact", scopes,
        created_at as "createdAt", revoked_at as "endedAt"
    from share_grants
    where patient_id = $1 and revoked_at is not null and not acknowledged
    order by revoked_at, id`;

export async function listGrants({
    db,
    user,
    server,
}: Caller): Promise<Grant[]> {
    const [grants] = await db.run<
        [(Grant & { viewer: { maskedContact: string } })[]]
    >({ text: ACTIVE_GRANTS, values: [user.id] });
    for (const grant of grants)
        grant.alertChannel =
            outletFor(server, grant.viewer.maskedContact)?.channel ?? null;
    return grants;
}

export async function readGrant(caller: Caller, id: string): Promise<Grant> {
    const grant = (await listGrants(caller)).find((each) => each.id === id);
    if (!grant) throw notFound();
    return grant;
}

export async function listDepartures({
    db,
    user,
}: Caller): Promise<Departure[]> {
    const [departures] = await db.run<[Departure[]]>({
        text: DEPARTURES,
        values: [user.id],
    });
    return departures;
}

const isActive = isNull(shareGrants.revokedAt);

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

export async function changeGrant(
    caller: Caller,
    id: string,
    { scopes, previousScopes, mayAlert }: GrantChange,
    now: Date,
): Promise<Grant> {
    const changed = await updateGrant(
        caller.db,
        id,
        { scopes, mayAlert, changedAt: now.toISOString() },
        and(isActive, previousScopes && eq(shareGrants.scopes, previousScopes)),
    );
    const grant = await readGrant(caller, id);
    const isAsAsked =
        grant.scopes.join() === (scopes ?? grant.scopes).join() &&
        grant.mayAlert === (mayAlert ?? grant.mayAlert);
    if (changed || isAsAsked) return grant;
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
    const revokedAt = now.toISOString();
    if (await updateGrant(db, id, { revokedAt }, isActive)) return;
    const [ended] = await db.orm
        .select({ id: shareGrants.id })
        .from(shareGrants)
        .where(eq(shareGrants.id, id));
    if (!ended) throw notFound();
}
