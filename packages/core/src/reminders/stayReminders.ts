import { heldForGoodFrom, isInUse, resumesAt } from '../doses';
import { fromWallClock, shiftDate, toWallClock } from '../time';
import { notice, type DoseSource } from './candidates';
import type { Reminder } from './reminder';

/** After the usual hours of discharge, and before the evening's doses. */
const ASK_AT = '16:30';
const DAYS_AHEAD = 45;

/** An open stay silences every dose, so each day asks whether it is over. */
export function stayReminders({
    plans,
    stays = [],
    now,
}: DoseSource): Reminder[] {
    const since = heldForGoodFrom(stays);
    if (since === Infinity) return [];
    const timeZone = plans.find(
        (plan) => isInUse(plan, now) || (!plan.removed && resumesAt(plan, now)),
    )?.timeZone;
    if (!timeZone) return [];
    const first = new Date(Math.max(since, now.getTime()));
    const { date } = toWallClock(first, timeZone);
    return Array.from({ length: DAYS_AHEAD }, (_, days) =>
        fromWallClock({ date: shiftDate(date, days), time: ASK_AT }, timeZone),
    )
        .filter((at) => at > first)
        .map((at) =>
            notice('stay', at, new Date(since).toISOString(), at.toISOString()),
        );
}
