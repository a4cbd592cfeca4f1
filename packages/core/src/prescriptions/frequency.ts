import type { MealTiming } from '../doses';

export const DAY_PARTS = ['morning', 'noon', 'evening', 'bedtime'] as const;
export type DayPart = (typeof DAY_PARTS)[number];

export interface Frequency {
    /** When in a dosing day. Empty for one that goes by the clock, or is as needed. */
    parts: DayPart[];
    /** The code names those parts. Otherwise it only counts them. */
    named: boolean;
    everyHours: number | null;
    everyDays: number;
    everyMonths: number | null;
    /** Null for every day. `days` is empty where the code gives only their number. */
    weekly: { count: number; days: number[] } | null;
    asNeeded: boolean;
}

const ONCE_A_DAY: Frequency = {
    parts: ['morning'],
    named: false,
    everyHours: null,
    everyDays: 1,
    everyMonths: null,
    weekly: null,
    asNeeded: false,
};

const counted = (...parts: DayPart[]): Partial<Frequency> => ({ parts });
const named = (...parts: DayPart[]): Partial<Frequency> => ({
    parts,
    named: true,
});
const weekly = (count: number, days: number[] = []): Partial<Frequency> => ({
    weekly: { count, days },
});

// The insurance's list, and spellings seen beside it. BIDHS is left out, since
// programs disagree on whether it is two doses or three.
const CODES = new Map<string, Partial<Frequency>>([
    ['QD', counted('morning')],
    ['BID', counted('morning', 'evening')],
    ['TID', counted('morning', 'noon', 'evening')],
    ['QID', counted(...DAY_PARTS)],
    ['QDAM', named('morning')],
    ['QAM', named('morning')],
    ['QDPM', named('noon')],
    ['QN', named('evening')],
    ['HS', named('bedtime')],
    ['QHS', named('bedtime')],
    ['QDHS', named('bedtime')],
    ['QAM&PM', named('morning', 'noon')],
    ['QAM&HS', named('morning', 'bedtime')],
    ['QPM&HS', named('noon', 'bedtime')],
    ['BID&HS', named('morning', 'evening', 'bedtime')],
    ['TID&HS', named(...DAY_PARTS)],
    ['QOD', { everyDays: 2 }],
    ['QW', weekly(1)],
    ['BIW', weekly(2)],
    ['TIW', weekly(3)],
]);

const MOST = { days: 365, months: 24 };
const MEAL = /(?:^(AC|PC)|(AC|PC)$)/;

function interval(every: number, unit: string): Partial<Frequency> | undefined {
    if (unit === 'M')
        return every <= MOST.months ? { everyMonths: every } : undefined;
    if (unit === 'H' && every < 24)
        // Other hours fall at different times each day.
        return 24 % every === 0 ? { parts: [], everyHours: every } : undefined;
    const everyDays =
        unit === 'H' ? every / 24 : every * (unit === 'W' ? 7 : 1);
    return Number.isInteger(everyDays) && everyDays <= MOST.days
        ? { everyDays }
        : undefined;
}

function differences(code: string): Partial<Frequency> | undefined {
    if (code.endsWith('PRN')) return { parts: [], asNeeded: true };
    const [, every, unit = ''] = /^Q([1-9]\d*)([HDWM])$/.exec(code) ?? [];
    if (every) return interval(Number(every), unit);
    const listed = /^QW\(([1-7](?:,[1-7])*)\)$/.exec(code)?.[1];
    if (!listed) return CODES.get(code);
    const days = [...new Set(listed.split(',').map(Number))].sort();
    return weekly(days.length, days);
}

const compact = (code: string): string => code.replace(/\s/g, '').toUpperCase();

/** Null for a code that has to be asked about, such as STAT or ASORDER. */
export function readFrequency(code: string): Frequency | null {
    const found = differences(compact(code).replace(MEAL, ''));
    return found ? { ...ONCE_A_DAY, ...found } : null;
}

/** AC or PC may stand in the frequency or in the route. */
export function mealIn(frequency: string, route: string): MealTiming | null {
    const [, leading, trailing] =
        MEAL.exec(compact(frequency).replace(/PRN$/, '')) ??
        /^(?:PO\W?)?(AC|PC)(?:\W?PO)?$/.exec(compact(route)) ??
        [];
    const code = leading ?? trailing;
    if (!code) return null;
    return code === 'AC' ? 'before' : 'after';
}

const MONTH_DAYS = 30;

/** It need not be a whole number, and is 0 for a medicine taken as needed. */
export function dosesIn(frequency: Frequency, days: number): number {
    const { parts, everyHours, everyDays, everyMonths, weekly } = frequency;
    const daily = everyHours ? 24 / everyHours : parts.length;
    if (weekly) return (daily * days * weekly.count) / 7;
    return (
        (daily * days) / (everyMonths ? everyMonths * MONTH_DAYS : everyDays)
    );
}
