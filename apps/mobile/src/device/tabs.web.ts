import { createLocks, type WithLock } from '@/lib/locks';

// Browsers offer Web Locks only on HTTPS and on localhost.
export const withLock: WithLock = navigator.locks
    ? async (name, task) => navigator.locks.request(name, task)
    : createLocks();

export function onOtherTabWrite(listener: (key: string) => void): void {
    window.addEventListener('storage', ({ key }) => key && listener(key));
}
