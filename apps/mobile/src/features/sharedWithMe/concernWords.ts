import type { IconName } from '@/components/ui';
import { i18n } from '@/i18n';
import { formatDuration, formatMoment } from '@/i18n/dates';
import { listText } from '@/i18n/lists';
import { useNow } from '@/lib/useNow';
import {
    dangerOf,
    doseTime,
    splitVisits,
    toWallClock,
    type Concern,
    type Dose,
    type MedPlan,
    type Visit,
    type VitalReading,
} from '@medication-reminder/core';
import { amountText, tallyText, useMedicineName } from '../medications';
import { pickUpText } from '../prescriptions/usePickUps';
import { useRecordOwner } from '../records';
import { visitTimeText } from '../visits/visitClock';
import { placeText } from '../visits/visitForm';
import { markText, valueText, vitalName } from '../vitals/words';
import type { SharedPage } from './pages';
import type { SharedSituation } from './useSituation';

export interface ConcernWords {
    icon: IconName;
    title: string;
    detail: string;
    /** Where the records behind it are. */
    page?: SharedPage;
}

interface Context {
    now: Date;
    timeZone: string;
    nameOf: (plan: MedPlan) => string;
}

const MOST_NAMES = 2;
const OPEN_ICONS = {
    missed: 'close-circle',
    overdue: 'alarm',
    noWord: 'help-circle',
} as const;

const parts = (...texts: (string | false)[]): string =>
    texts.filter(Boolean).join(' · ');

function namesText(plans: readonly MedPlan[], { nameOf }: Context): string {
    return plans.length > MOST_NAMES
        ? i18n.t('family.concerns.medicines', { count: plans.length })
        : listText(plans.map(nameOf));
}

/** "Today 15:10–15:30". A second day is named. */
function spanText(doses: Dose[], { now, timeZone }: Context): string {
    const times = doses.map(doseTime);
    const [first, last] = [Math.min(...times), Math.max(...times)].map(
        (ms) => new Date(ms),
    ) as [Date, Date];
    const [from, to] = [
        toWallClock(first, timeZone),
        toWallClock(last, timeZone),
    ];
    const start = formatMoment(first, now, timeZone);
    if (from.date !== to.date)
        return `${start} – ${formatMoment(last, now, timeZone)}`;
    return from.time === to.time ? start : `${start}–${to.time}`;
}

const readingText = (reading: VitalReading): string =>
    `${vitalName(reading.type)} ${valueText(reading.type, reading)}`;

const visitTime = (visit: Visit, now: Date, here: string): string =>
    visitTimeText(visit, here, (zone) => formatMoment(visit.at, now, zone));

function usedText(doses: Dose[]): string {
    const { unit } = doses[0]!;
    const isSummable =
        unit &&
        doses.every((dose) => dose.unit === unit && dose.amount !== null);
    const total = doses.reduce((sum, { amount }) => sum + (amount ?? 0), 0);
    return isSummable
        ? amountText(Number(total.toFixed(3)), unit)
        : i18n.t('family.concerns.times', { count: doses.length });
}

