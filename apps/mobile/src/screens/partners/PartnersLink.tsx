import { Row, RowGroup } from '@/components/ui';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

export function PartnersLink(): ReactNode {
    const { t } = useTranslation();
    const navigation = useNavigation();
    return (
        <RowGroup>
            <Row
                icon="storefront"
                tone="secondary"
                title={t('partners.title')}
                detail={t('partners.pitch')}
                onPress={() => navigation.navigate('Partners')}
            />
        </RowGroup>
    );
}
