import { keepInviteCode, watchInviteLinks } from '@/device/inviteLinks';
import {
    enterInviteCode,
    usePendingInvite,
} from '@/features/sharedWithMe/pendingInvite';
import { navigationRef } from '@/lib/navigationRef';

let wasOnJoin = false;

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
