import { currentLanguage, i18n } from '@/i18n';
import { formatDate } from '@/i18n/dates';
import { listText } from '@/i18n/lists';
import {
    formatVital,
    leadingWeek,
    listDangers,
    measuredAt,
    nameIn,
    readingsIn,
    summariseVitals,
    toWallClock,
    VITALS,
    type AsNeededDay,
    type Danger,
    type MedicineStory,
    type WallClock,
} from '@medication-reminder/core';
import { limitText } from '../../medications';
import { meansText, progressText } from '../homeWeekWords';
import {
    contextText,
    groupName,
    markText,
    readingsText,
    valueText,
    vitalName,
} from '../words';
import type { ReportRecords } from './gather';
import { fullName, totalText } from './medicineWords';

// What a doctor reads first, worded once for paper and for the phone.

export interface SummaryLine {
    /** In bold, before the text. */
    lead?: string;
    text: string;
    urgent?: boolean;
}

export interface SummaryPart {
    title: string;
    lines: SummaryLine[];
}

/** More than this would not be read in a minute. */
const MOST_DANGERS = 10;
const MOST_DAYS_OF_USE = 5;

export function shortMoment({ date, time }: WallClock): string {
    return `${formatDate(date, 'numeric')} ${time}`;
}

export function aboutText({ subject: { profile } }: ReportRecords): string {
    const { sex, birthYear } = profile ?? {};
    return listText([
        sex && i18n.t(`account.profile.sexes.${sex}`),
        !!birthYear && i18n.t('report.born', { year: birthYear }),
    ]);
}

function conditionLines({ subject, conditions }: ReportRecords): SummaryLine[] {
    if (!subject.profile) return [];
    const names = conditions?.map((one) => nameIn(currentLanguage(), one));
    const text = names
        ? listText(names) || i18n.t('report.none')
        : i18n.t('common.loadFailed');
    return [{ text }];
}

function stayLines({ stays, subject }: ReportRecords): SummaryLine[] {
    const moment = (at: string): string =>
        shortMoment(toWallClock(at, subject.owner.timeZone));
    return stays.map(({ from, to }) => ({
        lead: `${moment(from)} – ${to ? moment(to) : i18n.t('report.stays.ongoing')}`,
        text: i18n.t('report.stays.note'),
    }));
}

function dayOfUse(day: AsNeededDay, { fields }: MedicineStory): SummaryLine {
    const { date, from, to, overLimit } = day;
    const times = from === to ? from : `${from}–${to}`;
    const limit = limitText(fields) ?? '';
    return {
        text: listText([
            `${formatDate(date, 'numeric')} ${times}`,
            totalText(day),
            overLimit && i18n.t('report.asNeeded.overLimit', { limit }),
        ]),
        urgent: overLimit,
    };
}

function asNeededLines({ medicines }: ReportRecords): SummaryLine[] {
    return medicines.flatMap((story) => {
        const { asNeeded, fields } = story;
        if (!asNeeded?.times) return [];
        const { days } = asNeeded;
        const shown = days.filter(
            ({ overLimit }, index) =>
                overLimit || index >= days.length - MOST_DAYS_OF_USE,
        );
        const total = i18n.t('report.asNeeded.total', {
            total: totalText(asNeeded),
            count: days.length,
        });
        const isCut = shown.length < days.length;
        return [
            {
                lead: fullName(fields),
                text: listText([total, isCut && i18n.t('report.asNeeded.cut')]),
            },
            ...shown.map((day) => dayOfUse(day, story)),
        ];
    });
}

function dangerLine({ reading, side, ofSensor }: Danger): SummaryLine {
    return {
        lead: `${vitalName(reading.type)} ${valueText(reading.type, reading)}`,
        text: listText([
            markText({ kind: 'danger', side }),
            shortMoment(measuredAt(reading)),
            ofSensor
                ? i18n.t('report.dangers.sensor', {
                      readings: readingsText(ofSensor),
                  })
                : contextText(reading),
        ]),
        urgent: true,
    };
}

function dangerLines({ vitals, subject }: ReportRecords): SummaryLine[] {
    if (!subject.scopes.includes('vitals')) return [];
    const dangers = listDangers(vitals.flatMap(({ rows }) => readingsIn(rows)));
    if (dangers.length === 0) return [{ text: i18n.t('report.none') }];
    const more = dangers.length - MOST_DANGERS;
    return [
        ...(more > 0
            ? [{ text: i18n.t('report.dangers.more', { more }) }]
            : []),
        ...dangers.slice(-MOST_DANGERS).map(dangerLine),
    ];
}

/** For the phone, which has no charts: each vital's means, and the 722 week's. */
export function averageLines({
    vitals,
    homeWeeks,
}: ReportRecords): SummaryLine[] {
    const week = leadingWeek(homeWeeks);
    const means = vitals.flatMap(({ type, rows }) => {
        const { groups } = summariseVitals(type, rows, []);
        const byPeriod = VITALS[type].readBy === 'period';
        const text = listText(
            groups
                .slice(0, byPeriod ? undefined : 1)
                .map(({ name, mean }) =>
                    byPeriod
                        ? `${groupName(name)} ${formatVital(type, mean)}`
                        : valueText(type, mean),
                ),
        );
        return text ? { lead: vitalName(type), text } : [];
    });
    if (!week) return means;
    const text = `${meansText(week)} · ${progressText(week)}`;
    return [{ lead: i18n.t('vitals.homeWeek.title'), text }, ...means];
}

/** Only the parts that have something to say. */
export function summaryParts(records: ReportRecords): SummaryPart[] {
    return [
        { title: i18n.t('report.conditions'), lines: conditionLines(records) },
        { title: i18n.t('report.stays.title'), lines: stayLines(records) },
        {
            title: i18n.t('report.asNeeded.title'),
            lines: asNeededLines(records),
        },
        { title: i18n.t('vitals.marks.legend'), lines: dangerLines(records) },
    ].filter(({ lines }) => lines.length > 0);
}
