import { compareText, gatherBy } from '../common';
import { toWallClock } from '../time';
import type { MealLog } from './schemas';

export interface DiaryDay<Entry> {
    date: string;
    entries: Entry[];
}

/** The days that have entries, latest first, each in the order it was lived. */
export function groupByDay<Entry extends { at: string }>(
    entries: readonly Entry[],
    timeZone: string,
): DiaryDay<Entry>[] {
    const inOrder = [...entries].sort((a, b) => compareText(a.at, b.at));
    const days = gatherBy(inOrder, ({ at }) => toWallClock(at, timeZone).date);
    return [...days].map(([date, own]) => ({ date, entries: own })).reverse();
}

/** What a new entry offers at this `HH:mm`. */
export function likelyMealType(time: string): MealLog['mealType'] {
    if (time >= '05:00' && time < '10:30') return 'breakfast';
    if (time >= '10:30' && time < '14:30') return 'lunch';
    if (time >= '17:00' && time < '21:00') return 'dinner';
    return 'snack';
}
