import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { queryClient } from './queryClient';

/**
 * A module that is loaded when first needed. React's `lazy` would hold its
 * fallback for 300 ms, and never try a failed load again.
 */
export function useOnDemand<Module>(
    name: string,
    load: () => Promise<Module>,
): UseQueryResult<Module> {
    return useQuery(
        {
            queryKey: ['module', name],
            queryFn: load,
            staleTime: Infinity,
            gcTime: Infinity,
            structuralSharing: false,
        },
        queryClient,
    );
}
