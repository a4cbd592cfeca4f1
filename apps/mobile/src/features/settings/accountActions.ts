import { isRefusal } from '@/api/errors';
import { requestDeletion } from '@/services/settings';
import { useSession } from '@/stores/session';
import { confirmSignOut } from '../account/confirmSignOut';
import { forgetAccount } from '../account/session';

export async function signOut(): Promise<void> {
    const { account } = useSession.getState();
    if (account && (await confirmSignOut(account))) await forgetAccount();
}

export async function deleteAccount(password: string): Promise<void> {
    try {
        await requestDeletion(password);
    } catch (error) {
        // The answer to an earlier try was lost.
        if (!isRefusal(error, 'account_deleted')) throw error;
    }
    await forgetAccount();
}
