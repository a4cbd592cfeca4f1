import { MINUTE } from '@medication-reminder/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { experimental_createQueryPersister } from '@tanstack/query-persist-client-core';

const { persisterFn } = experimental_createQueryPersister({
    storage: AsyncStorage,
    prefix: 'content',
    maxAge: Infinity,
});

const options = {
    persister: persisterFn,
    staleTime: 5 * MINUTE,
    gcTime: Infinity,
};

/**
 * Query options for public content. No other query ever reaches the disk.
 * The type hides the generic persister, which would make the data `unknown`.
 */
export const keptOffline: Omit<typeof options, 'persister'> = options;
