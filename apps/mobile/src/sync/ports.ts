import type { KeyValueStorage } from '@/device/recordStorage/types';
import type { WithLock } from '@/lib/locks';
import type {
    AnyRow,
    InstantRange,
    SyncAnswer,
    SyncRequest,
    TableName,
} from '@medication-reminder/core';

export type { KeyValueStorage };

export interface Transport {
    sync(request: SyncRequest): Promise<SyncAnswer>;
    list(table: TableName, range: Partial<InstantRange>): Promise<AnyRow[]>;
}

export interface Platform {
    storage: KeyValueStorage;
    /** Holds across browser tabs too. */
    withLock: WithLock;
    /** The device's own clock, which may be wrong. */
    now(): number;
}
