import { IconButton, Inline, Segments, Stack, Text } from '@/components/ui';
import type { VitalsTable, VitalsView } from '@/features/vitals/useReadings';
import { formatSpan } from '@/i18n/dates';
import { TABLE_DAYS } from '@medication-reminder/core';
import type { Dispatch, ReactNode, SetStateAction } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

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
    const step = (by: number): void =>
        onChange(({ days, stepsBack }) => ({
            days,
            stepsBack: stepsBack + by,
        }));
    return (
        <Stack gap="xs">
            <DaysPicker
                deferred
                value={range.days}
                onChange={(days) => onChange({ days, stepsBack: 0 })}
            />
            <Inline gap="xs">
                <IconButton
                    bare
                    icon="chevron-back"
                    label={t('vitals.range.earlier')}
                    onPress={() => step(1)}
                />
                <Text
                    center
                    variant="label"
                    aria-live="polite"
                    style={styles.span}
                >
                    {formatSpan(table.span, table.today)}
                </Text>
                <IconButton
                    bare
                    icon="chevron-forward"
                    label={t('vitals.range.later')}
                    disabled={range.stepsBack === 0}
                    onPress={() => step(-1)}
                />
            </Inline>
        </Stack>
    );
}

const styles = StyleSheet.create({ span: { flex: 1 } });
