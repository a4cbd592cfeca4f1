import type { ArticleCategory, Language } from '@medication-reminder/core';
import { choicesOf } from '../pages';

export const CATEGORIES = choicesOf({
    disease: 'Disease',
    sideEffects: 'Side effects',
    care: 'Care',
    comorbidity: 'Comorbidity',
    diet: 'Diet',
    exercise: 'Exercise',
} satisfies Record<ArticleCategory, string>);

export const LOCALES = choicesOf({
    'zh-TW': '繁體中文',
    en: 'English',
} satisfies Record<Language, string>);

export const STATUSES = choicesOf({ draft: 'Draft', approved: 'Approved' });
