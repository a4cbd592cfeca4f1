import { Notice, Row, RowGroup } from '@/components/ui';
import {
    useMedicineName,
    useSupplies,
    useSupplyText,
    type SupplyLevel,
} from '@/features/medications';
import { useNow } from '@/lib/useNow';
import { isInUse, type MedPlan } from '@medication-reminder/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RecountSheet } from './RecountSheet';

interface Shortage {
    name: string;
    level: SupplyLevel;
}

/** One notice for all, since medicines collected together run out together. */
export function LowSupplies({ plans }: { plans: MedPlan[] }): ReactNode {
    const { t } = useTranslation();
    const now = useNow();
    const nameOf = useMedicineName();
    const supplyText = useSupplyText();
    const levels = useSupplies(plans);
    const [recounting, setRecounting] = useState<Shortage>();
    const shortages = plans.flatMap((plan) => {
        const level = levels.get(plan.id);
        return level?.low && isInUse(plan, now)
            ? { name: nameOf(plan), level }
            : [];
    });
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
                        {shortages.map((shortage) => (
                            <Row
                                key={shortage.level.id}
                                title={shortage.name}
                                detail={supplyText(shortage.level)}
                                onPress={() => setRecounting(shortage)}
                            />
                        ))}
                    </RowGroup>
                </Notice>
            )}
            {recounting && (
                <RecountSheet
                    {...recounting}
                    onClose={() => setRecounting(undefined)}
                />
            )}
        </>
    );
}
