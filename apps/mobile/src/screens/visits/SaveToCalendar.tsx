import { Button, showError } from '@/components/ui';
import { shareFile } from '@/device/shareFile';
import { useRecordOwner } from '@/features/records';
import { calendarFileOf } from '@/features/visits/calendarFile';
import { toWallClock, type Visit } from '@medication-reminder/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

export function SaveToCalendar({ visit }: { visit: Visit }): ReactNode {
    const { t } = useTranslation();
    const { name, timeZone } = useRecordOwner();
    const save = async (): Promise<void> => {
        const summary = t('family.calendar.summary', {
            name,
            place: visit.hospital,
        });
        await shareFile({
            name: `visit-${toWallClock(visit.at, timeZone).date}.ics`,
            mimeType: 'text/calendar',
            text: await calendarFileOf(visit, summary),
        });
    };
    return (
        <Button
            compact
            variant="outline"
            icon="calendar-outline"
            label={t('family.calendar.save')}
            onPress={() => save().catch((error: unknown) => showError(error))}
        />
    );
}
