import { LoadingPanel, MessageCard } from '@/components/state';
import {
    useGrantCheck,
    useIsInView,
} from '@/features/sharedWithMe/useGrantCheck';
import { space } from '@/styles/tokens';
import type { Grant } from '@medication-reminder/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

interface Props {
    /** For a screen that has no gutter and does not scroll. */
    inset?: boolean;
    children: (grants: Grant[]) => ReactNode;
}

/**
 * The door to other people's records. It shows them only while the screen is
 * in view and the server keeps confirming the grants; once unmounted, their
 * queries leave memory.
 */
export function CheckedGrants(props: Props): ReactNode {
    return useIsInView() && <Checking {...props} />;
}

function Checking({ inset, children }: Props): ReactNode {
    const { t } = useTranslation();
    const check = useGrantCheck();
    if (check.isSuccess) return children(check.data);
    const panel =
        check.errorUpdateCount > 0 ? (
            <MessageCard
                icon="cloud-offline"
                tone="warning"
                title={t('family.offline.title')}
                message={t('family.offline.message')}
                action={{
                    label: t('common.retry'),
                    onPress: () => void check.refetch(),
                }}
            />
        ) : (
            <LoadingPanel />
        );
    return inset ? (
        <ScrollView tabIndex={0} contentContainerStyle={{ padding: space.xl }}>
            {panel}
        </ScrollView>
    ) : (
        panel
    );
}
