import { unitText } from '@/features/medications';
import { fieldsOf } from '@/features/medications/form/planForm';
import { asksUnitsPerDose } from '@/features/medications/form/readSupply';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDraft } from './draft';
import { PlanTextField } from './PlanTextField';

export function SupplyFields(): ReactNode {
    const { t } = useTranslation();
    const { values } = useDraft();
    const fields = fieldsOf(values);
    return (
        <>
            <PlanTextField
                name="count"
                inputMode="decimal"
                label={t('medications.supply.count')}
                hint={t('medications.supply.help')}
                unit={unitText(fields.unit)}
            />
            {!!values.count.trim() && asksUnitsPerDose(fields) && (
                <PlanTextField
                    name="unitsPerDose"
                    inputMode="decimal"
                    label={t('medications.supply.unitsPerDose')}
                />
            )}
        </>
    );
}
