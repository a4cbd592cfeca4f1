import { MessageCard } from '@/components/state';
import { Chips, Screen, Segments } from '@/components/ui';
import {
    useMatchedArticles,
    useSavedArticles,
} from '@/features/education/useArticles';
import { ARTICLE_CATEGORIES } from '@medication-reminder/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MedicineAdvice } from '../hotline/MedicineAdvice';
import { useMarkdown } from './ArticleBody';
import { ArticleList } from './ArticleList';

const VIEWS = ['matched', 'saved'] as const;
const FILTERS = ['all', ...ARTICLE_CATEGORIES] as const;

export function EducationScreen(): ReactNode {
    const { t } = useTranslation();
    const [view, setView] = useState<(typeof VIEWS)[number]>('matched');
    // A browser fetches the renderer now, in case it is offline when one opens.
    useMarkdown();
    return (
        <Screen title={t('common.tabs.Education')}>
            <Segments
                deferred
                label={t('education.lists')}
                options={VIEWS.map((value) => ({
                    value,
                    label: t(`education.${value}`),
                }))}
                value={view}
                onChange={setView}
            />
            {view === 'matched' ? <MatchedArticles /> : <SavedArticles />}
            <MedicineAdvice />
        </Screen>
    );
}

function MatchedArticles(): ReactNode {
    const { t } = useTranslation();
    const [filter, setFilter] = useState<(typeof FILTERS)[number]>('all');
    const matched = useMatchedArticles();
    return (
        <>
            <Chips
                label={t('education.category')}
                options={FILTERS.map((value) => ({
                    value,
                    label: t(`education.categories.${value}`),
                }))}
                value={filter}
                onChange={setFilter}
            />
            <ArticleList
                {...matched}
                articles={matched.articles?.filter(
                    ({ category }) => filter === 'all' || category === filter,
                )}
                empty={
                    <MessageCard
                        icon="book"
                        title={t('education.none')}
                        message={t('education.noneHelp')}
                    />
                }
            />
        </>
    );
}

function SavedArticles(): ReactNode {
    const { t } = useTranslation();
    return (
        <ArticleList
            {...useSavedArticles()}
            empty={
                <MessageCard
                    icon="bookmark"
                    title={t('education.noneSaved')}
                    message={t('education.noneSavedHelp')}
                />
            }
        />
    );
}
