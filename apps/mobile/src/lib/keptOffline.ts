import { recordStorage } from '@/device/recordStorage';
import { MINUTE } from '@medication-reminder/core';
import { experimental_createQueryPersister } from '@tanstack/query-persist-client-core';

const { persisterFn } = experimental_createQueryPersister({
    // Android's plain storage could not read back a list of over 2 MB.
    storage: recordStorage,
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
