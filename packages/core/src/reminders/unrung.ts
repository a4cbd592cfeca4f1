import { groupByInstant, MISSED_AFTER } from '../doses';
import { HOUR, MINUTE } from '../time';
import { aboutDoses, openBetween, type DoseSource } from './candidates';
import type { Reminder } from './reminder';

/** An alarm this recent may be ringing at this very moment. */
export const ALARM_GRACE = MINUTE;
const LOOK_BACK = 12 * HOUR;

/**
 * For the open doses that fell due after `after` and were never shown, as when the
 * phone restarted overnight. A missed one only says that it is not recorded.
 */
export function unrungReminders(
    source: DoseSource,
    after: Date,
    shownIds: ReadonlySet<string>,
): Reminder[] {
    const now = source.now.getTime();
    const first = Math.max(after.getTime(), now - LOOK_BACK) + 1;
    if (first > now - ALARM_GRACE) return [];
    return groupByInstant(
        openBetween(source, first, now - ALARM_GRACE),
    ).flatMap((group) => {
        const at = source.now.toISOString();
        const dose = aboutDoses('dose', group, at);
        const followUp = aboutDoses('followUp', group, at);
        if (shownIds.has(dose.id) || shownIds.has(followUp.id)) return [];
        const isMissed = now - Date.parse(group.at) >= MISSED_AFTER;
        // Under the id of the alarm that it stands in for.
        return [isMissed ? { ...followUp, id: dose.id } : dose];
    });
}
