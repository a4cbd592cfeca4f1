import { Card, Inline, Stack, Text } from '@/components/ui';
import { lookOfSeries, RING, TARGET_DOTS } from '@/features/vitals/chartLayers';
import { useTargets, type VitalsTable } from '@/features/vitals/useReadings';
import {
    groupName,
    groupText,
    readingsText,
    seriesName,
    valueText,
    vitalName,
} from '@/features/vitals/words';
import { formatDate, formatSpan } from '@/i18n/dates';
import { createStyles, useColors } from '@/styles/theme';
import { radius, size, space } from '@/styles/tokens';
import {
    buildVitalsChart,
    summariseVitals,
    VITALS,
    type ChartStop,
    type VitalsChart,
    type VitalType,
} from '@medication-reminder/core';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Plot } from './Plot';

interface Props {
    type: VitalType;
    table: VitalsTable;
}

export function ChartCard({ type, table: { rows, span } }: Props): ReactNode {
    const { t } = useTranslation();
    const styles = useStyles();
    const targets = useTargets();
    const { chart, groups } = useMemo(
        () => ({
            chart: buildVitalsChart(type, rows, targets),
            groups: summariseVitals(type, rows, targets).groups,
        }),
        [type, rows, targets],
    );
    const view = `${type} ${span.first} ${span.last}`;
    const [touch, setTouch] = useState<{ view: string; index: number }>();
    if (!chart) return null;

    const touched = touch?.view === view ? chart.stops[touch.index] : undefined;
    const spoken = [
        t('vitals.chart.spoken', {
            name: vitalName(type),
            span: formatSpan(span),
        }),
        ...groups.map((group) => groupText(type, group)),
    ].join(' ');
    return (
        <Card aria-label={t('vitals.chart.title')}>
            <Stack gap="xxs" aria-live="polite">
                <Inline style={styles.head}>
                    <Text role="heading" aria-level={2} variant="section">
                        {t('vitals.chart.title')}
                    </Text>
                    <Text variant={touched ? 'section' : 'detail'}>
                        {touched
                            ? valueText(type, touched.values)
                            : VITALS[type].unit}
                    </Text>
                </Inline>
                {touched ? (
                    <StopMoment stop={touched} />
                ) : (
                    <Text variant="detail">{t('vitals.chart.touch')}</Text>
                )}
            </Stack>
            <Plot
                chart={chart}
                label={spoken}
                touched={touched}
                onTouch={(index) => setTouch({ view, index })}
            />
            <Legend type={type} chart={chart} />
            {chart.showsMeans && (
                <Text variant="detail">{t('vitals.chart.means')}</Text>
            )}
        </Card>
    );
}

function StopMoment({ stop }: { stop: ChartStop }): ReactNode {
    const { t } = useTranslation();
    const parts = [
        formatDate(stop.date),
        stop.time ??
            t('vitals.chart.meanOf', { readings: readingsText(stop.count) }),
        stop.context && groupName(stop.context),
    ];
    return <Text variant="detail">{parts.filter(Boolean).join(' · ')}</Text>;
}

function Legend({
    type,
    chart,
}: {
    type: VitalType;
    chart: VitalsChart;
}): ReactNode {
    const { t } = useTranslation();
    const styles = useStyles();
    const colors = useColors();
    return (
        <Inline wrap style={styles.legend}>
            {chart.series.map((series) => {
                const { color, square, dash } = lookOfSeries(series);
                const name = seriesName(type, series.field, series.context);
                return (
                    <Inline key={name} gap="xs">
                        {dash ? (
                            <LineSample color={colors[color]} dash={dash} />
                        ) : (
                            <View
                                style={[
                                    styles.marker,
                                    !square && styles.round,
                                    { borderColor: colors[color] },
                                ]}
                            />
                        )}
                        <Text variant="detail">{name}</Text>
                    </Inline>
                );
            })}
            {chart.series.some((series) => series.band) && (
                <Inline gap="xs">
                    <LineSample
                        color={colors.textSecondary}
                        dash={TARGET_DOTS}
                    />
                    <Text variant="detail">{t('vitals.chart.target')}</Text>
                </Inline>
            )}
            {chart.series.some((series) => series.dangers.length > 0) && (
                <Inline gap="xs" style={styles.longEntry}>
                    <View style={[styles.ring, styles.round]} />
                    <Text variant="detail">{t('vitals.marks.legend')}</Text>
                </Inline>
            )}
        </Inline>
    );
}

function LineSample({
    color,
    dash,
}: {
    color: string;
    dash: number[];
}): ReactNode {
    return (
        <Svg aria-hidden width={size.icon} height={size.line}>
            <Path
                d={`M0 ${size.line / 2}h${size.icon}`}
                stroke={color}
                strokeWidth={size.line}
                strokeDasharray={dash}
            />
        </Svg>
    );
}

const useStyles = createStyles((colors) => ({
    head: { justifyContent: 'space-between' },
    legend: { rowGap: space.xs },
    longEntry: { maxWidth: '100%' },
    marker: { borderWidth: space.md / 2 },
    round: { borderRadius: radius.pill },
    ring: {
        width: RING,
        height: RING,
        borderWidth: size.border,
        borderColor: colors.danger,
    },
}));
