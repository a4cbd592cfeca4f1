import type { ArticleCategory, Language } from '@medication-reminder/core';
import type { ConditionKey, MedicineKey } from '../starterList';

/** Written by a language model and not medically reviewed. */
export interface SampleArticle extends Record<
    Language,
    { title: string; body: string }
> {
    category: ArticleCategory;
    medicines?: MedicineKey[];
    conditions?: ConditionKey[];
}
