import {
    DAY,
    fromWallClock,
    HOUR,
    SECOND,
    shiftDate,
    TAIPEI,
    toWallClock,
} from '@medication-reminder/core';
import { KEPT_ON_SCREEN, type NativeAlarms } from '../androidAlarms';
import type { ExpoNotifications } from '../expoRequests';
import type { ReminderPayload } from '../service';

export type Platform = 'ios' | 'android';

interface Request {
    identifier: string;
    content: {
        title: string;
        body: string;
        data: { reminder: string };
        sound: string | false;
        categoryIdentifier?: string;
        interruptionLevel?: string;
    };
    trigger: { channelId?: string } & (
        | { type: 'date'; date: Date }
        | { type: 'monthly'; day: number; hour: number }
        | { type?: undefined }
    );
}

interface Response {
    actionIdentifier: string;
    notification: { request: Request };
}

interface Channel {
    name: string;
    importance: number;
    sound?: string | null;
    enableVibrate?: boolean;
    bypassDnd?: boolean;
    audioAttributes?: { usage: number };
}

export interface Ring {
    time: number;
    request: Request;
    payload: ReminderPayload;
    audible: boolean;
}

export const TAP = 'expo.modules.notifications.actions.DEFAULT';
const LIMIT = { ios: 64, android: 500 };
/** Android's own is 50. This is the least that phones are reported to allow. */
const SHADE_LIMIT = 25;
const ALARM_USAGE = 4;
/** Unopened for this long, an Android app may set off one inexact alarm a day. */
const RESTRICTED_AFTER = 8 * DAY;
export const FILTER = { all: 1, priority: 2, none: 3, alarms: 4 };
export const IMPORTANCE = { NONE: 2, LOW: 4, DEFAULT: 5, HIGH: 6, MAX: 7 };

/**
 * The system's side of expo-notifications, with the limits and habits that the
 * library's native source and the platforms' documentation describe.
 */
export class NotificationCentre {
    now: number;
    permission: 'granted' | 'undetermined' | 'denied' = 'granted';
    /** The app's Sounds switch on iOS. */
    allowsSound = true;
    /** Android's "Alarms & reminders", which counts as each alarm is set. */
    exactAlarms = true;
    silentMode = false;
    interruptionFilter = FILTER.all;
    openedAt = 0;
    /** Stands in for modules/reminder-alarms. Null in a build without it. */
    native: NativeAlarms | null = {
        canScheduleExactAlarms: () => this.exactAlarms,
        shownIdentifiers: () => this.history,
    };
    /** What the library lists. On Android this is its own record. */
    readonly listed = new Map<string, Request>();
    /** What will really ring, and when. */
    readonly alarms = new Map<string, number>();
    readonly shown = new Map<string, Ring>();
    readonly channels = new Map<string, Channel>();
    readonly categories = new Map<
        string,
        { identifier: string; buttonTitle: string }[]
    >();
    rings: Ring[] = [];
    /** Requests that were lost or refused for want of room. */
    overflows = 0;
    /** Calls that added or removed a request. */
    writes = 0;
    /** Runs before each such call, to fail it or to kill the app. */
    beforeWrite: () => void = () => {};

    private history: string[] = [];
    private readonly inexact = new Set<string>();
    private wokeAt = 0;
    private app: {
        handler?: {
            handleNotification(notification: {
                request: Request;
            }): Promise<{ shouldShowBanner: boolean }>;
        };
        listeners: Set<(response: Response) => void>;
    } | null = null;
    private lastResponse: Response | null = null;

    constructor(
        readonly platform: Platform,
        start: Date,
    ) {
        this.now = start.getTime();
    }

    /** Lets time pass, ringing what falls due. */
    async runUntil(time: number) {
        for (;;) {
            const [id, due] = this.nextAlarm();
            if (due > time) break;
            const at = this.allowedAt(id, due);
            if (at > due) {
                this.alarms.set(id, at);
                continue;
            }
            this.now = this.wokeAt = at;
            const request = this.listed.get(id)!;
            this.arm(id, request.trigger);
            const behaviour = await this.app?.handler?.handleNotification({
                request,
            });
            if (!this.app || behaviour?.shouldShowBanner)
                this.present(request, at);
        }
        this.now = time;
    }

