import { api } from '@/api/client';
import type {
    Account,
    Choices,
    Language,
    PasswordChange,
    Profile,
    ProfileInput,
    Tokens,
} from '@medication-reminder/core';

export interface Credentials {
    identifier: string;
    password: string;
}

interface Challenge {
    challengeId: string;
}

type Answer = Challenge & { code: string };

async function post<Reply>(url: string, body: object): Promise<Reply> {
    return (await api.post<Reply>(url, body)).data;
}

export const register = (
    body: Credentials & { privacyConsent: true; language: Language },
): Promise<Challenge> => post('/auth/register', body);

export const verifyCode = (body: Answer): Promise<Tokens> =>
    post('/auth/verify-code', body);

export const login = (body: Credentials): Promise<Tokens> =>
    post('/auth/login', body);

export const logout = (refreshToken: string): Promise<void> =>
    post('/auth/logout', { refreshToken });

export const requestReset = (body: {
    identifier: string;
    language: Language;
}): Promise<Challenge> => post('/auth/request-reset', body);

export const resetPassword = (
    body: Answer & { password: string },
): Promise<Tokens> => post('/auth/reset-password', body);

export const changePassword = (body: PasswordChange): Promise<void> =>
    post('/account/password', body);

export async function fetchChoices(): Promise<Choices> {
    return (await api.get<Choices>('/profile/choices')).data;
}

export async function fetchAccount(client = api): Promise<Account> {
    return (await client.get<Account>('/account')).data;
}

export async function putProfile(
    body: ProfileInput,
    client = api,
): Promise<Profile> {
    return (await client.put<Profile>('/profile', body)).data;
}
