import { showToast } from '@/components/ui';
import type { Edit } from '@/database/drafts';
import { i18n } from '@/i18n';
import { saveRecords } from './actions';

async function saveOrWarn(edits: Edit[]): Promise<boolean> {
    try {
        await saveRecords(edits);
        return true;
    } catch {
        showToast(i18n.t('common.errors.not_saved'), { failed: true });
        return false;
    }
}

/**
 * Saves, then shows `message`, or shows the failure and gives false. `undo`
 * gives the edits that take it back.
 */
export async function saveAndTell(
    edits: Edit[],
    message: string,
    undo?: () => Edit[],
    place: { atTop?: boolean } = {},
): Promise<boolean> {
    const saved = await saveOrWarn(edits);
    if (saved)
        showToast(message, {
            ...place,
            onUndo:
                undo &&
                (() =>
                    void saveAndTell(
                        undo(),
                        i18n.t('common.undone'),
                        undefined,
                        place,
                    )),
        });
    return saved;
}
