import { Card, Icon, Inline, Pager, Text, Touchable } from '@/components/ui';
import {
    DOSE_STATES,
    leadingState,
    tallyText,
    type ShownDose,
} from '@/features/medications';
import { formatDate, formatSpan, formatWeekday } from '@/i18n/dates';
import { useChoiceFirst } from '@/lib/useChoiceFirst';
import { createStyles, useColors } from '@/styles/theme';
import { radius, size, space } from '@/styles/tokens';
import { datesOfMonth, shiftDate, weekdayOf } from '@medication-reminder/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { STATE_LOOKS } from '../doses/stateLooks';
import { MONTH_WIDTH, useCalendarPage } from './useCalendarPage';

/** Taiwan's calendars start the week on Sunday. */
const WEEK = [7, 1, 2, 3, 4, 5, 6];

interface Props {
    /** The chosen date. */
    date: string;
    today: string;
    days: Map<string, ShownDose[]>;
    onChoose: (date: string) => void;
}

export function DoseCalendar({ today, days, ...choice }: Props): ReactNode {
    const [date, onChoose] = useChoiceFirst(choice.date, choice.onChoose);
    const { isMonth, dates } = useCalendarPage(date, today);
    const { t } = useTranslation();
    const styles = useStyles();
    const [first, last] = [dates[0]!, dates.at(-1)!];
    const endOfNextPage = isMonth
        ? datesOfMonth(shiftDate(last, 1)).at(-1)!
        : shiftDate(last, dates.length);
    return (
        <Card style={[styles.card, isMonth && styles.month]}>
            <View style={styles.margin}>
                <Pager
                    title={
                        isMonth
                            ? formatDate(date, 'month')
                            : formatSpan({ first, last }, today)
                    }
                    earlierLabel={t(
                        isMonth
                            ? 'medications.history.previousMonth'
                            : 'diary.earlier',
                    )}
                    laterLabel={t(
                        isMonth
                            ? 'medications.history.nextMonth'
                            : 'diary.later',
                    )}
                    atLatest={last >= today}
                    onTurn={(by) =>
                        onChoose(by < 0 ? shiftDate(first, -1) : endOfNextPage)
                    }
                />
            </View>
            <View
                role="radiogroup"
                aria-label={t('common.date')}
                style={styles.grid}
            >
                {isMonth && <MonthHead first={first} />}
                {dates.map((day) => (
                    <Day
                        key={day}
                        date={day}
                        isMonth={isMonth}
                        doses={days.get(day)}
                        chosen={day === date}
                        disabled={day > today}
                        onChoose={onChoose}
                    />
                ))}
            </View>
            <Legend days={days} />
        </Card>
    );
}

/** The weekdays, and the gaps before the first of the month. */
function MonthHead({ first }: { first: string }): ReactNode {
    const styles = useStyles();
    return (
        <>
            {WEEK.map((weekday) => (
                <Text
                    key={weekday}
                    aria-hidden
                    variant="caption"
                    color="hint"
                    center
                    style={styles.seventh}
                >
                    {formatWeekday(weekday, 'initial')}
                </Text>
            ))}
            {WEEK.slice(0, WEEK.indexOf(weekdayOf(first))).map((weekday) => (
                <View key={weekday} style={styles.seventh} />
            ))}
        </>
    );
}

interface DayProps extends Pick<Props, 'date' | 'onChoose'> {
    isMonth: boolean;
    doses: ShownDose[] | undefined;
    chosen: boolean;
    disabled: boolean;
}

function Day({
    date,
    isMonth,
    doses,
    chosen,
    disabled,
    onChoose,
}: DayProps): ReactNode {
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
            style={[isMonth ? styles.seventh : styles.quarter, styles.target]}
            onPress={() => onChoose(date)}
        >
            <View
                style={[
                    styles.day,
                    look && { backgroundColor: colors[`${look.tone}Tint`] },
                    chosen && styles.chosen,
                ]}
            >
                {!isMonth && (
                    <Text variant="caption" color="textSecondary">
                        {formatDate(date, 'weekday')}
                    </Text>
                )}
                <Text variant="rowTitle">{Number(date.slice(8))}</Text>
                {look && (
                    <Icon
                        name={look.icon}
                        color={look.tone}
                        size={isMonth ? size.smallIcon : size.icon}
                    />
                )}
            </View>
        </Touchable>
    );
}

function Legend({ days }: Pick<Props, 'days'>): ReactNode {
    const { t } = useTranslation();
    const styles = useStyles();
    const states = [...days.values()].map(leadingState);
    return (
        <Inline
            aria-hidden
            wrap
            gap="sm"
            style={[styles.margin, styles.legend]}
        >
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
    );
}

const useStyles = createStyles((colors) => ({
    card: { padding: 0, gap: 0 },
    // On a narrow phone it reaches into the gutter.
    month: { width: '100%', minWidth: MONTH_WIDTH, alignSelf: 'center' },
    margin: { padding: space.sm },
    grid: { flexDirection: 'row', flexWrap: 'wrap' },
    // A hair less, or rounding pushes the last column to the next line.
    seventh: { width: '14.28%' },
    quarter: { width: '24.99%' },
    target: { minHeight: size.target, padding: size.hairline },
    day: {
        flexGrow: 1,
        alignItems: 'center',
        justifyContent: 'center',
        paddingBottom: space.xxs,
        borderRadius: radius.row,
        borderWidth: space.xxs,
        borderColor: 'transparent',
    },
    chosen: { borderColor: colors.primary },
    legend: { justifyContent: 'center' },
}));
