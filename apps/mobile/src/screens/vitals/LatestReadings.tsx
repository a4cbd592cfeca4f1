import { IconTile, Inline, Stack, Text } from '@/components/ui';
import { useRecentReadings } from '@/features/vitals/useReadings';
import { vitalName } from '@/features/vitals/words';
import { latestReading, VITAL_TYPES } from '@medication-reminder/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { VITAL_LOOKS } from './look';
import { MarkPill, ReadingMoment, ReadingValue } from './ReadingParts';

const WITHOUT_READINGS = {
    ready: 'vitals.latest.none',
    loading: 'common.loading',
    unavailable: 'common.loadFailed',
} as const;

/** The latest reading of each type, with no control, for use inside a card. */
export function LatestReadings(): ReactNode {
    const { t } = useTranslation();
    const { rows, status } = useRecentReadings();
    const latest = VITAL_TYPES.flatMap(
        (type) => latestReading(rows, type) ?? [],
    );
    if (latest.length === 0)
        return <Text variant="detail">{t(WITHOUT_READINGS[status])}</Text>;
    return (
        <Stack>
            {latest.map((reading) => (
                <Inline key={reading.type}>
                    <IconTile {...VITAL_LOOKS[reading.type]} />
                    <Stack gap="xxs" fill>
                        <Inline wrap gap="sm" style={styles.line}>
                            <Text variant="label">
                                {vitalName(reading.type)}
                            </Text>
                            <ReadingMoment reading={reading} />
                        </Inline>
                        <Inline wrap gap="sm" style={styles.line}>
                            <ReadingValue reading={reading} variant="figure" />
                            <MarkPill reading={reading} />
                        </Inline>
                    </Stack>
                </Inline>
            ))}
        </Stack>
    );
}

const styles = StyleSheet.create({
    line: { justifyContent: 'space-between', rowGap: 0 },
});
