import { Pager, Segments, Stack, type Option } from '@/components/ui';
import type { VitalsTable, VitalsView } from '@/features/vitals/useReadings';
import { spanOf } from '@/features/vitals/useReadings';
import { i18n } from '@/i18n';
import { formatSpan } from '@/i18n/dates';
import { useChoiceFirst } from '@/lib/useChoiceFirst';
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
    const [chosen, choose] = useChoiceFirst(range, onChange);
    const span = chosen === range ? table.span : spanOf(chosen, table.today);
    const turn = (by: number): void =>
        choose({ ...chosen, stepsBack: chosen.stepsBack - by });
    return (
        <Stack gap="sm">
            <Segments
                label={t('vitals.range.label')}
                options={daysOptions()}
                value={chosen.days}
                onChange={(days) => choose({ days, stepsBack: 0 })}
            />
            <Pager
                title={formatSpan(span, table.today)}
                earlierLabel={t('vitals.range.earlier')}
                laterLabel={t('vitals.range.later')}
                atLatest={chosen.stepsBack === 0}
                onTurn={turn}
            />
        </Stack>
    );
}
