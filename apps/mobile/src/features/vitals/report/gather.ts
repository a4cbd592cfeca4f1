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
    type InstantRange,
    type MedPlan,
    type RecentDays,
    type Row,
    type TableName,
    type VitalReading,
    type VitalsRow,
    type VitalTarget,
    type VitalType,
} from '@medication-reminder/core';
import { medicineNameOf } from '../../medications';
import { readRecords } from '../../records';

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

/** An export with holes in it would mislead a doctor, so none is made. */
async function readWhole<Table extends TableName>(
    table: Table,
    range?: InstantRange,
): Promise<Row<Table>[]> {
    const { rows, status } = await readRecords(table, range);
    if (status === 'ready') return rows;
    throw Object.assign(new Error(`${table} did not load`), {
        reason: 'not_loaded',
    });
}

export function readEveryReading(today: string): Promise<VitalReading[]> {
    const first = `${LIMITS.earliestYear}-01-02`;
    return readWhole('vitals', instantsAround({ first, last: today }));
}

export async function readRecentVitals(
    recent: RecentDays,
): Promise<RecentVitals> {
    const today = toWallClock(recent.now, recent.timeZone).date;
    const range = instantsAround(spanEnding(today, recent.days));
    const readings = await readWhole('vitals', range);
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

export async function gatherReport(recent: RecentDays): Promise<ReportRecords> {
    const { now, timeZone } = recent;
    const { span, vitals } = await readRecentVitals(recent);
    const range = rangeOfDates(span.first, span.last, timeZone);
    const [targets, revisions, stays, recorded] = await Promise.all([
        readWhole('vital-targets'),
        readWhole('plan-revisions'),
        readWhole('stays'),
        readWhole('dose-events', range),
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
                adherence: adherenceOf(own),
            };
        });
    return { span, vitals, targets, medicines, adherence: adherenceOf(doses) };
}
