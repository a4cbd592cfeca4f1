import type { ReactNode } from 'react';

export function RecommendedArticles(): ReactNode {
    return null;
}
