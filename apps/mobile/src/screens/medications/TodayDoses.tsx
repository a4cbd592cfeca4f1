import { EmptyNote, WhenLoaded } from '@/components/state';
import { Section, Text } from '@/components/ui';
import { useToday } from '@/features/clock/ownerClock';
import { planInEffect, useTodaysDoses } from '@/features/medications';
import { useUnplanned } from '@/features/medications/useUnplanned';
import { useNow } from '@/lib/useNow';
import { planState, plansNeedingUpdate } from '@medication-reminder/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { UpdateNotice } from '../sync/UpdateNotice';
import { AsNeededDoses } from './doses/AsNeededDoses';
import { DoseGroups } from './doses/DoseGroups';
import { LowSupplies } from './LowSupplies';
import { NoPlans } from './NoPlans';
import { Unplanned } from './Unplanned';

/** Home's checklist. */
export function TodayDoses(): ReactNode {
    const { t } = useTranslation();
    const now = useNow();
    const today = useToday();
    const { doses, carriedOver, plans, ...load } = useTodaysDoses();
    const unplanned = useUnplanned(plans);
    const planned = [...carriedOver, ...doses].filter(
        ({ asNeeded }) => !asNeeded,
    );
    const onDemand = plans
        .map((plan) => ({ ...plan, ...planInEffect(plan, now) }))
        .filter((plan) => plan.asNeeded && planState(plan, now) === 'active');
    return (
        <Section title={t('medications.today.title')}>
            <WhenLoaded {...load} advice={t('medications.today.notLoaded')}>
                <UpdateNotice plans={plans} />
                {planned.length > 0 ? (
                    <DoseGroups doses={planned} date={today} unfold="toDo" />
                ) : plans.every(({ removed }) => removed) ? (
                    unplanned.length === 0 && <NoPlans />
                ) : (
                    plansNeedingUpdate(plans).length === 0 && (
                        <EmptyNote message={t('medications.today.nothing')} />
                    )
                )}
                {planned.some(({ state }) => state === 'missed') && (
                    <Text variant="detail">
                        {t('medications.today.noCatchingUp')}
                    </Text>
                )}
                {onDemand.length > 0 && <AsNeededDoses plans={onDemand} />}
                <Unplanned medicines={unplanned} />
                <LowSupplies plans={plans} />
            </WhenLoaded>
        </Section>
    );
}
