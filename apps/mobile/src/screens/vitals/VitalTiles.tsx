import {
    Card,
    Icon,
    IconTile,
    Inline,
    Section,
    Stack,
    Text,
} from '@/components/ui';
import { useRecentReadings, useTargets } from '@/features/vitals/useReadings';
import { markText, valueText, vitalName } from '@/features/vitals/words';
import { listText } from '@/i18n/lists';
import { useIsCramped, useTextScale } from '@/styles/theme';
import { size, space } from '@/styles/tokens';
import {
    latestReading,
    markOf,
    VITAL_TYPES,
    type VitalReading,
    type VitalType,
} from '@medication-reminder/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { VITAL_LOOKS } from './look';
import { LatestValue } from './ReadingParts';

/** Home's latest readings. A press on one opens its form. */
export function VitalTiles(): ReactNode {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { rows, status } = useRecentReadings();
    return (
        <Section
            title={t('vitals.title')}
            action={{
                label: t('common.seeAll'),
                onPress: () =>
                    navigation.navigate('Tabs', { screen: 'Health' }),
            }}
        >
            <Inline wrap style={styles.grid}>
                {VITAL_TYPES.map((type, index) => (
                    <Tile
                        key={type}
                        type={type}
                        wide={index === 0}
                        reading={latestReading(rows, type)}
                        loaded={status === 'ready'}
                    />
                ))}
            </Inline>
        </Section>
    );
}

interface TileProps {
    type: VitalType;
    wide: boolean;
    reading: VitalReading | undefined;
    loaded: boolean;
}

function Tile({ type, wide, reading, loaded }: TileProps): ReactNode {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const minWidth = size.control * 2.5 * useTextScale();
    const targets = useTargets();
    const mark = reading && markOf(reading, targets);
    const cramped = useIsCramped();
    const record = t(`vitals.record.${type}`);
    return (
        <Card
            aria-label={listText([
                record,
                reading &&
                    t('vitals.form.last', { value: valueText(type, reading) }),
                mark && markText(mark),
            ])}
            style={wide ? styles.wide : [styles.half, { minWidth }]}
            onPress={() => navigation.navigate('VitalEntry', { type })}
        >
            <Inline>
                <IconTile {...VITAL_LOOKS[type]} />
                <Text variant="rowTitle" style={styles.name}>
                    {wide ? record : cramped && vitalName(type)}
                </Text>
                <Icon
                    name="add-circle-outline"
                    color="primary"
                    size={size.largeIcon}
                />
            </Inline>
            <Stack gap="xxs">
                {!wide && !cramped && (
                    <Text variant="rowTitle">{vitalName(type)}</Text>
                )}
                {reading ? (
                    <LatestValue reading={reading} />
                ) : (
                    loaded && (
                        <Text variant="detail">{t('vitals.latest.none')}</Text>
                    )
                )}
            </Stack>
        </Card>
    );
}

const styles = StyleSheet.create({
    grid: { alignItems: 'stretch' },
    wide: { width: '100%', gap: space.sm },
    half: { flexGrow: 1, flexBasis: '40%', gap: space.sm },
    name: { flex: 1 },
});
