import { DAY, fromWallClock, MINUTE, shiftDate, toWallClock } from '../time';
import { notice } from './candidates';
import type { Reminder } from './reminder';

// What asks for the app to be opened, before and after the reminders run out.

const RENEW_AFTER = 5 * MINUTE;
export const LAPSED_DAYS = [1, 3, 7];
const LAPSED_HOUR = 9;
/** Under the shortest month, by a day that allows for travel. */
const UNDER_A_MONTH = 27 * DAY;

/**
 * After the last dose reminder and before the first dose that has none. If
 * that dose is far off it comes a day ahead, when opening the app will help.
 */
export function renewReminder(lastRung: number, firstSilent: string): Reminder {
    const silent = Date.parse(firstSilent);
    const soon = lastRung + Math.min(RENEW_AFTER, (silent - lastRung) / 2);
    const at = Math.ceil(Math.max(soon, silent - DAY));
    return notice('renew', new Date(at), firstSilent);
}

/**
 * For a renew notice that went unseen. A system's repeating trigger has no start
 * date, so only a notice that is under a month away can safely repeat.
 */
export function lapsedReminders(
    firstSilent: string,
    now: Date,
    timeZone: string,
): Reminder[] {
    const silentOn = toWallClock(firstSilent, timeZone).date;
    const time = `${String(LAPSED_HOUR).padStart(2, '0')}:00`;
    return LAPSED_DAYS.map((days) => {
        const date = shiftDate(silentOn, days);
        const at = fromWallClock({ date, time }, timeZone);
        const once = notice('lapsed', at, firstSilent, String(days));
        const monthly = { day: Number(date.slice(-2)), hour: LAPSED_HOUR };
        return at.getTime() - now.getTime() < UNDER_A_MONTH
            ? { ...once, monthly }
            : once;
    });
}
