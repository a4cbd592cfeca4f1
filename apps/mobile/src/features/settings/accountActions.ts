import { ApiError } from '@/api/errors';
import { shareFile } from '@/device/shareFile';
import { deviceTimeZone } from '@/lib/timeZone';
import { fetchExport, requestDeletion } from '@/services/settings';
import { useSession } from '@/stores/session';
import { toWallClock } from '@medication-reminder/core';
import { confirmSignOut } from '../account/confirmSignOut';
import { forgetAccount } from '../account/session';
import { syncNow } from '../records';

export async function signOut(): Promise<void> {
    const { account } = useSession.getState();
    if (account && (await confirmSignOut(account))) await forgetAccount();
}

/** Gives the number of records on this device that the file lacks. */
export async function downloadMyData(): Promise<number> {
    const { waiting, refused } = await syncNow();
    const everything = await fetchExport();
    const { date } = toWallClock(new Date(), deviceTimeZone());
    await shareFile({
        name: `my-data-${date}.json`,
        mimeType: 'application/json',
        text: JSON.stringify(everything, null, 2),
    });
    return waiting.length + refused.length;
}

export async function deleteAccount(password: string): Promise<void> {
    try {
        await requestDeletion(password);
    } catch (error) {
        // The answer to an earlier try was lost.
        if (!(error instanceof ApiError && error.reason === 'account_deleted'))
            throw error;
    }
    await forgetAccount();
}
