import { i18n } from '@/i18n';
import { useRecords, type RecordEdit } from '../records';
import { saveAndTell } from '../records/saveAndTell';

function added(id: string): RecordEdit[] {
    const createdAt = new Date().toISOString();
    return [{ table: 'bookmarks', row: { id, articleId: id, createdAt } }];
}

function remove(id: string): Promise<boolean> {
    return saveAndTell(
        [{ table: 'bookmarks', row: { id }, deleted: true }],
        i18n.t('education.removed'),
        () => added(id),
    );
}

export function useBookmark(articleId: string): {
    saved: boolean;
    toggle: () => void;
} {
    const { rows } = useRecords('bookmarks');
    const saved = rows.some(({ id }) => id === articleId);
    const toggle = (): Promise<boolean> =>
        saved
            ? remove(articleId)
            : saveAndTell(added(articleId), i18n.t('education.added'));
    return { saved, toggle };
}
