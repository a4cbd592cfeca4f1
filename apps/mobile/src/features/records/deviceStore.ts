import { RecordStore } from '@/database/store';
import { recordStorage } from '@/device/recordStorage';
import { withLock } from '@/device/tabs';
import { publish } from '@/stores/records';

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
