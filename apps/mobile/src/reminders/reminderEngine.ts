import {
    isAllowed,
    type Hindrance,
    type ReminderEvent,
    type ReminderPermission,
} from '@/device/reminders/service';
import {
    ALARM_GRACE,
    DAY,
    openBetween,
    planReminders,
    testReminder,
    unrungReminders,
    type Reminder,
} from '@medication-reminder/core';
import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { ANSWERABLE_FOR, applyNextAction, queueAction } from './actions';
import {
    DeviceState,
    FRESH,
    type Saved,
    type TextStorage,
} from './deviceState';
import type { ReminderPorts, ReminderRecords } from './ports';

export interface ReminderStatus {
    /** Null until a rebuild has finished for this account. */
    permission: ReminderPermission | null;
    hindrances: Hindrance[];
    /** As last handed to the system, or as they would be if switched on. */
    planned: Reminder[];
    /** The last rebuild failed, so some reminders may be missing. */
    failed: boolean;
}

const UNKNOWN: ReminderStatus = {
    permission: null,
    hindrances: [],
    planned: [],
    failed: false,
};
const READ_AHEAD = 30 * DAY;

/** Keeps the system's reminders equal to what the records call for. */
export class ReminderEngine {
    readonly status: StoreApi<ReminderStatus> = createStore(() => UNKNOWN);
    readonly state: DeviceState;
    private readonly mutex = new Mutex();
    private ports!: ReminderPorts;
    private queued: Promise<void> | undefined;

    constructor(storage: TextStorage) {
        this.state = new DeviceState(storage);
    }

    /** Starts taking actions, the one that launched the app included. */
    connect(ports: ReminderPorts): () => void {
        this.ports = ports;
        return ports.service.onAction(async (action) => {
            await queueAction(this.state, action, ports.now());
            await this.rebuild();
        });
    }

    /**
     * One runs at a time, and calls made meanwhile share the next one. It never
     * rejects: a failure shows in `status`.
     */
    rebuild(): Promise<void> {
        this.queued ??= this.mutex.runExclusive(async () => {
            this.queued = undefined;
            await this.run().catch(() =>
                this.status.setState({ failed: true }),
            );
        });
        return this.queued;
    }

    /** Changes this device's choices. False if they could not be stored. */
    async choose(changes: Partial<Saved>): Promise<boolean> {
        const stored = await this.state.update(changes);
        await this.rebuild();
        return stored;
    }

    private async run(): Promise<void> {
        await this.state.load();
        const { restored, patientId } = this.ports.session();
        if (!restored) return;
        if (!patientId || patientId !== this.state.current.accountId)
            await this.startAfresh(patientId);
        if (!patientId) return;

        let records = await this.read(patientId);
        while (
            records &&
            (await applyNextAction(this.ports, this.state, records))
        )
            records = await this.read(patientId);
        if (records) await this.schedule(patientId, records);
    }

    private async startAfresh(accountId: string | null): Promise<void> {
        this.status.setState(UNKNOWN);
        await this.ports.service.cancelAll();
        const waiting = this.state.current.waiting.filter(
            ({ reminder }) => reminder.accountId === accountId,
        );
        await this.state.update({ ...FRESH, accountId, waiting });
    }

    private async read(patientId: string): Promise<ReminderRecords | null> {
        const now = this.ports.now().getTime();
        const records = await this.ports.read({
            from: new Date(now - ANSWERABLE_FOR),
            to: new Date(now + READ_AHEAD),
        });
        return this.ports.session().patientId === patientId ? records : null;
    }

    private plan(records: ReminderRecords, now: Date): Reminder[] {
        const { snoozes, followUps, testAt } = this.state.current;
        const tests =
            testAt && new Date(testAt) > now
                ? [testReminder(new Date(testAt))]
                : [];
        const capacity = this.ports.service.capacity - tests.length;
        const choices = {
            snoozes,
            followUps,
            deviceZone: this.ports.timeZone(),
        };
        return [
            ...tests,
            ...planReminders({ ...records, now, capacity, ...choices }),
        ].sort((a, b) => Date.parse(a.at) - Date.parse(b.at));
    }

    private async schedule(
        accountId: string,
        records: ReminderRecords,
    ): Promise<void> {
        const { service, describe, labels } = this.ports;
        const { enabled, showNames, keptHomeTimeIn, ringWhenSilent } =
            this.state.current;
        const options = {
            showNames: !!showNames,
            timeZone: this.ports.timeZone(),
        };
        // The answer held for one stay, so the next trip asks again.
        if (keptHomeTimeIn && keptHomeTimeIn !== options.timeZone)
            await this.state.update({ keptHomeTimeIn: null });
        if (service.android)
            service.android.ringsWhenSilent = ringWhenSilent ?? true;
        await service.setLabels(labels());
        if (!enabled) await service.cancelAll();

        const now = this.ports.now();
        const planned = this.plan(records, now);
        const toEvent = (reminder: Reminder): ReminderEvent => {
            const { id, kind, at, dueAt, doseIds, monthly } = reminder;
            const text = describe(reminder, records, options);
            return {
                id,
                accountId,
                kind,
                at,
                dueAt,
                doseIds,
                monthly,
                ...text,
            };
        };
        const permission = await service.schedule(
            enabled ? planned.map(toEvent) : [],
        );
        const hindrances = (await service.android?.hindrances()) ?? [];
        this.status.setState({
            permission,
            hindrances,
            planned,
            failed: false,
        });
        await this.showUnrung(
            { ...records, now },
            toEvent,
            enabled && isAllowed(permission),
        );

        // It reaches ahead, for a dose that fell due during this rebuild.
        const open = openBetween(
            { ...records, now },
            now.getTime() - ANSWERABLE_FOR,
            now.getTime() + DAY,
        );
        const openIds = new Set(open.map(({ id }) => id));
        await service.withdraw(
            (doseId) => openIds.has(doseId),
            (shown) => {
                const doses = open.filter(({ id }) =>
                    shown.doseIds.includes(id),
                );
                const doseIds = doses.map(({ id }) => id);
                const asOfNow = { ...shown, at: now.toISOString(), doses };
                return {
                    ...shown,
                    doseIds,
                    ...describe(asOfNow, records, options),
                };
            },
        );
    }

    /** Android discards what fell due before the first unlock, or after a force stop. */
    private async showUnrung(
        source: ReminderRecords & { now: Date },
        toEvent: (reminder: Reminder) => ReminderEvent,
        rings: boolean,
    ): Promise<void> {
        const { android } = this.ports.service;
        if (!android) return;
        const { checkedUpTo } = this.state.current;
        if (rings && checkedUpTo) {
            const shownIds = await android.shownIds();
            const after = new Date(checkedUpTo);
            for (const reminder of unrungReminders(source, after, shownIds))
                await android.showNow(toEvent(reminder));
        }
        const upTo = new Date(source.now.getTime() - ALARM_GRACE);
        await this.state.update({ checkedUpTo: upTo.toISOString() });
    }
}
