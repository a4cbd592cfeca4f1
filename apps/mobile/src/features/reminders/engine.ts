import { showToast } from '@/components/ui';
import { reminderService } from '@/device/reminders';
import type { ReminderPayload } from '@/device/reminders/service';
import { markDoses } from '@/features/medications';
import { patientIdOf } from '@/features/records/lifecycle';
import { i18n } from '@/i18n';
import { deviceTimeZone } from '@/lib/timeZone';
import { ReminderEngine } from '@/reminders/engine';
import type { ActionOutcome, ReminderSession } from '@/reminders/ports';
import { useSession } from '@/stores/session';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { readReminderRecords } from './readRecords';
import { describeReminder, systemLabels } from './wording';

/** A notification was tapped, and its screen is yet to be shown. */
export const useTappedReminder = create<{ tapped: ReminderPayload | null }>(
    () => ({ tapped: null }),
);

function session(): ReminderSession {
    const current = useSession.getState();
    return { ...current, patientId: patientIdOf(current) ?? null };
}

function announce(outcome: ActionOutcome, reminder: ReminderPayload): void {
    if (outcome === 'opened') useTappedReminder.setState({ tapped: reminder });
    else
        showToast(i18n.t(`reminders.outcome.${outcome}`), {
            failed: outcome !== 'snoozed',
        });
}

export const engine = new ReminderEngine({
    service: reminderService,
    storage: AsyncStorage,
    now: () => new Date(),
    session,
    read: readReminderRecords,
    labels: systemLabels,
    timeZone: deviceTimeZone,
    describe: describeReminder,
    markDoses,
    announce,
});
