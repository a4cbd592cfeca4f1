import { Row } from '@/components/ui';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

export function JoinRow(): ReactNode {
    const { t } = useTranslation();
    const navigation = useNavigation();
    return (
        <Row
            icon="key"
            tone="secondary"
            title={t('family.enterCode')}
            detail={t('family.enterCodeHelp')}
            onPress={() => navigation.navigate('Join')}
        />
    );
}
