import { MINUTE } from '@medication-reminder/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { experimental_createQueryPersister } from '@tanstack/query-persist-client-core';

const { persisterFn } = experimental_createQueryPersister({
    storage: AsyncStorage,
    prefix: 'content',
    maxAge: Infinity,
});

/** Query options for public content. No other query ever reaches the disk. */
export const keptOffline = {
    persister: persisterFn,
    staleTime: 5 * MINUTE,
    gcTime: Infinity,
};
