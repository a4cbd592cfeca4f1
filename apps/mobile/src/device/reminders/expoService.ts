import { MISSED_AFTER, REMINDER_CAPACITY } from '@medication-reminder/core';
import type {
    NotificationRequest,
    NotificationResponse,
} from 'expo-notifications';
import { AndroidAlarms, type NativeAlarms } from './androidAlarms';
import { readPermission } from './expoPermission';
import {
    isSameRequest,
    payloadOf,
    setButtons,
    setChannels,
    toQuietRequest,
    toRequest,
    type ExpoNotifications,
} from './expoRequests';
import {
    DOSE_BUTTONS,
    isAllowed,
    isSettled,
    type ReminderAction,
    type ReminderEvent,
    type ReminderLabels,
    type ReminderPermission,
    type ReminderService,
    type Reword,
} from './service';

export class ExpoReminderService implements ReminderService {
    readonly capacity: number;
    readonly android: AndroidAlarms | undefined;
    private labels = '';
    /**
     * Android lists the library's own record, not its alarms. A force stop or a
     * withdrawn permission clears only the alarms, so each launch sets them all.
     */
    private armed = false;
    /** An alarm stays as inexact as it was set. */
    private setExactly: boolean | undefined;
    /** The ids last scheduled, which spares reading hundreds of payloads back. */
    private wanted = new Set<string>();

    constructor(
        private readonly expo: ExpoNotifications,
        platform: keyof typeof REMINDER_CAPACITY,
        private readonly now: () => Date,
        native: NativeAlarms | null,
    ) {
        this.capacity = REMINDER_CAPACITY[platform];
        this.android =
            platform === 'android'
                ? new AndroidAlarms(expo, native)
                : undefined;
        // Without a handler, nothing shows while the app is open.
        expo.setNotificationHandler({
            handleNotification: async ({ request: { content } }) => ({
                shouldShowBanner: !content.data?.quiet,
                shouldShowList: true,
                shouldPlaySound: !content.data?.quiet,
                shouldSetBadge: false,
            }),
        });
    }

    async setLabels(labels: ReminderLabels): Promise<void> {
        const { android } = this;
        const wanted = JSON.stringify([labels, android?.channelId]);
        if (wanted === this.labels) return;
        await setButtons(this.expo, labels);
        if (android)
            await setChannels(this.expo, labels, android.ringsWhenSilent);
        this.labels = wanted;
    }

    async schedule(
        events: readonly ReminderEvent[],
    ): Promise<ReminderPermission> {
        const listed = await this.expo.getAllScheduledNotificationsAsync();
        const pending = new Map(listed.map((one) => [one.identifier, one]));
        this.wanted = new Set(events.map(({ id }) => id));
        // Removals come first, because iOS drops whatever exceeds its limit.
        for (const [id, request] of pending)
            if (!this.wanted.has(id) && !this.isAboutToRing(request))
                await this.expo.cancelScheduledNotificationAsync(id);

        const { android } = this;
        const areExact = android?.areExact();
        const trustList =
            !android || (this.armed && areExact === this.setExactly);
        this.armed = true;
        this.setExactly = areExact;
        const failures: unknown[] = [];
        for (const event of events) {
            const request = toRequest(this.expo, event, android?.channelId);
            const inPlace =
                trustList && isSameRequest(request, pending.get(event.id));
            if (!inPlace && new Date(event.at) > this.now())
                await this.expo
                    .scheduleNotificationAsync(request)
                    .catch((failure: unknown) => failures.push(failure));
        }
        if (failures.length > 0) this.rearm();

        const permission = await readPermission(this.expo, android?.channelId);
        // Without permission iOS may refuse each request, which is no fault.
        if (failures.length > 0 && isAllowed(permission)) throw failures[0];
        return permission;
    }

    async withdraw(
        isOpen: (doseId: string) => boolean,
        reword: Reword,
    ): Promise<void> {
        for (const late of await this.expo.getAllScheduledNotificationsAsync())
            if (
                this.isAboutToRing(late) &&
                !payloadOf(late)?.doseIds.every(isOpen)
            )
                await this.expo.cancelScheduledNotificationAsync(
                    late.identifier,
                );
        const shown = await this.expo.getPresentedNotificationsAsync();
        for (const { request } of shown) {
            const payload = payloadOf(request);
            // This very rebuild has done what a lapsed notice asks for.
            if (
                payload &&
                (payload.kind === 'lapsed' || isSettled(payload, isOpen))
            )
                await this.expo.dismissNotificationAsync(request.identifier);
            else if (payload?.doseIds.length) {
                const fresh = reword(payload);
                if (
                    fresh.body !== request.content.body ||
                    !payload.doseIds.every(isOpen)
                )
                    await this.expo.scheduleNotificationAsync(
                        toQuietRequest(
                            this.expo,
                            fresh,
                            this.android?.channelId,
                        ),
                    );
            }
        }
        await this.android?.keepNewest();
    }

    async cancelAll(): Promise<void> {
        await this.expo.cancelAllScheduledNotificationsAsync();
        await this.expo.dismissAllNotificationsAsync();
    }

    onAction(listener: (action: ReminderAction) => Promise<void>): () => void {
        const deliver = async ({
            actionIdentifier,
            notification: { request },
        }: NotificationResponse): Promise<void> => {
            const reminder = payloadOf(request);
            const button = DOSE_BUTTONS.find((id) => id === actionIdentifier);
            if (reminder)
                await listener({ choice: button ?? 'open', reminder });
            this.expo.clearLastNotificationResponse();
            // Android leaves a notification on screen after one of its buttons.
            await this.expo.dismissNotificationAsync(request.identifier);
        };
        // If it fails, the notification stays and can be answered again.
        const handle = (response: NotificationResponse): void =>
            void deliver(response).catch(() => undefined);

        const subscription =
            this.expo.addNotificationResponseReceivedListener(handle);
        const launchedBy = this.expo.getLastNotificationResponse();
        if (launchedBy) handle(launchedBy);
        return () => subscription.remove();
    }

    async requestPermission(): Promise<void> {
        await this.expo.requestPermissionsAsync({
            ios: { allowAlert: true, allowSound: true },
        });
    }

    rearm(): void {
        this.armed = false;
    }

    /** Due, but not delivered: without exact alarms Android may ring late. */
    private isAboutToRing(request: NotificationRequest): boolean {
        if (this.wanted.has(request.identifier)) return false;
        const payload = payloadOf(request);
        // It may repeat, and so stays listed after it has rung.
        if (!payload || payload.kind === 'lapsed') return false;
        const late = this.now().getTime() - Date.parse(payload.at);
        return late >= 0 && late < MISSED_AFTER;
    }
}
