import { Notice } from '@/components/ui';
import { useSyncStatus } from '@/features/records';
import { useHasSignInEnded } from '@/stores/session';
import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ClockNotice } from './ClockNotice';

function LinkedNotice(props: ComponentProps<typeof Notice>): ReactNode {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const onPress = (): void => navigation.navigate('SyncStatus');
    return <Notice {...props} action={{ label: t('sync.details'), onPress }} />;
}

/** What needs the patient's hand. */
export function SyncNotices(): ReactNode {
    const { t } = useTranslation();
    const refused = useSyncStatus('refused');
    return (
        <>
            <ClockNotice />
            {refused.length > 0 && (
                <LinkedNotice
                    tone="warning"
                    icon="alert-circle"
                    title={t('sync.refused', { count: refused.length })}
                    message={t('sync.refusedHelp')}
                />
            )}
        </>
    );
}

/** Goes below the checklist, which it would otherwise move under a finger. */
export function WaitingNotice(): ReactNode {
    const { t } = useTranslation();
    const waiting = useSyncStatus('waiting');
    const failing = useSyncStatus('failing');
    // Connecting would not help, and another notice says what would.
    const hasEnded = useHasSignInEnded();
    if (hasEnded || !failing || waiting.length === 0) return null;
    return (
        <LinkedNotice
            icon="cloud-upload"
            title={t('sync.waiting', { count: waiting.length })}
            message={t('sync.waitingHelp')}
        />
    );
}
