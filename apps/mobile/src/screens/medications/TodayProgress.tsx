import { ProgressBar, Stack, Text } from '@/components/ui';
import { tallyText, useTodaysDoses } from '@/features/medications';
import { useRecordOwner } from '@/features/records';
import { toWallClock } from '@medication-reminder/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

/** Sits inside Home's teal hero. */
export function TodayProgress(): ReactNode {
    const { t } = useTranslation();
    const { timeZone } = useRecordOwner();
    const { doses, carriedOver } = useTodaysDoses();
    const planned = doses.filter(({ asNeeded }) => !asNeeded);
    if (planned.length === 0) return null;

    const taken = planned.filter(({ state }) => state === 'taken').length;
    const due = [...carriedOver, ...planned].filter(
        ({ state }) => state === 'overdue',
    );
    const next = planned.find(({ state }) => state === 'upcoming');
    const outlook = (): string => {
        if (due.length > 0) return tallyText(due);
        if (next)
            return t('medications.today.next', {
                time: toWallClock(next.scheduledAt, timeZone).time,
            });
        return taken === planned.length
            ? t('medications.today.allTaken')
            : tallyText(planned.filter(({ state }) => state !== 'taken'));
    };
    return (
        <Stack gap="sm">
            <Text variant="section" color="onBrand">
                {t('medications.today.progress', {
                    taken,
                    doses: planned.length,
                })}
            </Text>
            <ProgressBar
                label={t('medications.today.progressBar')}
                share={taken / planned.length}
                color="onBrand"
                track="brandShade"
            />
            <Text color="onBrand">{outlook()}</Text>
        </Stack>
    );
}
