import { isAboutSupply } from '@medication-reminder/core';
import type * as Expo from 'expo-notifications';
import {
    DOSE_BUTTONS,
    payloadSchema,
    type ReminderEvent,
    type ReminderLabels,
    type ReminderPayload,
} from './service';

export type ExpoNotifications = typeof Expo;

const NOTICE_CHANNEL = 'notices';
const DOSE_CATEGORY = 'dose';

/** A channel's sound is fixed once it is made, so each way of ringing has its own. */
export function doseChannelId(ringsWhenSilent: boolean): string {
    return ringsWhenSilent ? 'dose-alarms' : 'doses';
}

export function toRequest(
    expo: ExpoNotifications,
    event: ReminderEvent,
    doseChannel?: string,
): Expo.NotificationRequestInput {
    const { id, accountId, kind, at, dueAt, doseIds, monthly, title, body } =
        event;
    const hasDoses = doseIds.length > 0;
    // A test must travel the same way as a dose, or it proves nothing.
    const likeDose = hasDoses || kind === 'test';
    const channelId = likeDose ? doseChannel : NOTICE_CHANNEL;
    const { DATE, MONTHLY } = expo.SchedulableTriggerInputTypes;
    return {
        identifier: id,
        content: {
            title,
            body,
            // As text, so that neither system can reorder or retype it. It holds
            // what the trigger does too, so that a change to that is noticed.
            data: {
                reminder: JSON.stringify({
                    id,
                    accountId,
                    kind,
                    at,
                    dueAt,
                    doseIds,
                    monthly,
                    channelId,
                }),
            },
            sound: 'default',
            interruptionLevel: isAboutSupply(kind) ? 'active' : 'timeSensitive',
            ...(hasDoses && { categoryIdentifier: DOSE_CATEGORY }),
        },
        trigger: monthly
            ? { type: MONTHLY, ...monthly, minute: 0, channelId }
            : { type: DATE, date: new Date(at), channelId },
    };
}

/** Shown at once and without a sound, in the place of the one that has its id. */
export function toQuietRequest(
    expo: ExpoNotifications,
    event: ReminderEvent,
    doseChannel?: string,
): Expo.NotificationRequestInput {
    const { identifier, content } = toRequest(expo, event, doseChannel);
    return {
        identifier,
        content: {
            ...content,
            data: { ...content.data, quiet: true },
            sound: false,
            interruptionLevel: 'passive',
        },
        trigger: doseChannel ? { channelId: doseChannel } : null,
    };
}

export function payloadOf({
    content,
}: Expo.NotificationRequest): ReminderPayload | undefined {
    try {
        return payloadSchema.parse(JSON.parse(String(content.data?.reminder)));
    } catch {
        return undefined;
    }
}

export function isSameRequest(
    wanted: Expo.NotificationRequestInput,
    pending: Expo.NotificationRequest | undefined,
): boolean {
    return (
        pending !== undefined &&
        pending.content.title === wanted.content.title &&
        pending.content.body === wanted.content.body &&
        pending.content.data?.reminder === wanted.content.data?.reminder
    );
}

export async function setButtons(
    expo: ExpoNotifications,
    labels: ReminderLabels,
): Promise<void> {
    await expo.setNotificationCategoryAsync(
        DOSE_CATEGORY,
        DOSE_BUTTONS.map((identifier) => ({
            identifier,
            buttonTitle: labels[identifier],
            // With the app killed, iOS can lose an action that does not open it.
            options: { opensAppToForeground: true },
        })),
    );
}

export async function setChannels(
    expo: ExpoNotifications,
    labels: ReminderLabels,
    ringsWhenSilent: boolean,
): Promise<void> {
    await expo.setNotificationChannelAsync(doseChannelId(ringsWhenSilent), {
        name: ringsWhenSilent ? labels.alarmChannel : labels.doseChannel,
        // The alarm stream passes silent mode, and as a rule Do Not Disturb.
        ...(ringsWhenSilent && {
            audioAttributes: { usage: expo.AndroidAudioUsage.ALARM },
        }),
        importance: expo.AndroidImportance.MAX,
        enableVibrate: true,
        vibrationPattern: [0, 600, 300, 600, 300, 600],
    });
    await expo.setNotificationChannelAsync(NOTICE_CHANNEL, {
        name: labels.noticeChannel,
        importance: expo.AndroidImportance.HIGH,
    });
}
