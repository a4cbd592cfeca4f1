import { Button } from '@/components/ui';
import { usePlans } from '@/features/medications';
import { useNow } from '@/lib/useNow';
import { isInUse } from '@medication-reminder/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PillChartSheet } from './PillChartSheet';

/** For the record owner's medicines. A relative gives `beforePrint`. */
export function PillChartButton({
    beforePrint,
}: {
    beforePrint?: () => Promise<unknown>;
}): ReactNode {
    const { t } = useTranslation();
    const now = useNow();
    const { plans, status } = usePlans();
    const [open, setOpen] = useState(false);
    if (status !== 'ready' || !plans.some((plan) => isInUse(plan, now)))
        return null;
    return (
        <>
            <Button
                variant="outline"
                icon="print"
                label={t('pillChart.open')}
                onPress={() => setOpen(true)}
            />
            {open && (
                <PillChartSheet
                    plans={plans}
                    beforePrint={beforePrint}
                    onClose={() => setOpen(false)}
                />
            )}
        </>
    );
}
