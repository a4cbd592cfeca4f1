import { startCrashReports } from '@/device/crashReports';
import { restoreSession } from '@/features/account/session';
import { startHealthImport } from './healthImport';
import { startInviteLinks } from './inviteLinks';
import { startLock } from './lock';
import { startPhotoCleanup } from './photoCleanup';
import { startRecords } from './records';
import { startReminders } from './reminders';
import { startWebApp } from './webApp';

/** Starts what runs without a screen, also when the system wakes the app. */
export function launch(): void {
    void startCrashReports();
    startWebApp();
    startLock();
    startRecords();
    startReminders();
    startPhotoCleanup();
    startInviteLinks();
    startHealthImport();
    void restoreSession();
}
