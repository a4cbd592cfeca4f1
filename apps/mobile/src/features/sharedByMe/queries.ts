import {
    fetchAccessHistory,
    fetchDepartures,
    fetchGrants,
    fetchInvites,
} from '@/services/sharing';
import {
    SECOND,
    type AccessLine,
    type Departure,
    type GivenGrant,
    type Grant,
    type OpenInvite,
} from '@medication-reminder/core';
import { useIsFocused } from '@react-navigation/native';
import {
    useInfiniteQuery,
    useQuery,
    type UseInfiniteQueryResult,
    type UseQueryResult,
} from '@tanstack/react-query';
import { sharingKeys } from './queryKeys';

const REFRESH_EVERY = 30 * SECOND;

/** Asks when the screen comes into view, and again while it stays there. */
function useWhileInView<Data, Selected = Data>(query: {
    queryKey: readonly string[];
    queryFn: () => Promise<Data>;
    select?: (data: Data) => Selected;
}): UseQueryResult<Selected> {
    return useQuery({
        ...query,
        subscribed: useIsFocused(),
        refetchInterval: REFRESH_EVERY,
    });
}

const grantsQuery = {
    queryKey: sharingKeys.grants,
    queryFn: () => fetchGrants(),
};

const given = (grants: Grant[]): GivenGrant[] =>
    grants.filter((grant) => grant.side === 'given');
const anyReceived = (grants: Grant[]): boolean =>
    grants.some((grant) => grant.side === 'received');

export function useGivenGrants(): UseQueryResult<GivenGrant[]> {
    return useWhileInView({ ...grantsQuery, select: given });
}

export function useViewsAnybody(): boolean {
    return !!useWhileInView({ ...grantsQuery, select: anyReceived }).data;
}

/** Rare, and past: it is asked for as the screen comes into view, and not again. */
export function useDepartures(): UseQueryResult<Departure[]> {
    return useQuery({
        queryKey: sharingKeys.departures,
        queryFn: fetchDepartures,
        subscribed: useIsFocused(),
    });
}

export function useOpenInvites(): UseQueryResult<OpenInvite[]> {
    return useWhileInView({
        queryKey: sharingKeys.invites,
        queryFn: fetchInvites,
    });
}

/** Newest first. */
export function useAccessHistory(): UseInfiniteQueryResult<AccessLine[]> {
    return useInfiniteQuery({
        queryKey: sharingKeys.history,
        queryFn: ({ pageParam }) => fetchAccessHistory(pageParam),
        initialPageParam: undefined as string | undefined,
        getNextPageParam: (page) => page.nextCursor ?? undefined,
        select: ({ pages }) => pages.flatMap((page) => page.items),
        gcTime: 0,
    });
}
