import type { Supply } from '../doses';
import { DAY } from '../time';
import type { Visit } from '../visits';
import {
    byTime,
    doseReminders,
    followUpReminders,
    refillReminders,
    renewReminder,
    snoozeReminders,
    updateReminders,
    visitReminders,
    type DoseSource,
} from './candidates';
import type { Reminder, Snooze } from './reminder';
import { stayReminders } from './stayReminders';

export interface ReminderInput extends DoseSource {
    visits: readonly Visit[];
    capacity: number;
    snoozes?: readonly Snooze[];
    /** `recorded` must then reach back as `supplyStatus` asks. */
    supplies?: readonly Supply[];
    followUps?: boolean;
}

const VISITS_AHEAD = 8;
const WEEK = 7 * DAY;

/**
 * At most `capacity` reminders, all after `now`, in time order. Room goes to
 * snoozes, visits, the update and renew notices, a week of doses, follow-ups, refill
 * and stay notices, and then further doses.
 */
export function planReminders(input: ReminderInput): Reminder[] {
    const { visits, now, snoozes = [], supplies = [], followUps } = input;
    const capacity = Math.max(0, input.capacity);
    const ahead = (reminders: Reminder[]): Reminder[] =>
        reminders.filter(({ at }) => new Date(at) > now).sort(byTime);
    const weekEnd = new Date(now.getTime() + WEEK).toISOString();
    const inWeek = ({ dueAt }: Reminder): boolean => dueAt <= weekEnd;
    const inReserve = (reminder: Reminder): boolean => !inWeek(reminder);

    const assured = [
        ...ahead(snoozeReminders(input, snoozes)),
        ...ahead(visitReminders(visits)).slice(0, VISITS_AHEAD),
        ...ahead(updateReminders(input)),
    ].slice(0, capacity);
    const room = capacity - assured.length;
    if (room === 0) return assured.sort(byTime);

    const { reminders: doses, beyond } = doseReminders(input, room);
    const seconds = followUps ? ahead(followUpReminders(input, doses)) : [];
    const ranked = [
        ...doses.filter(inWeek),
        ...ahead([
            ...seconds.filter(inWeek),
            ...refillReminders(input, supplies),
            ...stayReminders(input),
        ]),
        ...doses.filter(inReserve),
        ...seconds.filter(inReserve),
    ];
    const countDoses = (reminders: Reminder[]): number =>
        reminders.filter(({ kind }) => kind === 'dose').length;

    const all = ranked.slice(0, room);
    if (!beyond && countDoses(all) === doses.length)
        return [...assured, ...all].sort(byTime);

    const kept = ranked.slice(0, room - 1);
    const rung = countDoses(kept);
    const renew = renewReminder(
        new Date(doses[rung - 1]?.at ?? now).getTime(),
        doses[rung]?.at ?? beyond!,
    );
    return [...assured, ...kept, renew].sort(byTime);
}
