import { Notice, Stack } from '@/components/ui';
import { useDaysAround } from '@/features/clock/ownerClock';
import { freshNow } from '@/features/medications';
import { useRecordOwner, useRecords } from '@/features/records';
import { timedFindingText } from '@/features/vitals/danger';
import { useNow } from '@/lib/useNow';
import { space } from '@/styles/tokens';
import { dangersBefore } from '@medication-reminder/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

/** A dangerous reading of the last two hours, beside the doses. It never says to change one. */
export function DangerNote(): ReactNode {
    const { t } = useTranslation();
    const { timeZone } = useRecordOwner();
    const { rows } = useRecords('vitals', useDaysAround(1));
    const readings = dangersBefore(rows, freshNow(useNow()));
    if (readings.length === 0) return null;
    return (
        <Stack style={{ paddingHorizontal: space.md }}>
            <Notice
                tone="danger"
                title={readings
                    .map((reading) => timedFindingText(reading, timeZone))
                    .join('\n')}
                message={t('doses.medical.askFirst')}
            />
        </Stack>
    );
}
