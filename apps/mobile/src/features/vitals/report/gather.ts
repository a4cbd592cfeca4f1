import { queryClient } from '@/lib/queryClient';
import {
    adherenceOf,
    assemblePlans,
    compareText,
    HOME_WEEK,
    homeWeeksIn,
    homeWeekStarts,
    instantsAround,
    LIMITS,
    listDoses,
    medicineStories,
    rangeOfDates,
    rangeOfMarks,
    recentSpan,
    sittingsOf,
    spanEnding,
    tabulateVitals,
    toWallClock,
    VITAL_TYPES,
    type Adherence,
    type Bilingual,
    type DateSpan,
    type HomeWeek,
    type MedicineStory,
    type RecentDays,
    type Stay,
    type VitalReading,
    type VitalsRow,
    type VitalTarget,
    type VitalType,
} from '@medication-reminder/core';
import { conditionsQuery } from '../../catalog/queries';
import { readWhole, type ReportSubject } from './subject';

export interface ReportVital {
    type: VitalType;
    rows: VitalsRow[];
}

interface RecentVitals {
    span: DateSpan;
    /** Every type has the same dates. */
    vitals: ReportVital[];
    /** With a week before the span, into which a 722 week may reach. */
    readings: VitalReading[];
}

interface MedicineRecords {
    medicines: MedicineStory[];
    adherence: Adherence;
    /** Those that reach into the span, earliest first. */
    stays: Stay[];
}

export interface ReportRecords extends RecentVitals, MedicineRecords {
    subject: ReportSubject;
    now: Date;
    /** Null if their names are not on this device, and for a relative. */
    conditions: Bilingual[] | null;
    targets: VitalTarget[];
    /** Those with a reading, latest first. */
    homeWeeks: HomeWeek[];
}

export function readEveryReading(
    subject: ReportSubject,
    today: string,
): Promise<VitalReading[]> {
    const first = `${LIMITS.earliestYear}-01-02`;
    return readWhole(subject, 'vitals', instantsAround({ first, last: today }));
}

export async function readRecentVitals(
    subject: ReportSubject,
    recent: RecentDays,
): Promise<RecentVitals> {
    const today = toWallClock(recent.now, recent.timeZone).date;
    const days = spanEnding(today, recent.days + HOME_WEEK.days);
    const readings = await readWhole(subject, 'vitals', instantsAround(days));
    const span = recentSpan(readings, recent);
    const vitals = VITAL_TYPES.map((type) => ({
        type,
        rows: tabulateVitals(readings, type, span),
    }));
    return { span, vitals, readings };
}

async function readMedicines(
    subject: ReportSubject,
    span: DateSpan,
    now: Date,
): Promise<MedicineRecords> {
    const { timeZone, allSyncedAt: lastSyncAt } = subject.owner;
    const range = rangeOfDates(span.first, span.last, timeZone);
    const plans = assemblePlans(await readWhole(subject, 'plan-revisions'));
    const [stays, recorded] = await Promise.all([
        readWhole(subject, 'stays'),
        readWhole(subject, 'dose-events', rangeOfMarks(plans, range)),
    ]);
    const doses = listDoses(plans, recorded, { ...range, now, stays });
    return {
        medicines: medicineStories(plans, doses, {
            span,
            now,
            timeZone,
            lastSyncAt,
        }),
        adherence: adherenceOf(doses, lastSyncAt),
        stays: stays
            .filter(({ to }) => !to || new Date(to) > range.from)
            .sort((a, b) => compareText(a.from, b.from)),
    };
}

async function readConditions({
    profile,
}: ReportSubject): Promise<Bilingual[] | null> {
    if (!profile) return null;
    if (profile.conditionIds.length === 0) return [];
    return queryClient.ensureQueryData(conditionsQuery).then(
        (all) => all.filter(({ id }) => profile.conditionIds.includes(id)),
        () => null,
    );
}

export async function gatherReport(
    subject: ReportSubject,
    recent: RecentDays,
): Promise<ReportRecords> {
    const { now } = recent;
    const vitals = await readRecentVitals(subject, recent);
    const [medicines, conditions, targets, plans] = await Promise.all([
        readMedicines(subject, vitals.span, now),
        readConditions(subject),
        readWhole(subject, 'vital-targets'),
        readWhole(subject, 'measuring-plans'),
    ]);
    const homeWeeks = homeWeeksIn(
        sittingsOf(vitals.readings),
        homeWeekStarts(plans),
        vitals.span,
    ).filter(({ done }) => done > 0);
    return {
        ...vitals,
        ...medicines,
        subject,
        now,
        conditions,
        targets,
        homeWeeks,
    };
}
