import { api } from '@/api/client';
import { readAllPages } from '@/api/pages';
import {
    ARTICLE_CATEGORIES,
    knownOr,
    type Article,
} from '@medication-reminder/core';

export async function fetchArticles(): Promise<Article[]> {
    return (await readAllPages<Article>(api, '/articles')).map((article) => ({
        ...article,
        category: knownOr(ARTICLE_CATEGORIES, article.category, 'care'),
    }));
}
