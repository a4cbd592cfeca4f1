import { currentLanguage } from '@/i18n';
import {
    adherenceOf,
    assemblePlans,
    instantsAround,
    LIMITS,
    listDoses,
    planState,
    rangeOfDates,
    recentSpan,
    spanEnding,
    tabulateVitals,
    toWallClock,
    VITAL_TYPES,
    type Adherence,
    type DateSpan,
    type Dose,
    type MedPlan,
    type RecentDays,
    type VitalReading,
    type VitalsRow,
    type VitalTarget,
    type VitalType,
} from '@medication-reminder/core';
import { medicineNameOf } from '../../medications';
import { readWhole, type ReportSubject } from './subject';

export interface ReportVital {
    type: VitalType;
    rows: VitalsRow[];
}

interface EarlierDose {
    doseText: string;
    /** The date of the last dose of that size. */
    until: string;
}

export interface ReportMedicine {
    name: string;
    plan: MedPlan;
    /** The dose before its latest change, if that fell within the report. */
    earlierDose: EarlierDose | undefined;
    adherence: Adherence;
}

interface RecentVitals {
    span: DateSpan;
    /** Every type has the same dates. */
    vitals: ReportVital[];
}

export interface ReportRecords extends RecentVitals {
    targets: VitalTarget[];
    medicines: ReportMedicine[];
    adherence: Adherence;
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
    const range = instantsAround(spanEnding(today, recent.days));
    const readings = await readWhole(subject, 'vitals', range);
    const span = recentSpan(readings, recent);
    const vitals = VITAL_TYPES.map((type) => ({
        type,
        rows: tabulateVitals(readings, type, span),
    }));
    return { span, vitals };
}

function earlierDoseOf(plan: MedPlan, doses: Dose[]): EarlierDose | undefined {
    const last = doses
        .filter(({ doseText }) => doseText !== plan.doseText)
        .at(-1);
    return (
        last && {
            doseText: last.doseText,
            until: toWallClock(last.scheduledAt, plan.timeZone).date,
        }
    );
}

export async function gatherReport(
    subject: ReportSubject,
    recent: RecentDays,
): Promise<ReportRecords> {
    const { now, timeZone } = recent;
    const { span, vitals } = await readRecentVitals(subject, recent);
    const range = rangeOfDates(span.first, span.last, timeZone);
    const [targets, revisions, stays, recorded] = await Promise.all([
        readWhole(subject, 'vital-targets'),
        readWhole(subject, 'plan-revisions'),
        readWhole(subject, 'stays'),
        readWhole(subject, 'dose-events', range),
    ]);
    const plans = assemblePlans(revisions);
    const doses = listDoses(plans, recorded, { ...range, now, stays });
    const medicines = plans
        .filter((plan) => planState(plan, now) === 'active')
        .map((plan) => {
            const own = doses.filter((dose) => dose.planId === plan.id);
            return {
                name: medicineNameOf(plan, currentLanguage()),
                plan,
                earlierDose: earlierDoseOf(plan, own),
                adherence: adherenceOf(own, subject.owner.allSyncedAt),
            };
        });
    return {
        span,
        vitals,
        targets,
        medicines,
        adherence: adherenceOf(doses, subject.owner.allSyncedAt),
    };
}
