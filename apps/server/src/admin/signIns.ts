import { HOUR } from '@medication-reminder/core';
import { and, eq, gt } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import { bearerToken } from '../accounts/accessTokens';
import { randomSecret, sha256 } from '../accounts/keys';
import { passwordMatches } from '../accounts/passwords';
import { guessingPassword, sprayingPasswords } from '../accounts/throttleRules';
import { HttpError, signedOut } from '../http/errors';
import type { Services } from '../http/routes';
import { editors, editorSignIns } from './tables';

const LIFETIME = 12 * HOUR;

interface Attempt {
    email: string;
    password: string;
    address: string;
}

/** Gives a bearer token, of which only a hash is kept. */
export function signInEditor(
    { db, clock, throttles }: Services,
    { email, password, address }: Attempt,
): Promise<string> {
    const { orm } = db.privileged('signIn');
    const counters = [
        ...guessingPassword(`editor ${email}`, address),
        ...sprayingPasswords(address),
    ];
    return throttles.attempt(counters, async () => {
        const [editor] = await orm
            .select()
            .from(editors)
            .where(eq(editors.email, email));
        if (!(await passwordMatches(editor?.passwordHash, password)))
            throw new HttpError(
                401,
                'wrong_password',
                'The e-mail address or password is wrong.',
            );
        const now = clock.now();
        const token = randomSecret();
        await orm.insert(editorSignIns).values({
            tokenHash: sha256(token),
            email,
            expiresAt: new Date(+now + LIFETIME).toISOString(),
        });
        return token;
    });
}

function tokenHashOf({ headers }: FastifyRequest): string {
    return sha256(bearerToken(headers.authorization));
}

/** The e-mail address of the editor who sent the request. */
export async function identifyEditor(
    { db, clock }: Services,
    request: FastifyRequest,
): Promise<string> {
    const [signIn] = await db
        .privileged('signIn')
        .orm.select()
        .from(editorSignIns)
        .where(
            and(
                eq(editorSignIns.tokenHash, tokenHashOf(request)),
                gt(editorSignIns.expiresAt, clock.now().toISOString()),
            ),
        );
    if (!signIn) throw signedOut();
    return signIn.email;
}

export async function signOutEditor(
    { db }: Services,
    request: FastifyRequest,
): Promise<void> {
    await db
        .privileged('signIn')
        .orm.delete(editorSignIns)
        .where(eq(editorSignIns.tokenHash, tokenHashOf(request)));
}
