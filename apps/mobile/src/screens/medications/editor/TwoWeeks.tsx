import { Card, Text } from '@/components/ui';
import { useToday } from '@/features/clock/ownerClock';
import type { PlanPreview } from '@/features/medications/usePlanPreview';
import { formatDay } from '@/i18n/dates';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DayRuns } from '../DayRuns';
import { GapWarning } from '../EditOutcomeNote';

export function TwoWeeks({ runs, lastDate, gap }: PlanPreview): ReactNode {
    const { t } = useTranslation();
    const today = useToday();
    const title = t('planEditor.preview.title');
    if (runs.length === 0) return null;
    return (
        <>
            <Card tone="primary" aria-label={title}>
                <Text variant="label" color="primary">
                    {title}
                </Text>
                <DayRuns runs={runs} />
                {lastDate && (
                    <Text variant="rowTitle">
                        {t('planEditor.preview.last', {
                            day: formatDay(lastDate, today),
                        })}
                    </Text>
                )}
            </Card>
            {gap && <GapWarning gap={gap} />}
        </>
    );
}
