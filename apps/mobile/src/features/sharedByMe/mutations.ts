import { queryClient } from '@/lib/queryClient';
import {
    acknowledgeGrant,
    deleteGrant,
    deleteInvite,
    postInvite,
    redeemInvite,
} from '@/services/sharing';
import type {
    Grant,
    InviteInput,
    NewInvite,
    ReceivedGrant,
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

function dropGrant(id: string): void {
    queryClient.setQueryData<Grant[]>(sharingKeys.grants, (grants) =>
        grants?.filter((grant) => grant.id !== id),
    );
}

export const useCreateInvite = (): Change<InviteInput, NewInvite> =>
    useChange(postInvite);

export const useCancelInvite = (): Change<string> => useChange(deleteInvite);

export const useRedeemInvite = (): Change<string, ReceivedGrant> =>
    useChange(redeemInvite);

export const useAcknowledgeGrant = (id: string): Change =>
    useChange(() => acknowledgeGrant(id));

/** A patient's revoke, or a viewer's leaving. */
export function useEndGrant(id: string, onEnded: () => void): Change {
    return useChange(
        () => deleteGrant(id),
        () => {
            dropGrant(id);
            onEnded();
        },
    );
}
