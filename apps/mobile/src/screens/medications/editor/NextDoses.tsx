import { Card, Icon, Inline, Text } from '@/components/ui';
import { useMomentText } from '@/features/clock/ownerClock';
import type { PlanPreview } from '@/features/medications/usePlanEditor';
import { size } from '@/styles/tokens';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { GapWarning } from '../EditOutcomeNote';

export function NextDoses({ doses, gap }: PlanPreview): ReactNode {
    const { t } = useTranslation();
    const momentText = useMomentText();
    const title = t('medications.editor.preview');
    if (doses.length === 0) return null;
    return (
        <>
            <Card tone="primary" aria-label={title}>
                <Text variant="label" color="primary">
                    {title}
                </Text>
                {doses.map(({ id, scheduledAt }) => (
                    <Inline key={id} gap="sm">
                        <Icon
                            name="notifications"
                            color="primary"
                            size={size.smallIcon}
                        />
                        <Text>{momentText(scheduledAt)}</Text>
                    </Inline>
                ))}
            </Card>
            {gap && <GapWarning gap={gap} />}
        </>
    );
}
