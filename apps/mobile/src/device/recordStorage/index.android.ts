import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from './types';

// Android stores a value of any size, and then cannot read one over 2 MB. A
// long one is therefore kept in parts, and its own key holds their number.

/** Characters, of up to three bytes each. */
const LONGEST_PART = 500_000;
const IN_PARTS = 'parts:';
const PART = '#';

function partsOf(value: string): string[] {
    const parts: string[] = [];
    for (let start = 0, end: number; start < value.length; start = end) {
        end = start + LONGEST_PART;
        // Half of a surrogate pair would not survive the way to SQLite.
        if ((value.codePointAt(end - 1) ?? 0) > 0xffff) end += 1;
        parts.push(value.slice(start, end));
    }
    return parts;
}

function entriesOf(key: string, value: string): [string, string][] {
    if (value.length <= LONGEST_PART) return [[key, value]];
    const parts = partsOf(value);
    return [
        [key, IN_PARTS + parts.length],
        ...parts.map((part, index): [string, string] => [
            key + PART + index,
            part,
        ]),
    ];
}

async function storedKeysOf(key: string): Promise<string[]> {
    const keys = await AsyncStorage.getAllKeys();
    return keys.filter((stored) => stored.split(PART)[0] === key);
}

export const recordStorage: KeyValueStorage = {
    async getItem(key) {
        const value = await AsyncStorage.getItem(key);
        if (!value?.startsWith(IN_PARTS)) return value;
        const length = Number(value.slice(IN_PARTS.length));
        const parts = Array.from({ length }, (_, index) =>
            AsyncStorage.getItem(key + PART + index),
        );
        return (await Promise.all(parts)).join('');
    },
    async setItem(key, value) {
        const entries = new Map(entriesOf(key, value));
        // Parts that are no longer needed are emptied in the same transaction.
        for (const stored of await storedKeysOf(key))
            if (!entries.has(stored)) entries.set(stored, '');
        await AsyncStorage.multiSet([...entries]);
    },
    async removeItem(key) {
        await AsyncStorage.multiRemove([key, ...(await storedKeysOf(key))]);
    },
    getAllKeys: async () =>
        (await AsyncStorage.getAllKeys()).filter((key) => !key.includes(PART)),
};
