import { DAY, idSchema, type Tokens } from '@medication-reminder/core';
import { and, eq, gt, or, sql, type SQL } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import type { Queries } from '../db/access';
import { accountDeleted, signedOut } from '../http/errors';
import type { Services } from '../http/routes';
import { issueAccessToken } from './accessTokens';
import { randomSecret, sha256 } from './keys';
import { deletedAccounts, signIns } from './tables';

/** Counted from the last refresh. */
const LIFETIME = 365 * DAY;

function expiry({ clock }: Services): string {
    return new Date(+clock.now() + LIFETIME).toISOString();
}

// A refresh token starts with its account's id, so that a device can be told
// that the account was deleted even though the sign-in went with it.
function accountIdOf(refreshToken: string): string | undefined {
    return idSchema.safeParse(refreshToken.split('.')[0]).data;
}

/** The token before the current one still counts: its reply may be lost. */
function isSignInOf(accountId: string, refreshToken: string): SQL | undefined {
    const hash = sha256(refreshToken);
    return and(
        eq(signIns.accountId, accountId),
        or(
            eq(signIns.refreshHash, hash),
            eq(signIns.previousRefreshHash, hash),
        ),
    );
}

export async function startSignIn(
    services: Services,
    { orm }: Queries,
    accountId: string,
): Promise<Tokens> {
    const user = { id: accountId, signInId: randomUUID() };
    const refreshToken = `${accountId}.${randomSecret()}`;
    await orm.insert(signIns).values({
        id: user.signInId,
        accountId,
        salt: randomSecret(),
        refreshHash: sha256(refreshToken),
        expiresAt: expiry(services),
    });
    return {
        accessToken: await issueAccessToken(services, user),
        refreshToken,
    };
}

async function wasDeleted({ orm }: Queries, id: string): Promise<boolean> {
    const matches = await orm
        .select()
        .from(deletedAccounts)
        .where(eq(deletedAccounts.idHash, sql`account_id_hash(${id})`));
    return matches.length > 0;
}

/** A token always leads to the same next one, so repeating this is safe. */
export async function refreshSignIn(
    services: Services,
    presented: string,
): Promise<Tokens> {
    const id = accountIdOf(presented);
    if (!id) throw signedOut();
    const now = services.clock.now().toISOString();

    return services.db.privileged('signIn').transaction(async (tx) => {
        const [signIn] = await tx.orm
            .select()
            .from(signIns)
            .where(and(isSignInOf(id, presented), gt(signIns.expiresAt, now)))
            .for('update');
        if (!signIn)
            throw (await wasDeleted(tx, id)) ? accountDeleted() : signedOut();

        const refreshToken = `${id}.${sha256(signIn.salt + presented)}`;
        await tx.orm
            .update(signIns)
            .set({
                refreshHash: sha256(refreshToken),
                previousRefreshHash: sha256(presented),
                expiresAt: expiry(services),
            })
            .where(eq(signIns.id, signIn.id));
        const user = { id, signInId: signIn.id };
        return {
            accessToken: await issueAccessToken(services, user),
            refreshToken,
        };
    });
}

export async function endSignIn(
    { db }: Services,
    refreshToken: string,
): Promise<void> {
    const id = accountIdOf(refreshToken);
    if (!id) return;
    await db
        .privileged('signIn')
        .orm.delete(signIns)
        .where(isSignInOf(id, refreshToken));
}
