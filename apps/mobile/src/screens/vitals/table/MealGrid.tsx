import { Icon, Inline, Stack, Text, Touchable } from '@/components/ui';
import { columnName, markText, sensorsText } from '@/features/vitals/words';
import { formatDay } from '@/i18n/dates';
import { listText } from '@/i18n/lists';
import { memoByValue } from '@/lib/memoByValue';
import { size, space } from '@/styles/tokens';
import {
    MAIN_MEALS,
    markOf,
    MEAL_COLUMNS,
    mealRowOf,
    type VitalReading,
    type VitalTarget,
} from '@medication-reminder/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTextRoom } from '../textRoom';
import { useTableStyles } from './styles';
import { ColumnHeading, MarkIcon, RowDate } from './TableHead';
import type { RowProps } from './TableRow';

const IN_COLUMNS = MEAL_COLUMNS.filter((column) => column !== 'other');

/** With large text each row names its own readings, so the head has no columns. */
export function MealHead(): ReactNode {
    const { t } = useTranslation();
    const styles = useTableStyles();
    const { large } = useTextRoom();
    return (
        <View style={styles.headBacking}>
            <View style={[styles.head, own.head]}>
                {!large && (
                    <>
                        <View style={styles.date}>
                            <ColumnHeading text={t('common.date')} />
                        </View>
                        {MAIN_MEALS.map((meal) => (
                            <View key={meal} style={own.pair}>
                                <ColumnHeading
                                    text={t(`vitals.meals.${meal}`)}
                                />
                                <View style={own.halves}>
                                    {(['before', 'after'] as const).map(
                                        (side) => (
                                            <View
                                                key={side}
                                                style={styles.column}
                                            >
                                                <ColumnHeading
                                                    text={t(
                                                        `vitals.grid.${side}`,
                                                    )}
                                                />
                                            </View>
                                        ),
                                    )}
                                </View>
                            </View>
                        ))}
                        <View style={styles.column}>
                            <ColumnHeading text={t('vitals.grid.bed')} />
                        </View>
                    </>
                )}
            </View>
        </View>
    );
}

/** Shows every reading of the day. Its cells are too narrow to press, so the row is. */
export const MealRow = memoByValue(function MealRow({
    row,
    today,
    isLast,
    targets,
    onOpen,
    adderFor,
}: RowProps): ReactNode {
    const { t } = useTranslation();
    const styles = useTableStyles();
    const { large } = useTextRoom();
    const { date, cells, sensors } = mealRowOf(row);
    const filled = MEAL_COLUMNS.filter((column) => cells[column]);
    const ofSensor = sensors && sensorsText('glucose', sensors, 'brief');
    const valuesOf = (readings: VitalReading[] = []): ReactNode =>
        readings.map((reading) => (
            <Value key={reading.id} reading={reading} targets={targets} />
        ));
    const spoken = filled.flatMap((column) =>
        cells[column]!.map((reading) => {
            const mark = markOf(reading, targets);
            const value = `${columnName(column)} ${reading.v1}`;
            return listText([value, mark && markText(mark)]);
        }),
    );
    const isEmpty = filled.length === 0 && !sensors;
    const onPress = isEmpty ? adderFor({ date }) : () => onOpen({ date });
    const content = (
        <>
            <RowDate date={date} today={today} />
            {!large &&
                IN_COLUMNS.map((column) => (
                    <View key={column} style={[styles.column, styles.cell]}>
                        {valuesOf(cells[column])}
                        {isEmpty && onPress && column === IN_COLUMNS[0] && (
                            <Icon
                                name="add"
                                color="inputBorder"
                                size={size.smallIcon}
                            />
                        )}
                    </View>
                ))}
            {(large || cells.other || ofSensor) && (
                <Stack gap="xxs" style={own.lines}>
                    {filled
                        .filter((column) => large || column === 'other')
                        .map((column) => (
                            <Inline key={column} wrap gap="sm">
                                <Text variant="detail">
                                    {columnName(column)}
                                </Text>
                                {valuesOf(cells[column])}
                            </Inline>
                        ))}
                    {ofSensor && <Text variant="detail">{ofSensor}</Text>}
                </Stack>
            )}
        </>
    );
    const look = [styles.row, isLast && styles.lastRow];
    if (!onPress) return <View style={look}>{content}</View>;
    const last = isEmpty ? t('vitals.table.add') : ofSensor;
    return (
        <Touchable
            aria-label={listText([formatDay(date, today), ...spoken, last])}
            style={look}
            onPress={onPress}
        >
            {content}
        </Touchable>
    );
});

interface ValueProps {
    reading: VitalReading;
    targets: VitalTarget[];
}

function Value({ reading, targets }: ValueProps): ReactNode {
    const mark = markOf(reading, targets);
    return (
        <View style={own.value}>
            <Text
                variant="label"
                color={mark?.kind === 'danger' ? 'danger' : 'text'}
            >
                {reading.v1}
            </Text>
            {mark && <MarkIcon mark={mark} />}
        </View>
    );
}

const own = StyleSheet.create({
    head: { alignItems: 'flex-end', paddingVertical: space.xs },
    pair: { flex: 2 },
    halves: { flexDirection: 'row' },
    lines: {
        width: '100%',
        paddingHorizontal: space.md,
        paddingBottom: space.sm,
    },
    value: { alignItems: 'center' },
});
