import { LoadingPanel } from '@/components/state';
import { Text } from '@/components/ui';
import { lazy, Suspense, type ComponentType, type ReactNode } from 'react';

interface Props {
    markdown: string;
}

function PlainBody({ markdown }: Props): ReactNode {
    return <Text>{markdown}</Text>;
}

/** A browser that cannot fetch the renderer still shows the text. */
export function loadMarkdown(): Promise<{ default: ComponentType<Props> }> {
    return import('./MarkdownBody').catch(() => ({ default: PlainBody }));
}

const Body = lazy(loadMarkdown);

export function ArticleBody(props: Props): ReactNode {
    return (
        <Suspense fallback={<LoadingPanel />}>
            <Body {...props} />
        </Suspense>
    );
}
