import { Notice } from '@/components/ui';
import { useSyncStatus } from '@/features/records';
import { formatDuration } from '@/i18n/dates';
import { CLOCK_TOLERANCE } from '@medication-reminder/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

export function ClockNotice(): ReactNode {
    const { t } = useTranslation();
    const clockError = useSyncStatus('clockError');
    const error = Math.abs(clockError);
    if (error <= CLOCK_TOLERANCE) return null;
    return (
        <Notice
            tone="warning"
            icon="time"
            title={t(`sync.clock.${clockError > 0 ? 'fast' : 'slow'}`, {
                amount: formatDuration(error),
            })}
            message={t('sync.clock.help')}
        />
    );
}
