import { onSessionEnded } from '@/api/client';
import { accountOf } from '@/api/createApiClient';
import { tokenStore } from '@/device/tokens';
import { followLanguage } from '@/i18n';
import { onOtherTabWriteOf } from '@/lib/otherTabs';
import { queryClient } from '@/lib/queryClient';
import { fetchAccount, logout } from '@/services/account';
import { preferencesLoaded } from '@/stores/preferences';
import { UNLOCKED, useSession } from '@/stores/session';
import { SECOND, type Account, type Tokens } from '@medication-reminder/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { loadDeviceLinks } from '../settings/deviceLinks';
import { confirmSignOut } from './confirmSignOut';
import { inheritLostAccount } from './lostAccount';
import {
    dropWipeNote,
    noteWipe,
    unfinishedWipes,
    wipeAccountData,
} from './wipe';

const ACCOUNT_KEY = 'account';

/** Settles once the last account's data is off the device. */
let wiped: Promise<unknown> = Promise.resolve();

async function storedAccount(): Promise<Account | null> {
    const stored = await AsyncStorage.getItem(ACCOUNT_KEY);
    try {
        return JSON.parse(stored ?? 'null');
    } catch {
        // Its records stay, and are there again after signing in.
        return null;
    }
}

/** Offline, the server's half lapses by itself: nobody holds its token. */
function revoke(tokens: Tokens | null): void {
    if (tokens) logout(tokens.refreshToken).catch(() => undefined);
}

/** Records and reminders follow the session, so this stops both. */
function closeSession(): void {
    useSession.setState({ account: null, expired: false, ...UNLOCKED });
    queryClient.removeQueries({
        predicate: (query) => !query.options.persister,
    });
}

function storeAccount(account: Account): Promise<void> {
    return AsyncStorage.setItem(ACCOUNT_KEY, JSON.stringify(account));
}

/** An answer that comes after a sign-out must not bring the account back. */
export async function rememberAccount(account: Account): Promise<void> {
    const isCurrent = (): boolean =>
        useSession.getState().account?.id === account.id;
    if (isCurrent()) await storeAccount(account);
    if (isCurrent()) useSession.setState({ account });
}

/** Storing the heir is the one write that decides which copy the device keeps. */
async function passTo(
    heir: Account,
    tokens: Tokens,
    lostId: string,
): Promise<void> {
    await storeAccount(heir);
    closeSession();
    const [written] = await Promise.allSettled([tokenStore.write(tokens)]);
    await noteWipe(lostId);
    await wipeAccountData(lostId);
    await loadDeviceLinks(heir.id);
    useSession.setState({
        account: heir,
        expired: written.status === 'rejected',
    });
}

/**
 * Over another account that is locked or expired, it first asks to sign that
 * one out, and changes nothing if the answer is no.
 */
export async function beginSession(tokens: Tokens): Promise<void> {
    const previous = useSession.getState().account;
    if (previous && previous.id !== accountOf(tokens)) {
        // Questions may follow, and none shows over a cover.
        if (useSession.getState().covered)
            useSession.setState({ locked: true, covered: false });
        const heir = await inheritLostAccount(previous, tokens);
        if (!heir && !(await confirmSignOut(previous))) return revoke(tokens);
        if (heir && heir !== 'deleted')
            return passTo(heir, tokens, previous.id);
        await forgetAccount();
    }
    await wiped;
    const replaced = await tokenStore.read();
    await tokenStore.write(tokens);
    revoke(replaced);
    const account = await fetchAccount();
    await dropWipeNote(account.id);
    await storeAccount(account);
    // Content may have been withdrawn since the last person here read it.
    queryClient.removeQueries({ type: 'inactive' });
    useSession.setState({ account, expired: false, ...UNLOCKED });
    void queryClient.invalidateQueries();
}

async function removeAccount(accountId: string): Promise<void> {
    await noteWipe(accountId);
    closeSession();
    const tokens = await tokenStore.read().catch(() => null);
    // What cannot be removed now goes at the next launch.
    await Promise.allSettled([
        tokenStore.clear(),
        AsyncStorage.removeItem(ACCOUNT_KEY),
    ]);
    revoke(tokens);
    await wipeAccountData(accountId);
}

/** Removes all that the device holds of the account. Asks nothing. */
export async function forgetAccount(): Promise<void> {
    const { account } = useSession.getState();
    if (!account) return;
    const removal = removeAccount(account.id);
    wiped = Promise.allSettled([wiped, removal]);
    await removal;
}

async function followOtherTab(): Promise<void> {
    const account = await storedAccount();
    const previous = useSession.getState().account;
    if (previous && previous.id !== account?.id) {
        closeSession();
        // This tab may have written something since the other one wiped.
        await wipeAccountData(previous.id);
    }
    if (account) useSession.setState({ account, expired: false });
}

async function resume(): Promise<void> {
    const [stored] = await Promise.all([
        storedAccount(),
        preferencesLoaded.then(followLanguage),
    ]);
    const leaving = await unfinishedWipes(stored?.id);
    const account = stored && !leaving.includes(stored.id) ? stored : null;
    if (stored && !account) await AsyncStorage.removeItem(ACCOUNT_KEY);
    // The iOS keychain also outlives an uninstall.
    if (!account) await Promise.allSettled([tokenStore.clear()]);
    await Promise.allSettled(leaving.map(wipeAccountData));
    const links = account && (await loadDeviceLinks(account.id));
    useSession.setState({
        restored: true,
        account,
        locked: links?.biometrics ?? false,
    });
    // Picks up a profile that was changed on another device.
    if (account)
        fetchAccount()
            .then(rememberAccount)
            .catch(() => undefined);
}

/** An iPhone that has not been unlocked since it started cannot read storage. */
function resumeOnceReadable(): Promise<void> {
    return resume().catch(() => void setTimeout(resumeOnceReadable, SECOND));
}

/** Resumes the stored account at launch, without waiting for the network. */
export function restoreSession(): Promise<void> {
    onSessionEnded((end) => {
        const { account, expired } = useSession.getState();
        if (end === 'account_deleted') void forgetAccount();
        // Once only: what follows the session calls the server, and is refused again.
        else if (account && !expired) useSession.setState({ expired: true });
    });
    onOtherTabWriteOf(ACCOUNT_KEY, followOtherTab);
    return resumeOnceReadable();
}
