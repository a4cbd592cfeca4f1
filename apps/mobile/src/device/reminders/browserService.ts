import {
    MISSED_AFTER,
    REMINDER_CAPACITY,
    SECOND,
} from '@medication-reminder/core';
import { closePrompt, onPromptAnswered, promptStore } from './prompts';
import {
    isSettled,
    type ReminderAction,
    type ReminderEvent,
    type ReminderPermission,
    type ReminderService,
    type Reword,
} from './service';

/** Timers stop while a computer sleeps, so the clock is read this often. */
const LONGEST_WAIT = 15 * SECOND;

function permission(): ReminderPermission {
    if (typeof Notification === 'undefined') return 'denied';
    return Notification.permission === 'default'
        ? 'undetermined'
        : Notification.permission;
}

/** Hours later, a reminder must not go on asking for a missed dose. */
function hasLapsed({ at }: ReminderEvent): boolean {
    return Date.now() - Date.parse(at) >= MISSED_AFTER;
}

/** Rings while the page is open: a prompt, and a notification if allowed. */
export class BrowserReminderService implements ReminderService {
    readonly capacity = REMINDER_CAPACITY.android;
    readonly onAction: (
        listener: (action: ReminderAction) => Promise<void>,
    ) => () => void = onPromptAnswered;
    private pending: readonly ReminderEvent[] = [];
    private timer: ReturnType<typeof setTimeout> | undefined;
    private readonly notifications = new Map<string, Notification>();

    constructor() {
        promptStore.subscribe(({ prompts }) => {
            for (const [id, notification] of this.notifications)
                if (!prompts.some((prompt) => prompt.id === id)) {
                    notification.close();
                    this.notifications.delete(id);
                }
        });
    }

    // The prompt draws its own buttons, and timers cannot be lost unseen.
    async setLabels(): Promise<void> {}
    rearm(): void {}

    async schedule(
        events: readonly ReminderEvent[],
    ): Promise<ReminderPermission> {
        const rung = this.ringDue();
        this.pending = events.filter(
            (event) =>
                !rung.some(({ id, at }) => id === event.id && at === event.at),
        );
        this.wait();
        return permission();
    }

    async withdraw(
        isOpen: (doseId: string) => boolean,
        reword: Reword,
    ): Promise<void> {
        const prompts = promptStore
            .getState()
            .prompts.filter(
                (prompt) => !isSettled(prompt, isOpen) && !hasLapsed(prompt),
            )
            .map((prompt) => {
                const fresh =
                    prompt.doseIds.length > 0 ? reword(prompt) : prompt;
                if (fresh.body === prompt.body) return prompt;
                if (this.notifications.has(fresh.id)) this.notify(fresh);
                return fresh;
            });
        promptStore.setState({ prompts });
    }

    async cancelAll(): Promise<void> {
        this.pending = [];
        clearTimeout(this.timer);
        promptStore.setState({ prompts: [] });
    }

    async requestPermission(): Promise<void> {
        if (permission() === 'undetermined')
            await Notification.requestPermission();
    }

    private wait(): void {
        clearTimeout(this.timer);
        const [next] = this.pending;
        if (!next && promptStore.getState().prompts.length === 0) return;
        const untilNext = next ? Date.parse(next.at) - Date.now() : Infinity;
        this.timer = setTimeout(
            () => {
                this.ringDue();
                promptStore
                    .getState()
                    .prompts.filter(hasLapsed)
                    .forEach(closePrompt);
                this.wait();
            },
            Math.min(LONGEST_WAIT, untilNext),
        );
    }

    private ringDue(): ReminderEvent[] {
        const now = Date.now();
        const due = this.pending.filter(({ at }) => Date.parse(at) <= now);
        this.pending = this.pending.filter((event) => !due.includes(event));
        for (const event of due) if (!hasLapsed(event)) this.show(event);
        return due;
    }

    private show(event: ReminderEvent): void {
        // A snooze or follow-up takes the place of the prompt that it repeats.
        const repeats = ({ id, doseIds }: ReminderEvent): boolean =>
            id === event.id ||
            doseIds.some((dose) => event.doseIds.includes(dose));
        promptStore.setState(({ prompts }) => ({
            prompts: [event, ...prompts.filter((prompt) => !repeats(prompt))],
        }));
        this.notify(event);
    }

    /** One with the tag of another takes its place without a sound. */
    private notify(event: ReminderEvent): void {
        if (permission() !== 'granted') return;
        try {
            const notification = new Notification(event.title, {
                body: event.body,
                // Open tabs then share one notification.
                tag: event.id,
                requireInteraction: true,
            });
            notification.onclick = () => window.focus();
            this.notifications.set(event.id, notification);
        } catch {
            // Phone browsers refuse this constructor; the prompt still shows.
        }
    }
}
