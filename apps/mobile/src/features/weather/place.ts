import { discardKept } from '@/lib/keptOffline';
import { onOtherTabWriteOf } from '@/lib/otherTabs';
import { queryClient } from '@/lib/queryClient';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

const KEY = 'weather-place';
export const HERE = 'here';

interface Chosen {
    /** A city's English name, `HERE`, or null before a choice. Never coordinates. */
    place?: string | null;
}

// Empty until storage has been read.
export const usePlace = create<Chosen>()(
    persist((): Chosen => ({}), {
        name: KEY,
        storage: createJSONStorage(() => AsyncStorage),
        merge: (stored) => ({ place: null, ...(stored as Chosen) }),
    }),
);
onOtherTabWriteOf(KEY, usePlace.persist.rehydrate);

/** Where somebody lives is theirs, so it goes with their account. */
export async function forgetPlace(): Promise<void> {
    // A read that ended later would bring it back.
    await usePlace.persist.rehydrate();
    usePlace.setState({ place: null });
    queryClient.removeQueries({ queryKey: ['weather'] });
    await AsyncStorage.removeItem(KEY);
    await discardKept('weather');
}
