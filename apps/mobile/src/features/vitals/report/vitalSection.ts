import { i18n } from '@/i18n';
import { formatDate } from '@/i18n/dates';
import { listText } from '@/i18n/lists';
import {
    buildVitalsChart,
    dangerOf,
    findTarget,
    formatVital,
    homeWeekOf,
    measuredAt,
    readingsIn,
    summariseVitals,
    VITALS,
    type SummaryGroup,
    type VitalReading,
    type VitalTarget,
    type VitalType,
} from '@medication-reminder/core';
import {
    changeText,
    groupName,
    readingsText,
    targetsText,
    vitalName,
} from '../words';
import { chartFigure } from './chartFigure';
import type { ReportVital } from './gather';
import { html, type Html } from './html';

const MOST_DANGERS = 3;
const CHART_HEIGHT = { period: 150, level: 92, change: 92 };

export function shortMoment(reading: VitalReading): string {
    const { date, time } = measuredAt(reading);
    return `${formatDate(date, 'numeric')} ${time}`;
}

/** Says so when a list was cut to its latest entries. */
export function cutNote(total: number, shown: number): string | false {
    return total > shown && i18n.t('vitals.report.latestOnly', { shown });
}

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

function homeWeekText({ type, rows }: ReportVital): string | false {
    if (!VITALS[type].homeWeek) return false;
    const { done, needed, means } = homeWeekOf(rows);
    const [morning, evening, all] = [
        means.morning,
        means.evening,
        means.all,
    ].map((mean) => (mean ? formatVital(type, mean) : '–'));
    const words = { done, needed, morning, evening, all };
    return done > 0 && i18n.t('vitals.report.homeWeek', words);
}

function dangersLine({ type, rows }: ReportVital): Html | false {
    const dangers = readingsIn(rows).filter(dangerOf);
    if (dangers.length === 0) return false;
    const readings = readingsText(dangers.length);
    const latest = dangers
        .slice(0, MOST_DANGERS)
        .map((found) => `${formatVital(type, found)} (${shortMoment(found)})`);
    return html`<p>
        <span class="danger"
            >${i18n.t('vitals.report.dangers', { readings })}</span
        >
        ${listText([...latest, cutNote(dangers.length, MOST_DANGERS)])}
    </p>`;
}

/** One vital's figures beside its chart. Nothing, if it was not measured. */
export function vitalSection(
    vital: ReportVital,
    targets: VitalTarget[],
): Html | null {
    const { type, rows } = vital;
    const chart = buildVitalsChart(type, rows, targets);
    if (!chart) return null;
    const { unit, readBy } = VITALS[type];
    const { groups, change, inTarget } = summariseVitals(type, rows, targets);
    const target = targetsText(type, (context) =>
        findTarget(targets, type, context),
    );
    const facts = [
        change && Object.values(changeText(type, change)).join(' · '),
        target && i18n.t('vitals.report.target', { target }),
        inTarget && i18n.t('vitals.summary.inTarget', inTarget),
        homeWeekText(vital),
    ];
    return html`<section class="vital">
        <div>
            <h2>${vitalName(type)} <small class="quiet">${unit}</small></h2>
            ${groupsTable(type, groups)}
            ${facts.map((fact) => fact && html`<p>${fact}</p>`)}
            ${dangersLine(vital)}
        </div>
        ${chartFigure(type, chart, CHART_HEIGHT[readBy])}
    </section>`;
}
