import type { Tokens } from '@medication-reminder/core';

const KEY = 'tokens';

// Read afresh each time, because another tab may have refreshed them.
export const tokenStore = {
    read: async (): Promise<Tokens | null> =>
        JSON.parse(localStorage.getItem(KEY) ?? 'null'),
    write: async (tokens: Tokens): Promise<void> =>
        localStorage.setItem(KEY, JSON.stringify(tokens)),
    clear: async (): Promise<void> => localStorage.removeItem(KEY),
};
