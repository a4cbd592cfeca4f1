import { i18n } from '@/i18n';
import { formatDate } from '@/i18n/dates';
import {
    DAY_PERIODS,
    formatVital,
    gatherBy,
    markOf,
    MEAL_COLUMNS,
    mealColumnOf,
    measuredAt,
    periodOf,
    readingsIn,
    splitSensors,
    VITALS,
    type DayPeriod,
    type MealColumn,
    type Outside,
    type SensorSpread,
    type VitalReading,
    type VitalTarget,
    type VitalType,
} from '@medication-reminder/core';
import { columnName, groupName, markText, spreadText } from '../words';
import type { ReportRecords, ReportVital } from './gather';
import { html, type Html } from './html';

const OUTSIDE: Record<Outside, string> = {
    high: '↑',
    low: '↓',
    lowHigh: '↓↑',
    highLow: '↑↓',
};
const DANGER = '!';

type ColumnKey = DayPeriod | MealColumn | 'day';

interface Day {
    cells: Map<ColumnKey, VitalReading[]>;
    sensors: SensorSpread | null;
}

/** One vital's columns, of which only those with a reading are printed. */
interface Block {
    type: VitalType;
    days: Day[];
    columns: { name: string; cellOf: (day: Day) => Html[] | string | null }[];
}

function keyOf(reading: VitalReading): ColumnKey {
    const { contexts, readBy } = VITALS[reading.type];
    if (contexts) return mealColumnOf(reading);
    return readBy === 'period' ? periodOf(measuredAt(reading).time) : 'day';
}

function value(reading: VitalReading, targets: VitalTarget[]): Html {
    const mark = markOf(reading, targets);
    const symbol =
        mark && (mark.kind === 'danger' ? DANGER : OUTSIDE[mark.side]);
    const text = formatVital(reading.type, reading) + (symbol ?? '');
    return html`<span class="whole ${mark?.kind}">${text}</span>${' '}`;
}

function blockOf({ type, rows }: ReportVital, targets: VitalTarget[]): Block {
    const days = rows.map((row) => {
        const { byHand, sensors } = splitSensors(readingsIn([row]).reverse());
        return { cells: gatherBy(byHand, keyOf), sensors };
    });
    const named: [ColumnKey, string][] = [
        ...DAY_PERIODS.map((key): [ColumnKey, string] => [key, groupName(key)]),
        ...MEAL_COLUMNS.map((key): [ColumnKey, string] => [
            key,
            columnName(key),
        ]),
        ['day', VITALS[type].unit],
    ];
    const columns: Block['columns'] = named
        .filter(([key]) => days.some(({ cells }) => cells.has(key)))
        .map(([key, name]) => ({
            name,
            cellOf: ({ cells }) =>
                cells.get(key)?.map((reading) => value(reading, targets)) ??
                null,
        }));
    if (days.some(({ sensors }) => sensors))
        columns.push({
            name: i18n.t('report.daily.sensor'),
            cellOf: ({ sensors }) => sensors && spreadText(type, sensors),
        });
    return { type, days, columns };
}

function head(blocks: Block[], caption: Html): Html {
    const names = blocks.map(
        ({ type, columns }) =>
            html`<th class="starts" colspan="${columns.length}">
                ${i18n.t(`vitals.types.${type}.short`)}
            </th>`,
    );
    const columns = blocks.flatMap((block) =>
        block.columns.map(
            ({ name }, index) =>
                html`<th class="${index === 0 && 'starts'}">${name}</th>`,
        ),
    );
    return html`<thead>
        <tr>
            <td class="caption" colspan="${columns.length + 1}">${caption}</td>
        </tr>
        <tr>
            <th rowspan="2">${i18n.t('common.date')}</th>
            ${names}
        </tr>
        <tr>
            ${columns}
        </tr>
    </thead>`;
}

function legend(): Html[] {
    return [
        i18n.t('report.daily.legend'),
        ...(Object.keys(OUTSIDE) as Outside[]).map(
            (side) => `${OUTSIDE[side]} ${markText({ kind: 'outside', side })}`,
        ),
        `${DANGER} ${i18n.t('vitals.marks.legend')}`,
    ].map((entry) => html`<span>${entry}</span>`);
}

/**
 * Every reading made by hand, in a row for each day that has one. The head,
 * which each page repeats, names the patient and holds the legend.
 */
export function dailyTable({
    subject,
    vitals,
    targets,
}: ReportRecords): Html | null {
    const blocks = vitals
        .map((vital) => blockOf(vital, targets))
        .filter(({ columns }) => columns.length > 0);
    if (blocks.length === 0) return null;
    const lines = vitals[0]!.rows.map(({ date }, day) => {
        const cells = blocks.flatMap(({ days, columns }) =>
            columns.map(({ cellOf }, index) => ({
                content: cellOf(days[day]!),
                starts: index === 0,
            })),
        );
        return (
            cells.some(({ content }) => content) &&
            html`<tr>
                <th>${formatDate(date, 'numeric')}</th>
                ${cells.map(
                    ({ content, starts }) =>
                        html`<td class="${starts && 'starts'}">${content}</td>`,
                )}
            </tr>`
        );
    });
    const caption = html`<h2>
            ${i18n.t('vitals.table.title')}
            <small class="quiet">${subject.owner.name}</small>
        </h2>
        <div class="legend quiet">${legend()}</div>`;
    return html`<section>
        <table class="grid days">
            ${head(blocks, caption)}
            <tbody>
                ${lines}
            </tbody>
        </table>
    </section>`;
}
