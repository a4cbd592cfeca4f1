import { EmptyNote, WhenLoaded } from '@/components/state';
import { Card, Notice, Row, Stack, Text } from '@/components/ui';
import { useToday } from '@/features/clock/ownerClock';
import {
    lookText,
    scheduleLines,
    useMedicineName,
    usePlans,
    useSupplies,
    type SupplyLevel,
} from '@/features/medications';
import { pickUpText, usePickUps } from '@/features/prescriptions/usePickUps';
import { announcePrint } from '@/features/sharedWithMe/printing';
import type { Share } from '@/features/sharedWithMe/shares';
import { formatDay } from '@/i18n/dates';
import { listText } from '@/i18n/lists';
import { useNow } from '@/lib/useNow';
import { useIsCramped } from '@/styles/theme';
import { planState, type MedPlan } from '@medication-reminder/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MedicineTile } from '../medications/MedicineTile';
import { PlanPills } from '../medications/PlanPills';
import { SupplyBar } from '../medications/SupplyBar';
import { PillChartButton } from '../pillChart/PillChartButton';
import { UpdateNotice } from '../sync/UpdateNotice';

const CURRENT = ['active', 'notStarted', 'paused'];

/** What the patient takes now, all in the open, as one would read it out to a nurse. */
export function SharedMedicines({ share }: { share: Share }): ReactNode {
    const { t } = useTranslation();
    const now = useNow();
    const today = useToday();
    const { plans, ...load } = usePlans();
    const levels = useSupplies(plans);
    const pickUps = usePickUps();
    const current = plans.filter((plan) =>
        CURRENT.includes(planState(plan, now)),
    );
    return (
        <WhenLoaded {...load}>
            <Stack>
                <UpdateNotice plans={plans} />
                {current.length === 0 && (
                    <EmptyNote message={t('family.noMedicines')} />
                )}
                <PillChartButton
                    beforePrint={() => announcePrint(share, 'pillChart')}
                />
                {pickUps.map((pickUp) => (
                    <Notice
                        key={pickUp.prescription.id}
                        tone={pickUp.state === 'overdue' ? 'warning' : 'info'}
                        icon="document-text"
                        message={pickUpText(pickUp, today)}
                    />
                ))}
                {current.map((plan) => (
                    <Medicine
                        key={plan.id}
                        plan={plan}
                        level={levels.get(plan.id)}
                    />
                ))}
            </Stack>
        </WhenLoaded>
    );
}

function Medicine({
    plan,
    level,
}: {
    plan: MedPlan;
    level?: SupplyLevel;
}): ReactNode {
    const { t } = useTranslation();
    const name = useMedicineName()(plan);
    const today = useToday();
    const { strength, look, purpose, meal, instructions, course } = plan;
    const began =
        course &&
        course.steps.length > 1 &&
        t('planList.began', { day: formatDay(plan.startDate, today) });
    const notes = listText([
        meal && t(`dosing.meals.${meal}`),
        began,
        instructions,
    ]);
    return (
        <Card aria-label={name}>
            <Row
                flush
                leading={!useIsCramped() && <MedicineTile medicine={plan} />}
                title={name}
                detail={[strength, look && lookText(look), purpose]
                    .filter(Boolean)
                    .join(' · ')}
            />
            <Stack gap="xxs">
                {scheduleLines(plan).map((line) => (
                    <Text key={line}>{line}</Text>
                ))}
                {!!notes && <Text variant="detail">{notes}</Text>}
            </Stack>
            {level && <SupplyBar level={level} />}
            <PlanPills plan={plan} low={!!level?.low} />
        </Card>
    );
}
