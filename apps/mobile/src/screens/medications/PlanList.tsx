import { WhenLoaded } from '@/components/state';
import { Section } from '@/components/ui';
import { useMedicineName, usePlans, useSupplies } from '@/features/medications';
import { useUnplanned } from '@/features/medications/useUnplanned';
import { useNow } from '@/lib/useNow';
import {
    isUnderstood,
    planState,
    type MedPlan,
} from '@medication-reminder/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PillChartButton } from '../pillChart/PillChartButton';
import { AddRefillableRow, ScanRow } from '../prescriptions/entries';
import { PickUpCards } from '../prescriptions/PickUpCards';
import { UpdateNotice } from '../sync/UpdateNotice';
import { NoPlans } from './NoPlans';
import { PlanCard } from './PlanCard';
import { PlanSheet } from './PlanSheet';
import { RecountSheet } from './RecountSheet';
import { Unplanned } from './Unplanned';

export function PlanList(): ReactNode {
    const { t } = useTranslation();
    const now = useNow();
    const { plans, ...load } = usePlans();
    const levels = useSupplies(plans);
    const unplanned = useUnplanned(plans);
    const kept = plans.filter(({ removed }) => !removed);
    const ended = kept.filter((plan) => planState(plan, now) === 'ended');
    const nameOf = useMedicineName();
    const [openId, setOpenId] = useState<string>();
    const [recounting, setRecounting] = useState(false);
    const shown = kept.find(({ id }) => id === openId);
    const level = shown && levels.get(shown.id);
    function close(): void {
        setOpenId(undefined);
        setRecounting(false);
    }
    const card = (plan: MedPlan): ReactNode => (
        <PlanCard
            key={plan.id}
            plan={plan}
            level={levels.get(plan.id)}
            onOpen={setOpenId}
        />
    );
    return (
        <WhenLoaded {...load}>
            <UpdateNotice plans={plans} />
            {kept.length === 0 && <ScanRow />}
            <PickUpCards all />
            <Unplanned medicines={unplanned} />
            {kept.length === 0 && unplanned.length === 0 && <NoPlans />}
            {kept
                .filter((plan) => isUnderstood(plan) && !ended.includes(plan))
                .map(card)}
            <PillChartButton />
            {kept.length > ended.length && <AddRefillableRow />}
            {ended.length > 0 && (
                <Section title={t('medications.plan.finished')}>
                    {[...ended].reverse().map(card)}
                </Section>
            )}
            {shown && !(level && recounting) && (
                <PlanSheet
                    plan={shown}
                    level={level}
                    onRecount={() => setRecounting(true)}
                    onClose={close}
                />
            )}
            {level && recounting && (
                <RecountSheet
                    name={nameOf(shown)}
                    plan={shown}
                    supply={level}
                    onClose={close}
                />
            )}
        </WhenLoaded>
    );
}
