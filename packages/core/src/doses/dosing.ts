import { HOUR } from '../time';
import type { Dose } from './listDoses';
import { amountUnder } from './moves';
import type { MedPlan, PlanFields } from './schemas';
import { planAt } from './timeline';

// An edit made while a dose is due changes what she is about to take. Once the
// dose is marked or missed, it stays as it was then.

export const MISSED_AFTER = 2 * HOUR;

export type Dosing = Pick<Dose, 'doseText' | 'amount' | 'unit'>;

/** A course has no text, so its doses get a plain one. The app words the amount itself. */
export function dosingOf(fields: PlanFields, amount = fields.amount): Dosing {
    const { course, doseText, unit } = fields;
    return {
        doseText: course ? `${amount ?? ''} ${unit ?? ''}`.trim() : doseText,
        amount,
        unit,
    };
}

/** The plan's fields at `at`, or at the nearest moment at which the dose was due. */
export function fieldsWhileDue(
    plan: MedPlan,
    due: number,
    at: Date,
): PlanFields {
    const moment = Math.min(at.getTime(), due + MISSED_AFTER - 1);
    return planAt(plan, Math.max(due, moment));
}

/** The dose as its plan gave it at `at`, or the same one if that makes no difference. */
export function asPlannedAt(plan: MedPlan, dose: Dose, at: Date): Dose {
    const due = Date.parse(dose.scheduledAt);
    if (planAt(plan, due) === planAt(plan, due + MISSED_AFTER - 1)) return dose;
    const fields = fieldsWhileDue(plan, due, at);
    const amount = amountUnder(
        fields,
        Date.parse(dose.movedFrom ?? dose.scheduledAt),
    );
    if (amount === undefined) return dose;
    const dosing = dosingOf(fields, amount);
    const isSame =
        dosing.amount !== null && dose.amount !== null
            ? dosing.amount === dose.amount && dosing.unit === dose.unit
            : dosing.doseText === dose.doseText;
    return isSame ? dose : { ...dose, ...dosing };
}

/** The plan's fields that describe a dose. */
export function medicineOf(plan: MedPlan, dose: Dose, now: Date): PlanFields {
    const at = dose.actedAt ? new Date(dose.actedAt) : now;
    return fieldsWhileDue(plan, Date.parse(dose.scheduledAt), at);
}
