import { stayAt } from '../doses';
import { listMeasurements } from '../measuring';
import { shiftDate, toWallClock } from '../time';
import { notice } from './candidates';
import type { Reminder } from './reminder';
import type { ReminderInput } from './sources';

/** Enough for a 722 week that begins tomorrow. Each reading brings a rebuild. */
const DAYS_AHEAD = 7;

/** One for each instant at which something is still to be measured. */
export function measuringReminders({
    measuring,
    stays = [],
    now,
}: ReminderInput): Reminder[] {
    if (!measuring) return [];
    const { date } = toWallClock(now, measuring.timeZone);
    const span = {
        first: shiftDate(date, -1),
        last: shiftDate(date, DAYS_AHEAD),
    };
    const instants = listMeasurements(measuring, span)
        .filter(({ at, lacks }) => lacks > 0 && !stayAt(stays, at))
        .map(({ at }) => new Date(at).toISOString());
    return [...new Set(instants)].map((at) =>
        notice('measure', new Date(at), at, at),
    );
}
