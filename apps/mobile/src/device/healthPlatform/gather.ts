import type { HealthSample } from '@medication-reminder/core';
import type { HealthRead } from './types';

/** One type's failure costs no other its samples. It rejects only if all fail. */
export async function gather(
    types: Promise<HealthSample[]>[],
): Promise<HealthRead> {
    const read = (await Promise.allSettled(types)).flatMap((result) =>
        result.status === 'fulfilled' ? [result.value] : [],
    );
    if (read.length === 0) throw new Error('No health type could be read');
    return read.length < types.length ? { some: read.flat() } : read.flat();
}
