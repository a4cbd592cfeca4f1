import { size, space, type ColorName, type Colors } from '@/styles/tokens';
import type {
    ChartPoint,
    ChartSeries,
    GlucoseContext,
    VitalsChart,
} from '@medication-reminder/core';

// The chart as SVG paths, which the screen and the printed report both draw.

export interface PlotBox {
    width: number;
    height: number;
}

export interface Layer {
    d: string;
    fill: string;
    opacity?: number;
    stroke?: string;
    strokeWidth?: number;
    strokeDasharray?: number[];
    strokeLinecap?: 'round' | 'square';
}

/** Room for a marker that sits on the edge. */
export const PLOT_INSET = space.sm;

interface SeriesLook {
    color: ColorName;
    square?: boolean;
    dash?: number[];
}

export const RING = space.md + space.xxs;
const DASH = [space.xs, space.xs];
export const TARGET_DOTS = [size.border, space.xs];

const CONTEXT_LOOKS: Record<GlucoseContext, SeriesLook> = {
    fasting: { color: 'secondary' },
    beforeMeal: { color: 'success', dash: [space.sm, space.xxs] },
    postMeal: { color: 'warning', square: true },
    bedtime: { color: 'text', square: true, dash: DASH },
    random: { color: 'neutral', dash: [space.xxs, space.xxs] },
};

/** Lines differ in shape too, for colour-blind eyes and a printer without ink. */
export function lookOfSeries({ field, context }: ChartSeries): SeriesLook {
    return CONTEXT_LOOKS[context ?? (field === 'v2' ? 'postMeal' : 'fasting')];
}

/** Markers shrink as they crowd. */
export function markerRadius({ runs }: ChartSeries, box: PlotBox): number {
    const room = box.width / runs.flat().length / 4;
    return Math.max(size.border, Math.min(room, space.xs));
}

export function placeOf(
    { axis }: VitalsChart,
    { width, height }: PlotBox,
    { x, value }: ChartPoint,
): { x: number; y: number } {
    const down = (axis.max - value) / (axis.max - axis.min);
    return {
        x: PLOT_INSET + x * (width - 2 * PLOT_INSET),
        y: PLOT_INSET + down * (height - 2 * PLOT_INSET),
    };
}

export function pathOf(
    chart: VitalsChart,
    box: PlotBox,
    runs: ChartPoint[][],
): string {
    const pair = (point: ChartPoint): string => {
        const { x, y } = placeOf(chart, box, point);
        return `${x.toFixed(1)} ${y.toFixed(1)}`;
    };
    return runs
        .map((run) => `M${run.map(pair).join('L')}${run[1] ? '' : 'h0.01'}`)
        .join('');
}

function across(value: number): ChartPoint[] {
    return [
        { x: 0, value },
        { x: 1, value },
    ];
}

export function stroked(d: string, stroke: string, strokeWidth: number): Layer {
    return { d, fill: 'none', stroke, strokeWidth };
}

/** A run of one point is drawn as its line's cap, which makes a dot. */
function dots(points: ChartPoint[]): ChartPoint[][] {
    return points.map((point) => [point]);
}

/** The grid, the targets, a pale dot for every reading and a ring for danger. */
export function backdropLayers(
    chart: VitalsChart,
    box: PlotBox,
    colors: Colors,
): Layer[] {
    const path = (runs: ChartPoint[][]): string => pathOf(chart, box, runs);
    const grid = path(chart.axis.ticks.map(across));
    const layers = [stroked(grid, colors.border, size.hairline)];
    for (const series of chart.series) {
        const { band, scatter, dangers } = series;
        const ink = colors[lookOfSeries(series).color];
        if (band) {
            const outline = [
                ...across(band.low),
                ...across(band.high).reverse(),
            ];
            // Two bands would overlap, and a high diastolic would lie in green.
            if (chart.series.length === 1)
                layers.push({
                    d: path([outline]),
                    fill: colors.success,
                    opacity: 0.08,
                });
            layers.push({
                ...stroked(path(band.edges.map(across)), ink, size.border),
                strokeDasharray: TARGET_DOTS,
            });
        }
        const spots = (
            points: ChartPoint[],
            color: string,
            width: number,
        ): Layer => ({
            ...stroked(path(dots(points)), color, width),
            strokeLinecap: 'round',
        });
        // A ring is a dot with a smaller, blank one on it.
        layers.push(
            spots(dangers, colors.danger, RING),
            spots(dangers, colors.card, RING - 2 * size.border),
            { ...spots(scatter, ink, 2 * size.border), opacity: 0.3 },
        );
    }
    return layers.filter((layer) => layer.d);
}

/** The lines and their markers, for a page on which no library can run. */
export function lineLayers(
    chart: VitalsChart,
    box: PlotBox,
    colors: Colors,
): Layer[] {
    return chart.series.flatMap((series): Layer[] => {
        const { color, square, dash } = lookOfSeries(series);
        const line = pathOf(chart, box, series.runs);
        const markers = pathOf(chart, box, dots(series.runs.flat()));
        return [
            {
                ...stroked(line, colors[color], size.hairline),
                strokeDasharray: dash,
            },
            {
                ...stroked(
                    markers,
                    colors[color],
                    1.5 * markerRadius(series, box),
                ),
                strokeLinecap: square ? 'square' : 'round',
            },
        ];
    });
}

export function cursorLayer(
    chart: VitalsChart,
    box: PlotBox,
    colors: Colors,
    x: number,
): Layer {
    const ends = [chart.axis.min, chart.axis.max].map((value) => ({
        x,
        value,
    }));
    return stroked(pathOf(chart, box, [ends]), colors.primary, size.border);
}
