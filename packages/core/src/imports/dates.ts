import { dateSchema } from '../common';
import { memoize } from '../common/memoize';
import { ROC_OFFSET } from '../time/minguo';
import {
    DATE_ORDERS,
    Unsettled,
    type DateOrder,
    type ImportAnswers,
} from './types';
import type { WrittenDate } from './when';

/** In which a 29 February exists. */
const LEAP_YEAR = 2028;
const YEARS_OFFERED = 6;

const isDate = memoize(
    (date: string) => dateSchema.safeParse(date).success,
    10_000,
);

export function yearOf(written: string): number {
    if (written.length === 3) return Number(written) + ROC_OFFSET;
    return Number(written) + (written.length < 3 ? 2000 : 0);
}

/** A date that can be meant in one order only is read in that one. */
function dateOf(
    { parts, orders }: WrittenDate,
    wanted: DateOrder,
    year = LEAP_YEAR,
): string | null {
    const order = orders.includes(wanted) ? wanted : orders[0]!;
    const partFor = (letter: string): string =>
        parts[order.indexOf(letter)] ?? '';
    const date = [
        parts.length > 2 ? yearOf(partFor('y')) : year,
        partFor('m').padStart(2, '0'),
        partFor('d').padStart(2, '0'),
    ].join('-');
    return isDate(date) ? date : null;
}

export interface DateInFile {
    written: WrittenDate;
    text: string;
    /** From the title above it. */
    year?: number;
}

/** The one order in which most of the file's dates exist. Any doubt is asked. */
function settleOrder(dates: readonly DateInFile[]): DateOrder {
    const open = dates.filter(({ written }) => written.orders.length > 1);
    const possible = DATE_ORDERS.filter((order) =>
        open.every(({ written }) => written.orders.includes(order)),
    );
    const readable = open.filter(({ written }) =>
        possible.some((order) => dateOf(written, order)),
    );
    const fitting = possible.filter((order) =>
        readable.every(({ written }) => dateOf(written, order)),
    );
    const orders = fitting.length > 0 ? fitting : possible;
    const unclear = readable.find(
        ({ written }) =>
            new Set(
                orders.map((order) => dateOf(written, order)).filter(Boolean),
            ).size > 1,
    );
    const example = unclear ?? (fitting.length === 0 ? readable[0] : undefined);
    // Without a year, as people in Taiwan write them, the month comes first.
    if (
        !example ||
        (fitting.includes('mdy') &&
            open.every(({ written }) => written.parts.length === 2))
    )
        return orders.includes('mdy') ? 'mdy' : orders[0]!;
    const choices = orders.map((answer) => ({
        answer,
        date: dateOf(example.written, answer) ?? undefined,
    }));
    throw new Unsettled({
        question: { about: 'dateOrder', example: example.text, choices },
    });
}

/** Each date as `YYYY-MM-DD`, or null where there is no such day. */
export function settleDates(
    dates: readonly DateInFile[],
    answers: ImportAnswers,
    today: string,
): (string | null)[] {
    const order = answers.dateOrder ?? settleOrder(dates);
    let last: { titled?: number; year: number; month: number } | undefined;
    return dates.map(({ written, text, year: titled }) => {
        const inAnyYear = dateOf(written, order);
        if (written.parts.length > 2 || !inAnyYear) return inAnyYear;
        const month = Number(inAnyYear.slice(5, 7));
        // Rows run on through the New Year, in either direction.
        const year =
            last && last.titled === titled
                ? last.year + Math.trunc((last.month - month) / 10)
                : (titled ?? answers.year);
        if (year === undefined) {
            const choices = Array.from(
                { length: YEARS_OFFERED },
                (_, back) => Number(today.slice(0, 4)) - back,
            )
                .map((answer) => ({
                    answer,
                    date: dateOf(written, order, answer) ?? undefined,
                }))
                .filter(({ date }) => date && date <= today);
            throw new Unsettled({
                question: { about: 'year', example: text, choices },
            });
        }
        last = { titled, year, month };
        return dateOf(written, order, year);
    });
}
