import type {
    ReminderAction,
    ReminderEvent,
    ReminderPermission,
    ReminderService,
} from '../service';

/** Records its calls, and lets a test fire an action. */
export class RecordingReminderService implements ReminderService {
    readonly capacity = 64;
    readonly calls: ('schedule' | 'cancelAll')[] = [];
    pending: readonly ReminderEvent[] = [];
    permission: ReminderPermission = 'granted';
    private readonly listeners = new Set<
        (action: ReminderAction) => Promise<void>
    >();

    async schedule(events: readonly ReminderEvent[]) {
        this.calls.push('schedule');
        this.pending = events;
        return this.permission;
    }

    async cancelAll() {
        this.calls.push('cancelAll');
        this.pending = [];
    }

    onAction(listener: (action: ReminderAction) => Promise<void>) {
        this.listeners.add(listener);
        return () => void this.listeners.delete(listener);
    }

    async fire(choice: ReminderAction['choice'], reminder: ReminderEvent) {
        for (const listener of this.listeners)
            await listener({ choice, reminder });
    }

    async setLabels() {}
    async withdraw() {}
    async requestPermission() {}
    rearm() {}
}
