import { queryClient } from '@/lib/queryClient';
import {
    acknowledgeGrant,
    deleteGrant,
    deleteInvite,
    patchGrant,
    postInvite,
    redeemInvite,
} from '@/services/sharing';
import type {
    GivenGrant,
    Grant,
    NewInvite,
    ReceivedGrant,
    Scope,
} from '@medication-reminder/core';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { sharingKeys } from './queryKeys';

export type Change<Input = void, Result = void> = UseMutationResult<
    Result,
    Error,
    Input
>;

/**
 * Nothing here is optimistic or queued: a screen shows a share as changed only
 * once the server has said so.
 */
function useChange<Input, Result>(
    mutationFn: (input: Input) => Promise<Result>,
    onSuccess?: (result: Result) => void,
): Change<Input, Result> {
    return useMutation({
        mutationFn,
        onSuccess,
        // A failed call may have arrived all the same.
        onSettled: () =>
            void queryClient.invalidateQueries({ queryKey: sharingKeys.all }),
        gcTime: 0,
    });
}

function replaceGrant(id: string, replacement: Grant[]): void {
    queryClient.setQueriesData<Grant[]>(
        { queryKey: sharingKeys.grants },
        (grants) =>
            grants?.flatMap((grant) => (grant.id === id ? replacement : grant)),
    );
}

export const useCreateInvite = (): Change<Scope[], NewInvite> =>
    useChange(postInvite);

export const useCancelInvite = (): Change<string> => useChange(deleteInvite);

export const useRedeemInvite = (): Change<string, ReceivedGrant> =>
    useChange(redeemInvite);

export function useChangeScopes(
    grant: GivenGrant,
): Change<Scope[], GivenGrant> {
    return useChange(
        (scopes) =>
            patchGrant(grant.id, { scopes, previousScopes: grant.scopes }),
        (changed) => replaceGrant(grant.id, [changed]),
    );
}

export function useAcknowledgeGrant(grant: GivenGrant): Change {
    return useChange(
        () => acknowledgeGrant(grant.id),
        () => replaceGrant(grant.id, [{ ...grant, acknowledged: true }]),
    );
}

/** A patient's revoke, or a viewer's leaving. */
export function useEndGrant(id: string, onEnded: () => void): Change {
    return useChange(
        () => deleteGrant(id),
        () => {
            replaceGrant(id, []);
            onEnded();
        },
    );
}
