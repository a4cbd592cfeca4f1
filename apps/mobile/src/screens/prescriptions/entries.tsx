import { Row, RowGroup } from '@/components/ui';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

/** With `replaces`, the scan takes the place of the screen that offers it. */
export function ScanRow({ replaces }: { replaces?: boolean }): ReactNode {
    const { t } = useTranslation();
    const navigation = useNavigation();
    return (
        <RowGroup>
            <Row
                icon="qr-code"
                title={t('scan.title')}
                detail={t('scan.offer')}
                onPress={() =>
                    replaces
                        ? navigation.dispatch(StackActions.replace('Scan'))
                        : navigation.navigate('Scan')
                }
            />
        </RowGroup>
    );
}

export function AddRefillableRow(): ReactNode {
    const { t } = useTranslation();
    const navigation = useNavigation();
    return (
        <RowGroup>
            <Row
                icon="bag-add"
                tone="info"
                title={t('pickUps.form.add')}
                onPress={() => navigation.navigate('Refillable')}
            />
        </RowGroup>
    );
}
