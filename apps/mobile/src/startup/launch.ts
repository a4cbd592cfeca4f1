import { startCrashReports } from '@/device/crashReports';
import { keepFilesOffline } from '@/device/offlineFiles';
import { restoreSession } from '@/features/account/session';
import { startHealthImport } from './healthImport';
import { startInviteLinks } from './inviteLinks';
import { startPhotoCleanup } from './photoCleanup';
import { startRecords } from './records';
import { startReminders } from './reminders';

/** Starts what runs without a screen, also when the system wakes the app. */
export function launch(): void {
    void startCrashReports();
    keepFilesOffline();
    startRecords();
    startReminders();
    startPhotoCleanup();
    startInviteLinks();
    startHealthImport();
    void restoreSession();
}
