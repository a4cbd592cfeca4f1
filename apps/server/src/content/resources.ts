import type { ContentResource } from '@medication-reminder/core';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import { articles, conditions, medicines, partnerServices } from './tables';

export const CONTENT_TABLES: Record<
    ContentResource,
    PgTable & { id: PgColumn }
> = {
    articles,
    'partner-services': partnerServices,
    medicines,
    conditions,
};

export interface ContentRow extends Record<string, unknown> {
    id: string;
    revision: number;
    reviewStatus?: string;
    active?: boolean;
}

/** 0 if patients do not get the row. An article is shown as one exact revision. */
export function shownAs({
    reviewStatus,
    revision,
    active,
}: Partial<ContentRow>): number {
    return reviewStatus === 'approved' ? revision! : Number(!!active);
}
