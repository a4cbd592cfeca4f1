import { Row, RowGroup } from '@/components/ui';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

export function CareSection({ isPatient }: { isPatient: boolean }): ReactNode {
    const { t } = useTranslation();
    const { navigate } = useNavigation();
    if (!isPatient)
        return (
            <RowGroup>
                <Row
                    icon="capsule"
                    title={t('settings.enrol')}
                    detail={t('settings.enrolDetail')}
                    onPress={() => navigate('EditProfile', { enrol: 'yes' })}
                />
            </RowGroup>
        );
    return (
        <RowGroup>
            <Row
                icon="notifications"
                tone="warning"
                title={t('settings.reminders')}
                detail={t('settings.remindersDetail')}
                onPress={() => navigate('ReminderCheck')}
            />
            <Row
                icon="people"
                tone="secondary"
                title={t('settings.sharing')}
                detail={t('settings.sharingDetail')}
                onPress={() => navigate('Sharing')}
            />
            <Row
                icon="cloud-done"
                tone="info"
                title={t('settings.sync')}
                detail={t('settings.syncDetail')}
                onPress={() => navigate('SyncStatus')}
            />
        </RowGroup>
    );
}
