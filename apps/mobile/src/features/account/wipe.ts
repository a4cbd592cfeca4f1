import { ownerOfKey } from '@/database/accountStorage';
import { photoStore } from '@/device/photos/store';
import { clearSharedFiles } from '@/device/shareFile';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { wipeRecords } from '../records';
import { wipeDeviceLinks } from '../settings/deviceLinks';
import { wipeCallNumbers } from '../sharedWithMe/callNumbers';
import { forgetPlace } from '../weather/place';

// A wipe is noted before it starts, so that the next launch can finish it.
const NOTE = 'wiping/';

/** A full disk must not stand in the way of emptying it. */
export async function noteWipe(accountId: string): Promise<void> {
    await AsyncStorage.setItem(NOTE + accountId, 'due').catch(() => undefined);
}

export function dropWipeNote(accountId: string): Promise<void> {
    return AsyncStorage.removeItem(NOTE + accountId);
}

/** The accounts noted for a wipe, and any with records here beside the holder's. */
export async function unfinishedWipes(holderId?: string): Promise<string[]> {
    const ids = (await AsyncStorage.getAllKeys()).flatMap((key) => {
        if (key.startsWith(NOTE)) return key.slice(NOTE.length);
        const owner = ownerOfKey(key);
        return owner && holderId && owner !== holderId ? owner : [];
    });
    return [...new Set(ids)];
}

export async function holdsRecordsOf(accountId: string): Promise<boolean> {
    const keys = await AsyncStorage.getAllKeys();
    return keys.some((key) => ownerOfKey(key) === accountId);
}

/** If any part fails the others go ahead, and the note stays. */
export async function wipeAccountData(accountId: string): Promise<void> {
    const parts = [
        wipeRecords,
        photoStore.wipe,
        wipeDeviceLinks,
        wipeCallNumbers,
        clearSharedFiles,
        forgetPlace,
    ];
    const results = await Promise.allSettled(
        parts.map(async (wipe) => wipe(accountId)),
    );
    if (results.every(({ status }) => status === 'fulfilled'))
        await dropWipeNote(accountId);
}
