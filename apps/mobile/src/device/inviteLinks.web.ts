import { codeInInviteLink, JOIN_PATH } from '@medication-reminder/core';

const KEPT = 'invite';
const JOIN_IN_APP = `medication-reminder:/${JOIN_PATH}`;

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

export const openInviteInApp = /Android|iPhone|iPad/.test(navigator.userAgent)
    ? (code: string): void => location.assign(`${JOIN_IN_APP}#${code}`)
    : undefined;
