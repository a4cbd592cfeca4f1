import { Card, Icon, Inline, Stack, Text, Touchable } from '@/components/ui';
import {
    scheduleSummary,
    useMedicineName,
    type SupplyLevel,
} from '@/features/medications';
import { useNow } from '@/lib/useNow';
import { useIsCramped } from '@/styles/theme';
import { size, space } from '@/styles/tokens';
import { planState, type MedPlan } from '@medication-reminder/core';
import type { ReactNode } from 'react';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MedicineTile } from './MedicineTile';
import { PlanPills } from './PlanPills';
import { SupplyBar } from './SupplyBar';
import { WaitingChangeNotice } from './WaitingChangeNotice';
import { ZoneNote } from './ZoneNote';

interface Props {
    plan: MedPlan;
    level: SupplyLevel | undefined;
    onOpen: (planId: string) => void;
}

export const PlanCard = memo(function PlanCard({
    plan,
    level,
    onOpen,
}: Props): ReactNode {
    const { t } = useTranslation();
    const name = useMedicineName()(plan);
    const cramped = useIsCramped();
    const ended = planState(plan, useNow()) === 'ended';
    return (
        <Card aria-label={name} style={styles.card}>
            <Touchable
                accessibilityHint={t('planList.details')}
                onPress={() => onOpen(plan.id)}
            >
                <Inline wrap={cramped} style={styles.row}>
                    <MedicineTile medicine={plan} side={size.control} />
                    <Stack gap="xxs" fill={!cramped} style={styles.words}>
                        <Text variant="rowTitle">
                            {name}
                            {plan.strength && (
                                <Text color="textSecondary">{` ${plan.strength}`}</Text>
                            )}
                        </Text>
                        <Text variant="detail">{scheduleSummary(plan)}</Text>
                        <ZoneNote timeZone={plan.timeZone} />
                        {level && !ended && <SupplyBar level={level} />}
                        <PlanPills plan={plan} low={!!level?.low} />
                    </Stack>
                    {!cramped && (
                        <Icon
                            name="chevron-forward"
                            color="hint"
                            size={size.smallIcon}
                        />
                    )}
                </Inline>
            </Touchable>
            <WaitingChangeNotice plan={plan} style={styles.waiting} />
        </Card>
    );
});

const styles = StyleSheet.create({
    card: { padding: 0 },
    row: { padding: space.md },
    waiting: { margin: space.md, marginTop: 0 },
    words: { maxWidth: '100%' },
});
