import { i18n } from '@/i18n';
import {
    buildVitalsChart,
    findTarget,
    formatVital,
    summariseVitals,
    VITALS,
    type SummaryGroup,
    type VitalTarget,
    type VitalType,
} from '@medication-reminder/core';
import {
    changeText,
    groupName,
    sensorsText,
    targetsText,
    vitalName,
} from '../words';
import type { ChartEvents } from './chartEvents';
import { chartFigure } from './chartFigure';
import type { ReportVital } from './gather';
import { html, type Html } from './html';

const CHART_HEIGHT = { period: 140, level: 100, change: 100 };

function groupsTable(type: VitalType, groups: SummaryGroup[]): Html {
    const heads = (['count', 'mean', 'lowest', 'highest'] as const).map(
        (column) => html`<th>${i18n.t(`vitals.summary.${column}`)}</th>`,
    );
    const lines = groups.map(
        ({ name, count, mean, lowest, highest }) =>
            html`<tr>
                <th>${groupName(name)}</th>
                <td>${count}</td>
                <td><b>${formatVital(type, mean)}</b></td>
                <td>${formatVital(type, lowest)}</td>
                <td>${formatVital(type, highest)}</td>
            </tr>`,
    );
    return html`<table>
        <tr class="small">
            <th></th>
            ${heads}
        </tr>
        ${lines}
    </table>`;
}

/** One vital's figures beside its chart. Nothing, if it was not measured. */
export function vitalSection(
    vital: ReportVital,
    targets: VitalTarget[],
    events: ChartEvents,
): Html | null {
    const { type, rows } = vital;
    const chart = buildVitalsChart(type, rows, targets);
    if (!chart) return null;
    const { unit, readBy } = VITALS[type];
    const { groups, change, inTarget, sensors } = summariseVitals(
        type,
        rows,
        targets,
    );
    const target = targetsText(type, (context) =>
        findTarget(targets, type, context),
    );
    const facts = [
        change && Object.values(changeText(type, change)).join(' · '),
        target && i18n.t('report.target', { target }),
        inTarget && i18n.t('vitals.summary.inTarget', inTarget),
        sensors && sensorsText(type, sensors, 'leftOut'),
    ];
    return html`<section class="vital">
        <div>
            <h2>${vitalName(type)} <small class="quiet">${unit}</small></h2>
            ${groups.length > 0 && groupsTable(type, groups)}
            ${facts.map((fact) => fact && html`<p>${fact}</p>`)}
        </div>
        ${chartFigure(type, chart, events, CHART_HEIGHT[readBy])}
    </section>`;
}
