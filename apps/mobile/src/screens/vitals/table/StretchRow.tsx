import { Inline, Pill, Stack, Text } from '@/components/ui';
import { groupNamed } from '@/components/ui/groupNamed';
import { groupName, readingsText, sensorsText } from '@/features/vitals/words';
import { formatDate, formatSpan } from '@/i18n/dates';
import { memoByValue } from '@/lib/memoByValue';
import { useTextScale } from '@/styles/theme';
import { size, space } from '@/styles/tokens';
import {
    formatVital,
    type Stretch,
    type VitalType,
    type YearStep,
} from '@medication-reminder/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTableStyles } from './styles';
import { ColumnHeading } from './TableHead';

export function StretchHead({ step }: { step: YearStep }): ReactNode {
    const { t } = useTranslation();
    const styles = useTableStyles();
    return (
        <View style={styles.headBacking}>
            <View style={[styles.head, styles.centred]}>
                <ColumnHeading text={t(`vitals.table.means.${step}`)} />
            </View>
        </View>
    );
}

interface Props {
    type: VitalType;
    step: YearStep;
    stretch: Stretch;
    today: string;
    isLast: boolean;
}

/** The means of one week or month. */
export const StretchRow = memoByValue(function StretchRow({
    type,
    step,
    stretch,
    today,
    isLast,
}: Props): ReactNode {
    const { t } = useTranslation();
    const styles = useTableStyles();
    const minWidth = size.target * 2 * useTextScale();
    const { first, groups, sensors, dangers } = stretch;
    const title =
        step === 'month'
            ? formatDate(first, 'month')
            : formatSpan(stretch, today);
    return (
        <View
            {...groupNamed(title)}
            style={[styles.row, isLast && styles.lastRow]}
        >
            <Stack gap="xs" fill style={own.body}>
                <Text variant="label">{title}</Text>
                <Inline wrap gap="sm">
                    {groups.map(({ name, mean, count }) => (
                        <View key={name} style={{ minWidth }}>
                            <Text variant="detail">{groupName(name)}</Text>
                            <Text variant="rowTitle">
                                {formatVital(type, mean)}
                            </Text>
                            <Text variant="detail">{readingsText(count)}</Text>
                        </View>
                    ))}
                </Inline>
                {sensors && (
                    <Text variant="detail">
                        {sensorsText(type, sensors, 'brief')}
                    </Text>
                )}
                {dangers > 0 && (
                    <Inline>
                        <Pill
                            tone="danger"
                            icon="warning"
                            label={t('vitals.table.dangers', {
                                readings: readingsText(dangers),
                            })}
                        />
                    </Inline>
                )}
            </Stack>
        </View>
    );
});

const own = StyleSheet.create({ body: { padding: space.md } });
