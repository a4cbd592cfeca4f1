import { MessageCard } from '@/components/state';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

export function NoPlans(): ReactNode {
    const { t } = useTranslation();
    const navigation = useNavigation();
    return (
        <MessageCard
            icon="capsule"
            title={t('medications.empty.title')}
            message={t('medications.empty.message')}
            action={{
                label: t('medications.add'),
                onPress: () => navigation.navigate('PlanEditor'),
            }}
        />
    );
}
