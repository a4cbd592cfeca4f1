import { Text } from '@/components/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

export function SampleLabel(): ReactNode {
    return (
        <Text variant="detail" color="warning">
            {useTranslation().t('education.sample')}
        </Text>
    );
}
