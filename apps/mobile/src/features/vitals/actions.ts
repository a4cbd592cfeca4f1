import { showToast } from '@/components/ui';
import { i18n } from '@/i18n';
import { listText } from '@/i18n/lists';
import { useRecordsState } from '@/stores/records';
import {
    companionOf,
    MINUTE,
    type VitalReading,
} from '@medication-reminder/core';
import type { RecordEdit } from '../records';
import { saveAndTell } from '../records/saveAndTell';
import { valueText } from './words';

/** Those on the device, of the minute that begins at this instant. */
export function readingsFromMinute(at: string): VitalReading[] {
    const range = { from: new Date(at), to: new Date(Date.parse(at) + MINUTE) };
    const store = useRecordsState.getState().open?.store;
    return (store?.rows('vitals', range) ?? []) as VitalReading[];
}

/** The edits that store `rows`, and remove whichever of `others` is not among them. */
export function replacing(
    others: { id: string }[],
    rows: Omit<VitalReading, 'updatedAt'>[],
): RecordEdit[] {
    const table = 'vitals';
    const gone = others.filter(({ id }) => !rows.some((row) => row.id === id));
    return [
        ...rows.map((row): RecordEdit => ({ table, row })),
        ...gone.map(({ id }): RecordEdit => ({
            table,
            row: { id },
            deleted: true,
        })),
    ];
}

/** Undo brings back the readings as they were, and removes the new ones. */
export function offerUndo(
    message: string,
    saved: { id: string }[],
    before: VitalReading[],
): void {
    showToast(message, {
        onUndo: () =>
            void saveAndTell(replacing(saved, before), i18n.t('common.undone')),
    });
}

/** A blood pressure takes its pulse with it. */
export function deleteReading(reading: VitalReading): Promise<boolean> {
    const pulse = companionOf(reading, readingsFromMinute(reading.takenAt));
    const rows = pulse ? [reading, pulse] : [reading];
    const value = listText(rows.map((row) => valueText(row.type, row)));
    return saveAndTell(
        replacing(rows, []),
        i18n.t('vitals.table.deleted', { value }),
        () => replacing([], rows),
    );
}
