import type { KeyValueStorage } from '@/device/recordStorage/types';
import type { WithLock } from '@/lib/locks';

export type { KeyValueStorage };

export interface Platform {
    storage: KeyValueStorage;
    /** Holds across browser tabs too. */
    withLock: WithLock;
    /** The device's own clock, which may be wrong. */
    now(): number;
}
