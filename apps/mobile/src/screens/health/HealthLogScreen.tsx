import { Button, IconButton, Screen } from '@/components/ui';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ReportSheet } from '../vitals/ReportSheet';
import { HealthLog } from './HealthLog';

export function HealthLogScreen(): ReactNode {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const [reporting, setReporting] = useState(false);
    return (
        <Screen
            title={t('common.tabs.Health')}
            scroll={false}
            actions={
                <>
                    <IconButton
                        icon="download-outline"
                        label={t('imports.title')}
                        onPress={() => navigation.navigate('ImportReadings')}
                    />
                    <Button
                        compact
                        variant="outline"
                        icon="document-text-outline"
                        label={t('vitals.report.open')}
                        onPress={() => setReporting(true)}
                    />
                </>
            }
        >
            <HealthLog />
            {reporting && <ReportSheet onClose={() => setReporting(false)} />}
        </Screen>
    );
}
