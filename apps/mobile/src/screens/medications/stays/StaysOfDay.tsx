import { Card } from '@/components/ui';
import { useStays } from '@/features/medications';
import { useRecordOwner } from '@/features/records';
import { rangeOfDates } from '@medication-reminder/core';
import type { ReactNode } from 'react';
import { StayRow } from './StayRow';

/** Says why a day of the history has doses on hold. */
export function StaysOfDay({ date }: { date: string }): ReactNode {
    const day = rangeOfDates(date, date, useRecordOwner().timeZone);
    return useStays()
        .stays.filter(
            ({ from, to }) =>
                new Date(from) < day.to && (!to || new Date(to) > day.from),
        )
        .map((stay) => (
            <Card key={stay.id}>
                <StayRow stay={stay} />
            </Card>
        ));
}
