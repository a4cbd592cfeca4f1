import { LoadingPanel } from '@/components/state';
import { Text } from '@/components/ui';
import { useOnDemand } from '@/lib/useOnDemand';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

export function useMarkdown(): UseQueryResult<typeof import('./MarkdownBody')> {
    return useOnDemand('markdown', () => import('./MarkdownBody'));
}

export function ArticleBody({ markdown }: { markdown: string }): ReactNode {
    const { data: renderer, isPending } = useMarkdown();
    if (renderer) return <renderer.MarkdownBody markdown={markdown} />;
    // A browser that cannot fetch the renderer still shows the text.
    return isPending ? <LoadingPanel /> : <Text>{markdown}</Text>;
}
