import {
    formOf,
    gatherBy,
    type Dose,
    type MedicineForm,
    type MedPlan,
} from '@medication-reminder/core';
import { daysOfDoses, type DayOfDoses } from './days';

export const BOX_DAYS = 7;

/** A plan that names no form is most likely a pill. */
const IN_A_BOX: (MedicineForm | null)[] = ['tablet', 'capsule', 'powder', null];

export interface WeekOfMedicine {
    plan: MedPlan;
    inBox: boolean;
    days: DayOfDoses[];
    /** Its times of day, each with the dose of every day. */
    rows: { time: string; doses: (Dose | undefined)[] }[];
    /** Null if a dose is mere text. */
    total: number | null;
}

/** Each medicine that has a dose in the seven days from `first`. */
export function weekOfMedicines(
    plans: readonly MedPlan[],
    doses: readonly Dose[],
    first: string,
    timeZone: string,
): WeekOfMedicine[] {
    const byPlan = gatherBy(
        doses.filter(
            ({ asNeeded, status }) => !asNeeded && status !== 'skipped',
        ),
        ({ planId }) => planId,
    );
    return plans.flatMap((plan) => {
        const own = byPlan.get(plan.id);
        if (!own) return [];
        const days = daysOfDoses(own, first, BOX_DAYS, timeZone);
        const times = new Set(
            days.flatMap((day) => day.doses.map(({ time }) => time)),
        );
        const sum = own.reduce(
            (total, { amount }) => total + (amount ?? NaN),
            0,
        );
        return {
            plan,
            inBox: IN_A_BOX.includes(formOf(plan)) && plan.unit !== 'ml',
            days,
            rows: [...times].sort().map((time) => ({
                time,
                doses: days.map(
                    (day) => day.doses.find((each) => each.time === time)?.dose,
                ),
            })),
            total: Number.isNaN(sum) ? null : Number(sum.toFixed(3)),
        };
    });
}
