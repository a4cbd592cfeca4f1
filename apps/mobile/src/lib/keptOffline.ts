import { recordStorage } from '@/device/recordStorage';
import { MINUTE } from '@medication-reminder/core';
import { experimental_createQueryPersister } from '@tanstack/query-persist-client-core';

const PREFIX = 'content';

interface Kept {
    staleTime: number;
    gcTime: number;
}

/** The type hides the generic persister, which would make the data `unknown`. */
function kept(staleTime: number, refetchOnRestore: true | 'always'): Kept {
    const { persisterFn: persister } = experimental_createQueryPersister({
        // Android's plain storage could not read back a list of over 2 MB.
        storage: recordStorage,
        prefix: PREFIX,
        maxAge: Infinity,
        refetchOnRestore,
    });
    const options = { persister, staleTime, gcTime: Infinity };
    return options;
}

/**
 * Query options for public content, which is checked at each launch however
 * new the kept copy is. No other query ever reaches the disk.
 */
export const keptOffline = kept(5 * MINUTE, 'always');

/** The same for an answer that serves this long, also after a restart. */
export const keptFor = (freshFor: number): Kept => kept(freshFor, true);

/** Removes the kept answers of every query whose key starts with `name`. */
export async function discardKept(name: string): Promise<void> {
    for (const key of await recordStorage.getAllKeys())
        if (key.startsWith(`${PREFIX}-["${name}"`))
            await recordStorage.removeItem(key);
}
