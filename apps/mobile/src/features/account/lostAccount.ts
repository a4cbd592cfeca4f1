import { apiWith } from '@/api/client';
import { ApiError } from '@/api/errors';
import { confirm } from '@/components/ui';
import { handOver } from '@/database/handOver';
import { photoStore } from '@/device/photos/store';
import { i18n } from '@/i18n';
import { fetchAccount, putProfile } from '@/services/account';
import { useRecordsState } from '@/stores/records';
import {
    profileInputSchema,
    type Account,
    type Profile,
    type Tokens,
} from '@medication-reminder/core';
import { wipeRecords } from '../records';
import { copyDeviceLinks } from '../settings/deviceLinks';
import { dropWipeNote, noteWipe } from './wipe';

// A restored backup lacks the accounts that were made after it. Their patients
// sign up again, and the records on their devices pass to the new accounts.

/** Why the server refuses the stored sign-in. `account_deleted` starts a wipe. */
function refusalOfStoredSignIn(): Promise<string | null> {
    return fetchAccount().then(
        () => null,
        (error: unknown) => {
            if (error instanceof ApiError && !error.isTemporary)
                return error.reason;
            throw error;
        },
    );
}

/** A family may share one number, so the patient is named. */
function confirmSamePerson(
    { displayName: name }: Profile,
    { identifier, profile }: Account,
): Promise<boolean> {
    const { t } = i18n;
    const lines = [
        t('account.lost.message', { name, identifier }),
        profile && t('account.lost.named', { name: profile.displayName }),
    ];
    return confirm({
        icon: 'folder-open',
        title: t('account.lost.title', { name }),
        message: lines.filter(Boolean).join('\n\n'),
        confirmLabel: t('account.lost.keep'),
        cancelLabel: t('account.lost.somebodyElse'),
    });
}

/** Spares the patient the setup, unless its medicines are no longer listed. */
async function enrolled(
    account: Account,
    old: Profile,
    tokens: Tokens,
): Promise<Account> {
    if (account.profile?.role === 'patient') return account;
    const input = profileInputSchema.parse({
        ...old,
        eligibilityConfirmed: true,
    });
    try {
        return {
            ...account,
            profile: await putProfile(input, apiWith(tokens)),
        };
    } catch (error) {
        if (error instanceof ApiError && !error.isTemporary) return account;
        throw error;
    }
}

/** Leaves the originals alone. A copy cut short is wiped at the next launch. */
async function copyDeviceData(from: string, to: string): Promise<void> {
    const store = useRecordsState.getState().open?.store;
    if (store?.accountId !== from) throw new ApiError(401, 'signed_out');
    await noteWipe(to);
    await wipeRecords(to);
    await copyDeviceLinks(to);
    for (const rowId of await photoStore.list(from)) {
        const uri = await photoStore.find({ accountId: from, rowId });
        if (uri) await photoStore.keep({ accountId: to, rowId }, uri);
    }
    await handOver(store, to);
    await dropWipeNote(to);
}

/**
 * Copies what the device holds of `held` to the account of `tokens`, and gives
 * that account. It does so only if that has the same verified number or
 * address, `held` was lost and not deleted, and the person says it is theirs.
 */
export async function inheritLostAccount(
    held: Account,
    tokens: Tokens,
): Promise<Account | 'deleted' | null> {
    if (held.profile?.role !== 'patient') return null;
    const account = await fetchAccount(apiWith(tokens));
    if (account.identifier !== held.identifier) return null;
    const refusal = await refusalOfStoredSignIn();
    if (refusal === 'account_deleted') return 'deleted';
    if (refusal !== 'signed_out') return null;
    if (!(await confirmSamePerson(held.profile, account))) return null;
    const heir = await enrolled(account, held.profile, tokens);
    await copyDeviceData(held.id, heir.id);
    return heir;
}
