import { Button, Screen, Segments } from '@/components/ui';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DoseHistory } from './DoseHistory';
import { PillBox } from './PillBox';
import { PlanList } from './PlanList';

const VIEWS = ['plans', 'week', 'history'] as const;
const PANELS = { plans: PlanList, week: PillBox, history: DoseHistory };

export function MedicationsScreen(): ReactNode {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const [view, setView] = useState<(typeof VIEWS)[number]>('plans');
    const Panel = PANELS[view];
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
            <Panel />
        </Screen>
    );
}
