import type { UseQueryResult } from '@tanstack/react-query';

/** How far something that a screen waits for has come. */
export interface Load {
    status: 'ready' | 'loading' | 'unavailable';
    retry(): void;
}

/**
 * `unavailable` once the last attempt has failed, also with older data at hand.
 * Call it where the query is made: a query tells only of what has been read of
 * it, and a child may be drawn after it has failed.
 */
export function loadOf({
    isError,
    isPending,
    refetch,
}: Pick<UseQueryResult, 'isError' | 'isPending' | 'refetch'>): Load {
    const settled = isError ? 'unavailable' : 'ready';
    return {
        status: isPending ? 'loading' : settled,
        retry: () => void refetch(),
    };
}
