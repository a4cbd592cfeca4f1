import {
    Card,
    Icon,
    IconTile,
    Inline,
    Section,
    Stack,
    Text,
} from '@/components/ui';
import { useRecentReadings } from '@/features/vitals/useReadings';
import { valueText, vitalName } from '@/features/vitals/words';
import { listText } from '@/i18n/lists';
import { useTextScale } from '@/styles/theme';
import { size } from '@/styles/tokens';
import {
    latestReading,
    VITAL_TYPES,
    type VitalReading,
    type VitalType,
} from '@medication-reminder/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { VITAL_LOOKS } from './look';
import { MarkPill, ReadingMoment, ReadingValue } from './ReadingParts';
import { useTextRoom } from './textRoom';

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
    const { large } = useTextRoom();
    const inOneRow = wide && !large;
    const record = t(`vitals.record.${type}`);
    const tile = <IconTile {...VITAL_LOOKS[type]} />;
    const plus = (
        <Icon name="add-circle" color="primary" size={size.largeIcon} />
    );
    const latest = (
        <Stack gap="xxs" fill={inOneRow}>
            <Text variant={wide ? 'rowTitle' : 'label'}>
                {wide ? record : vitalName(type)}
            </Text>
            {reading ? (
                <>
                    <ReadingValue reading={reading} />
                    <ReadingMoment reading={reading} />
                    <MarkPill reading={reading} />
                </>
            ) : (
                loaded && (
                    <Text variant="detail">{t('vitals.latest.none')}</Text>
                )
            )}
        </Stack>
    );
    return (
        <Card
            aria-label={listText([
                record,
                reading &&
                    t('vitals.form.last', { value: valueText(type, reading) }),
            ])}
            style={wide ? styles.wide : [styles.half, { minWidth }]}
            onPress={() => navigation.navigate('VitalEntry', { type })}
        >
            <Inline style={styles.head}>
                {tile}
                {inOneRow && latest}
                {plus}
            </Inline>
            {!inOneRow && latest}
        </Card>
    );
}

const styles = StyleSheet.create({
    grid: { alignItems: 'stretch' },
    wide: { width: '100%' },
    half: { flexGrow: 1, flexBasis: '40%' },
    head: { justifyContent: 'space-between' },
});
