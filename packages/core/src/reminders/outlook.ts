import type { Reminder } from './reminder';

export interface ReminderOutlook {
    next: Reminder | undefined;
    /** Reminders are set as far as this one. */
    last: Reminder | undefined;
    /** Doses go on beyond it, so the app must be opened again. */
    runsOut: boolean;
}

/** What is still to ring among the answer of `planReminders`, tests aside. */
export function reminderOutlook(
    planned: readonly Reminder[],
    now: Date,
): ReminderOutlook {
    const ahead = planned.filter(
        ({ kind, at }) => kind !== 'test' && new Date(at) > now,
    );
    const renew = ahead.find(({ kind }) => kind === 'renew');
    // Visits and rare doses are set however far off, beyond the others' end.
    const last = renew
        ? (ahead
              .filter(({ kind, at }) => kind === 'dose' && at < renew.at)
              .at(-1) ?? renew)
        : ahead.at(-1);
    return { next: ahead[0], last, runsOut: renew !== undefined };
}
