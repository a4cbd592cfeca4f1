import { LANGUAGES } from '@medication-reminder/core';
import { eq } from 'drizzle-orm';
import type { Queries } from '../db/access';
import { SAMPLE_ARTICLES } from './sampleArticles';
import { SAMPLE_PARTNERS } from './samplePartners';
import {
    STARTER_CONDITIONS,
    STARTER_MEDICINES,
    starterCondition,
    starterMedicine,
} from './starterList';
import { articles, conditions, medicines, partnerServices } from './tables';

/** Early enough to be in the past on any clock. */
const PUBLISHED_AT = '2000-01-01T00:00:00.000Z';

const articleRows = SAMPLE_ARTICLES.flatMap((article) =>
    LANGUAGES.map((locale) => ({
        ...article[locale],
        locale,
        category: article.category,
        medicineIds: article.medicines?.map((key) => starterMedicine(key).id),
        conditionIds: article.conditions?.map(
            (key) => starterCondition(key).id,
        ),
        publishedAt: PUBLISHED_AT,
        sample: true,
    })),
);

/** Runs once on a new database, and never in production. */
export async function loadSampleContent({ orm }: Queries): Promise<void> {
    await orm.insert(conditions).values(STARTER_CONDITIONS);
    await orm.insert(medicines).values(STARTER_MEDICINES);
    await orm.insert(partnerServices).values(
        SAMPLE_PARTNERS.map((partner) => ({
            ...partner,
            active: true,
            sample: true,
        })),
    );
    await orm.insert(articles).values(articleRows);
    // Shown, but with no reviewer and no review date.
    await orm
        .update(articles)
        .set({ reviewStatus: 'approved' })
        .where(eq(articles.sample, true));
}
