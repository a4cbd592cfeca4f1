import { confirm } from '@/components/ui';
import { photoStore } from '@/device/photos/store';
import { i18n } from '@/i18n';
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
    const loses = count > 0 || hasPhotos;
    const lines = [
        count > 0 && t('settings.signOut.unsynced', { count }),
        hasPhotos && t('settings.signOut.photos'),
        profile?.role === 'patient' && t('settings.signOut.reminders'),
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
