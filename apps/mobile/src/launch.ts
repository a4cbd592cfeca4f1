import { restoreSession } from './features/account/session';
import { startRecords } from './features/records';

/** Starts what runs without a screen, also when the system wakes the app. */
export function launch(): void {
    startRecords();
    void restoreSession();
}
