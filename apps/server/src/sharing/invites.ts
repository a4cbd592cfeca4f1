import {
    DAY,
    INVITE_LIFETIME,
    makeInviteCode,
    MAX_OPEN_INVITES,
    readInviteCode,
    type InviteInput,
    type NewInvite,
    type OpenInvite,
} from '@medication-reminder/core';
import { and, desc, eq, gt, isNull, sql } from 'drizzle-orm';
import { randomInt } from 'node:crypto';
import type { Keys } from '../accounts/keys';
import type { Queries } from '../db/access';
import { HttpError, notFound } from '../http/errors';
import type { Services } from '../http/routes';
import { shareInvites } from './tables';

const { id, scopes, label, createdAt, expiresAt } = shareInvites;
const SHOWN = { id, scopes, label, createdAt, expiresAt };
const barredFor = sql<string[]>`array(
    select distinct viewer_name from share_grants
    where patient_id = share_invites.patient_id and share_invites.id = any (barred_invites))`;

/** Cancelled ones are kept, so the limit on open ones bounds no table. */
export const MAKING_INVITES = { name: 'invites', limit: 200, window: DAY };

export const alreadyUsed = (): HttpError =>
    new HttpError(409, 'already_used', 'This code is already used.');

/** Keyed, since a plain hash of so short a code could be reversed. */
export function hashOfCode(keys: Keys, typed: string): string {
    return keys.digest('invite', readInviteCode(typed));
}

export function listOpenInvites(
    { orm }: Queries,
    now: Date,
): Promise<OpenInvite[]> {
    return orm
        .select({ ...SHOWN, barredFor })
        .from(shareInvites)
        .where(
            and(
                isNull(shareInvites.usedAt),
                isNull(shareInvites.cancelledAt),
                gt(expiresAt, now.toISOString()),
            ),
        )
        .orderBy(desc(createdAt), id);
}

/** `db` acts as the patient. */
export async function createInvite(
    { clock, keys }: Pick<Services, 'clock' | 'keys'>,
    db: Queries,
    offer: InviteInput & { patientId: string },
): Promise<NewInvite> {
    const now = clock.now();
    if ((await listOpenInvites(db, now)).length >= MAX_OPEN_INVITES)
        throw new HttpError(
            422,
            'too_many_invites',
            `The limit is ${MAX_OPEN_INVITES} open invites. Cancel one first.`,
        );
    // Repeats only if the code happens to have been issued before.
    for (;;) {
        const code = makeInviteCode(randomInt);
        const [invite] = await db.orm
            .insert(shareInvites)
            .values({
                ...offer,
                codeHash: hashOfCode(keys, code),
                createdAt: now.toISOString(),
                expiresAt: new Date(+now + INVITE_LIFETIME).toISOString(),
            })
            .onConflictDoNothing()
            .returning(SHOWN);
        if (invite) return { ...invite, code, barredFor: [] };
    }
}

/** Says so if somebody was quicker, or the patient would think them kept out. */
export async function cancelInvite(
    { orm }: Queries,
    inviteId: string,
    now: Date,
): Promise<void> {
    const isIt = eq(id, inviteId);
    const cancelled = await orm
        .update(shareInvites)
        .set({ cancelledAt: now.toISOString() })
        .where(isIt)
        .returning({ id });
    if (cancelled.length > 0) return;
    const used = await orm.select({ id }).from(shareInvites).where(isIt);
    throw used.length > 0 ? alreadyUsed() : notFound();
}
