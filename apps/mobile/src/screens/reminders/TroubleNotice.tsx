import { Notice } from '@/components/ui';
import {
    retryReminders,
    systemPages,
    turnOnReminders,
    useReminders,
    visitSystemPage,
} from '@/features/reminders';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { HindranceNotice } from './HindranceNotice';

/** Why this device will not ring, and the way to mend it. */
export function TroubleNotice(): ReactNode {
    const { t } = useTranslation();
    const { off, failed, permission } = useReminders();
    if (off) {
        const inBrowser = off === 'denied' && systemPages.length === 0;
        const fix = { label: t('reminders.off.fix'), onPress: turnOnReminders };
        return (
            <Notice
                tone={off === 'switchedOff' ? 'info' : 'warning'}
                icon="notifications-off"
                title={t('reminders.off.title')}
                message={t(
                    `reminders.off.${inBrowser ? 'deniedInBrowser' : off}`,
                )}
                action={inBrowser ? undefined : fix}
            />
        );
    }
    if (failed)
        return (
            <Notice
                tone="danger"
                title={t('reminders.failed.title')}
                message={t('reminders.failed.message')}
                action={{ label: t('common.retry'), onPress: retryReminders }}
            />
        );
    if (permission !== 'muted') return <HindranceNotice />;
    return (
        <Notice
            tone="warning"
            icon="volume-mute"
            title={t('reminders.muted.title')}
            message={t('reminders.muted.message')}
            action={{
                label: t('reminders.system.open'),
                onPress: () => visitSystemPage('notifications'),
            }}
        />
    );
}
