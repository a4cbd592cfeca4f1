import { Button } from '@/components/ui';
import { useToday } from '@/features/clock/ownerClock';
import { useRecordOwner } from '@/features/records';
import { toWallClock, type Visit } from '@medication-reminder/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

/** Opens the summary for the doctor: of these days, or else since the last visit. */
export function SummaryButton({ days }: { days?: number }): ReactNode {
    const { t } = useTranslation();
    const navigation = useNavigation();
    if (useRecordOwner().readOnly) return null;
    return (
        <Button
            compact
            variant="outline"
            icon="reader-outline"
            label={t('report.show')}
            onPress={() => navigation.navigate('VisitSummary', { days })}
        />
    );
}

/** On a visit of today or later. */
export function VisitSummaryButton({ visit }: { visit: Visit }): ReactNode {
    const { date } = toWallClock(visit.at, useRecordOwner().timeZone);
    return date >= useToday() && <SummaryButton />;
}
