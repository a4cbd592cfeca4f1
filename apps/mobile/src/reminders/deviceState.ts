import { actionSchema } from '@/device/reminders/service';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

export const DEVICE_STATE_KEY = 'reminders';

const waitingActionSchema = actionSchema.extend({ receivedAt: z.string() });
export type WaitingAction = z.infer<typeof waitingActionSchema>;

// Each field falls back alone, so one bad value cannot turn reminders off.
const savedSchema = z.object({
    /** Whose choices these are. Another account starts afresh. */
    accountId: z.string().nullable().catch(null),
    enabled: z.boolean().catch(true),
    /** Null until asked, which keeps names out. */
    showNames: z.boolean().nullable().catch(null),
    followUps: z.boolean().catch(false),
    primerSeen: z.boolean().catch(false),
    /** Null until asked, which rings. */
    ringWhenSilent: z.boolean().nullable().catch(null),
    /** Doses up to this instant have been checked for an alarm that was lost. */
    checkedUpTo: z.string().nullable().catch(null),
    /** The zone in which the patient chose to keep home time. */
    keptHomeTimeIn: z.string().nullable().catch(null),
    snoozes: z
        .array(
            z.object({
                at: z.string(),
                dueAt: z.string(),
                doseIds: z.array(z.string()),
            }),
        )
        .catch([]),
    testAt: z.string().nullable().catch(null),
    /** Actions that wait for the records to load or the app to be unlocked. */
    waiting: z.array(waitingActionSchema).catch([]),
    /** Actions already applied, since a system may deliver one again. */
    applied: z.array(z.string()).catch([]),
});
export type Saved = z.infer<typeof savedSchema>;

export const FRESH: Saved = savedSchema.parse({});

export interface TextStorage {
    getItem(key: string): Promise<string | null>;
    setItem(key: string, value: string): Promise<void>;
}

function parseSaved(text: string | null): Saved {
    try {
        return savedSchema.parse(JSON.parse(text ?? '{}'));
    } catch {
        return FRESH;
    }
}

/** This device's reminder choices, snoozes and unfinished actions. */
export class DeviceState {
    readonly store: StoreApi<Saved> = createStore(() => FRESH);
    private loading: Promise<void> | undefined;

    constructor(private readonly storage: TextStorage) {}

    get current(): Saved {
        return this.store.getState();
    }

    /** Reads storage once, or again after a failure. */
    load(): Promise<void> {
        this.loading ??= this.storage.getItem(DEVICE_STATE_KEY).then(
            (text) => this.store.setState(parseSaved(text)),
            (failure: unknown) => {
                this.loading = undefined;
                throw failure;
            },
        );
        return this.loading;
    }

    /** Takes over what another tab has stored. An action stays with the tab that got it. */
    async follow(): Promise<void> {
        await this.load();
        const stored = parseSaved(await this.storage.getItem(DEVICE_STATE_KEY));
        const { accountId, waiting } = this.current;
        if (stored.accountId === accountId)
            this.store.setState({ ...stored, waiting });
    }

    /** Holds at once. False means that it will not outlast this launch. */
    async update(changes: Partial<Saved>): Promise<boolean> {
        this.store.setState(changes);
        try {
            await this.storage.setItem(
                DEVICE_STATE_KEY,
                JSON.stringify(this.current),
            );
            return true;
        } catch {
            return false;
        }
    }
}
