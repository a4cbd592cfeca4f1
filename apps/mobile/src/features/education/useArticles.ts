import { useLanguage } from '@/i18n';
import { keptOffline } from '@/lib/keptOffline';
import { loadOf, type Load } from '@/lib/load';
import { fetchArticles } from '@/services/education';
import {
    compareText,
    rankArticles,
    type Article,
} from '@medication-reminder/core';
import { useQuery } from '@tanstack/react-query';
import { useProfile } from '../account/useProfile';
import { useRecords } from '../records';

export interface Articles extends Load {
    /** Undefined until this device has them. */
    articles?: Article[];
}

/**
 * Every published article, in both languages. The device keeps the whole list,
 * so one answer from the server also removes whatever was withdrawn.
 */
export function useArticles(): Articles {
    const query = useQuery({
        queryKey: ['articles'],
        queryFn: fetchArticles,
        ...keptOffline,
        // Checked at each launch, return and reconnection, not on each screen.
        staleTime: 0,
        refetchOnMount: false,
    });
    return { articles: query.data, ...loadOf(query) };
}

/** Those for this patient, in their language, the closest match first. */
export function useMatchedArticles(): Articles {
    const all = useArticles();
    const language = useLanguage();
    const profile = useProfile();
    const readable = all.articles?.filter(({ locale }) => locale === language);
    return {
        ...all,
        articles:
            readable && profile ? rankArticles(readable, profile) : undefined,
    };
}

/** The last saved first, whatever its language and whoever it is for. */
export function useSavedArticles(): Articles {
    const all = useArticles();
    const { rows, status, retry } = useRecords('bookmarks');
    if (status !== 'ready' && rows.length === 0) return { status, retry };
    const { articles } = all;
    return {
        ...all,
        articles:
            articles &&
            [...rows]
                .sort((a, b) => compareText(b.createdAt, a.createdAt))
                .flatMap(
                    ({ articleId }) =>
                        articles.find(({ id }) => id === articleId) ?? [],
                ),
    };
}
