import {
    byTime,
    doseReminders,
    firstDoseWithout,
    followUpReminders,
    WEEK,
} from './candidates';
import { rareDoseReminders } from './rareDoses';
import type { Reminder } from './reminder';
import { LAPSED_DAYS, lapsedReminders, renewReminder } from './renewal';
import { ASSURED, NOTICES, type ReminderInput } from './sources';

export type { ReminderInput };

/** Of the capacity, the most that rare doses may take from the week's. */
const RARE_SHARE = 1 / 8;
/** The same for notices. On iOS it leaves eight times a day their whole week. */
const NOTICE_SHARE = 1 / 16;

function ahead(reminders: Reminder[], now: Date): Reminder[] {
    const past = now.toISOString();
    return reminders.filter(({ at }) => at > past).sort(byTime);
}

/** Each keeps its first place. */
function distinct(reminders: Reminder[]): Reminder[] {
    return [...new Map(reminders.map((one) => [one.id, one])).values()];
}

/** The first of each list, then the second of each, so that none crowds out another. */
function inTurns(lists: Reminder[][]): Reminder[] {
    return lists
        .flatMap((list) => list.map((one, turn) => ({ one, turn })))
        .sort((a, b) => a.turn - b.turn)
        .map(({ one }) => one);
}

/** All that wants the room which is left, and how many of the first are essential. */
function rank(
    input: ReminderInput,
    doses: Reminder[],
): { ranked: Reminder[]; essential: number } {
    const { now, capacity, followUps } = input;
    const weekEnd = new Date(now.getTime() + WEEK).toISOString();
    const inWeek = ({ dueAt }: Reminder): boolean => dueAt <= weekEnd;
    const rareByPlan = rareDoseReminders(input);
    const rareUpTo = (most?: number): Reminder[] =>
        distinct(rareByPlan.flatMap((own) => own.slice(0, most))).sort(byTime);
    const notices = NOTICES.map((source) => ahead(source(input), now));
    const nextNotices = inTurns(notices)
        .filter(({ at }) => at <= weekEnd)
        .slice(0, capacity * NOTICE_SHARE);

    const essential = [
        ...rareUpTo(1).slice(0, capacity * RARE_SHARE),
        // By time, so that no notice takes the room of an earlier dose.
        ...[...doses.filter(inWeek), ...nextNotices].sort(byTime),
    ];
    const further = distinct([...rareUpTo(), ...doses]);
    const seconds = followUps
        ? ahead(followUpReminders(input, further), now)
        : [];
    const ranked = distinct([
        ...essential,
        ...ahead([...seconds.filter(inWeek), ...notices.flat()], now),
        ...further,
        ...seconds,
    ]);
    return { ranked, essential: essential.length };
}

/**
 * At most `capacity` reminders, all after `now`, in time order. Room goes to the
 * `ASSURED`, the renew notice, each rare medicine's next dose, a week of doses with
 * its next few `NOTICES`, the lapsed notices, that week's follow-ups and the other
 * `NOTICES`, and then further doses.
 */
export function planReminders(input: ReminderInput): Reminder[] {
    const { now, deviceZone } = input;
    const capacity = Math.max(0, input.capacity);
    const assured = ASSURED.flatMap(({ source, most }) =>
        ahead(source(input), now).slice(0, most),
    ).slice(0, capacity);
    const room = capacity - assured.length;
    if (room === 0) return assured.sort(byTime);

    const { reminders: doses, beyond } = doseReminders(input, room);
    const { ranked, essential } = rank(input, doses);
    const firstSilentAfter = (kept: Reminder[]): string | undefined => {
        const rung = new Set(
            kept.filter(({ kind }) => kind === 'dose').map(({ at }) => at),
        );
        return (
            doses.find(({ at }) => !rung.has(at))?.at ??
            (beyond && firstDoseWithout(input, rung, beyond))
        );
    };
    const all = ranked.slice(0, room);
    if (!firstSilentAfter(all)) return [...assured, ...all].sort(byTime);

    const spare = Math.max(0, room - 1 - essential);
    const asks = deviceZone ? Math.min(spare, LAPSED_DAYS.length) : 0;
    const kept = ranked.slice(0, room - 1 - asks).sort(byTime);
    const silent = firstSilentAfter(kept)!;
    const lastRung = kept
        .filter(({ kind, at }) => kind === 'dose' && at < silent)
        .at(-1);
    const renew = renewReminder(
        new Date(lastRung?.at ?? now).getTime(),
        silent,
    );
    const lapsed = deviceZone ? lapsedReminders(silent, now, deviceZone) : [];
    return [...assured, ...kept, renew, ...lapsed.slice(0, asks)].sort(byTime);
}
