import { MINUTE, SECOND } from '@medication-reminder/core';
import { errors, jwtVerify, SignJWT } from 'jose';
import type { SignedInUser } from '../db/database';
import { HttpError } from '../http/errors';
import type { Services } from '../http/routes';

const LIFETIME = 60 * MINUTE;
const MAX_REMEMBERED = 20_000;

type Signer = Pick<Services, 'keys' | 'clock'>;

function signingKey({ keys }: Signer): Uint8Array {
    return Buffer.from(keys.digest('access token', ''), 'base64url');
}

/** Names the account and the sign-in, and carries no rights of its own. */
export function issueAccessToken(
    signer: Signer,
    user: SignedInUser,
): Promise<string> {
    return new SignJWT({ sid: user.signInId })
        .setProtectedHeader({ alg: 'HS256' })
        .setSubject(user.id)
        .setExpirationTime(new Date(+signer.clock.now() + LIFETIME))
        .sign(signingKey(signer));
}

function refusal(error: unknown): HttpError {
    return error instanceof errors.JWTExpired
        ? new HttpError(401, 'token_expired', 'Refresh the access token.')
        : new HttpError(401, 'invalid_token', 'Send a valid bearer token.');
}

export function bearerToken(header = ''): string {
    return header.replace(/^bearer /i, '');
}

/** Reads an Authorization header, checking each token's signature once. */
export function accessTokenReader(
    signer: Signer,
): (header?: string) => Promise<SignedInUser> {
    const key = signingKey(signer);
    const verified = new Map<string, { user: SignedInUser; until: number }>();

    return async (header = '') => {
        const now = signer.clock.now();
        const known = verified.get(header);
        if (known && +now < known.until) return known.user;

        const { payload } = await jwtVerify<{
            sub: string;
            sid: string;
            exp: number;
        }>(bearerToken(header), key, {
            algorithms: ['HS256'],
            currentDate: now,
        }).catch((error: unknown) => {
            throw refusal(error);
        });
        const user = { id: payload.sub, signInId: payload.sid };
        if (verified.size >= MAX_REMEMBERED) verified.clear();
        verified.set(header, { user, until: payload.exp * SECOND });
        return user;
    };
}
