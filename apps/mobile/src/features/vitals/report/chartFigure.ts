import { i18n } from '@/i18n';
import { formatDate } from '@/i18n/dates';
import { size, space } from '@/styles/tokens';
import type {
    ChartPoint,
    VitalsChart,
    VitalType,
} from '@medication-reminder/core';
import {
    backdropLayers,
    lineLayers,
    pathOf,
    placeOf,
    stroked,
    type Layer,
    type PlotBox,
} from '../chartLayers';
import { legendOf, SAMPLE, SAMPLE_FILL } from '../chartLegend';
import type { ChartEvents } from './chartEvents';
import { html, type Html } from './html';
import { PAPER } from './styles';

const WIDTH = 350;
const LABELS = { left: 20, right: 8, below: 10 };

function path(layer: Layer): Html {
    return html`<path
        d="${layer.d}"
        fill="${layer.fill}"
        opacity="${layer.opacity ?? 1}"
        stroke="${layer.stroke ?? 'none'}"
        stroke-width="${layer.strokeWidth ?? 0}"
        stroke-dasharray="${layer.strokeDasharray?.join(' ') ?? 'none'}"
        stroke-linecap="${layer.strokeLinecap ?? 'butt'}"
    />`;
}

function axisLabels(chart: VitalsChart, box: PlotBox): Html[] {
    const values = chart.axis.ticks.map((value) => {
        const { y } = placeOf(chart, box, { x: 0, value });
        return html`<text x="4" y="${y + 3}" text-anchor="end">${value}</text>`;
    });
    const dates = chart.dateTicks.map(({ date, x }) => {
        const place = placeOf(chart, box, { x, value: chart.axis.min });
        return html`<text
            x="${place.x}"
            y="${place.y + 14}"
            text-anchor="middle"
            >${formatDate(date, 'numeric')}</text
        >`;
    });
    return [...values, ...dates];
}

const CHANGE_LINE = {
    ...stroked('', PAPER.text, size.hairline / 2),
    strokeDasharray: [space.xs, space.xxs],
};
const STAY_SHADE = { fill: PAPER.neutral, opacity: 0.14 };

/** A downward triangle whose tip is at this point. */
function pointer(x: number, y: number): Layer {
    return { d: `M${x} ${y}l-3 -6h6z`, fill: PAPER.text };
}

function eventLayers(
    chart: VitalsChart,
    box: PlotBox,
    { changes, stays }: ChartEvents,
): Layer[] {
    const { min, max } = chart.axis;
    const upright = (x: number): ChartPoint[] => [
        { x, value: max },
        { x, value: min },
    ];
    return [
        ...stays.map(({ from, to }) => ({
            ...STAY_SHADE,
            d: pathOf(chart, box, [
                [...upright(from), ...upright(to).reverse()],
            ]),
        })),
        ...changes.flatMap(({ x }) => {
            const top = placeOf(chart, box, { x, value: max });
            const line = {
                ...CHANGE_LINE,
                d: pathOf(chart, box, [upright(x)]),
            };
            return [line, pointer(top.x, top.y)];
        }),
    ];
}

function legend(
    type: VitalType,
    chart: VitalsChart,
    events: ChartEvents,
): Html {
    const middle = SAMPLE.width / 2;
    const entries = legendOf(type, chart, PAPER);
    if (events.changes.length > 0)
        entries.push({
            name: i18n.t('report.chart.change'),
            layers: [
                {
                    ...CHANGE_LINE,
                    d: `M${middle} ${space.sm}V${SAMPLE.height}`,
                },
                pointer(middle, space.sm),
            ],
        });
    if (events.stays.length > 0)
        entries.push({
            name: i18n.t('report.stays.title'),
            layers: [{ ...STAY_SHADE, d: SAMPLE_FILL }],
        });
    const samples = entries.map(
        ({ name, layers }) =>
            html`<span
                ><svg viewBox="0 0 ${SAMPLE.width} ${SAMPLE.height}">
                    ${layers.map(path)}</svg
                >${name}</span
            >`,
    );
    const { meansBy } = chart;
    return html`<div class="legend small quiet">
        ${samples}
        ${meansBy && html`<span>${i18n.t(`vitals.chart.means.${meansBy}`)}</span>`}
    </div>`;
}

export function chartFigure(
    type: VitalType,
    chart: VitalsChart,
    events: ChartEvents,
    height: number,
): Html {
    const box = { width: WIDTH, height };
    const { left, right, below } = LABELS;
    const layers = [
        ...eventLayers(chart, box, events),
        ...backdropLayers(chart, box, PAPER),
        ...lineLayers(chart, box, PAPER),
    ];
    // Drawn at a fixed size, so that its labels are as large as the style says.
    const width = left + WIDTH + right;
    return html`<figure style="width: ${width}px">
        <svg viewBox="${-left} 0 ${width} ${height + below}">
            ${layers.map(path)} ${axisLabels(chart, box)}
        </svg>
        ${legend(type, chart, events)}
    </figure>`;
}
