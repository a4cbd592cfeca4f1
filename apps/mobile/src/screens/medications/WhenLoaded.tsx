import { FailedPanel, LoadingPanel } from '@/components/state';
import { Text } from '@/components/ui';
import type { RecordsStatus } from '@/features/records';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

interface Props extends PropsWithChildren {
    status: RecordsStatus;
    retry: () => void;
    /** A line in place of a panel, for use inside a card. */
    brief?: boolean;
    advice?: string;
}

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
