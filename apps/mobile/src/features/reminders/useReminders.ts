import { promptStore } from '@/device/reminders/prompts';
import { isAllowed, type ReminderEvent } from '@/device/reminders/service';
import type { Saved } from '@/reminders/deviceState';
import type { ReminderStatus } from '@/reminders/reminderEngine';
import { engine } from '@/stores/reminders';
import { useStore } from 'zustand';

type OffReason = 'switchedOff' | 'denied' | 'undetermined';

interface Reminders extends ReminderStatus {
    choices: Saved;
    /** Why this device will not ring, or null if it will. */
    off: OffReason | null;
    /** There is something to be reminded of. */
    needed: boolean;
}

export function useReminders(): Reminders {
    const status = useStore(engine.status);
    const choices = useStore(engine.state.store);
    const refusal = isAllowed(status.permission) ? null : status.permission;
    return {
        ...status,
        choices,
        off: choices.enabled ? refusal : 'switchedOff',
        needed: status.planned.some(({ kind }) => kind !== 'test'),
    };
}

/** The newest reminder that the page itself shows. */
export function usePrompt(): ReminderEvent | undefined {
    return useStore(promptStore, ({ prompts }) => prompts[0]);
}
