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

interface Stage {
    /** The patient's screens are up, so a mark and its undo can be seen. */
    shown: boolean;
    /** A notification that was tapped, and whose screen is yet to open. */
    tapped: ReminderPayload | null;
}

export const useStage = create<Stage>(() => ({ shown: false, tapped: null }));

function session(): ReminderSession {
    const current = useSession.getState();
    return {
        restored: current.restored,
        patientId: patientIdOf(current) ?? null,
        locked: current.locked || !useStage.getState().shown,
    };
}

function announce(outcome: ActionOutcome, reminder: ReminderPayload): void {
    if (outcome === 'opened') useStage.setState({ tapped: reminder });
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
