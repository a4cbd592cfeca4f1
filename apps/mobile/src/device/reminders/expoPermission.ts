import type { ExpoNotifications } from './expoRequests';
import type { ReminderPermission } from './service';

/** What the system will do with a dose's reminder. */
export async function readPermission(
    expo: ExpoNotifications,
    doseChannel?: string,
): Promise<ReminderPermission> {
    const { granted, canAskAgain, ios } = await expo.getPermissionsAsync();
    if (!granted) return canAskAgain ? 'undetermined' : 'denied';
    if (ios) return ios.allowsSound === false ? 'muted' : 'granted';

    // On Android one long press on a notification can silence or block its channel.
    const channel =
        doseChannel && (await expo.getNotificationChannelAsync(doseChannel));
    if (!channel) return 'granted';
    const { NONE, DEFAULT } = expo.AndroidImportance;
    if (channel.importance === NONE) return 'denied';
    const isNoticed =
        channel.importance >= DEFAULT &&
        (channel.sound || channel.enableVibrate);
    return isNoticed ? 'granted' : 'muted';
}
