import { type LastSync } from '../doses';
import { DAY, MINUTE } from '../time';
import type { Visit } from './schemas';

type VisitStatus = Visit['status'];

/** Missed once it is more than 24 hours past without being marked attended. */
export function visitStatus(
    { at, status }: Pick<Visit, 'at' | 'status'>,
    now: Date,
): VisitStatus {
    if (status === 'attended') return status;
    return now.getTime() - Date.parse(at) > DAY ? 'missed' : 'upcoming';
}

export type VisitState = VisitStatus | 'unconfirmed' | 'noWord';

/** What a screen says of a visit. A viewer sees it missed only once the patient's phone did. */
export function visitState(
    visit: Visit,
    now: Date,
    lastSyncAt?: LastSync,
): VisitState {
    const status = visitStatus(visit, now);
    if (status === 'attended' || new Date(visit.at) > now) return status;
    if (lastSyncAt === undefined)
        return status === 'missed' ? status : 'unconfirmed';
    return lastSyncAt && visitStatus(visit, new Date(lastSyncAt)) === 'missed'
        ? 'missed'
        : 'noWord';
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
