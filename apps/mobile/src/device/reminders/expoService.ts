import { MISSED_AFTER, REMINDER_CAPACITY } from '@medication-reminder/core';
import type {
    NotificationRequest,
    NotificationResponse,
} from 'expo-notifications';
import { readPermission } from './expoPermission';
import {
    isSameRequest,
    payloadOf,
    setButtons,
    setChannels,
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
} from './service';

export class ExpoReminderService implements ReminderService {
    readonly capacity: number;
    private labels = '';
    /**
     * Android lists the library's own record, not its alarms. A force stop or a
     * withdrawn permission clears only the alarms, so each launch sets them all.
     */
    private armed = false;

    constructor(
        private readonly expo: ExpoNotifications,
        private readonly platform: keyof typeof REMINDER_CAPACITY,
        private readonly now: () => Date,
    ) {
        this.capacity = REMINDER_CAPACITY[platform];
        // Without a handler, nothing shows while the app is open.
        expo.setNotificationHandler({
            handleNotification: async () => ({
                shouldShowBanner: true,
                shouldShowList: true,
                shouldPlaySound: true,
                shouldSetBadge: false,
            }),
        });
    }

    async setLabels(labels: ReminderLabels): Promise<void> {
        if (JSON.stringify(labels) === this.labels) return;
        await setButtons(this.expo, labels);
        if (this.platform === 'android') await setChannels(this.expo, labels);
        this.labels = JSON.stringify(labels);
    }

    async schedule(
        events: readonly ReminderEvent[],
    ): Promise<ReminderPermission> {
        const listed = await this.expo.getAllScheduledNotificationsAsync();
        const pending = new Map(listed.map((one) => [one.identifier, one]));
        const wanted = new Set(events.map(({ id }) => id));
        // Removals come first, because iOS drops whatever exceeds its limit.
        for (const [id, request] of pending)
            if (!wanted.has(id) && !this.isAboutToRing(request))
                await this.expo.cancelScheduledNotificationAsync(id);

        const trustList = this.armed || this.platform === 'ios';
        this.armed = true;
        const failures: unknown[] = [];
        for (const event of events) {
            const request = toRequest(this.expo, event);
            const inPlace =
                trustList && isSameRequest(request, pending.get(event.id));
            if (!inPlace && new Date(event.at) > this.now())
                await this.expo
                    .scheduleNotificationAsync(request)
                    .catch((failure: unknown) => failures.push(failure));
        }
        if (failures.length > 0) this.rearm();

        const permission = await readPermission(this.expo);
        // Without permission iOS may refuse each request, which is no fault.
        if (failures.length > 0 && isAllowed(permission)) throw failures[0];
        return permission;
    }

    async withdraw(isOpen: (doseId: string) => boolean): Promise<void> {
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
            if (payload && isSettled(payload, isOpen))
                await this.expo.dismissNotificationAsync(request.identifier);
        }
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
        const at = Date.parse(payloadOf(request)?.at ?? '');
        const late = this.now().getTime() - at;
        return late >= 0 && late < MISSED_AFTER;
    }
}
