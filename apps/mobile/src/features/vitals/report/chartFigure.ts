import { i18n } from '@/i18n';
import { formatDate } from '@/i18n/dates';
import type { VitalsChart, VitalType } from '@medication-reminder/core';
import {
    backdropLayers,
    lineLayers,
    lookOfSeries,
    placeOf,
    type Layer,
    type PlotBox,
} from '../chartLayers';
import { seriesName } from '../words';
import { html, type Html } from './html';
import { PAPER } from './styles';

const WIDTH = 320;
const LABELS = { left: 20, right: 6, below: 8 };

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
            y="${place.y + 13}"
            text-anchor="middle"
            >${formatDate(date, 'numeric')}</text
        >`;
    });
    return [...values, ...dates];
}

function legend(type: VitalType, { series, showsMeans }: VitalsChart): Html {
    const lines = series.map((line) => {
        const { color, square, dash } = lookOfSeries(line);
        const symbol = dash ? '╍' : square ? '■' : '●';
        const name = seriesName(type, line.field, line.context);
        return html`<span style="color: ${PAPER[color]}"
            >${symbol} ${name}</span
        >`;
    });
    const notes = [
        series.some((line) => line.dangers.length > 0) &&
            `○ ${i18n.t('vitals.marks.legend')}`,
        showsMeans && i18n.t('vitals.report.means'),
        series.some((line) => line.band) && i18n.t('vitals.report.band'),
    ];
    return html`<div class="legend quiet">
        ${series.length > 1 && lines}
        ${notes.map((note) => note && html`<span>${note}</span>`)}
    </div>`;
}

export function chartFigure(
    type: VitalType,
    chart: VitalsChart,
    height: number,
): Html {
    const box = { width: WIDTH, height };
    const { left, right, below } = LABELS;
    const layers = [
        ...backdropLayers(chart, box, PAPER),
        ...lineLayers(chart, box, PAPER),
    ];
    return html`<figure>
        <svg viewBox="${-left} 0 ${left + WIDTH + right} ${height + below}">
            ${layers.map(path)} ${axisLabels(chart, box)}
        </svg>
        ${legend(type, chart)}
    </figure>`;
}
