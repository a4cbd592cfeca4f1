import { Row, RowGroup } from '@/components/ui';
import { useRecordOwner } from '@/features/records';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

export function MeasuringLink(): ReactNode {
    const { t } = useTranslation();
    const navigation = useNavigation();
    if (useRecordOwner().readOnly) return null;
    return (
        <RowGroup>
            <Row
                icon="alarm"
                tone="primary"
                title={t('measuring.title')}
                detail={t('measuring.link')}
                onPress={() => navigation.navigate('Measuring')}
            />
        </RowGroup>
    );
}
