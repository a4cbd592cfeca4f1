import { compareText, LIMITS } from '../common';
import {
    groupByInstant,
    isOpen,
    listDoses,
    openDoses,
    plansNeedingUpdate,
    REFILL_WARNING,
    supplyStatus,
    type Circumstances,
    type Dose,
    type DoseGroup,
    type MedPlan,
    type RecordedDose,
    type Supply,
} from '../doses';
import { DAY, fromWallClock, shiftDate, toWallClock } from '../time';
import { visitReminderAt, type Visit } from '../visits';
import {
    FOLLOW_UP_AFTER,
    type Reminder,
    type ReminderKind,
    type Snooze,
} from './reminder';

export interface DoseSource extends Circumstances {
    plans: readonly MedPlan[];
    recorded: readonly RecordedDose[];
}

export const WEEK = 7 * DAY;
export const RESERVE = 28 * DAY;
const REFILL_TIME = '10:00';
const UPDATE_TIMES = ['08:00', '18:00'];
const UPDATE_DAYS = [0, 1, 2, 3];

export function byTime(a: Reminder, b: Reminder): number {
    return compareText(a.at, b.at) || compareText(a.id, b.id);
}

export function aboutDoses(
    kind: ReminderKind,
    group: DoseGroup,
    at: string,
): Reminder {
    const { at: dueAt, doses } = group;
    const doseIds = doses.map(({ id }) => id);
    return { id: `${kind}:${dueAt}`, at, kind, doseIds, doses, dueAt };
}

export function notice(
    kind: ReminderKind,
    at: Date,
    dueAt: string,
    subjectId?: string,
): Reminder {
    const id = subjectId ? `${kind}:${subjectId}` : kind;
    const about = { doseIds: [], doses: [], dueAt, subjectId };
    return { id, at: at.toISOString(), kind, ...about };
}

/** The open doses from `first` to `last`, both included. */
export function openBetween(
    { plans, recorded, now, stays }: DoseSource,
    first: number,
    last: number,
): Dose[] {
    const range = { from: new Date(first), to: new Date(last + 1), now, stays };
    return listDoses(plans, recorded, range).filter(isOpen);
}

/**
 * One reminder for each instant of the next 28 days, `most` at most, and the
 * first instant that they leave out.
 */
export function doseReminders(
    { plans, recorded, now, stays }: DoseSource,
    most: number,
): { reminders: Reminder[]; beyond: string | undefined } {
    const from = new Date(now.getTime() + 1);
    const horizon = new Date(now.getTime() + RESERVE).toISOString();
    const span = { from, now, stays, days: LIMITS.rangeDays };
    const doses: Dose[] = [];
    let instants = 0;
    let beyond: string | undefined;
    for (const dose of openDoses(plans, recorded, span)) {
        if (dose.scheduledAt !== doses[doses.length - 1]?.scheduledAt)
            instants += 1;
        if (instants > most || dose.scheduledAt > horizon) {
            beyond = dose.scheduledAt;
            break;
        }
        doses.push(dose);
    }
    const reminders = groupByInstant(doses).map((group) =>
        aboutDoses('dose', group, group.at),
    );
    return { reminders, beyond };
}

/** The one reminder of that instant, if any dose is open then. */
export function doseRemindersAt(source: DoseSource, at: string): Reminder[] {
    const due = Date.parse(at);
    return groupByInstant(openBetween(source, due, due)).map((group) =>
        aboutDoses('dose', group, at),
    );
}

/** The first instant, from `first` on, that has an open dose and is not `rung`. */
export function firstDoseWithout(
    { plans, recorded, now, stays }: DoseSource,
    rung: ReadonlySet<string>,
    first: string,
): string | undefined {
    if (!rung.has(first)) return first;
    const span = { from: new Date(first), now, stays, days: LIMITS.rangeDays };
    for (const { scheduledAt } of openDoses(plans, recorded, span))
        if (!rung.has(scheduledAt)) return scheduledAt;
    return undefined;
}

export function snoozeReminders(
    source: DoseSource,
    snoozes: readonly Snooze[],
): Reminder[] {
    return snoozes.flatMap(({ at, dueAt, doseIds }) => {
        const due = Date.parse(dueAt);
        const doses = openBetween(source, due, due).filter(({ id }) =>
            doseIds.includes(id),
        );
        return groupByInstant(doses).map((group) =>
            aboutDoses('snooze', group, new Date(at).toISOString()),
        );
    });
}

/** For the doses of `rung`, and for those that fell due a moment ago. */
export function followUpReminders(
    source: DoseSource,
    rung: readonly Reminder[],
): Reminder[] {
    const now = source.now.getTime();
    return groupByInstant([
        ...openBetween(source, now - FOLLOW_UP_AFTER, now),
        ...rung.flatMap(({ doses }) => doses),
    ]).map((group) => {
        const at = new Date(Date.parse(group.at) + FOLLOW_UP_AFTER);
        return aboutDoses('followUp', group, at.toISOString());
    });
}

export function visitReminders(visits: readonly Visit[]): Reminder[] {
    return visits
        .filter(({ status }) => status !== 'attended')
        .map((visit) =>
            notice('visit', visitReminderAt(visit), visit.at, visit.id),
        );
}

/** A week before the supply runs out, at an hour when pharmacies are open. */
export function refillReminders(
    { plans, recorded, now, stays }: DoseSource,
    supplies: readonly Supply[],
): Reminder[] {
    return plans.flatMap((plan) => {
        const supply = supplies.find(({ id }) => id === plan.id);
        const runsOutAt =
            supply &&
            supplyStatus(plan, supply, recorded, now, stays).runsOutAt;
        if (!runsOutAt) return [];
        const weekBefore = new Date(Date.parse(runsOutAt) - REFILL_WARNING);
        const { date } = toWallClock(weekBefore, plan.timeZone);
        const at = fromWallClock({ date, time: REFILL_TIME }, plan.timeZone);
        return [notice('refill', at, runsOutAt, plan.id)];
    });
}

/** A plan beyond this app rings for no dose, so these say so for a few days. */
export function updateReminders({ plans, now }: DoseSource): Reminder[] {
    const [plan] = plansNeedingUpdate(plans);
    if (!plan) return [];
    const today = toWallClock(now, plan.timeZone).date;
    return UPDATE_DAYS.flatMap((days) =>
        UPDATE_TIMES.map((time) => {
            const at = fromWallClock(
                { date: shiftDate(today, days), time },
                plan.timeZone,
            );
            return notice('update', at, at.toISOString(), at.toISOString());
        }),
    );
}

export function testReminder(at: Date): Reminder {
    return notice('test', at, at.toISOString());
}
