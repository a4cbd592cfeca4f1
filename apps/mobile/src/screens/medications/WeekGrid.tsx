import { Inline, Stack, Text } from '@/components/ui';
import { doseWords } from '@/features/medications';
import type { WeekOfMedicine } from '@/features/medications/pillBox';
import { formatDate } from '@/i18n/dates';
import { createStyles } from '@/styles/theme';
import { LARGE_TEXT_SCALE, radius, size, space } from '@/styles/tokens';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

/** `0.5` is easily read as 5. */
const figureOf = (amount: number): string =>
    String(amount).replace(/^0?(\d*)\.5$/, '$1½');

/** Compartments as in a pill box: a column for each day, a row for each time. */
export function WeekGrid({ days, rows }: WeekOfMedicine): ReactNode {
    const { t } = useTranslation();
    const styles = useStyles();
    return (
        <Stack gap="xs">
            <Inline gap="xxs" aria-hidden>
                <View style={styles.time} />
                {days.map(({ date }) => (
                    <Text
                        key={date}
                        center
                        variant="caption"
                        color="textSecondary"
                        maxScale={1}
                        style={styles.column}
                    >
                        {`${formatDate(date, 'weekday')}\n${Number(date.slice(-2))}`}
                    </Text>
                ))}
            </Inline>
            {rows.map(({ time, doses }) => (
                <Inline key={time} gap="xxs">
                    <Text
                        aria-hidden
                        variant="label"
                        maxScale={1}
                        style={styles.time}
                    >
                        {time}
                    </Text>
                    {days.map(({ date }, day) => {
                        const dose = doses[day];
                        if (!dose)
                            return (
                                <View
                                    key={date}
                                    style={[styles.column, styles.cell]}
                                />
                            );
                        return (
                            <View
                                key={date}
                                accessible
                                role="img"
                                aria-label={t('planList.week.cell', {
                                    day: formatDate(date),
                                    time,
                                    dose: doseWords(dose),
                                })}
                                style={[
                                    styles.column,
                                    styles.cell,
                                    styles.filled,
                                ]}
                            >
                                <Text
                                    variant="rowTitle"
                                    color="primary"
                                    maxScale={LARGE_TEXT_SCALE}
                                >
                                    {figureOf(dose.amount!)}
                                </Text>
                            </View>
                        );
                    })}
                </Inline>
            ))}
        </Stack>
    );
}

const useStyles = createStyles((colors) => ({
    time: { width: size.tile, flexShrink: 0 },
    column: { flex: 1 },
    cell: {
        minHeight: size.tile - space.xs,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radius.small,
        borderWidth: size.hairline,
        borderColor: colors.border,
    },
    filled: {
        backgroundColor: colors.primaryTint,
        borderColor: colors.primaryEdge,
    },
}));
