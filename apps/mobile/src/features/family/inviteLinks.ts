import { keepInviteCode, watchInviteLinks } from '@/device/inviteLinks';
import { navigationRef } from '@/lib/navigationRef';
import { INVITE_CODE_LENGTH, tidyInviteCode } from '@medication-reminder/core';
import { usePendingInvite } from './pendingInvite';

let wasOnJoin = false;

export function enterInviteCode(typed: string): void {
    const code = tidyInviteCode(typed).slice(0, INVITE_CODE_LENGTH);
    usePendingInvite.setState({ code });
}

/** Opens the join screen once the guards allow. Leaving it drops the code. */
function followPendingInvite(): void {
    const canJoin =
        navigationRef.isReady() &&
        navigationRef.getRootState()?.routeNames.includes('Join');
    const isOnJoin =
        !!canJoin && navigationRef.getCurrentRoute()?.name === 'Join';
    const hasLeft = wasOnJoin && !isOnJoin;
    wasOnJoin = isOnJoin;
    if (!canJoin || isOnJoin) return;
    if (hasLeft) usePendingInvite.setState({ code: null });
    else if (usePendingInvite.getState().code !== null)
        navigationRef.navigate('Join');
}

export function startInviteLinks(): void {
    usePendingInvite.subscribe(({ code }) => {
        keepInviteCode(code);
        followPendingInvite();
    });
    navigationRef.addListener('ready', followPendingInvite);
    navigationRef.addListener('state', followPendingInvite);
    watchInviteLinks(enterInviteCode);
}
