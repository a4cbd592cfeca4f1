import {
    Card,
    Inline,
    Pill,
    ProgressBar,
    Row,
    Stack,
    SwitchRow,
    Text,
} from '@/components/ui';
import {
    planInEffect,
    repeatText,
    useMedicineName,
    useSupplyText,
    type SupplyLevel,
} from '@/features/medications';
import { formatDate } from '@/i18n/dates';
import { listText } from '@/i18n/lists';
import { useNow } from '@/lib/useNow';
import { createStyles } from '@/styles/theme';
import { size, space } from '@/styles/tokens';
import {
    changedFields,
    planState,
    type MedPlan,
} from '@medication-reminder/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ZoneNote } from './ZoneNote';

interface Props {
    plan: MedPlan;
    level: SupplyLevel | undefined;
    onSwitch: () => void;
}

export function PlanCard({ plan, level, onSwitch }: Props): ReactNode {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const name = useMedicineName()(plan);
    const state = planState(plan, useNow());
    const resting = state === 'paused' || state === 'ended';
    const styles = useStyles();
    const times = listText(plan.times);
    return (
        <Card aria-label={name}>
            <Row
                flush
                icon={plan.asNeeded ? 'bandage' : 'capsule'}
                tone={resting ? 'neutral' : 'primary'}
                title={name}
                detail={plan.doseText}
                accessibilityHint={t('common.edit')}
                onPress={() =>
                    navigation.navigate('PlanEditor', { planId: plan.id })
                }
            />
            <PlanPills plan={plan} low={!resting && !!level?.low} />
            {level && state !== 'ended' && (
                <SupplyBar name={name} level={level} />
            )}
            {state !== 'ended' && (
                <Stack gap="xs" style={styles.schedule}>
                    <SwitchRow
                        flush
                        title={times || repeatText(plan)}
                        detail={
                            plan.active
                                ? times && repeatText(plan)
                                : t('medications.plan.pausedHelp')
                        }
                        accessibilityHint={t('medications.plan.inUse', {
                            name,
                        })}
                        value={plan.active}
                        onChange={onSwitch}
                    />
                    <ZoneNote timeZone={plan.timeZone} />
                </Stack>
            )}
        </Card>
    );
}

function PlanPills({ plan, low }: { plan: MedPlan; low: boolean }): ReactNode {
    const { t } = useTranslation();
    const now = useNow();
    const state = planState(plan, now);
    const inEffect = planInEffect(plan, now);
    const changeWaits = Object.keys(changedFields(plan, inEffect)).length > 0;
    const dated = (
        key: 'notStarted' | 'until' | 'ended',
        date: string,
    ): ReactNode => (
        <Pill
            key={key}
            icon="calendar-outline"
            label={t(`medications.plan.${key}`, {
                date: formatDate(date, 'full'),
            })}
        />
    );
    const pills = [
        state === 'paused' && (
            <Pill
                key="paused"
                icon="pause"
                label={t('medications.plan.paused')}
            />
        ),
        state === 'notStarted' && dated('notStarted', plan.startDate),
        plan.endDate &&
            dated(state === 'ended' ? 'ended' : 'until', plan.endDate),
        changeWaits && (
            <Pill
                key="waits"
                tone="info"
                icon="time"
                label={t('medications.plan.changeWaits')}
            />
        ),
        low && (
            <Pill
                key="low"
                tone="warning"
                icon="alert-circle"
                label={t('medications.supply.low')}
            />
        ),
    ].filter(Boolean);
    return (
        pills.length > 0 && (
            <Inline wrap gap="sm">
                {pills}
            </Inline>
        )
    );
}

function SupplyBar({
    name,
    level,
}: {
    name: string;
    level: SupplyLevel;
}): ReactNode {
    const { t } = useTranslation();
    const supplyText = useSupplyText();
    return (
        <Stack gap="xs">
            <ProgressBar
                label={t('medications.supply.bar', { name })}
                share={level.count && level.left / level.count}
                color={level.low ? 'warning' : 'primary'}
            />
            <Text variant="detail">{supplyText(level)}</Text>
        </Stack>
    );
}

const useStyles = createStyles((colors) => ({
    // The card's foot, from edge to edge.
    schedule: {
        margin: -space.lg,
        marginTop: space.xs,
        paddingHorizontal: space.lg,
        paddingVertical: space.sm,
        borderTopWidth: size.hairline,
        borderColor: colors.border,
        backgroundColor: colors.inset,
    },
}));
