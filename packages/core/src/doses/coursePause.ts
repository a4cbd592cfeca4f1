import { daysBetween, shiftDate, toWallClock } from '../time';
import { MISSED_AFTER } from './dosing';
import { nextDoses, type Dose, type RecordedDose } from './listDoses';
import { pausedSince } from './planState';
import { revisePlan, type PlanChanges } from './revisions';
import { isTaper, stepOfDay } from './schedule';
import type { MedPlan } from './schemas';
import { planAt } from './timeline';

// A course follows the calendar, as its bag does, so its days run on through a
// pause. Whether a taper should instead wait is for her doctor to say.

export interface CoursePlace {
    /** The next dose. */
    dose: Dose;
    /** From 1. Null in a course that repeats, or a plan without steps. */
    step: { number: number; of: number } | null;
}

export interface Resumption {
    /** Null if the course is over by then. */
    byCalendar: CoursePlace | null;
    /** A taper can also take up the day on which it was paused. */
    wherePaused: (CoursePlace & { startDate: string }) | null;
}

function dateOf(plan: MedPlan, { scheduledAt }: Dose): string {
    return toWallClock(scheduledAt, planAt(plan, scheduledAt).timeZone).date;
}

/** Where the plan would be from `at` on, were it in use with these changes. */
export function coursePlaceAt(
    plan: MedPlan,
    recorded: readonly RecordedDose[],
    at: Date,
    changes: PlanChanges = {},
): CoursePlace | null {
    const running = revisePlan(plan, { ...changes, active: true }, at);
    const [dose] = nextDoses([running], recorded, { now: at, count: 1 });
    if (!dose) return null;
    const fields = planAt(running, dose.scheduledAt);
    if (!isTaper(fields)) return { dose, step: null };
    const day = daysBetween(fields.startDate, dateOf(running, dose));
    const { course } = fields;
    return {
        dose,
        step: { number: stepOfDay(course, day) + 1, of: course.steps.length },
    };
}

function wherePaused(
    plan: MedPlan,
    recorded: readonly RecordedDose[],
    at: Date,
): Resumption['wherePaused'] {
    const since = pausedSince(plan, at);
    // An end that was set apart from the steps would not move with them.
    if (since === null || !isTaper(plan) || plan.endDate || plan.doseCount)
        return null;
    const then = planAt(plan, since);
    if (then.startDate !== plan.startDate || then.course !== plan.course)
        return null;
    // A dose that was still due at the pause was held by it.
    const paused = coursePlaceAt(
        plan,
        recorded,
        new Date(since - MISSED_AFTER + 1),
    );
    if (!paused) return null;

    const today = toWallClock(at, plan.timeZone).date;
    const lost = daysBetween(dateOf(plan, paused.dose), today);
    // Today takes that day's place, unless its times have all passed.
    for (const days of [lost, lost + 1].filter((days) => days >= 0)) {
        const startDate = shiftDate(plan.startDate, days);
        const place = coursePlaceAt(plan, recorded, at, { startDate });
        if (
            place &&
            daysBetween(today, dateOf(plan, place.dose)) === days - lost
        )
            return days > 0 ? { ...place, startDate } : null;
    }
    return null;
}

/** The ways in which a paused plan can go on from `at`. `recorded` reaches back to its pause. */
export function reviewResumption(
    plan: MedPlan,
    recorded: readonly RecordedDose[],
    at: Date,
): Resumption {
    return {
        byCalendar: coursePlaceAt(plan, recorded, at),
        wherePaused: wherePaused(plan, recorded, at),
    };
}
