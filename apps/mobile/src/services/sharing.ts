import { api } from '@/api/client';
import { ApiError } from '@/api/errors';
import { readAllPages, type ListConfig } from '@/api/pages';
import type {
    AccessLine,
    AlertChoice,
    Departure,
    GivenGrant,
    Grant,
    GrantChange,
    InviteInput,
    NewInvite,
    OpenInvite,
    Page,
    Printout,
    ReceivedGrant,
} from '@medication-reminder/core';

export const fetchInvites = (): Promise<OpenInvite[]> =>
    readAllPages(api, '/share/invites');

export async function postInvite(input: InviteInput): Promise<NewInvite> {
    return (await api.post<NewInvite>('/share/invites', input)).data;
}

export async function deleteInvite(id: string): Promise<void> {
    await api.delete(`/share/invites/${id}`);
}

export async function redeemInvite(code: string): Promise<ReceivedGrant> {
    return (await api.post<ReceivedGrant>('/share/redeem', { code })).data;
}

export const fetchGrants = (config?: ListConfig): Promise<Grant[]> =>
    readAllPages(api, '/share/grants', config);

export async function fetchGrant(id: string): Promise<Grant> {
    const grant = (await fetchGrants()).find((each) => each.id === id);
    if (!grant) throw new ApiError(404, 'not_found');
    return grant;
}

export const fetchDepartures = (): Promise<Departure[]> =>
    readAllPages(api, '/share/departures');

export async function putAlerts(
    id: string,
    choice: AlertChoice,
): Promise<void> {
    await api.put(`/share/grants/${id}/alerts`, choice);
}

export async function postPrint(id: string, printout: Printout): Promise<void> {
    await api.post(`/share/grants/${id}/prints`, { printout });
}

export async function patchGrant(
    id: string,
    change: GrantChange,
): Promise<GivenGrant> {
    return (await api.patch<GivenGrant>(`/share/grants/${id}`, change)).data;
}

export async function acknowledgeGrant(id: string): Promise<void> {
    await api.post(`/share/grants/${id}/acknowledge`);
}

export async function deleteGrant(id: string): Promise<void> {
    await api.delete(`/share/grants/${id}`);
}

export async function fetchAccessHistory(
    cursor?: string,
): Promise<Page<AccessLine>> {
    const params = { cursor };
    return (await api.get('/share/access-history', { params })).data;
}
