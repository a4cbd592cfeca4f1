import { showToast } from '@/components/ui';
import { i18n } from '@/i18n';
import type { VitalReading } from '@medication-reminder/core';
import type { RecordEdit } from '../records';
import { saveAndTell } from '../records/saveAndTell';
import { valueText } from './words';

function removalOf({ id }: { id: string }): RecordEdit {
    return { table: 'vitals', row: { id }, deleted: true };
}

/** Undo brings back the reading as it was, or else removes the new ones. */
export function offerUndo(
    message: string,
    saved: { id: string }[],
    before: VitalReading | undefined,
): void {
    const undo: RecordEdit[] = before
        ? [{ table: 'vitals', row: before }]
        : saved.map(removalOf);
    showToast(message, {
        onUndo: () => void saveAndTell(undo, i18n.t('common.undone')),
    });
}

export function deleteReading(reading: VitalReading): Promise<boolean> {
    const value = valueText(reading.type, reading);
    return saveAndTell(
        [removalOf(reading)],
        i18n.t('vitals.table.deleted', { value }),
        () => [{ table: 'vitals', row: reading }],
    );
}
