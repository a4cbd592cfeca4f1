import { askToKeepStorage } from '@/device/lastingStorage';
import { keepFilesOffline } from '@/device/offlineFiles';
import { navigationRef } from '@/lib/navigationRef';
import { useSession } from '@/stores/session';

/** Every other screen may be a form, or a step of one. */
function isOnFirstScreen(): boolean {
    if (!navigationRef.isReady()) return true;
    const routes = navigationRef.getRootState()?.routes ?? [];
    return routes.every(({ name }) => name === 'Tabs' || name === 'Welcome');
}

/** Has a browser keep the app's files, and the records of whoever signs in. */
export function startWebApp(): void {
    keepFilesOffline(isOnFirstScreen);
    useSession.subscribe(({ account }, before) => {
        // Not earlier, since Firefox puts the question to the person.
        if (account && !before.account) askToKeepStorage();
    });
}
