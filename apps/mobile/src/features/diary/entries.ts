import { type Load } from '@/lib/load';
import { useHeld } from '@/lib/useHeld';
import {
    instantsAround,
    spanEnding,
    type ExerciseLog,
    type MealEntry,
    type MealLog,
    type Row,
    type TimedEntry,
} from '@medication-reminder/core';
import { keepPhoto, removePhoto } from '../photos/photos';
import {
    deleteRecord,
    saveRecord,
    useRecordOwner,
    useRecords,
} from '../records';

export type DiaryTable = 'meal-logs' | 'exercise-logs';
export type Undo = () => Promise<void>;

/** The clock that an entry's form shows, and the zone that is stored with it. */
export function useEntryZone(saved: TimedEntry | undefined): {
    timeZone: string;
    stored: string | undefined;
} {
    const here = useRecordOwner().timeZone;
    // An older entry has no zone, and an edit abroad must not give it that one.
    const stored = saved ? saved.timeZone : here;
    return { timeZone: stored ?? here, stored };
}

/** The date says which month holds the entry. */
export type EntryAddress = { id: string; date: string };

/** Holds on to the entry as it was found, so that a sync leaves a form alone. */
export function useSavedEntry<Table extends DiaryTable>(
    table: Table,
    { id, date }: EntryAddress,
): Load & { entry: Row<Table> | undefined } {
    const { rows, ...load } = useRecords(
        table,
        instantsAround(spanEnding(date, 1)),
    );
    return { ...load, entry: useHeld(rows.find((row) => row.id === id)) };
}

class PhotoError extends Error {
    readonly reason = 'photo_not_saved';
}

/** The words go first, so that a photo which cannot be stored costs no meal. */
export async function saveMeal(
    accountId: string,
    { photo, ...meal }: MealEntry & Pick<MealLog, 'id' | 'timeZone'>,
    savedPhoto: string | null,
): Promise<void> {
    await saveRecord('meal-logs', meal);
    if (photo === savedPhoto) return;
    const key = { accountId, rowId: meal.id };
    try {
        await (photo ? keepPhoto(key, photo) : removePhoto(key));
    } catch (cause) {
        throw new PhotoError('The photo was not saved', { cause });
    }
}

export async function deleteMeal(
    accountId: string,
    meal: MealLog,
): Promise<Undo> {
    await deleteRecord('meal-logs', meal.id);
    const key = { accountId, rowId: meal.id };
    // One that cannot be removed is no longer shown, and goes a day later.
    const photo = await removePhoto(key).catch(() => null);
    return () => saveMeal(accountId, { ...meal, photo }, null);
}

export async function deleteExercise(exercise: ExerciseLog): Promise<Undo> {
    await deleteRecord('exercise-logs', exercise.id);
    return () => saveRecord('exercise-logs', exercise);
}
