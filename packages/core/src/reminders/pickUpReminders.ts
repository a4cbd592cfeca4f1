import {
    nextPickUps,
    pickUpWindows,
    type Prescription,
} from '../prescriptions';
import { fromWallClock, shiftDate } from '../time';
import { notice, type DoseSource } from './candidates';
import type { Reminder } from './reminder';

/** Pharmacies are open, and the morning's doses are past. */
const AT = '09:30';
/** Leaves a weekday to go on, even before a weekend. */
const WARNING_DAYS = 3;

/** As each awaited window opens, and again before it closes or the supply ends. */
export function pickUpReminders(
    { plans, now }: DoseSource,
    prescriptions: readonly Prescription[],
): Reminder[] {
    return nextPickUps(prescriptions, plans, now).flatMap(
        ({ prescription, number: next }) => {
            const { id, timeZone } = prescription;
            const on = (date: string): Date =>
                fromWallClock({ date, time: AT }, timeZone);
            return pickUpWindows(prescription)
                .filter(({ number }) => number >= next)
                .flatMap(({ number, first, last, coveredUntil }) => {
                    const by =
                        first <= coveredUntil && coveredUntil < last
                            ? coveredUntil
                            : last;
                    const about = [
                        on(by).toISOString(),
                        `${id}:${number}`,
                    ] as const;
                    const warning = shiftDate(by, -WARNING_DAYS);
                    return [
                        notice('pickUp', on(first), ...about),
                        ...(warning > first
                            ? [notice('pickUpSoon', on(warning), ...about)]
                            : []),
                    ];
                });
        },
    );
}
