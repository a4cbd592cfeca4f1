import { LoadingPanel, MessageCard } from '@/components/state';
import {
    useGrantCheck,
    useIsInView,
} from '@/features/sharedWithMe/useGrantCheck';
import { KeepState } from '@/lib/keptState';
import { useSession } from '@/stores/session';
import { space } from '@/styles/tokens';
import type { Grant } from '@medication-reminder/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { SignInAgainNotice } from '../account/SignInAgainNotice';

interface Props {
    /** For a screen that has no gutter and does not scroll. */
    inset?: boolean;
    /** What `useKeptState` starts from. */
    view?: Record<string, unknown>;
    children: (grants: Grant[], recheck: () => Promise<void>) => ReactNode;
}

/**
 * The door to other people's records. It shows them only while the screen is
 * in view and the server keeps confirming the grants; once unmounted, their
 * queries leave memory. Only the chosen page and range are kept meanwhile.
 */
export function CheckedGrants(props: Props): ReactNode {
    const isInView = useIsInView();
    const hasEnded = useSession((session) => session.expired);
    if (hasEnded)
        return (
            <Panel inset={props.inset}>
                <SignInAgainNotice />
            </Panel>
        );
    return (
        <KeepState initial={props.view}>
            {isInView && <Checking {...props} />}
        </KeepState>
    );
}

function Checking({ inset, children }: Props): ReactNode {
    const { t } = useTranslation();
    const { grants, failure, recheck } = useGrantCheck();
    if (grants) return children(grants, recheck);
    return (
        <Panel inset={inset}>
            {failure ? (
                <MessageCard
                    icon="cloud-offline"
                    tone="warning"
                    title={t('family.offline.title')}
                    message={t('family.offline.message')}
                    action={{ label: t('common.retry'), onPress: recheck }}
                />
            ) : (
                <LoadingPanel />
            )}
        </Panel>
    );
}

function Panel({
    inset,
    children,
}: {
    inset?: boolean;
    children: ReactNode;
}): ReactNode {
    if (!inset) return children;
    return (
        <ScrollView tabIndex={0} contentContainerStyle={{ padding: space.xl }}>
            {children}
        </ScrollView>
    );
}
