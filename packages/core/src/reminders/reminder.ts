import type { Dose } from '../doses';
import { MINUTE } from '../time';

export const SNOOZE_LENGTH = 10 * MINUTE;
export const FOLLOW_UP_AFTER = 30 * MINUTE;

/** Pending notifications: iOS keeps 64, and Android throws past 500 alarms. */
export const REMINDER_CAPACITY = { ios: 64, android: 400 } as const;

export const REMINDER_KINDS = [
    'dose',
    'snooze',
    'followUp',
    'visit',
    'refill',
    'pickUp',
    'pickUpSoon',
    'renew',
    'lapsed',
    'update',
    'stay',
    'measure',
    'test',
] as const;
export type ReminderKind = (typeof REMINDER_KINDS)[number];

export function isAboutSupply(kind: ReminderKind): boolean {
    return kind === 'refill' || kind === 'pickUp' || kind === 'pickUpSoon';
}

export interface Reminder {
    /** The same from one rebuild to the next. */
    id: string;
    at: string;
    kind: ReminderKind;
    doseIds: string[];
    doses: Dose[];
    /** When the doses or the visit are due, supply or reminders run out, or a stay began. */
    dueAt: string;
    /** The visit, or the plan that needs a refill. */
    subjectId?: string;
    /** It comes again each month, at this hour on the device's clock. */
    monthly?: { day: number; hour: number };
}

/** Doses due at `dueAt` that ring again at `at`. */
export interface Snooze {
    at: string;
    dueAt: string;
    doseIds: string[];
}
