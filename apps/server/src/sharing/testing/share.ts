import type {
    NewInvite,
    ReceivedGrant,
    Scope,
} from '@medication-reminder/core';
import { succeeded, type Client } from '../../testing/http';

export function invite(
    patient: Client,
    scopes: readonly Scope[],
): Promise<NewInvite> {
    return succeeded(patient.post('/share/invites', { scopes }));
}

/** Makes a grant as people do: by an invite and its code. */
export async function share(
    patient: Client,
    viewer: Client,
    scopes: readonly Scope[],
): Promise<ReceivedGrant> {
    const { code } = await invite(patient, scopes);
    return succeeded(viewer.post('/share/redeem', { code }));
}
