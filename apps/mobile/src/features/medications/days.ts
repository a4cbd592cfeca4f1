import { i18n } from '@/i18n';
import { listText } from '@/i18n/lists';
import {
    gatherBy,
    shiftDate,
    toWallClock,
    type Dose,
} from '@medication-reminder/core';
import { doseWords } from './amountWords';

export interface DayOfDoses {
    date: string;
    doses: { time: string; dose: Dose }[];
}

/** `count` days from `first`, each with its doses on the clocks of `timeZone`. */
export function daysOfDoses(
    doses: readonly Dose[],
    first: string,
    count: number,
    timeZone: string,
): DayOfDoses[] {
    const placed = doses.map((dose) => ({
        ...toWallClock(dose.scheduledAt, timeZone),
        dose,
    }));
    const byDate = gatherBy(placed, ({ date }) => date);
    return Array.from({ length: count }, (_, day) => shiftDate(first, day)).map(
        (date) => ({
            date,
            doses: byDate.get(date) ?? [],
        }),
    );
}

export interface RunOfDays {
    first: string;
    last: string;
    /** "14 units at 07:00, 8 units at 18:00". Empty on days without a dose. */
    text: string;
}

/** Days in a row that are alike become one. */
export function runsOf(days: readonly DayOfDoses[]): RunOfDays[] {
    const runs: RunOfDays[] = [];
    for (const { date, doses } of days) {
        const text = listText(
            Array.from(
                gatherBy(doses, ({ dose }) => doseWords(dose)),
                ([dose, same]) =>
                    i18n.t('dosing.schedule.at', {
                        dose,
                        times: listText(same.map(({ time }) => time)),
                    }),
            ),
        );
        const run = runs.at(-1);
        if (run?.text === text) run.last = date;
        else runs.push({ first: date, last: date, text });
    }
    return runs;
}