    killApp() {
        this.app = null;
        this.lastResponse = null;
    }

    /** Android clears the alarms, and the library goes on listing them. */
    forceStop() {
        this.killApp();
        if (this.platform === 'ios') return;
        this.alarms.clear();
        this.shown.clear();
    }

    /** What fell due while the phone was off is dropped; the rest is restored. */
    switchOffUntil(time: number) {
        this.killApp();
        this.now = time;
        this.shown.clear();
        for (const [id, { trigger }] of this.listed) this.arm(id, trigger);
    }

    /** Presses a button of a notification, or with `TAP` its body. */
    respond({ request }: Ring, actionIdentifier: string) {
        const buttons = this.categories.get(
            request.content.categoryIdentifier ?? '',
        );
        const offered = buttons?.some(
            ({ identifier }) => identifier === actionIdentifier,
        );
        if (actionIdentifier !== TAP && !offered)
            throw new Error(`No button ${actionIdentifier}`);
        if (this.platform === 'ios' || actionIdentifier === TAP)
            this.shown.delete(request.identifier);
        const response = { actionIdentifier, notification: { request } };
        this.lastResponse = response;
        this.app?.listeners.forEach((listener) => listener(response));
    }

    /** The library as one launch of the app sees it. */
    launchApp(): ExpoNotifications {
        const app: NonNullable<typeof this.app> = { listeners: new Set() };
        this.app = app;
        const write = async (change: () => void) => {
            if (this.app === app) this.beforeWrite();
            // A killed app runs no further.
            if (this.app !== app) return new Promise(() => {});
            this.writes += 1;
            change();
        };
        const library = {
            SchedulableTriggerInputTypes: { DATE: 'date', MONTHLY: 'monthly' },
            AndroidAudioUsage: { ALARM: ALARM_USAGE },
            AndroidImportance: IMPORTANCE,
            setNotificationHandler: (handler: typeof app.handler) => {
                app.handler = handler;
            },
            getPermissionsAsync: async () => ({
                granted: this.permission === 'granted',
                canAskAgain: this.permission !== 'denied',
                ...(this.platform === 'ios'
                    ? { ios: { allowsSound: this.allowsSound } }
                    : {
                          android: {
                              interruptionFilter: this.interruptionFilter,
                          },
                      }),
            }),
            requestPermissionsAsync: async () => {
                if (this.permission === 'undetermined')
                    this.permission = 'granted';
            },
            setNotificationCategoryAsync: async (id: string, buttons: []) =>
                this.categories.set(id, buttons),
            // An app may rename a channel, but the rest is the user's.
            setNotificationChannelAsync: async (id: string, wanted: Channel) =>
                this.channels.set(id, {
                    sound: 'default',
                    ...wanted,
                    ...this.channels.get(id),
                    name: wanted.name,
                }),
            getNotificationChannelAsync: async (id: string) =>
                this.channels.get(id) ?? null,
            // Triggers are left out: iOS hands back no date.
            getAllScheduledNotificationsAsync: async () =>
                [...this.listed.values()].map(({ identifier, content }) => ({
                    identifier,
                    content,
                })),
            scheduleNotificationAsync: (request: Request) =>
                write(() => this.add(request)),
            cancelScheduledNotificationAsync: (id: string) =>
                write(() => this.remove(id)),
            cancelAllScheduledNotificationsAsync: () =>
                write(() => this.emptyQueue()),
            getPresentedNotificationsAsync: async () =>
                [...this.shown.values()].map(({ time, request }) => ({
                    date: time,
                    request,
                })),
            dismissNotificationAsync: async (id: string) =>
                this.shown.delete(id),
            dismissAllNotificationsAsync: async () => this.shown.clear(),
            addNotificationResponseReceivedListener: (
                listener: (response: Response) => void,
            ) => {
                app.listeners.add(listener);
                return { remove: () => app.listeners.delete(listener) };
            },
            getLastNotificationResponse: () => this.lastResponse,
            clearLastNotificationResponse: () => {
                this.lastResponse = null;
            },
        };
        return library as unknown as ExpoNotifications;
    }

