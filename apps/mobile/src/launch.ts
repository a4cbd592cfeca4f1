import { restoreSession } from './features/account/session';

/** Starts what runs without a screen, also when the system wakes the app. */
export function launch(): void {
    void restoreSession();
}
