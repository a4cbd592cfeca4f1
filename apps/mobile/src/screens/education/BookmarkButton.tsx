import { IconButton } from '@/components/ui';
import { useBookmark } from '@/features/education/useBookmark';
import type { Article } from '@medication-reminder/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

interface Props {
    article: Article;
    bare?: boolean;
}

export function BookmarkButton({
    article: { id, title },
    bare,
}: Props): ReactNode {
    const { t } = useTranslation();
    const { saved, toggle } = useBookmark(id);
    return (
        <IconButton
            bare={bare}
            role="checkbox"
            aria-checked={saved}
            icon={saved ? 'bookmark' : 'bookmark-outline'}
            color={saved ? 'primary' : 'textSecondary'}
            label={t('education.bookmark', { title })}
            onPress={toggle}
        />
    );
}
