import { CONDITION_ARTICLES } from './conditions';
import { LIFESTYLE_ARTICLES } from './lifestyle';
import { TREATMENT_ARTICLES } from './treatment';

export const SAMPLE_ARTICLES = [
    ...CONDITION_ARTICLES,
    ...TREATMENT_ARTICLES,
    ...LIFESTYLE_ARTICLES,
];
