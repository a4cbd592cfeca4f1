import { MessageCard } from '@/components/state';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

export function ShareEnded(): ReactNode {
    const { t } = useTranslation();
    const navigation = useNavigation();
    return (
        <MessageCard
            icon="lock-closed"
            tone="neutral"
            title={t('family.ended.title')}
            message={t('family.ended.message')}
            action={{
                label: t('family.ended.back'),
                onPress: navigation.goBack,
            }}
        />
    );
}
