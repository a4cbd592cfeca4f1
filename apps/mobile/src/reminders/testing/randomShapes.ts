import { EVERY_WEEKDAY } from '@medication-reminder/core';
import type { Dice } from './dice';
import type { NaiveFields, NaiveStep } from './naiveSchedule';

const TIMES =
    '00:00 00:30 01:30 02:00 02:30 03:00 03:30 07:00 08:00 08:01 08:30 12:00 14:00 17:50 18:00 20:00 22:00 23:30 23:59'.split(
        ' ',
    );
const AMOUNTS = [0.5, 1, 1.5, 2, 4, 14];

export const someTimes = (dice: Dice, most = 4) => dice.some(TIMES, most);
export const someAmount = (dice: Dice) => dice.pick(AMOUNTS);

const step = (dice: Dice, days: number | null): NaiveStep => ({
    days,
    doses: someTimes(dice, 3).map((time) => ({
        time,
        amount: someAmount(dice),
    })),
});
const rest = (days: number): NaiveStep => ({ days, doses: [] });
const course = (repeats: boolean, ...steps: NaiveStep[]) => ({
    course: { steps, repeats },
});

const SHAPES: Record<string, (dice: Dice) => Partial<NaiveFields>> = {
    daily: () => ({}),
    textOnly: () => ({ amount: null }),
    manyTimes: (dice) => ({ times: someTimes(dice, 24) }),
    weekdays: (dice) => ({ weekdays: dice.some(EVERY_WEEKDAY, 5) }),
    everyFewDays: (dice) => ({ everyDays: dice.pick([2, 3, 14]) }),
    rare: (dice) => ({
        everyDays: dice.pick([30, 84, 168]),
        times: someTimes(dice, 1),
    }),
    monthly: (dice) => ({
        monthly: {
            day: dice.pick([1, 15, 29, 30, 31]),
            every: dice.pick([1, 1, 3]),
        },
        times: someTimes(dice, 2),
    }),
    amountByTime: (dice) => course(false, step(dice, null)),
    alternating: (dice) => course(true, step(dice, 1), step(dice, 1)),
    amountByWeekday: (dice) =>
        course(true, ...EVERY_WEEKDAY.map(() => step(dice, 1))),
    taper: (dice) =>
        course(false, ...[1, 2, 3, 4].map(() => step(dice, dice.int(1, 9)))),
    loading: (dice) => course(false, step(dice, 7), step(dice, null)),
    cycle: (dice) =>
        course(true, step(dice, dice.pick([3, 21])), rest(dice.pick([7, 60]))),
    everyEightHours: (dice) => ({
        times: ['06:00', '14:00', '22:00'],
        startTime: dice.pick(['14:00', '22:00']),
        doseCount: dice.int(1, 60),
    }),
    asNeeded: () => ({ asNeeded: true }),
};

/** Every field of a schedule, so that it can also replace another. */
export function someShape(dice: Dice) {
    const name = dice.chance(25) ? 'daily' : dice.pick(Object.keys(SHAPES));
    return {
        times: someTimes(dice),
        amount: someAmount(dice),
        course: null,
        weekdays: EVERY_WEEKDAY,
        everyDays: 1,
        monthly: null,
        startTime: null,
        doseCount: null,
        asNeeded: false,
        ...SHAPES[name]!(dice),
    };
}