    emptyQueue() {
        this.listed.clear();
        this.alarms.clear();
    }

    private nextAlarm(): [string, number] {
        let [next, soonest] = ['', Infinity];
        this.alarms.forEach((at, id) => {
            if (at < soonest) [next, soonest] = [id, at];
        });
        return [next, soonest];
    }

    private remove(id: string) {
        this.listed.delete(id);
        this.alarms.delete(id);
    }

    private add(request: Request) {
        const { identifier, trigger } = request;
        if (!trigger?.type)
            return this.present(
                { ...request, trigger: trigger ?? {} },
                this.now,
            );
        const at = this.nextTime(trigger, this.now);
        const isFull =
            !this.alarms.has(identifier) &&
            this.alarms.size >= LIMIT[this.platform];
        if (isFull) this.overflows += 1;
        if (this.platform === 'ios') {
            if (this.permission !== 'granted')
                throw new Error('Source is not authorized');
            if (at <= this.now)
                throw new Error('Time interval must be greater than 0');
            if (isFull) return;
        } else {
            if (at < this.now) return this.remove(identifier);
            if (isFull)
                throw new Error(
                    'Maximum limit of concurrent alarms 500 reached',
                );
            if (!this.channels.has(trigger.channelId ?? ''))
                throw new Error('The reminder would use the fallback channel');
        }
        this.listed.set(identifier, request);
        this.arm(identifier, trigger, this.now - 1);
    }

    /** A monthly trigger has no start: it takes the first day that matches. */
    private nextTime(trigger: Request['trigger'], after: number): number {
        if (trigger.type !== 'monthly')
            return trigger.type ? trigger.date.getTime() : after;
        const time = `${String(trigger.hour).padStart(2, '0')}:00`;
        let { date } = toWallClock(new Date(after), TAIPEI);
        for (; ; date = shiftDate(date, 1)) {
            if (Number(date.slice(-2)) !== trigger.day) continue;
            const at = fromWallClock({ date, time }, TAIPEI).getTime();
            if (at > after) return at;
        }
    }

    /** An inexact alarm may slip by three quarters of its distance, up to an hour. */
    private arm(id: string, trigger: Request['trigger'], after = this.now) {
        const at = this.nextTime(trigger, after);
        if (at <= after) return this.remove(id);
        const isExact = this.platform === 'ios' || this.exactAlarms;
        this.inexact[isExact ? 'delete' : 'add'](id);
        const distance = at - this.now;
        const slips = !isExact && distance >= 10 * SECOND;
        this.alarms.set(id, at + (slips ? Math.min(0.75 * distance, HOUR) : 0));
    }

    /** Exact alarms are exempt from the standby quotas. Only the strictest is modelled. */
    private allowedAt(id: string, at: number): number {
        return this.inexact.has(id) && at - this.openedAt > RESTRICTED_AFTER
            ? Math.max(at, this.wokeAt + DAY)
            : at;
    }

    private isAudible({ trigger }: Request): boolean {
        const channel = this.channels.get(trigger.channelId ?? '');
        const filter = this.interruptionFilter;
        if (channel?.audioAttributes?.usage === ALARM_USAGE)
            return filter !== FILTER.none;
        const passes =
            filter === FILTER.all ||
            (filter === FILTER.priority && !!channel?.bypassDnd);
        return passes && !this.silentMode;
    }

    private present(request: Request, time: number) {
        if (this.permission !== 'granted') return;
        const id = request.identifier;
        this.shown.delete(id);
        if (this.platform === 'android') {
            if (this.native) {
                for (const old of [...this.shown.keys()].slice(
                    0,
                    1 - KEPT_ON_SCREEN,
                ))
                    this.shown.delete(old);
                this.history = [...this.history.slice(-99), id];
            }
            if (this.shown.size >= SHADE_LIMIT) return;
        }
        const payload = JSON.parse(request.content.data.reminder);
        const ring = {
            time,
            request,
            payload,
            audible: this.isAudible(request),
        };
        if (request.content.sound) this.rings.push(ring);
        this.shown.set(id, ring);
    }
}
