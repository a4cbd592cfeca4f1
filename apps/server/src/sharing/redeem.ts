import { maskContact, MINUTE } from '@medication-reminder/core';
import { and, eq, isNull } from 'drizzle-orm';
import { accounts, profiles } from '../accounts/tables';
import type { Queries } from '../db/access';
import { HttpError } from '../http/errors';
import type { Services } from '../http/routes';
import type { Counter } from '../throttles/throttles';
import { alreadyUsed, hashOfCode } from './invites';
import { shareGrants, shareInvites } from './tables';

type Invite = typeof shareInvites.$inferSelect;

const unknownCode = (): HttpError =>
    new HttpError(404, 'unknown_code', 'There is no such code.');
const expired = (): HttpError =>
    new HttpError(410, 'expired', 'This code has expired. Ask for a new one.');

/** The limit on an address is wide, because a whole clinic may share one. */
function guessingInvites(viewerId: string, address: string): Counter[] {
    const window = 15 * MINUTE;
    return [
        [{ name: 'wrong invites', limit: 5, window }, viewerId],
        [{ name: 'wrong invites from address', limit: 300, window }, address],
    ];
}

/** The lock makes one person's redeems take turns. Gives their identifier. */
async function lockViewer({ orm }: Queries, viewerId: string): Promise<string> {
    const [viewer] = await orm
        .select({ identifier: accounts.identifier })
        .from(profiles)
        .innerJoin(accounts, eq(accounts.id, profiles.id))
        .where(eq(profiles.id, viewerId))
        .for('no key update');
    if (viewer) return viewer.identifier;
    throw new HttpError(403, 'no_profile', 'Set up the profile first.');
}

/** Locks the pair's grants, so a revoke comes wholly before this or after. */
async function isBarred(
    { orm }: Queries,
    { id, patientId }: Invite,
    viewerId: string,
): Promise<boolean> {
    const grants = await orm
        .select({ barred: shareGrants.barredInvites })
        .from(shareGrants)
        .where(
            and(
                eq(shareGrants.patientId, patientId),
                eq(shareGrants.viewerId, viewerId),
            ),
        )
        .for('update');
    return grants.some(({ barred }) => barred.includes(id));
}

async function requireUsable(
    tx: Queries,
    invite: Invite,
    viewerId: string,
    now: string,
): Promise<void> {
    if (invite.usedAt) throw alreadyUsed();
    if (invite.expiresAt <= now) throw expired();
    if (invite.patientId === viewerId)
        throw new HttpError(422, 'own_code', 'This code is your own.');
    if (await isBarred(tx, invite, viewerId)) throw expired();
}

/** Uses the code and makes the grant, or does neither. Gives the grant's id. */
function redeemInvite(
    { db, clock, keys }: Pick<Services, 'db' | 'clock' | 'keys'>,
    viewerId: string,
    code: string,
): Promise<string> {
    return db.privileged('redeemInvite').transaction(async (tx) => {
        const identifier = await lockViewer(tx, viewerId);
        const [invite] = await tx.orm
            .select()
            .from(shareInvites)
            .where(eq(shareInvites.codeHash, hashOfCode(keys, code)))
            .for('update');
        if (!invite) throw unknownCode();
        const now = clock.now().toISOString();
        await requireUsable(tx, invite, viewerId, now);

        const { patientId, scopes } = invite;
        await tx.orm
            .update(shareInvites)
            .set({ usedAt: now, usedBy: viewerId })
            .where(eq(shareInvites.id, invite.id));
        const [grant] = await tx.orm
            .insert(shareGrants)
            .values({
                patientId,
                viewerId,
                scopes,
                maskedContact: maskContact(identifier),
                createdAt: now,
            })
            .onConflictDoUpdate({
                target: [shareGrants.viewerId, shareGrants.patientId],
                targetWhere: isNull(shareGrants.revokedAt),
                set: { scopes },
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
