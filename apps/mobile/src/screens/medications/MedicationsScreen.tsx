import { Button, Screen, Segments } from '@/components/ui';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DoseHistory } from './DoseHistory';
import { PlanList } from './PlanList';

const VIEWS = ['plans', 'history'] as const;

export function MedicationsScreen(): ReactNode {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const [view, setView] = useState<(typeof VIEWS)[number]>('plans');
    return (
        <Screen
            title={t('common.tabs.Medications')}
            actions={
                <Button
                    compact
                    icon="add"
                    label={t('common.add')}
                    onPress={() => navigation.navigate('PlanEditor')}
                />
            }
        >
            <Segments
                deferred
                label={t('medications.views.label')}
                options={VIEWS.map((value) => ({
                    value,
                    label: t(`medications.views.${value}`),
                }))}
                value={view}
                onChange={setView}
            />
            {view === 'plans' ? <PlanList /> : <DoseHistory />}
        </Screen>
    );
}
