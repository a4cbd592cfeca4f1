import { AlwaysLater, Section, Stack } from '@/components/ui';
import { useChecklist } from '@/features/medications/useChecklist';
import { useUnplanned } from '@/features/medications/useUnplanned';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScanRow } from '../prescriptions/entries';
import { PickUpCards } from '../prescriptions/PickUpCards';
import { AsNeededDoses } from './doses/AsNeededDoses';
import { DoseGroups } from './doses/DoseGroups';
import { PausedMedicines } from './doses/PausedMedicines';
import { LowSupplies } from './LowSupplies';
import { NoPlans } from './NoPlans';
import { Unplanned } from './Unplanned';

/** The rest of the day's medicines, below what Home's hero leads with. */
export function TodayDoses(): ReactNode {
    const { t } = useTranslation();
    const { others, today, plans, status } = useChecklist();
    const unplanned = useUnplanned(plans);
    if (status !== 'ready') return null;
    const hasPlans = plans.some(({ removed }) => !removed);
    return (
        <AlwaysLater>
            <Stack>
                {others.length > 0 && (
                    <Section title={t('medications.today.otherTimes')}>
                        <DoseGroups
                            groups={others}
                            dosesOfDay={today.length}
                            unfold="toDo"
                        />
                    </Section>
                )}
                {!hasPlans && <ScanRow />}
                {!hasPlans && unplanned.length === 0 && <NoPlans />}
                <AsNeededDoses />
                <PausedMedicines plans={plans} />
                <Unplanned medicines={unplanned} />
                <PickUpCards />
                <LowSupplies plans={plans} />
            </Stack>
        </AlwaysLater>
    );
}
