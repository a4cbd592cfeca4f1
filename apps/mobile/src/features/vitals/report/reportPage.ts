import { i18n } from '@/i18n';
import { formatDate, formatSpan } from '@/i18n/dates';
import { listText } from '@/i18n/lists';
import {
    latestFirst,
    measuredAt,
    readingsIn,
    toWallClock,
} from '@medication-reminder/core';
import { valueText } from '../words';
import { changesKey, chartEventsOf } from './chartEvents';
import { dailyTable } from './dailyTable';
import type { ReportRecords } from './gather';
import { html, PAGE_POLICY, type Html } from './html';
import {
    homeWeekSection,
    medicinesSection,
    summarySection,
} from './openingSections';
import { REPORT_STYLES } from './styles';
import { aboutText, shortMoment } from './summaryWords';
import { vitalSection } from './vitalSection';

const MOST_NOTES = 10;
const NOTE_LENGTH = 100;

/** Or a doctor would take what is not shared for what did not happen. */
function limitsText({ subject: { owner, scopes } }: ReportRecords): string {
    if (!owner.readOnly) return '';
    const lacks = listText([
        i18n.t('report.conditions'),
        !scopes.includes('meds') && i18n.t('report.medicines.title'),
        !scopes.includes('vitals') && i18n.t('vitals.title'),
    ]);
    return i18n.t('report.byRelative', { lacks });
}

function heading(records: ReportRecords): Html {
    const { subject, span, now } = records;
    const made = toWallClock(now, subject.owner.timeZone);
    const moment = `${formatDate(made.date, 'full')} ${made.time}`;
    return html`<header>
        <div>
            <h1>${subject.owner.name}</h1>
            <p>${aboutText(records)}</p>
        </div>
        <div>
            <h2>${i18n.t('report.title')} · ${formatSpan(span)}</h2>
            <p class="small quiet">${i18n.t('report.made', { moment })}</p>
            <p class="small">${limitsText(records)}</p>
        </div>
    </header>`;
}

function notesSection({ vitals }: ReportRecords): Html | null {
    const noted = vitals
        .flatMap(({ rows }) => readingsIn(rows))
        .filter((reading) => reading.note)
        .sort(latestFirst);
    if (noted.length === 0) return null;
    const lines = noted.slice(0, MOST_NOTES).map((reading) => {
        const letters = [...reading.note];
        const note = letters.slice(0, NOTE_LENGTH).join('');
        return html`<p>
            <span class="quiet"
                >${shortMoment(measuredAt(reading))} ·
                ${valueText(reading.type, reading)}</span
            >
            ${note}${letters.length > NOTE_LENGTH && '…'}
        </p>`;
    });
    const cut =
        noted.length > MOST_NOTES &&
        i18n.t('report.latestOnly', { shown: MOST_NOTES });
    return html`<section class="together">
        <h2>
            ${i18n.t('vitals.csv.note')} <small class="quiet">${cut}</small>
        </h2>
        ${lines}
    </section>`;
}

function vitalsSections(records: ReportRecords): Html {
    const { vitals, targets } = records;
    const table = dailyTable(records);
    if (!table) return html`<section>${i18n.t('vitals.range.empty')}</section>`;
    const events = chartEventsOf(records);
    const [first, ...others] = vitals
        .map((vital) => vitalSection(vital, targets, events))
        .filter(Boolean);
    return html`${homeWeekSection(records)} ${notesSection(records)}
        <div class="together">${changesKey(events)} ${first}</div>
        ${others} ${table}`;
}

/** What a doctor needs first comes first; charts and every reading back it up. */
export function reportPage(records: ReportRecords): string {
    const { scopes } = records.subject;
    return html`<!doctype html>
        <html lang="${i18n.language}">
            <head>
                <meta charset="utf-8" />
                <meta
                    http-equiv="Content-Security-Policy"
                    content="${PAGE_POLICY}"
                />
                <title>${i18n.t('report.title')}</title>
                <style>
                    ${REPORT_STYLES}
                </style>
            </head>
            <body>
                ${heading(records)} ${summarySection(records)}
                ${scopes.includes('meds') && medicinesSection(records)}
                ${scopes.includes('vitals') && vitalsSections(records)}
            </body>
        </html>`.source;
}
