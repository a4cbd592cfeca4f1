import { showToast } from '@/components/ui';
import { i18n } from '@/i18n';
import { errorText } from '@/i18n/reasons';
import type { VitalReading } from '@medication-reminder/core';
import { saveRecords, type RecordEdit } from '../records';
import { valueText } from './words';

function showFailure(error: unknown): void {
    showToast(errorText(error), { failed: true });
}

export function offerUndo(message: string, undo: RecordEdit[]): void {
    showToast(message, {
        onUndo: () => void saveRecords(undo).catch(showFailure),
    });
}

export function removalOf({ id }: { id: string }): RecordEdit {
    return { table: 'vitals', row: { id }, deleted: true };
}

export async function deleteReading(reading: VitalReading): Promise<void> {
    try {
        await saveRecords([removalOf(reading)]);
    } catch (error) {
        return showFailure(error);
    }
    const value = valueText(reading.type, reading);
    offerUndo(i18n.t('vitals.table.deleted', { value }), [
        { table: 'vitals', row: reading },
    ]);
}
