import { startHealthImport } from './healthImport';
import { startPhotoCleanup } from './photoCleanup';
import { startRecords } from './records';
import { startReminders } from './reminders';

/** All that follows a patient's records. A browser fetches it when it is needed. */
export function startEngines(): void {
    startRecords();
    startReminders();
    startPhotoCleanup();
    startHealthImport();
}
