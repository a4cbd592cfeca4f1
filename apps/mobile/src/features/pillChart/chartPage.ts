import { size } from '@/styles/tokens';
import {
    chartAmount,
    formOf,
    shiftDate,
    type ChartAmount,
    type ChartEntry,
    type MedPlan,
    type PillChart,
} from '@medication-reminder/core';
import { medicineNameOf } from '../medications';
import { outlineOf } from '../medications/outlines';
import { html, PAGE_POLICY, type Html } from '../vitals/report/html';
import { PAPER } from '../vitals/report/styles';
import type { ChartLanguage } from './languages';
import { CHART_STYLES } from './styles';
import {
    COLORS,
    FORMS,
    LABELS,
    MEALS,
    SHAPES,
    UNITS,
    type Wording,
} from './words';

const COLUMN_OF = { en: 1, id: 2, vi: 3 } as const;
/** More times than this share columns, and each dose then names its own. */
const MOST_COLUMNS = 8;
const UNTRANSLATED = '※';

function both(wording: Wording, language: ChartLanguage): string {
    return `${wording[0]} ${wording[COLUMN_OF[language]]}`;
}

function datesIn(
    date: string,
    language: ChartLanguage,
    options: Intl.DateTimeFormatOptions,
): string {
    return ['zh-TW', language]
        .map((locale) =>
            new Intl.DateTimeFormat(locale, {
                ...options,
                timeZone: 'UTC',
            }).format(new Date(date)),
        )
        .join(' ');
}

/** `½` and `1½`, since 0.5 is easily read as 5. Indonesian and Vietnamese write a comma. */
function numberText(amount: number, language: ChartLanguage): string {
    if (amount % 1 === 0.5) return `${Math.floor(amount) || ''}½`;
    return language === 'en'
        ? String(amount)
        : String(amount).replace('.', ',');
}

function amountOf(
    { amount, unit, doseText }: ChartAmount,
    language: ChartLanguage,
): Html {
    if (amount === null || !unit) return html`${doseText} ${UNTRANSLATED}`;
    return html`<b>${numberText(amount, language)}</b>
        <small>${both(UNITS[unit], language)}</small>`;
}

/** "12–14, 16". A word joiner keeps each range on one line. */
function daysText(dates: string[]): string {
    const day = (date: string): number => Number(date.slice(-2));
    const starts = dates.filter((date) => !dates.includes(shiftDate(date, -1)));
    const ends = dates.filter((date) => !dates.includes(shiftDate(date, 1)));
    return starts
        .map((start, run) =>
            start === ends[run]
                ? day(start)
                : `${day(start)}–\u2060${day(ends[run]!)}`,
        )
        .join(', ');
}

function doseCell(
    entries: ChartEntry[],
    namesTime: boolean,
    language: ChartLanguage,
): Html {
    // 2024 began on a Monday.
    const weekday = (day: number): string =>
        datesIn(`2024-01-0${day}`, language, { weekday: 'long' });
    // The days stand above the amount and apart from its unit, so that 12–14 is never read as a dose.
    const when = ({ time, weekdays = [], dates }: ChartEntry): string[] => [
        ...(dates
            ? [
                  `${LABELS.date[COLUMN_OF[language]]} ${daysText(dates)}\u00a0${LABELS.date[0]}`,
              ]
            : []),
        ...weekdays.map(weekday),
        ...(namesTime ? [time] : []),
    ];
    return html`<td class="${entries.length > 0 ? 'due' : ''}">
        ${entries.map(
            (entry) =>
                html`<p>
                    ${when(entry).map((words) => html`<span class="when">${words}</span>`)}
                    ${amountOf(entry, language)}
                </p>`,
        )}
    </td>`;
}

function medicineCell(plan: MedPlan, language: ChartLanguage): Html {
    const { path, fill, stroke } = outlineOf(plan);
    const { look, meal, strength, instructions } = plan;
    const form = formOf(plan);
    const looks = look
        ? [COLORS[look.color], ...(look.shape ? [SHAPES[look.shape]] : [])]
        : [];
    const inColumn = (column: number, separator: string): string =>
        looks.map((wording) => wording[column]).join(separator);
    return html`<th>
        <div class="medicine">
            <svg viewBox="0 0 24 24">
                <path
                    d="${path}"
                    fill="${fill ?? 'none'}"
                    stroke="${stroke ?? PAPER.text}"
                    stroke-width="${size.hairline}"
                    stroke-linejoin="round"
                />
            </svg>
            <div>
                <p class="name">${medicineNameOf(plan, 'zh-TW')} ${strength}</p>
                <p>${inColumn(0, '')} ${inColumn(COLUMN_OF[language], ', ')}</p>
                ${form && form !== 'tablet' && form !== 'capsule' && html`<p>${both(FORMS[form], language)}</p>`}
                ${meal && html`<p><b>${both(MEALS[meal], language)}</b></p>`}
                ${instructions && html`<p>${UNTRANSLATED} ${instructions}</p>`}
            </div>
        </div>
    </th>`;
}

