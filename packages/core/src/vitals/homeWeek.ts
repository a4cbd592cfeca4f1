import { compareText, gatherBy } from '../common';
import { MINUTE, shiftDate, type WallClock } from '../time';
import { VITALS, type VitalValues } from './definitions';
import type { VitalReading } from './schemas';
import { withoutSensors } from './sensors';
import { statsOf } from './summary';
import {
    latestFirst,
    measuredAt,
    PERIOD_TIMES,
    periodOf,
    spanEnding,
    type DateSpan,
} from './table';

/** Taiwan's home protocol: 7 days, 2 sittings a day, 2 readings a sitting. */
export const HOME_WEEK = {
    days: 7,
    sittings: ['morning', 'evening'],
    readingsPerSitting: 2,
    readings: 28,
    /** Between the two readings of a sitting. */
    rest: MINUTE,
} as const;

export type SittingName = (typeof HOME_WEEK.sittings)[number];

/** Readings this close together were made in one sitting, whatever the clock says. */
const ONE_SITTING = 10 * MINUTE;

/** An evening lasts until the morning, so 00:30 belongs to the day before. */
export function livedDate({ date, time }: WallClock): string {
    return time < PERIOD_TIMES.morning.starts ? shiftDate(date, -1) : date;
}

export interface Sitting {
    date: string;
    name: SittingName;
    /** Earliest first. */
    readings: VitalReading[];
}

function runsOf(inOrder: readonly VitalReading[]): VitalReading[][] {
    const runs: VitalReading[][] = [];
    let began = -Infinity;
    for (const reading of inOrder) {
        const at = Date.parse(reading.takenAt);
        if (at - began > ONE_SITTING) {
            runs.push([]);
            began = at;
        }
        runs.at(-1)!.push(reading);
    }
    return runs;
}

function sittingOf(readings: VitalReading[]): Sitting | [] {
    const clocks = readings.map(measuredAt);
    for (const name of HOME_WEEK.sittings) {
        const clock = clocks.find(({ time }) => periodOf(time) === name);
        if (clock) return { date: livedDate(clock), name, readings };
    }
    return [];
}

/** The blood pressures of each date's morning and evening. */
export type Sittings = Map<string, Sitting[]>;

export function sittingsOf(readings: readonly VitalReading[]): Sittings {
    const pressures = withoutSensors(
        readings.filter(({ type }) => VITALS[type].homeWeek),
    ).sort((a, b) => latestFirst(b, a));
    return gatherBy(runsOf(pressures).flatMap(sittingOf), ({ date }) => date);
}

export function readingsAt(
    sittings: Sittings,
    date: string,
    name: SittingName,
): VitalReading[] {
    return (sittings.get(date) ?? []).flatMap((sitting) =>
        sitting.name === name ? sitting.readings : [],
    );
}

export interface HomeWeek extends DateSpan {
    /** The patient fixed its dates. */
    started: boolean;
    /** Oldest first. */
    days: ({ date: string } & Record<SittingName, VitalReading[]>)[];
    /** Up to two for each sitting. */
    done: number;
    /** Over every reading of the sittings, a third one too. */
    means: Record<SittingName | 'all', VitalValues | null>;
}

export function homeWeekFrom(
    sittings: Sittings,
    first: string,
    started = false,
): HomeWeek {
    const days = Array.from({ length: HOME_WEEK.days }, (_, index) => {
        const date = shiftDate(first, index);
        return {
            date,
            morning: readingsAt(sittings, date, 'morning'),
            evening: readingsAt(sittings, date, 'evening'),
        };
    });
    const of = (...names: SittingName[]): VitalReading[][] =>
        days.flatMap((day) => names.map((name) => day[name]));
    const meanOf = (...names: SittingName[]): VitalValues | null =>
        statsOf(of(...names).flat())?.mean ?? null;
    return {
        first,
        last: days.at(-1)!.date,
        started,
        days,
        done: of(...HOME_WEEK.sittings).reduce(
            (sum, { length }) =>
                sum + Math.min(length, HOME_WEEK.readingsPerSitting),
            0,
        ),
        means: {
            all: meanOf(...HOME_WEEK.sittings),
            morning: meanOf('morning'),
            evening: meanOf('evening'),
        },
    };
}

/**
 * The weeks that reach into the span, latest first: those that were started,
 * and between them the seven days that end with each last reading. Of the
 * latter, all but the latest must be at least half full.
 */
export function homeWeeksIn(
    sittings: Sittings,
    starts: readonly string[],
    span: DateSpan,
): HomeWeek[] {
    const overlaps = (a: DateSpan, b: DateSpan): boolean =>
        a.first <= b.last && b.first <= a.last;
    const weeks = [...new Set(starts)]
        .map((first) => homeWeekFrom(sittings, first, true))
        .filter((week) => overlaps(week, span))
        .filter(({ done, last }) => done > 0 || last >= span.last);
    const dates = [...sittings.keys()].filter((date) => date >= span.first);
    for (const last of dates.sort().reverse()) {
        const days = spanEnding(last, HOME_WEEK.days);
        if (weeks.some((week) => overlaps(week, days))) continue;
        const week = homeWeekFrom(sittings, days.first);
        if (weeks.length === 0 || week.done >= HOME_WEEK.readings / 2)
            weeks.push(week);
    }
    return weeks.sort((a, b) => compareText(b.first, a.first));
}

/** The last one that was started, unless a later one is fuller. */
export function leadingWeek(weeks: readonly HomeWeek[]): HomeWeek | undefined {
    const started = weeks.find((week) => week.started);
    return weeks.find(
        (week) => !started || week === started || week.done > started.done,
    );
}
