import { createLocks } from '@/lib/locks';

// A phone runs one copy of the app, its background task included.

export const withLock = createLocks();

export function onOtherTabWrite(_listener: (key: string) => void): void {}
