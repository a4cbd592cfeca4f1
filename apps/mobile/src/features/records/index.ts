export type { SyncStatus } from '@/stores/records';
export type { Edit as RecordEdit } from '@/sync/drafts';
export type { QueuedChange } from '@/sync/outbox';
export {
    deleteRecord,
    offerRecords,
    onRecordsChanged,
    readRecords,
    resolveRefusal,
    saveRecord,
    saveRecords,
} from './actions';
export { startRecords, wipeRecords } from './lifecycle';
export { SharedRecords, useRecordOwner, type RecordOwner } from './owner';
export { serverNow, syncNow, useSyncStatus } from './syncing';
export { useRecords, type RecordsResult } from './useRecords';
