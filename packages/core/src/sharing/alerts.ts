import { MISSED_AFTER } from '../doses/dosing';
import { limitEpisodes } from '../doses/limitEpisodes';
import { openDoses, type RecordedDose } from '../doses/listDoses';
import type { MedPlan } from '../doses/schemas';
import type { StaySpan } from '../doses/stays';
import { DAY, fromWallClock, HOUR, shiftDate, toWallClock } from '../time';
import { dangerOf } from '../vitals/safety';
import type { VitalReading } from '../vitals/schemas';

/** The recipient's night, in which an unrecorded dose waits for the morning. */
export const ALERT_NIGHT = { from: '22:00', to: '07:00' } as const;
/** A reading or an as-needed dose older than this is no longer news. */
export const NEWS_FOR = 6 * HOUR;
/** Longer than a night, even one that daylight saving lengthens. */
export const UNRECORDED_NEWS_FOR = 12 * HOUR;
const LOOK_AHEAD_DAYS = 31;

/** Something that calls for an alert. */
export interface AlertCause {
    /** The reading's or the dose's. */
    id: string;
    /** When it came about, in milliseconds. */
    at: number;
}

/** Only what the patient typed in: a watch or an imported file alerts nobody. */
export function dangerousReadingCauses(
    readings: readonly VitalReading[],
    now: Date,
): AlertCause[] {
    return readings
        .filter((reading) => reading.source === 'manual' && dangerOf(reading))
        .map(({ id, takenAt }) => ({ id, at: Date.parse(takenAt) }))
        .filter(({ at }) => at > +now - NEWS_FOR);
}

export function asNeededLimitCauses(
    plans: readonly MedPlan[],
    recorded: readonly RecordedDose[],
    now: Date,
): AlertCause[] {
    return plans
        .flatMap((plan) => limitEpisodes(plan, recorded))
        .filter(({ at }) => at > +now - NEWS_FOR);
}

/**
 * The doses that have lately gone two hours without a record, and when the
 * next one may. A dose that a stay holds never does.
 */
export function unrecordedDoseCauses(
    plans: readonly MedPlan[],
    recorded: readonly RecordedDose[],
    { now, stays }: { now: Date; stays: readonly StaySpan[] },
): { causes: AlertCause[]; nextAt: Date } {
    const from = new Date(+now - UNRECORDED_NEWS_FOR - MISSED_AFTER);
    const span = { from, now, stays, days: LOOK_AHEAD_DAYS + 1 };
    const causes: AlertCause[] = [];
    for (const { id, scheduledAt } of openDoses(plans, recorded, span)) {
        const at = Date.parse(scheduledAt) + MISSED_AFTER;
        if (at > +now) return { causes, nextAt: new Date(at) };
        causes.push({ id, at });
    }
    return { causes, nextAt: new Date(+now + LOOK_AHEAD_DAYS * DAY) };
}

export interface WakingHours {
    isNight: boolean;
    nextNight: Date;
    nextMorning: Date;
}

export function wakingHours(now: Date, timeZone: string): WakingHours {
    const { date, time: clock } = toWallClock(now, timeZone);
    const next = (time: string): Date =>
        fromWallClock(
            { date: clock < time ? date : shiftDate(date, 1), time },
            timeZone,
        );
    return {
        isNight: clock >= ALERT_NIGHT.from || clock < ALERT_NIGHT.to,
        nextNight: next(ALERT_NIGHT.from),
        nextMorning: next(ALERT_NIGHT.to),
    };
}
