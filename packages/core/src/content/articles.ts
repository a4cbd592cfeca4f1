import { z } from 'zod';
import {
    idSchema,
    instantSchema,
    languageSchema,
    nameSchema,
    textSchema,
} from '../common';

export const ARTICLE_CATEGORIES = [
    'disease',
    'sideEffects',
    'care',
    'comorbidity',
    'diet',
    'exercise',
] as const;
export type ArticleCategory = (typeof ARTICLE_CATEGORIES)[number];

export const REVIEW_STATUSES = ['draft', 'approved'] as const;
const MAX_BODY_LENGTH = 20_000;

/** What the content team writes. A change to any of it needs a new review. */
export const articleInputSchema = z.object({
    title: nameSchema,
    /** Markdown. */
    body: textSchema(MAX_BODY_LENGTH).min(1, 'required'),
    category: z.enum(ARTICLE_CATEGORIES, 'required'),
    locale: languageSchema,
    medicineIds: z.array(idSchema).default([]),
    conditionIds: z.array(idSchema).default([]),
    /** Null publishes it at its approval. */
    publishedAt: instantSchema.nullable().default(null),
});

/** An article as patients get it. */
export const articleSchema = articleInputSchema.extend({
    id: idSchema,
    reviewStatus: z.enum(REVIEW_STATUSES),
    reviewedAt: instantSchema.nullable(),
    /** Shown with a label, because nobody has reviewed it. */
    sample: z.boolean(),
});
export type Article = z.infer<typeof articleSchema>;

/** An article as the content team gets it. */
export const managedArticleSchema = articleSchema.extend({
    reviewedBy: z.string().nullable(),
    /** Counts edits, so that a save or an approval names the text it saw. */
    revision: z.int32(),
});
export type ManagedArticle = z.infer<typeof managedArticleSchema>;

type Topics = Pick<Article, 'medicineIds' | 'conditionIds'>;

const MATCHES = ['medicine', 'condition', 'general'] as const;
type ArticleMatch = (typeof MATCHES)[number];

/** Null for an article that is only about other medicines and conditions. */
function articleMatch(article: Topics, patient: Topics): ArticleMatch | null {
    const shares = (topic: keyof Topics): boolean =>
        article[topic].some((id) => patient[topic].includes(id));
    if (shares('medicineIds')) return 'medicine';
    if (shares('conditionIds')) return 'condition';
    const topics = article.medicineIds.length + article.conditionIds.length;
    return topics === 0 ? 'general' : null;
}

/** Those that match, the closest first. Equals keep their order. */
export function rankArticles<Ranked extends Topics>(
    articles: Ranked[],
    patient: Topics,
): Ranked[] {
    return MATCHES.flatMap((match) =>
        articles.filter((article) => articleMatch(article, patient) === match),
    );
}
