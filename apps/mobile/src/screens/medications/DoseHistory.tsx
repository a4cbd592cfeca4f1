import { EmptyNote, WhenLoaded } from '@/components/state';
import { Section, Stack } from '@/components/ui';
import { useToday } from '@/features/clock/ownerClock';
import { useDoseGroups, useDoses } from '@/features/medications';
import { useRecordOwner } from '@/features/records';
import { formatDay } from '@/i18n/dates';
import { useKeptState } from '@/lib/keptState';
import { gatherBy, rangeOfDates, toWallClock } from '@medication-reminder/core';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CrossedMarks } from './doses/CrossedMarks';
import { DoseGroups } from './doses/DoseGroups';
import { AdherenceCard } from './history/AdherenceCard';
import { DoseCalendar } from './history/DoseCalendar';
import { MedicineFilter } from './history/MedicineFilter';
import { useCalendarPage } from './history/useCalendarPage';
import { StaysOfDay } from './stays/StaysOfDay';

/** The record owner's doses by date. It sits inside a scrolling screen. */
export function DoseHistory(): ReactNode {
    const { t } = useTranslation();
    const { timeZone } = useRecordOwner();
    const today = useToday();
    const [planId, setPlanId] = useKeptState<string | undefined>(
        'medicine',
        undefined,
    );
    // Unset, it follows today across midnight.
    const [chosen, setChosen] = useKeptState<string | undefined>(
        'date',
        undefined,
    );
    const date = chosen ?? today;
    const page = useCalendarPage(date, today);
    const past = page.dates.filter((day) => day <= today);
    const { doses, plans, ...load } = useDoses(
        rangeOfDates(past[0] ?? date, past.at(-1) ?? date, timeZone),
        planId,
    );
    const days = useMemo(
        () =>
            gatherBy(
                doses,
                ({ scheduledAt }) => toWallClock(scheduledAt, timeZone).date,
            ),
        [doses, timeZone],
    );
    const ofDate = days.get(date);
    const groups = useDoseGroups(ofDate ?? [], date);
    return (
        <Stack>
            <CrossedMarks />
            {plans.length > 1 && (
                <MedicineFilter
                    plans={plans}
                    planId={planId}
                    onChange={setPlanId}
                />
            )}
            <DoseCalendar
                date={date}
                today={today}
                days={days}
                onChoose={(day) => setChosen(day < today ? day : undefined)}
            />
            <Section title={formatDay(date, today)}>
                <WhenLoaded {...load}>
                    <StaysOfDay date={date} />
                    {ofDate ? (
                        <DoseGroups
                            groups={groups}
                            dosesOfDay={ofDate.length}
                            unfold="exceptions"
                        />
                    ) : (
                        <EmptyNote message={t('medications.history.nothing')} />
                    )}
                </WhenLoaded>
            </Section>
            <AdherenceCard planId={planId} />
        </Stack>
    );
}
