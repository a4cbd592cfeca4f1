import { REMINDER_KINDS, type Reminder } from '@medication-reminder/core';
import { z } from 'zod';

/** What a notification carries, and an action hands back. No names. */
export const payloadSchema = z.object({
    id: z.string(),
    accountId: z.string(),
    kind: z.enum(REMINDER_KINDS),
    at: z.string(),
    dueAt: z.string(),
    doseIds: z.array(z.string()),
});
export type ReminderPayload = z.infer<typeof payloadSchema>;

export interface ReminderEvent
    extends ReminderPayload, Pick<Reminder, 'monthly'> {
    title: string;
    body: string;
}

export const DOSE_BUTTONS = ['taken', 'skipped', 'snooze'] as const;
export type DoseButton = (typeof DOSE_BUTTONS)[number];

export const actionSchema = z.object({
    /** `open` is a tap on the notification itself. */
    choice: z.enum([...DOSE_BUTTONS, 'open']),
    reminder: payloadSchema,
});
export type ReminderAction = z.infer<typeof actionSchema>;

/** `muted`: reminders show, but the system lets them make no sound. */
export type ReminderPermission =
    'granted' | 'muted' | 'undetermined' | 'denied';

export function isAllowed(
    permission: ReminderPermission | null,
): permission is 'granted' | 'muted' {
    return permission === 'granted' || permission === 'muted';
}

/** Text that the system holds apart from any one notification. */
export interface ReminderLabels extends Record<DoseButton, string> {
    doseChannel: string;
    alarmChannel: string;
    noticeChannel: string;
}

/** What makes an allowed reminder silent or late. */
export type Hindrance = 'doNotDisturb' | 'lateAlarms';

/** What only Android needs, or only Android tells. */
export interface AndroidReminders {
    /** Doses sound as alarms. It takes effect with the next `setLabels` and `schedule`. */
    ringsWhenSilent: boolean;
    hindrances(): Promise<Hindrance[]>;
    /** Of the reminders that have lately been shown. */
    shownIds(): Promise<Set<string>>;
    showNow(event: ReminderEvent): Promise<void>;
}

/** A reminder that has rung, with only its open doses and as it would read now. */
export type Reword = (shown: ReminderPayload) => ReminderEvent;

export interface ReminderService {
    readonly android?: AndroidReminders;
    /** How many reminders may be pending at once. */
    readonly capacity: number;
    setLabels(labels: ReminderLabels): Promise<void>;
    /**
     * Makes the pending set equal to `events` by applying the difference, and
     * answers `denied` if the system will not show them. A reminder that is
     * due and has not rung yet is left to ring.
     */
    schedule(events: readonly ReminderEvent[]): Promise<ReminderPermission>;
    /**
     * Takes back reminders that are already due, once their doses are settled.
     * One that is showing and still has open doses is silently brought up to date.
     */
    withdraw(
        isOpen: (doseId: string) => boolean,
        reword: Reword,
    ): Promise<void>;
    /** Removes all reminders, those on screen too. */
    cancelAll(): Promise<void>;
    /**
     * Also delivers the action that launched the app. One action may arrive
     * twice. It is forgotten once `listener` resolves.
     */
    onAction(listener: (action: ReminderAction) => Promise<void>): () => void;
    requestPermission(): Promise<void>;
    /** Makes the next `schedule` set every alarm afresh. */
    rearm(): void;
}

/** It is about doses, and all of them are recorded or gone. */
export function isSettled(
    { doseIds }: ReminderPayload,
    isOpen: (doseId: string) => boolean,
): boolean {
    return doseIds.length > 0 && !doseIds.some(isOpen);
}
