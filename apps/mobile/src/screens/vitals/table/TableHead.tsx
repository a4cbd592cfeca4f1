import { Icon, Inline, Section, Text } from '@/components/ui';
import { groupName, markText } from '@/features/vitals/words';
import { size } from '@/styles/tokens';
import { DAY_PERIODS, type ReadingMark } from '@medication-reminder/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { lookOfMark } from '../look';
import { useTextRoom } from '../textRoom';
import { useTableStyles } from './styles';

const MARKS: ReadingMark[] = [
    { kind: 'outside', side: 'high' },
    { kind: 'outside', side: 'low' },
    { kind: 'danger', side: 'high' },
];

export function MarkIcon({ mark }: { mark: ReadingMark }): ReactNode {
    const { icon, tone } = lookOfMark(mark);
    return <Icon name={icon} color={tone} size={size.smallIcon} />;
}

export function TableTitle({ withLegend }: { withLegend: boolean }): ReactNode {
    const { t } = useTranslation();
    const styles = useTableStyles();
    return (
        <Section title={t('vitals.table.title')}>
            {withLegend && (
                <Inline wrap style={{ rowGap: 0 }}>
                    {MARKS.map((mark) => (
                        <Inline
                            key={mark.kind + mark.side}
                            gap="xs"
                            style={styles.words}
                        >
                            <MarkIcon mark={mark} />
                            <Text variant="detail">
                                {mark.kind === 'danger'
                                    ? t('vitals.marks.legend')
                                    : markText(mark)}
                            </Text>
                        </Inline>
                    ))}
                </Inline>
            )}
        </Section>
    );
}

export function TableHead(): ReactNode {
    const { t } = useTranslation();
    const styles = useTableStyles();
    const { large, huge } = useTextRoom();
    const heading = (text: string): ReactNode => (
        <Text center variant="caption" color="textSecondary">
            {text}
        </Text>
    );
    return (
        <View style={styles.headBacking}>
            <View style={styles.head}>
                {!large && (
                    <View style={styles.date}>{heading(t('common.date'))}</View>
                )}
                {DAY_PERIODS.map((period) => (
                    <View key={period} style={styles.column}>
                        {heading(
                            huge
                                ? t(`vitals.shortPeriods.${period}`)
                                : groupName(period),
                        )}
                    </View>
                ))}
            </View>
        </View>
    );
}
