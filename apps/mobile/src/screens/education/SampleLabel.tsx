import { Text } from '@/components/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

export function SampleLabel(): ReactNode {
    return (
        <Text variant="caption" color="warning">
            {useTranslation().t('education.sample')}
        </Text>
    );
}
