import type { Language } from '../common';
import type { ArticleCategory } from './articles';
import type { PartnerCategory } from './partners';

// Editors choose a category by the name that patients then read.

export const ARTICLE_CATEGORY_NAMES = {
    en: {
        disease: 'Disease',
        sideEffects: 'Side effects',
        care: 'Care',
        comorbidity: 'Comorbidity',
        diet: 'Diet',
        exercise: 'Exercise',
    },
    'zh-TW': {
        disease: '認識疾病',
        sideEffects: '副作用',
        care: '照護',
        comorbidity: '相關疾病',
        diet: '飲食',
        exercise: '運動',
    },
} satisfies Record<Language, Record<ArticleCategory, string>>;

export const PARTNER_CATEGORY_NAMES = {
    en: {
        food: 'Food',
        medical: 'Medical care',
        living: 'Living',
        transport: 'Transport',
    },
    'zh-TW': {
        food: '飲食',
        medical: '醫療',
        living: '生活',
        transport: '交通',
    },
} satisfies Record<Language, Record<PartnerCategory, string>>;
