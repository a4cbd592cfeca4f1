import { Button, Screen } from '@/components/ui';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { VisitList } from './VisitList';

export function VisitsScreen(): ReactNode {
    const { t } = useTranslation();
    const navigation = useNavigation();
    return (
        <Screen
            title={t('visits.title')}
            footer={
                <Button
                    icon="add"
                    label={t('visits.add')}
                    onPress={() => navigation.navigate('VisitForm')}
                />
            }
        >
            <VisitList />
        </Screen>
    );
}
