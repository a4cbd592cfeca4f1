import { EmptyNote, WhenLoaded } from '@/components/state';
import { Card, Chips, Row, Section } from '@/components/ui';
import { useDaysAround, useToday } from '@/features/clock/ownerClock';
import { amountText, useDoses, useMedicineName } from '@/features/medications';
import { runsOf } from '@/features/medications/days';
import {
    BOX_DAYS,
    weekOfMedicines,
    type WeekOfMedicine,
} from '@/features/medications/pillBox';
import { useRecordOwner } from '@/features/records';
import { listText } from '@/i18n/lists';
import { useIsCramped } from '@/styles/theme';
import { shiftDate } from '@medication-reminder/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { UpdateNotice } from '../sync/UpdateNotice';
import { DayRuns } from './DayRuns';
import { MedicineTile } from './MedicineTile';
import { WeekGrid } from './WeekGrid';

/** The coming week one medicine at a time, as a pill box is filled. */
export function PillBox(): ReactNode {
    const { t } = useTranslation();
    const [ahead, setAhead] = useState(1);
    const first = shiftDate(useToday(), ahead);
    const { doses, plans, ...load } = useDoses(
        useDaysAround(-ahead, ahead + BOX_DAYS - 1),
    );
    const weeks = weekOfMedicines(
        plans,
        doses,
        first,
        useRecordOwner().timeZone,
    );
    const others = weeks.filter(({ inBox }) => !inBox);
    const card = (week: WeekOfMedicine): ReactNode => (
        <WeekCard key={week.plan.id} {...week} />
    );
    return (
        <>
            <Chips
                label={t('planList.week.from')}
                options={[
                    { value: 0, label: t('planList.week.today') },
                    { value: 1, label: t('planList.week.tomorrow') },
                ]}
                value={ahead}
                onChange={setAhead}
            />
            <WhenLoaded {...load}>
                <UpdateNotice plans={plans} />
                {weeks.length === 0 && (
                    <EmptyNote message={t('planList.week.nothing')} />
                )}
                {weeks.filter(({ inBox }) => inBox).map(card)}
                {others.length > 0 && (
                    <Section title={t('planList.week.notInBox')}>
                        {others.map(card)}
                    </Section>
                )}
            </WhenLoaded>
        </>
    );
}

function WeekCard(week: WeekOfMedicine): ReactNode {
    const { plan, inBox, days, total } = week;
    const { t } = useTranslation();
    const name = useMedicineName()(plan);
    const cramped = useIsCramped();
    return (
        <Card aria-label={name}>
            <Row
                flush
                leading={!cramped && <MedicineTile medicine={plan} />}
                title={name}
                detail={listText([
                    plan.strength,
                    total !== null &&
                        t('planList.week.total', {
                            amount: amountText(total, plan.unit),
                        }),
                ])}
            />
            {inBox && total !== null && !cramped ? (
                <WeekGrid {...week} />
            ) : (
                <DayRuns runs={runsOf(days)} />
            )}
        </Card>
    );
}
