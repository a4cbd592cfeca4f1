import { withdrawUndo } from '@/components/ui';
import { useSession } from '@/stores/session';
import type { NavigationState } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

/**
 * Undo goes back with a closing form, but not on to the next screen, nor past a
 * sign-out or the lock. Gives the listener for the navigator's state.
 */
export function useUndoInPlace(): (state?: NavigationState) => void {
    const depth = useRef(0);
    const user = useSession(({ account, locked }) => !locked && account?.id);
    useEffect(() => withdrawUndo, [user]);
    return (state) => {
        const index = state?.index ?? 0;
        if (index > depth.current) withdrawUndo();
        depth.current = index;
    };
}
