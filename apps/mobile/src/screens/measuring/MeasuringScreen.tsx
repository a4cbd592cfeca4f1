import { WhenLoaded } from '@/components/state';
import { Button, Row, RowGroup, Screen, Section, Text } from '@/components/ui';
import { useToday } from '@/features/clock/ownerClock';
import { stopMeasuring } from '@/features/measuring/actions';
import { useMeasuringPlans } from '@/features/measuring/useMeasuring';
import { planDetail, planName } from '@/features/measuring/words';
import { PLANNED_KINDS, type MeasuringPlan } from '@medication-reminder/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { VITAL_LOOKS } from '../vitals/look';

const KIND_LOOKS = {
    homeWeek: VITAL_LOOKS.bp,
    pairs: VITAL_LOOKS.glucose,
    times: { icon: 'alarm', tone: 'primary' },
} as const;

export function MeasuringScreen(): ReactNode {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { rows: plans, ...load } = useMeasuringPlans();
    const hasWeek = plans.some(({ kind }) => kind === 'homeWeek');
    const kinds = PLANNED_KINDS.filter(
        (kind) => !hasWeek || kind !== 'homeWeek',
    );
    return (
        <Screen title={t('measuring.title')}>
            <Text color="textSecondary">{t('measuring.help')}</Text>
            <WhenLoaded {...load}>
                {plans.length > 0 && (
                    <Section title={t('measuring.running')}>
                        <RowGroup>
                            {plans.map((plan) => (
                                <PlanRow key={plan.id} plan={plan} />
                            ))}
                        </RowGroup>
                    </Section>
                )}
            </WhenLoaded>
            <Section title={t('measuring.start')}>
                <RowGroup>
                    {kinds.map((kind) => (
                        <Row
                            key={kind}
                            {...KIND_LOOKS[kind]}
                            title={t(`measuring.kinds.${kind}.name`)}
                            detail={t(`measuring.kinds.${kind}.help`)}
                            onPress={() =>
                                navigation.navigate('MeasuringPlan', { kind })
                            }
                        />
                    ))}
                </RowGroup>
            </Section>
        </Screen>
    );
}

function PlanRow({ plan }: { plan: MeasuringPlan }): ReactNode {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { id, kind, type } = plan;
    const words = {
        ...VITAL_LOOKS[type],
        title: planName(plan),
        detail: planDetail(plan, useToday()),
    };
    return kind === 'afterMeal' ? (
        <Row
            {...words}
            trailing={
                <Button
                    compact
                    variant="outline"
                    label={t('common.delete')}
                    onPress={() => stopMeasuring(plan)}
                />
            }
        />
    ) : (
        <Row
            {...words}
            onPress={() => navigation.navigate('MeasuringPlan', { kind, id })}
        />
    );
}
