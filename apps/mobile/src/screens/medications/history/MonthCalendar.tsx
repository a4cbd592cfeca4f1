import {
    Card,
    Icon,
    IconButton,
    Inline,
    Text,
    Touchable,
} from '@/components/ui';
import {
    DOSE_STATES,
    leadingState,
    tallyText,
    type ShownDose,
} from '@/features/medications';
import { formatDate, formatWeekday } from '@/i18n/dates';
import { createStyles, useColors } from '@/styles/theme';
import { radius, size, space } from '@/styles/tokens';
import { datesOfMonth, shiftDate, weekdayOf } from '@medication-reminder/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { STATE_LOOKS } from '../doses/stateLooks';

/** Taiwan's calendars start the week on Sunday. */
const WEEK = [7, 1, 2, 3, 4, 5, 6];
/** Seven columns leave two digits no more room than this. */
const LARGEST_DIGITS = 1.4;

interface Props {
    /** The chosen date, whose month is shown. */
    date: string;
    today: string;
    days: Map<string, ShownDose[]>;
    onChoose: (date: string) => void;
}

export function MonthCalendar({
    date,
    today,
    days,
    onChoose,
}: Props): ReactNode {
    const { t } = useTranslation();
    const styles = useStyles();
    const dates = datesOfMonth(date);
    const [first, last] = [dates[0]!, dates.at(-1)!];
    const states = [...days.values()].map(leadingState);
    return (
        <Card style={styles.card}>
            <Inline gap="xs">
                <IconButton
                    bare
                    icon="chevron-back"
                    label={t('medications.history.previousMonth')}
                    onPress={() => onChoose(shiftDate(first, -1))}
                />
                <Text
                    role="heading"
                    aria-level={2}
                    variant="section"
                    center
                    style={styles.month}
                >
                    {formatDate(date, 'month')}
                </Text>
                <IconButton
                    bare
                    icon="chevron-forward"
                    label={t('medications.history.nextMonth')}
                    disabled={last >= today}
                    onPress={() =>
                        onChoose(datesOfMonth(shiftDate(last, 1)).at(-1)!)
                    }
                />
            </Inline>
            <View
                role="radiogroup"
                aria-label={t('common.date')}
                style={styles.grid}
            >
                {WEEK.map((weekday) => (
                    <Text
                        key={weekday}
                        aria-hidden
                        variant="caption"
                        color="hint"
                        center
                        style={styles.column}
                    >
                        {formatWeekday(weekday, 'initial')}
                    </Text>
                ))}
                {WEEK.slice(0, WEEK.indexOf(weekdayOf(first))).map(
                    (weekday) => (
                        <View key={weekday} style={styles.column} />
                    ),
                )}
                {dates.map((day) => (
                    <Day
                        key={day}
                        date={day}
                        doses={days.get(day)}
                        chosen={day === date}
                        disabled={day > today}
                        onChoose={onChoose}
                    />
                ))}
            </View>
            <Inline aria-hidden wrap gap="sm" style={styles.legend}>
                {DOSE_STATES.filter((state) => states.includes(state)).map(
                    (state) => (
                        <Inline key={state} gap="xxs">
                            <Icon
                                name={STATE_LOOKS[state].icon}
                                color={STATE_LOOKS[state].tone}
                                size={size.smallIcon}
                            />
                            <Text variant="detail">
                                {t(`medications.state.${state}`)}
                            </Text>
                        </Inline>
                    ),
                )}
            </Inline>
        </Card>
    );
}

interface DayProps extends Pick<Props, 'date' | 'onChoose'> {
    doses: ShownDose[] | undefined;
    chosen: boolean;
    disabled: boolean;
}

function Day({ date, doses, chosen, disabled, onChoose }: DayProps): ReactNode {
    const styles = useStyles();
    const colors = useColors();
    const look = doses && STATE_LOOKS[leadingState(doses)];
    return (
        <Touchable
            role="radio"
            aria-checked={chosen}
            aria-label={
                formatDate(date, 'short') +
                (doses ? `: ${tallyText(doses)}` : '')
            }
            disabled={disabled}
            style={[
                styles.column,
                styles.day,
                look && { backgroundColor: colors[`${look.tone}Tint`] },
                chosen && styles.chosen,
            ]}
            onPress={() => onChoose(date)}
        >
            <Text variant="rowTitle" maxScale={LARGEST_DIGITS}>
                {Number(date.slice(8))}
            </Text>
            {look && (
                <Icon
                    name={look.icon}
                    color={look.tone}
                    size={size.smallIcon}
                />
            )}
        </Touchable>
    );
}

const useStyles = createStyles((colors) => ({
    card: { padding: space.xs, gap: 0 },
    month: { flex: 1 },
    grid: { flexDirection: 'row', flexWrap: 'wrap' },
    // A hair under a seventh, or rounding pushes the last column to the next line.
    column: { width: '14.28%' },
    day: {
        minHeight: size.target,
        alignItems: 'center',
        borderRadius: radius.row,
        borderWidth: size.border,
        borderColor: colors.card,
    },
    chosen: {
        borderColor: colors.primary,
    },
    legend: { justifyContent: 'center', padding: space.xs },
}));
