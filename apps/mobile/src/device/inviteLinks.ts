import { codeInInviteLink } from '@medication-reminder/core';
import { Linking } from 'react-native';

/** Hears the code of the link that launched the app, and of each later one. */
export function watchInviteLinks(onCode: (code: string) => void): void {
    const read = (url?: string | null): void => {
        const code = codeInInviteLink(url ?? '');
        if (code) onCode(code);
    };
    Linking.getInitialURL().then(read, () => undefined);
    Linking.addEventListener('url', ({ url }) => read(url));
}

/** Only a browser needs to: a phone keeps the app in memory during sign-up. */
export function keepInviteCode(_code: string | null): void {}

/** Set only in Android's browsers. */
export const openInviteInApp:
    ((code: string, androidAppId: string) => void) | undefined = undefined;
