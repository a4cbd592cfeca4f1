import { onOtherTabWriteOf } from '@/lib/otherTabs';
import type { Language } from '@medication-reminder/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

const KEY = 'preferences';

/** Choices that belong to the device and outlast a sign-out. */
interface Preferences {
    /** Null follows the phone. */
    language: Language | null;
    largeText: boolean;
    homeScreenTipClosed?: boolean;
}

let markLoaded: () => void;
/** Settles once storage has been read, also if reading failed. */
export const preferencesLoaded = new Promise<void>((resolve) => {
    markLoaded = resolve;
});

export const usePreferences = create<Preferences>()(
    persist((): Preferences => ({ language: null, largeText: false }), {
        name: KEY,
        version: 1,
        storage: createJSONStorage(() => AsyncStorage),
        onRehydrateStorage: () => () => markLoaded(),
    }),
);
onOtherTabWriteOf(KEY, usePreferences.persist.rehydrate);
