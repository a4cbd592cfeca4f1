import { Text } from '@/components/ui';
import { useRecordOwner } from '@/features/records';
import { zoneName } from '@/i18n/dates';
import { useNow } from '@/lib/useNow';
import { zoneOffset } from '@medication-reminder/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

/** Names a plan's zone while its clocks differ from this device's. */
export function ZoneNote({ timeZone }: { timeZone: string }): ReactNode {
    const { t } = useTranslation();
    const now = useNow().getTime();
    const here = useRecordOwner().timeZone;
    if (zoneOffset(now, timeZone) === zoneOffset(now, here)) return null;
    return (
        <Text variant="detail">
            {t('medications.plan.zone', { zone: zoneName(timeZone) })}
        </Text>
    );
}
