import { api } from '@/api/client';
import { ApiError } from '@/api/errors';
import { readAllPages } from '@/api/pages';
import {
    ARTICLE_CATEGORIES,
    knownOr,
    type Article,
} from '@medication-reminder/core';

const withKnownCategory = (article: Article): Article => ({
    ...article,
    category: knownOr(ARTICLE_CATEGORIES, article.category, 'care'),
});

export async function fetchArticles(): Promise<Article[]> {
    return (await readAllPages<Article>(api, '/articles')).map(
        withKnownCategory,
    );
}

/** Null once it is withdrawn. */
export async function fetchArticle(id: string): Promise<Article | null> {
    try {
        const { data } = await api.get<Article>(
            `/articles/${encodeURIComponent(id)}`,
        );
        return withKnownCategory(data);
    } catch (error) {
        if (error instanceof ApiError && error.status === 404) return null;
        throw error;
    }
}
