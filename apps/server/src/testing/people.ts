import {
    FORMAT_HEADER,
    RECORD_FORMAT,
    TAIPEI,
    type Profile,
    type ProfileInput,
    type Tokens,
} from '@medication-reminder/core';
import { starterCondition, starterMedicine } from '../content/starterList';
import type { SignedInUser } from '../db/database';
import { clientOver, succeeded, type Client } from './http';

export const TEST_PASSWORD = 'correct horse battery';

export const PATIENT_PROFILE = {
    role: 'patient',
    displayName: 'Test Patient',
    timeZone: TAIPEI,
    birthYear: 1954,
    sex: 'female',
    medicineIds: [starterMedicine('amlodipine').id],
    conditionIds: [starterCondition('hypertension').id],
    eligibilityConfirmed: true,
} satisfies ProfileInput;

export const VIEWER_PROFILE = {
    role: 'viewer',
    displayName: 'Test Viewer',
    timeZone: TAIPEI,
} satisfies ProfileInput;

export type PersonOptions = Partial<
    Omit<Extract<ProfileInput, { role: 'patient' }>, 'role'>
> & { identifier?: string; password?: string };

/** Calls the API as this person, refreshing the token as the app does. */
export interface Person extends Client {
    id: string;
    identifier: string;
    password: string;
    profile: Profile;
    /** This client's own, kept current. Give a device those of `signIn()`. */
    tokens: Tokens;
    /** For `server.db.asUser`. */
    user: SignedInUser;
    /** A further sign-in, as on another device. */
    signIn(): Promise<Tokens>;
}

let people = 0;

export async function signUp(
    server: Client & { lastCode(identifier: string): string },
    defaults: ProfileInput,
    options: PersonOptions = {},
): Promise<Person> {
    const {
        identifier = `${defaults.role}${++people}@example.com`,
        password = TEST_PASSWORD,
        ...changes
    } = options;
    const { challengeId } = await succeeded(
        server.post('/auth/register', {
            identifier,
            password,
            privacyConsent: true,
        }),
    );
    const code = server.lastCode(identifier);
    const tokens: Tokens = await succeeded(
        server.post('/auth/verify-code', { challengeId, code }),
    );

    const client = clientOver(async (method, path, body, headers) => {
        const send = () =>
            server.call(method, path, body, {
                authorization: `Bearer ${tokens.accessToken}`,
                [FORMAT_HEADER]: String(RECORD_FORMAT),
                ...headers,
            });
        const answer = await send();
        if (answer.body?.reason !== 'token_expired') return answer;
        const refreshed = await server.post('/auth/refresh', tokens);
        if (refreshed.status !== 200) return refreshed;
        Object.assign(tokens, refreshed.body);
        return send();
    });
    const profile: Profile = await succeeded(
        client.put('/profile', { ...defaults, ...changes }),
    );
    const claims = Buffer.from(tokens.accessToken.split('.')[1]!, 'base64url');
    return {
        ...client,
        id: profile.id,
        identifier,
        password,
        profile,
        tokens,
        user: { id: profile.id, signInId: JSON.parse(String(claims)).sid },
        signIn: () =>
            succeeded(server.post('/auth/login', { identifier, password })),
    };
}
