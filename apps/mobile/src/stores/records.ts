import type { QueuedChange } from '@/database/outbox';
import type { RecordStore } from '@/database/store';
import type { CrossedMark } from '@/sync/crossedMarks';
import type { SyncEngine } from '@/sync/syncEngine';
import type { TableName } from '@medication-reminder/core';
import { create } from 'zustand';

export interface SyncStatus {
    /** Rows saved on this device that the server has not yet confirmed. */
    waiting: QueuedChange[];
    /** Rows that the server refused, each with its `refusal`. */
    refused: QueuedChange[];
    /** The last attempt to sync failed. */
    failing: boolean;
    lastSyncAt: string | null;
    /** Milliseconds by which the device's clock is ahead of the server's. */
    clockError: number;
}

export interface OpenRecords {
    store: RecordStore;
    engine: SyncEngine;
}

export interface RecordsState {
    /** Null unless a patient is signed in. */
    open: OpenRecords | null;
    /** Rises whenever a table's rows may have changed. */
    versions: Partial<Record<TableName, number>>;
    status: SyncStatus;
    /** Those that the patient has not yet been told of. */
    crossed: CrossedMark[];
}

export const NO_RECORDS: RecordsState = {
    open: null,
    versions: {},
    crossed: [],
    status: {
        waiting: [],
        refused: [],
        failing: false,
        lastSyncAt: null,
        clockError: 0,
    },
};

export const useRecordsState = create<RecordsState>(() => NO_RECORDS);

/** Keeps the latest word on each dose. Without `marks`, forgets the dose's. */
export function noteCrossed(
    doseIds: string[],
    marks: CrossedMark[] = [],
): void {
    useRecordsState.setState(({ crossed }) => ({
        crossed: [
            ...crossed.filter(({ stands }) => !doseIds.includes(stands.id)),
            ...marks,
        ],
    }));
}

function sameOr<Item>(previous: Item[], next: Item[]): Item[] {
    const isSame =
        previous.length === next.length &&
        next.every((item, index) => item === previous[index]);
    return isSame ? previous : next;
}

/** Tells the screens what a store now holds. */
export function publish(store: RecordStore, changed: TableName[]): void {
    const { open, status, ...state } = useRecordsState.getState();
    if (open?.store !== store) return;
    const versions = changed.length ? { ...state.versions } : state.versions;
    for (const table of changed) versions[table] = (versions[table] ?? 0) + 1;
    const { latest } = store.outbox;
    const { lastSyncAt, clock } = store.manifest.data;
    const waiting = latest.filter(({ refusal }) => !refusal);
    const refused = latest.filter(({ refusal }) => refusal);
    useRecordsState.setState({
        versions,
        status: {
            waiting: sameOr(status.waiting, waiting),
            refused: sameOr(status.refused, refused),
            failing: status.failing,
            lastSyncAt,
            clockError: 0 - clock.offset,
        },
    });
}