function asNeededText(plan: MedPlan, language: ChartLanguage): Html {
    const dose = chartAmount(plan);
    const unit = plan.unit && both(UNITS[plan.unit], language);
    const limit = plan.asNeededLimit;
    const span = (minutes: number): string =>
        minutes % 60 === 0
            ? `${minutes / 60} ${both(LABELS.hours, language)}`
            : `${minutes} ${both(LABELS.minutes, language)}`;
    return html`<span class="when">${both(LABELS.asNeeded, language)}:</span>
        ${amountOf(dose, language)}
        ${limit && html`<br />${both(LABELS.atMost, language)} ${numberText(limit.amount, language)} ${unit} / ${span(limit.minutes)}`}`;
}

function columnsOf(times: string[]): string[][] {
    const each = Math.ceil(times.length / MOST_COLUMNS);
    return times.flatMap((_, index) =>
        index % each === 0 ? [times.slice(index, index + each)] : [],
    );
}

function table(chart: PillChart, language: ChartLanguage): Html {
    const columns = columnsOf(chart.times);
    const row = (plan: MedPlan, cells: Html[]): Html =>
        html`<tr>
            ${medicineCell(plan, language)}${cells}
        </tr>`;
    const across = (plan: MedPlan, words: Html | string): Html =>
        row(plan, [
            html`<td colspan="${Math.max(1, columns.length)}">${words}</td>`,
        ]);
    const scheduled = chart.scheduled.map(({ plan, entries }) =>
        entries.length === 0
            ? across(plan, both(LABELS.noDoseSoon, language))
            : row(
                  plan,
                  columns.map((times) =>
                      doseCell(
                          times.flatMap((time) =>
                              entries.filter((entry) => entry.time === time),
                          ),
                          times.length > 1,
                          language,
                      ),
                  ),
              ),
    );
    const heads = columns.map(
        (times) =>
            html`<th>
                ${times[0]}${times.length > 1 && html`<br />–${times.at(-1)}`}
            </th>`,
    );
    return html`<table>
        <thead>
            <tr>
                <th>${both(LABELS.medicine, language)}</th>
                ${heads.length > 0 ? heads : html`<th></th>`}
            </tr>
        </thead>
        <tbody>
            ${scheduled}
            ${chart.asNeeded.map((plan) => across(plan, asNeededText(plan, language)))}
            ${chart.paused.map((plan) => across(plan, both(LABELS.paused, language)))}
            ${chart.unreadable.map((plan) => across(plan, both(LABELS.unreadable, language)))}
        </tbody>
    </table>`;
}

/** In points: as large as lets this many medicines, and their tallest cells, stay on one page. */
function textSize({
    scheduled,
    asNeeded,
    paused,
    unreadable,
}: PillChart): number {
    const tallest = scheduled.map(({ entries }) =>
        Math.max(
            1,
            ...entries.map(
                ({ time }) =>
                    entries.filter((entry) => entry.time === time).length,
            ),
        ),
    );
    const rows =
        tallest.reduce((sum, count) => sum + 0.4 + 0.6 * count, 0) +
        asNeeded.length +
        paused.length +
        unreadable.length;
    return Math.max(6, Math.min(11, Math.floor(250 / rows) / 2));
}

/** One A4 page, in Chinese beside the carer's language. */
export function chartPage(
    name: string,
    chart: PillChart,
    language: ChartLanguage,
): string {
    const date = (day: string): string =>
        datesIn(day, language, {
            year: 'numeric',
            month: 'long',
            day: 'numeric',
        });
    const body = table(chart, language);
    return html`<!doctype html>
        <html lang="zh-TW">
            <head>
                <meta charset="utf-8" />
                <meta
                    http-equiv="Content-Security-Policy"
                    content="${PAGE_POLICY}"
                />
                <title>${both(LABELS.title, language)}</title>
                <style>
                    ${CHART_STYLES}
                </style>
            </head>
            <body style="font-size: ${textSize(chart)}pt">
                <header>
                    <div>
                        <h1>${name}</h1>
                        <h2>${both(LABELS.title, language)}</h2>
                    </div>
                    <div>
                        <p>
                            ${both(LABELS.printed, language)}:
                            ${date(chart.first)}
                        </p>
                        ${chart.last && html`<p><b>${both(LABELS.validUntil, language)}: ${date(chart.last)}</b></p>`}
                    </div>
                </header>
                ${body}
                <footer>
                    ${body.source.includes(UNTRANSLATED) && html`<p>${both(LABELS.untranslated, language)}</p>`}
                    <p>${both(LABELS.bagWins, language)}</p>
                    <p><b>${both(LABELS.emergency, language)}</b></p>
                </footer>
            </body>
        </html>`.source;
}
