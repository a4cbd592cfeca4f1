import { Button, Notice, Row, RowGroup } from '@/components/ui';
import { planMedicineOf, useMedicineName } from '@/features/medications';
import type { Medicine } from '@medication-reminder/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

/** Choosing a medicine in setup sets no reminder, and a patient could think that it did. */
export function Unplanned({ medicines }: { medicines: Medicine[] }): ReactNode {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const nameOf = useMedicineName();
    if (medicines.length === 0) return null;

    function addPlan(medicineId?: string): void {
        // Saving then returns to this list, which leads the Medicines tab.
        navigation.navigate('Tabs', { screen: 'Medications' });
        navigation.navigate('PlanEditor', { medicineId });
    }

    return (
        <Notice
            icon="alarm"
            title={t('medications.unplanned.title', {
                count: medicines.length,
            })}
            message={t('medications.unplanned.help')}
        >
            <RowGroup>
                {medicines.map((medicine) => {
                    const name = nameOf(planMedicineOf(medicine));
                    return (
                        <Row
                            key={medicine.id}
                            icon="capsule"
                            title={name}
                            aria-label={t('medications.unplanned.set', {
                                name,
                            })}
                            onPress={() => addPlan(medicine.id)}
                        />
                    );
                })}
            </RowGroup>
            <Button
                compact
                variant="plain"
                icon="add"
                label={t('medications.unplanned.other')}
                onPress={() => addPlan()}
            />
        </Notice>
    );
}
