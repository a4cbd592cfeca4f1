import {
    doseChannelId,
    payloadOf,
    toRequest,
    type ExpoNotifications,
} from './expoRequests';
import type { AndroidReminders, Hindrance, ReminderEvent } from './service';

/** What expo-notifications knows on Android, and does not hand on. */
export interface NativeAlarms {
    canScheduleExactAlarms(): boolean;
    /** The latest notifications, whether or not they are still on screen. */
    shownIdentifiers(): string[];
}

/** Android drops new ones once 50 are showing, and some phones sooner. */
export const KEPT_ON_SCREEN = 10;

/** `NotificationManager.INTERRUPTION_FILTER_*`, while Do Not Disturb is on. */
const FILTER = { priority: 2, none: 3, alarms: 4 };

/** Without `native`, it warns of late alarms and would rather show a dose twice than never. */
export class AndroidAlarms implements AndroidReminders {
    ringsWhenSilent = true;

    constructor(
        private readonly expo: ExpoNotifications,
        private readonly native: NativeAlarms | null,
    ) {}

    get channelId(): string {
        return doseChannelId(this.ringsWhenSilent);
    }

    areExact(): boolean {
        return this.native?.canScheduleExactAlarms() ?? false;
    }

    async hindrances(): Promise<Hindrance[]> {
        const found: Hindrance[] = [];
        if (await this.isHeldBack()) found.push('doNotDisturb');
        if (!this.areExact()) found.push('lateAlarms');
        return found;
    }

    async shownIds(): Promise<Set<string>> {
        const onScreen = await this.expo.getPresentedNotificationsAsync();
        return new Set([
            ...onScreen.map(({ request }) => request.identifier),
            ...(this.native?.shownIdentifiers() ?? []),
        ]);
    }

    async showNow(event: ReminderEvent): Promise<void> {
        const { channelId } = this;
        await this.expo.scheduleNotificationAsync({
            ...toRequest(this.expo, event, channelId),
            trigger: { channelId },
        });
        // Its own alarm may only be late.
        await this.expo.cancelScheduledNotificationAsync(event.id);
    }

    /** The native code does the same as each one is shown. */
    async keepNewest(): Promise<void> {
        const older = (await this.expo.getPresentedNotificationsAsync())
            .filter(({ request }) => payloadOf(request))
            .sort((a, b) => b.date - a.date)
            .slice(KEPT_ON_SCREEN);
        for (const { request } of older)
            await this.expo.dismissNotificationAsync(request.identifier);
    }

    private async isHeldBack(): Promise<boolean> {
        const { android } = await this.expo.getPermissionsAsync();
        switch (android?.interruptionFilter) {
            case FILTER.none:
                return true;
            case FILTER.alarms:
                return !this.ringsWhenSilent;
            case FILTER.priority: {
                const channel = await this.expo.getNotificationChannelAsync(
                    this.channelId,
                );
                // Alarms pass unless the patient has barred them, which no app can see.
                return !this.ringsWhenSilent && !channel?.bypassDnd;
            }
            default:
                return false;
        }
    }
}
