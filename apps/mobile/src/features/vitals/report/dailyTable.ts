import { i18n } from '@/i18n';
import { formatDate } from '@/i18n/dates';
import {
    contextOf,
    DAY_PERIODS,
    formatVital,
    GLUCOSE_CONTEXTS,
    hiddenDangers,
    markOf,
    readingsIn,
    VITALS,
    type DayPeriod,
    type VitalReading,
    type VitalTarget,
} from '@medication-reminder/core';
import { groupName, markText } from '../words';
import type { ReportVital } from './gather';
import { html, type Html } from './html';

/** More days than this are set as two halves, side by side. */
const MOST_DAYS_IN_ONE = 32;
/** More columns than this need smaller type in a half. */
const MOST_ROOMY_COLUMNS = 7;

const SYMBOLS = { high: '↑', low: '↓', danger: '!', hidden: '*' };

interface ColumnGroup extends ReportVital {
    /** A column for each period that was used, or null for the whole day. */
    columns: (DayPeriod | null)[];
}

function columnGroups(vitals: ReportVital[]): ColumnGroup[] {
    return vitals.flatMap((vital) => {
        const used = DAY_PERIODS.filter((period) =>
            vital.rows.some((row) => row[period].length > 0),
        );
        const byPeriod = VITALS[vital.type].readBy === 'period';
        return used.length > 0
            ? { ...vital, columns: byPeriod ? used : [null] }
            : [];
    });
}

function cellsOf(
    { rows, columns }: ColumnGroup,
    date: string,
): VitalReading[][] {
    const day = rows.filter((row) => row.date === date);
    return columns.map((period) =>
        readingsIn(day, period ? [period] : DAY_PERIODS),
    );
}

function cell(
    readings: VitalReading[],
    index: number,
    targets: VitalTarget[],
): Html {
    const edge = index === 0 && 'starts';
    const [latest] = readings;
    if (!latest) return html`<td class="${edge}"></td>`;
    const mark = markOf(latest, targets);
    const hides = hiddenDangers(readings).length > 0;
    const context = contextOf(latest);
    const parts = [
        formatVital(latest.type, latest),
        mark && SYMBOLS[mark.kind === 'danger' ? 'danger' : mark.side],
        html`<wbr />`,
        context &&
            html`<small>${i18n.t(`vitals.report.contexts.${context}`)}</small>`,
        readings.length > 1 && html`<sup>${readings.length}</sup>`,
        hides && SYMBOLS.hidden,
    ];
    return html`<td class="${edge} ${hides ? 'danger' : mark?.kind}">
        ${parts}
    </td>`;
}

function head(groups: ColumnGroup[]): Html {
    const names = groups.map(
        ({ type, columns }) =>
            html`<th class="starts" colspan="${columns.length}">
                ${i18n.t(`vitals.types.${type}.short`)}
            </th>`,
    );
    const periods = groups.map(({ type, columns }) =>
        columns.map((period, index) => {
            const word = period
                ? i18n.t(`vitals.shortPeriods.${period}`)
                : VITALS[type].unit;
            return html`<th class="${index === 0 && 'starts'}">${word}</th>`;
        }),
    );
    return html`<thead>
        <tr>
            <th rowspan="2">${i18n.t('common.date')}</th>
            ${names}
        </tr>
        <tr>
            ${periods}
        </tr>
    </thead>`;
}

function table(
    groups: ColumnGroup[],
    dates: string[],
    targets: VitalTarget[],
): Html {
    const lines = dates.map((date) => {
        const cells = groups.map((group) =>
            cellsOf(group, date).map((readings, index) =>
                cell(readings, index, targets),
            ),
        );
        return html`<tr>
            <th>${formatDate(date, 'numeric')}</th>
            ${cells}
        </tr>`;
    });
    return html`<table>
        ${head(groups)}
        <tbody>
            ${lines}
        </tbody>
    </table>`;
}

function legend(groups: ColumnGroup[]): string {
    const withContexts = groups.some(({ type }) => VITALS[type].contexts);
    return [
        i18n.t('vitals.report.legend'),
        ...(['high', 'low'] as const).map(
            (side) => `${SYMBOLS[side]} ${markText({ kind: 'outside', side })}`,
        ),
        `${SYMBOLS.danger} ${i18n.t('vitals.marks.legend')}`,
        `${SYMBOLS.hidden} ${i18n.t('vitals.report.hidden')}`,
        ...(withContexts ? GLUCOSE_CONTEXTS : []).map(
            (context) =>
                `${i18n.t(`vitals.report.contexts.${context}`)} = ${groupName(context)}`,
        ),
    ].join('\u2003');
}

/**
 * All vitals in one table, with a row for each day that has a reading. It
 * names the patient, since it may be a page of its own.
 */
export function dailyTable(
    patientName: string,
    vitals: ReportVital[],
    targets: VitalTarget[],
): Html | null {
    const groups = columnGroups(vitals);
    const dates = groups[0]?.rows
        .map((row) => row.date)
        .filter((date) =>
            groups.some((group) => cellsOf(group, date).flat().length > 0),
        );
    if (!dates) return null;

    const middle = Math.ceil(dates.length / 2);
    const halved = dates.length > MOST_DAYS_IN_ONE;
    const parts = halved
        ? [dates.slice(0, middle), dates.slice(middle)]
        : [dates];
    const crowded =
        groups.flatMap((group) => group.columns).length > MOST_ROOMY_COLUMNS;
    return html`<section class="daily">
        <h2>
            ${i18n.t('vitals.table.title')}
            <small class="quiet">${patientName}</small>
        </h2>
        <div class="days ${halved && 'halves'} ${crowded && 'crowded'}">
            ${parts.map((part) => table(groups, part, targets))}
        </div>
        <p class="small quiet">${legend(groups)}</p>
    </section>`;
}
