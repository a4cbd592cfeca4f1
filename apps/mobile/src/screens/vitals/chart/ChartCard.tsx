import { Card, Inline, Text } from '@/components/ui';
import { useToday } from '@/features/clock/ownerClock';
import { legendOf, SAMPLE } from '@/features/vitals/chartLegend';
import { useTargets, type VitalsTable } from '@/features/vitals/useReadings';
import {
    groupName,
    groupText,
    readingsText,
    valueText,
    vitalName,
} from '@/features/vitals/words';
import { i18n } from '@/i18n';
import { formatDate, formatSpan } from '@/i18n/dates';
import { useColors } from '@/styles/theme';
import { space } from '@/styles/tokens';
import {
    buildVitalsChart,
    summariseVitals,
    type ChartStop,
    type VitalsChart,
    type VitalType,
    type YearStep,
} from '@medication-reminder/core';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Plot } from './Plot';

interface Props {
    type: VitalType;
    table: VitalsTable;
    /** Given for a year. */
    step?: YearStep;
}

export function ChartCard({
    type,
    table: { rows, span },
    step,
}: Props): ReactNode {
    const { t } = useTranslation();
    const today = useToday();
    const targets = useTargets();
    const { chart, groups } = useMemo(
        () => ({
            chart: buildVitalsChart(type, rows, targets, step),
            groups: summariseVitals(type, rows, []).groups,
        }),
        [type, rows, targets, step],
    );
    const view = `${type} ${span.first} ${span.last} ${step}`;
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
        <Card aria-label={t('vitals.chart.title')} style={styles.card}>
            <Inline wrap gap="sm" style={styles.head}>
                {touched ? (
                    <>
                        <Text variant="rowTitle">
                            {valueText(type, touched.values)}
                        </Text>
                        <Text variant="detail">{momentOf(touched, today)}</Text>
                    </>
                ) : (
                    <>
                        <Text role="heading" aria-level={2} variant="rowTitle">
                            {t('vitals.chart.title')}
                        </Text>
                        <Text variant="detail">{t('vitals.chart.touch')}</Text>
                    </>
                )}
            </Inline>
            <Plot
                chart={chart}
                label={spoken}
                touched={touched}
                speak={(stop) =>
                    `${valueText(type, stop.values)}, ${momentOf(stop, today)}`
                }
                onTouch={(index) => setTouch({ view, index })}
            />
            <Legend type={type} chart={chart} />
            {chart.meansBy && (
                <Text variant="detail">
                    {t(`vitals.chart.means.${chart.meansBy}`)}
                </Text>
            )}
        </Card>
    );
}

function momentOf(stop: ChartStop, today: string): string {
    const parts = [
        stop.lastDate
            ? formatSpan({ first: stop.date, last: stop.lastDate }, today)
            : formatDate(stop.date),
        stop.time ??
            i18n.t('vitals.chart.meanOf', {
                readings: readingsText(stop.count),
            }),
        stop.context && groupName(stop.context),
    ];
    return parts.filter(Boolean).join(' · ');
}

function Legend({
    type,
    chart,
}: {
    type: VitalType;
    chart: VitalsChart;
}): ReactNode {
    const entries = legendOf(type, chart, useColors());
    return (
        <Inline wrap gap="sm" style={styles.legend}>
            {entries.map(({ name, layers }) => (
                <Inline key={name} gap="xs">
                    <Svg aria-hidden {...SAMPLE}>
                        {layers.map((layer, index) => (
                            <Path key={index} {...layer} />
                        ))}
                    </Svg>
                    <Text variant="detail">{name}</Text>
                </Inline>
            ))}
        </Inline>
    );
}

const styles = StyleSheet.create({
    card: { gap: space.xs, padding: space.md },
    head: { justifyContent: 'space-between', rowGap: 0 },
    legend: { rowGap: 0 },
});
