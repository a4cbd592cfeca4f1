import { maskContact, MINUTE, SCOPES } from '@medication-reminder/core';
import { and, eq } from 'drizzle-orm';
import { accounts, profiles } from '../accounts/tables';
import type { Queries } from '../db/access';
import { HttpError } from '../http/errors';
import type { Services } from '../http/routes';
import type { Counter } from '../throttles/throttles';
import { alreadyUsed, hashOfCode } from './invites';
import { shareGrants, shareInvites } from './tables';

type Invite = typeof shareInvites.$inferSelect;
type StoredGrant = typeof shareGrants.$inferSelect;

const unknownCode = (): HttpError =>
    new HttpError(404, 'unknown_code', 'There is no such code.');
const gone = (reason: string, why: string): HttpError =>
    new HttpError(410, reason, `This code ${why}. Ask for a new one.`);

/** The limit on an address is wide, because a whole clinic may share one. */
function guessingInvites(viewerId: string, address: string): Counter[] {
    const window = 15 * MINUTE;
    return [
        [{ name: 'wrong invites', limit: 5, window }, viewerId],
        [{ name: 'wrong invites from address', limit: 300, window }, address],
    ];
}

/** The lock makes one person's redeems take turns. */
async function lockViewer(
    { orm }: Queries,
    viewerId: string,
): Promise<{ identifier: string; name: string }> {
    const [viewer] = await orm
        .select({ identifier: accounts.identifier, name: profiles.displayName })
        .from(profiles)
        .innerJoin(accounts, eq(accounts.id, profiles.id))
        .where(eq(profiles.id, viewerId))
        .for('no key update');
    if (viewer) return viewer;
    throw new HttpError(403, 'no_profile', 'Set up the profile first.');
}

/** Locks the pair's grants, so a revoke comes wholly before this or after. */
function lockGrants(
    { orm }: Queries,
    patientId: string,
    viewerId: string,
): Promise<StoredGrant[]> {
    return orm
        .select()
        .from(shareGrants)
        .where(
            and(
                eq(shareGrants.patientId, patientId),
                eq(shareGrants.viewerId, viewerId),
            ),
        )
        .for('no key update');
}

function requireUsable(
    invite: Invite,
    viewerId: string,
    grants: StoredGrant[],
    now: string,
): void {
    if (invite.usedAt) throw alreadyUsed();
    if (invite.cancelledAt) throw gone('cancelled', 'was cancelled');
    if (invite.expiresAt <= now) throw gone('expired', 'has expired');
    if (invite.patientId === viewerId)
        throw new HttpError(422, 'own_code', 'This code is your own.');
    if (grants.some(({ barredInvites }) => barredInvites.includes(invite.id)))
        throw gone('share_ended', 'was made before your share ended');
}

/** A code adds to what is shared and takes nothing away. The patient is told of more. */
async function widen(
    { orm }: Queries,
    grant: StoredGrant,
    invite: Invite,
    now: string,
): Promise<string> {
    const both = [...grant.scopes, ...invite.scopes];
    const scopes = SCOPES.filter((scope) => both.includes(scope));
    if (scopes.length > grant.scopes.length)
        await orm
            .update(shareGrants)
            .set({ scopes, changedAt: now, acknowledged: false })
            .where(eq(shareGrants.id, grant.id));
    return grant.id;
}

/** Uses the code and makes the grant, or does neither. Gives the grant's id. */
function redeemInvite(
    { db, clock, keys }: Pick<Services, 'db' | 'clock' | 'keys'>,
    viewerId: string,
    code: string,
): Promise<string> {
    return db.privileged('redeemInvite').transaction(async (tx) => {
        const { identifier, name } = await lockViewer(tx, viewerId);
        const [invite] = await tx.orm
            .select()
            .from(shareInvites)
            .where(eq(shareInvites.codeHash, hashOfCode(keys, code)))
            .for('update');
        if (!invite) throw unknownCode();
        const now = clock.now().toISOString();
        const { patientId, scopes } = invite;
        const grants = await lockGrants(tx, patientId, viewerId);
        requireUsable(invite, viewerId, grants, now);

        await tx.orm
            .update(shareInvites)
            .set({ usedAt: now, usedBy: viewerId })
            .where(eq(shareInvites.id, invite.id));
        const active = grants.find(({ revokedAt }) => !revokedAt);
        if (active) return widen(tx, active, invite, now);
        const [grant] = await tx.orm
            .insert(shareGrants)
            .values({
                patientId,
                viewerId,
                scopes,
                viewerName: name,
                maskedContact: maskContact(identifier),
                createdAt: now,
            })
            .returning({ id: shareGrants.id });
        return grant!.id;
    });
}

/** Only unknown codes count: somebody with a stale invite is not guessing. */
export async function redeemWithinLimit(
    services: Services,
    attempt: { viewerId: string; address: string; code: string },
): Promise<string> {
    const { viewerId, address, code } = attempt;
    const outcome = await services.throttles.attempt(
        guessingInvites(viewerId, address),
        () =>
            redeemInvite(services, viewerId, code).catch((error: Error) => {
                if (error instanceof HttpError && error.status === 404)
                    throw error;
                return error;
            }),
    );
    if (outcome instanceof Error) throw outcome;
    return outcome;
}
