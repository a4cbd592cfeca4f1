import { Icon, Inline, Text } from '@/components/ui';
import { groupName } from '@/features/vitals/words';
import { formatDate } from '@/i18n/dates';
import { size } from '@/styles/tokens';
import {
    DAY_PERIODS,
    VITALS,
    type ReadingMark,
    type VitalType,
} from '@medication-reminder/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { lookOfMark } from '../look';
import { useTextRoom } from '../textRoom';
import { useTableStyles } from './styles';

export function MarkIcon({ mark }: { mark: ReadingMark }): ReactNode {
    const { icon, tone } = lookOfMark(mark);
    return <Icon name={icon} color={tone} size={size.smallIcon} />;
}

export function TableLegend({ type }: { type: VitalType }): ReactNode {
    const { t } = useTranslation();
    const styles = useTableStyles();
    const entries: [ReadingMark, string][] = [
        ...(['high', 'low'] as const).map((side): [ReadingMark, string] => [
            { kind: 'outside', side },
            t(`vitals.marks.outside.${side}`),
        ]),
        [{ kind: 'danger', side: 'high' }, t('vitals.marks.legend')],
    ];
    if (VITALS[type].v2)
        entries.push([
            { kind: 'outside', side: 'lowHigh' },
            t('vitals.marks.mixed'),
        ]);
    return (
        <Inline wrap style={{ rowGap: 0 }}>
            {entries.map(([mark, name]) => (
                <Inline key={name} gap="xs" style={styles.words}>
                    <MarkIcon mark={mark} />
                    <Text variant="detail">{name}</Text>
                </Inline>
            ))}
        </Inline>
    );
}

export function ColumnHeading({ text }: { text: string }): ReactNode {
    return (
        <Text center variant="caption" color="textSecondary">
            {text}
        </Text>
    );
}

/** A row's date, beside its cells or, with large text, above them. */
export function RowDate({
    date,
    today,
}: {
    date: string;
    today: string;
}): ReactNode {
    const { t } = useTranslation();
    const styles = useTableStyles();
    const { large } = useTextRoom();
    return (
        <View
            style={large ? styles.dateAbove : [styles.date, styles.dateBeside]}
        >
            <Text variant="label">{formatDate(date, 'numeric')}</Text>
            <Text variant="caption" color="textSecondary">
                {date === today
                    ? t('common.today')
                    : formatDate(date, 'weekday')}
            </Text>
        </View>
    );
}

export function TableHead(): ReactNode {
    const { t } = useTranslation();
    const styles = useTableStyles();
    const { large, huge } = useTextRoom();
    return (
        <View style={styles.headBacking}>
            <View style={styles.head}>
                {!large && (
                    <View style={styles.date}>
                        <ColumnHeading text={t('common.date')} />
                    </View>
                )}
                {DAY_PERIODS.map((period) => (
                    <View key={period} style={styles.column}>
                        <ColumnHeading
                            text={
                                huge
                                    ? t(`vitals.shortPeriods.${period}`)
                                    : groupName(period)
                            }
                        />
                    </View>
                ))}
            </View>
        </View>
    );
}
