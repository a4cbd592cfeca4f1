import { tokenStore } from '@/device/tokens';
import { serverUrl } from '@/lib/serverUrl';
import type { Tokens } from '@medication-reminder/core';
import type { AxiosInstance } from 'axios';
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

/** For a sign-in that has just been made, and is not yet the device's own. */
export function apiWith(tokens: Tokens): AxiosInstance {
    return createApiClient({
        baseURL: serverUrl,
        tokens: { read: async () => tokens, write: async () => {} },
        onSessionEnded: () => {},
    });
}
