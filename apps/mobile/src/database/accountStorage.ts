import type { KeyValueStorage } from './ports';

/** A later format gets its own number and is copied from this one. */
const FORMAT = 1;
const ROOT = `records/${FORMAT}/`;

export function storagePrefix(accountId: string): string {
    return `${ROOT}${accountId}/`;
}

/** The account whose records a key holds, if it holds any. */
export function ownerOfKey(key: string): string | undefined {
    return key.startsWith(ROOT)
        ? key.slice(ROOT.length).split('/')[0]
        : undefined;
}

/** One account's part of the storage, under keys of its own. */
export function accountStorage(
    storage: KeyValueStorage,
    accountId: string,
): KeyValueStorage {
    const prefix = storagePrefix(accountId);
    return {
        getItem: (key) => storage.getItem(prefix + key),
        setItem: (key, value) => storage.setItem(prefix + key, value),
        removeItem: (key) => storage.removeItem(prefix + key),
        getAllKeys: async () =>
            (await storage.getAllKeys())
                .filter((key) => key.startsWith(prefix))
                .map((key) => key.slice(prefix.length)),
    };
}
