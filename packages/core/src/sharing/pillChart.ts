import { gatherBy } from '../common';
import {
    finalDate,
    lengthOf,
    listDoses,
    planAt,
    planState,
    readAmount,
    rhythmOf,
    type Dose,
    type MedPlan,
} from '../doses';
import {
    fromWallClock,
    shiftDate,
    startOfDate,
    toWallClock,
    weekdayOf,
} from '../time';

/** Short enough that a day of the month names one date. */
const CHART_DAYS = 14;

export type ChartAmount = Pick<Dose, 'amount' | 'unit' | 'doseText'>;

/** One amount at one time of day. With neither list, it is for every day. */
export interface ChartEntry extends ChartAmount {
    time: string;
    weekdays?: number[];
    dates?: string[];
}

export interface PillChart {
    first: string;
    /** After it the chart is out of date. Null if every week is the same. */
    last: string | null;
    times: string[];
    /** Without entries if no dose falls within the chart's days. */
    scheduled: { plan: MedPlan; entries: ChartEntry[] }[];
    asNeeded: MedPlan[];
    paused: MedPlan[];
    /** Written by a newer app, so that their doses are unknown here. */
    unreadable: MedPlan[];
}

/** A dose that is only text, as `1顆`, is read so that its unit can be translated. */
export function chartAmount({
    amount,
    unit,
    doseText,
}: ChartAmount): ChartAmount {
    const read = amount === null ? readAmount(doseText) : null;
    return read?.unit ? { ...read, doseText } : { amount, unit, doseText };
}

/** Its doses follow from the weekday alone, from today and for good. */
function isWeekly(plan: MedPlan, now: Date): boolean {
    const rhythm = rhythmOf(plan);
    const today = planAt(plan, now);
    const doses = ({
        times,
        amount,
        doseText,
        weekdays,
        course,
    }: typeof today): string =>
        JSON.stringify([times, amount, doseText, weekdays, course]);
    const repeatsWeekly = rhythm.repeats
        ? 7 % lengthOf(rhythm) === 0
        : rhythm.steps.length === 1;
    return (
        repeatsWeekly &&
        doses(today) === doses(plan) &&
        plan.everyDays === 1 &&
        !plan.monthly &&
        planState(plan, now) === 'active' &&
        finalDate(plan) === null
    );
}

function entriesOf(
    plan: MedPlan,
    dates: string[],
    { now, timeZone }: { now: Date; timeZone: string },
): ChartEntry[] {
    const from = startOfDate(dates[0]!, timeZone);
    const to = startOfDate(shiftDate(dates.at(-1)!, 1), timeZone);
    const doses = listDoses([plan], [], { from, to, now }).map((dose) => ({
        ...chartAmount(dose),
        ...toWallClock(dose.scheduledAt, timeZone),
    }));
    const alike = gatherBy(
        doses,
        (dose) => `${dose.time} ${dose.amount} ${dose.unit} ${dose.doseText}`,
    );
    return Array.from(alike.values(), (same): ChartEntry[] => {
        const { date: _first, ...entry } = same[0]!;
        const given = same.map(({ date }) => date);
        const isAhead = (date: string): boolean =>
            fromWallClock({ date, time: entry.time }, timeZone) >= now;
        // What only held earlier today has been edited away.
        if (!given.some(isAhead)) return [];
        if (dates.filter(isAhead).every((date) => given.includes(date)))
            return [entry];
        if (!isWeekly(plan, now)) return [{ ...entry, dates: given }];
        return [
            { ...entry, weekdays: [...new Set(given.map(weekdayOf))].sort() },
        ];
    }).flat();
}

/** Times by medicines, from today, for a carer to read off the wall. */
export function pillChart(
    plans: readonly MedPlan[],
    moment: { now: Date; timeZone: string },
): PillChart {
    const { now, timeZone } = moment;
    const first = toWallClock(now, timeZone).date;
    const dates = Array.from({ length: CHART_DAYS }, (_, day) =>
        shiftDate(first, day),
    );
    const inState = (...states: string[]): MedPlan[] =>
        plans.filter((plan) => states.includes(planState(plan, now)));
    const inUse = inState('active', 'notStarted');
    const scheduled = inUse
        .filter(({ asNeeded }) => !asNeeded)
        .map((plan) => ({ plan, entries: entriesOf(plan, dates, moment) }));
    const times = scheduled.flatMap(({ entries }) =>
        entries.map(({ time }) => time),
    );
    const isSteady = scheduled.every(({ plan }) => isWeekly(plan, now));
    return {
        first,
        last: isSteady ? null : dates.at(-1)!,
        times: [...new Set(times)].sort(),
        scheduled,
        asNeeded: inUse.filter(({ asNeeded }) => asNeeded),
        paused: inState('paused'),
        unreadable: inState('needsUpdate'),
    };
}
