import { Button } from '@/components/ui';
import { usePlans, useStays } from '@/features/medications';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StaySheet } from './StaySheet';

export function BeginStay(): ReactNode {
    const { t } = useTranslation();
    const [open, setOpen] = useState(false);
    const hasPlans = usePlans().plans.some(({ removed }) => !removed);
    if (useStays().current || !hasPlans) return null;
    return (
        <>
            <Button
                compact
                variant="quiet"
                icon="bed-outline"
                label={t('stays.begin')}
                onPress={() => setOpen(true)}
            />
            {open && <StaySheet onClose={() => setOpen(false)} />}
        </>
    );
}
