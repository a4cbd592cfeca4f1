import { Notice, Row, RowGroup } from '@/components/ui';
import {
    useCounts,
    useMedicineName,
    useSupplies,
    useSupplyText,
    type PlanCount,
} from '@/features/medications';
import { useNow } from '@/lib/useNow';
import { isInUse, type MedPlan } from '@medication-reminder/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RecountSheet } from './RecountSheet';

/** One notice for all, since medicines collected together run out together. */
export function LowSupplies({ plans }: { plans: MedPlan[] }): ReactNode {
    const { t } = useTranslation();
    const now = useNow();
    const nameOf = useMedicineName();
    const supplyText = useSupplyText();
    const levels = useSupplies(plans);
    const [recounting, setRecounting] = useState<PlanCount>();
    const shortages = plans.flatMap((plan) => {
        const supply = levels.get(plan.id);
        return supply?.low && isInUse(plan, now) ? { plan, supply } : [];
    });
    const outdated = useCounts(plans).outdated.filter(({ plan }) =>
        isInUse(plan, now),
    );
    const rowOf = (count: PlanCount, detail: string): ReactNode => (
        <Row
            key={count.plan.id}
            title={nameOf(count.plan)}
            detail={detail}
            onPress={() => setRecounting(count)}
        />
    );
    return (
        <>
            {shortages.length > 0 && (
                <Notice
                    tone="warning"
                    icon="cube"
                    title={t('medications.supply.low')}
                    message={t('medications.supply.lowHelp')}
                >
                    <RowGroup>
                        {shortages.map((low) =>
                            rowOf(low, supplyText(low.supply)),
                        )}
                    </RowGroup>
                </Notice>
            )}
            {outdated.length > 0 && (
                <Notice
                    tone="warning"
                    icon="cube"
                    message={t('medications.supply.countAgain')}
                >
                    <RowGroup>
                        {outdated.map((old) =>
                            rowOf(old, t('medications.supply.outdated')),
                        )}
                    </RowGroup>
                </Notice>
            )}
            {recounting && (
                <RecountSheet
                    {...recounting}
                    name={nameOf(recounting.plan)}
                    onClose={() => setRecounting(undefined)}
                />
            )}
        </>
    );
}
