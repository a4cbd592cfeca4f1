import { RecordStore } from '@/database/store';
import { recordStorage } from '@/device/recordStorage';
import { withLock } from '@/device/tabs';
import { NO_RECORDS, publish, useRecordsState } from '@/stores/records';
import { useSession } from '@/stores/session';

export function createStore(accountId: string): RecordStore {
    const platform = {
        storage: recordStorage,
        withLock,
        now: () => Date.now(),
    };
    const store: RecordStore = new RecordStore(accountId, platform, (tables) =>
        publish(store, tables),
    );
    return store;
}

/** Removes an account's records from this device, unsynced ones included. */
export async function wipeRecords(
    accountId = useSession.getState().account?.id,
): Promise<void> {
    if (!accountId) return;
    const store = useRecordsState.getState().open?.store;
    if (store?.accountId !== accountId) return createStore(accountId).wipe();
    useRecordsState.setState(NO_RECORDS);
    await store.wipe();
}
