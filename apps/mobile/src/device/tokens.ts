import type { Tokens } from '@medication-reminder/core';
import * as SecureStore from 'expo-secure-store';

const KEY = 'tokens';

// Readable by the background task while the phone is locked, and left out of
// backups.
const OPTIONS = {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

export const tokenStore = {
    async read(): Promise<Tokens | null> {
        const stored = await SecureStore.getItemAsync(KEY, OPTIONS);
        return stored ? JSON.parse(stored) : null;
    },
    write: (tokens: Tokens): Promise<void> =>
        SecureStore.setItemAsync(KEY, JSON.stringify(tokens), OPTIONS),
    clear: (): Promise<void> => SecureStore.deleteItemAsync(KEY, OPTIONS),
};
