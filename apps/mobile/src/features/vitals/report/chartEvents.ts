import { currentLanguage, i18n } from '@/i18n';
import { formatDate } from '@/i18n/dates';
import { listText } from '@/i18n/lists';
import {
    compareText,
    daysBetween,
    gatherBy,
    rangeOfDates,
} from '@medication-reminder/core';
import { medicineNameOf } from '../../medications';
import type { ReportRecords } from './gather';
import { html, type Html } from './html';

/** What every chart marks, placed from 0 to 1 across it. */
export interface ChartEvents {
    changes: { x: number; date: string; names: string[] }[];
    stays: { from: number; to: number }[];
}

export function chartEventsOf(records: ReportRecords): ChartEvents {
    const { span, medicines, stays, subject, now } = records;
    const days = daysBetween(span.first, span.last) + 1;
    const changed = medicines
        .flatMap(({ fields, changes }) =>
            changes.map(({ date }) => ({
                date,
                name: medicineNameOf(fields, currentLanguage()),
            })),
        )
        .filter(({ date }) => date <= span.last)
        .sort((a, b) => compareText(a.date, b.date));
    const range = rangeOfDates(span.first, span.last, subject.owner.timeZone);
    const placeOf = (at: string | Date): number => {
        const share = (+new Date(at) - +range.from) / (+range.to - +range.from);
        return Math.min(1, Math.max(0, share));
    };
    return {
        changes: Array.from(
            gatherBy(changed, ({ date }) => date),
            ([date, same]) => ({
                x: (daysBetween(span.first, date) + 0.5) / days,
                date,
                names: [...new Set(same.map(({ name }) => name))],
            }),
        ),
        stays: stays.map(({ from, to }) => ({
            from: placeOf(from),
            to: placeOf(to ?? now),
        })),
    };
}

/** More names than this on one day are counted, since the medicines' table has them. */
const MOST_NAMES = 3;

/** Which medicine each of the charts' marks stands for. */
export function changesKey({ changes }: ChartEvents): Html | null {
    if (changes.length === 0) return null;
    const days = changes.map(({ date, names }) => {
        const which =
            names.length > MOST_NAMES
                ? i18n.t('report.chart.several', { count: names.length })
                : listText(names);
        return html`<b>${formatDate(date, 'numeric')}</b> ${which}  `;
    });
    return html`<p class="small key">${i18n.t('report.chart.key')} ${days}</p>`;
}
