import { startCrashReports } from './device/crashReports';
import { keepFilesOffline } from './device/offlineFiles';
import { restoreSession } from './features/account/session';
import { startPhotoCleanup } from './features/diary/deletedPhotos';
import { startInviteLinks } from './features/family/inviteLinks';
import { startHealthImport } from './features/healthPlatform/link';
import { startRecords } from './features/records';
import { startReminders } from './features/reminders';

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
