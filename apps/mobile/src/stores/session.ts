import type { Account } from '@medication-reminder/core';
import { create } from 'zustand';

export interface Session {
    /** False until the stored account has been read at launch. */
    restored: boolean;
    account: Account | null;
    /** The server ended this sign-in. Records stay until the password is given. */
    expired: boolean;
    /** Waiting for biometrics. Reminders go on; their actions wait. */
    locked: boolean;
}

export const useSession = create<Session>(() => ({
    restored: false,
    account: null,
    expired: false,
    locked: false,
}));

export function patientIdOf({ account }: Session): string | undefined {
    return account?.profile?.role === 'patient' ? account.id : undefined;
}

export const useHasSignInEnded = (): boolean =>
    useSession((session) => session.expired);
