import {
    dateSchema,
    PRESCRIPTION_LIMITS,
    prescriptionSchema,
    type MedPlan,
    type Prescription,
    type Refill,
} from '@medication-reminder/core';
import { Reader } from '../medications/form/reader';

/** A refillable prescription as it is typed. */
export interface RefillValues {
    date: string;
    days: string;
    refills: Refill[];
    /** What one pick-up holds, by the id of each plan that is on it. */
    totals: Record<string, string>;
}

export type RefillEntry = Pick<
    Prescription,
    'date' | 'days' | 'refills' | 'items'
>;

/** Reasons by path, such as `days` or `0.printed.last`. */
export type Problems = Record<string, string | undefined>;

export function refillProblems(refills: Refill[]): Problems {
    const issues =
        prescriptionSchema.shape.refills.safeParse(refills).error?.issues ?? [];
    return Object.fromEntries(
        issues.map(({ path, message }) => [path.join('.'), message]),
    );
}

/** Where there are problems, `entry` holds stand-ins. */
export function readRefillValues(
    { date, days, refills, totals }: RefillValues,
    plans: readonly MedPlan[],
    today: string,
): { entry: RefillEntry; problems: Problems } {
    const reader = new Reader();
    const wrongDate = dateSchema.safeParse(date).error?.issues[0]?.message;
    if (wrongDate ?? date > today)
        reader.refuse('date', wrongDate ?? 'in_future');
    const items = Object.entries(totals).map(([planId, typed]) => {
        const unit = plans.find(({ id }) => id === planId)?.unit ?? null;
        const most = PRESCRIPTION_LIMITS.total;
        return {
            planId,
            total: typed.trim()
                ? reader.amount(planId, typed, unit, { most })
                : null,
        };
    });
    if (items.length === 0) reader.refuse('totals', 'medicines_required');
    const entry = {
        date,
        days: reader.whole('days', days, 'days', PRESCRIPTION_LIMITS.days),
        refills,
        items,
    };
    const typed = reader.problems.map(({ path, message }) => [path, message]);
    return {
        entry,
        problems: { ...Object.fromEntries(typed), ...refillProblems(refills) },
    };
}
