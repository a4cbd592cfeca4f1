import { useLanguage } from '@/i18n';
import { keptOffline } from '@/lib/keptOffline';
import { loadOf, type Load } from '@/lib/load';
import { queryClient } from '@/lib/queryClient';
import { fetchArticle, fetchArticles } from '@/services/education';
import {
    compareText,
    rankArticles,
    type Article,
} from '@medication-reminder/core';
import { useQuery } from '@tanstack/react-query';
import { useProfile } from '../account/useProfile';
import { planInEffect, usePlans } from '../medications/usePlans';
import { useRecords } from '../records';

const LIST = ['articles'];

export interface Articles extends Load {
    /** Undefined until this device has them. */
    articles?: Article[];
}

/**
 * Every published article, in both languages. The device keeps the whole list,
 * so one answer from the server also removes whatever was withdrawn.
 */
function useArticles(): Articles {
    const query = useQuery({
        queryKey: LIST,
        queryFn: fetchArticles,
        ...keptOffline,
        // Checked at each launch, sign-in, return and reconnection, not on each screen.
        staleTime: 0,
        refetchOnMount: false,
    });
    return { articles: query.data, ...loadOf(query) };
}

/** The kept copy shows at once, while the server is asked whether it still stands. */
export function useArticle(id: string): Load & { article?: Article | null } {
    const { articles, ...load } = useArticles();
    const { data: fresh } = useQuery({
        queryKey: ['article', id],
        queryFn: async () => {
            const article = await fetchArticle(id);
            if (!article)
                void queryClient.invalidateQueries({ queryKey: LIST });
            return article;
        },
        gcTime: 0,
    });
    return fresh === undefined
        ? { ...load, article: articles?.find((kept) => kept.id === id) }
        : { ...load, status: 'ready', article: fresh };
}

/** Those for this patient, in their language, the closest match first. */
export function useMatchedArticles(): Articles {
    const all = useArticles();
    const language = useLanguage();
    const profile = useProfile();
    const planned = usePlans().plans.flatMap((plan) => {
        const { medicineId, removed } = planInEffect(plan, new Date());
        return medicineId && !removed ? medicineId : [];
    });
    const topics = profile && {
        ...profile,
        medicineIds: [...profile.medicineIds, ...planned],
    };
    const readable = all.articles?.filter(({ locale }) => locale === language);
    return {
        ...all,
        articles:
            readable && topics ? rankArticles(readable, topics) : undefined,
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
