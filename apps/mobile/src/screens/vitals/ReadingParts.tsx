import { Inline, Pill, Stack, Text } from '@/components/ui';
import { useToday } from '@/features/clock/ownerClock';
import { useTargets } from '@/features/vitals/useReadings';
import { contextText, markText } from '@/features/vitals/words';
import { formatDay } from '@/i18n/dates';
import type { TextVariant } from '@/styles/tokens';
import {
    formatVital,
    markOf,
    measuredAt,
    VITALS,
    type VitalReading,
} from '@medication-reminder/core';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { lookOfMark } from './look';

interface Props {
    reading: VitalReading;
}

/** The number, large, with its unit beside it. */
export function ReadingValue({
    reading,
    variant = 'number',
}: Props & { variant?: TextVariant }): ReactNode {
    return (
        <Inline wrap gap="xs" style={styles.value}>
            <Text variant={variant}>{formatVital(reading.type, reading)}</Text>
            <Text variant="label" color="textSecondary">
                {VITALS[reading.type].unit}
            </Text>
        </Inline>
    );
}

/** "Today 07:00 · Fasting", by the clock where it was measured. */
export function ReadingMoment({ reading }: Props): ReactNode {
    const today = useToday();
    const { date, time } = measuredAt(reading);
    const context = contextText(reading);
    return (
        <Text variant="detail">
            {`${formatDay(date, today)} ${time}`}
            {context && ` · ${context}`}
        </Text>
    );
}

export function MarkPill({ reading }: Props): ReactNode {
    const mark = markOf(reading, useTargets());
    if (!mark) return null;
    return (
        <Inline>
            <Pill label={markText(mark)} {...lookOfMark(mark)} />
        </Inline>
    );
}

/** The number over its moment, with its mark beside them or below. */
export function LatestValue({ reading }: Props): ReactNode {
    return (
        <Inline wrap gap="xs" style={styles.latest}>
            <Stack gap="xxs" style={styles.words}>
                <ReadingValue reading={reading} />
                <ReadingMoment reading={reading} />
            </Stack>
            <MarkPill reading={reading} />
        </Inline>
    );
}

const styles = StyleSheet.create({
    latest: { justifyContent: 'space-between' },
    words: { flexShrink: 1 },
    value: { alignItems: 'baseline', rowGap: 0, flexShrink: 1 },
});
