import { Pager, Segments, Stack } from '@/components/ui';
import type { VitalsTable, VitalsView } from '@/features/vitals/useReadings';
import { formatSpan } from '@/i18n/dates';
import { TABLE_DAYS } from '@medication-reminder/core';
import type { Dispatch, ReactNode, SetStateAction } from 'react';
import { useTranslation } from 'react-i18next';

export type Range = Omit<VitalsView, 'type'>;

interface DaysProps {
    value: number;
    onChange: (days: number) => void;
    deferred?: boolean;
}

export function DaysPicker(props: DaysProps): ReactNode {
    const { t } = useTranslation();
    return (
        <Segments<number>
            label={t('vitals.range.label')}
            options={TABLE_DAYS.map((days) => ({
                value: days,
                label: t('vitals.range.days', { days }),
            }))}
            {...props}
        />
    );
}

interface Props {
    table: VitalsTable;
    range: Range;
    onChange: Dispatch<SetStateAction<Range>>;
}

export function RangePicker({ table, range, onChange }: Props): ReactNode {
    const { t } = useTranslation();
    const turn = (by: number): void =>
        onChange(({ days, stepsBack }) => ({
            days,
            stepsBack: stepsBack - by,
        }));
    return (
        <Stack>
            <DaysPicker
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
