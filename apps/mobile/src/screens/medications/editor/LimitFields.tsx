import { Chips, Stack, Text } from '@/components/ui';
import { groupNamed } from '@/components/ui/groupNamed';
import { unitText } from '@/features/medications';
import { fieldsOf } from '@/features/medications/form/planForm';
import { SPANS } from '@/features/medications/form/values';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDraft } from './draft';
import { CountField, PlanTextField } from './PlanTextField';
import { Pairs } from './StepFields';

/** The bag's own limit for a medicine that is taken as needed. */
export function LimitFields(): ReactNode {
    const { t } = useTranslation();
    const { values, update } = useDraft();
    const title = t('planEditor.limit.title');
    return (
        <Stack {...groupNamed(title)}>
            <Text variant="rowTitle">{title}</Text>
            <Pairs>
                <PlanTextField
                    name="limitAmount"
                    inputMode="decimal"
                    label={t('planEditor.limit.amount')}
                    unit={
                        unitText(fieldsOf(values).unit) ?? t('planEditor.doses')
                    }
                />
                <CountField
                    name="limitWithin"
                    label={t('planEditor.limit.within')}
                    unit={t(`planEditor.spans.${values.limitSpan}`)}
                />
            </Pairs>
            <Chips
                label={t('planEditor.limit.span')}
                options={SPANS.map((value) => ({
                    value,
                    label: t(`planEditor.spans.${value}`),
                }))}
                value={values.limitSpan}
                onChange={(limitSpan) => update({ limitSpan })}
            />
        </Stack>
    );
}
