import type { ExpoNotifications } from '../expoRequests';
import type { ReminderPayload } from '../service';

export type Platform = 'ios' | 'android';

interface Request {
    identifier: string;
    content: {
        title: string;
        body: string;
        data: { reminder: string };
        categoryIdentifier?: string;
        interruptionLevel?: string;
    };
    trigger: { type: string; date: Date; channelId?: string };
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
}

export interface Ring {
    time: number;
    request: Request;
    payload: ReminderPayload;
}

export const TAP = 'expo.modules.notifications.actions.DEFAULT';
const LIMIT = { ios: 64, android: 500 };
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
    /** How late Android rings without the exact-alarm permission. */
    lateness = 0;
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

    private app: {
        handler?: {
            handleNotification(): Promise<{ shouldShowBanner: boolean }>;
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
        const due = [...this.alarms].filter(([, at]) => at <= time);
        for (const [id, at] of due.sort((a, b) => a[1] - b[1])) {
            const request = this.listed.get(id)!;
            this.remove(id);
            if (this.permission !== 'granted') continue;
            const behaviour = await this.app?.handler?.handleNotification();
            if (this.app && !behaviour?.shouldShowBanner) continue;
            const payload = JSON.parse(request.content.data.reminder);
            const ring = { time: at, request, payload };
            this.rings.push(ring);
            this.shown.set(id, ring);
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
        for (const [id, { trigger }] of this.listed)
            if (trigger.date.getTime() <= time) this.remove(id);
            else this.alarms.set(id, trigger.date.getTime() + this.lateness);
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
            SchedulableTriggerInputTypes: { DATE: 'date' },
            AndroidImportance: IMPORTANCE,
            setNotificationHandler: (handler: typeof app.handler) => {
                app.handler = handler;
            },
            getPermissionsAsync: async () => ({
                granted: this.permission === 'granted',
                canAskAgain: this.permission !== 'denied',
                ...(this.platform === 'ios' && {
                    ios: { allowsSound: this.allowsSound },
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
            getPresentedNotificationsAsync: async () => [
                ...this.shown.values(),
            ],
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

    private remove(id: string) {
        this.listed.delete(id);
        this.alarms.delete(id);
    }

    private add(request: Request) {
        const { identifier, trigger } = request;
        const at = trigger.date.getTime();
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
        this.alarms.set(identifier, at + this.lateness);
    }
}
