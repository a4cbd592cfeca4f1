import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK = 'top-up-reminders';
const EVERY_MINUTES = 60;

/**
 * Runs `work` now and then while the app is closed, as the system sees fit.
 * Call it as the bundle loads, since no screen mounts for such a run.
 */
export function runInBackground(work: () => Promise<boolean>): void {
    defineTask(TASK, async () =>
        (await work())
            ? BackgroundTaskResult.Success
            : BackgroundTaskResult.Failed,
    );
    // Where the system refuses, the renew notice still comes before any silence.
    registerTaskAsync(TASK, { minimumInterval: EVERY_MINUTES }).catch(
        () => undefined,
    );
}
