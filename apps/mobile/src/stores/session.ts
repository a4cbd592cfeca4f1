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
    /** Locked on a return, over screens that keep what was typed. */
    covered: boolean;
}

export const useSession = create<Session>(() => ({
    restored: false,
    account: null,
    expired: false,
    locked: false,
    covered: false,
}));

/** For `setState`, once the person is known or gone. */
export const UNLOCKED = { locked: false, covered: false } as const;

export const useIsCovered = (): boolean => useSession(({ covered }) => covered);

export function untilSession(
    holds: (session: Session) => boolean,
): Promise<void> {
    return new Promise((resolve) => {
        if (holds(useSession.getState())) return resolve();
        const stop = useSession.subscribe((session) => {
            if (!holds(session)) return;
            stop();
            resolve();
        });
    });
}

export function patientIdOf({ account }: Session): string | undefined {
    return account?.profile?.role === 'patient' ? account.id : undefined;
}

export const useHasSignInEnded = (): boolean =>
    useSession((session) => session.expired);
