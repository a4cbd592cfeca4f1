import { startCrashReports } from '@/device/crashReports';
import { restoreSession } from '@/features/account/session';
import { startAfterPage } from './afterPage';
import { startInviteLinks } from './inviteLinks';
import { startLock } from './lock';
import { startWebApp } from './webApp';

/** Starts what runs without a screen, also when the system wakes the app. */
export function launch(): void {
    void startCrashReports();
    startWebApp();
    startLock();
    startAfterPage();
    startInviteLinks();
    void restoreSession();
}
