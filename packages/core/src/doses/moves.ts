import { gatherBy } from '../common';
import { DAY, fromWallClock, shiftDate, toWallClock } from '../time';
import { lastCountedDose } from './doseCount';
import type { Dose } from './listDoses';
import { revisionsOf } from './revisions';
import { plannedDoses, type PlannedDose } from './schedule';
import type { MedPlan, PlanFields, PlanRevision } from './schemas';
import { periodsIn, planAt } from './timeline';

/** A dose with no other this near is a rare one, such as a weekly tablet. */
const RARE_GAP = 6 * DAY;
const FURTHEST_MOVE = 31 * DAY;

interface DueDose {
    at: number;
    amount: number | null;
    fields: PlanFields;
    movedFrom?: string;
}

/** As the schedule gives them in [from, to), whatever was moved. */
export function scheduledDoses(
    plan: MedPlan,
    from: number,
    to: number,
): (DueDose & PlannedDose)[] {
    return periodsIn(plan, from, to).flatMap((period) => {
        const { fields } = period;
        const end = Math.min(period.to, lastCountedDose(plan, fields) + 1);
        return plannedDoses({ ...period, to: end }).map(
            ({ date, time, at, amount }) => ({
                date,
                time,
                at,
                amount,
                fields,
            }),
        );
    });
}

/** In the order of writing, those that a later one replaced included. */
function everyMove(plan: MedPlan): [from: number, to: number][] {
    if (!plan.revisions.some(({ move }) => move)) return [];
    return revisionsOf(plan).flatMap(({ move }) =>
        move ? [[Date.parse(move.from), Date.parse(move.to)]] : [],
    );
}

/** The last move of each dose wins, and one to its own time takes it back. */
function movesOf(plan: MedPlan): Map<number, number> {
    const moves = new Map(everyMove(plan));
    for (const [from, to] of moves) if (from === to) moves.delete(from);
    return moves;
}

/** When the dose planned for `at` is due. */
export function movedInstant(plan: MedPlan, at: number): number {
    return movesOf(plan).get(at) ?? at;
}

/** When the dose was planned that some move put at `at`. */
export function originOf(plan: MedPlan, at: number): number {
    return everyMove(plan).find(([, to]) => to === at)?.[0] ?? at;
}

/** Every instant that a moved dose has had, if one of them lies in [from, to). */
export function movesInto(plan: MedPlan, from: number, to: number): number[] {
    return [...gatherBy(everyMove(plan), ([origin]) => origin).values()]
        .map((moves) => moves.flat())
        .filter((instants) => instants.some((at) => at >= from && at < to))
        .flat();
}

/** When the plan's moved doses are due. */
export function movedInstants(plan: MedPlan): number[] {
    return [...movesOf(plan).values()];
}

/** What later fields give the dose planned for `at`. Undefined if they are a course without it. */
export function amountUnder(
    fields: PlanFields,
    at: number,
): number | null | undefined {
    const [same] = plannedDoses({ from: at, to: at + 1, fields });
    return same?.amount ?? (fields.course ? undefined : fields.amount);
}

/** It may outlast the end that its plan had, but follows every edit made since. */
function movedDose(plan: MedPlan, was: number, at: number): DueDose[] {
    const [dose] = scheduledDoses(plan, was, was + 1);
    const fields = planAt(plan, new Date(at));
    const { active, removed, asNeeded, endDate, timeZone } = fields;
    if (!dose || !active || removed || asNeeded) return [];
    const { date } = toWallClock(new Date(at), timeZone);
    if (endDate && endDate < date && endDate < (dose.fields.endDate ?? date))
        return [];
    const amount = amountUnder(fields, was);
    const dosing = amount === undefined ? dose : { amount, fields };
    return [{ ...dosing, at, movedFrom: new Date(was).toISOString() }];
}

/** The plan's doses in [from, to), the moved ones last. */
export function dueDoses(plan: MedPlan, from: number, to: number): DueDose[] {
    const moves = movesOf(plan);
    const moved = [...moves].flatMap(([was, at]) =>
        at >= from && at < to ? movedDose(plan, was, at) : [],
    );
    const kept = scheduledDoses(plan, from, to).filter(
        ({ at }) => !moves.has(at),
    );
    return [...kept, ...moved];
}

export interface MoveChoice {
    first: string;
    last: string;
    /** It keeps its time of day, on the plan's clock. */
    time: string;
    /** The dose after it, if one comes within a month. */
    nextAt: string | null;
}

/** The dates to which a missed rare dose can go: from now until before the next. */
export function moveChoiceOf(
    plan: MedPlan,
    dose: Dose,
    now: Date,
): MoveChoice | null {
    const { active, removed, timeZone } = planAt(plan, now);
    if (dose.status !== 'missed' || !active || removed) return null;
    const planned = Date.parse(dose.movedFrom ?? dose.scheduledAt);
    const horizon = now.getTime() + FURTHEST_MOVE;
    const others = scheduledDoses(plan, planned - RARE_GAP, horizon)
        .map(({ at }) => at)
        .filter((at) => at !== planned);
    if (others.some((at) => Math.abs(at - planned) < RARE_GAP)) return null;

    const [next] = others.filter((at) => at > planned);
    const { time } = toWallClock(new Date(planned), timeZone);
    const today = toWallClock(now, timeZone);
    const first = shiftDate(today.date, today.time < time ? 0 : 1);
    const { date: end } = toWallClock(new Date(next ?? horizon), timeZone);
    const last = shiftDate(end, -1);
    const nextAt = next ? new Date(next).toISOString() : null;
    return first <= last ? { first, last, time, nextAt } : null;
}

/** What a revision holds to move the dose to one of its choice's dates. */
export function moveTo(
    plan: MedPlan,
    dose: Dose,
    { date, time }: { date: string; time: string },
): NonNullable<PlanRevision['move']> {
    return {
        from: dose.movedFrom ?? dose.scheduledAt,
        to: fromWallClock({ date, time }, plan.timeZone).toISOString(),
    };
}
