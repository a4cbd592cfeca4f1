import { accountStorage, storagePrefix } from '@/database/accountStorage';
import { wipeStorage } from '@/database/wipeStorage';
import { recordStorage } from '@/device/recordStorage';
import { withLock } from '@/device/tabs';
import { NO_RECORDS, useRecordsState } from '@/stores/records';
import { useSession } from '@/stores/session';

/**
 * Removes an account's records from this device, unsynced ones included. It
 * opens no store, whose code a browser may not have fetched.
 */
export async function wipeRecords(
    accountId = useSession.getState().account?.id,
): Promise<void> {
    if (!accountId) return;
    const store = useRecordsState.getState().open?.store;
    if (store?.accountId !== accountId)
        return withLock(storagePrefix(accountId), () =>
            wipeStorage(accountStorage(recordStorage, accountId)),
        );
    useRecordsState.setState(NO_RECORDS);
    await store.wipe();
}
