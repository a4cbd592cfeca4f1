import { showError, showToast } from '@/components/ui';
import { i18n } from '@/i18n';
import { deleteRecord, saveRecord, useRecords } from '../records';

async function setBookmark(articleId: string, saved: boolean): Promise<void> {
    try {
        if (saved) {
            const createdAt = new Date().toISOString();
            await saveRecord('bookmarks', {
                id: articleId,
                articleId,
                createdAt,
            });
            showToast(i18n.t('education.added'));
        } else {
            await deleteRecord('bookmarks', articleId);
            showToast(i18n.t('education.removed'), {
                onUndo: () => void setBookmark(articleId, true),
            });
        }
    } catch (error) {
        showError(error);
    }
}

export function useBookmark(articleId: string): {
    saved: boolean;
    toggle: () => void;
} {
    const { rows } = useRecords('bookmarks');
    const saved = rows.some(({ id }) => id === articleId);
    return { saved, toggle: () => void setBookmark(articleId, !saved) };
}
