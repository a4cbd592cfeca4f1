import { tokenStore } from '@/device/tokens';
import { serverUrl } from '@/lib/serverUrl';
import { createApiClient, type SessionEnd } from './createApiClient';

const listeners = new Set<(end: SessionEnd) => void>();

/** Hears that the server has ended this sign-in. Returns the unsubscribe. */
export function onSessionEnded(
    listener: (end: SessionEnd) => void,
): () => void {
    listeners.add(listener);
    return () => void listeners.delete(listener);
}

export const api = createApiClient({
    baseURL: serverUrl,
    tokens: tokenStore,
    onSessionEnded: (end) => listeners.forEach((listener) => listener(end)),
});
