import { DAY, MINUTE } from '../time';
import type { Visit } from './schemas';

export type VisitStatus = Visit['status'];

/** Missed once it is more than 24 hours past without being marked attended. */
export function visitStatus(
    { at, status }: Pick<Visit, 'at' | 'status'>,
    now: Date,
): VisitStatus {
    if (status === 'attended') return status;
    return now.getTime() - Date.parse(at) > DAY ? 'missed' : 'upcoming';
}

export function visitReminderAt({
    at,
    leadMinutes,
}: Pick<Visit, 'at' | 'leadMinutes'>): Date {
    return new Date(Date.parse(at) - leadMinutes * MINUTE);
}

/** Visits still to come, soonest first, and the others, latest first. */
export function splitVisits(
    visits: readonly Visit[],
    now: Date,
): { upcoming: Visit[]; past: Visit[] } {
    const isAhead = ({ at, status }: Visit): boolean =>
        status !== 'attended' && new Date(at) > now;
    const inOrder = [...visits].sort(
        (a, b) => Date.parse(a.at) - Date.parse(b.at),
    );
    return {
        upcoming: inOrder.filter(isAhead),
        past: inOrder.filter((visit) => !isAhead(visit)).reverse(),
    };
}
