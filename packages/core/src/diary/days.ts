import { compareText, gatherBy } from '../common';
import { toWallClock, type WallClock } from '../time';
import type { MealLog } from './schemas';

export interface DiaryDay<Entry> {
    date: string;
    entries: Entry[];
}

export interface TimedEntry {
    at: string;
    timeZone?: string;
}

/** What the clock showed where it happened, as for a reading. */
export function happenedAt(entry: TimedEntry, ownerZone: string): WallClock {
    return toWallClock(entry.at, entry.timeZone ?? ownerZone);
}

/** The days that have entries, latest first, each in the order it was lived. */
export function groupByDay<Entry extends TimedEntry>(
    entries: readonly Entry[],
    timeZone: string,
): DiaryDay<Entry>[] {
    const inOrder = [...entries].sort((a, b) => compareText(a.at, b.at));
    const days = gatherBy(inOrder, (entry) => happenedAt(entry, timeZone).date);
    return [...days]
        .map(([date, own]) => ({ date, entries: own }))
        .sort((a, b) => compareText(b.date, a.date));
}

/** What a new entry offers at this `HH:mm`. */
export function likelyMealType(time: string): MealLog['mealType'] {
    if (time >= '05:00' && time < '10:30') return 'breakfast';
    if (time >= '10:30' && time < '14:30') return 'lunch';
    if (time >= '17:00' && time < '21:00') return 'dinner';
    return 'snack';
}
