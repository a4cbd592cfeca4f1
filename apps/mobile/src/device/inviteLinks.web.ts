import { codeInInviteLink, JOIN_PATH } from '@medication-reminder/core';

const KEPT = 'invite';

function takeFromAddress(): string | undefined {
    const code = codeInInviteLink(location.href);
    // Out of the address bar, so that it is not bookmarked or passed on.
    if (code) history.replaceState(history.state, '', location.pathname);
    return code;
}

export function watchInviteLinks(onCode: (code: string) => void): void {
    const first = takeFromAddress() ?? sessionStorage.getItem(KEPT);
    if (first) onCode(first);
    window.addEventListener('popstate', () => {
        const code = takeFromAddress();
        if (code) onCode(code);
    });
}

/** A phone's browser may reload the tab while its user reads the SMS code. */
export function keepInviteCode(code: string | null): void {
    if (code) sessionStorage.setItem(KEPT, code);
    else sessionStorage.removeItem(KEPT);
}

/**
 * An intent opens the app, or else its page in the store. iOS has no such
 * address: there the link itself opens an installed app.
 */
export const openInviteInApp = navigator.userAgent.includes('Android')
    ? (code: string, androidAppId: string): void =>
          location.assign(
              `intent://${location.host}${JOIN_PATH}#${encodeURIComponent(code)}#Intent;scheme=https;package=${androidAppId};end`,
          )
    : undefined;
