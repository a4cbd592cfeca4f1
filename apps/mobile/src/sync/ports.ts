import type { WithLock } from '@/lib/locks';
import type {
    AnyRow,
    InstantRange,
    SyncAnswer,
    SyncRequest,
    TableName,
} from '@medication-reminder/core';

/** Each call is atomic; nothing is assumed of two calls together. */
export interface KeyValueStorage {
    getItem(key: string): Promise<string | null>;
    setItem(key: string, value: string): Promise<void>;
    removeItem(key: string): Promise<void>;
    getAllKeys(): Promise<readonly string[]>;
}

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
