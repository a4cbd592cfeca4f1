import { UNLOCK_TRIES, useTriesLeft } from '@/features/lock/biometrics';
import { useDeviceLinks } from '@/features/settings/deviceLinks';
import { useSession } from '@/stores/session';
import { MINUTE } from '@medication-reminder/core';
import { AppState } from 'react-native';

/** Time enough to take a photo, measure or answer a message. */
const GRACE = 5 * MINUTE;

/** Locks the app again when it is returned to after a while. */
export function startLock(): void {
    let leftAt: number | undefined;
    AppState.addEventListener('change', (state) => {
        // Face ID and Control Centre only make the app inactive.
        if (state === 'background') leftAt ??= Date.now();
        if (state !== 'active' || leftAt === undefined) return;
        const away = Date.now() - leftAt;
        leftAt = undefined;
        // A clock that was set back says nothing of how long it has been.
        if (away >= 0 && away < GRACE) return;
        const { account, locked } = useSession.getState();
        if (account && !locked && useDeviceLinks.getState().biometrics)
            useSession.setState({ covered: true });
    });
    useSession.subscribe(({ locked, covered }) => {
        if (!locked && !covered) useTriesLeft.setState(UNLOCK_TRIES);
    });
}
