import { useSession, type Session } from '@/stores/session';

type Stage = 'public' | 'locked' | 'setup' | 'viewer' | 'patient';

function stageOf({ account, expired, locked }: Session): Stage {
    // A patient whose sign-in has ended still gets reminders and can record.
    if (!account || (expired && account.profile?.role !== 'patient'))
        return 'public';
    if (locked) return 'locked';
    return account.profile?.role ?? 'setup';
}

const useStage = (): Stage => useSession(stageOf);

export const useIsSignedOut = (): boolean => useStage() === 'public';
export const useIsLocked = (): boolean => useStage() === 'locked';
export const useNeedsSetup = (): boolean => useStage() === 'setup';
export const useIsPatient = (): boolean => useStage() === 'patient';
export const useHasProfile = (): boolean =>
    ['viewer', 'patient'].includes(useStage());

export const useCanSignIn = (): boolean =>
    useSession(({ account, expired, locked }) => !account || expired || locked);
