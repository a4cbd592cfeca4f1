import { Pager, Segments, Stack, type Option } from '@/components/ui';
import type { VitalsTable, VitalsView } from '@/features/vitals/useReadings';
import { i18n } from '@/i18n';
import { formatSpan } from '@/i18n/dates';
import { TABLE_DAYS, YEAR_DAYS } from '@medication-reminder/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

export type Range = Omit<VitalsView, 'type'>;

export function daysOptions(): Option<number>[] {
    return TABLE_DAYS.map((days) => ({
        value: days,
        label:
            days === YEAR_DAYS
                ? i18n.t('vitals.range.year')
                : i18n.t('vitals.range.days', { days }),
    }));
}

interface Props {
    table: VitalsTable;
    range: Range;
    onChange: (range: Range) => void;
}

export function RangePicker({ table, range, onChange }: Props): ReactNode {
    const { t } = useTranslation();
    const turn = (by: number): void =>
        onChange({ ...range, stepsBack: range.stepsBack - by });
    return (
        <Stack gap="sm">
            <Segments
                label={t('vitals.range.label')}
                options={daysOptions()}
                deferred
                value={range.days}
                onChange={(days) => onChange({ days, stepsBack: 0 })}
            />
            <Pager
                title={formatSpan(table.span, table.today)}
                earlierLabel={t('vitals.range.earlier')}
                laterLabel={t('vitals.range.later')}
                atLatest={range.stepsBack === 0}
                onTurn={turn}
            />
        </Stack>
    );
}
