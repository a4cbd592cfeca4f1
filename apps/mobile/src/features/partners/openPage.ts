import { showToast } from '@/components/ui';
import { i18n } from '@/i18n';
import { isHttpsPage } from '@medication-reminder/core';
import { openBrowserAsync } from 'expo-web-browser';

/** Opens a page that content links to, if it is an https one. */
export async function openPage(url: string): Promise<void> {
    const opened =
        isHttpsPage(url) && (await openBrowserAsync(url).catch(() => false));
    if (!opened) showToast(i18n.t('partners.notOpened'), { failed: true });
}
