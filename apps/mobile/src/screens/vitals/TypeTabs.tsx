import { Segments } from '@/components/ui';
import { VITAL_TYPES, type VitalType } from '@medication-reminder/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

interface Props {
    value: VitalType;
    onChange: (type: VitalType) => void;
}

export function TypeTabs(props: Props): ReactNode {
    const { t } = useTranslation();
    return (
        <Segments
            look="underline"
            label={t('vitals.kind')}
            options={VITAL_TYPES.map((type) => ({
                value: type,
                label: t(`vitals.types.${type}.short`),
            }))}
            {...props}
        />
    );
}
