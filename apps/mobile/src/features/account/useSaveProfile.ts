import { deviceTimeZone } from '@/lib/timeZone';
import { putProfile } from '@/services/account';
import { useSession } from '@/stores/session';
import type { ProfileInput } from '@medication-reminder/core';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { rememberAccount } from './session';

type WithoutZone<Input> = Input extends unknown
    ? Omit<Input, 'timeZone'>
    : never;

export function useSaveProfile(): UseMutationResult<
    void,
    Error,
    WithoutZone<ProfileInput>
> {
    return useMutation({
        mutationFn: async (input) => {
            const profile = await putProfile({
                ...input,
                timeZone: deviceTimeZone(),
            });
            const { account } = useSession.getState();
            if (account?.id === profile.id)
                await rememberAccount({ ...account, profile });
        },
    });
}
