import { daysBetween, toWallClock } from '../time';
import type { Visit } from '../visits';
import { YEAR_DAYS } from '../vitals';

/**
 * The days from the last attended visit through today, if it was within a year.
 * A visit of today does not count: it is the one that the report is for.
 */
export function daysSinceVisit(
    visits: readonly Visit[],
    today: string,
    timeZone: string,
): number | null {
    const days = Math.min(
        ...visits
            .filter(({ status }) => status === 'attended')
            .map(({ at }) => daysBetween(toWallClock(at, timeZone).date, today))
            .filter((ago) => ago > 0),
    );
    return days < YEAR_DAYS ? days + 1 : null;
}
