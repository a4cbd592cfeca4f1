import { Icon, Inline, Text, Touchable } from '@/components/ui';
import { groupNamed } from '@/components/ui/groupNamed';
import {
    groupName,
    markText,
    readingsText,
    valueText,
} from '@/features/vitals/words';
import { formatDay } from '@/i18n/dates';
import { listText } from '@/i18n/lists';
import { memoByValue } from '@/lib/memoByValue';
import { size } from '@/styles/tokens';
import {
    contextOf,
    DAY_PERIODS,
    formatVital,
    hiddenDangers,
    markOf,
    measuredAt,
    type DayPeriod,
    type VitalReading,
    type VitalsRow,
    type VitalTarget,
} from '@medication-reminder/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTextRoom } from '../textRoom';
import { useTableStyles } from './styles';
import { MarkIcon, RowDate } from './TableHead';

/** Three columns must hold the word "Fasting" on the narrowest phone. */
const DETAIL_SCALE = 1.7;

export interface Cell {
    date: string;
    /** Left out for the whole day. */
    period?: DayPeriod;
}

export interface RowProps {
    row: VitalsRow;
    today: string;
    isLast: boolean;
    targets: VitalTarget[];
    onOpen: (cell: Cell) => void;
    /** Undefined where no reading can be added. */
    adderFor: (cell: Cell) => (() => void) | undefined;
}

export const TableRow = memoByValue(function TableRow({
    row,
    today,
    isLast,
    targets,
    onOpen,
    adderFor,
}: RowProps): ReactNode {
    const styles = useTableStyles();
    const day = formatDay(row.date, today);
    return (
        <View
            {...groupNamed(day)}
            style={[styles.row, isLast && styles.lastRow]}
        >
            <RowDate date={row.date} today={today} />
            {DAY_PERIODS.map((period) => {
                const cell = { date: row.date, period };
                const place = listText([day, groupName(period)]);
                return row[period].length > 0 ? (
                    <FilledCell
                        key={period}
                        place={place}
                        readings={row[period]}
                        targets={targets}
                        onPress={() => onOpen(cell)}
                    />
                ) : (
                    <EmptyCell
                        key={period}
                        place={place}
                        onPress={adderFor(cell)}
                    />
                );
            })}
        </View>
    );
});

interface CellProps {
    /** The day and period: a screen reader cannot see the column's head. */
    place: string;
    onPress: () => void;
}

function EmptyCell({ place, onPress }: Partial<CellProps>): ReactNode {
    const { t } = useTranslation();
    const styles = useTableStyles();
    const look = [styles.column, styles.cell, styles.centred];
    if (!onPress) return <View style={look} />;
    return (
        <Touchable
            aria-label={listText([place, t('vitals.table.add')])}
            style={look}
            onPress={onPress}
        >
            <Icon name="add" color="inputBorder" size={size.smallIcon} />
        </Touchable>
    );
}

function FilledCell({
    place,
    readings,
    targets,
    onPress,
}: CellProps & {
    readings: VitalReading[];
    targets: VitalTarget[];
}): ReactNode {
    const { t } = useTranslation();
    const styles = useTableStyles();
    const { large, huge } = useTextRoom();
    const [latest] = readings;
    if (!latest) return null;

    const mark = markOf(latest, targets);
    const context = contextOf(latest);
    const { time } = measuredAt(latest);
    const count = readings.length;
    const details = (brief: boolean): string[] =>
        [
            context && groupName(context),
            count > 1 && (brief ? `(${count})` : readingsText(count)),
        ].filter((detail) => typeof detail === 'string');
    const hidden = hiddenDangers(readings).map(({ side, count }) =>
        t(`vitals.marks.hidden.${side}`, { count }),
    );
    // Only danger is tinted: a week above target would be a wall of amber.
    const inDanger = hidden.length > 0 || mark?.kind === 'danger';
    const value = formatVital(latest.type, latest);
    return (
        <Touchable
            aria-label={listText([
                place,
                valueText(latest.type, latest),
                mark && markText(mark),
                time,
                ...details(false),
                ...hidden,
            ])}
            style={[styles.column, styles.cell, inDanger && styles.danger]}
            onPress={onPress}
        >
            <Text center variant="rowTitle">
                {large ? value.replace('/', '/\u200B') : value}
            </Text>
            <Inline wrap gap="xxs" style={styles.centred}>
                {mark && <MarkIcon mark={mark} />}
                <Text variant="detail" maxScale={DETAIL_SCALE}>
                    {time}
                </Text>
            </Inline>
            {details(huge).map((detail) => (
                <Text
                    key={detail}
                    center
                    variant="detail"
                    maxScale={DETAIL_SCALE}
                    style={styles.words}
                >
                    {detail}
                </Text>
            ))}
            {hidden.map((warning) => (
                <Text key={warning} center variant="label" color="danger">
                    {warning}
                </Text>
            ))}
        </Touchable>
    );
}
