import type { Code } from '@medication-reminder/core';

/** Reads a picked photo on the device, and deletes it. Rejects if it is no picture. */
export async function codesInPhoto(uri: string): Promise<Code[]> {
    const { readPhoto } = await import('./readPhoto');
    return readPhoto(uri);
}
