export type { Edit as RecordEdit } from '@/database/drafts';
export type { QueuedChange } from '@/database/outbox';
export type { SyncStatus } from '@/stores/records';
export {
    deleteRecord,
    offerRecords,
    onRecordsChanged,
    readRecords,
    resolveRefusal,
    saveRecord,
    saveRecords,
} from './actions';
export { SharedRecords, useRecordOwner, type RecordOwner } from './owner';
export { serverNow, syncNow, useSyncStatus } from './syncing';
export { useRecords, type RecordsResult } from './useRecords';
export { wipeRecords } from './wipeRecords';
