import type * as Expo from 'expo-notifications';
import {
    DOSE_BUTTONS,
    payloadSchema,
    type ReminderEvent,
    type ReminderLabels,
    type ReminderPayload,
} from './service';

export type ExpoNotifications = typeof Expo;

export const DOSE_CHANNEL = 'doses';
const NOTICE_CHANNEL = 'notices';
const DOSE_CATEGORY = 'dose';

export function toRequest(
    expo: ExpoNotifications,
    { title, body, ...payload }: ReminderEvent,
): Expo.NotificationRequestInput {
    const hasDoses = payload.doseIds.length > 0;
    // A test must travel the same way as a dose, or it proves nothing.
    const likeDose = hasDoses || payload.kind === 'test';
    return {
        identifier: payload.id,
        content: {
            title,
            body,
            // As text, so that neither system can reorder or retype it.
            data: { reminder: JSON.stringify(payload) },
            sound: 'default',
            interruptionLevel:
                payload.kind === 'refill' ? 'active' : 'timeSensitive',
            ...(hasDoses && { categoryIdentifier: DOSE_CATEGORY }),
        },
        trigger: {
            type: expo.SchedulableTriggerInputTypes.DATE,
            date: new Date(payload.at),
            channelId: likeDose ? DOSE_CHANNEL : NOTICE_CHANNEL,
        },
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
): Promise<void> {
    await expo.setNotificationChannelAsync(DOSE_CHANNEL, {
        name: labels.doseChannel,
        importance: expo.AndroidImportance.MAX,
        enableVibrate: true,
        vibrationPattern: [0, 600, 300, 600, 300, 600],
    });
    await expo.setNotificationChannelAsync(NOTICE_CHANNEL, {
        name: labels.noticeChannel,
        importance: expo.AndroidImportance.HIGH,
    });
}
