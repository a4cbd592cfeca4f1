import { DAY, HOUR, toWallClock } from '../time';
import { readAmount } from './amounts';
import { MISSED_AFTER } from './dosing';
import {
    doseTime,
    isOpen,
    listDoses,
    type Circumstances,
    type Dose,
    type RecordedDose,
} from './listDoses';
import { CORRECTABLE_DAYS } from './marking';
import { formOf, type MedicineForm } from './medicine';
import type { MedPlan, PlanFields } from './schemas';

// What a patient needs to know as she takes a dose, on Home and in its reminder.

const NIGHT_BEGINS = '18:00';
const NIGHT_ENDS = '05:00';
/** Of the planned gap between two doses. */
const UNUSUALLY_SOON = 3 / 4;

const VERBS = {
    tablet: 'swallow',
    capsule: 'swallow',
    powder: 'swallow',
    sublingual: 'dissolve',
    liquid: 'drink',
    injection: 'inject',
    inhaler: 'inhale',
    eyeDrops: 'drop',
    drops: 'use',
    spray: 'spray',
    patch: 'stick',
    cream: 'rub',
    suppository: 'use',
} as const satisfies Record<MedicineForm, string>;

/** `take` fits any medicine. */
export type DoseVerb = (typeof VERBS)[MedicineForm] | 'take';

/** A plan that has only text, such as `14 單位`, still gets its verb. */
export function verbOf({
    form,
    unit,
    doseText,
}: Pick<PlanFields, 'form' | 'unit' | 'doseText'>): DoseVerb {
    const known = formOf({
        form,
        unit: unit ?? readAmount(doseText)?.unit ?? null,
    });
    return known ? VERBS[known] : 'take';
}

export function sharedVerb(verbs: readonly DoseVerb[]): DoseVerb {
    return new Set(verbs).size === 1 ? verbs[0]! : 'take';
}

/** Each plan's most recently taken dose, by the plan's id. */
export function lastTakenDoses(
    recorded: readonly RecordedDose[],
): Map<string, RecordedDose> {
    const latest = new Map<string, RecordedDose>();
    for (const row of recorded) {
        const last = latest.get(row.planId);
        if (row.status === 'taken' && (!last || doseTime(row) > doseTime(last)))
            latest.set(row.planId, row);
    }
    return latest;
}

/** When the medicine was last taken, if taking `dose` at `at` would follow unusually soon. */
export function takenSoonBefore(
    dose: Dose,
    lastTaken: ReadonlyMap<string, RecordedDose>,
    at: Date,
): Date | null {
    const last = lastTaken.get(dose.planId);
    if (!last) return null;
    const due = Date.parse(dose.scheduledAt);
    const planned = Math.abs(due - Date.parse(last.scheduledAt));
    const gap = Math.max(due, at.getTime()) - doseTime(last);
    return gap < planned * UNUSUALLY_SOON ? new Date(doseTime(last)) : null;
}

/** The medicine's dose before this one, if its time has come and nobody marked it. */
export function unmarkedBefore(
    plan: MedPlan,
    dose: Dose,
    recorded: readonly RecordedDose[],
    { now, stays }: Circumstances,
): Dose | undefined {
    const from = new Date(now.getTime() - CORRECTABLE_DAYS * DAY);
    const before = listDoses([plan], recorded, { from, to: now, now, stays })
        .filter(({ id, asNeeded }) => id !== dose.id && !asNeeded)
        .at(-1);
    return before && isOpen(before) ? before : undefined;
}

/** Whether a dose of yesterday still belongs on today's list. */
export function isCarriedOver(
    dose: Dose,
    now: Date,
    timeZone: string,
): boolean {
    const since = (at: string): number => now.getTime() - Date.parse(at);
    if (since(dose.scheduledAt) < MISSED_AFTER) return true;
    return (
        toWallClock(now, timeZone).time < NIGHT_ENDS &&
        toWallClock(dose.scheduledAt, timeZone).time >= NIGHT_BEGINS &&
        (isOpen(dose) || wasJustMarked(dose, now))
    );
}

/** A dose that was marked this lately stays where it was on the list. */
export function wasJustMarked({ actedAt }: Dose, now: Date): boolean {
    return !!actedAt && now.getTime() - Date.parse(actedAt) < HOUR / 2;
}
