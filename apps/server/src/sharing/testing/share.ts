import {
    ALERT_KINDS,
    SCOPES,
    type AlertKind,
    type NewInvite,
    type ReceivedGrant,
    type Scope,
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

/** Shares everything, and gives both consents to alerts. */
export async function shareWithAlerts(
    patient: Client,
    viewer: Client,
    kinds: readonly AlertKind[] = ALERT_KINDS,
): Promise<ReceivedGrant> {
    const path = `/share/grants/${(await share(patient, viewer, SCOPES)).id}`;
    await succeeded(patient.patch(path, { mayAlert: true }));
    return succeeded(viewer.put(`${path}/alerts`, { kinds, language: 'en' }));
}
