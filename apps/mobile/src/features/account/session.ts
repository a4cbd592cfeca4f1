import { onSessionEnded } from '@/api/client';
import { tokenStore } from '@/device/tokens';
import { queryClient } from '@/lib/queryClient';
import { fetchAccount, logout } from '@/services/account';
import { preferencesLoaded } from '@/stores/preferences';
import { useSession } from '@/stores/session';
import type { Account, Tokens } from '@medication-reminder/core';
import AsyncStorage from '@react-native-async-storage/async-storage';

const ACCOUNT_KEY = 'account';

export async function rememberAccount(account: Account): Promise<void> {
    await AsyncStorage.setItem(ACCOUNT_KEY, JSON.stringify(account));
    useSession.setState({ account });
}

export async function beginSession(tokens: Tokens): Promise<void> {
    await tokenStore.write(tokens);
    await rememberAccount(await fetchAccount());
    useSession.setState({ expired: false, locked: false });
}

/** Removes all that the device holds of the account. Asks nothing. */
export async function forgetAccount(): Promise<void> {
    const tokens = await tokenStore.read();
    await AsyncStorage.removeItem(ACCOUNT_KEY);
    await tokenStore.clear();
    useSession.setState({ account: null, expired: false, locked: false });
    queryClient.removeQueries({
        predicate: (query) => !query.options.persister,
    });
    // Offline, the server's half lapses by itself: nobody holds its token.
    if (tokens) logout(tokens.refreshToken).catch(() => undefined);
}

/** Picks up a profile that was changed on another device. */
async function refreshAccount(): Promise<void> {
    const fresh = await fetchAccount();
    if (fresh.id === useSession.getState().account?.id)
        await rememberAccount(fresh);
}

/** Resumes the stored account at launch, without waiting for the network. */
export async function restoreSession(): Promise<void> {
    onSessionEnded((end) => {
        if (end === 'account_deleted') void forgetAccount();
        else useSession.setState({ expired: true });
    });
    const [stored] = await Promise.all([
        AsyncStorage.getItem(ACCOUNT_KEY),
        preferencesLoaded,
    ]);
    const account = stored ? (JSON.parse(stored) as Account) : null;
    // The iOS keychain outlives an uninstall.
    if (!account) await tokenStore.clear();
    useSession.setState({ restored: true, account });
    if (account) refreshAccount().catch(() => undefined);
}
