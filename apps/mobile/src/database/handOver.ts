import { accountStorage } from './accountStorage';
import { Manifest, MANIFEST_KEY } from './manifest';
import type { RecordStore } from './store';

/** Of no server's epoch, so the next sync sends everything, as after a restore. */
const FOREIGN_CURSOR = `${'0'.repeat(32)}.0`;

/** Copies all that a store holds to an account that holds nothing here yet. */
export function handOver(store: RecordStore, accountId: string): Promise<void> {
    const target = accountStorage(store.platform.storage, accountId);
    return store.exclusively(async () => {
        for (const key of await store.storage.getAllKeys()) {
            if (key === MANIFEST_KEY) continue;
            const value = await store.storage.getItem(key);
            if (value !== null) await target.setItem(key, value);
        }
        const { data } = store.manifest;
        await new Manifest(target).note({
            ...data,
            cursor: data.cursor && FOREIGN_CURSOR,
            lastSyncAt: null,
        });
    });
}
