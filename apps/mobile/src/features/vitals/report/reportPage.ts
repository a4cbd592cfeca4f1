import { i18n } from '@/i18n';
import { formatDate, formatSpan } from '@/i18n/dates';
import { listText } from '@/i18n/lists';
import {
    latestFirst,
    readingsIn,
    type Adherence,
    type WallClock,
} from '@medication-reminder/core';
import { repeatText } from '../../medications';
import { valueText } from '../words';
import { dailyTable } from './dailyTable';
import type { ReportMedicine, ReportRecords, ReportVital } from './gather';
import { html, PAGE_POLICY, type Html } from './html';
import { REPORT_STYLES } from './styles';
import type { ReportSubject } from './subject';
import { cutNote, shortMoment, vitalSection } from './vitalSection';

const MOST_NOTES = 5;
const NOTE_LENGTH = 50;

function heading(
    { owner, profile }: ReportSubject,
    { span }: ReportRecords,
    made: WallClock,
): Html {
    const { sex, birthYear } = profile ?? {};
    const about = listText([
        sex && i18n.t(`account.profile.sexes.${sex}`),
        !!birthYear && i18n.t('vitals.report.born', { year: birthYear }),
    ]);
    const moment = `${formatDate(made.date, 'full')} ${made.time}`;
    return html`<header>
        <div>
            <h1>${owner.name}</h1>
            <p>${about}</p>
        </div>
        <div>
            <h2>${i18n.t('vitals.report.title')} · ${formatSpan(span)}</h2>
            <p class="small quiet">
                ${i18n.t('vitals.report.made', { moment })}
            </p>
        </div>
    </header>`;
}

function medicineLine({
    name,
    plan,
    earlierDose,
    adherence,
}: ReportMedicine): Html {
    const times = plan.asNeeded ? '' : plan.times.join(' ');
    const dosing = `${plan.doseText} · ${repeatText(plan)} ${times}`;
    const before =
        earlierDose &&
        i18n.t('vitals.report.earlierDose', {
            dose: earlierDose.doseText,
            date: formatDate(earlierDose.until, 'numeric'),
        });
    const taken = adherence.percent === null ? '–' : `${adherence.percent}%`;
    return html`<li>
        <span><b>${name}</b> ${dosing} ${before ?? ''}</span
        ><span>${taken}</span>
    </li>`;
}

function medicinesSection(
    medicines: ReportMedicine[],
    adherence: Adherence,
): Html {
    const taken =
        adherence.percent === null
            ? i18n.t('vitals.report.noDoses')
            : i18n.t('vitals.report.adherence', { ...adherence });
    const list =
        medicines.length > 0
            ? html`<ul class="columns">
                  ${medicines.map(medicineLine)}
              </ul>`
            : html`<p>${i18n.t('vitals.report.noMedicines')}</p>`;
    return html`<section>
        <h2>${i18n.t('vitals.report.medicines')} <small>${taken}</small></h2>
        ${list}
    </section>`;
}

function notesSection(vitals: ReportVital[]): Html | null {
    const noted = vitals
        .flatMap(({ rows }) => readingsIn(rows))
        .filter((reading) => reading.note)
        .sort(latestFirst);
    if (noted.length === 0) return null;
    const lines = noted.slice(0, MOST_NOTES).map((reading) => {
        const letters = [...reading.note];
        const note = letters.slice(0, NOTE_LENGTH).join('');
        return html`<li>
            <span class="quiet"
                >${shortMoment(reading)} ·
                ${valueText(reading.type, reading)}</span
            >
            ${note}${letters.length > NOTE_LENGTH && '…'}
        </li>`;
    });
    return html`<section>
        <h2>
            ${i18n.t('vitals.csv.note')}
            <small class="quiet">${cutNote(noted.length, MOST_NOTES)}</small>
        </h2>
        <ul class="small">
            ${lines}
        </ul>
    </section>`;
}

/** What a doctor needs first comes first; the day-by-day table backs it up. */
export function reportPage(
    subject: ReportSubject,
    records: ReportRecords,
    made: WallClock,
): string {
    const { vitals, targets, medicines, adherence } = records;
    const table = dailyTable(subject.owner.name, vitals, targets);
    return html`<!doctype html>
        <html lang="${i18n.language}">
            <head>
                <meta charset="utf-8" />
                <meta
                    http-equiv="Content-Security-Policy"
                    content="${PAGE_POLICY}"
                />
                <title>${i18n.t('vitals.report.title')}</title>
                <style>
                    ${REPORT_STYLES}
                </style>
            </head>
            <body>
                ${heading(subject, records, made)}
                ${subject.scopes.includes('meds') && medicinesSection(medicines, adherence)}
                ${vitals.map((vital) => vitalSection(vital, targets))}
                ${table ?? html`<section>${i18n.t('vitals.range.empty')}</section>`}
                ${notesSection(vitals)}
            </body>
        </html>`.source;
}
