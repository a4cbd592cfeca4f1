import { Notice } from '@/components/ui';
import { useSyncStatus } from '@/features/records';
import { CLOCK_TOLERANCE, DAY, HOUR, MINUTE } from '@medication-reminder/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

const UNITS = { days: DAY, hours: HOUR, minutes: MINUTE };

function unitFor(ms: number): keyof typeof UNITS {
    if (ms >= 2 * DAY) return 'days';
    return ms >= 2 * HOUR ? 'hours' : 'minutes';
}

export function ClockNotice(): ReactNode {
    const { t } = useTranslation();
    const { clockError } = useSyncStatus();
    const error = Math.abs(clockError);
    if (error <= CLOCK_TOLERANCE) return null;
    const unit = unitFor(error);
    const count = Math.round(error / UNITS[unit]);
    return (
        <Notice
            tone="warning"
            icon="time"
            title={t(`sync.clock.${clockError > 0 ? 'fast' : 'slow'}`, {
                amount: t(`sync.clock.${unit}`, { count }),
            })}
            message={t('sync.clock.help')}
        />
    );
}
