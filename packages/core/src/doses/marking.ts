import {
    DAY,
    HOUR,
    MINUTE,
    shiftDate,
    startOfDate,
    toWallClock,
} from '../time';
import { readAmount, type TypedAmount } from './amounts';
import { dosingOf } from './dosing';
import {
    doseTime,
    type Dose,
    type DoseMark,
    type RecordedDose,
} from './listDoses';
import type { DoseUnit } from './medicine';
import type { DoseEvent, MedPlan } from './schemas';
import { amountSchema } from './shapes';
import { planAt } from './timeline';

export const CORRECTABLE_DAYS = 31;
const EARLY_BEFORE = 2 * HOUR;
const REPEAT_WITHIN = HOUR;
const DOUBLE_PRESS_WITHIN = MINUTE;

export type DoseRow = Omit<DoseEvent, 'updatedAt'>;

/** The row that records a dose. It keeps the text and amount of that moment. */
export function recordDose(
    dose: Dose,
    status: DoseMark,
    actedAt: Date,
): DoseRow {
    const { id, planId, scheduledAt, doseText, amount, unit, asNeeded } = dose;
    const mark = { status, actedAt: actedAt.toISOString() };
    const measure = amount === null ? {} : { amount, unit };
    const { skipReason } = dose;
    const why = status === 'skipped' && skipReason ? { skipReason } : {};
    return {
        id,
        planId,
        scheduledAt,
        doseText,
        ...measure,
        asNeeded,
        ...mark,
        ...why,
    };
}

/** A dose to be taken outside any schedule. `id` is a random one. */
export function asNeededDose(plan: MedPlan, id: string, at: Date): Dose {
    return {
        id,
        planId: plan.id,
        scheduledAt: at.toISOString(),
        ...dosingOf(planAt(plan, at)),
        asNeeded: true,
        status: 'pending',
        actedAt: null,
    };
}

/** When each of the plan's taken doses was really taken, in no order. */
function takenTimes(
    planId: string,
    recorded: readonly RecordedDose[],
): number[] {
    return recorded
        .filter((row) => row.planId === planId && row.status === 'taken')
        .map(doseTime);
}

export function lastTakenAt(
    planId: string,
    recorded: readonly RecordedDose[],
): Date | null {
    const times = takenTimes(planId, recorded);
    return times.length > 0
        ? new Date(times.reduce((a, b) => Math.max(a, b)))
        : null;
}

/** Marking it now would be more than two hours early, so the app asks first. */
export function isTooEarly(dose: Dose, now: Date): boolean {
    return Date.parse(dose.scheduledAt) - now.getTime() > EARLY_BEFORE;
}

/**
 * A second as-needed dose this soon is more likely a slip, so the app asks first.
 * A bag that gives a limit expects repeats, and may be for an emergency.
 */
export function isQuickRepeat(
    last: Date | null,
    now: Date,
    { asNeededLimit }: Partial<Pick<MedPlan, 'asNeededLimit'>> = {},
): boolean {
    const within = asNeededLimit ? DOUBLE_PRESS_WITHIN : REPEAT_WITHIN;
    return last !== null && now.getTime() - last.getTime() <= within;
}

/** Doses of today and of the 31 dates before it can still be changed. */
export function canCorrect(dose: Dose, now: Date, timeZone: string): boolean {
    const first = shiftDate(toWallClock(now, timeZone).date, -CORRECTABLE_DAYS);
    return new Date(dose.scheduledAt) >= startOfDate(first, timeZone);
}

/** Why "I took it at …" cannot be right, or null if it can. */
export function checkTakenAt(
    dose: Dose,
    takenAt: Date,
    now: Date,
): 'in_future' | 'far_from_dose' | null {
    if (takenAt > now) return 'in_future';
    const early = Date.parse(dose.scheduledAt) - takenAt.getTime();
    return early > DAY && !dose.asNeeded ? 'far_from_dose' : null;
}

/** What was really taken of a dose that is counted in `unit`, or why it cannot be. */
export function readTakenAmount(
    typed: string,
    unit: DoseUnit | null,
): TypedAmount | { reason: string } {
    const read = readAmount(typed);
    if (!read) return { reason: 'invalid_amount' };
    // 顆 counts capsules as well as tablets.
    const written =
        read.unit === 'tablet' && unit === 'capsule' ? unit : read.unit;
    if (written && unit && written !== unit) return { reason: 'other_unit' };
    const { error } = amountSchema.safeParse(read.amount);
    return error
        ? { reason: error.issues[0]!.message }
        : { amount: read.amount, unit: unit ?? written };
}
