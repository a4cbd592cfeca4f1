import { i18n } from '@/i18n';
import { size, space, type Colors } from '@/styles/tokens';
import type { VitalsChart, VitalType } from '@medication-reminder/core';
import {
    lookOfSeries,
    RING,
    stroked,
    TARGET_DOTS,
    type Layer,
} from './chartLayers';
import { seriesName } from './words';

/** The box in which a legend draws each mark. */
export const SAMPLE = { width: size.tick, height: space.lg };
const MIDDLE = SAMPLE.height / 2;
export const SAMPLE_FILL = `M0 0h${SAMPLE.width}v${SAMPLE.height}H0`;

export interface LegendEntry {
    name: string;
    layers: Layer[];
}

function line(color: string, dash?: number[]): Layer {
    const across = `M0 ${MIDDLE}h${SAMPLE.width}`;
    return { ...stroked(across, color, size.border), strokeDasharray: dash };
}

function spot(color: string, width: number, square?: boolean): Layer {
    return {
        ...stroked(`M${SAMPLE.width / 2} ${MIDDLE}h0.01`, color, width),
        strokeLinecap: square ? 'square' : 'round',
    };
}

/** Every mark that the chart has, for the screen and for paper. */
export function legendOf(
    type: VitalType,
    { series, hasLooseDots }: VitalsChart,
    colors: Colors,
): LegendEntry[] {
    const entries = series
        .filter(({ runs }) => runs.length > 0)
        .map((one): LegendEntry => {
            const { color, square, dash } = lookOfSeries(one);
            return {
                name: seriesName(type, one.field, one.context),
                layers: [
                    line(colors[color], dash),
                    spot(colors[color], space.sm, square),
                ],
            };
        });
    if (series.some(({ band }) => band)) {
        const shade = { d: SAMPLE_FILL, fill: colors.success, opacity: 0.08 };
        const dots = line(colors.textSecondary, TARGET_DOTS);
        entries.push({
            name: i18n.t('vitals.chart.target'),
            layers: series.length === 1 ? [shade, dots] : [dots],
        });
    }
    if (series.some(({ dangers }) => dangers.length > 0))
        entries.push({
            name: i18n.t('vitals.marks.legend'),
            layers: [
                spot(colors.danger, RING),
                spot(colors.card, RING - 2 * size.border),
            ],
        });
    if (hasLooseDots)
        entries.push({
            name: i18n.t('vitals.chart.single'),
            layers: [{ ...spot(colors.textSecondary, space.xs), opacity: 0.4 }],
        });
    return entries;
}
