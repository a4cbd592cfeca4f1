import { showToast } from '@/components/ui';
import { reminderService } from '@/device/reminders';
import { isAllowed } from '@/device/reminders/service';
import {
    openSystemPage,
    systemPages,
    type SystemPage,
} from '@/device/reminders/systemPages';
import { i18n } from '@/i18n';
import { reasonText } from '@/i18n/reasons';
import { deviceTimeZone } from '@/lib/timeZone';
import type { Saved } from '@/reminders/deviceState';
import { engine } from '@/stores/reminders';
import { MINUTE, toWallClock } from '@medication-reminder/core';

/** Only Android lets an app sound through silent mode. */
export const canRingWhenSilent: boolean = reminderService.android !== undefined;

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
    // A permission that was withdrawn there has taken the alarms with it.
    reminderService.rearm();
    await engine.rebuild();
}

/** Takes whichever steps stand between this device and its reminders. */
export async function turnOnReminders(): Promise<void> {
    const { permission } = engine.status.getState();
    // A browser asks only while the press is fresh, so this comes first.
    if (permission === 'undetermined') await askPermission();
    await choose({ enabled: true });
    if (permission === 'denied') await visitSystemPage('notifications');
}

/**
 * On a whole minute, one or two ahead: time to lock the phone, and to see whether
 * it is late. Android is punctual with any alarm that is only seconds away.
 */
export async function sendTestReminder(): Promise<void> {
    const at = new Date((Math.ceil(Date.now() / MINUTE) + 1) * MINUTE);
    await choose({ testAt: at.toISOString() });
    const { time } = toWallClock(at, deviceTimeZone());
    const sent = systemPages.length > 0 ? 'testSentOnPhone' : 'testSent';
    if (!engine.status.getState().failed)
        showToast(i18n.t(`reminders.check.${sent}`, { time }));
}

/** Android would ring late, until the patient allows exact alarms. */
export function wouldRingLate(): boolean {
    return engine.status.getState().hindrances.includes('lateAlarms');
}

export function retryReminders(): Promise<void> {
    return engine.rebuild();
}
