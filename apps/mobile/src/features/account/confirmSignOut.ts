import { confirm } from '@/components/ui';
import { photoStore } from '@/device/photos/store';
import { i18n } from '@/i18n';
import { useSession } from '@/stores/session';
import type { Account } from '@medication-reminder/core';
import { syncNow } from '../records';
import { holdsRecordsOf } from './wipe';

/** Tries to sync, then names what signing out would lose, and asks. */
export async function confirmSignOut({
    id,
    profile,
}: Account): Promise<boolean> {
    const { t } = i18n;
    const { waiting, refused, failing } = await syncNow();
    const count = waiting.length + refused.length;
    const hasPhotos = (await photoStore.list(id).catch(() => [])).length > 0;
    const isPatient = profile?.role === 'patient';
    // A restore may have lost what this device holds, and only a sync tells.
    const { expired } = useSession.getState();
    const isUnchecked = isPatient && (expired || failing);
    // Those of a lost account, which wait for the new one to be set up.
    const isStranded = !isPatient && (await holdsRecordsOf(id));
    const loses = count > 0 || hasPhotos || isUnchecked || isStranded;
    const lines = [
        count > 0 && t('account.signOut.unsynced', { count }),
        isStranded && t('account.signOut.stranded'),
        hasPhotos && t('account.signOut.photos'),
        isUnchecked &&
            t(`account.signOut.${expired ? 'unchecked' : 'unreached'}`),
        isPatient && !isUnchecked && t('account.signOut.reminders'),
    ];
    return confirm({
        icon: loses ? 'warning' : 'log-out-outline',
        tone: loses ? 'danger' : 'neutral',
        title: profile
            ? t('account.signOut.named', { name: profile.displayName })
            : t('account.signOut.unnamed'),
        message: lines.filter(Boolean).join('\n\n'),
        confirmLabel: t(
            loses ? 'account.signOut.anyway' : 'account.signOut.action',
        ),
        cancelLabel: t('account.signOut.stay'),
        destructive: true,
    });
}
