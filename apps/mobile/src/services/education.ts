import { api } from '@/api/client';
import { readAllPages } from '@/api/pages';
import type { Article } from '@medication-reminder/core';

export const fetchArticles = (): Promise<Article[]> =>
    readAllPages(api, '/articles');
