import { showToast } from '@/components/ui';
import { i18n } from '@/i18n';
import { serverUrl } from '@/lib/serverUrl';
import { formatInviteCode, inviteLink } from '@medication-reminder/core';
import { setStringAsync } from 'expo-clipboard';
import { Share } from 'react-native';

export const linkFor = (code: string): string => inviteLink(serverUrl, code);

export async function copyText(text: string, done: string): Promise<void> {
    const copied = await setStringAsync(text).catch(() => false);
    showToast(copied ? done : i18n.t('sharing.code.copyFailed'), {
        failed: !copied,
    });
}

/** Opens the share sheet. A browser without one copies the message instead. */
export async function sendInvite(code: string): Promise<void> {
    const message = i18n.t('sharing.code.message', {
        code: formatInviteCode(code),
        link: linkFor(code),
    });
    try {
        await Share.share({ message });
    } catch (error) {
        const dismissed = (error as Error).name === 'AbortError';
        if (!dismissed)
            await copyText(message, i18n.t('sharing.code.messageCopied'));
    }
}
