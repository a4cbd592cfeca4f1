import { toHalfWidth } from '../common';
import { memoize } from '../common/memoize';
import { DAY, HOUR, MINUTE, SECOND, shiftDate, twoDigits } from '../time';
import type { DateOrder } from './types';

/** The numbers of a date as written. `orders` are those in which they may be meant. */
export interface WrittenDate {
    parts: string[];
    orders: readonly DateOrder[];
}

/** What a cell says of when. `instant` and `offset` are in milliseconds. */
export interface When {
    instant?: number;
    date?: WrittenDate;
    /** `HH:mm` */
    time?: string;
    seconds?: number;
    offset?: number;
}

const MONTHS = [
    'jan',
    'feb',
    'mar',
    'apr',
    'may',
    'jun',
    'jul',
    'aug',
    'sep',
    'oct',
    'nov',
    'dec',
];
const MONTH_NAME = new RegExp(`\\b(${MONTHS.join('|')})[a-z]*\\.?`);
const WEEKDAY =
    /\(?(?:星期|週|周|禮拜)[一二三四五六日天]\)?|\([一二三四五六日]\)|\(?\b(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*\b\.?\)?/;
const OFFSET = /(?:\b(?:gmt|utc))? ?([+-])(\d\d?):?(\d\d)?$|(?:z|\bgmt|\butc)$/;
const CLOCK =
    /(凌晨|早上|上午|中午|下午|傍晚|晚上|\b[ap]m)? ?(?<!\d)(\d\d?)(?: ?[:時點] ?(\d\d?|半)?分?(?::(\d\d)(?:[.,]\d+)?)?|(?= ?[ap]\.?m)) ?([ap]\.?m\b\.?|上午|下午)?/;
const EXCEL_EPOCH = '1899-12-30';
const YEAR_FIRST = ['ymd'] as const;

function clockAt(ms: number): Pick<When, 'time' | 'seconds'> {
    const iso = new Date(Math.round(ms / SECOND) * SECOND).toISOString();
    return { time: iso.slice(11, 16), seconds: Number(iso.slice(17, 19)) };
}

/** `GMT+8`, `+0000` or `Z` at the end of a text. */
export function offsetIn(text: string): number | undefined {
    const [whole, sign, hours = 0, minutes = 0] =
        OFFSET.exec(text.toLowerCase()) ?? [];
    if (whole === undefined || Number(hours) > 14) return undefined;
    return (
        (sign === '-' ? -1 : 1) *
        (Number(hours) * HOUR + Number(minutes) * MINUTE)
    );
}

function hourOf(hour: number, half: string | undefined): number {
    if (!half || hour > 12) return hour;
    if (half === '中午') return hour < 3 ? hour + 12 : hour;
    // 晚上 12:05 is past midnight, of a day that the text does not settle.
    if (half === '晚上' && hour === 12) return NaN;
    return (hour % 12) + (/^p|下午|晚/.test(half) ? 12 : 0);
}

function dateIn(text: string): WrittenDate | undefined {
    const [name, month] = MONTH_NAME.exec(text) ?? [];
    const rest = name
        ? text.replace(name, ' ').replace(/(?<=\d)(st|nd|rd|th)/, '')
        : text;
    if (!/^(民國)?[\d\s/.,年月日號-]+$/.test(rest)) return undefined;
    const parts =
        /^(\d{3,4})(\d\d)(\d\d)$/.exec(rest)?.slice(1) ??
        rest.match(/\d+/g) ??
        [];
    const [first = '', second] = parts;
    if (month) {
        const number = String(MONTHS.indexOf(month) + 1);
        if (parts.length === 1 && first.length < 3)
            return { parts: [number, first], orders: ['mdy'] };
        if (parts.length !== 2) return undefined;
        return {
            parts:
                first.length > 2
                    ? [first, number, second!]
                    : [second!, number, first],
            orders: YEAR_FIRST,
        };
    }
    if (parts.length === 2)
        return /^\d\d? ?[/月-] ?\d\d?\D*$/.test(rest)
            ? { parts, orders: /月/.test(rest) ? ['mdy'] : ['mdy', 'dmy'] }
            : undefined;
    if (parts.length !== 3) return undefined;
    if (first.length > 2 || /年/.test(rest))
        return { parts, orders: YEAR_FIRST };
    // Nobody writes the month first with dots.
    const orders: DateOrder[] = /\./.test(rest) ? ['dmy'] : ['mdy', 'dmy'];
    return {
        parts,
        orders: parts[2]!.length > 2 ? orders : ['ymd', ...orders],
    };
}

/** Numbers that stand for a moment: Unix time, or Excel's days and their fractions. */
function numericWhen(text: string): When | null {
    if (/^\d{10}(\d{3})?$/.test(text))
        return { instant: Number(text.padEnd(13, '0')) };
    const [, days, fraction] =
        /^([3-7]\d{4}|0(?=[.,]))(?:[.,](\d+))?$/.exec(text) ?? [];
    if (!days) return null;
    return {
        ...(days !== '0' && {
            date: {
                parts: shiftDate(EXCEL_EPOCH, Number(days)).split('-'),
                orders: YEAR_FIRST,
            },
        }),
        ...(fraction &&
            clockAt(Math.min(DAY - SECOND, Number(`0.${fraction}`) * DAY))),
    };
}

/** Null unless the whole cell is a date, a time or both. Each of a row's readings asks. */
export const readWhen = memoize(whenIn, 100);

function whenIn(cell: string): When | null {
    if (cell.length > 60 || !/[\d０-９]/.test(cell)) return null;
    const text = toHalfWidth(cell)
        .toLowerCase()
        .replace(/^'/, '')
        .replace(/\s+/g, ' ')
        .replace(/[‐-―−]/g, '-')
        .replace(/(?<=\d)t(?=\d)| at /, ' ');
    const numeric = numericWhen(text);
    if (numeric) return numeric;
    const clock = CLOCK.exec(text);
    const before = text
        .slice(0, clock?.index)
        .replace(WEEKDAY, '')
        .replace(/^[\s,]+|[\s,]+$/g, '');
    const date = before ? dateIn(before) : undefined;
    if (!clock || (before && !date)) return date ? { date } : null;

    const [whole, halfBefore, hours, minutes = '0', seconds = '0', halfAfter] =
        clock;
    const after = text.slice(clock.index + whole.length).trim();
    const offset = after ? offsetIn(after) : undefined;
    const hour = hourOf(Number(hours), halfBefore ?? halfAfter);
    const minute = minutes === '半' ? 30 : Number(minutes);
    if (
        !(hour < 24 && minute < 60 && Number(seconds) < 60) ||
        (after && offset === undefined)
    )
        return null;
    return {
        date,
        time: `${twoDigits(hour)}:${twoDigits(minute)}`,
        seconds: Number(seconds),
        offset,
    };
}

/** The same, in a column of times, where `0730` and `7.30` can mean nothing else. */
export function readClock(cell: string): When | null {
    return readWhen(
        toHalfWidth(cell).replace(/^([1-9]|\d\d|0(?!\.))\.?(\d\d)$/, '$1:$2'),
    );
}
