import { daysSinceVisit, SCOPES, type Scope } from '@medication-reminder/core';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useProfile } from '../../account/useProfile';
import { useToday } from '../../clock/ownerClock';
import { useRecordOwner } from '../../records';
import { readWhole, type ReportSubject } from './subject';

const USUAL_DAYS = 30;

export type ReportSpan = number | 'sinceVisit';

/** Whose report it is, and of which days. */
export interface ReportScope {
    subject: ReportSubject;
    /** Undefined while the last visit is being looked up. */
    days: number | undefined;
    span: ReportSpan | undefined;
    hasVisit: boolean;
    choose: (span: ReportSpan) => void;
}

/** Opens on `chosenDays`, or else on the days since the last attended visit. */
export function useReportScope(
    chosenDays: number | undefined,
    scopes: readonly Scope[] = SCOPES,
): ReportScope {
    const owner = useRecordOwner();
    const profile = useProfile();
    const today = useToday();
    const subject = { owner, scopes, profile: owner.readOnly ? null : profile };
    const [chosen, choose] = useState<ReportSpan>();
    const { data: sinceVisit, isPending } = useQuery({
        queryKey: ['daysSinceVisit', owner.id, today],
        queryFn: async () =>
            daysSinceVisit(
                await readWhole(subject, 'visits'),
                today,
                owner.timeZone,
            ),
        gcTime: 0,
    });
    const usual = sinceVisit ? 'sinceVisit' : USUAL_DAYS;
    const span = chosen ?? chosenDays ?? (isPending ? undefined : usual);
    const days = span === 'sinceVisit' ? (sinceVisit ?? USUAL_DAYS) : span;
    return { subject, days, span, hasVisit: !!sinceVisit, choose };
}
