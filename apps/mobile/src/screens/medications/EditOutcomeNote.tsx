import { Notice, Text } from '@/components/ui';
import { durationText } from '@/features/medications';
import { useRecordOwner } from '@/features/records';
import { formatMoment } from '@/i18n/dates';
import { useNow } from '@/lib/useNow';
import type { EditOutcome } from '@medication-reminder/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

interface Props {
    outcome: Pick<EditOutcome, 'nextDose' | 'gap'>;
}

/** The next dose after an edit, on this device's clock, and any unusual gap. */
export function EditOutcomeNote({
    outcome: { nextDose, gap },
}: Props): ReactNode {
    const { t } = useTranslation();
    const now = useNow();
    const { timeZone } = useRecordOwner();
    return (
        <>
            <Text variant="rowTitle">
                {nextDose
                    ? t('medications.nextDose', {
                          when: formatMoment(
                              nextDose.scheduledAt,
                              now,
                              timeZone,
                          ),
                      })
                    : t('medications.noNextDose')}
            </Text>
            {gap && (
                <Notice
                    tone="warning"
                    message={t(`medications.gap.${gap.kind}`, {
                        when: formatMoment(gap.doseAt, now, timeZone),
                        gap: durationText(gap.milliseconds),
                    })}
                />
            )}
        </>
    );
}
