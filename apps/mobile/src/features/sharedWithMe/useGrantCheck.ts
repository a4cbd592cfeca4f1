import { fetchGrants } from '@/services/sharing';
import { SECOND, type Grant } from '@medication-reminder/core';
import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { addNetworkStateListener } from 'expo-network';
import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { sharingKeys } from '../sharedByMe/queryKeys';

// Together under ten seconds: a network that hangs empties the screen too.
const CHECK_EVERY = 5 * SECOND;
const GIVE_UP_AFTER = 4 * SECOND;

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
export function useGrantCheck(): UseQueryResult<Grant[]> {
    const check = useQuery({
        queryKey: sharingKeys.grantCheck,
        queryFn: ({ signal }) =>
            fetchGrants({ signal, timeout: GIVE_UP_AFTER }),
        refetchInterval: CHECK_EVERY,
        gcTime: 0,
    });
    const { refetch } = check;
    useEffect(() => {
        const subscription = addNetworkStateListener(() => void refetch());
        return () => subscription.remove();
    }, [refetch]);
    return check;
}
