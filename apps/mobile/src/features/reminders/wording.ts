import type { ReminderLabels } from '@/device/reminders/service';
import { measuredThen } from '@/features/measuring/words';
import { medicineNameOf } from '@/features/medications';
import { currentLanguage, i18n } from '@/i18n';
import { formatDate } from '@/i18n/dates';
import type { ReminderRecords, Wording } from '@/reminders/ports';
import { planAt, toWallClock, type Reminder } from '@medication-reminder/core';
import { visitTimeText } from '../visits/visitClock';
import { doseLines, doseTitle } from './doseWording';

export function systemLabels(): ReminderLabels {
    return {
        ...i18n.t('reminders.buttons', { returnObjects: true }),
        doseChannel: i18n.t('reminders.channels.doses'),
        alarmChannel: i18n.t('reminders.channels.alarms'),
        noticeChannel: i18n.t('reminders.channels.notices'),
    };
}

function nameOf(
    { plans }: ReminderRecords,
    planId: string | undefined,
    at: string,
): string {
    const plan = plans.find(({ id }) => id === planId);
    return plan
        ? medicineNameOf(planAt(plan, at), currentLanguage())
        : i18n.t('reminders.notification.someMedicine');
}

function bodyOf(
    reminder: Reminder,
    records: ReminderRecords,
    options: Parameters<Wording>[2],
): string {
    const { kind, dueAt, subjectId } = reminder;
    const { showNames, timeZone } = options;
    // Never "today": the text is written weeks ahead, and may be read days late.
    const due = toWallClock(dueAt, timeZone);
    const date = formatDate(due.date);
    const when = `${date} ${due.time}`;
    switch (kind) {
        case 'test':
            return i18n.t('reminders.notification.testBody', {
                time: due.time,
            });
        case 'update':
            return i18n.t('reminders.notification.updateBody');
        case 'stay':
            return i18n.t('reminders.notification.stayBody');
        case 'measure':
            return showNames
                ? `${when} · ${measuredThen(records.measuring, dueAt)}`
                : when;
        case 'renew':
        case 'lapsed':
            return i18n.t('reminders.notification.renewBody', { when });
        case 'pickUp':
        case 'pickUpSoon':
            return i18n.t('pickUps.notification', { date });
        case 'refill': {
            const medicine = nameOf(
                records,
                showNames ? subjectId : undefined,
                dueAt,
            );
            return i18n.t('reminders.notification.refillBody', {
                medicine,
                date,
            });
        }
        case 'visit': {
            const visit = records.visits.find(({ id }) => id === subjectId);
            if (!visit) return when;
            const at = visitTimeText(visit, timeZone, (zone) => {
                const { date, time } = toWallClock(dueAt, zone);
                return `${formatDate(date)} ${time}`;
            });
            return showNames
                ? `${at} · ${visit.hospital} ${visit.department}`.trim()
                : at;
        }
        default:
            return [
                `${when} · ${i18n.t('reminders.notification.doseCount', { count: reminder.doses.length })}`,
                ...doseLines(reminder, records, options),
            ].join('\n');
    }
}

export const describeReminder: Wording = (reminder, records, options) => ({
    title:
        reminder.kind === 'dose'
            ? doseTitle(reminder, records, options)
            : i18n.t(`reminders.notification.${reminder.kind}`),
    body: bodyOf(reminder, records, options),
});
