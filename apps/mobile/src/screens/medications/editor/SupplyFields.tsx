import { FormTextField } from '@/components/form';
import { Text } from '@/components/ui';
import { unitsInDose } from '@/features/medications/planForm';
import type { PlanControl } from '@/features/medications/usePlanEditor';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

export function SupplyFields({ control }: { control: PlanControl }): ReactNode {
    const { t } = useTranslation();
    const doseText = useWatch({ control, name: 'doseText' });
    const amount = {
        control,
        area: 'medications',
        inputMode: 'decimal',
    } as const;
    return (
        <>
            <Text color="textSecondary">{t('medications.supply.help')}</Text>
            <FormTextField
                {...amount}
                name="count"
                label={t('medications.supply.count')}
            />
            <FormTextField
                {...amount}
                name="unitsPerDose"
                placeholder={unitsInDose(doseText)}
                label={t('medications.supply.unitsPerDose')}
            />
        </>
    );
}
