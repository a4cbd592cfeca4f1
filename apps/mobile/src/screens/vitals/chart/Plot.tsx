import { Inline, Text } from '@/components/ui';
import {
    backdropLayers,
    cursorLayer,
    placeOf,
    PLOT_INSET,
} from '@/features/vitals/chartLayers';
import { formatDate } from '@/i18n/dates';
import { useOnDemand } from '@/lib/useOnDemand';
import { useColors, useTextScale } from '@/styles/theme';
import { size, space, typeScale } from '@/styles/tokens';
import {
    nearestStop,
    type ChartStop,
    type VitalsChart,
} from '@medication-reminder/core';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { asSlider } from './asSlider';

/** Low enough for the table to begin on the first screen. */
const HEIGHT = size.target * 3;

interface Props {
    chart: VitalsChart;
    /** What a screen reader says in place of the picture. */
    label: string;
    touched: ChartStop | undefined;
    /** A stop's value and moment, for a screen reader. */
    speak: (stop: ChartStop) => string;
    onTouch: (index: number) => void;
}

export function Plot({
    chart,
    label,
    touched,
    speak,
    onTouch,
}: Props): ReactNode {
    const colors = useColors();
    const scale = useTextScale();
    // A browser that is offline may lack the library. The dots still show.
    const { data: library } = useOnDemand('chart', () => import('./Lines'));
    const [width, setWidth] = useState(0);
    const height = HEIGHT * scale;
    const box = useMemo(() => ({ width, height }), [width, height]);
    const layers = backdropLayers(chart, box, colors);
    if (touched) layers.push(cursorLayer(chart, box, colors, touched.x));

    const line = typeScale.caption.line * scale;
    const dateWidth = size.target * scale;
    const everyOther = chart.dateTicks.length * dateWidth > width;

    // The last date may reach into the card's padding, and no further.
    const dateLeft = (x: number): number =>
        Math.min(
            placeOf(chart, box, { x, value: 0 }).x - dateWidth / 2,
            width + space.md - dateWidth,
        );

    function touch({ nativeEvent }: GestureResponderEvent): void {
        const x =
            (nativeEvent.locationX - PLOT_INSET) / (width - 2 * PLOT_INSET);
        onTouch(nearestStop(chart.stops, x));
    }

    const last = Math.max(0, chart.stops.length - 1);
    const index = touched ? chart.stops.indexOf(touched) : last;
    const stop = chart.stops[index];

    return (
        <Inline
            {...asSlider({
                index,
                last,
                text: stop ? speak(stop) : '',
                onChange: onTouch,
            })}
            aria-label={label}
            gap="xxs"
            style={[styles.frame, { paddingBottom: line }]}
        >
            <View style={{ width: size.tick * scale }}>
                {chart.axis.ticks.map((value) => (
                    <Text
                        key={value}
                        variant="caption"
                        color="hint"
                        style={[
                            styles.value,
                            {
                                top:
                                    placeOf(chart, box, { x: 0, value }).y -
                                    line / 2,
                            },
                        ]}
                    >
                        {value}
                    </Text>
                ))}
            </View>
            <View
                style={[styles.plot, { height }]}
                onLayout={({ nativeEvent }) =>
                    setWidth(nativeEvent.layout.width)
                }
            >
                {width > 0 && (
                    <>
                        <Svg {...box}>
                            {layers.map((layer, index) => (
                                <Path key={index} {...layer} />
                            ))}
                        </Svg>
                        {library &&
                            chart.series.some(
                                ({ runs }) => runs.length > 0,
                            ) && <library.Lines chart={chart} box={box} />}
                    </>
                )}
                {chart.dateTicks
                    .filter((_, index) => !everyOther || index % 2 === 1)
                    .map(({ date, x }) => (
                        <Text
                            key={date}
                            center
                            variant="caption"
                            color="hint"
                            style={[
                                styles.date,
                                {
                                    top: height,
                                    width: dateWidth,
                                    left: dateLeft(x),
                                },
                            ]}
                        >
                            {formatDate(date, 'numeric')}
                        </Text>
                    ))}
                <View
                    style={styles.touch}
                    onStartShouldSetResponder={() => true}
                    onResponderGrant={touch}
                    onResponderMove={touch}
                />
            </View>
        </Inline>
    );
}

const styles = StyleSheet.create({
    frame: { alignItems: 'stretch' },
    plot: { flex: 1 },
    value: { position: 'absolute', right: 0 },
    date: { position: 'absolute' },
    touch: { ...StyleSheet.absoluteFill, zIndex: 1 },
});