function wordsOf(
    concern: Concern,
    plans: readonly MedPlan[],
    context: Context,
): ConcernWords {
    const { now, timeZone, nameOf } = context;
    const moment = (at: string): string => formatMoment(at, now, timeZone);
    switch (concern.kind) {
        case 'reading': {
            const { reading, count } = concern;
            return {
                icon: 'warning',
                title: readingText(reading),
                detail: parts(
                    markText({ kind: 'danger', side: dangerOf(reading)! }),
                    formatMoment(reading.takenAt, now, reading.timeZone),
                    count > 1 &&
                        i18n.t('family.concerns.earlier', { count: count - 1 }),
                ),
                page: 'vitals',
            };
        }
        case 'asNeeded':
            return {
                icon: concern.limitReached ? 'warning' : 'capsule',
                title: i18n.t('family.concerns.used', {
                    name: nameOf(concern.plan),
                    amount: usedText(concern.doses),
                }),
                detail: parts(
                    i18n.t(
                        concern.limitReached
                            ? 'family.concerns.limitReached'
                            : 'family.concerns.asNeeded',
                    ),
                    spanText(concern.doses, context),
                ),
                page: 'meds',
            };
        case 'missed':
        case 'overdue':
        case 'noWord': {
            const { kind, doses } = concern;
            const theirs = plans.filter(({ id }) =>
                doses.some(({ planId }) => planId === id),
            );
            return {
                icon: OPEN_ICONS[kind],
                title: i18n.t(`family.concerns.${kind}`, {
                    count: doses.length,
                }),
                detail: parts(
                    spanText(doses, context),
                    namesText(theirs, context),
                ),
                page: 'meds',
            };
        }
        case 'stay':
            return {
                icon: 'bed',
                title: i18n.t('family.concerns.stay'),
                detail: i18n.t('family.concerns.since', {
                    when: moment(concern.stay.from),
                }),
                page: 'meds',
            };
        case 'paused':
        case 'lowSupply':
            return {
                icon: concern.kind === 'paused' ? 'pause-circle' : 'cube',
                title: i18n.t(`family.concerns.${concern.kind}`),
                detail: namesText(concern.plans, context),
                page: 'medicines',
            };
        case 'silence':
            return {
                icon: 'cloud-offline',
                title: concern.since
                    ? i18n.t('family.concerns.silence', {
                          span: formatDuration(
                              +now - Date.parse(concern.since),
                          ),
                      })
                    : i18n.t('family.concerns.neverHeard'),
                detail: i18n.t('family.concerns.silenceHelp'),
            };
        case 'pickUp':
            return {
                icon: 'document-text',
                title: i18n.t('family.concerns.pickUp'),
                detail: pickUpText(
                    concern.pickUp,
                    toWallClock(now, timeZone).date,
                ),
                page: 'medicines',
            };
        case 'visit':
            return {
                icon: 'calendar',
                title: i18n.t('family.concerns.visit', {
                    when: visitTime(concern.visit, now, timeZone),
                }),
                detail: placeText(concern.visit),
                page: 'visits',
            };
    }
}

/** Gives a function that words a concern about the record owner, whose plans these are. */
export function useConcernWords(
    plans: readonly MedPlan[],
): (concern: Concern) => ConcernWords {
    const context = {
        now: useNow(),
        timeZone: useRecordOwner().timeZone,
        nameOf: useMedicineName(),
    };
    return (concern) => wordsOf(concern, plans, context);
}

/** What else is known, and as of when. It states facts, and never that somebody is well. */
export function knownText(
    { now, lastSyncAt, doses, readings, visits }: SharedSituation,
    concerns: Concern[],
    timeZone: string,
): string | undefined {
    if (!lastSyncAt) return undefined;
    const moment = (at: string, zone = timeZone): string =>
        formatMoment(at, now, zone);
    const { date: today } = toWallClock(now, timeZone);
    const settled = doses.filter(
        ({ asNeeded, state, scheduledAt }) =>
            !asNeeded &&
            !(state in OPEN_ICONS) &&
            toWallClock(scheduledAt, timeZone).date === today,
    );
    const reading = readings.at(-1);
    const [visit] = splitVisits(visits, now).upcoming;
    const isNews = (row: object): boolean =>
        !concerns.some((concern) => Object.values(concern).includes(row));
    const facts = [
        settled.length > 0 &&
            i18n.t('family.known.doses', { tally: tallyText(settled) }),
        reading &&
            isNews(reading) &&
            i18n.t('family.known.reading', {
                reading: readingText(reading),
                when: moment(reading.takenAt, reading.timeZone),
            }),
        visit &&
            isNews(visit) &&
            i18n.t('family.known.visit', {
                when: visitTime(visit, now, timeZone),
                place: visit.hospital,
            }),
    ].filter(Boolean);
    if (facts.length === 0 && concerns.length > 0) return undefined;
    return i18n.t('family.known.asOf', {
        when: moment(lastSyncAt),
        facts:
            facts.join(i18n.t('family.known.separator')) ||
            i18n.t('family.known.nothing'),
    });
}
