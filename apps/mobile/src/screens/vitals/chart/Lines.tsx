import {
    lookOfSeries,
    markerRadius,
    PLOT_INSET,
    type PlotBox,
} from '@/features/vitals/chartLayers';
import { useColors } from '@/styles/theme';
import { size, type Colors } from '@/styles/tokens';
import type { ChartSeries, VitalsChart } from '@medication-reminder/core';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { LineChart, type DataSet } from 'react-native-gifted-charts';

export interface LinesProps {
    chart: VitalsChart;
    box: PlotBox;
}

/** The library draws the highest value one point above the room it is given. */
const HEADROOM = PLOT_INSET + 1;

/**
 * The library spaces points by distance and joins them all. So each line
 * starts at the left edge with a hidden point, which also spares it a lone
 * point, and every gap is a transparent stretch.
 */
function toDataSet(
    series: ChartSeries,
    { chart, box }: LinesProps,
    colors: Colors,
): DataSet {
    const { color, square, dash } = lookOfSeries(series);
    const points = [{ x: 0, value: chart.axis.min }, ...series.runs.flat()];
    const radius = markerRadius(series, box);
    const across = box.width - 2 * PLOT_INSET;
    return {
        data: points.map(({ x, value }, index) => ({
            value: value - chart.axis.min,
            spacing: ((points[index + 1]?.x ?? x) - x) * across,
            hideDataPoint: index === 0,
        })),
        lineSegments: series.runs.map(([first]) => {
            const endIndex = points.findIndex((point) => point === first);
            return { startIndex: endIndex - 1, endIndex, color: 'transparent' };
        }),
        color: colors[color],
        thickness: size.line,
        strokeDashArray: dash,
        dataPointsColor: colors[color],
        dataPointsShape: square ? 'rectangular' : 'circular',
        dataPointsRadius: radius,
        dataPointsWidth: 2 * radius,
        dataPointsHeight: 2 * radius,
    };
}

export const Lines = memo(function Lines(props: LinesProps): ReactNode {
    const colors = useColors();
    const { chart, box } = props;
    const dataSet = chart.series.map((series) =>
        toDataSet(series, props, colors),
    );
    return (
        <View style={styles.layer}>
            <LineChart
                // Given new data, it would move the markers and keep the old lines.
                key={JSON.stringify(dataSet)}
                dataSet={dataSet}
                width={box.width}
                height={box.height - 2 * PLOT_INSET}
                maxValue={chart.axis.max - chart.axis.min}
                noOfSections={chart.axis.ticks.length - 1}
                initialSpacing={PLOT_INSET}
                endSpacing={PLOT_INSET}
                spacing={0}
                yAxisExtraHeight={HEADROOM}
                overflowBottom={PLOT_INSET}
                yAxisLabelWidth={0}
                yAxisThickness={0}
                xAxisThickness={0}
                hideYAxisText
                hideRules
                disableScroll
            />
        </View>
    );
});

const styles = StyleSheet.create({
    layer: {
        position: 'absolute',
        top: 0,
        left: 0,
        right: 0,
        pointerEvents: 'none',
    },
});
