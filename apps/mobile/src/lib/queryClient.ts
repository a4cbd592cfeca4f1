import { focusManager, QueryClient } from '@tanstack/react-query';
import { AppState } from 'react-native';

// `always` makes a call fail at once when offline, so the screen can say so.
export const queryClient = new QueryClient({
    defaultOptions: {
        queries: {
            networkMode: 'always',
            refetchOnReconnect: true,
            retry: false,
        },
        mutations: { networkMode: 'always' },
    },
});

AppState.addEventListener('change', (state) =>
    focusManager.setFocused(state === 'active'),
);
