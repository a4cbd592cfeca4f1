import type { Load } from '@/lib/load';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '../ui';
import { FailedPanel, LoadingPanel } from './MessageCard';

interface Props extends Load, PropsWithChildren {
    /** A line in place of a panel, for use inside a card. */
    brief?: boolean;
    advice?: string;
}

/** Its children once they are ready, and until then the wait or the failure. */
export function WhenLoaded({
    status,
    retry,
    brief,
    advice,
    children,
}: Props): ReactNode {
    const { t } = useTranslation();
    if (status === 'ready') return children;
    const loading = status === 'loading';
    if (!brief)
        return loading ? (
            <LoadingPanel />
        ) : (
            <FailedPanel onRetry={retry} advice={advice} />
        );
    return (
        <Text color="textSecondary">
            {t(loading ? 'common.loading' : 'common.loadFailed')}
        </Text>
    );
}
