import { IconButton, Screen } from '@/components/ui';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { HealthLog } from './HealthLog';

export function HealthLogScreen(): ReactNode {
    const { t } = useTranslation();
    const navigation = useNavigation();
    return (
        <Screen
            title={t('common.tabs.Health')}
            scroll={false}
            actions={
                <IconButton
                    icon="download-outline"
                    label={t('imports.title')}
                    onPress={() => navigation.navigate('ImportReadings')}
                />
            }
        >
            <HealthLog />
        </Screen>
    );
}
