import { useSession } from '@/stores/session';
import type { Profile } from '@medication-reminder/core';

/** Null before setup, and for the last render after signing out. */
export function useProfile(): Profile | null {
    return useSession((session) => session.account?.profile ?? null);
}
