import type { Tokens } from '@medication-reminder/core';
import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';

const KEY = 'tokens';

// Readable by the background task while the phone is locked, and left out of
// backups.
const OPTIONS = {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

/** A key that Android's keystore has damaged throws at every read until replaced. */
function noneOnAndroid(failure: unknown): null {
    if (Platform.OS === 'android') return null;
    throw failure;
}

export const tokenStore = {
    async read(): Promise<Tokens | null> {
        const stored = await SecureStore.getItemAsync(KEY, OPTIONS).catch(
            noneOnAndroid,
        );
        return stored ? JSON.parse(stored) : null;
    },
    write: (tokens: Tokens): Promise<void> =>
        SecureStore.setItemAsync(KEY, JSON.stringify(tokens), OPTIONS),
    clear: (): Promise<void> => SecureStore.deleteItemAsync(KEY, OPTIONS),
};
