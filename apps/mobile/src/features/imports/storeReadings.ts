import { MAX_ROWS_PER_SAVE } from '@/database/store';
import {
    MINUTE,
    newReadings,
    type VitalReading,
} from '@medication-reminder/core';
import { readRecords, saveRecords, syncNow, type RecordEdit } from '../records';

export class ImportError extends Error {
    constructor(readonly reason: string) {
        super(reason);
    }
}

/** Those that the patient does not have yet. It needs every reading of their days. */
export async function withoutHeld(
    readings: VitalReading[],
): Promise<VitalReading[]> {
    const times = readings.map(({ takenAt }) => takenAt).sort();
    if (times.length === 0) return [];
    const { rows, status } = await readRecords('vitals', {
        from: new Date(Date.parse(times[0]!) - MINUTE),
        to: new Date(Date.parse(times.at(-1)!) + MINUTE),
    });
    if (status !== 'ready') throw new ImportError('history_unavailable');
    return newReadings(readings, rows);
}

export const addition = (row: VitalReading): RecordEdit => ({
    table: 'vitals',
    row,
});

export const removal = ({ id }: VitalReading): RecordEdit => ({
    table: 'vitals',
    row: { id },
    deleted: true,
});

/** Saves any number of edits, and says after each part how many are stored. */
export async function saveInParts(
    edits: RecordEdit[],
    onSaved: (count: number) => Promise<void>,
): Promise<void> {
    // Sending waits for the last part, since it would slow the storing.
    const store = (part: RecordEdit[]): Promise<void> =>
        saveRecords(part, { sync: false });
    try {
        for (let saved = 0; saved < edits.length; saved += MAX_ROWS_PER_SAVE) {
            const part = edits.slice(saved, saved + MAX_ROWS_PER_SAVE);
            // A device that is full has room again once its queue is sent.
            await store(part).catch(async () => {
                await syncNow();
                await store(part);
            });
            await onSaved(saved + part.length);
        }
    } finally {
        void syncNow();
    }
}
