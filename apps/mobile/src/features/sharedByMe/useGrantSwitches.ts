import { queryClient } from '@/lib/queryClient';
import { toggled } from '@/lib/toggled';
import {
    useServerSwitches,
    type ServerSwitches,
} from '@/lib/useServerSwitches';
import { fetchGrant, patchGrant } from '@/services/sharing';
import type { GivenGrant, Scope } from '@medication-reminder/core';
import { sharingKeys } from './queryKeys';

export type GrantSwitch = Scope | 'mayAlert';

/** Builds on the grant as it is now, so that no other switch is set back. */
async function send(
    id: string,
    key: GrantSwitch,
    on: boolean,
): Promise<unknown> {
    if (key === 'mayAlert') return patchGrant(id, { mayAlert: on });
    const { scopes } = await fetchGrant(id);
    if (scopes.includes(key) === on) return undefined;
    return patchGrant(id, {
        scopes: toggled(scopes, key),
        previousScopes: scopes,
    });
}

export function useGrantSwitches(
    grant: GivenGrant,
): ServerSwitches<GrantSwitch> {
    return useServerSwitches<GrantSwitch>({
        isOn: (key) =>
            key === 'mayAlert' ? grant.mayAlert : grant.scopes.includes(key),
        send: (key, on) => send(grant.id, key, on),
        refresh: () =>
            queryClient.invalidateQueries({ queryKey: sharingKeys.grants }),
    });
}
