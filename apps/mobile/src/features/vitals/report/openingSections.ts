import { i18n } from '@/i18n';
import { formatDate, formatSpan } from '@/i18n/dates';
import {
    HOME_WEEK,
    leadingWeek,
    type HomeWeek,
} from '@medication-reminder/core';
import {
    meansText,
    pressureText,
    progressText,
    sittingMeanText,
} from '../homeWeekWords';
import { groupName } from '../words';
import type { ReportRecords } from './gather';
import { html, type Html } from './html';
import { adherenceText, medicineLines } from './medicineWords';
import { summaryParts } from './summaryWords';

const MOST_OTHER_WEEKS = 4;

export function summarySection(records: ReportRecords): Html {
    const parts = summaryParts(records).map(
        ({ title, lines }) =>
            html`<tr>
                <th>${title}</th>
                <td>
                    ${lines.map(
                        ({ lead, text, urgent }) =>
                            html`<p class="${urgent && 'urgent'}">
                                ${lead && html`<b>${lead}</b>`} ${text}
                            </p>`,
                    )}
                </td>
            </tr>`,
    );
    return html`<section>
        <table class="summary">
            ${parts}
        </table>
    </section>`;
}

export function medicinesSection({
    medicines,
    adherence,
}: ReportRecords): Html {
    const lines = medicines.map(medicineLines).map(
        ({ name, state, schedule, since, changes, taken }) =>
            html`<tr>
                <td>
                    <b>${name}</b>
                    ${state && html`<span class="state">${state}</span>`}
                    <p class="quiet">${since}</p>
                </td>
                <td>
                    ${schedule} ${changes && html`<p><b>${changes}</b></p>`}
                </td>
                <td>${taken}</td>
            </tr>`,
    );
    return html`<section>
        <h2>
            ${i18n.t('report.medicines.title')}
            <small>${adherenceText(adherence)}</small>
        </h2>
        ${
            lines.length > 0
                ? html`<table class="medicines">
                      ${lines}
                  </table>`
                : html`<p>${i18n.t('report.none')}</p>`
        }
    </section>`;
}

function sittingsTable({ days }: HomeWeek): Html {
    const dates = days.map(
        ({ date }) => html`<th>${formatDate(date, 'numeric')}</th>`,
    );
    const sittings = HOME_WEEK.sittings.map((name) => {
        const cells = days.map(
            (day) =>
                html`<td>
                    ${day[name].map(pressureText).join(' ') || '–'}
                    <p><b>${sittingMeanText(day[name])}</b></p>
                </td>`,
        );
        return html`<tr>
            <th>${groupName(name)}</th>
            ${cells}
        </tr>`;
    });
    return html`<table class="grid">
        <thead>
            <tr>
                <th></th>
                ${dates}
            </tr>
        </thead>
        <tbody>
            ${sittings}
        </tbody>
    </table>`;
}

export function homeWeekSection({
    homeWeeks: weeks,
    span,
}: ReportRecords): Html | null {
    const week = leadingWeek(weeks);
    if (!week) return null;
    const lineOf = (one: HomeWeek): string =>
        [formatSpan(one, span.last), progressText(one), meansText(one)].join(
            ' · ',
        );
    const others = weeks
        .filter((other) => other !== week)
        .sort((a, b) => Number(b.started) - Number(a.started))
        .slice(0, MOST_OTHER_WEEKS);
    return html`<section class="together">
        <h2>
            ${i18n.t('vitals.homeWeek.title')} <small>${lineOf(week)}</small>
        </h2>
        ${sittingsTable(week)}
        ${weeks
            .filter((other) => others.includes(other))
            .map((other) => html`<p class="small">${lineOf(other)}</p>`)}
    </section>`;
}
