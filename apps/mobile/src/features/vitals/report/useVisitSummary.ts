import type { Load } from '@/lib/load';
import { skipToken, useQuery } from '@tanstack/react-query';
import { gatherReport, type ReportRecords } from './gather';
import type { ReportScope } from './useReportScope';

/** What the printed report is made from, read afresh each time that it is shown. */
export function useVisitSummary({
    subject,
    days,
}: ReportScope): Load & { records: ReportRecords | undefined } {
    const { id, timeZone } = subject.owner;
    const { data, isError, refetch } = useQuery({
        queryKey: ['visitSummary', id, days],
        queryFn: days
            ? () => gatherReport(subject, { days, now: new Date(), timeZone })
            : skipToken,
        gcTime: 0,
        structuralSharing: false,
    });
    const waiting = isError ? 'unavailable' : 'loading';
    return {
        records: data,
        status: data ? 'ready' : waiting,
        retry: () => void refetch(),
    };
}
