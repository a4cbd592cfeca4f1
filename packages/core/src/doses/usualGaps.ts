import { DAY } from '../time';
import { lengthOf, plannedDoses, rhythmOf } from './schedule';
import { EVERY_WEEKDAY, type PlanFields } from './schemas';

/** A schedule's own gaps between doses, in milliseconds. */
export interface UsualGaps {
    all: number[];
    /** The same, but for a rare medicine only those from one of its days to the next. */
    acrossDays: number[];
}

const MOST_DAYS = 800;

/** The days of a course's steps that have an end. */
export function countedDays(fields: PlanFields): number {
    const { steps, repeats } = rhythmOf(fields);
    return lengthOf({ steps: steps.filter(({ days }) => days), repeats });
}

/** Every day is like every other, so that no day's doses stand for a step or a week. */
export function isSameDaily(fields: PlanFields): boolean {
    const { steps, repeats } = rhythmOf(fields);
    return (
        steps.length === 1 &&
        (repeats || steps[0]!.days === null) &&
        !fields.monthly &&
        fields.everyDays === 1 &&
        fields.weekdays.length === EVERY_WEEKDAY.length
    );
}

/** Over two whole rounds at least, whatever the plan's end and state. */
export function usualGaps(fields: PlanFields): UsualGaps {
    const { monthly, everyDays, startDate } = fields;
    const days = monthly
        ? 4 * 31 * monthly.every
        : 15 * everyDays + Math.min(MOST_DAYS, 2 * countedDays(fields));
    const from = Date.parse(startDate);
    const doses = plannedDoses({
        from,
        to: from + days * DAY,
        fields: { ...fields, active: true, endDate: null, timeZone: 'UTC' },
    });
    const [all, acrossDays] = [new Set<number>(), new Set<number>()];
    doses.slice(1).forEach(({ at, date }, index) => {
        const before = doses[index]!;
        all.add(at - before.at);
        if (date !== before.date) acrossDays.add(at - before.at);
    });
    const isRare = Math.min(...acrossDays) > DAY;
    return { all: [...all], acrossDays: [...(isRare ? acrossDays : all)] };
}
