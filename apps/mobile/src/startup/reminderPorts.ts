import { showToast } from '@/components/ui';
import { reminderService } from '@/device/reminders';
import type { ReminderPayload } from '@/device/reminders/service';
import { markDoses } from '@/features/medications';
import { syncNow } from '@/features/records';
import { describeReminder, systemLabels } from '@/features/reminders/wording';
import { i18n } from '@/i18n';
import { deviceTimeZone } from '@/lib/timeZone';
import type {
    ActionOutcome,
    ReminderPorts,
    ReminderSession,
} from '@/reminders/ports';
import { useStage } from '@/stores/reminders';
import { patientIdOf, useSession } from '@/stores/session';
import { SECOND } from '@medication-reminder/core';
import { readReminderRecords } from './reminderRecords';

const LONGEST_CATCH_UP = 1.5 * SECOND;

function session(): ReminderSession {
    const current = useSession.getState();
    return {
        restored: current.restored,
        patientId: patientIdOf(current) ?? null,
        locked: current.locked || current.covered || !useStage.getState().shown,
    };
}

function announce(outcome: ActionOutcome, reminder: ReminderPayload): void {
    if (outcome === 'opened') useStage.setState({ tapped: reminder });
    else
        showToast(i18n.t(`reminders.outcome.${outcome}`), {
            failed: outcome !== 'snoozed',
        });
}

export const reminderPorts: ReminderPorts = {
    service: reminderService,
    now: () => new Date(),
    session,
    read: readReminderRecords,
    catchUp: () =>
        Promise.race([
            syncNow(),
            new Promise((resolve) => setTimeout(resolve, LONGEST_CATCH_UP)),
        ]),
    labels: systemLabels,
    timeZone: deviceTimeZone,
    describe: describeReminder,
    markDoses,
    announce,
};
