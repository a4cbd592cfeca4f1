import { Notice } from '@/components/ui';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

export function MedicineAdvice(): ReactNode {
    const { t } = useTranslation();
    const navigation = useNavigation();
    return (
        <Notice
            message={t('hotline.advice')}
            action={{
                label: t('hotline.title'),
                onPress: () => navigation.navigate('Hotline'),
            }}
        />
    );
}
