import { compareText } from '@medication-reminder/core';
import { createStore, del, get, set } from 'idb-keyval';
import type { KeyValueStorage } from './types';

// localStorage is quickest, but holds about five million characters, and some
// browsers half of that. Months that would crowd out a save are kept in
// IndexedDB instead, and their keys hold a marker. So are the long saves of an
// import, which would otherwise have to wait for the server to make room, and
// full pages of delete markers.

const ROOM_FOR_MONTHS = 2_000_000;
const ROOM_FOR_SAVES = 1_000_000;
const LONG_SAVE = 100_000;
const MARKER = 'in IndexedDB';
const overflow = createStore('records', 'months');

const monthOf = (key: string): string => /\/(\d{4}-\d\d)$/.exec(key)?.[1] ?? '';

const isSave = (key: string): boolean => key.includes('/outbox/');
const isFiled = (key: string): boolean => key.includes('/deletions/');
const isOut = (key: string): boolean => localStorage.getItem(key) === MARKER;

async function moveOut(key: string, value: string): Promise<void> {
    // Whatever IndexedDB holds has a key here, so that a wipe finds it.
    if (localStorage.getItem(key) === null) localStorage.setItem(key, MARKER);
    await set(key, value, overflow);
    localStorage.setItem(key, MARKER);
}

/** A new value that cannot be stored leaves no key behind. */
async function moveOutWhole(key: string, value: string): Promise<void> {
    const isNew = localStorage.getItem(key) === null;
    await moveOut(key, value).catch((error: unknown) => {
        if (isNew) localStorage.removeItem(key);
        throw error;
    });
}

/** The oldest months, of those here and this one, that leave the rest room. */
function surplusWith(key: string, value: string): Map<string, string> {
    const months = Object.entries<string>({ ...localStorage, [key]: value })
        .filter(([name, text]) => monthOf(name) && text !== MARKER)
        .sort(
            ([a, aText], [b, bText]) =>
                compareText(monthOf(b), monthOf(a)) ||
                aText.length - bText.length,
        );
    let used = 0;
    return new Map(
        months.filter(([, text]) => (used += text.length) > ROOM_FOR_MONTHS),
    );
}

function hasRoomFor(save: string): boolean {
    if (save.length < LONG_SAVE) return true;
    const others = Object.keys(localStorage).filter(isSave);
    const used = others.reduce(
        (sum, name) => sum + localStorage.getItem(name)!.length,
        0,
    );
    return used + save.length <= ROOM_FOR_SAVES;
}

async function storeSave(key: string, save: string): Promise<void> {
    const before = localStorage.getItem(key);
    // One that is here stays here: rewriting it must not come to depend on IndexedDB.
    if (before === null ? hasRoomFor(save) : before !== MARKER)
        return localStorage.setItem(key, save);
    await moveOutWhole(key, save);
}

export const recordStorage: KeyValueStorage = {
    async getItem(key) {
        const value = localStorage.getItem(key);
        return value === MARKER ? ((await get(key, overflow)) ?? null) : value;
    },
    async setItem(key, value) {
        if (isSave(key)) return storeSave(key, value);
        if (isFiled(key)) return moveOutWhole(key, value);
        if (!monthOf(key)) return localStorage.setItem(key, value);
        const surplus = surplusWith(key, value);
        for (const [name, text] of surplus) await moveOut(name, text);
        if (surplus.has(key)) return;
        const wasOut = isOut(key);
        localStorage.setItem(key, value);
        if (wasOut) await del(key, overflow);
    },
    async removeItem(key) {
        try {
            if (monthOf(key) || isOut(key)) await del(key, overflow);
        } catch (error) {
            // A browser that blocks IndexedDB must still lose what is here.
            if (isOut(key)) throw error;
        }
        localStorage.removeItem(key);
    },
    getAllKeys: async () => Object.keys(localStorage),
};
