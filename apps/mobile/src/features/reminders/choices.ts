import { showToast } from '@/components/ui';
import { reminderService } from '@/device/reminders';
import { isAllowed } from '@/device/reminders/service';
import {
    openSystemPage,
    type SystemPage,
} from '@/device/reminders/systemPages';
import { i18n } from '@/i18n';
import { reasonText } from '@/i18n/reasons';
import type { Saved } from '@/reminders/deviceState';
import { engine } from '@/stores/reminders';
import { SECOND } from '@medication-reminder/core';

const TEST_DELAY = 5 * SECOND;

export async function choose(changes: Partial<Saved>): Promise<void> {
    if (!(await engine.choose(changes)))
        showToast(reasonText('not_saved'), { failed: true });
}

export async function askPermission(): Promise<boolean> {
    await reminderService.requestPermission();
    await engine.rebuild();
    return isAllowed(engine.status.getState().permission);
}

export async function visitSystemPage(page: SystemPage): Promise<void> {
    await openSystemPage(page);
    // An alarm stays as inexact as it was set, and the grant cannot be read.
    reminderService.rearm();
    await choose(page === 'exactAlarms' ? { exactAlarmsSeen: true } : {});
}

/** Takes whichever steps stand between this device and its reminders. */
export async function turnOnReminders(): Promise<void> {
    const { permission } = engine.status.getState();
    // A browser asks only while the press is fresh, so this comes first.
    if (permission === 'undetermined') await askPermission();
    await choose({ enabled: true });
    if (permission === 'denied') await visitSystemPage('notifications');
}

export async function sendTestReminder(): Promise<void> {
    await choose({ testAt: new Date(Date.now() + TEST_DELAY).toISOString() });
    if (!engine.status.getState().failed)
        showToast(i18n.t('reminders.check.testSent'));
}

export function retryReminders(): Promise<void> {
    return engine.rebuild();
}
