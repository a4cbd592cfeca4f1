import { MANIFEST_KEY } from './manifest';
import type { KeyValueStorage } from './ports';

/** Empties one account's storage. The caller holds its lock. */
export async function wipeStorage(storage: KeyValueStorage): Promise<void> {
    // First, so that a wipe cut short leaves no claim to be complete.
    await storage.removeItem(MANIFEST_KEY);
    // Together, so that one that fails holds back no other.
    const keys = await storage.getAllKeys();
    await Promise.all(keys.map(storage.removeItem));
}
