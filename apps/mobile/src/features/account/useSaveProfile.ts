import { deviceTimeZone } from '@/lib/timeZone';
import { putProfile } from '@/services/account';
import { useSession } from '@/stores/session';
import type { ProfileInput } from '@medication-reminder/core';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';
import { rememberAccount } from './session';
import { useProfile } from './useProfile';

type WithoutZone<Input> = Input extends unknown
    ? Omit<Input, 'timeZone'>
    : never;

/** Saves what differs from the profile that the form opened with. */
export function useSaveProfile(): UseMutationResult<
    void,
    Error,
    WithoutZone<ProfileInput>
> {
    const [previous] = useState(useProfile() ?? {});
    return useMutation({
        mutationFn: async (input) => {
            const profile = await putProfile({
                ...input,
                previous,
                timeZone: deviceTimeZone(),
            });
            const { account } = useSession.getState();
            if (account?.id === profile.id)
                await rememberAccount({ ...account, profile });
        },
    });
}
