import { confirm } from '@/components/ui';
import { photoStore } from '@/device/photos/store';
import { i18n } from '@/i18n';
import { useSession } from '@/stores/session';
import type { Account } from '@medication-reminder/core';
import { syncNow } from '../records';

/** Tries to sync, then names what signing out would lose, and asks. */
export async function confirmSignOut({
    id,
    profile,
}: Account): Promise<boolean> {
    const { t } = i18n;
    const { waiting, refused } = await syncNow();
    const count = waiting.length + refused.length;
    const hasPhotos = await photoStore.hasAny(id).catch(() => false);
    const isPatient = profile?.role === 'patient';
    // A restore ends every sign-in, and may have lost what this device holds.
    const isUnchecked = isPatient && useSession.getState().expired;
    const loses = count > 0 || hasPhotos || isUnchecked;
    const lines = [
        count > 0 && t('settings.signOut.unsynced', { count }),
        hasPhotos && t('settings.signOut.photos'),
        isUnchecked && t('settings.signOut.unchecked'),
        isPatient && !isUnchecked && t('settings.signOut.reminders'),
    ];
    return confirm({
        icon: loses ? 'warning' : 'log-out-outline',
        tone: loses ? 'danger' : 'neutral',
        title: profile
            ? t('settings.signOut.named', { name: profile.displayName })
            : t('settings.signOut.unnamed'),
        message: lines.filter(Boolean).join('\n\n'),
        confirmLabel: t(
            loses ? 'settings.signOut.anyway' : 'settings.signOut.action',
        ),
        cancelLabel: t('settings.signOut.stay'),
        destructive: true,
    });
}
