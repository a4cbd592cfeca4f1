import type { Tokens } from '@medication-reminder/core';
import { and, eq, ne } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import { noteReplacedPassword } from '../backup/journal';
import type { Queries } from '../db/access';
import { HttpError } from '../http/errors';
import type { Services } from '../http/routes';
import { hashPassword, passwordMatches } from './passwords';
import { startSignIn } from './signIns';
import { accounts, passwords, signIns } from './tables';
import { guessingPassword, sprayingPasswords } from './throttleRules';

type StoredPassword = Omit<typeof passwords.$inferSelect, 'changedAt'>;

interface PasswordAttempt {
    identifier: string;
    password: string;
    address: string;
}

const wrongPassword = (): HttpError =>
    new HttpError(401, 'wrong_password', 'The account or password is wrong.');

/** Gives the new account's id. A taken identifier changes nothing. */
export async function createAccount(
    { clock, settings }: Services,
    { orm }: Queries,
    identifier: string,
    hash: string,
): Promise<string> {
    const [account] = await orm
        .insert(accounts)
        .values({
            identifier,
            privacyPolicyVersion: settings.operator.privacyPolicyVersion,
            consentedAt: clock.now().toISOString(),
        })
        .onConflictDoNothing()
        .returning();
    if (!account)
        throw new HttpError(
            401,
            'already_registered',
            'This account exists. Sign in, or reset the password.',
        );
    await orm.insert(passwords).values({ accountId: account.id, hash });
    return account.id;
}

async function storedPassword(
    { orm }: Queries,
    identifier: string,
): Promise<StoredPassword | undefined> {
    const [stored] = await orm
        .select({ accountId: passwords.accountId, hash: passwords.hash })
        .from(passwords)
        .innerJoin(accounts, eq(accounts.id, passwords.accountId))
        .where(eq(accounts.identifier, identifier));
    return stored;
}

export function checkPassword(
    { db, throttles }: Services,
    { identifier, password, address }: PasswordAttempt,
): Promise<StoredPassword> {
    const counters = [
        ...guessingPassword(identifier, address),
        ...sprayingPasswords(address),
    ];
    return throttles.attempt(counters, async () => {
        const stored = await storedPassword(
            db.privileged('signIn'),
            identifier,
        );
        const matches = await passwordMatches(stored?.hash, password);
        if (!stored || !matches) throw wrongPassword();
        return stored;
    });
}

/** Runs `work` in a transaction during which the password is still the right one. */
async function withPassword<Result>(
    services: Services,
    attempt: PasswordAttempt,
    work: (tx: Queries, accountId: string) => Promise<Result>,
): Promise<Result> {
    const { accountId, hash } = await checkPassword(services, attempt);
    return services.db.privileged('signIn').transaction(async (tx) => {
        // A reset may have come in while the old password was being checked.
        const [unchanged] = await tx.orm
            .select()
            .from(passwords)
            .where(
                and(
                    eq(passwords.accountId, accountId),
                    eq(passwords.hash, hash),
                ),
            )
            .for('update');
        if (!unchanged) throw wrongPassword();
        return work(tx, accountId);
    });
}

export function logIn(
    services: Services,
    attempt: PasswordAttempt,
): Promise<Tokens> {
    return withPassword(services, attempt, (tx, accountId) =>
        startSignIn(services, tx, accountId),
    );
}

export async function changePassword(
    app: FastifyInstance,
    attempt: PasswordAttempt,
    newPassword: string,
    signInId: string,
): Promise<void> {
    await withPassword(app, attempt, (tx) =>
        replacePassword(app, tx, attempt.identifier, newPassword, signInId),
    );
}

/** Ends every sign-in of the account but the one to keep, and gives its id. */
export async function replacePassword(
    app: FastifyInstance,
    tx: Queries,
    identifier: string,
    password: string,
    keptSignIn?: string,
): Promise<string> {
    const stored = await storedPassword(tx, identifier);
    if (!stored) throw new HttpError(401, 'not_registered', 'Sign up first.');
    const { accountId } = stored;
    await tx.orm
        .update(passwords)
        .set({
            hash: await hashPassword(password),
            changedAt: app.clock.now().toISOString(),
        })
        .where(eq(passwords.accountId, accountId));
    await tx.orm
        .delete(signIns)
        .where(
            and(
                eq(signIns.accountId, accountId),
                keptSignIn ? ne(signIns.id, keptSignIn) : undefined,
            ),
        );
    noteReplacedPassword(app, stored.hash);
    return accountId;
}
