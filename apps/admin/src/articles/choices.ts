import { ARTICLE_CATEGORIES, REVIEW_STATUSES } from '@medication-reminder/core';
import { choicesOf, LANGUAGE_NAMES } from '../i18n';

export const CATEGORIES = choicesOf(ARTICLE_CATEGORIES, 'articleCategories');
export const STATUSES = choicesOf(REVIEW_STATUSES, 'status');
export const LOCALES = LANGUAGE_NAMES.map(({ locale, name }) => ({
    id: locale,
    name,
}));
