import { LIMITS } from '../common';
import {
    changedFields,
    derivedId,
    finalDate,
    lengthOf,
    type MedPlan,
    type PlanChanges,
} from '../doses';
import { daysBetween, shiftDate } from '../time';
import { verdictOn } from './compare';
import type { Draft } from './drafts';
import { dosesIn } from './frequency';
import { pickUpWindows, usualPickUps, type PickUpTerms } from './pickUps';
import type { ScannedPrescription } from './read';

// What confirming a scanned prescription does to her plans.

/** After this many days she has probably used some of it, or been given a newer one. */
const FRESH_DAYS = 3;

/** Whether she has just collected the medicines, or has had them since the paper's date. */
export type Collected = 'today' | 'earlier';

/** How long the plans go on. Null is for good. */
export type Lasting = { days: number; whole: boolean } | null;

/** The same paper gets the same id, so that scanning it again restocks nothing. */
export function prescriptionIdOf({
    date,
    days,
    items,
}: ScannedPrescription): string {
    return derivedId(`prescription ${date} ${days} ${items[0]?.code}`);
}

export function isFresh({ date }: ScannedPrescription, today: string): boolean {
    return Math.abs(daysBetween(date, today)) <= FRESH_DAYS;
}

/** Of an ordinary prescription that she started on its date, today included. */
export function daysLeft(
    { date, days }: ScannedPrescription,
    today: string,
): number {
    return days - Math.max(0, daysBetween(date, today));
}

/** Refills that she must have collected by now are marked so. */
export function termsOf(
    paper: ScannedPrescription,
    collected: Collected,
    today: string,
    pickUps = usualPickUps(paper.days),
): PickUpTerms {
    const { date, days, refillable } = paper;
    const blank = { printed: null, collectedOn: null };
    const refills = Array.from(
        { length: refillable ? pickUps - 1 : 0 },
        () => blank,
    );
    const windows = pickUpWindows({ date, days, refills });
    const opened = windows.filter(({ first }) => first <= today);
    const justNow = collected === 'today' && !isFresh(paper, today);
    return {
        date: justNow && opened.length === 0 ? today : date,
        days,
        refills: windows.map((window) => {
            if (justNow && window === opened.at(-1))
                return { ...blank, collectedOn: today };
            return window.last < today
                ? { ...blank, collectedOn: window.last }
                : blank;
        }),
    };
}

/** Counted doses, where the code's figures add up, end as the last tablet is taken. */
function doseCountOf(
    { frequency, fields, total }: Draft,
    lasting: Lasting,
): number | null {
    if (!lasting?.whole || !frequency) return null;
    const count = dosesIn(frequency, lasting.days);
    const addsUp =
        Math.abs(count * (fields.amount ?? 0) - (total ?? NaN)) < 1e-6;
    return addsUp &&
        Number.isInteger(count) &&
        count > 0 &&
        count <= LIMITS.doseCount
        ? count
        : null;
}

/** The fields of a new plan. `doseText` is its amount in her language. */
export function newPlanFields(
    draft: Draft,
    doseText: string,
    lasting: Lasting,
): PlanChanges {
    const { fields } = draft;
    const ends = lasting && !fields.asNeeded;
    const doseCount = ends ? doseCountOf(draft, lasting) : null;
    const endDate =
        ends && !doseCount
            ? shiftDate(fields.startDate, lasting.days - 1)
            : null;
    return {
        ...fields,
        doseText,
        doseCount,
        endDate,
        active: true,
        removed: false,
    };
}

export const ENDLESS: PlanChanges = { endDate: null, doseCount: null };

/** A plan that goes on for good is never given an end. */
function laterEnd(plan: MedPlan, draft: Draft, lasting: Lasting): PlanChanges {
    const last = finalDate(plan);
    const isTaper =
        plan.course && !plan.course.repeats && lengthOf(plan.course) < Infinity;
    if (!last || isTaper) return {};
    if (!lasting) return ENDLESS;
    // What she has had for a while is already in the plan.
    if (!lasting.whole) return {};
    const more = plan.doseCount && doseCountOf(draft, lasting);
    return more && plan.doseCount! + more <= LIMITS.doseCount
        ? { doseCount: plan.doseCount! + more, endDate: null }
        : { doseCount: null, endDate: shiftDate(last, lasting.days) };
}

interface Renewal {
    draft: Draft;
    plan: MedPlan;
    /** The plan takes the draft's name too. */
    renames: boolean;
    doseText: string;
    lasting: Lasting;
    today: string;
}

/** What differs in a plan that the prescription lists again. An unclear draft moves no dose. */
export function renewalChanges({
    draft,
    plan,
    renames,
    doseText,
    lasting,
    today,
}: Renewal): PlanChanges {
    const { medicineId, medicineName, customName, ...fields } = draft.fields;
    const name = renames && {
        medicineId,
        medicineName,
        customName,
        look: null,
    };
    const product = {
        ...name,
        drug: fields.drug ?? plan.drug,
        strength: fields.strength ?? plan.strength,
    };
    if (verdictOn(draft, plan) !== 'changed')
        return changedFields(plan, {
            ...product,
            ...laterEnd(plan, draft, lasting),
        });
    const ends = lasting && finalDate(plan) && !fields.asNeeded;
    return changedFields(plan, {
        ...fields,
        ...product,
        form: fields.form ?? plan.form,
        doseText,
        course: null,
        active: true,
        ...(!fields.asNeeded && { asNeededLimit: null }),
        doseCount: null,
        endDate: ends
            ? shiftDate(
                  today > fields.startDate ? today : fields.startDate,
                  lasting.days - 1,
              )
            : null,
    });
}

/** What takes `changes` back. */
export function reverseChanges(
    plan: MedPlan,
    changes: Partial<Record<keyof PlanChanges, unknown>>,
): PlanChanges {
    const touched = Object.keys(changes) as (keyof PlanChanges)[];
    // A dose's text alone would make its amount lapse.
    if (touched.includes('doseText')) touched.push('amount');
    return Object.fromEntries(touched.map((field) => [field, plan[field]]));
}
