import type { PageMemory } from '@/api/pages';
import { fetchGrants } from '@/services/sharing';
import { useIsFocused } from '@react-navigation/native';
import { replaceEqualDeep } from '@tanstack/react-query';
import { addNetworkStateListener } from 'expo-network';
import { useEffect, useRef, useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { watchGrants, type GrantCheck, type GrantWatch } from './grantWatch';

function onAppState(onChange: () => void): () => void {
    const subscription = AppState.addEventListener('change', onChange);
    return () => subscription.remove();
}

/** iOS is `inactive` while it pictures the app for the app switcher. */
const isInFront = (): boolean =>
    !['background', 'inactive'].includes(AppState.currentState);

export function useIsInView(): boolean {
    const inFront = useSyncExternalStore(onAppState, isInFront);
    return useIsFocused() && inFront;
}

/** The grants as of the last few seconds. Forgotten once nothing shows them. */
export function useGrantCheck(): GrantCheck & { recheck: () => Promise<void> } {
    const [check, setCheck] = useState<GrantCheck>({});
    const current = useRef<GrantWatch>(undefined);
    useEffect(() => {
        const memory: PageMemory = new Map();
        const watch = watchGrants(
            (signal) => fetchGrants({ signal, memory }),
            // An answer that changes nothing draws nothing.
            (next) => setCheck((last) => replaceEqualDeep(last, next)),
        );
        current.current = watch;
        const subscription = addNetworkStateListener(() => void watch.check());
        return () => {
            subscription.remove();
            current.current = undefined;
            watch.stop();
        };
    }, []);
    return { ...check, recheck: async () => current.current?.check() };
}
